import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Svg, type SvgProps } from 'react-native-svg';

import {
  getCenter,
  getSize,
  roundBoundsOutward,
  type Bounds,
  type Point,
  type Size,
} from '@/domain/model/geometry';

/** A drawing still looks sharp when it is magnified by this factor. */
const MAX_MAGNIFICATION = 1.1;

/** Returns the factor by which items are drawn larger, so that they are sharp at `scale`. */
export function getResolution(scale: number): number {
  return Math.ceil(scale / MAX_MAGNIFICATION);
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
  const frame = {
    width,
    height,
    marginLeft: center.x - width / 2,
    marginTop: center.y - height / 2,
    transform: [{ rotate: `${rotationDegrees.toFixed(2)}deg` }, { scale: 1 / resolution }],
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
  const frame = roundBoundsOutward(bounds);
  return (
    <ChartItem
      aria-hidden
      center={getCenter(frame)}
      size={getSize(frame)}
      resolution={resolution}
      style={styles.shape}
    >
      <Svg {...getSvgFrame(frame, resolution)}>{children}</Svg>
    </ChartItem>
  );
}

/** Returns the props of an `Svg` that shows `bounds` at `resolution`. */
export function getSvgFrame(bounds: Bounds, resolution: number): SvgProps {
  const { width, height } = getSize(bounds);
  return {
    width: width * resolution,
    height: height * resolution,
    viewBox: `${bounds.left} ${bounds.top} ${width} ${height}`,
  };
}

const styles = StyleSheet.create({
  item: { position: 'absolute', left: '50%', top: '50%' },
  shape: { pointerEvents: 'none' },
});
