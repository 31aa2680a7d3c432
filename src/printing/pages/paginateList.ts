import { expandBounds, getSize, type Size } from '@/domain/model/geometry';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '@/domain/task/ChunkedTask';
import { i18n } from '@/i18n/i18n';
import type { Paper } from '@/storage/printPapers';

import type { Page, PageSet } from '../Page';
import type { List, PrintContent } from '../PrintDocument';
import { drawFrame, type Frame } from './drawFrame';
import { createBlocks, createMarker, type Block } from './listBlocks';
import { MAX_PAGE_COUNT, MAX_PAGE_LENGTH, PAPER_SIZES } from './paper';
import { measureText } from '../text/measureText';

const SIDE_PADDING = 30;
const MAX_MARKER_WIDTH = 64;
/** A list that fits one page grows to the first of these that still does. */
const ENLARGEMENTS = [1.3, 1.15];
const MAX_ENLARGED_ROW_COUNT = 40;
const ROW_BATCH_SIZE = 20;
const LAYOUT_PROGRESS = 0.7;

/** Lays out the rows on portrait pages; a poster is one long page. Returns null for too long a list. */
export function* paginateList(
  content: PrintContent,
  list: List,
  paper: Paper,
): ChunkedTask<PageSet | null> {
  const scales = list.rows.length <= MAX_ENLARGED_ROW_COUNT ? ENLARGEMENTS : [];
  for (const scale of scales) {
    const pageSet = yield* scaleProgress(
      layOutPages(content, list, PAPER_SIZES[paper], scale),
      0,
      0,
    );
    if (pageSet?.pages.length === 1) return pageSet;
  }
  return yield* layOutPages(content, list, PAPER_SIZES[paper], 1, paper === 'poster');
}

function* layOutPages(
  content: PrintContent,
  { rows }: List,
  paperSize: Size,
  scale: number,
  isOnePage: boolean = false,
): ChunkedTask<PageSet | null> {
  const firstAreaSize = getSize(drawListFrame(content, paperSize, 1, 2).area);
  const markerWidth = [...new Set(rows.map((row) => row.marker))].reduce(
    (width, marker) => Math.max(width, measureText(createMarker(marker))),
    0,
  );
  const columns = {
    width: firstAreaSize.width / scale,
    markerWidth: Math.min(markerWidth, MAX_MARKER_WIDTH),
  };
  const blocks: Block[] = [];
  const wrapRows = forEachInBatches(
    rows,
    (row) => blocks.push(...createBlocks(row, columns)),
    ROW_BATCH_SIZE,
  );
  yield* scaleProgress(wrapRows, 0, LAYOUT_PROGRESS);

  const missingHeight = blocks.reduce((sum, { height }) => sum + height, -firstAreaSize.height);
  const extraHeight = isOnePage ? Math.max(Math.floor(missingHeight) + 1, 0) : 0;
  const size = { ...paperSize, height: paperSize.height + extraHeight };
  const getPageHeight = (number: number): number =>
    getSize(drawListFrame(content, size, number, 2).area).height / scale;
  const pageBlocks = breakPages(blocks, getPageHeight(1), getPageHeight(2));
  if (!pageBlocks || pageBlocks.length > MAX_PAGE_COUNT || size.height > MAX_PAGE_LENGTH)
    return null;

  const pages: Page[] = [];
  const addPage = (blocksOfPage: readonly Block[]): void => {
    const { layer, area } = drawListFrame(content, size, pages.length + 1, pageBlocks.length);
    let top = 0;
    const shapes = blocksOfPage.flatMap((block) => {
      top += block.height;
      return block.drawAt(top - block.height);
    });
    pages.push({ layers: [layer, { shapes, scale, offset: { x: area.left, y: area.top } }] });
  };
  yield* scaleProgress(forEachInBatches(pageBlocks, addPage, 1), LAYOUT_PROGRESS, 1);
  return { size, pages, isTiled: false };
}

function drawListFrame(content: PrintContent, size: Size, number: number, count: number): Frame {
  const pageLabel = count > 1 ? i18n.t('print:page.pageLabel', { number, count }) : undefined;
  const headingKind = number === 1 ? 'display' : 'running';
  const { layer, area } = drawFrame(content, { size, headingKind, pageLabel });
  return { layer, area: expandBounds(area, -SIDE_PADDING, 0) };
}

/** Returns the blocks of each page, or null when a block is taller than a page. */
function breakPages(
  blocks: readonly Block[],
  firstPageHeight: number,
  laterPageHeight: number,
): Block[][] | null {
  const pages: Block[][] = [[]];
  let freeHeight = firstPageHeight;
  for (const [index, block] of blocks.entries()) {
    const keptHeight = block.keepsWithNext ? (blocks[index + 1]?.height ?? 0) : 0;
    if (block.height + keptHeight > freeHeight) {
      pages.push([]);
      freeHeight = laterPageHeight;
    }
    if (block.height > freeHeight) return null;
    pages.at(-1)?.push(block);
    freeHeight -= block.height;
  }
  return firstPageHeight < 0 ? null : pages;
}
