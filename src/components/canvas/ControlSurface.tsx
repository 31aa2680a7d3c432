import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { FLOATING_SHADOW } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

export const CONTROL_RADIUS = 16;

/** A raised card in the row of controls below a canvas. Its children form a row. */
export function ControlSurface({ style, ...viewProps }: ViewProps): ReactNode {
  const palette = usePalette();
  const colors = { backgroundColor: palette.surface, borderColor: palette.floatingBorder };
  return <View style={[styles.surface, colors, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
    boxShadow: FLOATING_SHADOW,
  },
});
