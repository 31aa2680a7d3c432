import {
  compareEventDates,
  compareRelatives,
  haveSameRelative,
  type Agreement,
  type DateAgreement,
} from './compareFacts';
import type { Contradiction, DuplicatePair, Evidence } from './DuplicatePair';
import type { PersonProfile } from './PersonProfile';
import type { GroupMatch } from './scanGroups';
import { isCertainlyBefore } from '../../model/isCertainlyBefore';

const EVIDENCE_POINTS: Readonly<Record<Evidence, number>> = {
  birthDate: 30,
  deathDate: 30,
  spouse: 20,
  deathYear: 18,
  parents: 15,
  birthYear: 12,
  rareName: 10,
  child: 8,
  parent: 7,
  birthPlace: 6,
  deathPlace: 6,
  closeBirthYear: 5,
  closeDeathYear: 5,
};

/** Deducted when two full dates of birth, or of death, differ. */
const OTHER_DAY_PENALTY = 10;
const MAX_RARE_NAME_FREQUENCY = 2;
const MAX_ERA_YEAR_DIFFERENCE = 150;

interface Comparison {
  readonly first: PersonProfile;
  readonly second: PersonProfile;
  readonly birth: DateAgreement;
  readonly death: DateAgreement;
  readonly father: Agreement;
  readonly mother: Agreement;
}

/** Weighs what the file says for and against two candidates being one person. */
export function assessPair(
  first: PersonProfile,
  second: PersonProfile,
  match: GroupMatch,
): DuplicatePair {
  const comparison: Comparison = {
    first,
    second,
    birth: compareEventDates(first.birthDate, second.birthDate),
    death: compareEventDates(first.deathDate, second.deathDate),
    father: compareRelatives(first.father, second.father),
    mother: compareRelatives(first.mother, second.mother),
  };
  const evidence = collectEvidence(comparison, match);
  let score = Math.round(match.nameSimilarity * 100);
  for (const kind of evidence) score += EVIDENCE_POINTS[kind];
  if (comparison.birth === 'otherDay') score -= OTHER_DAY_PENALTY;
  if (comparison.death === 'otherDay') score -= OTHER_DAY_PENALTY;
  return {
    first: first.person,
    second: second.person,
    nameSimilarity: match.nameSimilarity,
    score,
    evidence,
    contradiction: findContradiction(comparison),
  };
}

function collectEvidence(
  { first, second, birth, death, father, mother }: Comparison,
  { nameSimilarity, nameFrequency }: GroupMatch,
): Evidence[] {
  const evidence: Evidence[] = [];
  if (birth === 'sameDay') evidence.push('birthDate');
  if (death === 'sameDay') evidence.push('deathDate');
  if (haveSameRelative(first.spouses, second.spouses)) evidence.push('spouse');
  if (death === 'sameYear') evidence.push('deathYear');
  if (birth === 'sameYear') evidence.push('birthYear');
  if (father === 'same' || mother === 'same')
    evidence.push(father === mother ? 'parents' : 'parent');
  if (haveSameRelative(first.children, second.children)) evidence.push('child');
  if (first.birthPlace && first.birthPlace === second.birthPlace) evidence.push('birthPlace');
  if (first.deathPlace && first.deathPlace === second.deathPlace) evidence.push('deathPlace');
  if (nameSimilarity === 1 && nameFrequency <= MAX_RARE_NAME_FREQUENCY) evidence.push('rareName');
  if (birth === 'close') evidence.push('closeBirthYear');
  if (death === 'close') evidence.push('closeDeathYear');
  return evidence;
}

function findContradiction({
  first,
  second,
  birth,
  death,
  father,
  mother,
}: Comparison): Contradiction | null {
  if (first.parents.includes(second.person) || second.parents.includes(first.person))
    return 'parentAndChild';
  if (first.spouses.some((spouse) => spouse.person === second.person)) return 'spouses';
  if (liveInDifferentEras(first, second)) return 'distantEras';
  if (
    isCertainlyBefore(first.deathDate, second.birthDate) ||
    isCertainlyBefore(second.deathDate, first.birthDate)
  )
    return 'deathBeforeBirth';
  if (death === 'distant') return 'distantDeaths';
  if (areDistinctSiblings(first, second, birth)) return 'siblings';
  // One matching parent outweighs the other, who may be recorded under a married name.
  if (father === 'same' || mother === 'same') return null;
  return father === 'different' || mother === 'different' ? 'differentParents' : null;
}

/** Siblings share their surname, so without given names their equal names mean nothing. */
function areDistinctSiblings(
  first: PersonProfile,
  second: PersonProfile,
  birth: DateAgreement,
): boolean {
  if (!first.parentFamily || first.parentFamily !== second.parentFamily) return false;
  return birth === 'otherDay' || (!first.person.givenName && !second.person.givenName);
}

function liveInDifferentEras(first: PersonProfile, second: PersonProfile): boolean {
  if (first.eraYear === null || second.eraYear === null) return false;
  return Math.abs(first.eraYear - second.eraYear) > MAX_ERA_YEAR_DIFFERENCE;
}
