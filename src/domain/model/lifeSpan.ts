import { computeAge, type Age } from './age';
import { isLifeEnd } from './death';
import { getPreferredEvent, getEventDate, isDisproven } from './events';
import { hasYear, type DateWithYear, type GedDate } from './GedDate';
import { getRecordedAgeText, parseRecordedAge, type RecordedAge } from './recordedAge';
import type { Person } from './records';

const START_TYPES = ['BIRT', 'CHR', 'BAPM'] as const;
const END_TYPES = ['DEAT', 'BURI', 'CREM'] as const;

/** Only a dated death gives a higher age. Any other event at such an age is posthumous. */
export const MAX_PLAUSIBLE_AGE_YEARS = 120;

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

/** Returns whether `person` has a death, burial or cremation that is not disproven, dated or not. */
export function hasDeathRecord(person: Person): boolean {
  return person.events.some((event) => isLifeEnd(event) && !isDisproven(event));
}

/** Returns the age at `date` of a life that began at `start`. An age from a baptism is inexact. */
export function computeAgeAtDate(start: LifeSpanBound | null, date: GedDate | null): Age | null {
  const age = start && computeAge(start.date, date);
  return start?.type === 'BIRT' ? age : markApproximate(age);
}

/** Returns the age recorded at the death, else the one that the dates give. */
export function computeAgeAtDeath(person: Person): RecordedAge | null {
  const end = getLifeEnd(person);
  const age = end && computeAgeAtDate(getLifeStart(person), end.date);
  const recordedAge = findRecordedAge(person, 'DEAT');
  if (end?.type === 'DEAT') return recordedAge ?? age ?? findRecordedAge(person, 'BURI');
  const ageAtBurial = age && age.years <= MAX_PLAUSIBLE_AGE_YEARS ? markApproximate(age) : null;
  return recordedAge ?? findRecordedAge(person, 'BURI') ?? ageAtBurial;
}

function findRecordedAge(person: Person, type: string): RecordedAge | null {
  const event = getPreferredEvent(person, type);
  const ageText = event && getRecordedAgeText(event, person);
  return ageText === null ? null : parseRecordedAge(ageText);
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
