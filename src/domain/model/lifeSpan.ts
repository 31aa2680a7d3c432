import { computeAge, type Age } from './age';
import { END_TYPES, isLifeEnd } from './death';
import { getPreferredEvent, getEventDate } from './events';
import { hasYear, type DateWithYear, type GedDate } from './GedDate';
import type { Person } from './records';

const START_TYPES = ['BIRT', 'CHR', 'BAPM'] as const;

export interface LifeSpanBound {
  /** Any type other than BIRT and DEAT is a fallback, which the UI labels. */
  readonly type: (typeof START_TYPES)[number] | (typeof END_TYPES)[number];
  readonly date: DateWithYear;
}

export function getLifeStart(person: Person): LifeSpanBound | null {
  return findBound(person, START_TYPES);
}

export function getLifeEnd(person: Person): LifeSpanBound | null {
  return findBound(person, END_TYPES);
}

/** Returns whether `person` has a death, burial or cremation, dated or not. */
export function hasDeathRecord(person: Person): boolean {
  return person.events.some(isLifeEnd);
}

/** Returns the age at `date` of a life that began at `start`. An age from a baptism is inexact. */
export function computeAgeAtDate(start: LifeSpanBound | null, date: GedDate | null): Age | null {
  const age = start && computeAge(start.date, date);
  return start?.type === 'BIRT' ? age : markApproximate(age);
}

export function computeAgeAtDeath(person: Person): Age | null {
  const end = getLifeEnd(person);
  const age = end && computeAgeAtDate(getLifeStart(person), end.date);
  return end?.type === 'DEAT' ? age : markApproximate(age);
}

function markApproximate(age: Age | null): Age | null {
  return age?.kind === 'exact' ? { kind: 'approximate', years: age.years } : age;
}

function findBound(person: Person, types: readonly LifeSpanBound['type'][]): LifeSpanBound | null {
  for (const type of types) {
    const date = getEventDate(getPreferredEvent(person, type));
    if (hasYear(date)) return { type, date };
  }
  return null;
}
