import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Sex } from '@/domain/model/records';
import {
  FOCUS_OUTLINE_OFFSET,
  FOCUS_OUTLINE_WIDTH,
  getNodeColors,
  NODE_RADIUS,
} from '@/theme/chartStyles';
import { applyOpacity } from '@/theme/colors';
import { usePalette } from '@/theme/themes';

const GLOW_RADIUS = 24;
const GLOW_OPACITY = 0.4;
const GRADIENT_DIRECTIONS = {
  down: { start: { x: 0.5, y: 0 }, end: { x: 0.5, y: 1 } },
  right: { start: { x: 0, y: 0.5 }, end: { x: 1, y: 0.5 } },
};

interface NodeBoxProps {
  readonly sex: Sex;
  readonly resolution: number;
  readonly isFocus: boolean;
  readonly isPressed: boolean;
  readonly isMarriedIn?: boolean;
  /** The direction in which the tint fades. */
  readonly direction?: keyof typeof GRADIENT_DIRECTIONS;
}

/** Fills its `ChartItem` with a node's border, tint and outline. As views, they need no bitmap. */
export function NodeBox({
  sex,
  resolution,
  isFocus,
  isPressed,
  isMarriedIn,
  direction = 'down',
}: NodeBoxProps): ReactNode {
  const palette = usePalette();
  const { border, fill } = getNodeColors(sex, palette, isMarriedIn);
  const outlineExtent = FOCUS_OUTLINE_OFFSET + FOCUS_OUTLINE_WIDTH / 2;
  const outlineStyle = {
    inset: -outlineExtent * resolution,
    borderRadius: (NODE_RADIUS + outlineExtent) * resolution,
    backgroundColor: palette.goldLine,
    boxShadow: `0px 0px ${GLOW_RADIUS * resolution}px ${applyOpacity(palette.gold, GLOW_OPACITY)}`,
  };
  const boxStyle = {
    inset: 0,
    borderRadius: NODE_RADIUS * resolution,
    borderWidth: resolution,
    borderColor: border,
  };
  return (
    <>
      {isFocus && <View testID="focus-outline" style={[styles.layer, outlineStyle]} />}
      <LinearGradient
        colors={isPressed ? [palette.primaryContainer, palette.primaryContainer] : fill}
        {...GRADIENT_DIRECTIONS[direction]}
        style={[styles.layer, boxStyle]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
});
