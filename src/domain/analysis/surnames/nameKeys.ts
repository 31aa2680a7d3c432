import { foldText } from '../../text/foldText';

const LETTER = /\p{L}/u;

/** Key prefixes that sort after every letter. */
const NO_LETTER_PREFIX = '\ufffe';
const EMPTY_NAME_KEY = '\uffff';

/** Returns the key for sorting and grouping: `name`, folded, from its first letter. */
export function computeNameKey(name: string): string {
  if (name === '') return EMPTY_NAME_KEY;
  const letterOffset = findFirstLetter(name);
  if (letterOffset < 0) return NO_LETTER_PREFIX + name;
  return foldText(name.slice(letterOffset));
}

/** Returns the upper-case first letter of a name's `key`, or "#" for a name without letters. */
export function getKeyInitial(key: string): string {
  const [firstCharacter = ''] = key;
  return key >= NO_LETTER_PREFIX ? '#' : firstCharacter.toUpperCase();
}

/** Returns -1 when `name` has no letter. Most names start with A to Z, and need no search. */
function findFirstLetter(name: string): number {
  const initial = name[0] ?? '';
  return initial >= 'A' && initial <= 'Z' ? 0 : name.search(LETTER);
}
