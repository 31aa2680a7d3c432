import type { Person } from '../../model/records';
import { getBirthParents, getPedigreeToParent } from '../../model/relatives';
import { scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';

const STEPS_PER_YIELD = 1000;

/**
 * Returns the people who are their own ancestor by birth. They are the members of the strongly
 * connected components of the parent graph, which Kosaraju's algorithm finds in two traversals.
 */
export function* findAncestorCycles(people: readonly Person[]): ChunkedTask<Person[]> {
  const postOrder: Person[] = [];
  const upwardTraversal = traverseDepthFirst(people, getBirthParents, (person) =>
    postOrder.push(person),
  );
  yield* scaleProgress(upwardTraversal, 0, 0.5);

  const cycleMembers: Person[] = [];
  let previousRoot: Person | null = null;
  const downwardTraversal = traverseDepthFirst(
    postOrder.reverse(),
    getBirthChildren,
    (person, root) => {
      // Each root reaches exactly its own component, and is the last of it in post-order.
      const isAloneInComponent = person === root && root !== previousRoot;
      if (!isAloneInComponent || getBirthParents(person).includes(person))
        cycleMembers.push(person);
      previousRoot = root;
    },
  );
  yield* scaleProgress(downwardTraversal, 0.5, 1);
  return cycleMembers;
}

/** Visits each of `people` once, in post-order, with the root from which they were reached. */
function* traverseDepthFirst(
  people: readonly Person[],
  getNeighbors: (person: Person) => Person[],
  visitPerson: (person: Person, root: Person) => void,
): ChunkedTask<void> {
  const isDiscovered = new Uint8Array(people.length);
  const stack: { person: Person; remainingNeighbors: Person[] }[] = [];
  let discoveredCount = 0;
  let stepCount = 0;

  function discoverPerson(person: Person): void {
    if (isDiscovered[person.index]) return;
    isDiscovered[person.index] = 1;
    discoveredCount += 1;
    stack.push({ person, remainingNeighbors: getNeighbors(person) });
  }

  for (const root of people) {
    discoverPerson(root);
    for (let frame = stack.at(-1); frame; frame = stack.at(-1)) {
      const neighbor = frame.remainingNeighbors.pop();
      if (neighbor) {
        discoverPerson(neighbor);
      } else {
        stack.pop();
        visitPerson(frame.person, root);
      }
      if (++stepCount % STEPS_PER_YIELD === 0) yield discoveredCount / people.length;
    }
  }
}

function getBirthChildren(person: Person): Person[] {
  return person.familyAsSpouse
    .flatMap((family) => family.childLinks)
    .filter((link) => getPedigreeToParent(link, person) === 'birth')
    .map((link) => link.child);
}
