import { isLifeEnd } from '../../model/death';
import type { GedEvent } from '../../model/records';

/** What programs write in place of the date or value of a death that has not happened. */
const LIVING_TEXT =
  /^[(<[]?(n|no|(still |presumed )?(living|alive)|private|privatized|not (dead|deceased)|lebt|lebend|privat|vivante?|privé|levend)[)>\]]?$/i;

/**
 * Returns whether `event` is a death or burial dated "Living" or "Private", or an empty DEAT.
 * `isDocumented` says that it has a note, a source or media, which an empty DEAT lacks.
 */
export function isDeathPlaceholder(event: GedEvent, isDocumented: boolean): boolean {
  const text = event.dateText ?? event.value;
  if (text === null)
    return event.type === 'DEAT' && event.place === null && !event.isAsserted && !isDocumented;
  // Nearly every date ends with its year, and a comparison is far cheaper than a match.
  const lastCharacter = text[text.length - 1] ?? '';
  if (lastCharacter >= '0' && lastCharacter <= '9') return false;
  return isLifeEnd(event) && LIVING_TEXT.test(text);
}
