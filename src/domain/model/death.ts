import { getEventDate } from './events';
import { hasYear } from './GedDate';
import type { GedEvent, Person } from './records';

/** What people write in place of the date of a death that has happened. */
const DECEASED_TEXT =
  /^[(<]?(unknown|deceased|dead|stillborn|(died )?(in infancy|infant|young|in childhood))[)>]?$/i;

export function isLifeEnd({ type }: GedEvent): boolean {
  return type === 'DEAT' || type === 'BURI' || type === 'CREM';
}

/**
 * Returns whether the file proves that `person` had died by `todayKey`, a key from
 * `createLocalDateKey`. A future or unreadable date and an undated burial prove nothing.
 */
export function hasEvidenceOfDeath(person: Person, todayKey: number): boolean {
  return person.events.some((event) => isEvidenceOfDeath(event, todayKey));
}

function isEvidenceOfDeath(event: GedEvent, todayKey: number): boolean {
  if (!isLifeEnd(event) || event.qualifiers?.mark === 'disproven') return false;
  const date = getEventDate(event);
  if (hasYear(date)) return date.sortKey <= todayKey;
  if (event.type !== 'DEAT') return false;
  if (event.dateText !== null) return DECEASED_TEXT.test(event.dateText);
  // Family Tree Maker writes the cause as the value.
  return event.isAsserted || event.place !== null || event.value !== null;
}
