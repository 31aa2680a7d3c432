import { getEventDate, isGenericEventType } from '../../model/events';
import type { GedDate } from '../../model/GedDate';
import type { GedEvent } from '../../model/records';
import { normalizePlaceName } from '../../text/placeNames';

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
  return isGenericEventType(type) ? `EVEN ${typeDescription?.toLowerCase() ?? ''}` : type;
}
