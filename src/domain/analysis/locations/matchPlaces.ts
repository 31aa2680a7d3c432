import { chooseEntry, type EntryChoice } from './chooseEntry';
import { FileContext } from './FileContext';
import { narrowLevels } from './narrowLevels';
import { createLevelReader } from './readLevels';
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

  const matchPlace: PlaceMatcher = memoize((place: Place) => {
    // A cemetery often has the name of an unrelated town, such as "Oak Hill".
    if (place.isCemetery) return place.parent && matchPlace(place.parent);
    return chooseEntry(readLevels(place.fullName), context);
  });

  function addToContext(place: Place): void {
    if (!place.isCemetery) context.addName(narrowLevels(readLevels(place.fullName)));
  }

  yield* scaleProgress(forEachInBatches(places, addToContext, PLACE_BATCH_SIZE), 0, 0.6);
  yield* scaleProgress(forEachInBatches(places, matchPlace, PLACE_BATCH_SIZE), 0.6, 1);
  return matchPlace;
}
