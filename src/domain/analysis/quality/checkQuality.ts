import type { FamilyTree } from '../../model/FamilyTree';
import { hasYear } from '../../model/GedDate';
import type { Person } from '../../model/records';
import { getBirthParents } from '../../model/relatives';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { defineKeyedTreeIndex } from '../../task/TreeIndex';
import { forEachEvent } from '../forEachEvent';
import { QUALITY_RULES, type QualityIssue, type QualityRule } from './QualityIssue';
import {
  checkAgeAtDeath,
  checkBirthAfterParentDeath,
  checkDeathBeforeBirth,
  checkEarlyMarriage,
  checkFutureEvent,
  checkMissingName,
  checkOldMother,
  checkYoungParent,
  getPersonDates,
} from './qualityRules';

const PERSON_BATCH_SIZE = 100;

export interface RuleResult {
  readonly rule: QualityRule;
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
  const issuesByRule = new Map<QualityRule, QualityIssue[]>(
    QUALITY_RULES.map((rule) => [rule, []]),
  );
  let issueCount = 0;

  function addIssue(issue: QualityIssue | null): void {
    if (issue === null) return;
    issuesByRule.get(issue.rule)?.push(issue);
    issueCount += 1;
  }

  function checkPerson(person: Person): void {
    addIssue(checkMissingName(person));
    const dates = getPersonDates(person);
    if (!hasYear(dates.birthDate)) return;
    addIssue(checkDeathBeforeBirth(dates));
    addIssue(checkAgeAtDeath(dates));
    for (const parent of getBirthParents(person)) {
      const parentDates = getPersonDates(parent);
      addIssue(checkYoungParent(parentDates, dates));
      addIssue(checkOldMother(parentDates, dates));
      addIssue(checkBirthAfterParentDeath(parentDates, dates));
    }
    for (const family of person.familyAsSpouse) addIssue(checkEarlyMarriage(dates, family));
  }

  yield* scaleProgress(forEachInBatches(tree.people, checkPerson, PERSON_BATCH_SIZE), 0, 0.8);
  const checkEvents = forEachEvent(tree, (event) => addIssue(checkFutureEvent(event, todayKey)));
  yield* scaleProgress(checkEvents, 0.8, 1);

  const ruleResults = [...issuesByRule].map(([rule, issues], index) => ({
    rule,
    ruleId: index + 1,
    issues,
  }));
  return { ruleResults, issueCount };
}
