import type { QualityIssue, QualityRuleName } from './QualityIssue';
import { QUALITY_RULES } from './qualityRules';
import { createRuleSubject } from './RuleSubject';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import { forEachInBatches, type ChunkedTask } from '../../task/ChunkedTask';
import { defineKeyedTreeIndex } from '../../task/TreeIndex';

const PERSON_BATCH_SIZE = 100;

export interface RuleResult {
  readonly rule: QualityRuleName;
  /** From 1 to 8. */
  readonly ruleId: number;
  readonly issues: readonly QualityIssue[];
}

export interface QualityReport {
  /** One result for each rule, also for a rule without issues. */
  readonly ruleResults: readonly RuleResult[];
  readonly issueCount: number;
}

/** Each day has an index of its own, because the rule for future events depends on `todayKey`. */
export const getQualityIndex = defineKeyedTreeIndex(checkQuality);

export function* checkQuality(tree: FamilyTree, todayKey: number): ChunkedTask<QualityReport> {
  const checks = QUALITY_RULES.map((rule) => {
    const issues: QualityIssue[] = [];
    return { rule, issues, addIssue: (issue: QualityIssue) => issues.push(issue) };
  });

  function checkPerson(person: Person): void {
    const subject = createRuleSubject(person);
    for (const { rule, addIssue } of checks) rule.checkSubject(subject, addIssue, todayKey);
  }

  yield* forEachInBatches(tree.people, checkPerson, PERSON_BATCH_SIZE);
  return {
    ruleResults: checks.map(({ rule, issues }) => ({ rule: rule.name, ruleId: rule.id, issues })),
    issueCount: checks.reduce((count, { issues }) => count + issues.length, 0),
  };
}
