import type { Family, GedEvent, Person } from '../../model/records';

/** `person` is the subject of the rule's title: the parent in rules 3 and 4, the child in rule 5. */
export type QualityIssue = { readonly person: Person } & (
  | { readonly rule: 'deathBeforeBirth' | 'ageAtDeath' | 'missingName' }
  | { readonly rule: 'youngParent' | 'oldMother'; readonly child: Person }
  | { readonly rule: 'birthAfterParentDeath'; readonly parent: Person }
  | { readonly rule: 'earlyMarriage'; readonly family: Family }
  | { readonly rule: 'futureEvent'; readonly event: GedEvent }
);

export type QualityRuleName = QualityIssue['rule'];
