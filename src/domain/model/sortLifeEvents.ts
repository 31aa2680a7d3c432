import { getEventDate } from './events';
import { computeOrderKey, STAGES } from './eventStages';
import { hasYear, type GedDate } from './GedDate';
import { isDissolution } from './isDissolution';
import type { GedEvent } from './records';

type StageGetter = (event: GedEvent) => number;

interface SortEntry {
  readonly event: GedEvent;
  readonly date: GedDate;
  readonly stage: number;
  readonly orderKey: number;
}

/**
 * Returns the `events` of one person in date order. Where the dates are missing or leave the order
 * open, as for a death on 2 NOV 1989 and a burial in 1989, the stage decides.
 */
export function sortLifeEvents(events: readonly GedEvent[], getStage: StageGetter): GedEvent[] {
  const undatedEvents = events.filter((event) => getOrderDate(event) === null);
  const sortedEvents = sortDatedEvents(events, getStage);
  return moveUndatedMarriages(insertByStage(sortedEvents, undatedEvents, getStage));
}

/** Returns the sort date if it is readable, else the date; null without a year. */
function getOrderDate(event: GedEvent): GedDate | null {
  const sortDateText = event.qualifiers?.sortDateText;
  const sortDate = sortDateText === undefined ? null : event.parseDate(sortDateText);
  return [sortDate, getEventDate(event)].find(hasYear) ?? null;
}

/** Omits the undated events. */
function sortDatedEvents(events: readonly GedEvent[], getStage: StageGetter): GedEvent[] {
  const entries: SortEntry[] = [];
  for (const stage of Object.values(STAGES)) {
    const earlierDates = entries.map(({ date, orderKey }) => ({ ...date, sortKey: orderKey }));
    for (const event of events) {
      const date = getStage(event) === stage ? getOrderDate(event) : null;
      if (date) entries.push({ event, date, stage, orderKey: computeOrderKey(date, earlierDates) });
    }
  }
  return entries.sort(compareEntries).map(({ event }) => event);
}

function compareEntries(first: SortEntry, second: SortEntry): number {
  return (
    first.orderKey - second.orderKey ||
    first.stage - second.stage ||
    first.date.sortKey - second.date.sortKey
  );
}

/** Inserts each of `undatedEvents` before the first event of a later stage. */
function insertByStage(
  sortedEvents: GedEvent[],
  undatedEvents: readonly GedEvent[],
  getStage: StageGetter,
): GedEvent[] {
  let events = sortedEvents;
  for (const stage of Object.values(STAGES)) {
    const stageEvents = undatedEvents.filter((event) => getStage(event) === stage);
    const laterIndex = events.findIndex((event) => getStage(event) > stage);
    const index = laterIndex === -1 ? events.length : laterIndex;
    events = events.slice(0, index).concat(stageEvents, events.slice(index));
  }
  return events;
}

/** Moves a family's first marriage, if it is undated, before the divorce or annulment. */
function moveUndatedMarriages(events: readonly GedEvent[]): GedEvent[] {
  const eventSet = new Set(events);
  // A set keeps the position at which an event is first added.
  const orderedEvents = new Set<GedEvent>();
  for (const event of events) {
    const marriage = isDissolution(event) && event.owner.events.find(({ type }) => type === 'MARR');
    if (marriage && eventSet.has(marriage) && !getOrderDate(marriage)) orderedEvents.add(marriage);
    orderedEvents.add(event);
  }
  return [...orderedEvents];
}
