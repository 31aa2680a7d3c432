import { combinePedigrees, type Relationship } from './Relationship';
import { getPreferredEvent, getBirthDate, getDeathDate } from '../../model/events';
import { isCertainlyBefore } from '../../model/isCertainlyBefore';
import type { Pedigree, Person, Sex } from '../../model/records';
import { getSpouseInFamily } from '../../model/relatives';

type KinshipTerm =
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

type TermTable = Partial<Record<KinshipTerm, KinshipTerm>>;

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

const STEP_TERMS: TermTable = { parent: 'stepparent', child: 'stepchild', sibling: 'stepsibling' };
const SPOUSE_OF_RELATIVE_TERMS: TermTable = {
  parent: 'stepparent',
  child: 'childInLaw',
  sibling: 'siblingInLaw',
};
const RELATIVE_OF_SPOUSE_TERMS: TermTable = {
  parent: 'parentInLaw',
  child: 'stepchild',
  sibling: 'siblingInLaw',
};

/**
 * Returns what the second person is to the first, as a chain that starts at the first person:
 * [cousin] for a cousin, [cousin, spouse] for a cousin's wife.
 */
export function getKinshipChain(relationship: Relationship): Kinship[] {
  const { first, second } = relationship;
  const lineKinship = getLineKinship(relationship);
  if (!first.spouse && !second.spouse) return [lineKinship];

  const chain = [
    first.spouse && getSpouseKinship(first.person, first.spouse),
    lineKinship.term === 'self' ? null : lineKinship,
    second.spouse && getSpouseKinship(second.spouse, second.person),
  ].filter((kinship) => kinship !== null);
  const singleTerm = wereContemporaries(first.person, second.person) && findSingleTerm(chain);
  return singleTerm ? [createKinship(singleTerm, second.person)] : chain;
}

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
function getLineKinship({ first, second, isHalf }: Relationship): Kinship {
  const pedigree = combinePedigrees([...first.line, ...second.line]);
  return getKinshipAtDistances(
    { firstDistance: first.line.length, secondDistance: second.line.length, pedigree, isHalf },
    second.spouse ?? second.person,
  );
}

/** Returns what `relative`, at `secondDistance` from a common ancestor, is to the other person. */
export function getKinshipAtDistances(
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

function getSpouseKinship(person: Person, spouse: Person): Kinship {
  const hasEnded = person.familyAsSpouse
    .filter((family) => getSpouseInFamily(person, family) === spouse)
    .every((family) => getPreferredEvent(family, 'DIV') ?? getPreferredEvent(family, 'ANUL'));
  return createKinship(hasEnded ? 'formerSpouse' : 'spouse', spouse);
}

/** Returns the in-law or step term that replaces a chain of two, if there is one. */
function findSingleTerm([head, tail, ...rest]: readonly Kinship[]): KinshipTerm | undefined {
  if (!head || !tail || rest.length > 0) return undefined;
  if (head.term === 'spouse') return RELATIVE_OF_SPOUSE_TERMS[tail.term];
  return tail.term === 'spouse' ? SPOUSE_OF_RELATIVE_TERMS[head.term] : undefined;
}

/** A father's first wife who died before his child was born is no stepmother of that child. */
function wereContemporaries(first: Person, second: Person): boolean {
  return (
    !isCertainlyBefore(getDeathDate(first), getBirthDate(second)) &&
    !isCertainlyBefore(getDeathDate(second), getBirthDate(first))
  );
}

function createKinship(term: KinshipTerm, { sex }: Person): Kinship {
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
