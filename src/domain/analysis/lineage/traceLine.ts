import { getFollowedParents, type ParentSetIndexes } from './getFollowedParents';
import { getSetLinks, type ParentSet } from '../../model/parents';
import { getWeakestPedigree } from '../../model/pedigrees';
import type { Pedigree, Person } from '../../model/records';
import type { ParentLink } from '../../model/relatives';
import type { ChunkedTask } from '../../task/ChunkedTask';

const BATCH_SIZE = 500;

export type LineRole = keyof ParentSet;

export interface LineStep {
  readonly person: Person;
  /** 0 for the person at whom the line starts. */
  readonly generation: number;
  /** The type of the link from the previous step; `birth` at generation 0. */
  readonly linkPedigree: Pedigree;
  /** The weakest type among the links up to this step. */
  readonly pathPedigree: Pedigree;
}

export interface AncestralLine {
  readonly role: LineRole;
  /** From the start person to the earliest ancestor. Nobody is in it twice. */
  readonly steps: readonly LineStep[];
  readonly earliestPerson: Person;
  /** The parent of `earliestPerson` if they are already in `steps`; null for an unknown parent. */
  readonly cycleParent: Person | null;
}

/** Follows only fathers or only mothers from `startPerson`, as far as the file goes. */
export function* traceLine(
  startPerson: Person,
  role: LineRole,
  parentSetIndexes?: ParentSetIndexes,
): ChunkedTask<AncestralLine> {
  const steps: LineStep[] = [];
  const visitedPeople = new Set<Person>();
  let step: LineStep = {
    person: startPerson,
    generation: 0,
    linkPedigree: 'birth',
    pathPedigree: 'birth',
  };
  for (;;) {
    steps.push(step);
    visitedPeople.add(step.person);
    const link = findParentLink(getFollowedParents(step.person, parentSetIndexes), role);
    if (!link || visitedPeople.has(link.parent)) {
      return { role, steps, earliestPerson: step.person, cycleParent: link?.parent ?? null };
    }
    step = {
      person: link.parent,
      generation: steps.length,
      linkPedigree: link.pedigree,
      pathPedigree: getWeakestPedigree([step.pathPedigree, link.pedigree]),
    };
    // The length of the line is unknown until its end.
    if (steps.length % BATCH_SIZE === 0) yield 0;
  }
}

/** A couple of one sex fills both positions of `parents`, so the sex outranks the position. */
function findParentLink(parents: ParentSet, role: LineRole): ParentLink | null {
  const sex = role === 'father' ? 'M' : 'F';
  const links = getSetLinks(parents).filter(({ parent }) => parent.sex === sex);
  const link = parents[role];
  const isOfUnknownSex = link?.parent.sex === 'U';
  return (
    links.find(({ pedigree }) => pedigree === 'birth') ?? links[0] ?? (isOfUnknownSex ? link : null)
  );
}
