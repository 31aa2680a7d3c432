import type { Name } from './compareNames';
import { appendToGroup } from '../../appendToGroup';
import { memoize } from '../../memoize';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import { forEachInBatches, type ChunkedTask } from '../../task/ChunkedTask';
import { defineTreeIndex } from '../../task/TreeIndex';
import { splitFoldedWords } from '../../text/foldText';

const BATCH_SIZE = 200;
const NO_PEOPLE: readonly Person[] = [];

/** Namesakes have the same first and last word in their given name and surname. */
export interface NamesakeIndex {
  readonly peopleByNameKey: ReadonlyMap<string, readonly Person[]>;
  /** By person index. */
  readonly nameKeys: readonly string[];
}

export const namesakeIndex = defineTreeIndex(buildNamesakeIndex);

export function getNamesakes(index: NamesakeIndex, nameKey: string | undefined): readonly Person[] {
  return index.peopleByNameKey.get(nameKey ?? '') ?? NO_PEOPLE;
}

/** The key ignores prefixes, suffixes and middle names, which programs and edits add. */
export function createNameKey(
  { givenName, surname }: Name,
  getWords: (text: string) => readonly string[] = splitFoldedWords,
): string {
  const givenWords = getWords(givenName);
  const surnameWords = getWords(surname);
  const firstWord = givenWords[0] ?? surnameWords[0] ?? '';
  const lastWord = surnameWords[surnameWords.length - 1] ?? givenWords[givenWords.length - 1] ?? '';
  return `${firstWord} ${lastWord}`;
}

function* buildNamesakeIndex(tree: FamilyTree): ChunkedTask<NamesakeIndex> {
  const getWords = memoize(splitFoldedWords);
  const peopleByNameKey = new Map<string, Person[]>();
  const nameKeys: string[] = [];
  function addPerson(person: Person): void {
    const nameKey = createNameKey(person, getWords);
    nameKeys.push(nameKey);
    appendToGroup(peopleByNameKey, nameKey, person);
  }
  yield* forEachInBatches(tree.people, addPerson, BATCH_SIZE);
  return { peopleByNameKey, nameKeys };
}
