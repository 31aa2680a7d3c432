import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator, TouchableRipple, useTheme } from 'react-native-paper';

import { applyOpacity } from '@/theme/colors';
import { CARD_RADIUS, MAX_CONTROL_FONT_SCALE, MIN_TOUCH_TARGET_SIZE } from '@/theme/metrics';
import type { AppTheme } from '@/theme/themes';

import { AppText } from './AppText';
import { createPaperIcon, type IconName } from './Icon';

const ICON_SIZE = 18;
const RIPPLE_OPACITY = 0.12;

type ButtonMode = 'contained' | 'outlined' | 'text';

interface AppButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly mode?: ButtonMode;
  readonly icon?: IconName;
  readonly isIconTrailing?: boolean;
  readonly isDestructive?: boolean;
  readonly isLoading?: boolean;
  readonly disabled?: boolean;
  readonly accessibilityLabel?: string;
  readonly style?: StyleProp<ViewStyle>;
}

/** A button whose label wraps. Paper's `Button` truncates a label to one line. */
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
  const isDisabled = disabled || isLoading;
  const { color, ...frameColors } = getColors(
    useTheme<AppTheme>(),
    mode,
    isDestructive,
    isDisabled,
  );
  const isText = mode === 'text';
  return (
    <TouchableRipple
      borderless
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      rippleColor={isDisabled ? undefined : applyOpacity(color, RIPPLE_OPACITY)}
      onPress={onPress}
      style={[styles.button, mode === 'outlined' && styles.outlined, frameColors, style]}
    >
      <View
        style={[styles.content, isText && styles.textContent, isIconTrailing && styles.reversed]}
      >
        {isLoading && <ActivityIndicator size={ICON_SIZE} color={color} />}
        {!isLoading && icon && createPaperIcon(icon)({ size: ICON_SIZE, color })}
        <AppText
          variant="label"
          align="center"
          selectable={false}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={[styles.label, !isText && styles.largeLabel, { color }]}
        >
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  );
}

function getColors(
  { palette, colors }: AppTheme,
  mode: ButtonMode,
  isDestructive: boolean,
  isDisabled: boolean,
): { color: string; backgroundColor?: string; borderColor?: string } {
  if (mode !== 'contained') {
    if (isDisabled) return { color: colors.onSurfaceDisabled, borderColor: colors.surfaceDisabled };
    const accentColor = isDestructive ? palette.error : palette.primary;
    return { color: accentColor, borderColor: accentColor };
  }
  if (isDisabled)
    return { color: colors.onSurfaceDisabled, backgroundColor: colors.surfaceDisabled };
  return isDestructive
    ? { color: palette.background, backgroundColor: palette.error }
    : { color: palette.onGold, backgroundColor: palette.gold };
}

const styles = StyleSheet.create({
  button: { minWidth: 64, maxWidth: '100%', borderRadius: CARD_RADIUS },
  outlined: { borderWidth: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_TARGET_SIZE,
    paddingHorizontal: 20,
    paddingVertical: 8,
  },
  textContent: { paddingHorizontal: 12 },
  reversed: { flexDirection: 'row-reverse' },
  label: { flexShrink: 1 },
  largeLabel: { fontSize: 16, fontWeight: '600' },
});
