import type { Age } from './age';
import { getEventDate } from './events';
import { hasYear, type GedDate } from './GedDate';
import { computeAgeAtDate, getLifeStart } from './lifeSpan';
import type { GedEvent, Person } from './records';

interface LifeEvent {
  readonly event: GedEvent;
  /** Null for an undated event and for the event from which ages are counted. */
  readonly age: Age | null;
}

/** The order in which events happen. Every type that is not listed belongs to `life`. */
const STAGES = { birth: 0, christening: 1, life: 2, death: 3, burial: 4, probate: 5 };

const STAGES_BY_TYPE: Partial<Record<string, number>> = {
  BIRT: STAGES.birth,
  CHR: STAGES.christening,
  BAPM: STAGES.christening,
  DEAT: STAGES.death,
  BURI: STAGES.burial,
  CREM: STAGES.burial,
  PROB: STAGES.probate,
};

interface SortEntry {
  readonly event: GedEvent;
  readonly earliestKey: number;
  readonly sortKey: number;
}

/**
 * Returns the events of `person` and their families in date order. Where the dates are missing or
 * leave the order open, as for a death on 2 NOV 1989 and a burial in 1989, the stage decides.
 */
export function getLifeEvents(person: Person): LifeEvent[] {
  const events = person.events.concat(person.familyAsSpouse.flatMap((family) => family.events));
  const undatedEvents = events.filter((event) => !hasYear(getEventDate(event)));
  const start = getLifeStart(person);
  return insertByStage(sortDatedEvents(events), undatedEvents).map((event) => {
    const isStart = event.type === 'BIRT' || event.type === start?.type;
    return { event, age: isStart ? null : computeAgeAtDate(start, getEventDate(event)) };
  });
}

/** Omits the undated events. */
function sortDatedEvents(events: readonly GedEvent[]): GedEvent[] {
  const entries: SortEntry[] = [];
  for (const stage of Object.values(STAGES)) {
    const earlierEntries = [...entries];
    for (const event of events) {
      const date = getEventDate(event);
      if (getStage(event) !== stage || !hasYear(date)) continue;
      const sortKey = computeSortKey(date, earlierEntries);
      entries.push({ event, earliestKey: date.earliestKey, sortKey });
    }
  }
  return entries.sort((first, second) => first.sortKey - second.sortKey).map(({ event }) => event);
}

/** Moves `date` behind every event of an earlier stage that its bounds allow it to follow. */
function computeSortKey(date: GedDate, earlierEntries: readonly SortEntry[]): number {
  let { sortKey } = date;
  for (const entry of earlierEntries) {
    if (entry.earliestKey <= date.latestKey && entry.sortKey > sortKey) sortKey = entry.sortKey;
  }
  return sortKey;
}

/** Inserts each of `undatedEvents` before the first event of a later stage. */
function insertByStage(sortedEvents: GedEvent[], undatedEvents: readonly GedEvent[]): GedEvent[] {
  let events = sortedEvents;
  for (const stage of Object.values(STAGES)) {
    const stageEvents = undatedEvents.filter((event) => getStage(event) === stage);
    const laterIndex = events.findIndex((event) => getStage(event) > stage);
    const index = laterIndex === -1 ? events.length : laterIndex;
    events = events.slice(0, index).concat(stageEvents, events.slice(index));
  }
  return events;
}

function getStage(event: GedEvent): number {
  return STAGES_BY_TYPE[event.type] ?? STAGES.life;
}
