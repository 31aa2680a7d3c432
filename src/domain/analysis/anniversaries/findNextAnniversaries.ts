import { getEventCategory, getEventDate } from '../../model/events';
import { isSupersededVersion } from '../../model/eventVersions';
import type { FamilyTree } from '../../model/FamilyTree';
import { createDateKey, createLocalDateKey, splitDateKey } from '../../model/GedDate';
import type { GedEvent } from '../../model/records';
import { forEachBatch, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { sortInChunks } from '../../task/sortInChunks';
import { eventDateIndex, type EventDateIndex } from '../eventDateIndex';

/** The longest interval between two leap days is 8 years. */
const MAX_DAYS_AHEAD = 8 * 366;
const EVENT_BATCH_SIZE = 10_000;

export interface Anniversaries {
  /** The key of the day on which the anniversaries fall. */
  readonly dateKey: number;
  /** 0 for today. */
  readonly daysAhead: number;
  /** Births, marriages and deaths before other events, each with the most recent first. */
  readonly events: readonly GedEvent[];
}

/** Returns the events of today's month and day, else those of the next day that has any. */
export function* findNextAnniversaries(
  tree: FamilyTree,
  todayKey: number,
): ChunkedTask<Anniversaries | null> {
  const index = yield* scaleProgress(eventDateIndex.load(tree), 0, 0.9);
  if (!index.hasAnniversary.includes(1)) return null;
  const today = splitDateKey(todayKey);
  const searchedKeys = new Set<number>();
  for (let daysAhead = 0; daysAhead <= MAX_DAYS_AHEAD; daysAhead += 1) {
    const date = new Date(today.year, today.month - 1, today.day + daysAhead);
    const anniversaryKey = createDateKey(0, date.getMonth() + 1, date.getDate());
    if (!index.hasAnniversary[anniversaryKey] || searchedKeys.has(anniversaryKey)) continue;
    searchedKeys.add(anniversaryKey);
    const matches = yield* scaleProgress(selectEvents(index, anniversaryKey), 0.9, 0.9);
    if (matches.length === 0) continue;
    const events = yield* scaleProgress(sortInChunks(matches, compareEvents), 0.9, 1);
    return { dateKey: createLocalDateKey(date), daysAhead, events };
  }
  return null;
}

/** A version of a fact that is not the preferred one has no anniversary. */
function* selectEvents(
  { events, anniversaryKeys }: EventDateIndex,
  anniversaryKey: number,
): ChunkedTask<GedEvent[]> {
  const matches: GedEvent[] = [];
  yield* forEachBatch(events.length, EVENT_BATCH_SIZE, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      const event = anniversaryKeys[index] === anniversaryKey && events[index];
      if (event && !isSupersededVersion(event)) matches.push(event);
    }
  });
  return matches;
}

function compareEvents(first: GedEvent, second: GedEvent): number {
  return getRank(first) - getRank(second) || getSortKey(second) - getSortKey(first);
}

function getSortKey(event: GedEvent): number {
  return getEventDate(event)?.sortKey ?? 0;
}

function getRank(event: GedEvent): number {
  return getEventCategory(event) === 'other' ? 1 : 0;
}
