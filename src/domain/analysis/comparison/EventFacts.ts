import { getEventDate } from '../../model/events';
import type { GedDate } from '../../model/GedDate';
import type { GedEvent } from '../../model/records';
import { normalizePlaceName } from '../../text/placeNames';

/** These types are generic: their TYPE names the event. */
const GENERIC_TYPES: ReadonlySet<string> = new Set(['EVEN', 'FACT']);

/** A copy of an event, which itself refers to its owner and so keeps the whole tree in memory. */
export interface EventFacts extends Pick<GedEvent, 'type' | 'typeDescription' | 'value'> {
  readonly date: GedDate | null;
  readonly place: string | null;
}

export function copyEventFacts(event: GedEvent): EventFacts {
  const { type, typeDescription, value } = event;
  const place = normalizePlaceName(event.place) || null;
  return { type, typeDescription, value, date: getEventDate(event), place };
}

/** Returns a key that is equal for events of one kind, such as two residences or two voyages. */
export function getEventKind(event: Pick<GedEvent, 'type' | 'typeDescription'>): string {
  const { type, typeDescription } = event;
  return GENERIC_TYPES.has(type) ? `EVEN ${typeDescription?.toLowerCase() ?? ''}` : type;
}
