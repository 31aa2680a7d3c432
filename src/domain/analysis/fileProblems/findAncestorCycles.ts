import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import { getBirthChildren, getBirthParents } from '../../model/relatives';
import { scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { ancestorOrderIndex } from '../ancestorOrderIndex';
import { traverseDepthFirst } from '../traverseDepthFirst';

/**
 * Returns the people who are their own ancestor by birth. They are the members of the strongly
 * connected components of the parent graph, which Kosaraju's algorithm finds in two traversals.
 */
export function* findAncestorCycles(tree: FamilyTree): ChunkedTask<Person[]> {
  const { ancestorsFirst, hasCycle } = yield* scaleProgress(ancestorOrderIndex.load(tree), 0, 0.7);
  if (!hasCycle) return [];

  const cycleMembers: Person[] = [];
  let previousRoot: Person | null = null;
  const downwardTraversal = traverseDepthFirst(
    ancestorsFirst.slice().reverse(),
    getBirthChildren,
    (person, root) => {
      // Each root reaches exactly its own component, and is the last of it in post-order.
      const isAloneInComponent = person === root && root !== previousRoot;
      if (!isAloneInComponent || getBirthParents(person).includes(person))
        cycleMembers.push(person);
      previousRoot = root;
    },
  );
  yield* scaleProgress(downwardTraversal, 0.7, 1);
  return cycleMembers;
}
