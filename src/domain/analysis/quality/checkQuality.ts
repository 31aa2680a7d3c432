import type { FamilyTree } from '../../model/FamilyTree';
import { createDateKey, getKeyYear, hasYear } from '../../model/GedDate';
import type { GedEvent, Person } from '../../model/records';
import { getBirthParents } from '../../model/relatives';
import {
  forEachBatch,
  forEachInBatches,
  scaleProgress,
  type ChunkedTask,
} from '../../task/ChunkedTask';
import { defineKeyedTreeIndex } from '../../task/TreeIndex';
import { eventDateIndex, type EventDateIndex } from '../eventDateIndex';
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

const PERSON_BATCH_SIZE = 250;
const EVENT_BATCH_SIZE = 2000;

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
  const dateIndex = yield* scaleProgress(eventDateIndex.load(tree), 0, 0.45);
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

  yield* scaleProgress(forEachInBatches(tree.people, checkPerson, PERSON_BATCH_SIZE), 0.45, 0.95);
  const checkEvents = forEachEventSince(dateIndex, getKeyYear(todayKey), (event) =>
    addIssue(checkFutureEvent(event, todayKey)),
  );
  yield* scaleProgress(checkEvents, 0.95, 1);

  const ruleResults = [...issuesByRule].map(([rule, issues], index) => ({
    rule,
    ruleId: index + 1,
    issues,
  }));
  return { ruleResults, issueCount };
}

/** Visits a superset of the events whose earliest possible day is in `year` or later. */
function forEachEventSince(
  { events, sortKeys }: EventDateIndex,
  year: number,
  visitEvent: (event: GedEvent) => void,
): ChunkedTask<void> {
  const minSortKey = createDateKey(year, 0, 0);
  return forEachBatch(events.length, EVENT_BATCH_SIZE, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      const event = (sortKeys[index] ?? 0) >= minSortKey && events[index];
      if (event) visitEvent(event);
    }
  });
}
