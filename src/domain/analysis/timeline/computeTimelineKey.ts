import { getEventDate } from '../../model/events';
import { getStage, STAGES } from '../../model/eventStages';
import { createDateKey } from '../../model/GedDate';
import { isCertainlyBefore } from '../../model/isCertainlyBefore';
import type { GedEvent } from '../../model/records';

/** It keeps the time linear for a record with thousands of events. */
const MAX_COMPARED_EVENT_COUNT = 100;
/** Two keys differ by at most this much exactly when they are of one year. */
const MAX_KEY_DIFFERENCE = createDateKey(0, 12, 31);

/**
 * Returns the key at which the Timeline lists `event`, which has `sortKey` and `stage`: a death
 * dated "1850" follows the same person's birth in June 1850. The key stays within the year, so
 * that the years shown ascend.
 */
export function computeTimelineKey(event: GedEvent, sortKey: number, stage: number): number {
  const { owner } = event;
  if (owner.kind === 'family' || sortKey === 0) return sortKey;
  let key = moveBehindEarlierStages(event, sortKey, stage, owner.events);
  if (stage <= STAGES.life) return key;
  for (const { events } of owner.familyAsSpouse) {
    key = moveBehindEarlierStages(event, key, stage, events);
  }
  return key;
}

function moveBehindEarlierStages(
  event: GedEvent,
  startKey: number,
  stage: number,
  otherEvents: readonly GedEvent[],
): number {
  if (otherEvents.length > MAX_COMPARED_EVENT_COUNT) return startKey;
  let key = startKey;
  for (const otherEvent of otherEvents) {
    const otherDate = otherEvent.dateText === null ? null : getEventDate(otherEvent);
    // The comparisons are in order of cost, since nearly every event fails one of the first two.
    if (otherDate === null || otherDate.sortKey <= key) continue;
    if (otherDate.sortKey > startKey + MAX_KEY_DIFFERENCE || getStage(otherEvent) >= stage)
      continue;
    if (!isCertainlyBefore(getEventDate(event), otherDate)) key = otherDate.sortKey;
  }
  return key;
}
