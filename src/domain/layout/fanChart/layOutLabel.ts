import type { FanSegment, Sector } from './FanChart';
import { getPolarPoint, QUARTER_TURN } from './polarGeometry';
import { ORIGIN } from '../../model/geometry';

const LABEL_PADDING = 3;

/** Multiples of the centre disc's radius. */
const DISC_LABEL_WIDTH = 1.6;
const DISC_LABEL_HEIGHT = 0.9;

/** Rings up to this generation are wider than they are deep, so their labels follow the ring. */
const LAST_TANGENTIAL_GENERATION = 2;
/** Fractions of a ring's depth. A straight label fits best slightly inside of the middle. */
const TANGENTIAL_LABEL_START = 0.18;
const TANGENTIAL_LABEL_END = 0.82;
/** A fraction of the ring's depth. */
const MAX_RADIAL_LABEL_HEIGHT = 0.66;

/** Returns a label box that is inside `sector`, so that no two labels overlap. */
export function layOutLabel(
  generation: number,
  sector: Sector,
): Pick<FanSegment, 'center' | 'labelBox'> {
  const { innerRadius, outerRadius, startAngle, endAngle } = sector;
  if (generation === 0) {
    const labelBox = {
      width: outerRadius * DISC_LABEL_WIDTH,
      height: outerRadius * DISC_LABEL_HEIGHT,
      rotationDegrees: 0,
    };
    return { center: ORIGIN, labelBox };
  }

  const angle = (startAngle + endAngle) / 2;
  const depth = outerRadius - innerRadius;
  const getWedgeWidth = (radius: number): number =>
    2 * radius * Math.tan((endAngle - startAngle) / 2);

  if (generation > LAST_TANGENTIAL_GENERATION) {
    const height = Math.min(getWedgeWidth(innerRadius), depth * MAX_RADIAL_LABEL_HEIGHT);
    const rotationDegrees = getUprightDegrees(angle - QUARTER_TURN);
    return {
      center: getPolarPoint(angle, innerRadius + depth / 2),
      labelBox: { width: depth - 2 * LABEL_PADDING, height, rotationDegrees },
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

/** Returns the rotation, from -90 to 90 degrees, of a line with the direction `angle`. */
function getUprightDegrees(angle: number): number {
  return (Math.atan(Math.tan(angle)) / Math.PI) * 180;
}
