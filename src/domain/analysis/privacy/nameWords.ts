import { splitName } from '../../gedcom/splitName';
import type { Person } from '../../model/records';
import { foldText } from '../../text/foldText';
import type { PersonName } from '../evidence/readNames';

/** One Han character, or a run of characters other than white space, digits and punctuation. */
const WORD = /[\u3400-\u9fff]|[^\s!-@[-`{-~\u00a1-\u00bf\u2000-\u206f\u3000-\u3003\u3400-\u9fff]+/g;

export type NameParts = Pick<Person, 'givenName' | 'surname'>;

/** `_MARNM` holds a surname without slashes. */
export function getNameParts({ node }: PersonName): NameParts {
  const name = splitName(node.value);
  const isBareSurname = node.tag === '_MARNM' && name.surname === '';
  return isBareSurname ? { givenName: '', surname: name.fullName } : name;
}

export function splitWords(text: string): string[] {
  // `foldText` drops apostrophes, which would join a possessive ending to its name.
  return foldText(text.replace(/['’]/g, ' ')).match(WORD) ?? [];
}

/** One initial or Han character identifies nobody, so its key includes the next word. */
export function getWordKey(word: string, index: number, words: readonly string[]): string {
  return word.length > 1 ? word : `${word} ${words[index + 1] ?? ''}`;
}
