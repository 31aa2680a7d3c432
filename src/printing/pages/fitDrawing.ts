import { getSize, type Size } from '@/domain/model/geometry';
import type { Paper } from '@/storage/printPapers';

import type { PageSet } from '../Page';
import type { PrintContent } from '../PrintDocument';
import { drawFrame, getFittingScale, type Frame } from './drawFrame';
import { centerFigures, type MeasuredDrawing } from './measureDrawing';
import { listOrientations, MAX_PAGE_LENGTH, PAPER_SIZES } from './paper';

// Both are multiples of the drawing's smallest scale.
const MAX_ENLARGEMENT = 1.8;
const POSTER_ENLARGEMENTS = [1.3, 1];

/** A drawing leaves some space around itself if its text allows that. */
const FILL_RATIO = 0.96;

/** Puts the drawing on one page, in the better orientation. Returns null if it is too large. */
export function fitDrawing(
  content: PrintContent,
  drawing: MeasuredDrawing,
  paper: Paper,
): PageSet | null {
  // The frame grows with the paper, unless the drawing needs the space.
  const frameScale = PAPER_SIZES[paper].width / PAPER_SIZES.a4.width;
  return fitInFrame(content, drawing, paper, frameScale) ?? fitInFrame(content, drawing, paper, 1);
}

function fitInFrame(
  content: PrintContent,
  drawing: MeasuredDrawing,
  paper: Paper,
  frameScale: number,
): PageSet | null {
  const drawPaperFrame = (size: Size): Frame =>
    drawFrame(content, { size, headingKind: 'display', scale: frameScale });

  const [landscape, portrait] = listOrientations(paper);
  const getScale = (size: Size): number => getFittingScale(drawPaperFrame(size), drawing.bounds);
  const paperSize = getScale(landscape) >= getScale(portrait) ? landscape : portrait;
  const size =
    paper === 'poster' ? getPosterSize(drawing, paperSize, drawPaperFrame(paperSize)) : paperSize;
  if (!size || getScale(size) < drawing.minScale) return null;

  const frame = drawPaperFrame(size);
  const maxScale = drawing.minScale * MAX_ENLARGEMENT * frameScale;
  const scale = Math.max(drawing.minScale, Math.min(getScale(size) * FILL_RATIO, maxScale));
  const figures = [...drawing.background, ...drawing.items];
  const layers = [frame.layer, centerFigures(figures, drawing.bounds, scale, frame.area)];
  return { size, pages: [{ layers }], isTiled: false };
}

/** Enlarges `paperSize`, whose frame is `frame`, by the space that the drawing lacks. */
function getPosterSize(drawing: MeasuredDrawing, paperSize: Size, frame: Frame): Size | undefined {
  const drawingSize = getSize(drawing.bounds);
  const areaSize = getSize(frame.area);
  return POSTER_ENLARGEMENTS.map((enlargement) => {
    const getLength = (axis: keyof Size): number => {
      const missingLength = drawingSize[axis] * drawing.minScale * enlargement - areaSize[axis];
      return paperSize[axis] + Math.max(Math.floor(missingLength) + 1, 0);
    };
    return { width: getLength('width'), height: getLength('height') };
  }).find(({ width, height }) => Math.max(width, height) <= MAX_PAGE_LENGTH);
}
