export type NameKind =
  | 'primary'
  | 'other'
  | 'aka'
  | 'birth'
  | 'immigrant'
  | 'maiden'
  | 'married'
  | 'professional'
  | 'nickname'
  | 'phonetic'
  | 'romanized'
  | 'translated';

/** These tags occur directly in a person's record, or under one of its NAME structures. */
export const NAME_KINDS_BY_TAG: ReadonlyMap<string, NameKind> = new Map([
  ['NAME', 'other'],
  ['NICK', 'nickname'],
  ['_RUFNAME', 'nickname'],
  ['ALIA', 'aka'],
  ['_AKA', 'aka'],
  ['_AKAN', 'aka'],
  ['_MARNM', 'married'],
  ['FONE', 'phonetic'],
  ['ROMN', 'romanized'],
  ['TRAN', 'translated'],
]);
