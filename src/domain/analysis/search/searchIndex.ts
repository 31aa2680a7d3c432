import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { defineTreeIndex } from '../../task/TreeIndex';
import { flattenNameGroups } from '../surnames/groupByName';
import { surnameIndex } from '../surnames/surnameIndex';
import { foldText } from '../text/foldText';

interface SearchIndex {
  /** Ordered by surname, then by given name. */
  readonly people: readonly Person[];
  /** The folded full name of each of `people`. */
  readonly keys: readonly string[];
}

export const searchIndex = defineTreeIndex(buildSearchIndex);

function* buildSearchIndex(tree: FamilyTree): ChunkedTask<SearchIndex> {
  const surnameGroups = yield* scaleProgress(surnameIndex.load(tree), 0, 0.5);
  const people = yield* scaleProgress(flattenNameGroups(surnameGroups), 0.5, 0.55);
  const keys: string[] = [];
  yield* scaleProgress(
    forEachInBatches(people, (person) => keys.push(foldText(person.fullName))),
    0.55,
    1,
  );
  return { people, keys };
}
