import type { Family, GedEvent, Person } from '../../model/records';

/** In the order of the rule ids, 1 to 8. */
export const QUALITY_RULES = [
  'deathBeforeBirth',
  'ageAtDeath',
  'youngParent',
  'oldMother',
  'birthAfterParentDeath',
  'earlyMarriage',
  'futureEvent',
  'missingName',
] as const;

export type QualityRule = (typeof QUALITY_RULES)[number];

/** `person` is the subject of the rule's title: the parent in rules 3 and 4, the child in rule 5. */
export type QualityIssue = { readonly person: Person } & (
  | { readonly rule: 'deathBeforeBirth' | 'ageAtDeath' | 'missingName' }
  | { readonly rule: 'youngParent' | 'oldMother'; readonly child: Person }
  | { readonly rule: 'birthAfterParentDeath'; readonly parent: Person }
  | { readonly rule: 'earlyMarriage'; readonly family: Family }
  | { readonly rule: 'futureEvent'; readonly event: GedEvent }
);
