import { getMainParents, getSetLinks } from '../../model/parents';
import type { Person } from '../../model/records';
import { isBirthLink } from '../../model/relatives';
import type { ChunkedTask } from '../../task/ChunkedTask';

const BATCH_SIZE = 2000;

type RelativeVisitor = (person: Person, visitRelative: (relative: Person) => void) => void;

/** Returns, at `Person.index`, the fewest generations from `root`; 0 for `root` and for others. */
export function* measureGenerations(
  personCount: number,
  root: Person,
  forEachRelative: RelativeVisitor,
): ChunkedTask<Int32Array> {
  const generations = new Int32Array(personCount);
  const queue = [root];
  let nextGeneration = 1;

  function visitRelative(relative: Person): void {
    if (generations[relative.index] !== 0 || relative === root) return;
    generations[relative.index] = nextGeneration;
    queue.push(relative);
  }

  let visitedCount = 0;
  for (const person of queue) {
    nextGeneration = (generations[person.index] ?? 0) + 1;
    forEachRelative(person, visitRelative);
    if (++visitedCount % BATCH_SIZE === 0) yield visitedCount / personCount;
  }
  return generations;
}

/** Visits every birth parent, and the other parents whom the ancestor views follow. */
export function forEachLineParent(person: Person, visitParent: (parent: Person) => void): void {
  for (const { family, husbandPedigree, wifePedigree } of person.familyAsChild) {
    if (family.husband && husbandPedigree === 'birth') visitParent(family.husband);
    if (family.wife && wifePedigree === 'birth') visitParent(family.wife);
  }
  if (person.familyAsChild.every(isBirthLink)) return;
  for (const { parent } of getSetLinks(getMainParents(person))) visitParent(parent);
}
