import type { FamilyTree } from '../../model/FamilyTree';
import { scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { listChanges, type TreeChanges } from '../changes/listChanges';
import { matchTrees } from '../matching/matchTrees';
import { findTreeOverlap, type TreeOverlap } from '../peopleInCommon/findTreeOverlap';

/** It refers to no record of the other tree, so that the tree can be released. */
export type TreeComparison =
  ({ readonly kind: 'changes' } & TreeChanges) | ({ readonly kind: 'overlap' } & TreeOverlap);

/** Returns the changes if `otherTree` is an export of `tree`, else what the two have in common. */
export function* compareTrees(
  otherTree: FamilyTree,
  tree: FamilyTree,
  isTreeOlder = false,
): ChunkedTask<TreeComparison> {
  const match = yield* scaleProgress(matchTrees(otherTree, tree), 0, 0.7);
  return match.isSameTree
    ? { kind: 'changes', ...(yield* scaleProgress(listChanges(match, isTreeOlder), 0.7, 1)) }
    : { kind: 'overlap', ...(yield* scaleProgress(findTreeOverlap(match), 0.7, 1)) };
}
