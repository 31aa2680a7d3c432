import { locatePlaces, type AutomaticLocations } from './locatePlaces';
import { applyPlaceChoices, type PlaceChoices, type PlaceLocations } from './PlaceLocations';
import type { Gazetteer } from '../../gazetteer/gazetteerFormat';
import type { FamilyTree } from '../../model/FamilyTree';
import type { ChunkedTask } from '../../task/ChunkedTask';
import { defineTreeIndex, type TreeIndex } from '../../task/TreeIndex';

const indexesByTree = new WeakMap<FamilyTree, TreeIndex<AutomaticLocations>>();
const latestResults = new WeakMap<
  AutomaticLocations,
  { readonly choices: PlaceChoices; readonly locations: PlaceLocations }
>();

/** Runs `locatePlaces` once for each tree, however many screens ask. */
export function loadLocations(
  tree: FamilyTree,
  gazetteer: Gazetteer,
): ChunkedTask<AutomaticLocations> {
  const index =
    indexesByTree.get(tree) ?? defineTreeIndex((keyTree) => locatePlaces(keyTree, gazetteer));
  indexesByTree.set(tree, index);
  return index.load(tree);
}

export function getCachedLocations(tree: FamilyTree): AutomaticLocations | null {
  return indexesByTree.get(tree)?.getCached(tree) ?? null;
}

/** Returns the same object until `choices` changes. */
export function getPlaceLocations(
  automatic: AutomaticLocations,
  choices: PlaceChoices,
): PlaceLocations {
  const latest = latestResults.get(automatic);
  if (latest?.choices === choices) return latest.locations;
  const locations = applyPlaceChoices(automatic, choices);
  latestResults.set(automatic, { choices, locations });
  return locations;
}
