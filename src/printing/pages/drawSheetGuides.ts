import { expandBounds, type Bounds, type Size } from '@/domain/model/geometry';
import { LIGHT_PALETTE as palette } from '@/theme/palettes';

import type { Layer, PathShape } from '../Page';
import { drawBox, drawPolyline } from '../shapes';

/** How far, in points, the line of a seam extends beyond the sheet's part of the drawing. */
export const SEAM_OVERHANG = 4;

/** The map is in the bottom right corner of the frame. In points. */
const MAP = { maxWidth: 80, maxHeight: 16, maxCellSize: 8, inset: 34 };
const MAP_CELL_GAP = 0.08;

/** One sheet of a tiled drawing, in the drawing's units. */
export interface Sheet {
  readonly rowIndex: number;
  readonly columnIndex: number;
  /** The part of the drawing that it shows. */
  readonly bounds: Bounds;
  /** The part between its seams. */
  readonly cell: Bounds;
}

/** Draws a dashed line on each side of `sheet` that joins another sheet. */
export function drawSeams(sheet: Sheet, drawingBounds: Bounds, scale: number): PathShape[] {
  const { left, top, right, bottom } = expandBounds(sheet.bounds, SEAM_OVERHANG / scale);
  const listSeams = (...sides: (keyof Bounds)[]): number[] =>
    sides
      .filter((side) => sheet.cell[side] !== drawingBounds[side])
      .map((side) => sheet.cell[side]);
  const lines = [
    ...listSeams('left', 'right').map((x) => [top, bottom].map((y) => ({ x, y }))),
    ...listSeams('top', 'bottom').map((y) => [left, right].map((x) => ({ x, y }))),
  ];
  const style = {
    fill: 'none',
    stroke: palette.outline,
    strokeWidth: 0.4 / scale,
    strokeDasharray: `${2 / scale} ${4 / scale}`,
  };
  return lines.map((points) => drawPolyline(points, style));
}

/** Draws the grid of `sheets` with `currentSheet` filled. One unit of the layer is one sheet. */
export function drawSheetMap(sheets: readonly Sheet[], currentSheet: Sheet, pageSize: Size): Layer {
  const columnCount = 1 + Math.max(...sheets.map((sheet) => sheet.columnIndex));
  const rowCount = 1 + Math.max(...sheets.map((sheet) => sheet.rowIndex));
  const scale = Math.min(MAP.maxCellSize, MAP.maxWidth / columnCount, MAP.maxHeight / rowCount);
  const shapes = sheets.map((sheet) => {
    const { columnIndex: left, rowIndex: top } = sheet;
    const cell = expandBounds({ left, top, right: left + 1, bottom: top + 1 }, -MAP_CELL_GAP);
    const fill = sheet === currentSheet ? palette.goldLine : palette.outlineVariant;
    return drawBox(cell, 0, { fill });
  });
  const offset = {
    x: pageSize.width - MAP.inset - columnCount * scale,
    y: pageSize.height - MAP.inset - rowCount * scale,
  };
  return { shapes: sheets.length > 1 ? shapes : [], scale, offset };
}
