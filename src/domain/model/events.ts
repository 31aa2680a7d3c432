import { hasYear, type GedDate } from './GedDate';
import type { Family, GedEvent, Person } from './records';

export const EVENT_CATEGORIES = ['birth', 'marriage', 'death', 'other'] as const;

export type EventCategory = (typeof EVENT_CATEGORIES)[number];

export function getEventCategory(event: GedEvent): EventCategory {
  switch (event.type) {
    case 'BIRT':
      return 'birth';
    case 'MARR':
      return 'marriage';
    case 'DEAT':
      return 'death';
    default:
      return 'other';
  }
}

/** An event of such a type is named by its `typeDescription`. */
export function isGenericEventType(type: string): boolean {
  return type === 'EVEN' || type === 'FACT';
}

/** Returns an id that is unique in the tree and the same on every open of the file. */
export function getEventId(event: GedEvent): string {
  return `${event.owner.kind}:${event.owner.index}:${event.nodeIndex}`;
}

/** Parses the date on first use, because the first screen needs few dates. */
export function getEventDate(event: GedEvent | null): GedDate | null {
  if (event === null || event.dateText === null) return null;
  event.cachedDate ??= event.parseDate(event.dateText);
  return event.cachedDate;
}

export function isDisproven({ qualifiers }: GedEvent): boolean {
  return qualifiers?.mark === 'disproven';
}

/** Returns the event of `type` that every screen and tool takes as the fact; never a disproven one. */
export function getPreferredEvent(owner: Person | Family, type: string): GedEvent | null {
  let preferredEvent: GedEvent | null = null;
  for (const event of owner.events) {
    if (event.type !== type || isDisproven(event)) continue;
    if (preferredEvent === null || rankEvent(event) < rankEvent(preferredEvent)) {
      preferredEvent = event;
    }
  }
  return preferredEvent;
}

/** The lowest rank is preferred, and file order decides among equal ranks. */
export function rankEvent(event: GedEvent): number {
  const mark = event.qualifiers?.mark;
  if (mark === 'primary') return 0;
  if (mark === 'disproven') return 4;
  if (!hasYear(getEventDate(event))) return 3;
  return mark === 'alternative' ? 2 : 1;
}

export function getBirthDate(person: Person): GedDate | null {
  return getEventDate(getPreferredEvent(person, 'BIRT'));
}

export function getBirthPlace(person: Person): string | null {
  return getPreferredEvent(person, 'BIRT')?.place ?? null;
}

export function getDeathDate(person: Person): GedDate | null {
  return getEventDate(getPreferredEvent(person, 'DEAT'));
}

export function getMarriageDate(family: Family): GedDate | null {
  return getEventDate(getPreferredEvent(family, 'MARR'));
}
