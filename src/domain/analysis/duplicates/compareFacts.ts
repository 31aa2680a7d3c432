import type { MaskedName } from './MaskedName';
import { matchNames } from './matchNames';
import type { RelativeProfile } from './PersonProfile';
import { countYearsBetweenKeys, hasExactDay, type DateWithYear } from '../../model/GedDate';

const MAX_CLOSE_YEAR_DIFFERENCE = 2;
const MIN_DISTANT_YEAR_GAP = 5;

export type DateAgreement = 'sameDay' | 'sameYear' | 'close' | 'otherDay' | 'distant' | 'unknown';

export type Agreement = 'same' | 'different' | 'unknown';

export function compareEventDates(
  first: DateWithYear | null,
  second: DateWithYear | null,
): DateAgreement {
  if (!first || !second) return 'unknown';
  if (areDistant(first, second)) return 'distant';
  if (isOpenInterval(first) || isOpenInterval(second)) return 'unknown';
  if (hasExactDay(first) && hasExactDay(second)) {
    return first.sortKey === second.sortKey ? 'sameDay' : 'otherDay';
  }
  if (first.year === second.year) return 'sameYear';
  return Math.abs(first.year - second.year) <= MAX_CLOSE_YEAR_DIFFERENCE ? 'close' : 'unknown';
}

/** Compares by name as well as by record: a duplicate's relatives are often duplicates too. */
export function compareRelatives(
  first: RelativeProfile | null,
  second: RelativeProfile | null,
): Agreement {
  if (!first || !second) return 'unknown';
  if (first.person === second.person) return 'same';
  if (areDistant(first.birthDate, second.birthDate)) return 'different';
  const givenNameAgreement = compareNameParts(first.givenName, second.givenName);
  if (givenNameAgreement === 'different') return 'different';
  return compareNameParts(first.surname, second.surname) === 'different'
    ? 'different'
    : givenNameAgreement;
}

export function haveSameRelative(
  first: readonly RelativeProfile[],
  second: readonly RelativeProfile[],
): boolean {
  for (const relative of first) {
    for (const other of second) {
      if (compareRelatives(relative, other) === 'same') return true;
    }
  }
  return false;
}

/** "John" and "John William" neither confirm nor contradict each other. */
function compareNameParts(first: MaskedName | null, second: MaskedName | null): Agreement {
  if (!first || !second) return 'unknown';
  if (matchNames(first, second) !== null) return 'same';
  return first.text.includes(second.text) || second.text.includes(first.text)
    ? 'unknown'
    : 'different';
}

function isOpenInterval({ qualifier }: DateWithYear): boolean {
  return qualifier === 'bef' || qualifier === 'aft';
}

function areDistant(first: DateWithYear | null, second: DateWithYear | null): boolean {
  if (!first || !second) return false;
  const gapStartKey = Math.min(first.latestKey, second.latestKey);
  const gapEndKey = Math.max(first.earliestKey, second.earliestKey);
  return countYearsBetweenKeys(gapStartKey, gapEndKey) >= MIN_DISTANT_YEAR_GAP;
}
