import { isStepparent } from './isStepparent';
import {
  createKinship,
  getLineKinship,
  getSpouseKinship,
  type FixedTerm,
  type Kinship,
  type KinshipTerm,
} from './kinship';
import type { Relationship } from './Relationship';
import { getBirthDate, getDeathDate } from '../../model/events';
import { isCertainlyBefore } from '../../model/isCertainlyBefore';
import type { Person } from '../../model/records';

type TermTable = Partial<Record<KinshipTerm, FixedTerm>>;

const SPOUSE_OF_RELATIVE_TERMS: TermTable = { child: 'childInLaw', sibling: 'siblingInLaw' };
const RELATIVE_OF_SPOUSE_TERMS: TermTable = { parent: 'parentInLaw', sibling: 'siblingInLaw' };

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
  const hasSingleTerm = chain.length === 2 && wereContemporaries(first.person, second.person);
  const term = hasSingleTerm && (findStepTerm(relationship, lineKinship) ?? findInLawTerm(chain));
  return term ? [createKinship(term, second.person)] : chain;
}

function findStepTerm({ first, second }: Relationship, { term }: Kinship): FixedTerm | null {
  if (term === 'parent' && second.spouse) {
    return isStepparent(second.person, first.person, second.spouse) ? 'stepparent' : null;
  }
  if (term === 'child' && first.spouse) {
    return isStepparent(first.person, second.person, first.spouse) ? 'stepchild' : null;
  }
  return null;
}

/** Only a marriage that was not dissolved gives in-laws. */
function findInLawTerm([head, tail]: readonly Kinship[]): FixedTerm | undefined {
  if (!head || !tail) return undefined;
  if (head.term === 'spouse') return RELATIVE_OF_SPOUSE_TERMS[tail.term];
  return tail.term === 'spouse' ? SPOUSE_OF_RELATIVE_TERMS[head.term] : undefined;
}

/** A wife's mother who died before the husband's birth is not called his mother-in-law. */
function wereContemporaries(first: Person, second: Person): boolean {
  return (
    !isCertainlyBefore(getDeathDate(first), getBirthDate(second)) &&
    !isCertainlyBefore(getDeathDate(second), getBirthDate(first))
  );
}
