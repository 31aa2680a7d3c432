import type { LifeBounds } from './LifeBounds';
import type { GedDate } from '../../model/GedDate';

// A point is about one bit: it halves the chance that two unrelated people agree so well.
export const SAME_DAY_POINTS = 16;
export const MISTYPED_DAY_POINTS = 8;
export const SAME_YEAR_POINTS = 6;
const NEARBY_YEAR_POINTS = 3;
const MAX_NEARBY_YEAR_COUNT = 2;

/** Returns the evidence points of the birth and death dates. */
export function weighDates(first: LifeBounds, second: LifeBounds): number {
  return weighDate(first.startDate, second.startDate) + weighDate(first.endDate, second.endDate);
}

export function hasCommonDay(first: LifeBounds, second: LifeBounds): boolean {
  return (
    weighDate(first.startDate, second.startDate) === SAME_DAY_POINTS ||
    weighDate(first.endDate, second.endDate) === SAME_DAY_POINTS
  );
}

function weighDate(first: GedDate | null, second: GedDate | null): number {
  if (!first || !second) return 0;
  if (isDay(first) && isDay(second)) {
    if (first.earliestKey === second.earliestKey) return SAME_DAY_POINTS;
    if (differsInOnePart(first, second)) return MISTYPED_DAY_POINTS;
  }
  const yearCount = Math.abs((first.year ?? Infinity) - (second.year ?? -Infinity));
  if (yearCount > MAX_NEARBY_YEAR_COUNT) return 0;
  const isOverlapping =
    first.earliestKey <= second.latestKey && second.earliestKey <= first.latestKey;
  if (!isOverlapping) return 0;
  return yearCount === 0 ? SAME_YEAR_POINTS : NEARBY_YEAR_POINTS;
}

function isDay(date: GedDate): boolean {
  return date.earliestKey === date.latestKey;
}

function differsInOnePart(first: GedDate, second: GedDate): boolean {
  if (first.year !== second.year) return first.month === second.month && first.day === second.day;
  return first.month === second.month || first.day === second.day;
}
