import type { PedigreeBox } from './PedigreeChart';
import { createBounds, type Size } from '../../model/geometry';
import { getGeneration, getParentId, PARENT_ROLES } from '../ancestors/collectAncestors';

// The first generations are large boxes, each indented and between the boxes of its parents. Each
// further generation is a column of small boxes. Three generations then fit the width of a phone.

const LARGE_GENERATION_COUNT = 3;
const LARGE_BOX_SIZE: Size = { width: 174, height: 58 };
const SMALL_BOX_SIZE: Size = { width: 128, height: 40 };
const INDENT = 32;
const FIRST_COLUMN_GAP = 2;
const COLUMN_GAP = 32;
const LARGE_BOX_GAP = 14;
const MIN_BOX_GAP = 10;
/** Leaves room for a link to rise from a large box and turn towards a small one. */
const MIN_LINK_RISE = 20;

/** The distances that boxes reach above and below the centre of one box. */
interface Extent {
  readonly above: number;
  readonly below: number;
}

/** A box with all the boxes of its ancestors. */
interface Branch {
  readonly id: number;
  /** Empty, or the branches of both parents. */
  readonly parentBranches: readonly Branch[];
  /** The vertical distance from the box to each of its parents. */
  readonly parentOffset: number;
  readonly extent: Extent;
  /** Of the large boxes only; null for the branch of a small box. */
  readonly largeExtent: Extent | null;
}

/** Returns the boxes in Ahnentafel order, with box 1 on the origin. A short branch takes less room. */
export function positionBoxes(hasParentBoxes: (id: number) => boolean): PedigreeBox[] {
  const queue = [{ branch: measureBranch(1, hasParentBoxes), y: 0 }];
  for (const { branch, y } of queue) {
    const [father, mother] = branch.parentBranches;
    if (!father || !mother) continue;
    queue.push({ branch: father, y: y - branch.parentOffset });
    queue.push({ branch: mother, y: y + branch.parentOffset });
  }
  return queue.map(({ branch: { id }, y }) => {
    const isLarge = isLargeBox(id);
    const size = isLarge ? LARGE_BOX_SIZE : SMALL_BOX_SIZE;
    const center = { x: getLeft(getGeneration(id)) + (size.width - LARGE_BOX_SIZE.width) / 2, y };
    return { id, isLarge, center, size, bounds: createBounds(center, size) };
  });
}

function isLargeBox(id: number): boolean {
  return getGeneration(id) < LARGE_GENERATION_COUNT;
}

/** Returns the distance from the left edge of box 1. */
function getLeft(generation: number): number {
  const columnIndex = generation - LARGE_GENERATION_COUNT;
  if (columnIndex < 0) return generation * INDENT;
  const largeRight = getLeft(LARGE_GENERATION_COUNT - 1) + LARGE_BOX_SIZE.width;
  return largeRight + FIRST_COLUMN_GAP + columnIndex * (SMALL_BOX_SIZE.width + COLUMN_GAP);
}

function measureBranch(id: number, hasParentBoxes: (id: number) => boolean): Branch {
  const isLarge = isLargeBox(id);
  const halfHeight = (isLarge ? LARGE_BOX_SIZE : SMALL_BOX_SIZE).height / 2;
  const boxExtent = { above: halfHeight, below: halfHeight };
  const parentBranches = hasParentBoxes(id)
    ? PARENT_ROLES.map((role) => measureBranch(getParentId(id, role), hasParentBoxes))
    : [];
  const [father, mother] = parentBranches;
  const ownLargeExtent = isLarge ? boxExtent : null;
  if (!father || !mother) {
    return { id, parentBranches, parentOffset: 0, extent: boxExtent, largeExtent: ownLargeExtent };
  }

  const largeClearance =
    father.largeExtent && mother.largeExtent
      ? Math.max(father.largeExtent.below, mother.largeExtent.above) + LARGE_BOX_GAP
      : MIN_LINK_RISE;
  const parentOffset = Math.max(
    (father.extent.below + mother.extent.above + MIN_BOX_GAP) / 2,
    isLarge ? halfHeight + largeClearance : 0,
  );
  const joinExtents = (upper: Extent, lower: Extent): Extent => ({
    above: parentOffset + upper.above,
    below: parentOffset + lower.below,
  });
  const largeExtent =
    father.largeExtent && mother.largeExtent
      ? joinExtents(father.largeExtent, mother.largeExtent)
      : ownLargeExtent;
  const extent = joinExtents(father.extent, mother.extent);
  return { id, parentBranches, parentOffset, extent, largeExtent };
}
