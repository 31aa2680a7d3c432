import { splitName } from '../../gedcom/splitName';
import type { Person } from '../../model/records';
import { getSpouses } from '../../model/relatives';
import type { PersonName } from '../evidence/readNames';
import { foldText } from '../text/foldText';
import { isPlaceholderName } from '../text/isPlaceholderName';

/** One Han character, or a run of characters other than white space, digits and punctuation. */
const WORD = /[\u3400-\u9fff]|[^\s!-@[-`{-~\u00a1-\u00bf\u2000-\u206f\u3000-\u3003\u3400-\u9fff]+/g;

/** The index of a surname relative to the given name: before it, or after up to 2 middle names. */
const SURNAME_OFFSETS = [-1, 1, 2, 3];

type NameParts = Pick<Person, 'givenName' | 'surname'>;

/** Names that can be recognised in free text by any given name with the last surname word. */
export class NameSet {
  private readonly surnamesByGivenName = new Map<string, Set<string>>();

  /** Combines each given name with each surname, and with those of a non-male person's spouses. */
  addPerson(person: Person, otherNames: readonly PersonName[] = []): void {
    const names = [person, ...otherNames.map(getNameParts)];
    const surnameHolders = person.sex === 'M' ? names : names.concat(getSpouses(person));
    const lastWords = surnameHolders.flatMap(({ surname }) => splitWords(surname).slice(-1));
    for (const name of names) {
      if (isPlaceholderName(name)) continue;
      for (const givenName of splitWords(name.givenName)) {
        const surnames = this.surnamesByGivenName.get(givenName) ?? new Set<string>();
        for (const lastWord of lastWords) surnames.add(lastWord);
        this.surnamesByGivenName.set(givenName, surnames);
      }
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

  hasGivenNameIn(text: string): boolean {
    return splitWords(text).some((word) => word.length > 1 && this.surnamesByGivenName.has(word));
  }
}

/** `_MARNM` holds a surname without slashes. */
function getNameParts({ node }: PersonName): NameParts {
  const name = splitName(node.value);
  const isBareSurname = node.tag === '_MARNM' && name.surname === '';
  return isBareSurname ? { givenName: '', surname: name.fullName } : name;
}

function splitWords(text: string): string[] {
  return foldText(text).match(WORD) ?? [];
}
