import type { Family, Pedigree, Person } from '../../model/records';
import { holdsForParent } from '../../model/relatives';
import type { ChunkedTask } from '../../task/ChunkedTask';

/** Bounds the number of path combinations in trees with much pedigree collapse. */
const MAX_PATHS_PER_ANCESTOR = 3;
const BATCH_SIZE = 1000;

/** A family without recorded parents stands for the unnamed parents of its children. */
export type Ancestor = Person | Family;

/** A linked list that descends from `ancestor` to one of the start people. */
export interface AncestorPath<Top extends Ancestor = Ancestor> {
  readonly ancestor: Top;
  readonly distance: number;
  /** The path to the ancestor's child; null at distance 0. */
  readonly childPath: AncestorPath<Person> | null;
  /** The type of the link between the ancestor and that child. */
  readonly pedigree: Pedigree;
}

export interface Ancestry {
  /** The start people and their ancestors, each with one path per child, shortest first. */
  readonly pathsByAncestor: ReadonlyMap<Ancestor, readonly AncestorPath[]>;
  /** Whether there are ancestors beyond `maxDistance`. */
  readonly isTruncated: boolean;
}

/** Whether a search continues to `ancestor`, who is `distance` generations above its start. */
export type AncestorFilter = (ancestor: Person, distance: number) => boolean;

export interface SearchLimits {
  readonly maxDistance: number;
  /** The default includes everyone. */
  readonly isIncluded?: AncestorFilter;
}

interface AncestryOptions extends SearchLimits {
  readonly isBloodOnly: boolean;
}

/** Searches the parent links breadth first from `startPeople`. */
export function* collectAncestry(
  startPeople: readonly Person[],
  { maxDistance, isIncluded, isBloodOnly }: AncestryOptions,
): ChunkedTask<Ancestry> {
  const queue = startPeople.map((ancestor): AncestorPath<Person> => ({
    ancestor,
    distance: 0,
    childPath: null,
    pedigree: 'birth',
  }));
  const pathsByAncestor = new Map<Ancestor, AncestorPath[]>(
    queue.map((path) => [path.ancestor, [path]]),
  );
  let isTruncated = false;

  function visitParent(
    ancestor: Ancestor,
    pedigree: Pedigree,
    childPath: AncestorPath<Person>,
  ): void {
    if (isBloodOnly && pedigree !== 'birth') return;
    const distance = childPath.distance + 1;
    if (isIncluded && ancestor.kind === 'person' && !isIncluded(ancestor, distance)) return;
    const knownPaths = pathsByAncestor.get(ancestor);
    if (distance > maxDistance) {
      isTruncated ||= !knownPaths;
    } else if (!knownPaths) {
      pathsByAncestor.set(ancestor, [{ ancestor, distance, childPath, pedigree }]);
      if (ancestor.kind === 'person') queue.push({ ancestor, distance, childPath, pedigree });
    } else if (knownPaths.length < MAX_PATHS_PER_ANCESTOR) {
      knownPaths.push({ ancestor, distance, childPath, pedigree });
    }
  }

  let visitedCount = 0;
  for (const path of queue) {
    for (const link of path.ancestor.familyAsChild) {
      const { family, husbandPedigree, wifePedigree } = link;
      if (holdsForParent(link, family.husband)) visitParent(family.husband, husbandPedigree, path);
      if (holdsForParent(link, family.wife)) visitParent(family.wife, wifePedigree, path);
      if (!family.husband && !family.wife) {
        visitParent(family, wifePedigree === 'birth' ? wifePedigree : husbandPedigree, path);
      }
    }
    if (++visitedCount % BATCH_SIZE === 0) yield path.distance / maxDistance;
  }
  return { pathsByAncestor, isTruncated };
}
