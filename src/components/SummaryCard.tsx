import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactLayout } from '@/hooks/useScaledWindowWidth';
import type { ColorRole } from '@/theme/palettes';

import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface SummaryCardProps {
  readonly icon: IconName;
  readonly iconColor?: ColorRole;
  /** Screen readers announce its changes. */
  readonly title: string;
  readonly subtitle?: string;
  readonly children?: ReactNode;
}

/** The result of a tool: an icon beside a serif title, above the explanation in `children`. */
export function SummaryCard({
  icon,
  iconColor,
  title,
  subtitle,
  children,
}: SummaryCardProps): ReactNode {
  const isCompact = useIsCompactLayout();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {!isCompact && <IconTile icon={icon} color={iconColor} />}
        <View style={styles.texts}>
          <AppText variant="heading" role="heading" aria-live="polite">
            {title}
          </AppText>
          {subtitle !== undefined && <AppText variant="caption">{subtitle}</AppText>}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
});
