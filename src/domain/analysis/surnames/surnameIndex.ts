import { countSpellings } from './countSpellings';
import { computeNameKey } from './nameKeys';
import { rankNames, type NameRanking } from './rankNames';
import type { FamilyTree } from '../../model/FamilyTree';
import { replaceUnderscores } from '../../model/names';
import type { Person } from '../../model/records';
import {
  forEachBatch,
  forEachInBatches,
  scaleProgress,
  type ChunkedTask,
} from '../../task/ChunkedTask';
import { filterInBatches } from '../../task/filterInBatches';
import { sortIndicesByKeys } from '../../task/sortIndicesByKeys';
import { defineTreeIndex } from '../../task/TreeIndex';

const PERSON_BATCH_SIZE = 10_000;

/** The people whose surnames differ at most in case, accents and leading punctuation. */
export interface NameGroup {
  /** The most frequent spelling; empty for the people without a surname. */
  readonly name: string;
  /** See `computeNameKey`. */
  readonly key: string;
  readonly people: readonly Person[];
}

interface NameOrder {
  readonly people: readonly Person[];
  /** The index of each person in `people`, at `Person.index`. */
  readonly sortedIndices: Int32Array;
  /** In alphabetical order. */
  readonly groups: readonly NameGroup[];
}

/** Everyone by surname, then by given name, then in file order. */
export const nameOrderIndex = defineTreeIndex(sortByName);

/** The surnames in alphabetical order, each with its people in the order of their given names. */
export const surnameIndex = defineTreeIndex(loadSurnameGroups);

/** `surname` is any spelling of the group's name; an empty one selects the people without one. */
export function* findSurnameGroup(
  tree: FamilyTree,
  surname: string,
): ChunkedTask<NameGroup | null> {
  const key = computeNameKey(surname);
  const groups = yield* scaleProgress(surnameIndex.load(tree), 0, 0.9);
  const selectGroups = filterInBatches(groups, (group) => group.key === key);
  const [group = null] = yield* scaleProgress(selectGroups, 0.9, 1);
  return group;
}

function* sortByName(tree: FamilyTree): ChunkedTask<NameOrder> {
  const tables = yield* scaleProgress(countSpellings(tree.people), 0, 0.35);
  const givenNames = yield* scaleProgress(rankNames(tables.givenNames), 0.35, 0.65);
  const surnames = yield* scaleProgress(rankNames(tables.surnames), 0.65, 0.8);
  const sortIndices = sortIndicesByKeys(surnames.ranks, givenNames.ranks);
  const personIndices = yield* scaleProgress(sortIndices, 0.8, 0.9);

  const people = tree.people.concat();
  const sortedIndices = new Int32Array(people.length);
  const reorderPeople = forEachBatch(people.length, PERSON_BATCH_SIZE, (start, end) => {
    for (let sortedIndex = start; sortedIndex < end; sortedIndex++) {
      const personIndex = personIndices[sortedIndex] ?? 0;
      const person = tree.people[personIndex];
      if (person) people[sortedIndex] = person;
      sortedIndices[personIndex] = sortedIndex;
    }
  });
  yield* scaleProgress(reorderPeople, 0.9, 0.95);
  const groups = yield* scaleProgress(splitIntoGroups(people, surnames), 0.95, 1);
  return { people, sortedIndices, groups };
}

function* splitIntoGroups(
  sortedPeople: readonly Person[],
  { mainSpellings, ranks }: NameRanking,
): ChunkedTask<NameGroup[]> {
  const groups: NameGroup[] = [];
  let sortedIndex = 0;
  yield* forEachInBatches(mainSpellings, ({ name, key }) => {
    const personCount = ranks.itemCounts[groups.length] ?? 0;
    const people = sortedPeople.slice(sortedIndex, sortedIndex + personCount);
    groups.push({ name: replaceUnderscores(name), key, people });
    sortedIndex += personCount;
  });
  return groups;
}

function* loadSurnameGroups(tree: FamilyTree): ChunkedTask<readonly NameGroup[]> {
  return (yield* nameOrderIndex.load(tree)).groups;
}
