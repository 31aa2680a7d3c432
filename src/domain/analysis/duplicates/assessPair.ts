import {
  compareEventDates,
  compareRelatives,
  haveSameRelative,
  type Agreement,
  type DateAgreement,
} from './compareFacts';
import type { Contradiction, DuplicatePair, MatchingFact } from './DuplicatePair';
import type { PersonProfile } from './PersonProfile';
import type { GroupMatch } from './scanGroups';
import { isCertainlyBefore } from '../../model/isCertainlyBefore';

const FACT_POINTS: Readonly<Record<MatchingFact, number>> = {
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

/** Scores the recorded facts for and against two candidates being one person. */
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
  const matchingFacts = collectMatchingFacts(comparison, match);
  let score = Math.round(match.nameSimilarity * 100);
  for (const kind of matchingFacts) score += FACT_POINTS[kind];
  if (comparison.birth === 'otherDay') score -= OTHER_DAY_PENALTY;
  if (comparison.death === 'otherDay') score -= OTHER_DAY_PENALTY;
  return {
    first: first.person,
    second: second.person,
    nameSimilarity: match.nameSimilarity,
    score,
    matchingFacts,
    contradiction: findContradiction(comparison),
  };
}

function collectMatchingFacts(
  { first, second, birth, death, father, mother }: Comparison,
  { nameSimilarity, nameFrequency }: GroupMatch,
): MatchingFact[] {
  const matchingFacts: MatchingFact[] = [];
  if (birth === 'sameDay') matchingFacts.push('birthDate');
  if (death === 'sameDay') matchingFacts.push('deathDate');
  if (haveSameRelative(first.spouses, second.spouses)) matchingFacts.push('spouse');
  if (death === 'sameYear') matchingFacts.push('deathYear');
  if (birth === 'sameYear') matchingFacts.push('birthYear');
  if (father === 'same' || mother === 'same')
    matchingFacts.push(father === mother ? 'parents' : 'parent');
  if (haveSameRelative(first.children, second.children)) matchingFacts.push('child');
  if (first.birthPlace && first.birthPlace === second.birthPlace) matchingFacts.push('birthPlace');
  if (first.deathPlace && first.deathPlace === second.deathPlace) matchingFacts.push('deathPlace');
  if (nameSimilarity === 1 && nameFrequency <= MAX_RARE_NAME_FREQUENCY)
    matchingFacts.push('rareName');
  if (birth === 'close') matchingFacts.push('closeBirthYear');
  if (death === 'close') matchingFacts.push('closeDeathYear');
  return matchingFacts;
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
  if (haveDifferentNumerals(first, second)) return 'differentGenerations';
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

function haveDifferentNumerals(first: PersonProfile, second: PersonProfile): boolean {
  if (first.generationNumeral === null || second.generationNumeral === null) return false;
  return first.generationNumeral !== second.generationNumeral;
}

function liveInDifferentEras(first: PersonProfile, second: PersonProfile): boolean {
  if (first.eraYear === null || second.eraYear === null) return false;
  return Math.abs(first.eraYear - second.eraYear) > MAX_ERA_YEAR_DIFFERENCE;
}
