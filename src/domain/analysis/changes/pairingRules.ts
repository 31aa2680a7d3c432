import type { Person } from '../../model/records';
import type { PairingRule } from '../matching/findUniquePairs';
import {
  hasConflictingSex,
  hasContradiction,
  listEvidenceKeys,
  type FoldedName,
} from '../matching/Identity';
import type { OwnedIdentity } from '../matching/identityIndex';

export interface RecordIdentity extends OwnedIdentity<Person> {
  readonly children: readonly FoldedName[];
}

const hasCompatibleSex = (first: RecordIdentity, second: RecordIdentity): boolean =>
  !hasConflictingSex(first, second);
const isConsistent = (first: RecordIdentity, second: RecordIdentity): boolean =>
  !hasContradiction(first, second);

/** The same name and one date or relative, whatever else contradicts. */
const CORRECTED_FACT_RULE: PairingRule<RecordIdentity> = {
  listKeys: (person) =>
    [...listEvidenceKeys(person), ...listRelativeKeys(person)].map(
      (key) => `${person.nameKey}|${key}`,
    ),
  isMatch: hasCompatibleSex,
};

/** The same relative, and the same first name or birth date. */
const CORRECTED_NAME_RULE: PairingRule<RecordIdentity> = {
  listKeys(person) {
    const [firstName] = person.nameKey.split(' ');
    const birthKey = Number.isFinite(person.earliestBirthKey) && person.earliestBirthKey;
    const facts = [firstName, birthKey].filter(Boolean);
    return listRelativeKeys(person).flatMap((key) => facts.map((fact) => `${fact}|${key}`));
  },
  isMatch: isConsistent,
};

/** The same name alone. */
const ADDED_FACT_RULE: PairingRule<RecordIdentity> = {
  listKeys: (person) => (person.isPlaceholder ? [] : [person.nameKey]),
  isMatch: isConsistent,
};

export const EDIT_RULES = [CORRECTED_FACT_RULE, CORRECTED_NAME_RULE, ADDED_FACT_RULE];

/** Equal for people with equal names, sexes, dates and relatives. */
export function getSignature(person: RecordIdentity): string {
  const dateKeys = [
    person.earliestBirthKey,
    person.latestBirthKey,
    person.earliestDeathKey,
    person.latestDeathKey,
  ];
  return [person.nameKey, person.sex, ...dateKeys, ...listRelativeKeys(person).sort()].join('|');
}

function listRelativeKeys({ parents, spouses, children }: RecordIdentity): string[] {
  return [
    ...parents.map(({ nameKey }) => `parent:${nameKey}`),
    ...spouses.map(({ nameKey }) => `spouse:${nameKey}`),
    ...children.map(({ nameKey }) => `child:${nameKey}`),
  ];
}
