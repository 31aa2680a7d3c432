import { splitWords, type NameParts } from './nameWords';
import { memoize } from '../../memoize';
import type { Person } from '../../model/records';
import { getSpouses } from '../../model/relatives';
import { isPlaceholderName } from '../../text/isPlaceholderName';

/** The index of a surname relative to the given name: before it, or after up to 2 middle names. */
const SURNAME_OFFSETS = [-1, 1, 2, 3];

/** Names that can be recognized in free text by any given name with the last surname word. */
export class NameSet {
  private readonly surnamesByGivenName = new Map<string, Set<string>>();
  private readonly splitNamePart = memoize(splitWords);

  /** Combines each given name with each surname, and with those of a non-male person's spouses. */
  addPerson(person: Person, otherNames: readonly NameParts[] = []): void {
    const names = [person, ...otherNames];
    const surnameHolders = person.sex === 'M' ? names : names.concat(getSpouses(person));
    for (const name of names) {
      if (isPlaceholderName(name)) continue;
      for (const givenName of this.splitNamePart(name.givenName)) {
        this.addSurnames(givenName, surnameHolders);
      }
    }
  }

  /** Returns whether `words` hold a name of this set that is not also one of `exemptNames`. */
  isMentionedIn(words: readonly string[], exemptNames: NameSet): boolean {
    return words.some((_word, index) => this.hasNameAt(words, index, exemptNames));
  }

  /** Returns whether the word at `index` is a given name with one of its surnames beside it. */
  hasNameAt(words: readonly string[], index: number, exemptNames?: NameSet): boolean {
    const givenName = words[index] ?? '';
    const surnames = this.surnamesByGivenName.get(givenName);
    if (!surnames) return false;
    const exemptSurnames = exemptNames?.surnamesByGivenName.get(givenName);
    return SURNAME_OFFSETS.some((offset) => {
      const surname = words[index + offset] ?? '';
      return surnames.has(surname) && !exemptSurnames?.has(surname);
    });
  }

  hasGivenNameIn(text: string): boolean {
    return splitWords(text).some((word) => word.length > 1 && this.surnamesByGivenName.has(word));
  }

  isEmpty(): boolean {
    return this.surnamesByGivenName.size === 0;
  }

  private addSurnames(givenName: string, surnameHolders: readonly NameParts[]): void {
    const surnames = this.surnamesByGivenName.get(givenName) ?? new Set<string>();
    this.surnamesByGivenName.set(givenName, surnames);
    for (const { surname } of surnameHolders) {
      const lastWord = this.splitNamePart(surname).at(-1);
      if (lastWord !== undefined) surnames.add(lastWord);
    }
  }
}
