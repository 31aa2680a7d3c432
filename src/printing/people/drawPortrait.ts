import type { PrintablePerson } from '@/domain/analysis/privacy/printableRecords';
import type { Point } from '@/domain/model/geometry';
import { getCameoColors } from '@/theme/cameos';
import { SEX_COLOR_ROLES } from '@/theme/colors';
import { LIGHT_PALETTE as palette } from '@/theme/palettes';

import type { Shape } from '../Page';
import { drawCircle } from '../shapes';

const RING_WIDTH_RATIO = 1 / 32;

/** Draws a ringed portrait whose outer diameter is `diameter`. */
export function drawPortrait(
  person: PrintablePerson,
  center: Point,
  diameter: number,
  ringColor: string = palette[SEX_COLOR_ROLES[person.sex]],
): Shape[] {
  const strokeWidth = diameter * RING_WIDTH_RATIO;
  const fill = getCameoColors(person.sex, palette).background;
  return [
    drawCircle(center, (diameter - strokeWidth) / 2, { fill, stroke: ringColor, strokeWidth }),
    { kind: 'portrait', person, center, diameter: diameter - 2 * strokeWidth },
  ];
}
