import type { GedDate } from './GedDate';

/** Returns whether every day that `date` allows precedes every day that `otherDate` allows. */
export function isCertainlyBefore(date: GedDate | null, otherDate: GedDate | null): boolean {
  return date !== null && otherDate !== null && date.latestKey < otherDate.earliestKey;
}
