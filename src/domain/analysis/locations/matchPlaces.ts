import { chooseEntry, type EntryChoice } from './chooseEntry';
import { FileContext } from './FileContext';
import { narrowLevels } from './narrowLevels';
import { createLevelReader, type Level } from './readLevels';
import type { Gazetteer } from '../../gazetteer/gazetteerFormat';
import { memoize } from '../../memoize';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import type { Place } from '../places/placeIndex';

export type PlaceMatcher = (place: Place) => EntryChoice | null;

const PLACE_BATCH_SIZE = 20;

/** Finds `places` in the gazetteer. The result also matches any other place of the same file. */
export function* matchPlaces(
  gazetteer: Gazetteer,
  places: readonly Place[],
): ChunkedTask<PlaceMatcher> {
  const readLevels = createLevelReader(gazetteer);
  const context = new FileContext();
  /** Holds each place's levels from the first pass until the second. */
  const pendingLevels = new Map<Place, Level[]>();

  const matchPlace: PlaceMatcher = memoize((place: Place) => {
    // A cemetery often has the name of an unrelated town, such as "Oak Hill".
    if (place.isCemetery) return place.parent && matchPlace(place.parent);
    const levels = pendingLevels.get(place) ?? readLevels(place.fullName);
    pendingLevels.delete(place);
    return chooseEntry(levels, context);
  });

  function addToContext(place: Place): void {
    if (place.isCemetery) return;
    const levels = readLevels(place.fullName);
    pendingLevels.set(place, levels);
    context.addName(narrowLevels(levels));
  }

  yield* scaleProgress(forEachInBatches(places, addToContext, PLACE_BATCH_SIZE), 0, 0.6);
  yield* scaleProgress(forEachInBatches(places, matchPlace, PLACE_BATCH_SIZE), 0.6, 1);
  return matchPlace;
}
