import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg from 'react-native-svg';

import { getCenter, getSize, type Bounds, type Point, type Size } from '@/domain/layout/geometry';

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
  const size = getSize(bounds);
  return (
    <ChartItem
      aria-hidden
      center={getCenter(bounds)}
      size={size}
      resolution={resolution}
      style={styles.shape}
    >
      <Svg
        width={size.width * resolution}
        height={size.height * resolution}
        viewBox={`${bounds.left} ${bounds.top} ${size.width} ${size.height}`}
      >
        {children}
      </Svg>
    </ChartItem>
  );
}

const styles = StyleSheet.create({
  item: { position: 'absolute', left: '50%', top: '50%' },
  shape: { pointerEvents: 'none' },
});
