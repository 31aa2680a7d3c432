import { getEventDate } from '../../model/events';
import type { FamilyTree } from '../../model/FamilyTree';
import { getKeyYear, hasYear } from '../../model/GedDate';
import type { GedEvent } from '../../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { sortInChunks } from '../../task/sortInChunks';
import { defineTreeIndex } from '../../task/TreeIndex';
import { appendToGroup } from '../appendToGroup';
import { forEachEvent } from '../forEachEvent';

export interface YearGroup {
  readonly year: number;
  readonly events: readonly GedEvent[];
}

/** All dated events in ascending order, grouped by `getSortYear`. */
export const timelineIndex = defineTreeIndex(sortEventsByYear);

/** Returns the Gregorian year of a dated event, which a Julian date may write differently. */
export function getSortYear(event: GedEvent): number {
  return getKeyYear(getEventDate(event)?.sortKey ?? 0);
}

/** A bucket sort: it compares only the years, and the few hundred distinct keys within a year. */
function* sortEventsByYear(tree: FamilyTree): ChunkedTask<readonly YearGroup[]> {
  const eventsBySortKey = new Map<number, GedEvent[]>();
  const sortKeysByYear = new Map<number, number[]>();
  const groups: YearGroup[] = [];

  function addEvent(event: GedEvent): void {
    const date = getEventDate(event);
    if (!hasYear(date)) return;
    const events = eventsBySortKey.get(date.sortKey);
    if (events) {
      events.push(event);
    } else {
      eventsBySortKey.set(date.sortKey, [event]);
      appendToGroup(sortKeysByYear, getSortYear(event), date.sortKey);
    }
  }

  function addYearGroup(year: number): void {
    const sortKeys = (sortKeysByYear.get(year) ?? []).sort(compareNumbers);
    const buckets = sortKeys.map((sortKey) => eventsBySortKey.get(sortKey) ?? []);
    groups.push({ year, events: Array.of<GedEvent>().concat(...buckets) });
  }

  yield* scaleProgress(forEachEvent(tree, addEvent), 0, 0.8);
  const sortYears = sortInChunks([...sortKeysByYear.keys()], compareNumbers);
  const years = yield* scaleProgress(sortYears, 0.8, 0.85);
  yield* scaleProgress(forEachInBatches(years, addYearGroup, 1), 0.85, 1);
  return groups;
}

function compareNumbers(first: number, second: number): number {
  return first - second;
}
