/** The parts of a personal name that programs write beside the NAME value. */
export type NamePiece =
  | 'prefix'
  | 'givenName'
  | 'secondGivenName'
  | 'patronymic'
  | 'callName'
  | 'surnamePrefix'
  | 'surname'
  | 'suffix';

export type NamePieces = Partial<Record<NamePiece, string>>;

/** The substructures of NAME that hold a piece. */
export const NAME_PIECES_BY_TAG: ReadonlyMap<string, NamePiece> = new Map([
  ['NPFX', 'prefix'],
  ['GIVN', 'givenName'],
  ['SECG', 'secondGivenName'],
  ['_SECG', 'secondGivenName'],
  ['_MIDN', 'secondGivenName'],
  ['PATR', 'patronymic'],
  ['_PATR', 'patronymic'],
  ['_PATN', 'patronymic'],
  ['_RUFNAME', 'callName'],
  ['_CALL', 'callName'],
  ['SPFX', 'surnamePrefix'],
  ['SURN', 'surname'],
  ['NSFX', 'suffix'],
]);
