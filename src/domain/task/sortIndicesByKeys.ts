import { forEachBatch, scaleProgress, type ChunkedTask } from './ChunkedTask';

const BATCH_SIZE = 10_000;

export interface SortColumn {
  /** One key for each item: an index of `itemCounts`. */
  readonly keys: Int32Array;
  /** The number of items that have each key. */
  readonly itemCounts: Int32Array;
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
function* sortByColumn(
  { keys, itemCounts }: SortColumn,
  indices: Int32Array | null,
): ChunkedTask<Int32Array> {
  const nextOffsets = yield* scaleProgress(computeStartOffsets(itemCounts), 0, 0.1);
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
  yield* scaleProgress(distributeIndices, 0.1, 1);
  return sortedIndices;
}

/** Returns, for each key, the number of items that have a lower one. */
function* computeStartOffsets(itemCounts: Int32Array): ChunkedTask<Int32Array> {
  const startOffsets = new Int32Array(itemCounts.length + 1);
  yield* forEachBatch(itemCounts.length, BATCH_SIZE, (startKey, endKey) => {
    for (let key = startKey; key < endKey; key++) {
      startOffsets[key + 1] = (startOffsets[key] ?? 0) + (itemCounts[key] ?? 0);
    }
  });
  return startOffsets;
}
