import {
  containsPoint,
  expandBounds,
  getCenter,
  getSize,
  intersectsBounds,
  type Bounds,
  type Size,
} from '@/domain/model/geometry';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '@/domain/task/ChunkedTask';
import { mapInBatches } from '@/domain/task/mapInBatches';
import { i18n } from '@/i18n/i18n';
import type { Paper } from '@/storage/printPapers';

import type { Page, PageSet } from '../Page';
import type { Figure, PrintContent } from '../PrintDocument';
import { drawFrame, type Frame } from './drawFrame';
import { drawSeams, drawSheetMap, SEAM_OVERHANG, type Sheet } from './drawSheetGuides';
import { findSpans, type Interval, type Span } from './findSpans';
import { centerFigures, type MeasuredDrawing } from './measureDrawing';
import { listOrientations, MAX_PAGE_COUNT } from './paper';

/** Multiples of the drawing's smallest scale. The first with the lowest cost is used. */
const ENLARGEMENTS = [1.5, 1.3, 1.15, 1];
/** Keeps a seam, and the edge of a sheet, off an item's outline. */
const ITEM_MARGIN = 2;
/** A sheet that only carries lines counts as this many sheets. */
const LINE_SHEET_COST = 3;
const LAYOUT_PROGRESS = 0.5;
const CELL_BATCH_SIZE = 4;

interface Tiling {
  readonly size: Size;
  readonly scale: number;
  /** Row by row, without those that would be blank. */
  readonly sheets: readonly Sheet[];
  readonly cost: number;
}

/** Spreads the drawing over numbered sheets. Returns null if it needs more than `MAX_PAGE_COUNT`. */
export function* tileDrawing(
  content: PrintContent,
  drawing: MeasuredDrawing,
  paper: Paper,
): ChunkedTask<PageSet | null> {
  const candidates = ENLARGEMENTS.flatMap((enlargement) =>
    listOrientations(paper).map((size) => ({ size, scale: drawing.minScale * enlargement })),
  );
  let tiling: Tiling | null = null;
  for (const [index, { size, scale }] of candidates.entries()) {
    const { area } = drawSheetFrame(content, size, 1, 2);
    const progress = (LAYOUT_PROGRESS * index) / candidates.length;
    const sheetsTask = selectSheets(drawing, expandBounds(area, -SEAM_OVERHANG), scale);
    const selection = yield* scaleProgress(sheetsTask, progress, progress);
    if (selection && selection.cost < (tiling?.cost ?? Infinity))
      tiling = { size, scale, ...selection };
  }
  if (!tiling) return null;

  const { size, scale, sheets } = tiling;
  const pages: Page[] = [];
  function addPage(sheet: Sheet): void {
    const frame = drawSheetFrame(content, size, pages.length + 1, sheets.length);
    const figures = [
      ...selectFigures(drawing.background, sheet.bounds),
      ...selectFigures(drawing.items, sheet.cell),
    ];
    const bodyLayer = centerFigures(figures, sheet.bounds, scale, frame.area);
    const seamLayer = { ...bodyLayer, shapes: drawSeams(sheet, drawing.bounds, scale) };
    const mapLayer = drawSheetMap(sheets, sheet, size);
    pages.push({
      layers: [frame.layer, mapLayer, seamLayer, { ...bodyLayer, clip: sheet.bounds }],
    });
  }
  yield* scaleProgress(forEachInBatches(sheets, addPage, 1), LAYOUT_PROGRESS, 1);
  const startPageIndex = findFocusSheetIndex(sheets, drawing);
  return { size, pages, isTiled: sheets.length > 1, startPageIndex };
}

function findFocusSheetIndex(sheets: readonly Sheet[], { focusItem }: MeasuredDrawing): number {
  if (!focusItem) return 0;
  const center = getCenter(focusItem.bounds);
  return sheets.findIndex(({ cell }) => containsPoint(cell, center));
}

function drawSheetFrame(content: PrintContent, size: Size, number: number, count: number): Frame {
  const pageLabel = count > 1 ? i18n.t('print:page.sheetLabel', { number, count }) : undefined;
  return drawFrame(content, { size, headingKind: 'running', pageLabel });
}

/** Returns null if an item is too large for `area`, or if there would be too many sheets. */
function* selectSheets(
  drawing: MeasuredDrawing,
  area: Bounds,
  scale: number,
): ChunkedTask<Pick<Tiling, 'sheets' | 'cost'> | null> {
  const { width, height } = getSize(area);
  const itemBounds = drawing.items.map(({ bounds }) => expandBounds(bounds, ITEM_MARGIN));
  const findAxisSpans = (
    getInterval: typeof getXInterval,
    length: number,
  ): ChunkedTask<Span[] | null> =>
    findSpans(itemBounds.map(getInterval), getInterval(drawing.bounds), length / scale);
  const columns = yield* scaleProgress(findAxisSpans(getXInterval, width), 0, 0);
  const rows = yield* scaleProgress(findAxisSpans(getYInterval, height), 0, 0);
  if (!columns || !rows) return null;

  const grid = rows.flatMap((row, rowIndex) =>
    columns.map((column, columnIndex) => ({
      rowIndex,
      columnIndex,
      bounds: joinIntervals(column, row),
      cell: joinIntervals(column.cell, row.cell),
    })),
  );
  const costs = yield* mapInBatches(
    grid,
    ({ cell }) => getCellCost(cell, drawing),
    CELL_BATCH_SIZE,
  );
  const sheets = grid.filter((_, index) => costs[index] !== 0);
  const cost = costs.reduce((sum, cellCost) => sum + cellCost, 0);
  return sheets.length <= MAX_PAGE_COUNT ? { sheets, cost } : null;
}

/** Returns 0 for a blank cell, which needs no sheet. */
function getCellCost(cell: Bounds, { items, background }: MeasuredDrawing): number {
  const isInCell = ({ bounds }: Figure): boolean => intersectsBounds(bounds, cell);
  if (items.some(isInCell)) return 1;
  return background.some(isInCell) ? LINE_SHEET_COST : 0;
}

function selectFigures(figures: readonly Figure[], region: Bounds): Figure[] {
  return figures.filter(({ bounds }) => intersectsBounds(bounds, region));
}

function getXInterval({ left, right }: Bounds): Interval {
  return { start: left, end: right };
}

function getYInterval({ top, bottom }: Bounds): Interval {
  return { start: top, end: bottom };
}

function joinIntervals(x: Interval, y: Interval): Bounds {
  return { left: x.start, top: y.start, right: x.end, bottom: y.end };
}
