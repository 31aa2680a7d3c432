import { scaleProgress, type ChunkedTask } from './ChunkedTask';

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
  const merged: Item[] = [];
  let leftIndex = 0;
  let rightIndex = 0;
  let leftItem = left[0];
  let rightItem = right[0];
  while (leftItem !== undefined && rightItem !== undefined) {
    if (merged.length % MERGE_BATCH_SIZE === 0) yield merged.length / (left.length + right.length);
    if (compare(leftItem, rightItem) <= 0) {
      merged.push(leftItem);
      leftItem = left[++leftIndex];
    } else {
      merged.push(rightItem);
      rightItem = right[++rightIndex];
    }
  }
  return merged.concat(left.slice(leftIndex), right.slice(rightIndex));
}
