import { buildBlock, partitionBySurnameInitial, type Block, type PersonGroup } from './blocks';
import { matchNames } from './matchNames';
import type { Person, Sex } from '../../model/records';
import { scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';

const MAX_BIRTH_YEAR_DIFFERENCE = 2;
const COMPARISON_BATCH_SIZE = 400;
const CONFLICTING_SEXES: Readonly<Record<Sex, Sex | null>> = { M: 'F', F: 'M', U: null };

/** Two groups, or one group twice, all of whose pairs of people satisfy the candidate rule. */
export interface GroupMatch {
  readonly first: PersonGroup;
  readonly second: PersonGroup;
  readonly nameSimilarity: number;
  /** The number of people who have the more frequent of the two names. */
  readonly nameFrequency: number;
}

type MatchVisitor = (match: GroupMatch) => ChunkedTask<void>;

/** Applies the candidate rule. Pairs with two birth years, the best evidence, come first. */
export function* forEachGroupMatch(
  people: readonly Person[],
  visitMatch: MatchVisitor,
): ChunkedTask<void> {
  const parts = yield* scaleProgress(partitionBySurnameInitial(people), 0, 0.02);
  const undatedScans: WeightedTask[] = [];

  function* buildAndScanBlock(part: readonly Person[]): ChunkedTask<void> {
    const block = yield* scaleProgress(buildBlock(part), 0, 0.5);
    yield* scaleProgress(scanDatedPairs(block, visitMatch), 0.5, 1);
    undatedScans.push({ task: scanUndatedPairs(block, visitMatch), weight: part.length ** 2 });
  }

  const datedScans = parts.map((part) => ({ task: buildAndScanBlock(part), weight: part.length }));
  yield* scaleProgress(runInSequence(datedScans), 0.02, 0.25);
  yield* scaleProgress(runInSequence(undatedScans), 0.25, 1);
}

function scanDatedPairs(block: Block, visitMatch: MatchVisitor): ChunkedTask<void> {
  return scanGroups(block, block.groupsByYear, block.groupsByYear.length, visitMatch);
}

/** All these groups have `birthYear` 0, so each window extends to the end of the block. */
function scanUndatedPairs(block: Block, visitMatch: MatchVisitor): ChunkedTask<void> {
  const { undatedGroups, datedGroups } = block;
  return scanGroups(block, undatedGroups.concat(datedGroups), undatedGroups.length, visitMatch);
}

/** Compares each of the first `groupCount` groups with the later ones in its birth-year window. */
function* scanGroups(
  block: Block,
  groups: readonly PersonGroup[],
  groupCount: number,
  visitMatch: MatchVisitor,
): ChunkedTask<void> {
  let windowEndIndex = 0;
  for (const [index, group] of groups.slice(0, groupCount).entries()) {
    const lastYear = group.birthYear + MAX_BIRTH_YEAR_DIFFERENCE;
    while ((groups[windowEndIndex]?.birthYear ?? Infinity) <= lastYear) windowEndIndex++;
    const progress = index / groupCount;
    let startIndex = group.people.length > 1 ? index : index + 1;
    do {
      const endIndex = Math.min(startIndex + COMPARISON_BATCH_SIZE, windowEndIndex);
      for (const match of findMatches(block, group, groups, startIndex, endIndex)) {
        yield* scaleProgress(visitMatch(match), progress, progress);
      }
      yield progress;
      startIndex = endIndex;
    } while (startIndex < windowEndIndex);
  }
}

function findMatches(
  { nameFrequencies }: Block,
  first: PersonGroup,
  groups: readonly PersonGroup[],
  startIndex: number,
  endIndex: number,
): GroupMatch[] {
  const matches: GroupMatch[] = [];
  const conflictingSex = CONFLICTING_SEXES[first.sex];
  for (let index = startIndex; index < endIndex; index++) {
    const second = groups[index];
    if (!second || second.sex === conflictingSex) continue;
    const nameSimilarity = matchNames(first.name, second.name);
    if (nameSimilarity === null) continue;
    const nameFrequency = Math.max(
      nameFrequencies.get(first.name.text) ?? 0,
      nameFrequencies.get(second.name.text) ?? 0,
    );
    matches.push({ first, second, nameSimilarity, nameFrequency });
  }
  return matches;
}

interface WeightedTask {
  readonly task: ChunkedTask<void>;
  readonly weight: number;
}

function* runInSequence(tasks: readonly WeightedTask[]): ChunkedTask<void> {
  const totalWeight = tasks.reduce((sum, { weight }) => sum + weight, 0);
  let doneWeight = 0;
  for (const { task, weight } of tasks) {
    yield* scaleProgress(task, doneWeight / totalWeight, (doneWeight + weight) / totalWeight);
    doneWeight += weight;
  }
}
