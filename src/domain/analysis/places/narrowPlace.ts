import { comparePlaces, listPlacesWithin, type Place } from './placeIndex';
import { scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { filterInBatches } from '../../task/filterInBatches';
import { sortInChunks } from '../../task/sortInChunks';
import type { ScopeMembers } from '../scope/ScopeMembers';

/** Returns a copy of `place` with only the events of `members`, and the places that hold one. */
export function* narrowPlace(place: Place, members: ScopeMembers): ChunkedTask<Place> {
  if (members.isEveryone) return place;
  const innermostFirst = (yield* listPlacesWithin(place)).reverse();
  const copies = new Map<Place, Place>();
  for (const original of innermostFirst) {
    const progress = copies.size / innermostFirst.length;
    const copying = copyPlace(original, members, copies);
    copies.set(original, yield* scaleProgress(copying, progress, progress));
  }
  return copies.get(place) ?? place;
}

/** `copies` must hold the children of `place`. */
function* copyPlace(
  place: Place,
  members: ScopeMembers,
  copies: ReadonlyMap<Place, Place>,
): ChunkedTask<Place> {
  const events = yield* filterInBatches(place.events, members.hasEvent);
  const children = place.children
    .flatMap((child) => copies.get(child) ?? [])
    .filter(({ totalEventCount }) => totalEventCount > 0);
  return {
    ...place,
    events,
    children: children.length > 1 ? yield* sortInChunks(children, comparePlaces) : children,
    totalEventCount: children.reduce((sum, child) => sum + child.totalEventCount, events.length),
  };
}
