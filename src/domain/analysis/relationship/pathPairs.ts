import type { AncestorPath, Ancestry } from './collectAncestry';
import type { LineMember, Relationship, RelationshipSide } from './Relationship';
import type { Person } from '../../model/records';
import { getParentLinks } from '../../model/relatives';
import { getBloodSiblingKind } from '../../model/siblings';
import { forEachInBatches, type ChunkedTask } from '../../task/ChunkedTask';

const COUPLE_SIZE = 2;

/** Two paths that end at the same ancestor. */
export interface PathPair {
  readonly firstPath: AncestorPath;
  readonly secondPath: AncestorPath;
}

/** Returns the pairs that reach a common ancestor through different children, shortest first. */
export function* findPathPairs(first: Ancestry, second: Ancestry): ChunkedTask<PathPair[]> {
  const pairsByLength: PathPair[][] = [];
  yield* forEachInBatches([...first.pathsByAncestor.keys()], (ancestor) => {
    second.pathsByAncestor.get(ancestor)?.forEach((secondPath) => {
      first.pathsByAncestor.get(ancestor)?.forEach((firstPath) => {
        const child = firstPath.childPath?.ancestor;
        if (child && child === secondPath.childPath?.ancestor) return;
        const length = firstPath.distance + secondPath.distance;
        (pairsByLength[length] ??= []).push({ firstPath, secondPath });
      });
    });
  });
  return pairsByLength.flat();
}

/**
 * Returns the relationship along `pair`, whose paths start at the two people or at their spouses.
 * Returns null when somebody is on it twice, since a shorter relationship then implies it.
 */
export function buildRelationship(
  firstPerson: Person,
  secondPerson: Person,
  { firstPath, secondPath }: PathPair,
): Relationship | null {
  const first = buildSide(firstPerson, firstPath);
  const second = buildSide(secondPerson, secondPath);
  const { ancestor } = firstPath;
  const sidePeople = [...listSidePeople(first), ...listSidePeople(second)];
  const pathMembers = [ancestor, ...sidePeople];
  if (new Set(pathMembers).size < pathMembers.length) return null;

  const firstChild = first.line[first.line.length - 1];
  const secondChild = second.line[second.line.length - 1];
  if (!firstChild || !secondChild) {
    const commonAncestors = ancestor.kind === 'person' ? [ancestor] : [];
    return { first, second, commonAncestors, isHalf: false };
  }
  const secondParents = getParentsOnLine(secondChild);
  const commonAncestors = getParentsOnLine(firstChild)
    .filter((parent) => secondParents.includes(parent) && !sidePeople.includes(parent))
    .slice(0, COUPLE_SIZE);
  const isHalf = getBloodSiblingKind(firstChild.person, secondChild.person) === 'half';
  return { first, second, commonAncestors, isHalf };
}

function buildSide(person: Person, topPath: AncestorPath): RelationshipSide {
  const line: LineMember[] = [];
  let path = topPath;
  while (path.childPath) {
    line.push({ person: path.childPath.ancestor, pedigree: path.pedigree });
    path = path.childPath;
  }
  const spouse = path.ancestor.kind === 'person' && path.ancestor !== person ? path.ancestor : null;
  return { person, spouse, line: line.reverse() };
}

function listSidePeople({ person, spouse, line }: RelationshipSide): Person[] {
  const linePeople = line.map((member) => member.person);
  return spouse ? [person, ...linePeople] : linePeople;
}

function getParentsOnLine({ person, pedigree }: LineMember): Person[] {
  const links = getParentLinks(person).filter((link) => link.pedigree === pedigree);
  return [...new Set(links.map((link) => link.parent))];
}
