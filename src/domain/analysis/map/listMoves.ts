import type { MapSite } from './loadMapData';
import { computeDistanceKm } from '../../gazetteer/Coordinates';
import { getPreferredEvent } from '../../model/events';
import type { Person } from '../../model/records';
import { getBirthParents } from '../../model/relatives';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { sortInChunks } from '../../task/sortInChunks';
import type { PlaceLocation } from '../locations/PlaceLocation';
import type { Place } from '../places/placeIndex';

const BATCH_SIZE = 500;
/** How far from its pin a birth may have taken place. */
const UNCERTAINTY_KM: Record<PlaceLocation['precision'], number> = {
  file: 1,
  town: 1,
  county: 80,
  region: 500,
  country: 2500,
};

export interface Move {
  /** A parent's birthplace. */
  readonly origin: MapSite;
  readonly destination: MapSite;
  /** The number of children who were born at `destination`. */
  readonly childCount: number;
}

/** Returns the moves between the births at `sites`, with the most children first. */
export function* listMoves(sites: readonly MapSite[]): ChunkedTask<readonly Move[]> {
  const birthSites = new Map<Person, MapSite>();
  for (const [index, site] of sites.entries()) {
    const task = forEachInBatches(
      site.events,
      (event) => {
        const { owner } = event;
        if (owner.kind === 'person' && event === getPreferredEvent(owner, 'BIRT'))
          birthSites.set(owner, site);
      },
      BATCH_SIZE,
    );
    yield* scaleProgress(task, (0.4 * index) / sites.length, (0.4 * (index + 1)) / sites.length);
  }

  const movesByKey = new Map<string, Move>();
  function addMoves(child: Person): void {
    const destination = birthSites.get(child);
    for (const origin of new Set(getBirthParents(child).map((parent) => birthSites.get(parent)))) {
      if (!origin || !destination || !areCertainlyApart(origin, destination)) continue;
      const key = `${origin.place.key}\n${destination.place.key}`;
      movesByKey.set(key, {
        origin,
        destination,
        childCount: (movesByKey.get(key)?.childCount ?? 0) + 1,
      });
    }
  }
  yield* scaleProgress(forEachInBatches([...birthSites.keys()], addMoves, BATCH_SIZE), 0.4, 0.9);

  const sortTask = sortInChunks(
    [...movesByKey.values()],
    (first, second) => second.childCount - first.childCount,
  );
  return yield* scaleProgress(sortTask, 0.9, 1);
}

/** A parent born in "England" did not move to have a child in Ludlow. */
function areCertainlyApart(first: MapSite, second: MapSite): boolean {
  if (containsPlace(first.place, second.place) || containsPlace(second.place, first.place))
    return false;
  return (
    computeDistanceKm(first.location, second.location) >
    UNCERTAINTY_KM[first.location.precision] + UNCERTAINTY_KM[second.location.precision]
  );
}

function containsPlace(outer: Place, inner: Place | null): boolean {
  return inner !== null && (inner === outer || containsPlace(outer, inner.parent));
}
