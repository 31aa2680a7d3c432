import type { Person } from '../../model/records';
import { getSpouses } from '../../model/relatives';
import { foldText } from '../text/foldText';
import { isPlaceholderName } from '../text/isPlaceholderName';

/** A run of characters other than white space, digits, and Latin, general or CJK punctuation. */
const WORD = /[^\s!-@[-`{-~\u00a1-\u00bf\u2000-\u206f\u3000-\u3003]+/g;

/** Where a surname stands relative to the given name: before it, or after up to 2 middle names. */
const SURNAME_OFFSETS = [-1, 1, 2, 3];

/** Names that can be recognised in free text by any given name with the last surname word. */
export class NameSet {
  private readonly surnamesByGivenName = new Map<string, Set<string>>();

  /** Adds the person's own name and, unless they are male, their possible married names. */
  addPerson(person: Person): void {
    if (isPlaceholderName(person)) return;
    const surnameHolders = person.sex === 'M' ? [person] : [person, ...getSpouses(person)];
    const lastWords = surnameHolders.flatMap(({ surname }) => splitWords(surname).slice(-1));
    for (const givenName of splitWords(person.givenName)) {
      const surnames = this.surnamesByGivenName.get(givenName) ?? new Set<string>();
      for (const lastWord of lastWords) surnames.add(lastWord);
      this.surnamesByGivenName.set(givenName, surnames);
    }
  }

  /** Returns whether `text` holds a name of this set that is not also one of `exemptNames`. */
  isMentionedIn(text: string, exemptNames: NameSet): boolean {
    if (this.surnamesByGivenName.size === 0) return false;
    const words = splitWords(text);
    return words.some((givenName, index) => {
      const surnames = this.surnamesByGivenName.get(givenName);
      if (!surnames) return false;
      const exemptSurnames = exemptNames.surnamesByGivenName.get(givenName);
      return SURNAME_OFFSETS.some((offset) => {
        const surname = words[index + offset] ?? '';
        return surnames.has(surname) && !exemptSurnames?.has(surname);
      });
    });
  }
}

function splitWords(text: string): string[] {
  return foldText(text).match(WORD) ?? [];
}
