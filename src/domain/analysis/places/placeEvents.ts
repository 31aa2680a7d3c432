import { listPlacesWithin, type Place } from './placeIndex';
import { appendToGroup } from '../../appendToGroup';
import { getEventDate, isGenericEventType } from '../../model/events';
import type { FamilyTree } from '../../model/FamilyTree';
import { hasPastYear, hasYear } from '../../model/GedDate';
import type { GedEvent, Person } from '../../model/records';
import { getEventPeople } from '../../model/relatives';
import type { YearRange } from '../../model/yearPeriods';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { filterInBatches } from '../../task/filterInBatches';
import { sortInChunks } from '../../task/sortInChunks';
import { nameOrderIndex } from '../surnames/surnameIndex';

/** One or more events that have the same type. */
export type EventsOfType = [GedEvent, ...GedEvent[]];

export interface PlaceEvents {
  /** In date order, with the undated events last. */
  readonly events: readonly GedEvent[];
  /** The same events by type. */
  readonly groups: readonly EventsOfType[];
  /** The years of the first and the last dated event, up to this year. */
  readonly years: YearRange | null;
}

interface SortEntry {
  readonly event: GedEvent;
  readonly sortKey: number;
}

const EVENT_BATCH_SIZE = 250;
const UNDATED_SORT_KEY = Number.MAX_SAFE_INTEGER;

/** The groups of these types come first; the others follow by their number of events. */
const LEADING_TYPES = ['BURI', 'BIRT', 'MARR', 'DEAT'];

/** Collects the events at `place` and at every place within it. */
export function* collectPlaceEvents(place: Place, todayKey: number): ChunkedTask<PlaceEvents> {
  const entries = yield* scaleProgress(collectSortEntries(place), 0, 0.5);
  const sortEntries = sortInChunks(entries, (first, second) => first.sortKey - second.sortKey);
  const sortedEntries = yield* scaleProgress(sortEntries, 0.5, 0.9);

  const events: GedEvent[] = [];
  const groupsByKey = new Map<string, EventsOfType>();
  let years: PlaceEvents['years'] = null;
  const groupEvents = forEachInBatches(sortedEntries, ({ event }) => {
    const date = getEventDate(event);
    if (hasPastYear(date, todayKey)) {
      years = { startYear: years?.startYear ?? date.year, endYear: date.year };
    }
    events.push(event);
    appendToGroup(groupsByKey, getTypeKey(event), event);
  });
  yield* scaleProgress(groupEvents, 0.9, 1);
  return { events, groups: [...groupsByKey.values()].sort(compareGroups), years };
}

/** Returns the people of `events`, once each, by surname and given name. */
export function* collectEventPeople(
  tree: FamilyTree,
  events: readonly GedEvent[],
): ChunkedTask<Person[]> {
  const hasEvent = new Uint8Array(tree.people.length);
  const markPeople = forEachInBatches(events, (event) => {
    for (const person of getEventPeople(event)) hasEvent[person.index] = 1;
  });
  yield* scaleProgress(markPeople, 0, 0.4);
  const { people } = yield* scaleProgress(nameOrderIndex.load(tree), 0.4, 0.8);
  const selectPeople = filterInBatches(people, (person) => hasEvent[person.index] === 1);
  return yield* scaleProgress(selectPeople, 0.8, 1);
}

function* collectSortEntries(place: Place): ChunkedTask<SortEntry[]> {
  const entries: SortEntry[] = [];
  for (const { events } of yield* listPlacesWithin(place)) {
    for (const event of events) {
      const date = getEventDate(event);
      entries.push({ event, sortKey: hasYear(date) ? date.sortKey : UNDATED_SORT_KEY });
      if (entries.length % EVENT_BATCH_SIZE === 0) yield entries.length / place.totalEventCount;
    }
  }
  return entries;
}

function compareGroups(first: EventsOfType, second: EventsOfType): number {
  return getTypeRank(first[0]) - getTypeRank(second[0]) || second.length - first.length;
}

/** The TYPE of a generic or custom event is what names it. */
function getTypeKey({ type, typeDescription }: GedEvent): string {
  const isNamedByDescription = isGenericEventType(type) || type.startsWith('_');
  return typeDescription !== null && isNamedByDescription ? `${type} ${typeDescription}` : type;
}

function getTypeRank({ type }: GedEvent): number {
  return LEADING_TYPES.includes(type) ? LEADING_TYPES.indexOf(type) : LEADING_TYPES.length;
}
