import { compareAnniversaries, createAnniversary, isVital, type Anniversary } from './Anniversary';
import { anniversaryIndex } from './anniversaryIndex';
import { getEventDate } from '../../model/events';
import { isSupersededVersion } from '../../model/eventVersions';
import type { FamilyTree } from '../../model/FamilyTree';
import { createDateKey, getKeyYear } from '../../model/GedDate';
import type { GedEvent } from '../../model/records';
import { getEventPeople } from '../../model/relatives';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { sortInChunks } from '../../task/sortInChunks';
import type { GetDistance, ScopeMembers } from '../scope/ScopeMembers';

const EVENT_BATCH_SIZE = 200;

export interface UpcomingOptions {
  /** Leaves out today's month and day. */
  readonly skipsToday?: boolean;
  readonly isCelebratedOnly?: boolean;
  readonly maxCount?: number;
}

interface DaySearch {
  readonly todayKey: number;
  readonly getDistance: GetDistance;
  readonly isIncluded: (event: GedEvent) => boolean;
}

/** Returns the events of any type that have today's month and day. */
export function* findTodayAnniversaries(
  tree: FamilyTree,
  members: ScopeMembers,
  todayKey: number,
): ChunkedTask<Anniversary[]> {
  const eventsByDay = yield* scaleProgress(anniversaryIndex.load(tree), 0, 0.7);
  const getDistance = yield* scaleProgress(members.loadDistances(), 0.7, 0.9);
  const events = eventsByDay.get(todayKey - getYearKey(todayKey, 0)) ?? [];
  const search = { todayKey, getDistance, isIncluded: members.hasEvent };
  return yield* scaleProgress(listDay(events, todayKey, search), 0.9, 1);
}

/** Returns the births, marriages and deaths of the year from today, in date order. */
export function* findUpcomingAnniversaries(
  tree: FamilyTree,
  members: ScopeMembers,
  todayKey: number,
  { skipsToday = false, isCelebratedOnly = false, maxCount = Infinity }: UpcomingOptions = {},
): ChunkedTask<Anniversary[]> {
  const eventsByDay = yield* scaleProgress(anniversaryIndex.load(tree), 0, 0.3);
  const getDistance = yield* scaleProgress(members.loadDistances(), 0.3, 0.4);
  const isIncluded = (event: GedEvent): boolean =>
    isVital(event) && members.hasEvent(event) && getEventPeople(event).length > 0;
  const days = [...eventsByDay]
    .map(([dayKey, events]) => ({ dateKey: getNextDateKey(dayKey, todayKey), events }))
    .filter(({ dateKey }) => !skipsToday || dateKey !== todayKey)
    .sort((first, second) => first.dateKey - second.dateKey);

  const anniversaries: Anniversary[] = [];
  for (const [dayIndex, { dateKey, events }] of days.entries()) {
    const progress = 0.4 + (0.6 * dayIndex) / days.length;
    const listing = listDay(events, dateKey, { todayKey, getDistance, isIncluded });
    for (const anniversary of yield* scaleProgress(listing, progress, progress)) {
      if (anniversary.isCelebrated || !isCelebratedOnly) anniversaries.push(anniversary);
      if (anniversaries.length === maxCount) return anniversaries;
    }
  }
  return anniversaries;
}

/** An event in the future, and a version of a fact that is not the preferred one, are left out. */
function* listDay(
  events: readonly GedEvent[],
  dateKey: number,
  { todayKey, getDistance, isIncluded }: DaySearch,
): ChunkedTask<Anniversary[]> {
  const anniversaries: Anniversary[] = [];
  function addEvent(event: GedEvent): void {
    const isFuture = (getEventDate(event)?.sortKey ?? 0) > todayKey;
    if (isFuture || !isIncluded(event) || isSupersededVersion(event)) return;
    anniversaries.push(createAnniversary(event, dateKey, getDistance));
  }
  yield* scaleProgress(forEachInBatches(events, addEvent, EVENT_BATCH_SIZE), 0, 0.5);
  return yield* scaleProgress(sortInChunks(anniversaries, compareAnniversaries), 0.5, 1);
}

function getNextDateKey(dayKey: number, todayKey: number): number {
  const dateKey = getYearKey(todayKey, 0) + dayKey;
  return dateKey >= todayKey ? dateKey : getYearKey(todayKey, 1) + dayKey;
}

/** Returns the key, without a month and day, of the year `yearOffset` after that of `dateKey`. */
function getYearKey(dateKey: number, yearOffset: number): number {
  return createDateKey(getKeyYear(dateKey) + yearOffset, 0, 0);
}
