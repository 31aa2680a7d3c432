import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { getActiveLanguage } from '@/i18n/i18n';
import { usePalette } from '@/theme/themes';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  readonly style?: StyleProp<ViewStyle>;
}

/** A `Pressable` with the button role and the app's pressed and disabled states. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactNode {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      accessibilityLanguage={getActiveLanguage()}
      style={({ pressed }) => [
        style,
        pressed && { backgroundColor: palette.surfaceVariant },
        pressableProps.disabled === true && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.4 },
});
