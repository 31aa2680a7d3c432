import {
  expandBounds,
  getSize,
  intersectsBounds,
  type Bounds,
  type Size,
} from '@/domain/model/geometry';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '@/domain/task/ChunkedTask';
import { i18n } from '@/i18n/i18n';
import type { Paper } from '@/storage/printPapers';

import type { Page, PageSet } from '../Page';
import type { Figure, PrintContent } from '../PrintDocument';
import { drawFrame, type Frame } from './drawFrame';
import { drawSeams, drawSheetMap, SEAM_OVERHANG, type Sheet } from './drawSheetGuides';
import { findSpans, type Interval } from './findSpans';
import { centerFigures, type MeasuredDrawing } from './measureDrawing';
import { listOrientations, MAX_PAGE_COUNT } from './paper';

/** Multiples of the drawing's smallest scale. The first with the lowest cost is used. */
const ENLARGEMENTS = [1.5, 1.3, 1.15, 1];
/** Keeps a seam, and the edge of a sheet, off an item's outline. */
const ITEM_MARGIN = 2;
/** A sheet that only carries lines counts as this many sheets. */
const LINE_SHEET_COST = 3;
const LAYOUT_PROGRESS = 0.5;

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
    const sheets = listSheets(drawing, expandBounds(area, -SEAM_OVERHANG), scale);
    if (sheets && sheets.length <= MAX_PAGE_COUNT) {
      const cost = computeCost(sheets, drawing);
      if (cost < (tiling?.cost ?? Infinity)) tiling = { size, scale, sheets, cost };
    }
    yield (LAYOUT_PROGRESS * index) / candidates.length;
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
  return { size, pages, isTiled: sheets.length > 1 };
}

function drawSheetFrame(content: PrintContent, size: Size, number: number, count: number): Frame {
  const pageLabel = count > 1 ? i18n.t('print:page.sheetLabel', { number, count }) : undefined;
  return drawFrame(content, { size, headingKind: 'running', pageLabel });
}

function listSheets(drawing: MeasuredDrawing, area: Bounds, scale: number): Sheet[] | null {
  const { width, height } = getSize(area);
  const itemBounds = drawing.items.map(({ bounds }) => expandBounds(bounds, ITEM_MARGIN));
  const columns = findSpans(
    itemBounds.map(getXInterval),
    getXInterval(drawing.bounds),
    width / scale,
  );
  const rows = findSpans(
    itemBounds.map(getYInterval),
    getYInterval(drawing.bounds),
    height / scale,
  );
  if (!columns || !rows) return null;

  const figures = [...drawing.items, ...drawing.background];
  return rows
    .flatMap((row, rowIndex) =>
      columns.map((column, columnIndex) => ({
        rowIndex,
        columnIndex,
        bounds: joinIntervals(column, row),
        cell: joinIntervals(column.cell, row.cell),
      })),
    )
    .filter(({ cell }) => figures.some(({ bounds }) => intersectsBounds(bounds, cell)));
}

function computeCost(sheets: readonly Sheet[], { items }: MeasuredDrawing): number {
  const hasItems = ({ cell }: Sheet): boolean =>
    items.some(({ bounds }) => intersectsBounds(bounds, cell));
  return sheets.reduce((cost, sheet) => cost + (hasItems(sheet) ? 1 : LINE_SHEET_COST), 0);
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
