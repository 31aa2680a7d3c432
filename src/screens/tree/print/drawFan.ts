import type { PrintablePerson } from '@/domain/analysis/privacy/printableRecords';
import type { FanSegment } from '@/domain/layout/fanChart/FanChart';
import { createBounds, ORIGIN } from '@/domain/model/geometry';
import { drawPortrait } from '@/printing/people/drawPortrait';
import { listLabelVariants } from '@/printing/people/listLabelVariants';
import type { Figure } from '@/printing/PrintDocument';
import { drawCircle, drawDiamond, drawPath } from '@/printing/shapes';
import { drawCenteredLines, measureHeight } from '@/printing/text/drawLines';
import { fitLabel } from '@/printing/text/fitLabel';
import { measureText } from '@/printing/text/measureText';
import { MIN_FONT_SIZE } from '@/printing/text/Paragraph';
import { mixColors } from '@/theme/colors';
import { LIGHT_PALETTE as palette, type ColorRole } from '@/theme/palettes';

import { CENTER_RADIUS, layOutPaperSegment } from './fanGeometry';

/** The name's size in the first ring, and its step down to each further ring. */
const NAME_FONT_SIZE = { first: 9.5, step: 0.4 };
/** The ratio of a segment's colour over white, likewise. */
const TINT_RATIO = { first: 0.22, step: 0.035, min: 0.08 };
const BORDER = { stroke: palette.goldLine, strokeWidth: 0.4 };
const DOTTED_BORDER = { stroke: palette.onSurface, strokeWidth: 0.8, strokeDasharray: '1 2' };

export function getSegmentColor(color: ColorRole | undefined, generation: number): string {
  const { first, step, min } = TINT_RATIO;
  const ratio = Math.max(first - step * (generation - 1), min);
  return color ? mixColors(palette[color], palette.surface, ratio) : palette.surface;
}

export function drawSegment(segment: FanSegment, fill: string, isDotted = false): Figure {
  const { path, bounds } = layOutPaperSegment(segment);
  return { bounds, shapes: [drawPath(path, { fill, ...(isDotted ? DOTTED_BORDER : BORDER) })] };
}

export function drawSegmentLabel(segment: FanSegment, person: PrintablePerson): Figure {
  const { center, labelBox } = layOutPaperSegment(segment);
  const name = NAME_FONT_SIZE.first - NAME_FONT_SIZE.step * (segment.generation - 1);
  const variants = listLabelVariants(person, { name, detail: MIN_FONT_SIZE });
  const lines = fitLabel(variants, labelBox, MIN_FONT_SIZE);
  const width = Math.max(0, ...lines.map(measureText));
  const height = measureHeight(lines);
  const angle = (labelBox.rotationDegrees * Math.PI) / 180;
  const [cosine, sine] = [Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle))];
  return {
    bounds: createBounds(center, {
      width: width * cosine + height * sine,
      height: width * sine + height * cosine,
    }),
    shapes: drawCenteredLines(lines, center, labelBox.rotationDegrees),
  };
}

/** The heading names the person at the centre, so the disc holds a portrait or an ornament. */
export function drawFanCenter(person: PrintablePerson, showsPortrait: boolean): Figure {
  const diameter = 2 * CENTER_RADIUS;
  const picture = showsPortrait
    ? drawPortrait(person, ORIGIN, diameter - 3, palette.goldLine)
    : [drawDiamond(ORIGIN, CENTER_RADIUS / 3, { fill: palette.goldLine })];
  return {
    bounds: createBounds(ORIGIN, { width: diameter, height: diameter }),
    shapes: [drawCircle(ORIGIN, CENTER_RADIUS, { fill: palette.surface, ...BORDER }), ...picture],
  };
}
