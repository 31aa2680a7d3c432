import type { Family, GedEvent, Person } from '@/domain/model/records';
import { getRecordPeople } from '@/domain/model/relatives';

import { i18n } from '../i18n';
import { formatPersonName } from './formatText';

/** These tags are generic: their TYPE names the event. */
const GENERIC_TYPES = new Set(['EVEN', 'FACT', '_ATTR']);

/** Returns "Birth", or the TYPE of a generic or custom event. It never returns a tag. */
export function formatEventType(event: Pick<GedEvent, 'type' | 'typeDescription'>): string {
  const { type, typeDescription } = event;
  if (typeDescription !== null && GENERIC_TYPES.has(type)) return typeDescription;
  const typeName = i18n.t(`events:types.${type}`, { defaultValue: '' });
  return typeName || (typeDescription ?? i18n.t('events:types.EVEN'));
}

/** Returns the type with the event's value: "Occupation: Blacksmith". */
export function formatEventLabel(event: GedEvent): string {
  const type = formatEventType(event);
  const value = event.value ?? event.typeDescription;
  if (value === null || value.toLowerCase() === type.toLowerCase()) return type;
  return i18n.t('events:labelWithValue', { type, value });
}

export function formatEventPeople(event: GedEvent): string {
  return formatRecordPeople(event.owner);
}

/** Returns the name of a person, or "Thomas Ashby & Hélène Marchand" for a family. */
export function formatRecordPeople(record: Person | Family): string {
  const [first, second] = getRecordPeople(record).map(formatPersonName);
  if (first === undefined) return i18n.t('events:unknownCouple');
  return second === undefined ? first : i18n.t('events:couple', { first, second });
}
