import { isStandardEventTag } from './eventTags';
import { parseEvent, parseOtherStructure } from './parseEvent';
import { parseFamilyAsChild, parseFamilyAsSpouse } from './parseLinks';
import { addOtherNameOwner, parseName } from './parseName';
import type { PersonDraft, TreeDraft } from './TreeDraft';
import { NAME_KINDS_BY_TAG } from '../../model/NameKind';
import type { Sex } from '../../model/records';
import type { LineReader } from '../lines/LineReader';
import { RESTRICTION_TAGS } from '../restrictionTags';

/** Consumes an INDI record. */
export function parsePerson(reader: LineReader, draft: TreeDraft, person: PersonDraft): void {
  reader.skipLine();
  for (let nodeIndex = 0; reader.skipToSubstructure(); nodeIndex++) {
    const { tag } = reader.line;
    if (tag === 'NAME' && person.fullName === '') parseName(reader, draft, person);
    else if (tag === 'SEX') person.sex = parseSex(reader.readStructureValue());
    else if (tag === 'FAMC') parseFamilyAsChild(reader, draft, person);
    else if (tag === 'FAMS') parseFamilyAsSpouse(reader, draft, person);
    else if (isStandardEventTag(tag)) parseEvent(reader, draft, person, nodeIndex);
    else if (tag === 'UID' || tag === '_UID') parseUid(reader, draft, person);
    else {
      if (RESTRICTION_TAGS.includes(tag)) draft.restrictionOwners.push(person);
      if (NAME_KINDS_BY_TAG.has(tag)) addOtherNameOwner(draft, person);
      parseOtherStructure(reader, draft, person, nodeIndex);
    }
  }
}

function parseUid(reader: LineReader, draft: TreeDraft, person: PersonDraft): void {
  draft.uidOwners.push(person);
  draft.uidValues.push(reader.readStructureValue());
}

export function parseSex(value: string): Sex {
  const sex = value.toUpperCase();
  if (sex === 'M' || sex === 'MALE') return 'M';
  return sex === 'F' || sex === 'FEMALE' ? 'F' : 'U';
}
