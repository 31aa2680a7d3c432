import { parseFamily } from './parseFamily';
import { parsePerson } from './parsePerson';
import {
  createFamilyDraft,
  createPersonDraft,
  PLACEHOLDER_INDEX,
  type FamilyDraft,
  type PersonDraft,
  type TreeDraft,
} from './TreeDraft';
import type { LineReader } from '../lines/LineReader';

/** Consumes one level-0 record and adds it to `draft`. */
export function parseRecord(reader: LineReader, draft: TreeDraft, chunkIndex: number): void {
  const { tag, xref } = reader.line;
  const characterOffset = reader.getLineOffset();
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
