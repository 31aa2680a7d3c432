import type { HiddenPeople } from './hiddenPeopleIndex';
import { forEachRecord } from '../../gedcom/readRecord';
import { splitName } from '../../gedcom/splitName';
import { memoize } from '../../memoize';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import { getSpouses } from '../../model/relatives';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { filterInBatches } from '../../task/filterInBatches';
import { splitFoldedWords } from '../../text/foldText';
import { isPlaceholderName } from '../../text/isPlaceholderName';
import { readNames, type PersonName } from '../evidence/readNames';

/** `splitFoldedWords` would keep "Quill's" and "Quill1985" as one word. */
const WORD_BREAK = /['’\d]/g;
/** An initial, or a particle such as that of "Ann of Kent". */
const NON_NAME_WORD = /^(?:[a-z]|of|the|and|und|von|vom|van|zu|de[lnrs]?|d[aiou]|l[ae])$/;
/** The index of a surname relative to the given name: before it, or after up to 2 middle names. */
const SURNAME_OFFSETS = [-1, 1, 2, 3];
const BATCH_SIZE = 100;
/** Places and citations recur in many records. */
const MAX_CACHED_TEXT_COUNT = 2000;

type NameParts = Pick<Person, 'givenName' | 'surname'>;

/** Covers every name and nickname of the hidden people. */
export interface HiddenNames {
  /** Returns the words of a hidden person's given names, as `splitWords` gives them. */
  readonly getGivenNames: (person: Person) => string[];
  /** Returns whether `text` holds a given name of a hidden person beside one of their surnames. */
  readonly hasFullName: (text: string) => boolean;
}

export function splitWords(text: string): string[] {
  return splitFoldedWords(text.replace(WORD_BREAK, ' '));
}

export function* collectHiddenNames(
  tree: FamilyTree,
  hiddenPeople: HiddenPeople,
): ChunkedTask<HiddenNames> {
  const otherNames = new Map<Person, NameParts[]>();
  const surnamesByGivenName = new Map<string, Set<string>>();
  const splitNamePart = memoize((text: string) =>
    splitWords(text).filter((word) => !NON_NAME_WORD.test(word)),
  );

  function getNames(person: Person): NameParts[] {
    return [person, ...(otherNames.get(person) ?? [])];
  }

  function getGivenNames(person: Person): string[] {
    const names = getNames(person).filter((name) => !isPlaceholderName(name));
    return names.flatMap(({ givenName }) => splitNamePart(givenName));
  }

  /** A person who is not male may also go by the surname of a spouse. */
  function addFullNames(person: Person): void {
    if (!hiddenPeople.has(person)) return;
    const names = getNames(person).concat(person.sex === 'M' ? [] : getSpouses(person));
    const surnameWords = names.flatMap(({ surname }) => splitNamePart(surname));
    for (const givenName of getGivenNames(person)) {
      const surnames = surnamesByGivenName.get(givenName) ?? new Set();
      for (const word of surnameWords) surnames.add(word);
      surnamesByGivenName.set(givenName, surnames);
    }
  }

  function hasFullName(text: string): boolean {
    if (surnamesByGivenName.size === 0) return false;
    return splitWords(text).some((word, index, words) => {
      const surnames = surnamesByGivenName.get(word);
      return (
        surnames && SURNAME_OFFSETS.some((offset) => surnames.has(words[index + offset] ?? ''))
      );
    });
  }

  const filtering = filterInBatches(tree.otherNameOwners, (person) => hiddenPeople.has(person));
  const owners = yield* scaleProgress(filtering, 0, 0.05);
  const reading = forEachRecord(tree, owners, (record, person) => {
    otherNames.set(person, readNames(record).map(getNameParts));
  });
  yield* scaleProgress(reading, 0.05, 0.5);
  yield* scaleProgress(forEachInBatches(tree.people, addFullNames, BATCH_SIZE), 0.5, 1);
  return { getGivenNames, hasFullName: memoize(hasFullName, MAX_CACHED_TEXT_COUNT) };
}

/** `_MARNM` holds a surname without slashes. */
function getNameParts({ node }: PersonName): NameParts {
  const name = splitName(node.value);
  const isBareSurname = node.tag === '_MARNM' && name.surname === '';
  return isBareSurname ? { givenName: '', surname: name.fullName } : name;
}
