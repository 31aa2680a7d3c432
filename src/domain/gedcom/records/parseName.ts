import type { PersonDraft, TreeDraft } from './TreeDraft';
import { NAME_KINDS_BY_TAG } from '../../model/NameKind';
import type { LineReader } from '../lines/LineReader';
import { completeName, splitName } from '../splitName';

/** Consumes a NAME structure and sets the name fields of `person`. */
export function parseName(reader: LineReader, draft: TreeDraft, person: PersonDraft): void {
  const { level } = reader.line;
  let name = splitName(reader.readValue());
  const isComplete = name.givenName !== '' && name.surname !== '';
  let givenNamePiece = '';
  let surnamePiece = '';
  while (reader.line.level > level) {
    const { tag } = reader.line;
    if (tag === 'GIVN' || tag === 'SURN') {
      // These only fill a part that the NAME value lacks.
      if (isComplete) reader.skipLine();
      else if (tag === 'GIVN') givenNamePiece = reader.readStructureValue();
      else surnamePiece = reader.readStructureValue();
    } else {
      if (NAME_KINDS_BY_TAG.has(tag)) addOtherNameOwner(draft, person);
      reader.skipStructure();
    }
  }
  if (!isComplete) name = completeName(name, givenNamePiece, surnamePiece);
  person.givenName = name.givenName;
  person.surname = name.surname;
  person.fullName = name.fullName;
}

export function addOtherNameOwner({ otherNameOwners }: TreeDraft, person: PersonDraft): void {
  if (otherNameOwners.at(-1) !== person) otherNameOwners.push(person);
}
