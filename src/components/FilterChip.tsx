import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from 'react-native-paper';

import { applyOpacity, TEXT_TINT_OPACITY } from '@/theme/colors';
import { CHIP_HIT_SLOP, MAX_CONTROL_FONT_SCALE } from '@/theme/metrics';
import type { ColorRole } from '@/theme/palettes';
import { usePalette } from '@/theme/themes';

import { Icon, type IconName } from './Icon';

interface FilterChipProps {
  readonly label: string;
  readonly isSelected: boolean;
  readonly onPress: () => void;
  /** Defaults to a check mark while selected. */
  readonly icon?: IconName;
  readonly color?: ColorRole;
}

export function FilterChip({
  label,
  isSelected,
  onPress,
  icon = isSelected ? 'checkmark' : undefined,
  color = 'primary',
}: FilterChipProps): ReactNode {
  const palette = usePalette();
  const contentColor = isSelected ? color : 'onSurfaceVariant';
  const tint =
    color === 'primary'
      ? palette.primaryContainer
      : applyOpacity(palette[color], TEXT_TINT_OPACITY);
  const colors = isSelected
    ? { backgroundColor: tint, borderColor: applyOpacity(palette[color], 0.35) }
    : { backgroundColor: 'transparent', borderColor: palette.outlineVariant };
  return (
    <Chip
      compact
      selected={isSelected}
      onPress={onPress}
      accessibilityLabel={label}
      icon={icon && (() => <Icon name={icon} size={15} color={contentColor} />)}
      hitSlop={CHIP_HIT_SLOP}
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      style={[styles.chip, colors]}
      textStyle={[styles.label, { color: palette[contentColor] }]}
    >
      {label}
    </Chip>
  );
}

const styles = StyleSheet.create({
  chip: { borderWidth: 1 },
  label: { marginVertical: 7, fontSize: 13 },
});
