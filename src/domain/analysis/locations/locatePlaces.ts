import { matchPlaces, type PlaceMatcher } from './matchPlaces';
import type { Coordinates } from '../../gazetteer/Coordinates';
import type { Gazetteer } from '../../gazetteer/gazetteerFormat';
import { readCoordinates } from '../../gedcom/readCoordinates';
import type { FamilyTree } from '../../model/FamilyTree';
import type { GedEvent } from '../../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { filterInBatches } from '../../task/filterInBatches';
import { findPlace, placeIndex, type Place, type PlaceIndex } from '../places/placeIndex';

/** What the file and the gazetteer say about the places of a tree, before the user's choices. */
export interface AutomaticLocations {
  readonly gazetteer: Gazetteer;
  readonly index: PlaceIndex;
  /** The places with events of their own, in the order of `index.places`. */
  readonly eventPlaces: readonly Place[];
  readonly cemeteriesByBurial: ReadonlyMap<GedEvent, Place>;
  readonly coordinatesByEvent: ReadonlyMap<GedEvent, Coordinates>;
  readonly coordinatesByPlace: ReadonlyMap<Place, Coordinates>;
  readonly matchPlace: PlaceMatcher;
}

export function* locatePlaces(
  tree: FamilyTree,
  gazetteer: Gazetteer,
): ChunkedTask<AutomaticLocations> {
  const index = yield* scaleProgress(placeIndex.load(tree), 0, 0.2);
  const { byEvent, byName } = yield* scaleProgress(readCoordinates(tree), 0.2, 0.4);
  const selection = filterInBatches(index.places, ({ events }) => events.length > 0);
  const eventPlaces = yield* scaleProgress(selection, 0.4, 0.4);

  const coordinatesByPlace = new Map<Place, Coordinates>();
  const readRecords = forEachInBatches([...byName], ([name, coordinates]) => {
    const place = findPlace(index, name);
    if (place) coordinatesByPlace.set(place, coordinates);
  });
  yield* scaleProgress(readRecords, 0.4, 0.4);

  const cemeteriesByBurial = new Map<GedEvent, Place>();
  const readEvents = forEachInBatches(eventPlaces, (place) => {
    if (place.isCemetery) for (const event of place.events) cemeteriesByBurial.set(event, place);
    if (byEvent.size === 0 || coordinatesByPlace.has(place)) return;
    const locatedEvent = place.events.find((event) => byEvent.has(event));
    const coordinates = locatedEvent && byEvent.get(locatedEvent);
    if (coordinates) coordinatesByPlace.set(place, coordinates);
  });
  yield* scaleProgress(readEvents, 0.4, 0.45);

  const matchPlace = yield* scaleProgress(matchPlaces(gazetteer, eventPlaces), 0.45, 1);
  return {
    gazetteer,
    index,
    eventPlaces,
    cemeteriesByBurial,
    coordinatesByEvent: byEvent,
    coordinatesByPlace,
    matchPlace,
  };
}
