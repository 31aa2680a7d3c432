import type { LineReader } from '../lines/LineReader';
import { splitName } from '../splitName';
import type { PersonDraft } from './TreeDraft';

/** Consumes a NAME structure and sets the name fields of `person`. */
export function parseName(reader: LineReader, person: PersonDraft): void {
  const { level } = reader;
  const value = reader.readValue();
  let name = splitName(value);
  if (name.givenName === '' || name.surname === '') {
    let givenNamePiece = '';
    let surnamePiece = '';
    while (reader.level > level) {
      if (reader.tag === 'GIVN') givenNamePiece = reader.readStructureValue();
      else if (reader.tag === 'SURN') surnamePiece = reader.readStructureValue();
      else reader.skipStructure();
    }
    name = splitName(value, givenNamePiece, surnamePiece);
  }
  while (reader.level > level) reader.skipLine();
  person.givenName = name.givenName;
  person.surname = name.surname;
  person.fullName = name.fullName;
}
