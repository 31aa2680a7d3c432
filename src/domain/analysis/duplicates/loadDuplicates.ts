import type { DuplicateResult } from './DuplicatePair';
import { findDuplicates, MAX_LISTED_PAIR_COUNT, type ScanOptions } from './findDuplicates';
import type { FamilyTree } from '../../model/FamilyTree';
import type { ChunkedTask } from '../../task/ChunkedTask';

/** Further pairs that move into the list as the user dismisses others. */
const RESERVE_PAIR_COUNT = 500;

const finishedResults = new WeakMap<FamilyTree, DuplicateResult>();

export function getCachedDuplicates(tree: FamilyTree): DuplicateResult | null {
  return finishedResults.get(tree) ?? null;
}

/**
 * Returns enough pairs to fill the list when `dismissedCount` of them are left out.
 * Scans `tree` only if its last finished result holds too few.
 */
export function* loadDuplicates(
  tree: FamilyTree,
  dismissedCount: number,
  onPartialResult?: ScanOptions['onPartialResult'],
): ChunkedTask<DuplicateResult> {
  const requiredCount = MAX_LISTED_PAIR_COUNT + dismissedCount;
  const cached = getCachedDuplicates(tree);
  if (cached && cached.pairs.length >= Math.min(requiredCount, cached.totalCount)) return cached;

  const maxPairCount = requiredCount + RESERVE_PAIR_COUNT;
  const result = yield* findDuplicates(tree, { maxPairCount, onPartialResult });
  finishedResults.set(tree, result);
  return result;
}
