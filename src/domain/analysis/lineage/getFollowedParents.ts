import { getMainParents, getParentSets, type ParentSet } from '../../model/parents';
import type { Person } from '../../model/records';

/** For each person whose parents the user chose, the index into `getParentSets(person)`. */
export type ParentSetIndexes = ReadonlyMap<Person, number>;

/** Returns the parents that ancestor views follow: the chosen set, or else the main parents. */
export function getFollowedParents(person: Person, parentSetIndexes?: ParentSetIndexes): ParentSet {
  const index = parentSetIndexes?.get(person);
  const chosenSet = index === undefined ? undefined : getParentSets(person)[index];
  return chosenSet ?? getMainParents(person);
}
