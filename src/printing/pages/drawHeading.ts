import { getCenter, getSize, type Bounds, type Point } from '@/domain/model/geometry';
import { LIGHT_PALETTE as palette } from '@/theme/palettes';

import type { Shape } from '../Page';
import type { Figure, Heading } from '../PrintDocument';
import { drawDiamond, drawPolyline } from '../shapes';
import { drawLines, measureHeight } from '../text/drawLines';
import { measureText } from '../text/measureText';
import { createParagraph, type Paragraph } from '../text/Paragraph';
import { wrapText } from '../text/wrapText';

const HEADLINE_FONT_SIZES = { max: 30, min: 18 };
const TOP_GAP = 6;
const BOTTOM_GAP = 10;
const ORNAMENT = { height: 20, halfWidth: 88, gap: 12, diamondRadius: 5 };

/** `running` is the one small line of a sheet or of a list's further pages. */
export type HeadingKind = 'display' | 'running';

/** Draws `heading` at the top of `area`. The bounds include the gap below it. */
export function drawHeading(heading: Heading, kind: HeadingKind, area: Bounds): Figure {
  const { width } = getSize(area);
  const { x } = getCenter(area);
  const shapes: Shape[] = [];
  let y = area.top;

  function addText(...paragraphs: Paragraph[]): void {
    const lines = wrapText(paragraphs, width);
    shapes.push(...drawLines(lines, { x, y }, 'middle'));
    y += measureHeight(lines);
  }

  if (kind === 'running') {
    addText(createParagraph('name', heading.title, 12), createParagraph('aside', heading.subtitle));
  } else {
    y += TOP_GAP;
    addText(createParagraph('accent', heading.overline, 15), fitHeadline(heading.headline, width));
    shapes.push(...drawOrnament({ x, y: y + ORNAMENT.height / 2 }));
    y += ORNAMENT.height;
    addText(createParagraph('aside', heading.subtitle, 13));
  }
  return { shapes, bounds: { ...area, bottom: y + BOTTOM_GAP } };
}

/** The headline shrinks to stay on one line, and wraps once it reaches its smallest size. */
function fitHeadline(text: string, width: number): Paragraph {
  const { max, min } = HEADLINE_FONT_SIZES;
  const fittingSize = Math.floor(width / measureText(createParagraph('name', text, 1)));
  return createParagraph('name', text, Math.max(min, Math.min(max, fittingSize)));
}

function drawOrnament(center: Point): Shape[] {
  const rules = [-1, 1].map((side) =>
    drawPolyline(
      [ORNAMENT.gap, ORNAMENT.halfWidth].map((distance) => ({
        x: center.x + side * distance,
        y: center.y,
      })),
      { fill: 'none', stroke: palette.goldLine, strokeWidth: 0.8 },
    ),
  );
  return [...rules, drawDiamond(center, ORNAMENT.diamondRadius, { fill: palette.goldLine })];
}
