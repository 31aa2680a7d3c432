import { appendToGroup } from '../../appendToGroup';
import type { FamilyTree } from '../../model/FamilyTree';
import { splitDateKey } from '../../model/GedDate';
import type { GedEvent } from '../../model/records';
import { forEachBatch, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { defineTreeIndex } from '../../task/TreeIndex';
import { eventDateIndex } from '../eventDateIndex';

const EVENT_BATCH_SIZE = 10_000;
const LEAP_YEAR = 2000;

/** The events that have an exact date with a day, by the key of that month and day in year 0. */
export const anniversaryIndex = defineTreeIndex(groupEventsByDay);

function* groupEventsByDay(tree: FamilyTree): ChunkedTask<ReadonlyMap<number, GedEvent[]>> {
  const { events, anniversaryKeys } = yield* scaleProgress(eventDateIndex.load(tree), 0, 0.9);
  const eventsByDay = new Map<number, GedEvent[]>();
  const groupEvents = forEachBatch(events.length, EVENT_BATCH_SIZE, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      const dayKey = anniversaryKeys[index];
      const event = events[index];
      if (dayKey && event) appendToGroup(eventsByDay, dayKey, event);
    }
  });
  yield* scaleProgress(groupEvents, 0.9, 1);
  return new Map([...eventsByDay].filter(([dayKey]) => isCalendarDay(dayKey)));
}

/** False for a day that no year has, such as 31 April. */
function isCalendarDay(dayKey: number): boolean {
  const { month, day } = splitDateKey(dayKey);
  return new Date(LEAP_YEAR, month - 1, day).getDate() === day;
}
