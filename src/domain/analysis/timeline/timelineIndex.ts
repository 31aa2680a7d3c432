import type { FamilyTree } from '../../model/FamilyTree';
import { createDateKey, getKeyYear, hasYear } from '../../model/GedDate';
import type { GedEvent } from '../../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { sortInChunks } from '../../task/sortInChunks';
import { defineTreeIndex } from '../../task/TreeIndex';
import { appendToGroup } from '../appendToGroup';
import { forEachEvent } from '../forEachEvent';

export interface EventGroup {
  readonly key: number;
  readonly events: readonly GedEvent[];
}

/** All dated events in ascending order, in groups whose `key` is the year of their `sortKey`. */
export const timelineIndex = defineTreeIndex(sortEventsByYear);

/** A radix sort: grouping by month and day, then by year, orders events without comparing them. */
function* sortEventsByYear(tree: FamilyTree): ChunkedTask<readonly EventGroup[]> {
  const eventsByDay = new Map<number, GedEvent[]>();
  const groupByDay = forEachEvent(tree, (event) => {
    const { date } = event;
    if (!hasYear(date)) return;
    const monthAndDay = date.sortKey - createDateKey(getKeyYear(date.sortKey), 0, 0);
    appendToGroup(eventsByDay, monthAndDay, event);
  });
  yield* scaleProgress(groupByDay, 0, 0.7);
  const dayGroups = yield* scaleProgress(sortGroups(eventsByDay), 0.7, 0.7);

  const eventsByYear = new Map<number, GedEvent[]>();
  const groupByYear = forEachGroupedEvent(dayGroups, (event) =>
    appendToGroup(eventsByYear, getSortYear(event), event),
  );
  yield* scaleProgress(groupByYear, 0.7, 0.95);
  return yield* scaleProgress(sortGroups(eventsByYear), 0.95, 1);
}

/** Returns the Gregorian year of a dated event, which a Julian date may write differently. */
export function getSortYear({ date }: GedEvent): number {
  return getKeyYear(date?.sortKey ?? 0);
}

export function* forEachGroupedEvent(
  groups: readonly EventGroup[],
  visitEvent: (event: GedEvent, groupKey: number) => void,
): ChunkedTask<void> {
  for (const [index, { key, events }] of groups.entries()) {
    const visitGroup = forEachInBatches(events, (event) => visitEvent(event, key));
    yield* scaleProgress(visitGroup, index / groups.length, (index + 1) / groups.length);
  }
}

function sortGroups(eventsByKey: ReadonlyMap<number, GedEvent[]>): ChunkedTask<EventGroup[]> {
  const groups = Array.from(eventsByKey, ([key, events]) => ({ key, events }));
  return sortInChunks(groups, (first, second) => first.key - second.key);
}
