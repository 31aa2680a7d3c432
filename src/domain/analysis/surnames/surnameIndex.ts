import type { FamilyTree } from '../../model/FamilyTree';
import { scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { filterInBatches } from '../../task/filterInBatches';
import { defineTreeIndex } from '../../task/TreeIndex';
import { computeNameKey, flattenNameGroups, groupByName, type NameGroup } from './groupByName';

/** The surnames in alphabetical order, each with its people in the order of their given names. */
export const surnameIndex = defineTreeIndex(groupBySurname);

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

/** A radix sort: two stable groupings compare only distinct names, never individual people. */
function* groupBySurname(tree: FamilyTree): ChunkedTask<readonly NameGroup[]> {
  const givenNameGroups = yield* scaleProgress(groupByName(tree.people, 'givenName'), 0, 0.45);
  const people = yield* scaleProgress(flattenNameGroups(givenNameGroups), 0.45, 0.55);
  return yield* scaleProgress(groupByName(people, 'surname'), 0.55, 1);
}
