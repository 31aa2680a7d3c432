/** Long work that yields its progress, from 0 to 1, between steps of a few milliseconds. */
export type ChunkedTask<Result> = Generator<number, Result, void>;

const DEFAULT_BATCH_SIZE = 500;

/** Splits the indices below `itemCount` into ranges of `batchSize`, and yields after each. */
export function* forEachBatch(
  itemCount: number,
  batchSize: number,
  visitBatch: (startIndex: number, endIndex: number) => void,
): ChunkedTask<void> {
  for (let startIndex = 0; startIndex < itemCount; startIndex += batchSize) {
    const endIndex = Math.min(startIndex + batchSize, itemCount);
    visitBatch(startIndex, endIndex);
    yield endIndex / itemCount;
  }
}

/** Calls `visitItem` for each item and yields after every `batchSize` items. */
export function* forEachInBatches<Item>(
  items: readonly Item[],
  visitItem: (item: Item) => void,
  batchSize: number = DEFAULT_BATCH_SIZE,
): ChunkedTask<void> {
  let visitedCount = 0;
  for (const item of items) {
    visitItem(item);
    visitedCount += 1;
    const isBatchEnd = visitedCount % batchSize === 0 || visitedCount === items.length;
    if (isBatchEnd) yield visitedCount / items.length;
  }
}

/** Runs `task` as one stage of a larger task, whose progress it moves from `start` to `end`. */
export function* scaleProgress<Result>(
  task: ChunkedTask<Result>,
  start: number,
  end: number,
): ChunkedTask<Result> {
  let step = task.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = task.next();
  }
  return step.value;
}

/** Runs `task` without yielding to the event loop: for terminal commands and tests. */
export function runTaskToCompletion<Result>(task: ChunkedTask<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}
