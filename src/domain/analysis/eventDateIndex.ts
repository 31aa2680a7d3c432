import { forEachEvent } from './forEachEvent';
import { getEventDate } from '../model/events';
import type { FamilyTree } from '../model/FamilyTree';
import { createDateKey } from '../model/GedDate';
import type { GedEvent } from '../model/records';
import type { ChunkedTask } from '../task/ChunkedTask';
import { defineTreeIndex } from '../task/TreeIndex';

/** Parallel arrays, so that a scan or a sort by date reads no event or date object. */
export interface EventDateIndex {
  /** The events that have a DATE value, in the order of `forEachEvent`. */
  readonly events: readonly GedEvent[];
  /** See `GedDate.sortKey`: 0 for a date without a year. */
  readonly sortKeys: Int32Array;
  /** The key of the month and day in year 0 for an exact date with a day, otherwise 0. */
  readonly anniversaryKeys: Int32Array;
}

/** Building it parses every date of the tree. */
export const eventDateIndex = defineTreeIndex(buildEventDateIndex);

function* buildEventDateIndex(tree: FamilyTree): ChunkedTask<EventDateIndex> {
  const events = new Array<GedEvent>(tree.eventCount);
  const sortKeys = new Int32Array(tree.eventCount);
  const anniversaryKeys = new Int32Array(tree.eventCount);
  let rowCount = 0;

  yield* forEachEvent(tree, (event) => {
    const date = getEventDate(event);
    if (date === null) return;
    events[rowCount] = event;
    sortKeys[rowCount] = date.sortKey;
    if (date.qualifier === 'exact' && date.month !== null && date.day !== null) {
      anniversaryKeys[rowCount] = createDateKey(0, date.month, date.day);
    }
    rowCount += 1;
  });

  events.length = rowCount;
  return {
    events,
    sortKeys: sortKeys.subarray(0, rowCount),
    anniversaryKeys: anniversaryKeys.subarray(0, rowCount),
  };
}
