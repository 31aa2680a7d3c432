import { getBirthDate } from '../../model/events';
import { getKeyYear, hasPastYear } from '../../model/GedDate';
import { computeAgeAtDeath, getLifeStart } from '../../model/lifeSpan';
import type { RecordedAge } from '../../model/recordedAge';
import type { Person } from '../../model/records';
import {
  CENTURY_YEARS,
  getPeriodIndex,
  getPeriodYears,
  type YearRange,
} from '../../model/yearPeriods';
import { forEachInBatches, type ChunkedTask } from '../../task/ChunkedTask';
import { hasConflictingDates } from '../quality/hasConflictingDates';

const PERSON_BATCH_SIZE = 200;
const MAX_AGE_YEARS = 110;

/** A record singles out the extreme, where mistyped years and merged namesakes outnumber true ages. */
const MAX_RECORD_AGE_YEARS = 105;
const MAX_EARLY_RECORD_AGE_YEARS = 99;
const FIRST_MODERN_BIRTH_YEAR = 1800;

export interface Century extends YearRange {
  readonly birthCount: number;
  /** The number of people who were born or baptised in it, and whose age at death is known. */
  readonly lifeCount: number;
  /** The sum of those ages. */
  readonly totalAgeYears: number;
}

export interface LongestLife {
  readonly person: Person;
  readonly ageYears: number;
  readonly isApproximate: boolean;
}

export interface LifeStatistics {
  /** Every century from the first to the last one that has a birth or a life, in ascending order. */
  readonly centuries: readonly Century[];
  /** Among the people whose age is credible, and whose dates conflict with no others. */
  readonly longestLife: LongestLife | null;
}

const NO_COUNTS = { birthCount: 0, lifeCount: 0, totalAgeYears: 0 };

export function* measureLives(
  people: readonly Person[],
  todayKey: number,
): ChunkedTask<LifeStatistics> {
  const countsByCentury = new Map<number, typeof NO_COUNTS>();
  let longestLife: LongestLife | null = null;

  function getCounts(year: number): typeof NO_COUNTS {
    const century = getPeriodIndex(year, CENTURY_YEARS);
    const counts = countsByCentury.get(century) ?? { ...NO_COUNTS };
    countsByCentury.set(century, counts);
    return counts;
  }

  function addPerson(person: Person): void {
    const birthDate = getBirthDate(person);
    if (hasPastYear(birthDate, todayKey)) getCounts(birthDate.year).birthCount += 1;
    const start = getLifeStart(person);
    const age = start && computeAgeAtDeath(person);
    const ageYears = getPlausibleYears(age);
    if (!start || ageYears === null) return;
    const endsInFuture = start.date.year + ageYears > getKeyYear(todayKey);
    if (endsInFuture) return;
    const counts = getCounts(start.date.year);
    counts.lifeCount += 1;
    counts.totalAgeYears += ageYears;
    if (
      ageYears > (longestLife?.ageYears ?? 0) &&
      isCredibleRecord(person, start.date.year, ageYears)
    ) {
      longestLife = { person, ageYears, isApproximate: age?.kind !== 'exact' };
    }
  }

  yield* forEachInBatches(people, addPerson, PERSON_BATCH_SIZE);
  const centuries: Century[] = [];
  const lastCentury = Math.max(...countsByCentury.keys());
  for (let century = Math.min(...countsByCentury.keys()); century <= lastCentury; century++) {
    centuries.push({
      ...getPeriodYears(century, CENTURY_YEARS),
      ...(countsByCentury.get(century) ?? NO_COUNTS),
    });
  }
  return { centuries, longestLife };
}

function isCredibleRecord(person: Person, birthYear: number, ageYears: number): boolean {
  const maxAgeYears =
    birthYear < FIRST_MODERN_BIRTH_YEAR ? MAX_EARLY_RECORD_AGE_YEARS : MAX_RECORD_AGE_YEARS;
  return ageYears <= maxAgeYears && !hasConflictingDates(person);
}

/** Returns the completed years; null for an open or a wide age, and for one that suggests a typo. */
export function getPlausibleYears(age: RecordedAge | null): number | null {
  switch (age?.kind) {
    case 'exact':
    case 'approximate':
      return age.years <= MAX_AGE_YEARS ? age.years : null;
    case 'stillborn':
    case 'infant':
    case 'months':
    case 'weeks':
    case 'days':
      return 0;
    case 'atLeast':
    case 'atMost':
    case 'range':
    case 'child':
    case undefined:
      return null;
  }
}
