import { findEventSubtype } from '@/domain/gedcom/records/eventDescriptions';
import { isDisproven, isGenericEventType } from '@/domain/model/events';
import { isSupersededVersion } from '@/domain/model/eventVersions';
import type { Family, GedEvent, Person } from '@/domain/model/records';
import { getEventPeople, getRecordPeople } from '@/domain/model/relatives';
import { convertCodeToWords } from '@/domain/text/convertCodeToWords';

import { i18n } from '../i18n';
import { capitalizeText, formatPersonName } from './formatText';
import englishEvents from '../locales/en/events.json';

type EventKind = Pick<GedEvent, 'type' | 'typeDescription'>;

/** Programs repeat an event's type in English, whatever the language of the app. */
const ENGLISH_NAMES_BY_TYPE: Partial<Record<string, string>> = englishEvents.types;

/** Returns "Birth", "Civil marriage", or the TYPE of a custom event. It never returns a code. */
export function formatEventType(event: EventKind): string {
  const subtype = findEventSubtype(event);
  if (subtype) return i18n.t(`events:subtypes.${subtype}`);
  const { type, typeDescription } = event;
  if (typeDescription !== null && isNamedByDescription(type)) {
    return capitalizeText(convertCodeToWords(typeDescription));
  }
  return i18n.t(`events:types.${type}`, { defaultValue: i18n.t('events:types.EVEN') });
}

/** Returns the type, marked as in "Birth (alternative)" if another version is preferred. */
export function formatEventTypeWithRank(event: GedEvent): string {
  const type = formatEventType(event);
  if (!isSupersededVersion(event)) return type;
  return i18n.t(isDisproven(event) ? 'events:disprovenType' : 'events:alternativeType', { type });
}

/** Returns the event's value, else its TYPE; null if that only repeats `formatEventType`. */
export function formatEventValue(event: GedEvent): string | null {
  const value = event.value ?? formatTypeDescription(event);
  return value === null || isTypeName(event, value) ? null : value;
}

/** Returns whether `text` is the name of the event's type, in the app's language or in English. */
export function isTypeName(event: EventKind, text: string): boolean {
  const typeNames = [formatEventType(event), ENGLISH_NAMES_BY_TYPE[event.type]];
  return typeNames.some((name) => name?.toLowerCase() === text.toLowerCase());
}

/** Returns whether `formatEventType` already states what the event's TYPE does. */
export function isTypeInTitle(event: EventKind): boolean {
  return isNamedByDescription(event.type) || findEventSubtype(event) !== undefined;
}

/** Returns the type with the event's value: "Occupation: Blacksmith". */
export function formatEventLabel(event: GedEvent): string {
  const type = formatEventType(event);
  const value = formatEventValue(event);
  return value === null ? type : i18n.t('events:labelWithValue', { type, value });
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

function formatTypeDescription(event: GedEvent): string | null {
  const description = event.typeDescription;
  if (description === null || isTypeInTitle(event)) return null;
  return isGeneratedDescription(event, description) ? null : convertCodeToWords(description);
}

function isNamedByDescription(type: string): boolean {
  return isGenericEventType(type) || !i18n.exists(`events:types.${type}`);
}

/** Gramps describes each event as "Birth of Anna Smith". */
function isGeneratedDescription(event: GedEvent, description: string): boolean {
  const givenName = getEventPeople(event)[0]?.givenName;
  return Boolean(givenName && /^\w+ of /.test(description) && description.includes(givenName));
}
