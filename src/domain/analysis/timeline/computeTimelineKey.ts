import { getEventDate } from '../../model/events';
import { computeOrderKey, getStage } from '../../model/eventStages';
import { createDateKey, getKeyYear, hasYear, type GedDate } from '../../model/GedDate';
import type { GedEvent } from '../../model/records';

/** It keeps the time linear for a record with thousands of events. */
const MAX_COMPARED_EVENT_COUNT = 100;

/**
 * Returns the key at which the Timeline lists `event`: a death dated "1850" follows the same
 * person's birth in June 1850. The key stays within the year, so that the years shown ascend.
 */
export function computeTimelineKey(event: GedEvent): number {
  const date = getEventDate(event);
  if (!hasYear(date)) return 0;
  const { owner } = event;
  if (owner.kind === 'family') return date.sortKey;

  const stage = getStage(event);
  const nextYearKey = createDateKey(getKeyYear(date.sortKey) + 1, 0, 0);
  const earlierStageDates: GedDate[] = [];

  function collectDates(events: readonly GedEvent[], minKey: number): void {
    if (events.length > MAX_COMPARED_EVENT_COUNT) return;
    for (const otherEvent of events) {
      const otherDate = getEventDate(otherEvent);
      if (otherDate === null || otherDate.sortKey <= minKey) continue;
      if (otherDate.sortKey < nextYearKey && getStage(otherEvent) < stage) {
        earlierStageDates.push(otherDate);
      }
    }
  }

  collectDates(owner.events, date.sortKey);
  for (const family of owner.familyAsSpouse) collectDates(family.events, date.sortKey);
  return computeOrderKey(date, earlierStageDates);
}
