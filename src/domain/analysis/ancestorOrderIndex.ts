import { traverseDepthFirst } from './traverseDepthFirst';
import type { FamilyTree } from '../model/FamilyTree';
import type { Person } from '../model/records';
import { getBirthParents } from '../model/relatives';
import type { ChunkedTask } from '../task/ChunkedTask';
import { defineTreeIndex } from '../task/TreeIndex';

interface AncestorOrder {
  /** Everyone, each after their birth parents, except where a link closes a cycle. */
  readonly ancestorsFirst: readonly Person[];
  /** Whether anyone is their own ancestor by birth. */
  readonly hasCycle: boolean;
}

export const ancestorOrderIndex = defineTreeIndex(buildAncestorOrder);

function* buildAncestorOrder({ people }: FamilyTree): ChunkedTask<AncestorOrder> {
  const ancestorsFirst: Person[] = [];
  const isListed = new Uint8Array(people.length);
  let hasCycle = false;
  yield* traverseDepthFirst(people, getBirthParents, (person, _root, parents) => {
    for (const parent of parents) hasCycle ||= !isListed[parent.index];
    isListed[person.index] = 1;
    ancestorsFirst.push(person);
  });
  return { ancestorsFirst, hasCycle };
}
