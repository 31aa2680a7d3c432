import { forEachBatch, scaleProgress, type ChunkedTask } from './ChunkedTask';

const BATCH_SIZE = 10_000;

/** One sort key for each item: an integer from 0 to `keyCount - 1`. */
export interface SortColumn {
  readonly keys: Int32Array;
  readonly keyCount: number;
}

/**
 * Returns the indices of the items, ordered by `primary`, then by `secondary`, then by index.
 * It is a radix sort, which takes linear time and never reads the items themselves.
 */
export function* sortIndicesByKeys(
  primary: SortColumn,
  secondary: SortColumn,
): ChunkedTask<Int32Array> {
  const indices = yield* scaleProgress(sortByColumn(secondary, null), 0, 0.5);
  return yield* scaleProgress(sortByColumn(primary, indices), 0.5, 1);
}

/** A counting sort. Equal keys keep the order of `indices`, or ascending order if that is null. */
function* sortByColumn(column: SortColumn, indices: Int32Array | null): ChunkedTask<Int32Array> {
  const { keys } = column;
  const nextOffsets = yield* scaleProgress(computeStartOffsets(column), 0, 0.4);
  const sortedIndices = new Int32Array(keys.length);
  const distributeIndices = forEachBatch(keys.length, BATCH_SIZE, (startOffset, endOffset) => {
    for (let offset = startOffset; offset < endOffset; offset++) {
      const index = indices?.[offset] ?? offset;
      const key = keys[index] ?? 0;
      const sortedOffset = nextOffsets[key] ?? 0;
      sortedIndices[sortedOffset] = index;
      nextOffsets[key] = sortedOffset + 1;
    }
  });
  yield* scaleProgress(distributeIndices, 0.4, 1);
  return sortedIndices;
}

/** Returns, for each key, the number of items that have a lower one. */
function* computeStartOffsets({ keys, keyCount }: SortColumn): ChunkedTask<Int32Array> {
  const itemCounts = new Int32Array(keyCount);
  const countItems = forEachBatch(keys.length, BATCH_SIZE, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      const key = keys[index] ?? 0;
      itemCounts[key] = (itemCounts[key] ?? 0) + 1;
    }
  });
  yield* scaleProgress(countItems, 0, 0.9);

  const startOffsets = new Int32Array(keyCount + 1);
  const sumCounts = forEachBatch(keyCount, BATCH_SIZE, (startKey, endKey) => {
    for (let key = startKey; key < endKey; key++) {
      startOffsets[key + 1] = (startOffsets[key] ?? 0) + (itemCounts[key] ?? 0);
    }
  });
  yield* scaleProgress(sumCounts, 0.9, 1);
  return startOffsets;
}
