import type { Size } from '../../model/geometry';
import { getGeneration } from '../ancestors/collectAncestors';

// The first generations are large boxes, each indented and between the boxes of its parents. Each
// further generation is a column of small boxes. Three generations then fit the width of a phone.

export const FIRST_SMALL_GENERATION = 3;

const LARGE_BOX_SIZE: Size = { width: 174, height: 58 };
const SMALL_BOX_SIZE: Size = { width: 128, height: 40 };
const INDENT = 32;
const FIRST_COLUMN_GAP = 2;
const COLUMN_GAP = 32;

export function isLargeBox(id: number): boolean {
  return getGeneration(id) < FIRST_SMALL_GENERATION;
}

export function getBoxSize(id: number): Size {
  return isLargeBox(id) ? LARGE_BOX_SIZE : SMALL_BOX_SIZE;
}

/** Returns the x of the left edge of the boxes of `generation`. Box 1 is centred on 0. */
export function getGenerationLeft(generation: number): number {
  const columnIndex = generation - FIRST_SMALL_GENERATION;
  if (columnIndex < 0) return generation * INDENT - LARGE_BOX_SIZE.width / 2;
  const largeRight = getGenerationLeft(FIRST_SMALL_GENERATION - 1) + LARGE_BOX_SIZE.width;
  return largeRight + FIRST_COLUMN_GAP + columnIndex * (SMALL_BOX_SIZE.width + COLUMN_GAP);
}
