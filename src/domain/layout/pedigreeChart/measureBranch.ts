import { getBoxSize, isLargeBox } from './boxMetrics';
import { getParentId, PARENT_ROLES } from '../ancestors/collectAncestors';

const LARGE_BOX_GAP = 14;
export const MIN_BOX_GAP = 10;
/** Leaves space for a link to rise from a large box and turn towards a small one. */
const MIN_LINK_RISE = 20;

/** The distances that boxes reach above and below the centre of one box. */
interface Extent {
  readonly above: number;
  readonly below: number;
}

/** A box with all the boxes of its ancestors. */
export interface Branch {
  readonly id: number;
  /** Empty, or the branches of both parents. */
  readonly parentBranches: readonly Branch[];
  /** The vertical distance from the box to each of its parents. */
  readonly parentOffset: number;
  readonly extent: Extent;
  /** Of the large boxes only; null for the branch of a small box. */
  readonly largeExtent: Extent | null;
}

/** Puts each box midway between its parents, as near to them as their own branches allow. */
export function measureBranch(id: number, hasParentBoxes: (id: number) => boolean): Branch {
  const isLarge = isLargeBox(id);
  const halfHeight = getBoxSize(id).height / 2;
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
