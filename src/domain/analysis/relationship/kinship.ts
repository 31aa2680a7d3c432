import { getPathPedigree, type Relationship } from './Relationship';
import type { Pedigree, Person, Sex } from '../../model/records';
import { getCoupleStatus } from '../../model/unions';
import { getSiblingKind } from '../person/findSiblings';

export type KinshipTerm =
  | 'self'
  | 'parent'
  | 'grandparent'
  | 'child'
  | 'grandchild'
  | 'sibling'
  | 'parentSibling'
  | 'grandparentSibling'
  | 'siblingChild'
  | 'siblingGrandchild'
  | 'cousin'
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

/** What one person is to another, as one noun with its modifiers. */
export interface Kinship {
  readonly term: KinshipTerm;
  readonly sex: Sex;
  readonly pedigree: Pedigree;
  readonly isHalf: boolean;
  /** The number of "great" prefixes. */
  readonly greatCount: number;
  /** 1 for a first cousin; 0 for other terms. */
  readonly cousinDegree: number;
  readonly cousinRemoval: number;
}

interface KinshipDistances extends Pick<Kinship, 'pedigree' | 'isHalf'> {
  readonly firstDistance: number;
  readonly secondDistance: number;
}

/**
 * Rows are the first person's distance to the common ancestor, columns the second person's.
 * Each generation beyond the table adds one "great". The missing cells are cousins.
 */
const TERMS_BY_DISTANCES: readonly (readonly KinshipTerm[])[] = [
  ['self', 'child', 'grandchild', 'grandchild'],
  ['parent', 'sibling', 'siblingChild', 'siblingGrandchild'],
  ['grandparent', 'parentSibling'],
  ['grandparent', 'grandparentSibling'],
];
const MAX_TABLE_DISTANCE = 3;
const GRANDPARENT_GENERATION_GAP = 2;

const STEP_TERMS: Partial<Record<KinshipTerm, KinshipTerm>> = {
  parent: 'stepparent',
  child: 'stepchild',
  sibling: 'stepsibling',
};

/** Whether the two closest relationships are the same cousinship through different couples. */
export function areDoubleCousins([closest, next]: readonly Relationship[]): boolean {
  if (!closest || !next || closest.isHalf || next.isHalf) return false;
  return (
    getLineKinship(closest).term === 'cousin' &&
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
function getKinshipAtDistances(
  { firstDistance, secondDistance, pedigree, isHalf }: KinshipDistances,
  relative: Person,
): Kinship {
  const row = TERMS_BY_DISTANCES[Math.min(firstDistance, MAX_TABLE_DISTANCE)];
  const term = row?.[Math.min(secondDistance, MAX_TABLE_DISTANCE)] ?? 'cousin';
  const stepTerm = pedigree === 'step' && STEP_TERMS[term];
  if (stepTerm) return createKinship(stepTerm, relative);

  const kinship = {
    ...createKinship(term, relative),
    pedigree,
    isHalf: isHalf && pedigree === 'birth',
  };
  const generationGap = Math.abs(firstDistance - secondDistance);
  if (term !== 'cousin') {
    return { ...kinship, greatCount: Math.max(generationGap - GRANDPARENT_GENERATION_GAP, 0) };
  }
  const cousinDegree = Math.min(firstDistance, secondDistance) - 1;
  return { ...kinship, cousinDegree, cousinRemoval: generationGap };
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

export function createKinship(term: KinshipTerm, { sex }: Person): Kinship {
  return {
    term,
    sex,
    pedigree: 'birth',
    isHalf: false,
    greatCount: 0,
    cousinDegree: 0,
    cousinRemoval: 0,
  };
}
