import { assessPair } from './assessPair';
import { createPairRanking } from './createPairRanking';
import type { DuplicatePair, DuplicateResult } from './DuplicatePair';
import { forEachGroupMatch } from './forEachGroupMatch';
import { countPairs, forEachRankedPair } from './groupMatchPairs';
import { createProfileReader } from './PersonProfile';
import type { GroupMatch } from './scanGroups';
import type { FamilyTree } from '../../model/FamilyTree';
import type { ChunkedTask } from '../../task/ChunkedTask';

export const MAX_LISTED_PAIR_COUNT = 2000;

export interface ScanOptions {
  /** The number of best pairs to retain. */
  readonly maxPairCount?: number;
  /** Called after each step once there are pairs. `getResult` copies all the retained pairs. */
  readonly onPartialResult?: (getResult: () => DuplicateResult) => void;
}

/** Finds the pairs of people who satisfy the candidate rule, and ranks them by matching facts. */
export function* findDuplicates(
  tree: FamilyTree,
  { maxPairCount = MAX_LISTED_PAIR_COUNT, onPartialResult }: ScanOptions = {},
): ChunkedTask<DuplicateResult> {
  const getProfile = createProfileReader();
  const ranking = createPairRanking(maxPairCount);
  let totalCount = 0;
  let unlikelyCount = 0;

  function getResult(): DuplicateResult {
    return { pairs: ranking.listPairs(), totalCount, unlikelyCount };
  }

  function* rankPairs(match: GroupMatch): ChunkedTask<void> {
    totalCount += countPairs(match);
    yield* forEachRankedPair(match, (person, other) => {
      const [first, second] = person.index < other.index ? [person, other] : [other, person];
      const pair = assessPair(getProfile(first), getProfile(second), match);
      if (pair.contradiction) unlikelyCount++;
      ranking.addPair(pair);
    });
  }

  for (const progress of forEachGroupMatch(tree.people, rankPairs)) {
    if (totalCount > 0) onPartialResult?.(getResult);
    yield progress;
  }
  return getResult();
}

/** Returns the best `MAX_LISTED_PAIR_COUNT` pairs that are not dismissed, with adjusted counts. */
export function excludeDismissedPairs(
  { pairs, totalCount, unlikelyCount }: DuplicateResult,
  isDismissed: (pair: DuplicatePair) => boolean,
): DuplicateResult {
  const dismissedPairs = new Set(pairs.filter(isDismissed));
  return {
    pairs: pairs.filter((pair) => !dismissedPairs.has(pair)).slice(0, MAX_LISTED_PAIR_COUNT),
    totalCount: totalCount - dismissedPairs.size,
    unlikelyCount: unlikelyCount - [...dismissedPairs].filter((pair) => pair.contradiction).length,
  };
}
