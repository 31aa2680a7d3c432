import { forEachBatch, scaleProgress, type ChunkedTask } from './ChunkedTask';

const MAX_NATIVE_SORT_LENGTH = 512;
const MERGE_BATCH_SIZE = 4096;

type Comparator<Item> = (first: Item, second: Item) => number;
type DefinedValue = NonNullable<unknown>;

/** Returns a stably sorted copy. One native sort of 200,000 items would block for a second. */
export function* sortInChunks<Item extends DefinedValue>(
  items: readonly Item[],
  compare: Comparator<Item>,
): ChunkedTask<Item[]> {
  if (items.length <= MAX_NATIVE_SORT_LENGTH) return items.slice().sort(compare);
  const middleIndex = Math.floor(items.length / 2);
  const left = yield* scaleProgress(sortInChunks(items.slice(0, middleIndex), compare), 0, 0.45);
  const right = yield* scaleProgress(sortInChunks(items.slice(middleIndex), compare), 0.45, 0.9);
  return yield* scaleProgress(mergeSorted(left, right, compare), 0.9, 1);
}

function* mergeSorted<Item extends DefinedValue>(
  left: readonly Item[],
  right: readonly Item[],
  compare: Comparator<Item>,
): ChunkedTask<Item[]> {
  const merged = left.concat(right);
  let leftIndex = 0;
  yield* forEachBatch(merged.length, MERGE_BATCH_SIZE, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      const leftItem = left[leftIndex];
      // Once `left` is exhausted, the rest of `right` is already in position.
      if (leftItem === undefined) return;
      const rightItem = right[index - leftIndex];
      if (rightItem === undefined || compare(leftItem, rightItem) <= 0) {
        merged[index] = leftItem;
        leftIndex += 1;
      } else {
        merged[index] = rightItem;
      }
    }
  });
  return merged;
}
