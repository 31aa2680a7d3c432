import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Svg } from 'react-native-svg';

import { getSize, type Bounds, type Point, type Size } from '@/domain/model/geometry';

/** A drawing still looks sharp when it is magnified by this factor. */
const MAX_MAGNIFICATION = 1.1;

/** Finer steps would redraw more often, and coarser ones would take larger bitmaps. */
const RESOLUTION_STEP = 0.25;

/** Returns the factor on the size at which items are drawn, so that they are sharp at `scale`. */
export function getResolution(scale: number): number {
  return Math.ceil(scale / MAX_MAGNIFICATION / RESOLUTION_STEP) * RESOLUTION_STEP;
}

interface ChartItemProps extends ViewProps {
  readonly center: Point;
  readonly size: Size;
  /** The children multiply all their lengths by this factor, and the item scales them back. */
  readonly resolution: number;
  readonly rotationDegrees?: number;
}

/** A view at chart coordinates inside a `SceneView`. */
export function ChartItem({
  center,
  size,
  resolution,
  rotationDegrees = 0,
  style,
  ...viewProps
}: ChartItemProps): ReactNode {
  const width = size.width * resolution;
  const height = size.height * resolution;
  const left = center.x - width / 2;
  const top = center.y - height / 2;
  const frame = {
    width,
    height,
    marginLeft: Math.round(left),
    marginTop: Math.round(top),
    transform: [
      // Layout snaps to pixels, which the camera would magnify into steps between adjacent shapes.
      { translateX: left - Math.round(left) },
      { translateY: top - Math.round(top) },
      { rotate: `${rotationDegrees.toFixed(2)}deg` },
      { scale: 1 / resolution },
    ],
  };
  return <View style={[styles.item, frame, style]} {...viewProps} />;
}

interface ChartShapeProps {
  /** At most about a screen's size at `resolution`: on Android an `Svg` is a bitmap. */
  readonly bounds: Bounds;
  readonly resolution: number;
  /** SVG elements in chart coordinates. */
  readonly children: ReactNode;
}

export function ChartShape({ bounds, resolution, children }: ChartShapeProps): ReactNode {
  // A native `Svg` truncates its size to an integer, which would distort the drawing.
  const { width, height } = getSize(bounds);
  const svgSize = { width: Math.ceil(width * resolution), height: Math.ceil(height * resolution) };
  const size = { width: svgSize.width / resolution, height: svgSize.height / resolution };
  return (
    <ChartItem
      aria-hidden
      center={{ x: bounds.left + size.width / 2, y: bounds.top + size.height / 2 }}
      size={size}
      resolution={resolution}
      style={styles.shape}
    >
      <Svg {...svgSize} viewBox={`${bounds.left} ${bounds.top} ${size.width} ${size.height}`}>
        {children}
      </Svg>
    </ChartItem>
  );
}

const styles = StyleSheet.create({
  item: { position: 'absolute', left: '50%', top: '50%' },
  shape: { pointerEvents: 'none' },
});
