import { hasDeathDetails, isLifeEnd } from '../../model/death';
import type { GedEvent } from '../../model/records';

/** What is written in place of the date, value or place of a death that has not happened. */
const LIVING_TEXT =
  /^[(<[]?(n|no|(still |presumed )?(living|alive)(( in| as of)? \d{4})?|private|privatized|not (dead|deceased)|lebt|lebend|privat|vivante?|privé|levend)[)>\]]?$/i;

/**
 * Returns whether `event` is a death or burial that reads "Living" or "Private", or an empty DEAT.
 * `isDocumented` states that it has a note, a source or media, which an empty DEAT lacks.
 */
export function isDeathPlaceholder(event: GedEvent, isDocumented: boolean): boolean {
  if (!isLifeEnd(event)) return false;
  const { type, dateText, value, place } = event;
  if (dateText !== null) return isLivingText(dateText);
  if (isLivingText(value) || isLivingText(place)) return true;
  return type === 'DEAT' && !isDocumented && !hasDeathDetails(event);
}

function isLivingText(text: string | null): boolean {
  if (text === null) return false;
  // Most dates start with a digit, and a comparison is far cheaper than a match.
  const firstCharacter = text.charAt(0);
  return (firstCharacter < '0' || firstCharacter > '9') && LIVING_TEXT.test(text);
}
