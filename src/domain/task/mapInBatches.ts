import { forEachInBatches, type ChunkedTask } from './ChunkedTask';

/** Returns the result of `mapItem` for each item, and yields after every `batchSize` items. */
export function* mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
  batchSize: number,
): ChunkedTask<Result[]> {
  const results: Result[] = [];
  yield* forEachInBatches(items, (item) => results.push(mapItem(item, results.length)), batchSize);
  return results;
}
