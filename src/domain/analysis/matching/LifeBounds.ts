import { hasYear, type GedDate } from '../../model/GedDate';
import { getLifeEnd, getLifeStart, type LifeSpanBound } from '../../model/lifeSpan';
import type { Person } from '../../model/records';

/** One year, as a difference of sort keys: a baptism or burial follows within this time. */
export const MAX_CEREMONY_DELAY = 10_000;

/** The dates between which a person was born and died. An unknown bound is infinite. */
export interface LifeBounds {
  /** The date of the birth, else of the baptism. */
  readonly startDate: GedDate | null;
  /** The date of the death, else of the burial. */
  readonly endDate: GedDate | null;
  readonly earliestBirthKey: number;
  readonly latestBirthKey: number;
  readonly earliestDeathKey: number;
  readonly latestDeathKey: number;
}

export function getLifeBounds(person: Person): LifeBounds {
  return createLifeBounds(getLifeStart(person), getLifeEnd(person));
}

export function createLifeBounds(
  start: LifeSpanBound | null,
  end: LifeSpanBound | null,
): LifeBounds {
  return {
    startDate: start?.date ?? null,
    endDate: end?.date ?? null,
    earliestBirthKey: getEarliestKey(start),
    latestBirthKey: start?.date.latestKey ?? Infinity,
    earliestDeathKey: getEarliestKey(end),
    latestDeathKey: end?.date.latestKey ?? Infinity,
  };
}

export function createBound(
  type: LifeSpanBound['type'],
  date: GedDate | null,
): LifeSpanBound | null {
  return hasYear(date) ? { type, date } : null;
}

/** Counts which of the birth and the death differ by more than `tolerance`, a key difference. */
export function countDateConflicts(first: LifeBounds, second: LifeBounds, tolerance = 0): number {
  const isBirthConflict =
    first.latestBirthKey + tolerance < second.earliestBirthKey ||
    second.latestBirthKey + tolerance < first.earliestBirthKey;
  const isDeathConflict =
    first.latestDeathKey + tolerance < second.earliestDeathKey ||
    second.latestDeathKey + tolerance < first.earliestDeathKey;
  if (isBirthConflict || isDeathConflict) return isBirthConflict && isDeathConflict ? 2 : 1;
  return diedBeforeBirth(first, second) || diedBeforeBirth(second, first) ? 1 : 0;
}

/** A death before the person's own birth is a mistyped date, which both files may have. */
function diedBeforeBirth(first: LifeBounds, second: LifeBounds): boolean {
  return (
    first.latestDeathKey < second.earliestBirthKey && first.latestDeathKey >= first.earliestBirthKey
  );
}

function getEarliestKey(bound: LifeSpanBound | null): number {
  if (!bound) return -Infinity;
  const isCeremony = bound.type !== 'BIRT' && bound.type !== 'DEAT';
  return bound.date.earliestKey - (isCeremony ? MAX_CEREMONY_DELAY : 0);
}
