import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, type StyleProp, type TextStyle } from 'react-native';

import { usePalette } from '@/theme/themes';

interface OccurrenceBadgeProps {
  readonly count: number;
  readonly resolution?: number;
  readonly style?: StyleProp<TextStyle>;
}

/** Marks a person who appears `count` times in one chart. */
export function OccurrenceBadge({ count, resolution = 1, style }: OccurrenceBadgeProps): ReactNode {
  const { t } = useTranslation('tree');
  const palette = usePalette();
  const badgeStyle = {
    color: palette.onGold,
    backgroundColor: palette.gold,
    fontSize: 10 * resolution,
    lineHeight: 16 * resolution,
    borderRadius: 8 * resolution,
    paddingHorizontal: 4 * resolution,
  };
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.badge, badgeStyle, style]}>
      {t('node.occurrenceBadge', { count })}
    </Text>
  );
}

const styles = StyleSheet.create({
  badge: { fontWeight: '700', overflow: 'hidden' },
});
