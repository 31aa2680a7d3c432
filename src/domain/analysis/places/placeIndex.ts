import { isBurial, listCemeteryParts, readBurialLocations } from './cemeteries';
import { memoize } from '../../memoize';
import type { FamilyTree } from '../../model/FamilyTree';
import type { GedEvent } from '../../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { sortInChunks } from '../../task/sortInChunks';
import { defineTreeIndex } from '../../task/TreeIndex';
import { compareKeys } from '../../text/compareKeys';
import { foldText } from '../../text/foldText';
import { normalizePlaceName, PART_SEPARATOR, splitPlaceParts } from '../../text/placeNames';
import { forEachEvent } from '../forEachEvent';

/** One level of the comma hierarchy. Spellings that differ in case or accents are one place. */
export interface Place {
  /** The most specific part, such as "Ludlow". */
  readonly name: string;
  /** All parts, such as "Ludlow, Shropshire, England". */
  readonly fullName: string;
  /** The folded `fullName`. */
  readonly key: string;
  readonly parent: Place | null;
  /** The number of places that contain this one. */
  readonly depth: number;
  /** Whether a burial names it in its value, CEME or ADDR. It then is within that burial's PLAC. */
  readonly isCemetery: boolean;
  readonly children: readonly Place[];
  /** The events at exactly this place. */
  readonly events: readonly GedEvent[];
  /** The number of events at this place and at all places within it. */
  readonly totalEventCount: number;
}

/** Every list of places, `Place.children` included, has the most events first. */
export interface PlaceIndex {
  /** The places of every level. */
  readonly places: readonly Place[];
  /** The key of each of `places`. */
  readonly keys: readonly string[];
  readonly topLevelPlaces: readonly Place[];
  readonly placesByKey: ReadonlyMap<string, Place>;
}

interface MutablePlace extends Place {
  readonly parent: MutablePlace | null;
  readonly children: Place[];
  readonly events: GedEvent[];
  isCemetery: boolean;
  totalEventCount: number;
}

export const placeIndex = defineTreeIndex(buildPlaceIndex);

/** Returns the place of the PLAC value `text`, or of the trailing part of one. */
export function findPlace(index: PlaceIndex, text: string): Place | null {
  return index.placesByKey.get(foldText(normalizePlaceName(text))) ?? null;
}

/** Returns `place` and every place within it, each before its children. */
export function* listPlacesWithin(place: Place): ChunkedTask<Place[]> {
  const places = [place];
  // The loop also visits the places that it appends.
  const traversal = forEachInBatches(places, ({ children }) => {
    for (const child of children) places.push(child);
  });
  yield* scaleProgress(traversal, 0, 0);
  return places;
}

function* buildPlaceIndex(tree: FamilyTree): ChunkedTask<PlaceIndex> {
  const placesByKey = new Map<string, MutablePlace>();
  const unsortedPlaces: MutablePlace[] = [];

  function findOrAddPlace(parent: MutablePlace | null, name: string): MutablePlace {
    const key = parent ? foldText(name) + PART_SEPARATOR + parent.key : foldText(name);
    let place = placesByKey.get(key);
    if (!place) {
      const fullName = parent ? name + PART_SEPARATOR + parent.fullName : name;
      const depth = parent ? parent.depth + 1 : 0;
      place = {
        name,
        fullName,
        key,
        parent,
        depth,
        isCemetery: false,
        children: [],
        events: [],
        totalEventCount: 0,
      };
      placesByKey.set(key, place);
      unsortedPlaces.push(place);
    }
    return place;
  }

  const getPlace = memoize((text: string) =>
    splitPlaceParts(text).reduceRight<MutablePlace | null>(findOrAddPlace, null),
  );
  const burialLocations = yield* scaleProgress(readBurialLocations(tree), 0, 0.2);

  function addEvent(event: GedEvent): void {
    const place = event.place === null ? null : getPlace(event.place);
    const cemetery = isBurial(event) ? findOrAddCemetery(place, event) : null;
    (cemetery ?? place)?.events.push(event);
  }

  function findOrAddCemetery(place: MutablePlace | null, burial: GedEvent): MutablePlace | null {
    const parts = listCemeteryParts(burial, burialLocations.get(burial) ?? null);
    if (parts.length === 0) return null;
    const cemetery = parts.reduceRight<MutablePlace | null>(findOrAddPlace, place);
    if (cemetery) cemetery.isCemetery = true;
    return cemetery;
  }

  yield* scaleProgress(forEachEvent(tree, addEvent), 0.2, 0.75);
  yield* scaleProgress(forEachInBatches(unsortedPlaces, addToTotalEventCounts), 0.75, 0.75);
  const places = yield* scaleProgress(sortInChunks(unsortedPlaces, comparePlaces), 0.75, 0.95);

  const keys: string[] = [];
  const topLevelPlaces: Place[] = [];
  const linkPlaces = forEachInBatches(places, (place) => {
    keys.push(place.key);
    (place.parent?.children ?? topLevelPlaces).push(place);
  });
  yield* scaleProgress(linkPlaces, 0.95, 1);
  return { places, keys, topLevelPlaces, placesByKey };
}

function addToTotalEventCounts(place: MutablePlace): void {
  for (let level: MutablePlace | null = place; level; level = level.parent) {
    level.totalEventCount += place.events.length;
  }
}

export function comparePlaces(first: Place, second: Place): number {
  return (
    second.totalEventCount - first.totalEventCount ||
    first.depth - second.depth ||
    compareKeys(first, second)
  );
}
