import { getEventDate, isDisproven } from './events';
import { getKeyYear, hasYear, removeApproximationMargin, type GedDate } from './GedDate';
import type { GedEvent, Person } from './records';

export const MAX_LIVING_AGE_YEARS = 110;

/** What people write in place of the date of a death that has happened. */
const DECEASED_TEXT =
  /^[(<]?(unknown|deceased|dead|stillborn|(died )?(in infancy|infant|young|in childhood))[)>]?$/i;

/** What programs and people write in a field that has no value, such as ", , ," for a place. */
const BLANK_TEXT = /^(?:[\s,.?_-]*|n\/?a|none)$/i;

export function isBlankText(text: string | null): boolean {
  return text === null || BLANK_TEXT.test(text);
}

/** Family Tree Maker writes the cause as the value. */
export function hasDeathDetails({ isAsserted, place, value }: GedEvent): boolean {
  return isAsserted || !isBlankText(place) || !isBlankText(value);
}

export function isLifeEnd({ type }: GedEvent): boolean {
  return type === 'DEAT' || type === 'BURI' || type === 'CREM';
}

/**
 * Returns whether the file proves that `person` had died by `todayKey`, a key from
 * `createLocalDateKey`. A future or unreadable date and an undated burial prove nothing.
 */
export function hasEvidenceOfDeath(person: Person, todayKey: number): boolean {
  for (const event of person.events) {
    if (isEvidenceOfDeath(event, todayKey)) return true;
  }
  return false;
}

function isEvidenceOfDeath(event: GedEvent, todayKey: number): boolean {
  if (!isLifeEnd(event) || isDisproven(event)) return false;
  const date = getEventDate(event);
  if (hasYear(date)) {
    return date.sortKey <= todayKey && (event.isAsserted || !mayBeFuture(date, todayKey));
  }
  if (event.type !== 'DEAT') return false;
  if (event.dateText !== null) return DECEASED_TEXT.test(event.dateText);
  return hasDeathDetails(event);
}

/** "AFT 2015" and "BET 2015 AND 2090" often only say when a person was last known to be alive. */
function mayBeFuture(date: GedDate, todayKey: number): boolean {
  const { earliestKey, latestKey } = removeApproximationMargin(date);
  const currentYear = getKeyYear(todayKey);
  const isRecent = getKeyYear(earliestKey) >= currentYear - MAX_LIVING_AGE_YEARS;
  return isRecent && getKeyYear(latestKey) > currentYear;
}
