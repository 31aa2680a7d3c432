import { forEachInBatches, type ChunkedTask } from './ChunkedTask';

/** `Array.prototype.filter` as a chunked task. */
export function* filterInBatches<Item>(
  items: readonly Item[],
  isIncluded: (item: Item) => boolean,
): ChunkedTask<Item[]> {
  const includedItems: Item[] = [];
  yield* forEachInBatches(items, (item) => {
    if (isIncluded(item)) includedItems.push(item);
  });
  return includedItems;
}
