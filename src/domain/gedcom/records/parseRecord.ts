import { parseEvent } from './parseEvent';
import { parseChild, parseFamilyAsChild, parseFamilyAsSpouse, parsePartner } from './parseLinks';
import { parseName } from './parseName';
import {
  createFamilyDraft,
  createPersonDraft,
  PLACEHOLDER_INDEX,
  type FamilyDraft,
  type PersonDraft,
  type TreeDraft,
} from './TreeDraft';
import type { Sex } from '../../model/records';
import type { LineReader } from '../lines/LineReader';

/** Consumes one level-0 record and adds it to `draft`. */
export function parseRecord(reader: LineReader, draft: TreeDraft, chunkIndex: number): void {
  const { tag, xref, lineOffset: characterOffset } = reader;
  draft.lastRecordTag = tag;
  if (tag === 'INDI') {
    const person = defineRecord(draft, draft.peopleByXref, xref, createPersonDraft);
    person.index = draft.people.length;
    person.chunkIndex = chunkIndex;
    person.characterOffset = characterOffset;
    draft.people.push(person);
    parsePerson(reader, draft, person);
  } else if (tag === 'FAM') {
    const family = defineRecord(draft, draft.familiesByXref, xref, createFamilyDraft);
    family.index = draft.families.length;
    family.chunkIndex = chunkIndex;
    family.characterOffset = characterOffset;
    draft.families.push(family);
    parseFamily(reader, draft, family);
  } else {
    reader.skipStructure();
    if (xref === null) return;
    const record = { xref, tag, chunkIndex, characterOffset };
    if (draft.supportingRecordsByXref.has(xref)) draft.recordsWithoutUniqueXref.push(record);
    else draft.supportingRecordsByXref.set(xref, record);
  }
}

/** Returns the placeholder for `xref` if a pointer has created one, else a new record. */
function defineRecord<Draft extends PersonDraft | FamilyDraft>(
  draft: TreeDraft,
  recordsByXref: Map<string, Draft>,
  xref: string | null,
  createRecord: (xref: string) => Draft,
): Draft {
  const existingRecord = xref === null ? undefined : recordsByXref.get(xref);
  if (existingRecord?.index === PLACEHOLDER_INDEX) return existingRecord;
  const record = createRecord(xref ?? '');
  if (xref === null || existingRecord) draft.recordsWithoutUniqueXref.push(record);
  else recordsByXref.set(xref, record);
  return record;
}

function parsePerson(reader: LineReader, draft: TreeDraft, person: PersonDraft): void {
  reader.skipLine();
  for (let nodeIndex = 0; reader.skipToSubstructure(); nodeIndex++) {
    const { tag } = reader;
    if (tag === 'RESN' || tag === '_PRIV') draft.restrictionOwners.push(person);
    if (tag === 'NAME' && person.fullName === '') parseName(reader, person);
    else if (tag === 'SEX') person.sex = parseSex(reader.readStructureValue());
    else if (tag === 'FAMC') parseFamilyAsChild(reader, draft, person);
    else if (tag === 'FAMS') parseFamilyAsSpouse(reader, draft, person);
    else if (tag === 'UID' || tag === '_UID') parseUid(reader, draft, person);
    else parseEvent(reader, draft, person, nodeIndex);
  }
}

function parseUid(reader: LineReader, draft: TreeDraft, person: PersonDraft): void {
  draft.uidOwners.push(person);
  draft.uidValues.push(reader.readStructureValue());
}

function parseFamily(reader: LineReader, draft: TreeDraft, family: FamilyDraft): void {
  reader.skipLine();
  for (let nodeIndex = 0; reader.skipToSubstructure(); nodeIndex++) {
    const { tag } = reader;
    if (tag === 'CHIL') parseChild(reader, draft, family);
    else if (tag === 'HUSB' || tag === 'WIFE') parsePartner(reader, draft, family);
    else parseEvent(reader, draft, family, nodeIndex);
  }
}

function parseSex(value: string): Sex {
  const sex = value.toUpperCase();
  if (sex === 'M' || sex === 'MALE') return 'M';
  return sex === 'F' || sex === 'FEMALE' ? 'F' : 'U';
}
