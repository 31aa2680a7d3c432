import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  readonly label: string;
  readonly icon?: IconName;
}

/** A gold pill for a count, a score or a relationship. */
export function Badge({ label, icon }: BadgeProps): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.badge, { backgroundColor: palette.primaryContainer }]}>
      {icon && <Icon name={icon} size={14} />}
      <AppText
        variant="smallLabel"
        color="primary"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    borderRadius: 16,
    paddingHorizontal: 12,
    paddingVertical: 4,
  },
  label: { flexShrink: 1, fontSize: 13, lineHeight: 18 },
});
