import { forEachEvent } from '@/domain/analysis/forEachEvent';
import { locatePlaces } from '@/domain/analysis/locations/locatePlaces';
import { applyPlaceChoices } from '@/domain/analysis/locations/PlaceLocations';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { runTaskToCompletion } from '@/domain/task/ChunkedTask';

import { readGazetteer } from '../gazetteer/readGazetteer';

/** Returns one entry for each distinct PLAC value of an event, in file order. */
export function listPlaceLocations(tree: FamilyTree): object[] {
  const automatic = runTaskToCompletion(locatePlaces(tree, readGazetteer()));
  const { findPlaceByName, getPlaceLocation } = applyPlaceChoices(automatic, new Map());
  const names = new Set<string>();
  runTaskToCompletion(forEachEvent(tree, ({ place }) => place !== null && names.add(place)));
  return [...names].map((name) => {
    const place = findPlaceByName(name);
    const location = place && getPlaceLocation(place);
    const { latitude = null, longitude = null, precision = null } = location ?? {};
    return { name, latitude, longitude, precision };
  });
}
