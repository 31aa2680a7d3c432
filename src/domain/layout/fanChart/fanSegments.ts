import { arc } from 'd3-shape';

import type { FanGenerationCount, FanSegment, Sector } from './FanChart';
import { layOutLabel } from './layOutLabel';
import { getSectorBounds } from './polarGeometry';
import { memoize } from '../../memoize';
import type { Bounds } from '../../model/geometry';
import { getGeneration } from '../ancestors/collectAncestors';

const FAN_ANGLE = (250 / 180) * Math.PI;

/** Relative outer radius of each generation's ring; generation 0 is the centre disc. */
const RING_RADII = [33, 66, 99, 143, 185, 229, 275, 323];

/** The fan's radius for each generation count. At 3× every segment has space for three lines. */
const FAN_RADII: Readonly<Record<FanGenerationCount, number>> = {
  3: 185,
  4: 185,
  5: 250,
  6: 350,
  7: 510,
};

const SEGMENT_GAP = 2;
const LINE_COUNT = 4;

const createSectorPath = arc<Sector>()
  .innerRadius(({ innerRadius }) => (innerRadius > 0 ? innerRadius + SEGMENT_GAP / 2 : 0))
  .outerRadius(({ outerRadius }) => outerRadius - SEGMENT_GAP / 2)
  .padRadius(({ outerRadius }) => outerRadius)
  .padAngle(({ outerRadius }) => SEGMENT_GAP / outerRadius)
  .digits(1);

/** Returns the segments in Ahnentafel order. They are the same for every person, so are cached. */
export const getFanSegments = memoize(
  (generationCount: FanGenerationCount): readonly FanSegment[] =>
    Array.from({ length: 2 ** (generationCount + 1) - 1 }, (_, index) =>
      createSegment(index + 1, generationCount),
    ),
);

export function getFanBounds(generationCount: FanGenerationCount): Bounds {
  return getSectorBounds({
    innerRadius: 0,
    outerRadius: FAN_RADII[generationCount],
    startAngle: -FAN_ANGLE / 2,
    endAngle: FAN_ANGLE / 2,
  });
}

function createSegment(id: number, generationCount: FanGenerationCount): FanSegment {
  const generation = getGeneration(id);
  const ringSize = 2 ** generation;
  const indexInRing = id - ringSize;
  const sector = createSector(generation, indexInRing, generationCount);
  return {
    id,
    generation,
    sector,
    path: createSectorPath(sector) ?? '',
    bounds: getSectorBounds(sector),
    uprightShape: createUprightShape(sector),
    lineIndex: generation === 0 ? null : Math.floor((indexInRing / ringSize) * LINE_COUNT),
    ...layOutLabel(generation, sector),
  };
}

function createUprightShape(sector: Sector): FanSegment['uprightShape'] {
  const halfAngle = (sector.endAngle - sector.startAngle) / 2;
  const uprightSector = { ...sector, startAngle: -halfAngle, endAngle: halfAngle };
  return {
    path: createSectorPath(uprightSector) ?? '',
    bounds: getSectorBounds(uprightSector),
    rotationDegrees: ((sector.startAngle + halfAngle) / Math.PI) * 180,
  };
}

function createSector(
  generation: number,
  indexInRing: number,
  generationCount: FanGenerationCount,
): Sector {
  const unit = FAN_RADII[generationCount] / (RING_RADII[generationCount] ?? 1);
  const innerRadius = (RING_RADII[generation - 1] ?? 0) * unit;
  const outerRadius = (RING_RADII[generation] ?? 0) * unit;
  const ringAngle = generation === 0 ? 2 * Math.PI : FAN_ANGLE;
  const sectorAngle = ringAngle / 2 ** generation;
  const startAngle = indexInRing * sectorAngle - ringAngle / 2;
  return { innerRadius, outerRadius, startAngle, endAngle: startAngle + sectorAngle };
}
