import type { PersonDraft, TreeDraft } from './TreeDraft';
import { NAME_KINDS_BY_TAG } from '../../model/NameKind';
import { replaceUnderscores } from '../../model/names';
import { completeName } from '../completeName';
import type { LineReader } from '../lines/LineReader';
import { NAME_PIECES_BY_TAG, type NamePieces } from '../nameTags';
import { collapseWhitespace, splitName } from '../splitName';

/** Consumes a NAME structure and sets the name fields of `person`. */
export function parseName(reader: LineReader, draft: TreeDraft, person: PersonDraft): void {
  const { level } = reader.line;
  const name = splitName(reader.readValue());
  let pieces: NamePieces | null = null;
  while (reader.line.level > level) {
    const { tag } = reader.line;
    if (NAME_KINDS_BY_TAG.has(tag)) addOtherNameOwner(draft, person);
    const piece = NAME_PIECES_BY_TAG.get(tag);
    if (piece === undefined) {
      reader.skipStructure();
      continue;
    }
    const value = reader.readStructureValue();
    const isRepetition = (piece === 'givenName' || piece === 'surname') && value === name[piece];
    if (isRepetition) continue;
    pieces ??= {};
    pieces[piece] = collapseWhitespace(`${pieces[piece] ?? ''} ${value}`.trim());
  }
  person.givenName = name.givenName;
  person.surname = name.surname;
  person.fullName = replaceUnderscores(name.fullName);
  if (pieces) Object.assign(person, completeName(name, pieces));
}

export function addOtherNameOwner({ otherNameOwners }: TreeDraft, person: PersonDraft): void {
  if (otherNameOwners.at(-1) !== person) otherNameOwners.push(person);
}
