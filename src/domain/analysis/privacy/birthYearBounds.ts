import { getBirthDate, getDeathDate, getEventDate } from '../../model/events';
import { getKeyYear, type GedDate } from '../../model/GedDate';
import type { Person } from '../../model/records';
import { getBirthParents } from '../../model/relatives';
import { CENTURY_YEARS } from '../../model/yearPeriods';

const MIN_MARRIAGE_AGE_YEARS = 12;
const MAX_POSTHUMOUS_BIRTH_YEARS = 1;

/** An upper bound before this year comes from a wrong link or a mistyped date, and is ignored. */
export function getEarliestBirthYear(person: Person): number {
  return getEarliestYear(getBirthDate(person));
}

/** No other date, and no relative, can change an exact birth year. */
export function getExactBirthYear(person: Person): number | null {
  const birthDate = getBirthDate(person);
  const latestYear = getLatestYear(birthDate);
  return latestYear === getEarliestYear(birthDate) ? latestYear : null;
}

/** Returns the latest birth year that follows from a date without any estimate, else Infinity. */
export function getDirectUpperBound(person: Person): number {
  const exactYear = getExactBirthYear(person);
  if (exactYear !== null) return exactYear;

  const earliestYear = getEarliestBirthYear(person);
  let latestYear = Infinity;
  function applyDate(date: GedDate | null, offsetYears: number): void {
    const year = getLatestYear(date) + offsetYears;
    if (year >= earliestYear && year < latestYear) latestYear = year;
  }

  for (const event of person.events) applyDate(getEventDate(event), 0);
  for (const family of person.familyAsSpouse) {
    for (const event of family.events) {
      if (event.type === 'MARR') applyDate(getEventDate(event), -MIN_MARRIAGE_AGE_YEARS);
    }
  }
  for (const parent of getBirthParents(person)) {
    applyDate(getDeathDate(parent), MAX_POSTHUMOUS_BIRTH_YEARS);
  }
  return latestYear;
}

function getEarliestYear(date: GedDate | null): number {
  return date === null ? -Infinity : getKeyYear(date.earliestKey);
}

function getLatestYear(date: GedDate | null): number {
  return date === null || mayLackCentury(date) ? Infinity : getKeyYear(date.latestKey);
}

/** "15 MAR 85" is more often 1985 than a date of the first century. */
function mayLackCentury({ year, month, era }: GedDate): boolean {
  return era === 'CE' && month !== null && year !== null && year < CENTURY_YEARS;
}
