import { foldText } from '../text/foldText';

const LETTER = /\p{L}/u;

/** Key prefixes that sort after every letter. */
const NO_LETTER_PREFIX = '\ufffe';
const EMPTY_NAME_KEY = '\uffff';

/** Returns the key for sorting and grouping: the folded `name` from its first letter. */
export function computeNameKey(name: string): string {
  if (name === '') return EMPTY_NAME_KEY;
  const letterOffset = name.search(LETTER);
  return letterOffset < 0 ? NO_LETTER_PREFIX + name : foldText(name.slice(letterOffset));
}

/** Returns the upper-case first letter of a name's `key`, or "#" for a name without letters. */
export function getKeyInitial(key: string): string {
  const [firstCharacter = ''] = key;
  return key >= NO_LETTER_PREFIX ? '#' : firstCharacter.toUpperCase();
}
