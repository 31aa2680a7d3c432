import { findAncestorCycles } from './findAncestorCycles';
import { forEachDanglingPointer } from './forEachDanglingPointer';
import { isFamilyWithoutMembers } from './isFamilyWithoutMembers';
import { appendToGroup } from '../../appendToGroup';
import { findDateProblem } from '../../gedcom/date/findDateProblem';
import { MAX_WARNINGS_PER_KIND } from '../../gedcom/limits';
import { memoize } from '../../memoize';
import { getEventDate } from '../../model/events';
import type { FamilyTree } from '../../model/FamilyTree';
import { hasExactDay, hasYear } from '../../model/GedDate';
import type { Family, GedEvent, Person } from '../../model/records';
import { getRecordSubjects } from '../../model/relatives';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { defineTreeIndex } from '../../task/TreeIndex';
import { forEachEvent } from '../forEachEvent';

/** Most serious first. */
const FILE_PROBLEM_KINDS = [
  'missingTrailer',
  'ancestorCycle',
  'missingRecord',
  'duplicateXref',
  'extraPartner',
  'familyWithoutMembers',
  'danglingPointer',
  'invalidDate',
  'unreadableDate',
] as const;

export type FileProblemKind = (typeof FILE_PROBLEM_KINDS)[number];

export interface FileProblem {
  /** The person whose record holds the problem, or the family's first member, or else the family. */
  readonly subject: Person | Family;
  /** Set for a problem with a date. */
  readonly event: GedEvent | null;
  /** The number of problems that have this subject, and this type of event and date text. */
  count: number;
}

export interface FileProblemGroup {
  readonly kind: FileProblemKind;
  readonly totalCount: number;
  /** The first `MAX_WARNINGS_PER_KIND` distinct problems that concern a person or a family. */
  readonly problems: readonly FileProblem[];
}

/** The parser's warnings, and the problems that take too long to find while a file opens. */
export const fileProblemIndex = defineTreeIndex(findFileProblems);

function* findFileProblems(tree: FamilyTree): ChunkedTask<FileProblemGroup[]> {
  const totalCounts = {
    ...tree.warningCounts,
    ancestorCycle: 0,
    familyWithoutMembers: 0,
    danglingPointer: 0,
    invalidDate: 0,
    unreadableDate: 0,
  };
  const problemsByKind = new Map<FileProblemKind, FileProblem[]>();
  const problemsByKey = new Map<string, FileProblem>();
  const getDateProblem = memoize(findDateProblem);

  function storeProblem(
    kind: FileProblemKind,
    record: Person | Family | null,
    event: GedEvent | null = null,
  ): void {
    if (!record) return;
    const subject = getRecordSubjects(record)[0] ?? record;
    const key = [kind, subject.kind, subject.index, event?.type, event?.dateText].join(':');
    const equalProblem = problemsByKey.get(key);
    if (equalProblem) equalProblem.count += 1;
    if (equalProblem || problemsByKind.get(kind)?.length === MAX_WARNINGS_PER_KIND) return;
    const problem = { subject, event, count: 1 };
    problemsByKey.set(key, problem);
    appendToGroup(problemsByKind, kind, problem);
  }

  function addProblem(
    kind: FileProblemKind,
    record: Person | Family | null,
    event?: GedEvent,
  ): void {
    totalCounts[kind] += 1;
    storeProblem(kind, record, event);
  }

  function checkDate(event: GedEvent): void {
    const date = getEventDate(event);
    // Only a valid date has an exact day, and most dates are already parsed.
    if (date === null || (hasExactDay(date) && hasYear(date))) return;
    const dateProblem = getDateProblem(date.raw);
    if (dateProblem) addProblem(`${dateProblem}Date`, event.owner, event);
  }

  function checkMembers(family: Family): void {
    if (isFamilyWithoutMembers(tree, family)) addProblem('familyWithoutMembers', family);
  }

  for (const { kind, record } of tree.warnings) storeProblem(kind, record);
  const cycleMembers = yield* scaleProgress(findAncestorCycles(tree), 0, 0.2);
  const listing = forEachInBatches(cycleMembers, (person) => addProblem('ancestorCycle', person));
  yield* scaleProgress(listing, 0.2, 0.2);
  yield* scaleProgress(forEachInBatches(tree.families, checkMembers), 0.2, 0.2);
  const pointerCheck = forEachDanglingPointer(tree, (record) =>
    addProblem('danglingPointer', record),
  );
  yield* scaleProgress(pointerCheck, 0.2, 0.6);
  yield* scaleProgress(forEachEvent(tree, checkDate), 0.6, 1);

  return FILE_PROBLEM_KINDS.filter((kind) => totalCounts[kind] > 0).map((kind) => ({
    kind,
    totalCount: totalCounts[kind],
    problems: problemsByKind.get(kind) ?? [],
  }));
}
