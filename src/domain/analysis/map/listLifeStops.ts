import { computeDistanceKm } from '../../gazetteer/Coordinates';
import { isDisproven } from '../../model/events';
import { getLifeEvents } from '../../model/lifeEvents';
import type { Person } from '../../model/records';
import { isApproximate, type PlaceLocation } from '../locations/PlaceLocation';
import type { PlaceLocations } from '../locations/PlaceLocations';

/** A church and its town are one stop. */
const MAX_STOP_RADIUS_KM = 5;

export interface LifeStop {
  readonly name: string;
  readonly location: PlaceLocation;
}

/**
 * Returns the located places of the person's events in life order. Consecutive events at one
 * location are one stop, and an area is left out where another stop is a place within it.
 */
export function listLifeStops(person: Person, locations: PlaceLocations): LifeStop[] {
  const visits = getLifeEvents(person).flatMap(({ event }) => {
    const place = locations.getEventPlace(event);
    const location = locations.getEventLocation(event);
    return place && location && !isDisproven(event) ? { place, location } : [];
  });
  return visits
    .filter(
      ({ place, location }) =>
        !isApproximate(location) ||
        !visits.some((other) => other.place.key.endsWith(`, ${place.key}`)),
    )
    .map(({ place, location }) => ({ name: place.name, location }))
    .filter(({ location }, index, stops) => {
      const previous = stops[index - 1]?.location;
      return !previous || computeDistanceKm(previous, location) > MAX_STOP_RADIUS_KM;
    });
}
