import type { FamilyTree } from '../../model/FamilyTree';
import { compareDates } from '../../model/GedDate';
import type { GedEvent, Person } from '../../model/records';
import { getEventPeople } from '../../model/relatives';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { filterInBatches } from '../../task/filterInBatches';
import { sortInChunks } from '../../task/sortInChunks';
import { searchIndex } from '../search/searchIndex';
import type { Place } from './placeIndex';

/** One or more events that have the same type. */
export type EventsOfType = [GedEvent, ...GedEvent[]];

export interface PlaceEvents {
  /** In date order, with the undated events last. */
  readonly events: readonly GedEvent[];
  /** The same events by type. */
  readonly groups: readonly EventsOfType[];
}

/** The types that researchers ask a place for lead; the others follow by frequency. */
const LEADING_TYPES = ['BURI', 'BIRT', 'MARR', 'DEAT'];

/** Collects the events at `place` and at every place within it. */
export function* collectPlaceEvents(place: Place): ChunkedTask<PlaceEvents> {
  const unsortedEvents: GedEvent[] = [];
  const pendingPlaces = [place];
  for (const { events, children } of pendingPlaces) {
    for (const child of children) pendingPlaces.push(child);
    const appendEvents = forEachInBatches(events, (event) => unsortedEvents.push(event));
    yield* scaleProgress(appendEvents, 0, 0);
  }
  const sortEvents = sortInChunks(unsortedEvents, (a, b) => compareDates(a.date, b.date));
  const events = yield* scaleProgress(sortEvents, 0, 0.9);
  return { events, groups: yield* scaleProgress(groupByType(events), 0.9, 1) };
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
  const { people } = yield* scaleProgress(searchIndex.load(tree), 0.4, 0.8);
  const selectPeople = filterInBatches(people, (person) => hasEvent[person.index] === 1);
  return yield* scaleProgress(selectPeople, 0.8, 1);
}

function* groupByType(events: readonly GedEvent[]): ChunkedTask<EventsOfType[]> {
  const groupsByKey = new Map<string, EventsOfType>();
  yield* forEachInBatches(events, (event) => {
    const key = getTypeKey(event);
    const group = groupsByKey.get(key);
    if (group) group.push(event);
    else groupsByKey.set(key, [event]);
  });
  return [...groupsByKey.values()].sort(
    (first, second) =>
      getTypeRank(first[0]) - getTypeRank(second[0]) || second.length - first.length,
  );
}

/** The TYPE of a generic or custom event is what names it. */
function getTypeKey({ type, typeDescription }: GedEvent): string {
  const isNamedByDescription = type === 'EVEN' || type === 'FACT' || type.startsWith('_');
  return typeDescription !== null && isNamedByDescription ? `${type} ${typeDescription}` : type;
}

function getTypeRank({ type }: GedEvent): number {
  return LEADING_TYPES.includes(type) ? LEADING_TYPES.indexOf(type) : LEADING_TYPES.length;
}
