import { groupByName, type NameGroup, type NameOrder } from './groupByName';
import { computeNameKey } from './nameKeys';
import type { FamilyTree } from '../../model/FamilyTree';
import { scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { filterInBatches } from '../../task/filterInBatches';
import { defineTreeIndex } from '../../task/TreeIndex';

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
  const { people } = yield* scaleProgress(groupByName(tree, tree.people, 'givenName'), 0, 0.5);
  return yield* scaleProgress(groupByName(tree, people, 'surname'), 0.5, 1);
}

function* loadSurnameGroups(tree: FamilyTree): ChunkedTask<readonly NameGroup[]> {
  return (yield* nameOrderIndex.load(tree)).groups;
}
