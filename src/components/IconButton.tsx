import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_TARGET_SIZE } from '@/theme/metrics';
import type { ColorRole } from '@/theme/palettes';
import { usePalette } from '@/theme/themes';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  readonly icon: IconName;
  readonly label: string;
  readonly onPress: () => void;
  readonly color?: ColorRole;
  /** Makes the button a toggle, which is tinted while selected. */
  readonly isSelected?: boolean;
  readonly disabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isSelected,
  disabled,
  style,
}: IconButtonProps): ReactNode {
  const selectedStyle = { backgroundColor: usePalette().primaryContainer };
  return (
    <Touchable
      aria-label={label}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, isSelected && selectedStyle, style]}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET_SIZE,
    height: MIN_TOUCH_TARGET_SIZE,
    borderRadius: MIN_TOUCH_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
