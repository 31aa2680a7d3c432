import { getEventDate } from './events';
import { hasYear } from './GedDate';
import type { GedEvent, Person } from './records';

export const END_TYPES = ['DEAT', 'BURI', 'CREM'] as const;

/** What programs write in place of the date or value of a death that has not happened. */
const LIVING_TEXT = /^\W*(n|no|(still |presumed )?(living|alive)|private|privatized|not dead)\W*$/i;

/** What people write in place of the date of a death that has happened. */
const DECEASED_TEXT =
  /^\W*(unknown|deceased|dead|stillborn|(died )?(in infancy|infant|young|in childhood))\W*$/i;

export function isLifeEnd(event: GedEvent): boolean {
  return END_TYPES.some((type) => type === event.type);
}

/** Returns whether `event` is an empty DEAT, or a death or burial dated "Living" or "Private". */
export function isDeathPlaceholder(event: GedEvent): boolean {
  if (!isLifeEnd(event)) return false;
  if (event.dateText !== null) return LIVING_TEXT.test(event.dateText);
  if (event.value !== null) return LIVING_TEXT.test(event.value);
  return event.type === 'DEAT' && event.place === null && !event.isAsserted;
}

/**
 * Returns whether the file proves that `person` had died by `todayKey`, a key from
 * `createLocalDateKey`. A future or unreadable date and an undated burial prove nothing.
 */
export function hasEvidenceOfDeath(person: Person, todayKey: number): boolean {
  return person.events.some((event) => isEvidenceOfDeath(event, todayKey));
}

function isEvidenceOfDeath(event: GedEvent, todayKey: number): boolean {
  if (!isLifeEnd(event) || isDeathPlaceholder(event) || event.qualifiers?.mark === 'disproven')
    return false;
  const date = getEventDate(event);
  if (hasYear(date)) return date.sortKey <= todayKey;
  return event.type === 'DEAT' && (event.dateText === null || DECEASED_TEXT.test(event.dateText));
}
