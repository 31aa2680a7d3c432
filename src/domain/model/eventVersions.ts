import { haveDisjointDates, haveDisjointPlaces } from './disjointFacts';
import { getEventDate, isDisproven, rankEvent } from './events';
import { countYearsBetweenKeys, hasExactDay, hasYear, type DateWithYear } from './GedDate';
import { isCertainlyBefore } from './isCertainlyBefore';
import { isDissolution } from './isDissolution';
import type { GedEvent } from './records';
import { MONTHS_PER_YEAR } from './yearPeriods';

/** The versions of one occurrence of an event, with the preferred one first. */
export type EventVersions = [GedEvent, ...GedEvent[]];

/** Several events of such a type are always versions of one occurrence. */
const UNIQUE_TYPES = ['BIRT', 'DEAT', 'CREM'];
/** Several events of such a type are versions unless the file sets them apart. */
const RARELY_REPEATED_TYPES = ['CHR', 'BAPM', 'BURI', 'MARR', 'DIV'];
const VERSIONED_TYPES: ReadonlySet<string> = new Set([...UNIQUE_TYPES, ...RARELY_REPEATED_TYPES]);
/** Tests for an event that, between two events of the key's type, sets those apart. */
const SEPARATOR_TESTS: Partial<Record<string, (event: GedEvent) => boolean>> = {
  MARR: isDissolution,
  DIV: ({ type }) => type === 'MARR',
};
/** Two baptisms or burials that lie this far apart are not one with a doubtful date. */
const MIN_REPEAT_INTERVAL_YEARS = 10;
/** It bounds the time for a damaged record with thousands of marriages or burials. */
const MAX_COMPARED_EVENT_COUNT = 20;

/** Groups the `events` of one owner by occurrence, in the file order of their first versions. */
export function groupEventVersions(events: readonly GedEvent[]): EventVersions[] {
  const groups: EventVersions[] = [];
  const groupsByType = new Map<string, EventVersions[]>();
  for (const event of events) {
    const candidates = groupsByType.get(event.type) ?? [];
    const group = candidates.find((versions) => isVersionOf(versions, event));
    if (group) {
      group.push(event);
      continue;
    }
    const newGroup: EventVersions = [event];
    groups.push(newGroup);
    if (canHaveVersions(event) && candidates.length < MAX_COMPARED_EVENT_COUNT) {
      groupsByType.set(event.type, [...candidates, newGroup]);
    }
  }
  for (const group of groups) group.sort((first, second) => rankEvent(first) - rankEvent(second));
  return groups;
}

/** Returns `event` with the other versions of its occurrence. */
export function listEventVersions(event: GedEvent): EventVersions {
  if (!mayHaveOtherVersion(event)) return [event];
  const events = event.owner.events.filter(({ type }) => type === event.type);
  return groupEventVersions(events).find((versions) => versions.includes(event)) ?? [event];
}

/** Returns whether `event` is disproven, or another version of its occurrence is preferred. */
export function isSupersededVersion(event: GedEvent): boolean {
  if (isDisproven(event)) return true;
  return mayHaveOtherVersion(event) && listEventVersions(event)[0] !== event;
}

/** Returns whether two of `versions` disagree. "1633" agrees with "1 DEC 1633". */
export function hasConflict(versions: readonly GedEvent[]): boolean {
  const events = versions.slice(0, MAX_COMPARED_EVENT_COUNT);
  return events.some((first) =>
    events.some((second) => haveDisjointDates(first, second) || haveDisjointPlaces(first, second)),
  );
}

function canHaveVersions({ type }: GedEvent): boolean {
  return VERSIONED_TYPES.has(type);
}

function mayHaveOtherVersion(event: GedEvent): boolean {
  if (!canHaveVersions(event)) return false;
  for (const other of event.owner.events) {
    if (other !== event && other.type === event.type) return true;
  }
  return false;
}

function isVersionOf(versions: EventVersions, event: GedEvent): boolean {
  if (UNIQUE_TYPES.includes(event.type)) return true;
  return !versions.slice(0, MAX_COMPARED_EVENT_COUNT).some((version) => isRepeat(version, event));
}

/** Returns whether the two events of one type are a remarriage, a second ceremony or a reburial. */
function isRepeat(first: GedEvent, second: GedEvent): boolean {
  if (isSeparated(first, second) || isSeparated(second, first)) return true;
  if (isMarkedAsVersion(first) || isMarkedAsVersion(second)) return false;
  if (first.typeDescription?.toLowerCase() !== second.typeDescription?.toLowerCase()) return true;
  const firstDate = getEventDate(first);
  const secondDate = getEventDate(second);
  if (!hasYear(firstDate) || !hasYear(secondDate)) return false;
  if (haveDisjointPlaces(first, second)) {
    // The date of a first burial is often a range that lasts until the second.
    return first.type === 'BURI'
      ? firstDate.raw !== secondDate.raw
      : haveDisjointDates(first, second);
  }
  if (first.type === 'MARR') return areDaysApart(firstDate, secondDate);
  return first.owner.kind === 'person' && areFarApart(firstDate, secondDate);
}

function isSeparated(earlier: GedEvent, later: GedEvent): boolean {
  const isSeparator = SEPARATOR_TESTS[earlier.type];
  if (isSeparator === undefined) return false;
  return earlier.owner.events
    .slice(0, MAX_COMPARED_EVENT_COUNT)
    .some((event) => isSeparator(event) && isEarlier(earlier, event) && isEarlier(event, later));
}

/** File order decides where the dates overlap or are missing. */
function isEarlier(first: GedEvent, second: GedEvent): boolean {
  if (isCertainlyBefore(getEventDate(first), getEventDate(second))) return true;
  if (isCertainlyBefore(getEventDate(second), getEventDate(first))) return false;
  return first.nodeIndex < second.nodeIndex;
}

function isMarkedAsVersion({ qualifiers }: GedEvent): boolean {
  return qualifiers?.mark === 'alternative' || qualifiers?.mark === 'disproven';
}

/** A civil and a religious ceremony mostly have exact days in one month or in adjacent months. */
function areDaysApart(first: DateWithYear, second: DateWithYear): boolean {
  const haveExactDays = hasExactDay(first) && hasExactDay(second);
  const monthCount =
    (first.year - second.year) * MONTHS_PER_YEAR + (first.month ?? 0) - (second.month ?? 0);
  return haveExactDays && first.sortKey !== second.sortKey && Math.abs(monthCount) <= 1;
}

function areFarApart(first: DateWithYear, second: DateWithYear): boolean {
  const intervalYears = Math.max(
    countYearsBetweenKeys(first.latestKey, second.earliestKey),
    countYearsBetweenKeys(second.latestKey, first.earliestKey),
  );
  return intervalYears >= MIN_REPEAT_INTERVAL_YEARS;
}
