import type { Size } from '@/domain/model/geometry';
import type { Paper } from '@/storage/printPapers';

// All lengths are whole points, because Android truncates the size of a page.

/** In portrait orientation. A poster is at least this large. */
export const PAPER_SIZES: Readonly<Record<Paper, Size>> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
  a3: { width: 842, height: 1191 },
  poster: { width: 842, height: 1191 },
};

/** 200 inches, the limit of PDF readers. */
export const MAX_PAGE_LENGTH = 14_400;

/** Bounds the size of the HTML that the system's web view has to load. */
export const MAX_PAGE_COUNT = 200;

/** Returns the landscape size, then the portrait size. */
export function listOrientations(paper: Paper): [Size, Size] {
  const size = PAPER_SIZES[paper];
  return [{ width: size.height, height: size.width }, size];
}
