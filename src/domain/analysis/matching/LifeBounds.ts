import { getBirthDate, getDeathDate } from '../../model/events';
import { hasYear, type GedDate } from '../../model/GedDate';
import { getLifeEnd, getLifeStart } from '../../model/lifeSpan';
import type { Person } from '../../model/records';

/** One year, as a difference of sort keys: a baptism or burial follows within this time. */
const MAX_CEREMONY_DELAY = 10_000;

interface LifeDates {
  readonly birthDate: GedDate | null;
  readonly deathDate: GedDate | null;
  /** Null when the birth is dated. */
  readonly baptismDate: GedDate | null;
  /** Null when the death is dated. */
  readonly burialDate: GedDate | null;
}

/** The bounds of the birth and death dates, which take far less memory than `LifeDates`. */
export interface LifeBounds {
  readonly earliestBirthKey: number;
  readonly latestBirthKey: number;
  readonly earliestDeathKey: number;
  readonly latestDeathKey: number;
}

export function getLifeDates(person: Person): LifeDates {
  const birthDate = getBirthDate(person);
  const deathDate = getDeathDate(person);
  return {
    birthDate,
    deathDate,
    baptismDate: hasYear(birthDate) ? null : (getLifeStart(person)?.date ?? null),
    burialDate: hasYear(deathDate) ? null : (getLifeEnd(person)?.date ?? null),
  };
}

export function createLifeBounds({
  birthDate,
  deathDate,
  baptismDate,
  burialDate,
}: LifeDates): LifeBounds {
  return {
    earliestBirthKey: getEarliestKey(birthDate, baptismDate),
    latestBirthKey: (baptismDate ?? birthDate)?.latestKey ?? Infinity,
    earliestDeathKey: getEarliestKey(deathDate, burialDate),
    latestDeathKey: (burialDate ?? deathDate)?.latestKey ?? Infinity,
  };
}

function getEarliestKey(date: GedDate | null, ceremonyDate: GedDate | null): number {
  if (ceremonyDate) return ceremonyDate.earliestKey - MAX_CEREMONY_DELAY;
  return date?.earliestKey ?? -Infinity;
}
