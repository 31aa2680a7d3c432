import { MAX_LIVING_AGE_YEARS } from '../../model/death';
import { getBirthDate, getDeathDate, getEventDate, isDisproven } from '../../model/events';
import { getKeyYear, type GedDate } from '../../model/GedDate';
import { getLifeEnd } from '../../model/lifeSpan';
import type { Person } from '../../model/records';
import { getBirthChildren, getBirthParents, getSpouses } from '../../model/relatives';
import { CENTURY_YEARS } from '../../model/yearPeriods';

const MIN_MARRIAGE_AGE_YEARS = 12;
const MAX_POSTHUMOUS_BIRTH_YEARS = 1;

/** These may take place centuries after a birth. */
const POSTHUMOUS_EVENT_TYPES: ReadonlySet<string> = new Set(
  'BURI CREM PROB BAPL CONL ENDL INIL SLGC SLGS'.split(' '),
);

export interface BirthYearBounds {
  /** A birth or an upper bound before this year comes from a wrong link or a mistyped date. */
  readonly earliestYear: number;
  /** Follows from dates alone, without any estimate. Infinity when there is none. */
  readonly latestYear: number;
}

export function getBirthYearBounds(person: Person): BirthYearBounds {
  const parents = getBirthParents(person);
  const earliestYear = findEarliestYear(person, parents);
  return { earliestYear, latestYear: findLatestYear(person, parents, earliestYear) };
}

function findEarliestYear(person: Person, parents: readonly Person[]): number {
  // The birth is no earlier than `birthKey`, and at most one lifetime before `lifeKey`.
  let birthKey = -Infinity;
  let lifeKey = getLifeEnd(person)?.date.earliestKey ?? -Infinity;
  for (const event of person.events) {
    const date = getEventDate(event);
    if (event.type === 'BIRT') birthKey = selectLaterKey(birthKey, date);
    else if (!POSTHUMOUS_EVENT_TYPES.has(event.type)) lifeKey = selectLaterKey(lifeKey, date);
  }
  for (const family of person.familyAsSpouse) {
    for (const event of family.events) {
      if (event.type === 'MARR') lifeKey = selectLaterKey(lifeKey, getEventDate(event));
    }
  }
  for (const parent of parents) birthKey = selectLaterKey(birthKey, getStatedBirthDate(parent));
  for (const child of getBirthChildren(person))
    lifeKey = selectLaterKey(lifeKey, getStatedBirthDate(child));
  for (const spouse of getSpouses(person))
    lifeKey = selectLaterKey(lifeKey, getStatedBirthDate(spouse));
  return Math.max(getKeyYear(birthKey), getKeyYear(lifeKey) - MAX_LIVING_AGE_YEARS);
}

/** Falls back to a disproven birth, which can only hide more people when it raises a lower bound. */
function getStatedBirthDate(person: Person): GedDate | null {
  return (
    getBirthDate(person) ?? getEventDate(person.events.find(({ type }) => type === 'BIRT') ?? null)
  );
}

function selectLaterKey(key: number, date: GedDate | null): number {
  return date && date.earliestKey > key ? date.earliestKey : key;
}

function findLatestYear(person: Person, parents: readonly Person[], earliestYear: number): number {
  let latestYear = Infinity;
  function addUpperBound(date: GedDate | null, offsetYears: number): void {
    if (!date || mayLackCentury(date)) return;
    const year = getKeyYear(date.latestKey) + offsetYears;
    if (year >= earliestYear && year < latestYear) latestYear = year;
  }

  for (const event of person.events) {
    if (!isDisproven(event)) addUpperBound(getEventDate(event), 0);
  }
  for (const family of person.familyAsSpouse) {
    for (const event of family.events) {
      if (event.type === 'MARR' && !isDisproven(event))
        addUpperBound(getEventDate(event), -MIN_MARRIAGE_AGE_YEARS);
    }
  }
  for (const parent of parents) addUpperBound(getDeathDate(parent), MAX_POSTHUMOUS_BIRTH_YEARS);
  return latestYear;
}

/** "15 MAR 85" and "ABT 85" are more often 1985 than a date of the first century. */
function mayLackCentury({ year, era }: GedDate): boolean {
  return era === 'CE' && year !== null && year < CENTURY_YEARS;
}
