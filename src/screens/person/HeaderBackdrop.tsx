import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Sex } from '@/domain/model/records';
import { mixColors, SEX_COLOR_ROLES } from '@/theme/colors';
import { usePalette } from '@/theme/themes';

/** Ends above the section links of the shortest header. */
const GRADIENT_HEIGHT = 270;
const TINT_RATIO = 0.2;
const FADE = { transitionProperty: 'opacity', transitionDuration: 200 } as const;

interface HeaderBackdropProps {
  readonly sex: Sex;
  readonly isVisible: boolean;
}

/** A tint of the sex colour behind the app bar and the header. */
export function HeaderBackdrop({ sex, isVisible }: HeaderBackdropProps): ReactNode {
  const palette = usePalette();
  const height = useSafeAreaInsets().top + GRADIENT_HEIGHT;
  const tint = mixColors(palette[SEX_COLOR_ROLES[sex]], palette.background, TINT_RATIO);
  return (
    <Animated.View style={[styles.backdrop, FADE, { opacity: isVisible ? 1 : 0 }]}>
      <LinearGradient colors={[tint, palette.background]} style={{ height }} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
