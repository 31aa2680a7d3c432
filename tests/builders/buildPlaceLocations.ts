import type { PlaceLocation } from '@/domain/analysis/locations/PlaceLocation';
import type { PlaceLocations } from '@/domain/analysis/locations/PlaceLocations';
import { findPlace, placeIndex, type Place } from '@/domain/analysis/places/placeIndex';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { GedEvent } from '@/domain/model/records';
import { runTaskToCompletion } from '@/domain/task/ChunkedTask';

const LOCATIONS: Record<string, PlaceLocation> = {
  Ludlow: { latitude: 52.4, longitude: -2.7, precision: 'town', isChosen: false },
  Lyon: { latitude: 45.8, longitude: 4.8, precision: 'town', isChosen: false },
  Boston: { latitude: 42.4, longitude: -71.1, precision: 'town', isChosen: false },
  England: { latitude: 52.6, longitude: -1.3, precision: 'region', isChosen: false },
};

/** Locates the places of `tree` that `LOCATIONS` names, without a gazetteer. */
export function buildPlaceLocations(tree: FamilyTree) {
  const index = runTaskToCompletion(placeIndex.load(tree));
  const getPlaceLocation = (place: Place | null) => LOCATIONS[place?.name ?? ''] ?? null;
  const getEventPlace = (event: GedEvent) => findPlace(index, event.place ?? '');
  return {
    locatedPlaces: index.places.filter((place) => getPlaceLocation(place)),
    getPlaceLocation,
    getEventPlace,
    getEventLocation: (event: GedEvent) => getPlaceLocation(getEventPlace(event)),
  } as unknown as PlaceLocations;
}
