import { MAX_LIVING_AGE_YEARS } from '../../model/death';
import { getBirthDate, getDeathDate, getEventDate } from '../../model/events';
import { getKeyYear, type GedDate } from '../../model/GedDate';
import { getLifeEnd } from '../../model/lifeSpan';
import type { Person } from '../../model/records';
import { getBirthChildren, getBirthParents, getSpouses } from '../../model/relatives';
import { CENTURY_YEARS } from '../../model/yearPeriods';

const MIN_MARRIAGE_AGE_YEARS = 12;
const MAX_POSTHUMOUS_BIRTH_YEARS = 1;

/** These may take place centuries after a birth. */
const POSTHUMOUS_EVENT_TYPE = /^(?:BURI|CREM|PROB|BAPL|CONL|ENDL|INIL|SLGC|SLGS)$/;

export interface BirthYearBounds {
  /** A birth or an upper bound before this year comes from a wrong link or a mistyped date. */
  readonly earliestYear: number;
  /** Follows from dates alone, without any estimate. Infinity when there is none. */
  readonly latestYear: number;
}

export function getBirthYearBounds(person: Person): BirthYearBounds {
  let earliestYear = -Infinity;
  const upperBounds: number[] = [];

  function addLowerBound(date: GedDate | null, offsetYears: number): void {
    if (date) earliestYear = Math.max(earliestYear, getKeyYear(date.earliestKey) + offsetYears);
  }

  function addUpperBound(date: GedDate | null, offsetYears: number): void {
    if (date && !mayLackCentury(date)) upperBounds.push(getKeyYear(date.latestKey) + offsetYears);
  }

  for (const event of person.events) {
    const date = getEventDate(event);
    addUpperBound(date, 0);
    if (event.type === 'BIRT') addLowerBound(date, 0);
    else if (!POSTHUMOUS_EVENT_TYPE.test(event.type)) addLowerBound(date, -MAX_LIVING_AGE_YEARS);
  }
  addLowerBound(getLifeEnd(person)?.date ?? null, -MAX_LIVING_AGE_YEARS);
  for (const family of person.familyAsSpouse) {
    for (const event of family.events) {
      if (event.type !== 'MARR') continue;
      addUpperBound(getEventDate(event), -MIN_MARRIAGE_AGE_YEARS);
      addLowerBound(getEventDate(event), -MAX_LIVING_AGE_YEARS);
    }
  }
  for (const parent of getBirthParents(person)) {
    addUpperBound(getDeathDate(parent), MAX_POSTHUMOUS_BIRTH_YEARS);
    addLowerBound(getBirthDate(parent), 0);
  }
  for (const relative of getBirthChildren(person).concat(getSpouses(person))) {
    addLowerBound(getBirthDate(relative), -MAX_LIVING_AGE_YEARS);
  }

  const latestYear = upperBounds.reduce(
    (minYear, year) => (year >= earliestYear ? Math.min(minYear, year) : minYear),
    Infinity,
  );
  return { earliestYear, latestYear };
}

/** "15 MAR 85" and "ABT 85" are more often 1985 than a date of the first century. */
function mayLackCentury({ year, era }: GedDate): boolean {
  return era === 'CE' && year !== null && year < CENTURY_YEARS;
}
