import type { FamilyTree } from '../../model/FamilyTree';
import { scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { defineTreeIndex } from '../../task/TreeIndex';
import { flattenNameGroups, groupByName, type NameGroup } from './groupByName';

/** The surnames in alphabetical order, each with its people in the order of their given names. */
export const surnameIndex = defineTreeIndex(groupBySurname);

/** A radix sort: two stable groupings compare only distinct names, never individual people. */
function* groupBySurname(tree: FamilyTree): ChunkedTask<readonly NameGroup[]> {
  const givenNameGroups = yield* scaleProgress(groupByName(tree.people, 'givenName'), 0, 0.45);
  const people = yield* scaleProgress(flattenNameGroups(givenNameGroups), 0.45, 0.55);
  return yield* scaleProgress(groupByName(people, 'surname'), 0.55, 1);
}
