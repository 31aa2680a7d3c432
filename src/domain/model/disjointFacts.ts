import { getEventDate } from './events';
import { removeApproximationMargin } from './GedDate';
import { isCertainlyBefore } from './isCertainlyBefore';
import type { GedEvent } from './records';

/** Compares the dates as written: "ABT 1854" differs from "1852", and "1852" not from "MAR 1852". */
export function haveDisjointDates(first: GedEvent, second: GedEvent): boolean {
  const firstDate = getEventDate(first);
  const secondDate = getEventDate(second);
  if (firstDate === null || secondDate === null) return false;
  const firstBounds = removeApproximationMargin(firstDate);
  const secondBounds = removeApproximationMargin(secondDate);
  return (
    isCertainlyBefore(firstBounds, secondBounds) || isCertainlyBefore(secondBounds, firstBounds)
  );
}

export function haveDisjointPlaces({ place }: GedEvent, { place: otherPlace }: GedEvent): boolean {
  if (place === null || otherPlace === null || place === otherPlace) return false;
  return !includesPlaceParts(place, otherPlace) && !includesPlaceParts(otherPlace, place);
}

/** "Ludlow, Shropshire, England" includes the parts of "Ludlow, England". */
function includesPlaceParts(place: string, otherPlace: string): boolean {
  const partKeys = listPartKeys(place);
  return listPartKeys(otherPlace).every((key) => key === '' || partKeys.includes(key));
}

/** Returns the letters and digits of each part of `place`, in lower case and without accents. */
function listPartKeys(place: string): string[] {
  return place
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N},]/gu, '')
    .split(',');
}
