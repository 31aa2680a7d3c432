import { isCelebrated } from './isCelebrated';
import { getEventCategory, getEventDate } from '../../model/events';
import { countYearsBetweenKeys, createDateKey, hasYear } from '../../model/GedDate';
import type { GedEvent, Person } from '../../model/records';
import { getEventPeople } from '../../model/relatives';
import type { GetDistance } from '../scope/ScopeMembers';

/** The distance of someone unrelated. It is finite, so that two of them can be subtracted. */
const MAX_DISTANCE = 1_000_000;

export interface Anniversary {
  readonly event: GedEvent;
  /** The key of the day on which it falls. 29 February keeps its key in a common year. */
  readonly dateKey: number;
  /** The years from the event to `dateKey`; null for a date without a year. */
  readonly yearCount: number | null;
  /** Whether the event is a birth, a marriage or a death. */
  readonly isVital: boolean;
  /** See `isCelebrated`. */
  readonly isCelebrated: boolean;
  /** The one of the event's people who is closest to the scope's root, and their distance. */
  readonly closestPerson: Person | null;
  readonly distance: number;
}

export function createAnniversary(
  event: GedEvent,
  dateKey: number,
  getDistance: GetDistance,
): Anniversary {
  const date = getEventDate(event);
  const yearCount = hasYear(date)
    ? countYearsBetweenKeys(createDateKey(date.year, 0, 0), dateKey)
    : null;
  const [first = null, second] = getEventPeople(event);
  const closestPerson =
    first && second && getDistance(second) < getDistance(first) ? second : first;
  return {
    event,
    dateKey,
    yearCount,
    isVital: isVital(event),
    isCelebrated: yearCount !== null && yearCount > 0 && isCelebrated(event, yearCount, dateKey),
    closestPerson,
    distance: Math.min(closestPerson ? getDistance(closestPerson) : Infinity, MAX_DISTANCE),
  };
}

/** Births, marriages and deaths come first, then the closest, the living, and the most recent. */
export function compareAnniversaries(first: Anniversary, second: Anniversary): number {
  if (first.isVital !== second.isVital) return first.isVital ? -1 : 1;
  if (first.distance !== second.distance) return first.distance - second.distance;
  if (first.isCelebrated !== second.isCelebrated) return first.isCelebrated ? -1 : 1;
  return (first.yearCount ?? 0) - (second.yearCount ?? 0);
}

export function isVital(event: GedEvent): boolean {
  return getEventCategory(event) !== 'other';
}
