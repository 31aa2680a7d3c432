import type { Pedigree, Person } from '../../model/records';
import { getPedigreeToParent } from '../../model/relatives';
import type { ChunkedTask } from '../../task/ChunkedTask';

const BATCH_SIZE = 500;

/** Birth and adoption make a descendant. A stepchild or foster child is none. */
export function isDescentPedigree(pedigree: Pedigree): boolean {
  return pedigree === 'birth' || pedigree === 'adopted';
}

export function forEachDescentChild(parent: Person, visitChild: (child: Person) => void): void {
  for (const family of parent.familyAsSpouse) {
    for (const link of family.childLinks) {
      if (isDescentPedigree(getPedigreeToParent(link, parent))) visitChild(link.child);
    }
  }
}

/** Counts the different people who descend from `ancestor`, who is not among them in a cycle. */
export function* countDescendants(ancestor: Person): ChunkedTask<number> {
  // Iterating a set also visits the members that are added meanwhile.
  const people = new Set([ancestor]);
  let visitedCount = 0;
  for (const parent of people) {
    forEachDescentChild(parent, (child) => people.add(child));
    // The total is unknown until the end.
    if (++visitedCount % BATCH_SIZE === 0) yield 0;
  }
  return people.size - 1;
}
