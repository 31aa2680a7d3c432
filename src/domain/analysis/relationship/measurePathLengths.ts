import type { Ancestor } from './collectAncestry';
import { MAX_GENERATION_COUNT } from './findBloodRelationships';
import type { ChildLink, Person } from '../../model/records';
import { getPedigreeToParent } from '../../model/relatives';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';

/** Longer than any path, which has two lines of `MAX_GENERATION_COUNT` and two marriages. */
export const NO_PATH_LENGTH = 255;

/** The number of links from the home person to `ancestor`, from whom the path goes on downward. */
export interface PathStart {
  readonly ancestor: Ancestor;
  readonly length: number;
}

/** Returns the length of the shortest path to a person, or `NO_PATH_LENGTH`. */
export type GetPathLength = (person: Person) => number;

/**
 * Extends `starts` down to their descendants, one generation at a time. A person is visited again
 * only over a shorter path, so the result is exact although each path has a generation limit.
 */
export function* measurePathLengths(
  personCount: number,
  starts: readonly PathStart[],
  isBloodOnly: boolean,
): ChunkedTask<GetPathLength> {
  const lengths = new Uint8Array(personCount).fill(NO_PATH_LENGTH);
  let nextStarts: PathStart[] = [];

  function visitAncestor(ancestor: Ancestor, length: number): void {
    if (ancestor.kind === 'person') {
      if (length >= (lengths[ancestor.index] ?? 0)) return;
      lengths[ancestor.index] = length;
      if (ancestor.familyAsSpouse.length === 0) return;
    }
    nextStarts.push({ ancestor, length });
  }

  function visitChildren({ ancestor, length }: PathStart): void {
    const families = ancestor.kind === 'person' ? ancestor.familyAsSpouse : [ancestor];
    for (const family of families) {
      for (const link of family.childLinks) {
        if (link.disprovenParent === ancestor) continue;
        if (!isBloodOnly || isBloodLink(link, ancestor)) visitAncestor(link.child, length + 1);
      }
    }
  }

  const seeding = forEachInBatches(starts, (start) => visitAncestor(start.ancestor, start.length));
  yield* scaleProgress(seeding, 0, 0);
  for (let generation = 0; generation < MAX_GENERATION_COUNT; generation++) {
    const currentStarts = nextStarts;
    nextStarts = [];
    yield* scaleProgress(
      forEachInBatches(currentStarts, visitChildren),
      generation / MAX_GENERATION_COUNT,
      (generation + 1) / MAX_GENERATION_COUNT,
    );
  }
  return (person) => lengths[person.index] ?? NO_PATH_LENGTH;
}

function isBloodLink(link: ChildLink, ancestor: Ancestor): boolean {
  if (ancestor.kind === 'person') return getPedigreeToParent(link, ancestor) === 'birth';
  return link.husbandPedigree === 'birth' || link.wifePedigree === 'birth';
}
