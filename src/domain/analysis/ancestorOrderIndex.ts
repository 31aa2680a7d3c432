import { traverseDepthFirst } from './traverseDepthFirst';
import type { FamilyTree } from '../model/FamilyTree';
import type { Person } from '../model/records';
import { getBirthParents } from '../model/relatives';
import type { ChunkedTask } from '../task/ChunkedTask';
import { defineTreeIndex } from '../task/TreeIndex';

interface AncestorOrder {
  /** Everyone, each after their birth parents, except where a link closes a cycle. */
  readonly ancestorsFirst: readonly Person[];
  /** Holds for at least one link of every ancestor cycle, and for no other link. */
  readonly closesCycle: (child: Person, birthParent: Person) => boolean;
}

export const ancestorOrderIndex = defineTreeIndex(buildAncestorOrder);

function* buildAncestorOrder({ people }: FamilyTree): ChunkedTask<AncestorOrder> {
  const ancestorsFirst: Person[] = [];
  const ranks = new Uint32Array(people.length);
  yield* traverseDepthFirst(people, getBirthParents, (person) => {
    ranks[person.index] = ancestorsFirst.length;
    ancestorsFirst.push(person);
  });
  return {
    ancestorsFirst,
    closesCycle: (child, birthParent) =>
      (ranks[birthParent.index] ?? 0) >= (ranks[child.index] ?? 0),
  };
}
