import { getEventCategory, getEventDate, type EventCategory } from '../../model/events';
import { isSupersededVersion } from '../../model/eventVersions';
import { getKeyYear, hasYear } from '../../model/GedDate';
import type { GedEvent } from '../../model/records';
import { getDecadeYears, type YearRange } from '../../model/yearPeriods';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import type { PlaceLocation } from '../locations/PlaceLocation';
import type { PlaceLocations } from '../locations/PlaceLocations';
import type { Place } from '../places/placeIndex';
import type { ScopeMembers } from '../scope/ScopeMembers';
import { buildHistogram, type HistogramBin } from '../timeline/buildHistogram';

const EVENT_BATCH_SIZE = 500;

/** The year of an undated event, and the end year that selects every event. */
export const ALL_YEARS = Infinity;

export type MapCategory = EventCategory | 'all';

/** A located place with some of its events. */
export interface MapSite {
  readonly place: Place;
  readonly location: PlaceLocation;
  readonly events: readonly GedEvent[];
}

export interface MapData {
  /** None is without events. */
  readonly sites: readonly MapSite[];
  readonly bins: readonly HistogramBin[];
  /** Null when no event is dated. */
  readonly years: YearRange | null;
}

export function getEventYear(event: GedEvent): number {
  const date = getEventDate(event);
  return hasYear(date) ? getKeyYear(date.sortKey) : ALL_YEARS;
}

/** Collects the located events of `members` and `category`, in their preferred versions only. */
export function* loadMapData(
  locations: PlaceLocations,
  members: ScopeMembers,
  category: MapCategory,
): ChunkedTask<MapData> {
  const sites: MapSite[] = [];
  const eventCountsByYear = new Map<number, number>();

  function addEvent(event: GedEvent, events: GedEvent[]): void {
    if (category !== 'all' && getEventCategory(event) !== category) return;
    if (!members.hasEvent(event) || isSupersededVersion(event)) return;
    events.push(event);
    const year = getEventYear(event);
    if (year !== ALL_YEARS) eventCountsByYear.set(year, (eventCountsByYear.get(year) ?? 0) + 1);
  }

  const places = locations.locatedPlaces;
  for (const [index, place] of places.entries()) {
    const events: GedEvent[] = [];
    const task = forEachInBatches(
      place.events,
      (event) => addEvent(event, events),
      EVENT_BATCH_SIZE,
    );
    yield* scaleProgress(task, index / places.length, (index + 1) / places.length);
    const location = locations.getPlaceLocation(place);
    if (location && events.length > 0) sites.push({ place, location, events });
  }

  const yearCounts = [...eventCountsByYear].sort(([first], [second]) => first - second);
  const startYear = yearCounts[0]?.[0];
  const endYear = yearCounts[yearCounts.length - 1]?.[0];
  return {
    sites,
    bins: buildHistogram(
      yearCounts.map(([year, eventCount]) => ({ ...getDecadeYears(year), eventCount })),
    ),
    years: startYear !== undefined && endYear !== undefined ? { startYear, endYear } : null,
  };
}
