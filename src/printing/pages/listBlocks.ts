import { LIGHT_PALETTE as palette } from '@/theme/palettes';

import type { Shape } from '../Page';
import { drawPortrait } from '../people/drawPortrait';
import type { ListRow } from '../PrintDocument';
import { drawPolyline } from '../shapes';
import { drawLines, measureHeight } from '../text/drawLines';
import { createParagraph, type Paragraph } from '../text/Paragraph';
import { wrapText } from '../text/wrapText';

const INDENT_WIDTH = 14;
/** Deeper rows stay at this level, so their marker has to tell their depth. */
const MAX_INDENT_LEVEL = 14;
const PORTRAIT_GAP = 8;
const MARKER_GAP = 6;
const ROW_PADDING = 4;
/** A row with more lines can continue on the next page. */
const MAX_BLOCK_LINE_COUNT = 8;
const GUIDE_STYLE = { fill: 'none', stroke: palette.outlineVariant, strokeWidth: 0.7 };

export interface ListColumns {
  readonly width: number;
  /** Zero when no row has a marker. */
  readonly markerWidth: number;
}

/** A row, or a part of a long row, that stays on one page. */
export interface Block {
  readonly height: number;
  readonly keepsWithNext: boolean;
  /** Returns the shapes, with the list's left edge at x = 0. */
  readonly drawAt: (top: number) => Shape[];
}

export function createMarker(text: string | undefined): Paragraph {
  return createParagraph('heading', text, 9);
}

export function createBlocks(row: ListRow, { width, markerWidth }: ListColumns): Block[] {
  const { portrait, keepsWithNext = false } = row;
  const indentLevel = Math.min(row.indentLevel ?? 0, MAX_INDENT_LEVEL);
  const markerLeft = indentLevel * INDENT_WIDTH;
  const portraitLeft = markerLeft + (markerWidth > 0 ? markerWidth + MARKER_GAP : 0);
  const textLeft = portraitLeft + (portrait ? portrait.diameter + PORTRAIT_GAP : 0);
  const lines = wrapText(row.paragraphs, width - textLeft);
  const markerLines = wrapText([createMarker(row.marker)], markerWidth);
  const blockCount = Math.max(Math.ceil(lines.length / MAX_BLOCK_LINE_COUNT), 1);

  return Array.from({ length: blockCount }, (_, index): Block => {
    const isFirst = index === 0;
    const isLast = index === blockCount - 1;
    const blockLines = lines.slice(
      index * MAX_BLOCK_LINE_COUNT,
      (index + 1) * MAX_BLOCK_LINE_COUNT,
    );
    const textHeight = measureHeight(blockLines);
    const diameter = (isFirst && portrait?.diameter) || 0;
    const bodyHeight = Math.max(textHeight, diameter, isFirst ? measureHeight(markerLines) : 0);
    const topPadding = isFirst ? ROW_PADDING : 0;
    const height = topPadding + bodyHeight + (isLast ? ROW_PADDING : 0);

    function drawAt(top: number): Shape[] {
      const y = top + topPadding;
      const textTop = y + Math.max(diameter - textHeight, 0) / 2;
      const shapes: Shape[] = [
        ...drawGuides(indentLevel, top, height),
        ...drawLines(blockLines, { x: textLeft, y: textTop }, 'start'),
      ];
      if (!isFirst) return shapes;
      const markerTop = y + Math.max((diameter - measureHeight(markerLines)) / 2, 1);
      const center = { x: portraitLeft + diameter / 2, y: y + diameter / 2 };
      return shapes.concat(
        drawLines(markerLines, { x: markerLeft, y: markerTop }, 'start'),
        portrait ? drawPortrait(portrait.person, center, diameter) : [],
      );
    }
    return { height, keepsWithNext: keepsWithNext && isLast, drawAt };
  });
}

/** Draws a vertical line under the marker of each outer level. */
function drawGuides(indentLevel: number, top: number, height: number): Shape[] {
  return Array.from({ length: indentLevel }, (_, level) => {
    const x = level * INDENT_WIDTH + 2.5;
    const points = [top, top + height].map((y) => ({ x, y }));
    return drawPolyline(points, GUIDE_STYLE);
  });
}
