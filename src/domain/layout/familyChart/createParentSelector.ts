import { getParentSets, type ParentSet } from '../../model/parents';
import type { Person } from '../../model/records';

/** Returns the parents to draw above `person`, or undefined if there are none. */
export type ParentSelector = (person: Person) => ParentSet | undefined;

/** `parentSetIndexes` holds indexes into `getParentSets(person)`. The default index is 0. */
export function createParentSelector(
  parentSetIndexes?: ReadonlyMap<Person, number>,
): ParentSelector {
  return (person) => getParentSets(person)[parentSetIndexes?.get(person) ?? 0];
}
