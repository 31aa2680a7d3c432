import { getSize, type Size } from '@/domain/model/geometry';

import type { Drawing } from './Drawing';

// All lengths are in points.

const A4_PORTRAIT: Size = { width: 595, height: 842 };
const A4_LANDSCAPE: Size = { width: 842, height: 595 };
/** 200 inches, the limit of PDF readers. */
const MAX_PAGE_LENGTH = 14_400;
/** A small chart grows to fill the page only up to this multiple of its smallest scale. */
const MAX_ENLARGEMENT = 2;

export const PAGE_MARGIN = 36;
export const HEADER_HEIGHT = 60;
export const FOOTER_HEIGHT = 28;

const RESERVED_SIZE: Size = {
  width: 2 * PAGE_MARGIN,
  height: 2 * PAGE_MARGIN + HEADER_HEIGHT + FOOTER_HEIGHT,
};

export interface PageLayout extends Size {
  /** Points per chart unit. */
  readonly scale: number;
}

/**
 * Returns A4 in the better orientation, enlarged as far as readable text requires. Returns null if
 * no PDF page is large enough.
 */
export function choosePageLayout({
  bounds,
  minScale,
}: Pick<Drawing, 'bounds' | 'minScale'>): PageLayout | null {
  const chartSize = getSize(bounds);
  const getFittingScale = (page: Size): number =>
    Math.min(
      (page.width - RESERVED_SIZE.width) / chartSize.width,
      (page.height - RESERVED_SIZE.height) / chartSize.height,
    );
  const paper =
    getFittingScale(A4_PORTRAIT) > getFittingScale(A4_LANDSCAPE) ? A4_PORTRAIT : A4_LANDSCAPE;
  const scale = Math.max(minScale, Math.min(getFittingScale(paper), minScale * MAX_ENLARGEMENT));
  const width = Math.max(paper.width, Math.round(chartSize.width * scale + RESERVED_SIZE.width));
  const height = Math.max(
    paper.height,
    Math.round(chartSize.height * scale + RESERVED_SIZE.height),
  );
  return Math.max(width, height) <= MAX_PAGE_LENGTH ? { width, height, scale } : null;
}
