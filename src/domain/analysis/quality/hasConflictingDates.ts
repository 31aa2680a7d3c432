import { QUALITY_RULES } from './qualityRules';
import { createRuleSubject, type RuleSubject } from './RuleSubject';
import { getEventDate, getMarriageDate, getPreferredEvent } from '../../model/events';
import type { GedDate } from '../../model/GedDate';
import { isCertainlyBefore } from '../../model/isCertainlyBefore';
import type { Person } from '../../model/records';
import { getBirthChildren } from '../../model/relatives';

const PARENT_RULES = QUALITY_RULES.filter(({ name }) =>
  ['youngParent', 'oldMother', 'birthAfterParentDeath'].includes(name),
);

/**
 * Returns whether the birth or death date of `person` is impossible beside their own baptism,
 * marriage or burial, or beside the dates of a parent or child. One of the two is then mistyped.
 */
export function hasConflictingDates(person: Person): boolean {
  const subject = createRuleSubject(person);
  const { birthDate, deathDate } = subject;
  const getDate = (type: string): GedDate | null => getEventDate(getPreferredEvent(person, type));
  const isBeforeBirth = (date: GedDate | null): boolean => isCertainlyBefore(date, birthDate);
  return (
    isBeforeBirth(getDate('CHR')) ||
    isBeforeBirth(getDate('BAPM')) ||
    person.familyAsSpouse.some((family) => isBeforeBirth(getMarriageDate(family))) ||
    isCertainlyBefore(getDate('BURI'), deathDate) ||
    hasParentIssue(subject) ||
    getBirthChildren(person).some((child) => hasParentIssue(createRuleSubject(child, [subject])))
  );
}

function hasParentIssue(subject: RuleSubject): boolean {
  let hasIssue = false;
  // These rules do not read today's key.
  for (const rule of PARENT_RULES) rule.checkSubject(subject, () => (hasIssue = true), 0);
  return hasIssue;
}
