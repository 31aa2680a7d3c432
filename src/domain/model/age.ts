import {
  countYearsBetweenKeys,
  createDateKey,
  hasGregorianMonths,
  hasYear,
  type DateWithYear,
  type GedDate,
} from './GedDate';

export type Age =
  | { readonly kind: 'exact' | 'approximate' | 'atLeast' | 'atMost'; readonly years: number }
  | { readonly kind: 'range'; readonly years: number; readonly maxYears: number };

const MAX_RANGE_YEARS = 10;

/**
 * Returns the age to show, which for a period is the age at its start. It is null when a year is
 * missing, `eventDate` precedes `birthDate`, or their ranges exceed `MAX_RANGE_YEARS` in total.
 */
export function computeAge(birthDate: GedDate | null, eventDate: GedDate | null): Age | null {
  const date = eventDate?.periodStart ?? eventDate;
  if (!hasYear(birthDate) || !hasYear(date)) return null;
  if (countRangeYears(birthDate) + countRangeYears(date) > MAX_RANGE_YEARS) return null;
  const minYears = Math.max(0, countYearsBetweenKeys(birthDate.latestKey, date.earliestKey));
  const maxYears = countYearsBetweenKeys(birthDate.earliestKey, date.latestKey);
  if (maxYears < 0) return null;
  if (minYears === maxYears) return { kind: 'exact', years: minYears };
  if (maxYears === Infinity) return minYears > 0 ? { kind: 'atLeast', years: minYears } : null;
  if (birthDate.qualifier === 'aft' || date.qualifier === 'bef') {
    return { kind: 'atMost', years: maxYears };
  }
  if (birthDate.qualifier === 'bet' || date.qualifier === 'bet') {
    return { kind: 'range', years: minYears, maxYears };
  }
  return { kind: 'approximate', years: Math.max(0, countYearsAtCoarserPrecision(birthDate, date)) };
}

/**
 * Returns the lowest age that the dates allow: at the coarser precision for unqualified dates,
 * otherwise across the bounds. It may be negative or -Infinity, and is null without both years.
 */
export function computeMinimumAgeYears(
  birthDate: GedDate | null,
  date: GedDate | null,
): number | null {
  if (!hasYear(birthDate) || !hasYear(date)) return null;
  return areDirectlyComparable(birthDate, date)
    ? countYearsAtCoarserPrecision(birthDate, date)
    : countYearsBetweenKeys(birthDate.latestKey, date.earliestKey);
}

/** The counterpart of `computeMinimumAgeYears`. It is negative when `date` must be the earlier. */
export function computeMaximumAgeYears(
  birthDate: GedDate | null,
  date: GedDate | null,
): number | null {
  if (!hasYear(birthDate) || !hasYear(date)) return null;
  return areDirectlyComparable(birthDate, date)
    ? countYearsAtCoarserPrecision(birthDate, date)
    : countYearsBetweenKeys(birthDate.earliestKey, date.latestKey);
}

function countRangeYears({ qualifier, earliestKey, latestKey }: GedDate): number {
  return qualifier === 'bet' ? countYearsBetweenKeys(earliestKey, latestKey) : 0;
}

/** A year or month of one calendar is a range in every other. */
function areDirectlyComparable(first: GedDate, second: GedDate): boolean {
  if (first.qualifier !== 'exact' || second.qualifier !== 'exact') return false;
  if (first.day !== null && second.day !== null) return true;
  return first.calendar === second.calendar && hasGregorianMonths(first.calendar);
}

function countYearsAtCoarserPrecision(start: DateWithYear, end: DateWithYear): number {
  if (start.day !== null && end.day !== null) {
    return countYearsBetweenKeys(start.sortKey, end.sortKey);
  }
  return countYearsBetweenKeys(createTruncatedKey(start, end), createTruncatedKey(end, start));
}

/** Returns the key of `date` as written, without the parts that `otherDate` lacks. */
function createTruncatedKey(date: DateWithYear, otherDate: GedDate): number {
  const month = otherDate.month === null ? null : date.month;
  const day = otherDate.day === null ? null : date.day;
  return createDateKey(date.year, month ?? 0, day ?? 0);
}
