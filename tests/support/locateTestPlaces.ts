import { locatePlaces } from '@/domain/analysis/locations/locatePlaces';
import { applyPlaceChoices, type PlaceChoice } from '@/domain/analysis/locations/PlaceLocations';
import { findPlace } from '@/domain/analysis/places/placeIndex';
import { parseGazetteer } from '@/domain/gazetteer/gazetteerFormat';
import { parseGedcom } from '@/domain/gedcom/parseGedcom';
import { runTaskToCompletion } from '@/domain/task/ChunkedTask';

import { readMapAsset } from './readMapAsset';

export const gazetteer = parseGazetteer(readMapAsset('gazetteer'));

/** `lines` follow the first line of one person. `choices` is keyed by `Place.key`. */
export function locateTestPlaces(lines: string[], choices: Record<string, PlaceChoice> = {}) {
  const text = ['0 HEAD', '1 CHAR UTF-8', '0 @I1@ INDI', ...lines, '0 TRLR'].join('\n');
  const tree = runTaskToCompletion(parseGedcom(new TextEncoder().encode(text)));
  const automatic = runTaskToCompletion(locatePlaces(tree, gazetteer));
  const records = new Map(Object.entries(choices).map(([key, choice]) => [key, { choice }]));
  const locations = applyPlaceChoices(automatic, records);
  const getPlace = (name: string) => findPlace(automatic.index, name)!;
  return {
    ...locations,
    events: tree.people[0]!.events,
    getLocation: (name: string) => locations.getPlaceLocation(getPlace(name)),
    getName: (name: string) => locations.getLocationName(getPlace(name)),
  };
}

export function createResidences(...placeNames: string[]): string[] {
  return placeNames.flatMap((name) => ['1 RESI', `2 PLAC ${name}`]);
}
