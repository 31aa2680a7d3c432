import { arc } from 'd3-shape';

import type { FanSegment, Sector } from '@/domain/layout/fanChart/FanChart';
import { layOutLabel } from '@/domain/layout/fanChart/layOutLabel';
import { getSectorBounds } from '@/domain/layout/fanChart/polarGeometry';

/** A little more than a half circle, which suits landscape paper. */
const FAN_ANGLE = (196 / 180) * Math.PI;

/**
 * The outer radius of each generation's ring, in points at the smallest text. Five generations
 * then fit A4, and seven A3.
 */
const RING_RADII = [27, 88, 140, 204, 270, 342, 428, 544];

export const CENTER_RADIUS = RING_RADII[0] ?? 0;

export type PaperSegment = Pick<FanSegment, 'path' | 'bounds' | 'center' | 'labelBox'>;

const createSectorPath = arc<Sector>().digits(2);

/** Returns the shape on paper of an ancestor's segment of the screen's fan. */
export function layOutPaperSegment({ id, generation }: FanSegment): PaperSegment {
  const sectorAngle = FAN_ANGLE / 2 ** generation;
  const startAngle = (id - 2 ** generation) * sectorAngle - FAN_ANGLE / 2;
  const sector = {
    innerRadius: RING_RADII[generation - 1] ?? 0,
    outerRadius: RING_RADII[generation] ?? 0,
    startAngle,
    endAngle: startAngle + sectorAngle,
  };
  const path = createSectorPath(sector) ?? '';
  return { path, bounds: getSectorBounds(sector), ...layOutLabel(generation, sector) };
}
