import { computeTimelineKey } from './computeTimelineKey';
import { getEventDate } from '../../model/events';
import { getStage, STAGES } from '../../model/eventStages';
import type { FamilyTree } from '../../model/FamilyTree';
import { createDateKey, getKeyYear } from '../../model/GedDate';
import type { GedEvent } from '../../model/records';
import { forEachBatch, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { sortIndicesByKeys, type SortColumn } from '../../task/sortIndicesByKeys';
import { defineTreeIndex } from '../../task/TreeIndex';
import { eventDateIndex, type EventDateIndex } from '../eventDateIndex';

const EVENT_BATCH_SIZE = 1000;

/** A date's year has at most 4 digits, in any calendar and era. */
const YEAR_OFFSET = 15_000;
const STAGE_COUNT = Object.keys(STAGES).length;
const DAY_KEY_COUNT = createDateKey(0, 12, 31) + 1;

/** The row indices of `eventDateIndex`, in ascending order of the date, then of the stage. */
export const timelineIndex = defineTreeIndex(sortEventsByDate);

/** Returns the Gregorian year of a dated event, which a Julian date may write differently. */
export function getSortYear(event: GedEvent): number {
  return getKeyYear(getEventDate(event)?.sortKey ?? 0);
}

function* sortEventsByDate(tree: FamilyTree): ChunkedTask<Int32Array> {
  const index = yield* scaleProgress(eventDateIndex.load(tree), 0, 0.7);
  const [years, days] = yield* scaleProgress(buildSortColumns(index), 0.7, 0.9);
  return yield* scaleProgress(sortIndicesByKeys(years, days), 0.9, 1);
}

/** Returns a column of years, and one of the day within the year combined with the stage. */
function* buildSortColumns({
  events,
  sortKeys,
  anniversaryKeys,
}: EventDateIndex): ChunkedTask<[years: SortColumn, days: SortColumn]> {
  const years = createColumn(events.length, 2 * YEAR_OFFSET);
  const days = createColumn(events.length, DAY_KEY_COUNT * STAGE_COUNT);
  yield* forEachBatch(events.length, EVENT_BATCH_SIZE, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      const event = events[index];
      if (!event) continue;
      const stage = getStage(event);
      // A birth and an exact day never move.
      const isFixed = stage === STAGES.birth || anniversaryKeys[index] !== 0;
      const sortKey = sortKeys[index] ?? 0;
      const key = isFixed ? sortKey : computeTimelineKey(event, sortKey, stage);
      const year = getKeyYear(key);
      setKey(years, index, year + YEAR_OFFSET);
      setKey(days, index, (key - createDateKey(year, 0, 0)) * STAGE_COUNT + stage);
    }
  });
  return [years, days];
}

function createColumn(itemCount: number, keyCount: number): SortColumn {
  return { keys: new Int32Array(itemCount), itemCounts: new Int32Array(keyCount) };
}

function setKey({ keys, itemCounts }: SortColumn, index: number, key: number): void {
  keys[index] = key;
  itemCounts[key] = (itemCounts[key] ?? 0) + 1;
}
