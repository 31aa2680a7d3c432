import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from 'react-native-paper';

import { CARD_RADIUS, MAX_CONTROL_FONT_SCALE, MIN_TOUCH_TARGET_SIZE } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

import { createPaperIcon, type IconName } from './Icon';

interface AppButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly mode?: 'contained' | 'outlined' | 'text';
  readonly icon?: IconName;
  readonly isIconTrailing?: boolean;
  readonly isDestructive?: boolean;
  readonly isLoading?: boolean;
  readonly disabled?: boolean;
  readonly accessibilityLabel?: string;
  readonly style?: StyleProp<ViewStyle>;
}

export function AppButton({
  label,
  onPress,
  mode = 'contained',
  icon,
  isIconTrailing = false,
  isDestructive = false,
  isLoading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: AppButtonProps): ReactNode {
  const palette = usePalette();
  const accentColor = isDestructive ? palette.error : palette.primary;
  const containedColors = isDestructive
    ? { buttonColor: palette.error, textColor: palette.background }
    : { buttonColor: palette.gold, textColor: palette.onGold };
  const isDisabled = disabled || isLoading;
  return (
    <Button
      mode={mode}
      onPress={onPress}
      icon={icon && createPaperIcon(icon)}
      loading={isLoading}
      disabled={isDisabled}
      accessibilityLabel={accessibilityLabel}
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      theme={mode === 'text' ? undefined : LARGE_LABEL_THEME}
      style={[styles.button, !isDisabled && { borderColor: accentColor }, style]}
      contentStyle={[styles.content, isIconTrailing && styles.reversed]}
      {...(mode === 'contained' ? containedColors : { textColor: accentColor })}
    >
      {label}
    </Button>
  );
}

const LARGE_LABEL_THEME = { fonts: { labelLarge: { fontSize: 16, fontWeight: '600' } } } as const;

const styles = StyleSheet.create({
  button: { borderRadius: CARD_RADIUS },
  reversed: { flexDirection: 'row-reverse' },
  content: { minHeight: MIN_TOUCH_TARGET_SIZE },
});
