import type { RelativeEvent } from './listRelativeEvents';
import { getEventDate } from '../../model/events';
import { getStage, STAGES } from '../../model/eventStages';
import { hasYear, type DateWithYear } from '../../model/GedDate';
import { isCertainlyBefore } from '../../model/isCertainlyBefore';
import type { LifeEvent } from '../../model/lifeEvents';
import type { Person } from '../../model/records';

/** One life event, or the events of relatives between two life events. */
export type LifeTimelineItem =
  | { readonly kind: 'lifeEvent'; readonly lifeEvent: LifeEvent }
  | { readonly kind: 'relativeEvents'; readonly relativeEvents: readonly RelativeEvent[] };

/**
 * Merges two sorted lists. `relativeEvents` come after the birth of `person`, and before the death
 * and the undated events that precede it.
 */
export function buildLifeTimeline(
  person: Person,
  lifeEvents: readonly LifeEvent[],
  relativeEvents: readonly RelativeEvent[],
): LifeTimelineItem[] {
  const items: LifeTimelineItem[] = [];
  let pendingEvents = relativeEvents;

  function addRelativeEvents(count: number): void {
    if (count === 0) return;
    items.push({ kind: 'relativeEvents', relativeEvents: pendingEvents.slice(0, count) });
    pendingEvents = pendingEvents.slice(count);
  }

  const lastIndex = findLastPrecedingIndex(person, lifeEvents);
  for (const lifeEvent of lifeEvents.slice(0, lastIndex + 1)) {
    const date = getEventDate(lifeEvent.event);
    if (hasYear(date)) addRelativeEvents(countEventsBefore(pendingEvents, date));
    items.push({ kind: 'lifeEvent', lifeEvent });
  }
  addRelativeEvents(pendingEvents.length);
  for (const lifeEvent of lifeEvents.slice(lastIndex + 1)) {
    items.push({ kind: 'lifeEvent', lifeEvent });
  }
  return items;
}

/** Returns the index of the last event that can precede the event of a relative, or -1. */
function findLastPrecedingIndex(person: Person, lifeEvents: readonly LifeEvent[]): number {
  let lastIndex = -1;
  for (const [index, { event }] of lifeEvents.entries()) {
    const stage = event.owner === person ? getStage(event) : STAGES.life;
    if (stage >= STAGES.death) break;
    if (stage < STAGES.life || hasYear(getEventDate(event))) lastIndex = index;
  }
  return lastIndex;
}

/** Where the dates leave the order open, the person's own event is first. */
function countEventsBefore(events: readonly RelativeEvent[], date: DateWithYear): number {
  const index = events.findIndex(
    (event) => event.date.year >= date.year && !isCertainlyBefore(event.date, date),
  );
  return index === -1 ? events.length : index;
}
