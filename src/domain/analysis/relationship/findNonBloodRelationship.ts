import { collectAncestry, type Ancestry, type SearchLimits } from './collectAncestry';
import { isStepparent } from './isStepparent';
import { getSpouseKinship } from './kinship';
import { buildRelationship, findPathPairs } from './pathPairs';
import {
  combinePedigrees,
  countLinks,
  getPathPedigree,
  isBloodRelationship,
  type Relationship,
  type RelationshipSide,
} from './Relationship';
import { comparePedigrees } from '../../model/pedigrees';
import type { Person } from '../../model/records';
import { getBirthParents, getParentLinks, getParents, getSpouses } from '../../model/relatives';
import { scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';

/**
 * Returns the shortest link by marriage or adoption: a path over parent links of any type, with
 * at most one marriage at each end, or the marriage that makes two people stepsiblings.
 */
export function* findNonBloodRelationship(
  first: Person,
  second: Person,
  limits: SearchLimits,
): ChunkedTask<Relationship | null> {
  const firstAncestries = yield* scaleProgress(collectAncestries(first, limits), 0, 0.5);
  const secondAncestries = yield* scaleProgress(collectAncestries(second, limits), 0.5, 1);

  function* findShortest(
    firstAncestry: Ancestry,
    secondAncestry: Ancestry,
  ): ChunkedTask<Relationship | null> {
    let best: Relationship | null = null;
    for (const pair of yield* scaleProgress(findPathPairs(firstAncestry, secondAncestry), 1, 1)) {
      const linkCount = pair.firstPath.distance + pair.secondPath.distance;
      if (best && linkCount > best.first.line.length + best.second.line.length) break;
      const relationship = buildRelationship(first, second, pair);
      const isCandidate = relationship !== null && !restatesCloserLink(relationship);
      if (isCandidate && (!best || compareRelationships(relationship, best) < 0))
        best = relationship;
      yield 1;
    }
    return best;
  }

  const candidates: (Relationship | null)[] = [];
  for (const firstAncestry of firstAncestries) {
    for (const secondAncestry of secondAncestries) {
      candidates.push(yield* findShortest(firstAncestry, secondAncestry));
    }
  }
  const relationships = [...candidates, findStepsiblingRelationship(first, second)]
    .filter((relationship) => relationship !== null)
    .sort(compareRelationships);
  return relationships[0] ?? null;
}

/** Sorts the shorter path first, then the one over lasting marriages, then over stronger links. */
function compareRelationships(left: Relationship, right: Relationship): number {
  return (
    countLinks(left) - countLinks(right) ||
    countWeakUnions(left) - countWeakUnions(right) ||
    comparePedigrees(getPathPedigree(left), getPathPedigree(right))
  );
}

/** Counts the couples on the path who did not marry or whose marriage was dissolved. */
function countWeakUnions({ first, second }: Relationship): number {
  return [first, second].filter(
    ({ person, spouse }) => spouse !== null && getSpouseKinship(person, spouse).term !== 'spouse',
  ).length;
}

/** Returns the ancestry of `person` and the joint ancestry of their spouses. */
function* collectAncestries(person: Person, limits: SearchLimits): ChunkedTask<Ancestry[]> {
  const options = { ...limits, isBloodOnly: false };
  return [
    yield* scaleProgress(collectAncestry([person], options), 0, 0.5),
    yield* scaleProgress(collectAncestry(getSpouses(person), options), 0.5, 1),
  ];
}

/** True for a blood relationship, and for detours such as "wife of father" for a mother. */
function restatesCloserLink(relationship: Relationship): boolean {
  const { first, second } = relationship;
  return first.spouse || second.spouse
    ? isParentOfLine(first, second) || isParentOfLine(second, first)
    : isBloodRelationship(relationship) || doLinesAlsoMeetByBlood(relationship);
}

/** True for half-siblings who are also linked through the stepparent of one of them. */
function doLinesAlsoMeetByBlood({ first, second, commonAncestors }: Relationship): boolean {
  function getBloodAncestorsAbove({ line }: RelationshipSide): readonly Person[] {
    const child = line[line.length - 1];
    return child ? getBirthParents(child.person) : commonAncestors;
  }

  return (
    combinePedigrees([...first.line.slice(0, -1), ...second.line.slice(0, -1)]) === 'birth' &&
    haveCommonPerson(getBloodAncestorsAbove(first), getBloodAncestorsAbove(second))
  );
}

/** Whether `side.person` is married to the common ancestor and a parent of the same child. */
function isParentOfLine(side: RelationshipSide, { line }: RelationshipSide): boolean {
  const child = line[line.length - 1];
  if (!side.spouse || side.line.length > 0 || !child) return false;
  return getParents(child.person).includes(side.person);
}

function findStepsiblingRelationship(first: Person, second: Person): Relationship | null {
  const firstParents = getParents(first);
  if (haveCommonPerson(firstParents, getParents(second))) return null;
  const link = getParentLinks(second).find(({ parent: secondParent }) =>
    firstParents.some(
      (firstParent) =>
        isStepparent(secondParent, first, firstParent) &&
        isStepparent(firstParent, second, secondParent),
    ),
  );
  if (!link) return null;
  return {
    first: { person: first, spouse: null, line: [{ person: first, pedigree: 'step' }] },
    second: { person: second, spouse: null, line: [{ person: second, pedigree: link.pedigree }] },
    commonAncestors: [link.parent],
    isHalf: false,
  };
}

function haveCommonPerson(first: readonly Person[], second: readonly Person[]): boolean {
  return first.some((person) => second.includes(person));
}
