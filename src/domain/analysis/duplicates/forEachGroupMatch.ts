import { buildBlock, partitionBySurnameInitial, type Block } from './blocks';
import { scanGroups, type MatchVisitor } from './scanGroups';
import type { Person } from '../../model/records';
import { scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';

/** Applies the candidate rule. Pairs with two birth years, which rank highest, come first. */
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
