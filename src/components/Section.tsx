import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

interface SectionProps {
  readonly title: string;
  /** Secondary text at the end of the title line. */
  readonly detail?: string;
  readonly children?: ReactNode;
}

export function Section({ title, detail, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.titleLine}>
        <AppText variant="sectionTitle" role="heading" style={styles.title}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="sectionTitle" color="caption">
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  title: { flexShrink: 1 },
});
