import { memo, type ReactNode } from 'react';
import { Path, type PathProps } from 'react-native-svg';

import { ChartItem, ChartShape } from '@/components/canvas/ChartItem';
import type { FanSegment } from '@/domain/layout/fanChart/FanChart';
import { getShapeBounds } from '@/domain/layout/fanChart/getShapeResolution';
import { ORIGIN } from '@/domain/model/geometry';

const PIVOT_SIZE = { width: 0, height: 0 };

interface SegmentShapeProps extends PathProps {
  readonly segment: FanSegment;
  readonly resolution: number;
}

/** Draws `segment` upright, in the smallest bitmap, and turns it about the centre of the fan. */
export const SegmentShape = memo(function SegmentShape({
  segment,
  resolution,
  ...pathProps
}: SegmentShapeProps): ReactNode {
  const { path, rotationDegrees } = segment.uprightShape;
  return (
    <ChartItem center={ORIGIN} size={PIVOT_SIZE} resolution={1} rotationDegrees={rotationDegrees}>
      <ChartShape bounds={getShapeBounds(segment)} resolution={resolution}>
        <Path d={path} {...pathProps} />
      </ChartShape>
    </ChartItem>
  );
});
