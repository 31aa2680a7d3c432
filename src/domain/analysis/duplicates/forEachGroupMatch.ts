import type { Person } from '../../model/records';
import { scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { buildBlock, partitionBySurnameInitial, type Block, type PersonGroup } from './blocks';
import { matchNames } from './ComparableName';

const MAX_BIRTH_YEAR_DIFFERENCE = 2;
const COMPARISON_BATCH_SIZE = 400;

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

function* scanDatedPairs(block: Block, visitMatch: MatchVisitor): ChunkedTask<void> {
  const groups = block.groupsByYear;
  let endIndex = 0;
  for (const [index, group] of groups.entries()) {
    const lastYear = group.birthYear + MAX_BIRTH_YEAR_DIFFERENCE;
    while ((groups[endIndex]?.birthYear ?? Infinity) <= lastYear) endIndex++;
    const task = compareGroup(block, group, groups.slice(index, endIndex), visitMatch);
    yield* scaleProgress(task, index / groups.length, (index + 1) / groups.length);
  }
}

function* scanUndatedPairs(block: Block, visitMatch: MatchVisitor): ChunkedTask<void> {
  const { undatedGroups, datedGroups } = block;
  const groups = undatedGroups.concat(datedGroups);
  for (const [index, group] of undatedGroups.entries()) {
    const task = compareGroup(block, group, groups.slice(index), visitMatch);
    yield* scaleProgress(task, index / undatedGroups.length, (index + 1) / undatedGroups.length);
  }
}

function* compareGroup(
  block: Block,
  group: PersonGroup,
  others: readonly PersonGroup[],
  visitMatch: MatchVisitor,
): ChunkedTask<void> {
  for (let startIndex = 0; startIndex < others.length; startIndex += COMPARISON_BATCH_SIZE) {
    const progress = startIndex / others.length;
    for (const match of findMatchesInBatch(block, group, others, startIndex)) {
      yield* scaleProgress(visitMatch(match), progress, progress);
    }
    yield progress;
  }
}

function findMatchesInBatch(
  { nameFrequencies }: Block,
  first: PersonGroup,
  others: readonly PersonGroup[],
  startIndex: number,
): GroupMatch[] {
  const matches: GroupMatch[] = [];
  const { name, sex } = first;
  const endIndex = startIndex + COMPARISON_BATCH_SIZE;
  for (let index = startIndex; index < endIndex; index++) {
    const second = others[index];
    if (!second) break;
    if (sex !== second.sex && sex !== 'U' && second.sex !== 'U') continue;
    const nameSimilarity = matchNames(name, second.name);
    if (nameSimilarity === null) continue;
    const nameFrequency = Math.max(
      nameFrequencies.get(name.text) ?? 0,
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
