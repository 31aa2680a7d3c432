import { narrowPlace } from './narrowPlace';
import { collectEventPeople, collectPlaceEvents, type PlaceEvents } from './placeEvents';
import type { Place } from './placeIndex';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import { scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { selectMembers, type ScopeMembers } from '../scope/ScopeMembers';

/** What a place holds for the members of one scope. */
export interface PlaceOverview extends PlaceEvents {
  /** The result of `narrowPlace`. */
  readonly place: Place;
  readonly members: ScopeMembers;
  /** The members who have one of `events`, by name. */
  readonly people: readonly Person[];
}

export function* loadPlaceOverview(
  tree: FamilyTree,
  wholePlace: Place,
  members: ScopeMembers,
  todayKey: number,
): ChunkedTask<PlaceOverview> {
  const place = yield* scaleProgress(narrowPlace(wholePlace, members), 0, 0.1);
  const placeEvents = yield* scaleProgress(collectPlaceEvents(place, todayKey), 0.1, 0.7);
  const eventPeople = yield* scaleProgress(collectEventPeople(tree, placeEvents.events), 0.7, 0.95);
  const people = yield* scaleProgress(selectMembers(eventPeople, members), 0.95, 1);
  return { ...placeEvents, place, members, people };
}
