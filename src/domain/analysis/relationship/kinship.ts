import { getPathPedigree, type Relationship } from './Relationship';
import type { Pedigree, Person, Sex } from '../../model/records';
import { getCoupleStatus } from '../../model/unions';
import { getSiblingKind } from '../person/findSiblings';

/** A kinship that a language names from the distances to the common ancestor. */
export type LineTerm =
  | 'parent'
  /** A grandparent, or further up. */
  | 'ancestor'
  | 'child'
  /** A grandchild, or further down. */
  | 'descendant'
  | 'sibling'
  /** A cousin of the same generation. */
  | 'cousin'
  /** An ancestor's sibling or cousin. */
  | 'olderCollateral'
  /** A sibling's or a cousin's descendant. */
  | 'youngerCollateral';

/** A kinship whose name depends only on the sex. */
export type FixedTerm =
  | 'self'
  | 'spouse'
  | 'formerSpouse'
  | 'partner'
  | 'formerPartner'
  | 'parentInLaw'
  | 'childInLaw'
  | 'siblingInLaw'
  | 'stepparent'
  | 'stepchild'
  | 'stepsibling';

export type KinshipTerm = LineTerm | FixedTerm;

interface KinshipPath {
  /** The first person's distance to the common ancestor, in generations. */
  readonly firstDistance: number;
  readonly secondDistance: number;
  /** The weakest link type on the path. */
  readonly pedigree: Pedigree;
  readonly isHalf: boolean;
}

export interface LineKinship extends KinshipPath {
  readonly term: LineTerm;
  readonly sex: Sex;
}

interface FixedKinship {
  readonly term: FixedTerm;
  readonly sex: Sex;
}

/** What a second person, of `sex`, is to a first person, independent of any language. */
export type Kinship = LineKinship | FixedKinship;

const STEP_TERMS: Partial<Record<LineTerm, FixedTerm>> = {
  parent: 'stepparent',
  child: 'stepchild',
  sibling: 'stepsibling',
};

export function isLineKinship(kinship: Kinship): kinship is LineKinship {
  return 'firstDistance' in kinship;
}

/** Returns the number of generations between the two people. */
export function getGenerationGap({ firstDistance, secondDistance }: KinshipPath): number {
  return Math.abs(firstDistance - secondDistance);
}

/** Returns the shorter distance: 0 in a direct line, 1 for an uncle, 2 for a first cousin. */
export function getCollateralDegree({ firstDistance, secondDistance }: KinshipPath): number {
  return Math.min(firstDistance, secondDistance);
}

/** Whether the two closest relationships are the same cousinship through different couples. */
export function areDoubleCousins([closest, next]: readonly Relationship[]): boolean {
  if (!closest || !next || closest.isHalf || next.isHalf) return false;
  const kinship = getLineKinship(closest);
  return (
    isLineKinship(kinship) &&
    getCollateralDegree(kinship) > 1 &&
    closest.first.line.length === next.first.line.length &&
    closest.second.line.length === next.second.line.length
  );
}

/** Returns the kinship between the two people at whom the lines start. */
export function getLineKinship(relationship: Relationship): Kinship {
  const { first, second, isHalf } = relationship;
  const pedigree = getPathPedigree(relationship);
  return getKinshipAtDistances(
    { firstDistance: first.line.length, secondDistance: second.line.length, pedigree, isHalf },
    second.spouse ?? second.person,
  );
}

/** Returns what `relative`, at `secondDistance` from a common ancestor, is to the other person. */
function getKinshipAtDistances(path: KinshipPath, relative: Person): Kinship {
  if (path.firstDistance === 0 && path.secondDistance === 0) return createKinship('self', relative);
  const term = getLineTerm(path);
  const stepTerm = path.pedigree === 'step' && STEP_TERMS[term];
  if (stepTerm) return createKinship(stepTerm, relative);
  return { ...path, term, sex: relative.sex, isHalf: path.isHalf && path.pedigree === 'birth' };
}

function getLineTerm({ firstDistance, secondDistance }: KinshipPath): LineTerm {
  if (secondDistance === 0) return firstDistance === 1 ? 'parent' : 'ancestor';
  if (firstDistance === 0) return secondDistance === 1 ? 'child' : 'descendant';
  if (firstDistance === secondDistance) return firstDistance === 1 ? 'sibling' : 'cousin';
  return firstDistance > secondDistance ? 'olderCollateral' : 'youngerCollateral';
}

/** `sibling` is one of `findSiblings(person)`. */
export function getSiblingKinship(person: Person, sibling: Person): Kinship {
  const kind = getSiblingKind(person, sibling);
  const isHalf = kind === 'half';
  return getKinshipAtDistances(
    { firstDistance: 1, secondDistance: 1, pedigree: isHalf ? 'birth' : kind, isHalf },
    sibling,
  );
}

/** Returns the kinship of a direct ancestor or descendant, `linkCount` generations away. */
export function getLinealKinship(
  relative: Person,
  direction: 'parent' | 'child',
  pedigree: Pedigree,
  linkCount = 1,
): Kinship {
  const [firstDistance, secondDistance] = direction === 'parent' ? [linkCount, 0] : [0, linkCount];
  return getKinshipAtDistances(
    { firstDistance, secondDistance, pedigree, isHalf: false },
    relative,
  );
}

/** Returns what `spouse` is to `person`: a spouse or a partner, present or former. */
export function getSpouseKinship(person: Person, spouse: Person): Kinship {
  const { isMarriage, hasEnded } = getCoupleStatus(person, spouse);
  if (isMarriage) return createKinship(hasEnded ? 'formerSpouse' : 'spouse', spouse);
  return createKinship(hasEnded ? 'formerPartner' : 'partner', spouse);
}

export function createKinship(term: FixedTerm, { sex }: Person): Kinship {
  return { term, sex };
}
