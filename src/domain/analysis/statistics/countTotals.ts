import { getEventDate } from '../../model/events';
import type { FamilyTree } from '../../model/FamilyTree';
import { hasPastYear } from '../../model/GedDate';
import type { Family, Person } from '../../model/records';
import type { YearRange } from '../../model/yearPeriods';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import type { ScopeMembers } from '../scope/ScopeMembers';

const RECORD_BATCH_SIZE = 100;

export interface ScopeTotals {
  readonly personCount: number;
  readonly familyCount: number;
  readonly eventCount: number;
  /** The years of the earliest and the latest event, up to this year; null without such an event. */
  readonly yearRange: YearRange | null;
}

export function* countTotals(
  tree: FamilyTree,
  members: ScopeMembers,
  todayKey: number,
): ChunkedTask<ScopeTotals> {
  const recordCounts = { person: 0, family: 0 };
  let eventCount = 0;
  let startYear = Infinity;
  let endYear = -Infinity;

  function addRecord(record: Person | Family): void {
    if (!members.hasRecord(record)) return;
    recordCounts[record.kind] += 1;
    eventCount += record.events.length;
    for (const event of record.events) {
      const date = getEventDate(event);
      if (!hasPastYear(date, todayKey)) continue;
      if (date.year < startYear) startYear = date.year;
      if (date.year > endYear) endYear = date.year;
    }
  }

  yield* scaleProgress(forEachInBatches(tree.people, addRecord, RECORD_BATCH_SIZE), 0, 0.8);
  yield* scaleProgress(forEachInBatches(tree.families, addRecord, RECORD_BATCH_SIZE), 0.8, 1);
  return {
    personCount: recordCounts.person,
    familyCount: recordCounts.family,
    eventCount,
    yearRange: startYear <= endYear ? { startYear, endYear } : null,
  };
}
