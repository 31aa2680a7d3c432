import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity } from '@/theme/colors';
import { CHIP_HIT_SLOP, MAX_CONTROL_FONT_SCALE } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface MenuChipProps {
  readonly label: string;
  readonly accessibilityLabel: string;
  readonly icon?: IconName;
  readonly isHighlighted: boolean;
  readonly onPress: () => void;
}

/** A chip with a chevron, which shows the current choice and opens the others. */
export function MenuChip({
  label,
  accessibilityLabel,
  icon,
  isHighlighted,
  onPress,
}: MenuChipProps): ReactNode {
  const palette = usePalette();
  const color = isHighlighted ? 'primary' : 'onSurfaceVariant';
  const colors = isHighlighted
    ? {
        backgroundColor: palette.primaryContainer,
        borderColor: applyOpacity(palette.primary, 0.35),
      }
    : { borderColor: palette.outlineVariant };
  return (
    <View style={styles.frame}>
      <Touchable
        aria-label={accessibilityLabel}
        hitSlop={CHIP_HIT_SLOP}
        onPress={onPress}
        style={[styles.chip, colors]}
      >
        {icon && <Icon name={icon} size={15} color={color} />}
        <AppText
          variant="caption"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
        <Icon name="chevron-down" size={15} color={color} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  // In a column, the chip keeps the width of its label.
  frame: { flexDirection: 'row' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    minHeight: 36,
    maxWidth: 280,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: 8,
  },
  label: { flexShrink: 1, fontSize: 13, fontWeight: '500' },
});
