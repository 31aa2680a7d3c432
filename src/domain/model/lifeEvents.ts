import type { Age } from './age';
import { hasYear } from './GedDate';
import { computeAgeAtDate, getLifeStart } from './lifeSpan';
import type { GedEvent, Person } from './records';

export interface LifeEvent {
  readonly event: GedEvent;
  /** Null for an undated event and for the event from which ages are counted. */
  readonly age: Age | null;
}

/** The order in which events happen. Every type that is not listed belongs to `life`. */
const STAGES = ['birth', 'christening', 'life', 'death', 'burial', 'probate'] as const;

const STAGES_BY_TYPE: Partial<Record<string, (typeof STAGES)[number]>> = {
  BIRT: 'birth',
  CHR: 'christening',
  BAPM: 'christening',
  DEAT: 'death',
  BURI: 'burial',
  CREM: 'burial',
  PROB: 'probate',
};

interface SortEntry {
  readonly event: GedEvent;
  readonly sortKey: number;
}

/**
 * Returns the events of `person` and their families in date order. Where the dates leave the order
 * open, as for a death on 2 NOV 1989 and a burial in 1989, the stage of life decides. Undated facts
 * such as an occupation come last.
 */
export function getLifeEvents(person: Person): LifeEvent[] {
  const events = person.events.concat(person.familyAsSpouse.flatMap((family) => family.events));
  const start = getLifeStart(person);
  let entries: SortEntry[] = [];
  for (const stage of STAGES) {
    const earlierEntries = entries;
    const stageEntries = events
      .filter((event) => getStage(event) === stage && !isUndatedFact(event))
      .map((event) => ({ event, sortKey: computeSortKey(event, earlierEntries) }));
    entries = earlierEntries.concat(stageEntries);
  }
  return entries
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ event }) => event)
    .concat(events.filter(isUndatedFact))
    .map((event) => {
      const isStart = event.type === 'BIRT' || event.type === start?.type;
      return { event, age: isStart ? null : computeAgeAtDate(start, event.date) };
    });
}

function getStage(event: GedEvent): (typeof STAGES)[number] {
  return STAGES_BY_TYPE[event.type] ?? 'life';
}

function isUndatedFact(event: GedEvent): boolean {
  return getStage(event) === 'life' && !hasYear(event.date);
}

/** Moves an event behind every event of an earlier stage that its date allows it to follow. */
function computeSortKey({ date }: GedEvent, earlierEntries: readonly SortEntry[]): number {
  const latestKey = date?.latestKey ?? Infinity;
  let sortKey = hasYear(date) ? date.sortKey : Number.MIN_SAFE_INTEGER;
  for (const entry of earlierEntries) {
    const canFollow = (entry.event.date?.earliestKey ?? -Infinity) <= latestKey;
    if (canFollow) sortKey = Math.max(sortKey, entry.sortKey);
  }
  return sortKey;
}
