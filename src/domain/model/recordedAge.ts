import type { Age } from './age';
import { APPROXIMATION_MARGIN_YEARS } from './GedDate';
import type { GedEvent, Person } from './records';
import { MONTHS_PER_YEAR } from './yearPeriods';

export const AGE_UNITS = { y: 'years', m: 'months', w: 'weeks', d: 'days' } as const;

/** An age that the file states. It can be finer or vaguer than one computed from dates. */
export type RecordedAge =
  | Age
  | { readonly kind: 'months' | 'weeks' | 'days'; readonly count: number }
  | { readonly kind: (typeof AGE_WORDS)[number] };

const AGE_WORDS = ['stillborn', 'infant', 'child'] as const;

const KINDS_BY_PREFIX: readonly (readonly [RegExp, 'atMost' | 'atLeast' | 'approximate'])[] = [
  [/^(<|less than|under) */, 'atMost'],
  [/^(>|more than|over) */, 'atLeast'],
  [/^(about|abt|approx|circa|ca|c|~)\.? *(?=\d)/, 'approximate'],
];

const YEAR_RANGE = /^(\d{1,3}) ?- ?(\d{1,3})$/;
const DURATION =
  /^(?:(\d{1,3}) ?(?:y|yrs?|years?|$),? ?)?(?:(\d{1,4}) ?(?:m|mos?|months?),? ?)?(?:(\d{1,4}) ?(?:w|wks?|weeks?),? ?)?(?:(\d{1,5}) ?(?:d|days?))?$/;

/** GEDCOM defines CHILD as under 8. */
const MAX_CHILD_AGE_YEARS = 7;
const DAYS_PER_WEEK = 7;
const DAYS_PER_YEAR = 365.25;

/** Returns the AGE value that `event` gives for `person`, who is its owner or a partner. */
export function getRecordedAgeText(event: GedEvent, person: Person): string | null {
  const { owner, qualifiers } = event;
  if (owner === person) return qualifiers?.ageText ?? null;
  if (owner.kind === 'person') return null;
  if (owner.husband === person) return qualifiers?.husbandAgeText ?? null;
  return owner.wife === person ? (qualifiers?.wifeAgeText ?? null) : null;
}

/** Reads "72y 3m 5d", "<1y", "About 20-21" or "STILLBORN"; null for any other text. */
export function parseRecordedAge(ageText: string): RecordedAge | null {
  const text = ageText.toLowerCase();
  const word = AGE_WORDS.find((ageWord) => ageWord === text);
  if (word) return { kind: word };

  const [prefix, kind] = KINDS_BY_PREFIX.find(([pattern]) => pattern.test(text)) ?? [];
  const amountText = prefix ? text.replace(prefix, '') : text;
  const range = YEAR_RANGE.exec(amountText);
  if (range) return { kind: 'range', years: Number(range[1]), maxYears: Number(range[2]) };

  const duration = amountText === '' ? null : DURATION.exec(amountText);
  if (duration === null) return null;
  const [, years = '0', months = '0', weeks = '0', days = '0'] = duration;
  return convertDuration(
    kind ?? 'exact',
    Number(years),
    Number(months),
    Number(weeks),
    Number(days),
  );
}

function convertDuration(
  kind: Exclude<Age['kind'], 'range'>,
  years: number,
  months: number,
  weeks: number,
  days: number,
): RecordedAge | null {
  const totalYears =
    years + months / MONTHS_PER_YEAR + (weeks * DAYS_PER_WEEK + days) / DAYS_PER_YEAR;
  // Less than 5 years is at most 4 completed years.
  if (kind === 'atMost') return { kind, years: Math.max(0, Math.ceil(totalYears) - 1) };
  if (totalYears >= 1) return { kind, years: Math.floor(totalYears) };
  if (kind !== 'exact') return null;
  if (months > 0) return { kind: 'months', count: months };
  if (weeks > 0) return { kind: 'weeks', count: weeks };
  return days > 0 ? { kind: 'days', count: days } : { kind, years: 0 };
}

/** Returns whether the completed years of the two ages cannot be the same. */
export function areAgesInConflict(recordedAge: RecordedAge, computedAge: Age): boolean {
  const [minRecordedYears, maxRecordedYears] = getYearBounds(recordedAge);
  const [minComputedYears, maxComputedYears] = getYearBounds(computedAge);
  return maxRecordedYears < minComputedYears || maxComputedYears < minRecordedYears;
}

function getYearBounds(age: RecordedAge): [minYears: number, maxYears: number] {
  switch (age.kind) {
    case 'exact':
      return [age.years, age.years];
    case 'approximate':
      return [age.years - APPROXIMATION_MARGIN_YEARS, age.years + APPROXIMATION_MARGIN_YEARS];
    case 'atLeast':
      return [age.years, Infinity];
    case 'atMost':
      return [0, age.years];
    case 'range':
      return [age.years, age.maxYears];
    case 'child':
      return [0, MAX_CHILD_AGE_YEARS];
    case 'stillborn':
    case 'infant':
    case 'months':
    case 'weeks':
    case 'days':
      return [0, 0];
  }
}
