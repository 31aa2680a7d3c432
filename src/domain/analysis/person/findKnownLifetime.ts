import { getEventDate } from '../../model/events';
import { isSupersededVersion } from '../../model/eventVersions';
import {
  countYearsBetweenKeys,
  hasYear,
  removeApproximationMargin,
  type GedDate,
} from '../../model/GedDate';
import { isCertainlyBefore } from '../../model/isCertainlyBefore';
import { getLifeEnd, getLifeStart, hasDeathRecord } from '../../model/lifeSpan';
import type { Person } from '../../model/records';
import { getBirthChildren } from '../../model/relatives';

/** A person without a death record counts as alive today up to this age. */
const MAX_PRESUMED_AGE_YEARS = 100;
/** Event types that cannot be posthumous. */
const PRESENCE_TYPES: readonly string[] = ['MARR', 'DIV', 'CENS', 'RESI', 'EMIG', 'IMMI'];

/** Date keys. `firstKey` exceeds `lastKey` when no day is known. */
export interface Lifetime {
  readonly firstKey: number;
  readonly lastKey: number;
}

/**
 * Returns the days on which the file shows `person` to be alive. Where the birth or the death has
 * no firm date, marriages, residences and the births of children give the bound.
 */
export function findKnownLifetime(person: Person, todayKey: number): Lifetime {
  const start = getLifeStart(person)?.date ?? null;
  const end = getLifeEnd(person)?.date ?? null;
  const dates = [start, end, ...listPresenceDates(person)]
    .filter(hasYear)
    .filter((date) => !isCertainlyBefore(date, start) && !isCertainlyBefore(end, date))
    .map(removeApproximationMargin);
  const firstKey = dates.reduce((key, date) => Math.min(key, date.latestKey), Infinity);
  const lastKey = dates.reduce((key, date) => Math.max(key, date.earliestKey), -Infinity);
  const isPresumedAlive =
    start !== null &&
    !hasDeathRecord(person) &&
    countYearsBetweenKeys(start.sortKey, todayKey) <= MAX_PRESUMED_AGE_YEARS;
  return { firstKey, lastKey: isPresumedAlive ? todayKey : lastKey };
}

function listPresenceDates(person: Person): (GedDate | null)[] {
  const eventDates = [person, ...person.familyAsSpouse]
    .flatMap(({ events }) => events)
    .filter((event) => PRESENCE_TYPES.includes(event.type) && !isSupersededVersion(event))
    .map(getEventDate);
  const childBirthDates = getBirthChildren(person)
    .map(getLifeStart)
    .map((start) => (start?.type === 'BIRT' ? start.date : null));
  return eventDates.concat(childBirthDates);
}
