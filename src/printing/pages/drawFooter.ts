import { getCenter, getSize, type Bounds } from '@/domain/model/geometry';
import { LIGHT_PALETTE as palette } from '@/theme/palettes';

import type { Figure, PrintContent } from '../PrintDocument';
import { drawBox } from '../shapes';
import { drawLines, measureHeight } from '../text/drawLines';
import { measureText } from '../text/measureText';
import { createParagraph, type Paragraph } from '../text/Paragraph';
import { wrapText } from '../text/wrapText';

const PART_GAP = 6;
const SWATCH_SIZE = 9;
const SWATCH_COLUMN_WIDTH = 14;
const LEGEND_ENTRY_GAP = 14;
const SWATCH_BORDER = { stroke: palette.goldLine, strokeWidth: 0.5 };

/** Draws the footnote, the note, the legend and `pageLabel` at the bottom of `area`, from the bottom up. */
export function drawFooter(
  { footnote, note, legend = [] }: PrintContent,
  pageLabel: string | undefined,
  area: Bounds,
): Figure {
  const label = drawCenteredText([createParagraph('detail', pageLabel, 8)], area);
  const key = drawLegend(legend, { ...area, bottom: label.bounds.top });
  const paragraphs = [createParagraph('body', footnote, 12), createParagraph('aside', note)];
  const text = drawCenteredText(paragraphs, { ...area, bottom: key.bounds.top });
  return { shapes: [...text.shapes, ...key.shapes, ...label.shapes], bounds: text.bounds };
}

function drawCenteredText(paragraphs: readonly Paragraph[], area: Bounds): Figure {
  const lines = wrapText(paragraphs, getSize(area).width);
  const top = area.bottom - measureHeight(lines);
  return {
    shapes: drawLines(lines, { x: getCenter(area).x, y: top }, 'middle'),
    bounds: { ...area, top: lines.length > 0 ? top - PART_GAP : top },
  };
}

/** Draws one centred row of entries. A label wraps within its share of the width. */
function drawLegend(legend: NonNullable<PrintContent['legend']>, area: Bounds): Figure {
  const spacing = SWATCH_COLUMN_WIDTH + LEGEND_ENTRY_GAP;
  const maxLabelWidth = getSize(area).width / legend.length - spacing;
  const entries = legend.map(({ label, color }) => {
    const lines = wrapText([createParagraph('detail', label)], maxLabelWidth);
    return { color, lines, width: spacing + Math.max(0, ...lines.map(measureText)) };
  });
  const top = area.bottom - Math.max(0, ...entries.map(({ lines }) => measureHeight(lines)));
  const totalWidth = entries.reduce((sum, { width }) => sum + width, -LEGEND_ENTRY_GAP);

  let nextLeft = getCenter(area).x - totalWidth / 2;
  const shapes = entries.flatMap(({ color, lines, width }) => {
    const left = nextLeft;
    nextLeft += width;
    const swatch = { left, top, right: left + SWATCH_SIZE, bottom: top + SWATCH_SIZE };
    return [
      drawBox(swatch, 2, { fill: color, ...SWATCH_BORDER }),
      ...drawLines(lines, { x: left + SWATCH_COLUMN_WIDTH, y: top }, 'start'),
    ];
  });
  return { shapes, bounds: { ...area, top: entries.length > 0 ? top - PART_GAP : top } };
}
