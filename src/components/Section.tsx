import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_RADIUS, MIN_TOUCH_TARGET_SIZE } from '@/theme/metrics';
import { TEXT_STYLES } from '@/theme/typography';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** Extends the action to the minimum touch target, without moving the title line. */
const ACTION_PADDING = (MIN_TOUCH_TARGET_SIZE - TEXT_STYLES.sectionTitle.lineHeight) / 2;

interface SectionProps {
  readonly title: string;
  /** Secondary text at the end of the title line. */
  readonly detail?: string;
  /** A button at the end of the title line. */
  readonly action?: {
    readonly label: string;
    readonly accessibilityLabel: string;
    readonly onPress: () => void;
  };
  readonly children?: ReactNode;
}

export function Section({ title, detail, action, children }: SectionProps): ReactNode {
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
        {action && (
          <Touchable
            aria-label={action.accessibilityLabel}
            onPress={action.onPress}
            style={styles.action}
          >
            <AppText variant="sectionTitle" color="caption">
              {action.label}
            </AppText>
          </Touchable>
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
  action: {
    marginVertical: -ACTION_PADDING,
    marginHorizontal: -8,
    paddingVertical: ACTION_PADDING,
    paddingHorizontal: 8,
    borderRadius: CARD_RADIUS,
  },
  title: { flexShrink: 1 },
});
