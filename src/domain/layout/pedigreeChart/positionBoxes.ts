import { FIRST_SMALL_GENERATION, getBoxSize, getGenerationLeft, isLargeBox } from './boxMetrics';
import { measureBranch, MIN_BOX_GAP, type Branch } from './measureBranch';
import type { PedigreeBox } from './PedigreeChart';
import { createBounds, type Point } from '../../model/geometry';
import { getGeneration } from '../ancestors/collectAncestors';

/** Further from the focus person, their parents would be off a phone's screen. */
const MAX_FOCUS_PARENT_OFFSET = 240;
const LANE_SPACING = 10;

interface BoxPositions {
  /** In Ahnentafel order, with box 1 on the origin. */
  readonly boxes: readonly PedigreeBox[];
  /** By box id, the corners that the links pass on their way to a detached branch. */
  readonly detours: ReadonlyMap<number, readonly Point[]>;
}

export function positionBoxes(hasParentBoxes: (id: number) => boolean): BoxPositions {
  const root = measureBranch(1, hasParentBoxes);
  return root.parentOffset <= MAX_FOCUS_PARENT_OFFSET
    ? { boxes: positionBranch(root, 0), detours: new Map() }
    : positionDetachedBranches(hasParentBoxes);
}

/**
 * Keeps the first three generations of a tall chart together. The branches beyond them are stacked
 * to their right, and each is reached over a vertical lane of its own.
 */
function positionDetachedBranches(hasParentBoxes: (id: number) => boolean): BoxPositions {
  const nearRoot = measureBranch(1, (id) => isLargeBox(id) && hasParentBoxes(id));
  const nearBoxes = positionBranch(nearRoot, 0);

  let stackHeight = -MIN_BOX_GAP;
  const stack = nearBoxes
    .filter(({ id }) => getGeneration(id) === FIRST_SMALL_GENERATION && hasParentBoxes(id))
    .map((box) => {
      const branch = measureBranch(box.id, hasParentBoxes);
      const offset = stackHeight + MIN_BOX_GAP + branch.extent.above;
      stackHeight = offset + branch.extent.below;
      return { box, branch, offset };
    });
  const branches = stack.map((entry) => ({ ...entry, y: entry.offset - stackHeight / 2 }));

  // The outermost link in each direction takes the first lane, so that no two cross.
  const rising = branches.filter(({ box, y }) => y < box.center.y);
  const falling = branches.filter(({ box, y }) => y >= box.center.y).reverse();
  const detours = new Map<number, Point[]>();
  for (const group of [rising, falling]) {
    group.forEach(({ box, y }, laneIndex) => {
      const x = box.bounds.right + (laneIndex + 2) * LANE_SPACING;
      detours.set(box.id, [
        { x, y: box.center.y },
        { x, y },
      ]);
    });
  }

  const offsetX = (Math.max(rising.length, falling.length) + 1) * LANE_SPACING;
  const farBoxes = branches.flatMap(({ branch, y }) => positionBranch(branch, y, offsetX).slice(1));
  return {
    boxes: [...nearBoxes, ...farBoxes].sort((first, second) => first.id - second.id),
    detours,
  };
}

/** Returns the boxes of `root` in Ahnentafel order, with the first one at `rootY`. */
function positionBranch(root: Branch, rootY: number, offsetX = 0): PedigreeBox[] {
  const queue = [{ branch: root, y: rootY }];
  for (const { branch, y } of queue) {
    const [father, mother] = branch.parentBranches;
    if (!father || !mother) continue;
    queue.push({ branch: father, y: y - branch.parentOffset });
    queue.push({ branch: mother, y: y + branch.parentOffset });
  }
  return queue.map(({ branch: { id }, y }) => {
    const size = getBoxSize(id);
    const center = { x: offsetX + getGenerationLeft(getGeneration(id)) + size.width / 2, y };
    return { id, isLarge: isLargeBox(id), center, size, bounds: createBounds(center, size) };
  });
}
