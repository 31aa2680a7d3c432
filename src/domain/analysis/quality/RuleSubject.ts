import { getBirthDate, getDeathDate } from '../../model/events';
import { hasYear, type GedDate } from '../../model/GedDate';
import type { Person } from '../../model/records';
import { getBirthParents } from '../../model/relatives';

interface PersonDates {
  readonly person: Person;
  readonly birthDate: GedDate | null;
  readonly deathDate: GedDate | null;
}

/** A person with the dates that several rules need, looked up once. */
export interface RuleSubject extends PersonDates {
  /** The birth parents; empty when the person has no birth year to compare with theirs. */
  readonly parents: readonly PersonDates[];
}

/** `checkedParents` limits the rules to some of the birth parents. */
export function createRuleSubject(
  person: Person,
  checkedParents?: readonly PersonDates[],
): RuleSubject {
  const { birthDate, deathDate } = getPersonDates(person);
  const parents = hasYear(birthDate)
    ? (checkedParents ?? getBirthParents(person).map(getPersonDates))
    : [];
  return { person, birthDate, deathDate, parents };
}

function getPersonDates(person: Person): PersonDates {
  return { person, birthDate: getBirthDate(person), deathDate: getDeathDate(person) };
}
