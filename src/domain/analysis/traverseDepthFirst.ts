import type { Person } from '../model/records';
import type { ChunkedTask } from '../task/ChunkedTask';

const STEPS_PER_YIELD = 1000;

interface StackFrame {
  readonly person: Person;
  /** Followed from the last to the first. */
  readonly neighbors: readonly Person[];
  remainingCount: number;
  readonly previous: StackFrame | null;
}

/** Visits each of `people` once, in post-order, with their neighbors and the root that led to them. */
export function* traverseDepthFirst(
  people: readonly Person[],
  getNeighbors: (person: Person) => readonly Person[],
  visitPerson: (person: Person, root: Person, neighbors: readonly Person[]) => void,
): ChunkedTask<void> {
  const isDiscovered = new Uint8Array(people.length);
  let discoveredCount = 0;
  let stepCount = 0;

  /** Returns the new top of the stack. */
  function pushIfUndiscovered(person: Person, top: StackFrame | null): StackFrame | null {
    if (isDiscovered[person.index]) return top;
    isDiscovered[person.index] = 1;
    discoveredCount += 1;
    const neighbors = getNeighbors(person);
    return { person, neighbors, remainingCount: neighbors.length, previous: top };
  }

  for (const root of people) {
    let frame = pushIfUndiscovered(root, null);
    while (frame) {
      const neighbor = frame.remainingCount > 0 && frame.neighbors[--frame.remainingCount];
      if (neighbor) {
        frame = pushIfUndiscovered(neighbor, frame);
      } else {
        visitPerson(frame.person, root, frame.neighbors);
        frame = frame.previous;
      }
      if (++stepCount % STEPS_PER_YIELD === 0) yield discoveredCount / people.length;
    }
  }
}
