import type { PersonDraft } from './TreeDraft';
import type { LineReader } from '../lines/LineReader';
import { splitName } from '../splitName';

/** Consumes a NAME structure and sets the name fields of `person`. */
export function parseName(reader: LineReader, person: PersonDraft): void {
  const { level } = reader;
  const value = reader.readValue();
  let givenNamePiece = '';
  let surnamePiece = '';
  while (reader.level > level) {
    if (reader.tag === 'GIVN') givenNamePiece = reader.readStructureValue();
    else if (reader.tag === 'SURN') surnamePiece = reader.readStructureValue();
    else reader.skipStructure();
  }
  const { givenName, surname, fullName } = splitName(value, givenNamePiece, surnamePiece);
  person.givenName = givenName;
  person.surname = surname;
  person.fullName = fullName;
}
