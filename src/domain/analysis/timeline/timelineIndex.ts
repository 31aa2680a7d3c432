import { getEventDate } from '../../model/events';
import type { FamilyTree } from '../../model/FamilyTree';
import { getKeyYear } from '../../model/GedDate';
import type { GedEvent } from '../../model/records';
import { forEachBatch, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { sortIndicesByKeys, type SortColumn } from '../../task/sortIndicesByKeys';
import { defineTreeIndex } from '../../task/TreeIndex';
import { eventDateIndex } from '../eventDateIndex';

const EVENT_BATCH_SIZE = 10_000;

/** The radix sort takes two digits of this size, which hold the keys of years up to ±13,000. */
const DIGIT_BIT_COUNT = 14;
const RADIX = 2 ** DIGIT_BIT_COUNT;
const SORT_KEY_OFFSET = RADIX ** 2 / 2;

/** The row indices of `eventDateIndex`, in ascending order of the sort key. */
export const timelineIndex = defineTreeIndex(sortEventsByDate);

/** Returns the Gregorian year of a dated event, which a Julian date may write differently. */
export function getSortYear(event: GedEvent): number {
  return getKeyYear(getEventDate(event)?.sortKey ?? 0);
}

function* sortEventsByDate(tree: FamilyTree): ChunkedTask<Int32Array> {
  const { sortKeys } = yield* scaleProgress(eventDateIndex.load(tree), 0, 0.8);
  const highDigits = yield* scaleProgress(extractDigits(sortKeys, DIGIT_BIT_COUNT), 0.8, 0.85);
  const lowDigits = yield* scaleProgress(extractDigits(sortKeys, 0), 0.85, 0.9);
  return yield* scaleProgress(sortIndicesByKeys(highDigits, lowDigits), 0.9, 1);
}

/** Returns the digit of each of `sortKeys` whose lowest bit is at `bitOffset`. */
function* extractDigits(sortKeys: Int32Array, bitOffset: number): ChunkedTask<SortColumn> {
  const keys = new Int32Array(sortKeys.length);
  const itemCounts = new Int32Array(RADIX);
  yield* forEachBatch(sortKeys.length, EVENT_BATCH_SIZE, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      const unsignedKey = (sortKeys[index] ?? 0) + SORT_KEY_OFFSET;
      const digit = (unsignedKey >> bitOffset) & (RADIX - 1);
      keys[index] = digit;
      itemCounts[digit] = (itemCounts[digit] ?? 0) + 1;
    }
  });
  return { keys, itemCounts };
}
