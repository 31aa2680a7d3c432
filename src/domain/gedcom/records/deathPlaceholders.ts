import { isLifeEnd } from '../../model/death';
import type { GedEvent } from '../../model/records';

/** What programs write in place of the date or value of a death that has not happened. */
const LIVING_TEXT =
  /^[(<[]?(n|no|(still |presumed )?(living|alive)|private|privatized|not (dead|deceased)|lebt|lebend|privat|vivante?|privé|levend)[)>\]]?$/i;

/** An undated death with one of these is listed, so that the note or source can be reached. */
export const DOCUMENTATION_TAGS: ReadonlySet<string> = new Set(['NOTE', 'SNOTE', 'SOUR', 'OBJE']);

/** Returns whether `event` is an empty DEAT, or a death or burial dated "Living" or "Private". */
export function isDeathPlaceholder(event: GedEvent, isDocumented: boolean): boolean {
  if (!isLifeEnd(event)) return false;
  const text = event.dateText ?? event.value;
  // Most dates start with a digit, and a comparison is far cheaper than a match.
  if (text !== null) return !(text >= '0' && text < ':') && LIVING_TEXT.test(text);
  return event.type === 'DEAT' && event.place === null && !event.isAsserted && !isDocumented;
}
