import { arc, pointRadial } from 'd3-shape';

import { enclosePoints, ORIGIN, type Bounds, type Point } from '../geometry';
import type { FanGenerationCount, FanSegment, LabelBox, Sector } from './FanChart';

const QUARTER_TURN = Math.PI / 2;
const FAN_ANGLE = (250 / 180) * Math.PI;

/** Relative outer radius of each generation's ring; generation 0 is the centre disc. */
const RING_RADII = [33, 67, 99, 143, 185, 229, 275, 323];

/** The fan's radius for each generation count. At 3× every segment has room for three lines. */
const FAN_RADII: Readonly<Record<FanGenerationCount, number>> = {
  3: 185,
  4: 185,
  5: 250,
  6: 350,
  7: 510,
};

const SEGMENT_GAP = 2;
const LABEL_PADDING = 2;

/** Rings up to this generation are wider than they are deep, so their labels follow the ring. */
const LAST_TANGENTIAL_GENERATION = 2;
/** Fractions of a ring's depth. A straight label fits best slightly inside of the middle. */
const TANGENTIAL_LABEL_START = 0.14;
const TANGENTIAL_LABEL_END = 0.8;

const createSectorPath = arc<Sector>()
  .innerRadius(({ innerRadius }) => (innerRadius > 0 ? innerRadius + SEGMENT_GAP / 2 : 0))
  .outerRadius(({ outerRadius }) => outerRadius - SEGMENT_GAP / 2)
  .padRadius(({ outerRadius }) => outerRadius)
  .padAngle(({ outerRadius }) => SEGMENT_GAP / outerRadius)
  .digits(1);

export function createSegment(id: number, generationCount: FanGenerationCount): FanSegment {
  const generation = Math.floor(Math.log2(id));
  const sector = createSector(generation, id - 2 ** generation, generationCount);
  return {
    id,
    generation,
    sector,
    path: createSectorPath(sector) ?? '',
    bounds: getSectorBounds(sector),
  };
}

/** Returns a label box that lies inside `segment`, so that no two labels overlap. */
export function placeLabel({ generation, sector }: FanSegment): {
  center: Point;
  labelBox: LabelBox;
} {
  const { innerRadius, outerRadius, startAngle, endAngle } = sector;
  if (generation === 0) {
    const labelBox = { width: outerRadius * 1.5, height: outerRadius * 0.9, rotationDegrees: 0 };
    return { center: ORIGIN, labelBox };
  }

  const angle = (startAngle + endAngle) / 2;
  const depth = outerRadius - innerRadius;
  const getWedgeWidth = (radius: number): number =>
    2 * radius * Math.tan((endAngle - startAngle) / 2);

  if (generation > LAST_TANGENTIAL_GENERATION) {
    const height = Math.min(getWedgeWidth(innerRadius + LABEL_PADDING), depth / 1.5);
    const rotationDegrees = getUprightDegrees(angle - QUARTER_TURN);
    return {
      center: getPolarPoint(angle, innerRadius + depth / 2),
      labelBox: { width: depth - 2 * LABEL_PADDING - SEGMENT_GAP, height, rotationDegrees },
    };
  }

  const startRadius = innerRadius + depth * TANGENTIAL_LABEL_START;
  const endRadius = innerRadius + depth * TANGENTIAL_LABEL_END;
  const chordWidth = 2 * Math.sqrt(outerRadius ** 2 - endRadius ** 2);
  return {
    center: getPolarPoint(angle, (startRadius + endRadius) / 2),
    labelBox: {
      width: Math.min(chordWidth, getWedgeWidth(startRadius)) - LABEL_PADDING,
      height: endRadius - startRadius,
      rotationDegrees: getUprightDegrees(angle),
    },
  };
}

export function containsPolarPoint(sector: Sector, { x, y }: Point): boolean {
  const radius = Math.hypot(x, y);
  const angle = Math.atan2(x, -y);
  return (
    radius >= sector.innerRadius &&
    radius <= sector.outerRadius &&
    angle >= sector.startAngle &&
    angle <= sector.endAngle
  );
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

function getSectorBounds({ innerRadius, outerRadius, startAngle, endAngle }: Sector): Bounds {
  const points = [
    getPolarPoint(startAngle, innerRadius),
    getPolarPoint(startAngle, outerRadius),
    getPolarPoint(endAngle, innerRadius),
    getPolarPoint(endAngle, outerRadius),
  ];
  // The outer arc extends beyond the corners where it crosses an axis.
  const firstAxisAngle = Math.ceil(startAngle / QUARTER_TURN) * QUARTER_TURN;
  for (let angle = firstAxisAngle; angle < endAngle; angle += QUARTER_TURN) {
    points.push(getPolarPoint(angle, outerRadius));
  }
  return enclosePoints(points);
}

function getPolarPoint(angle: number, radius: number): Point {
  const [x, y] = pointRadial(angle, radius);
  return { x, y };
}

/** Returns the rotation, from -90 to 90 degrees, of a line with the direction `angle`. */
function getUprightDegrees(angle: number): number {
  return (Math.atan(Math.tan(angle)) / Math.PI) * 180;
}
