import { applyAgeValue, applyTypeDescription } from './completeEvent';
import { isDeathPlaceholder } from './deathPlaceholders';
import { isEventTag, isUnknownTag, KINDS_BY_VENDOR_TAG, type EventKind } from './eventTags';
import { parseEventQualifier } from './parseEventQualifier';
import { parseAdoptiveFamily } from './parseLinks';
import { appendItem } from './recordLists';
import type { FamilyDraft, Mutable, PersonDraft, TreeDraft } from './TreeDraft';
import { parseEventStatement } from './unionStatements';
import type { GedEvent } from '../../model/records';
import { isNegativeWord } from '../flagValues';
import type { LineReader } from '../lines/LineReader';

/** Consumes a substructure of a record, and adds it to `owner.events` if it is an event. */
export function parseEvent(
  reader: LineReader,
  draft: TreeDraft,
  owner: PersonDraft | FamilyDraft,
  nodeIndex: number,
  vendorKind?: EventKind,
): void {
  const { level, tag: eventTag } = reader.line;
  const type = vendorKind === undefined ? eventTag : vendorKind.type;
  const event: Mutable<GedEvent> = {
    typeDescription: null,
    value: null,
    dateText: null,
    place: null,
    qualifiers: null,
    isAsserted: false,
    cachedDate: null,
    owner,
    nodeIndex,
    type,
    parseDate: draft.parseDate,
  };
  const lineValue = reader.readValue();
  if (lineValue !== '') assignValue(event, lineValue.trim());
  let hasNote = false;
  let isDocumented = false;
  while (reader.line.level > level) {
    const { tag } = reader.line;
    if (tag === 'DATE' && event.dateText === null) event.dateText = readDateText(reader) || null;
    else if (tag === 'PLAC' && event.place === null) event.place = readPlace(reader, draft);
    else if (tag === 'SOUR' || tag === 'NOTE' || tag === 'SNOTE' || tag === 'OBJE') {
      isDocumented = true;
      hasNote ||= tag === 'NOTE' || tag === 'SNOTE';
      reader.skipStructure();
    } else if (tag === 'TYPE') event.typeDescription = reader.readStructureValue() || null;
    else if (tag === '_STAT' && type === 'MARR') parseMarriageStatus(reader, event);
    else if (tag === 'FAMC' && type === 'ADOP' && owner.kind === 'person') {
      parseAdoptiveFamily(reader, draft, owner);
    } else parseEventQualifier(reader, event);
  }
  const hasDateOrPlace = event.dateText !== null || event.place !== null;
  // PAF writes "DIV N" for a divorce that did not happen.
  if (!hasDateOrPlace && (!isEventTag(eventTag) || isNegativeWord(event.value ?? ''))) return;
  if (vendorKind?.typeDescription) event.typeDescription ??= vendorKind.typeDescription;
  if (event.typeDescription !== null) applyTypeDescription(event, event.typeDescription, eventTag);
  if (event.value !== null && type === 'DEAT') applyAgeValue(event, event.value);
  if (isDeathPlaceholder(event, isDocumented)) return;
  if (hasNote && !hasDateOrPlace && type === 'MARR' && owner.kind === 'family') {
    draft.familiesWithMarriageNote.add(owner);
  }
  owner.events = appendItem(owner.events, event);
  draft.eventCount += 1;
}

/** Consumes a substructure of a record whose tag is not that of a standard event. */
export function parseOtherStructure(
  reader: LineReader,
  draft: TreeDraft,
  owner: PersonDraft | FamilyDraft,
  nodeIndex: number,
): void {
  const { tag } = reader.line;
  if (isUnknownTag(tag)) parseEvent(reader, draft, owner, nodeIndex, KINDS_BY_VENDOR_TAG.get(tag));
  else reader.skipStructure();
}

/** Legacy writes a couple's status under MARR, where other programs use TYPE. */
function parseMarriageStatus(reader: LineReader, event: Mutable<GedEvent>): void {
  const status = reader.readStructureValue();
  if (parseEventStatement(status)) event.typeDescription = status;
}

function assignValue(event: Mutable<GedEvent>, value: string): void {
  if (value === 'Y' || value === 'y') event.isAsserted = true;
  else event.value = value || null;
}

/** Unlike `readStructureValue`, it trims each distinct value only once. */
function readPlace(reader: LineReader, draft: TreeDraft): string | null {
  const { level } = reader.line;
  const place = draft.cleanPlace(reader.readValue());
  while (reader.line.level > level) reader.skipLine();
  return place;
}

/** An empty DATE with a PHRASE (7.0) gives the phrase in parentheses, as 5.5.1 writes it. */
function readDateText(reader: LineReader): string {
  const { level } = reader.line;
  let dateText = reader.readValue().trim();
  while (reader.line.level > level) {
    if (dateText === '' && reader.line.tag === 'PHRASE')
      dateText = `(${reader.readStructureValue()})`;
    else reader.skipStructure();
  }
  return dateText;
}
