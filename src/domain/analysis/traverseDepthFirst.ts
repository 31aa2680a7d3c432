import type { Person } from '../model/records';
import type { ChunkedTask } from '../task/ChunkedTask';

const STEPS_PER_YIELD = 1000;

/** Visits each of `people` once, in post-order, with the root from which they were reached. */
export function* traverseDepthFirst(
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
