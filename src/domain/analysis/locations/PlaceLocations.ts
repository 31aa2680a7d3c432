import type { AutomaticLocations } from './locatePlaces';
import type { PlaceLocation } from './PlaceLocation';
import type { Coordinates } from '../../gazetteer/Coordinates';
import type { Gazetteer } from '../../gazetteer/gazetteerFormat';
import { readFullName } from '../../gazetteer/readEntry';
import { memoize } from '../../memoize';
import type { GedEvent } from '../../model/records';
import { findPlace, type Place } from '../places/placeIndex';

/** It holds no row number, so that it outlasts a new edition of the gazetteer. */
export interface ChosenTown extends Coordinates {
  readonly fullName: string;
}

/** The user's correction of one place. `automatic` undoes an earlier one. */
export type PlaceChoice =
  | { readonly kind: 'town'; readonly town: ChosenTown }
  | { readonly kind: 'removed' }
  | { readonly kind: 'automatic' };

/** Keyed by `Place.key`. */
export type PlaceChoices = ReadonlyMap<string, { readonly choice: PlaceChoice }>;

export interface PlaceLocations {
  readonly gazetteer: Gazetteer;
  /** The places with events of their own and a location, in the order of the place index. */
  readonly locatedPlaces: readonly Place[];
  /** The other places with events of their own, those with the most first. */
  readonly unplacedPlaces: readonly Place[];
  readonly getPlaceLocation: (place: Place) => PlaceLocation | null;
  /** Prefers the event's own coordinates to those of other events at a place of the same name. */
  readonly getEventLocation: (event: GedEvent) => PlaceLocation | null;
  readonly getEventPlace: (event: GedEvent) => Place | null;
  readonly findPlaceByName: (placeName: string) => Place | null;
  readonly hasOwnChoice: (place: Place) => boolean;
  /** Returns the choice that decides the location of `place`: its own or an enclosing place's. */
  readonly getChoice: (place: Place) => PlaceChoice;
  /** Returns the full name of the town or area at which `place` is, if the gazetteer gave it. */
  readonly getLocationName: (place: Place) => string | null;
}

const AUTOMATIC_CHOICE: PlaceChoice = { kind: 'automatic' };

export function applyPlaceChoices(
  automatic: AutomaticLocations,
  choices: PlaceChoices,
): PlaceLocations {
  const { gazetteer, index, eventPlaces, coordinatesByPlace, matchPlace } = automatic;

  function getOwnChoice({ key }: Place): PlaceChoice {
    return choices.get(key)?.choice ?? AUTOMATIC_CHOICE;
  }

  function getChoice(place: Place): PlaceChoice {
    const choice = getOwnChoice(place);
    if (choice.kind !== 'automatic' || !place.parent || choices.size === 0) return choice;
    // A church follows the choice for its town. A town that was found ignores that for its county.
    const hasOwnLocation =
      coordinatesByPlace.has(place) || matchPlace(place)?.depth === place.depth;
    return hasOwnLocation && !place.isCemetery ? choice : getChoice(place.parent);
  }

  function findFileCoordinates(place: Place): Coordinates | null {
    const coordinates = coordinatesByPlace.get(place);
    if (coordinates) return coordinates;
    return place.isCemetery && place.parent ? findFileCoordinates(place.parent) : null;
  }

  const getPlaceLocation = memoize((place: Place): PlaceLocation | null => {
    const choice = getChoice(place);
    if (choice.kind === 'removed') return null;
    if (choice.kind === 'town') return createLocation(choice.town, 'town', true);
    const coordinates = findFileCoordinates(place);
    if (coordinates) return createLocation(coordinates, 'file');
    const entry = matchPlace(place)?.entry;
    return entry ? createLocation(entry, entry.kind) : null;
  });

  const findPlaceByName = memoize((text: string) => findPlace(index, text));

  function getEventPlace(event: GedEvent): Place | null {
    const cemetery = automatic.cemeteriesByBurial.get(event);
    return cemetery ?? (event.place === null ? null : findPlaceByName(event.place));
  }

  function getEventLocation(event: GedEvent): PlaceLocation | null {
    const place = getEventPlace(event);
    const location = place && getPlaceLocation(place);
    const coordinates = location?.precision === 'file' && automatic.coordinatesByEvent.get(event);
    return coordinates ? createLocation(coordinates, 'file') : location;
  }

  function getLocationName(place: Place): string | null {
    const choice = getChoice(place);
    if (choice.kind !== 'automatic') return choice.kind === 'town' ? choice.town.fullName : null;
    const entry = findFileCoordinates(place) ? null : matchPlace(place)?.entry;
    return entry ? readFullName(gazetteer, entry.row) : null;
  }

  return {
    gazetteer,
    locatedPlaces: eventPlaces.filter((place) => getPlaceLocation(place) !== null),
    unplacedPlaces: eventPlaces
      .filter((place) => getPlaceLocation(place) === null)
      .sort((first, second) => second.events.length - first.events.length),
    getPlaceLocation,
    getEventLocation,
    getEventPlace,
    findPlaceByName,
    hasOwnChoice: (place) => getOwnChoice(place).kind !== 'automatic',
    getChoice,
    getLocationName,
  };
}

function createLocation(
  { latitude, longitude }: Coordinates,
  precision: PlaceLocation['precision'],
  isChosen = false,
): PlaceLocation {
  return { latitude, longitude, precision, isChosen };
}
