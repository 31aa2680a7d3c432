import type { FamilyTree } from '../../model/FamilyTree';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { sortInChunks } from '../../task/sortInChunks';
import { foldText } from '../../text/foldText';
import { isPlaceholderText } from '../../text/isPlaceholderText';
import { placeIndex, type Place } from '../places/placeIndex';
import { surnameIndex } from '../surnames/surnameIndex';

/** A surname with its people in each tree, or a place with its events. */
export interface SharedName {
  /** As the open tree spells it. */
  readonly name: string;
  readonly ourCount: number;
  readonly theirCount: number;
}

export function* findSharedSurnames(
  otherTree: FamilyTree,
  tree: FamilyTree,
): ChunkedTask<readonly SharedName[]> {
  const theirGroups = yield* scaleProgress(surnameIndex.load(otherTree), 0, 0.5);
  const ourGroups = yield* scaleProgress(surnameIndex.load(tree), 0.5, 0.8);
  const theirCounts = new Map<string, number>();
  const counting = forEachInBatches(theirGroups, ({ key, people }) => {
    theirCounts.set(key, people.length);
  });
  yield* scaleProgress(counting, 0.8, 0.85);

  const shared: SharedName[] = [];
  const listing = forEachInBatches(ourGroups, ({ key, name, people }) => {
    const theirCount = theirCounts.get(key);
    if (theirCount && !isPlaceholderText(name)) {
      shared.push({ name, ourCount: people.length, theirCount });
    }
  });
  yield* scaleProgress(listing, 0.85, 0.9);
  return yield* scaleProgress(sortInChunks(shared, compareSharedNames), 0.9, 1);
}

/** A region is left out when a place within it is shared too. */
export function* findSharedPlaces(
  otherTree: FamilyTree,
  tree: FamilyTree,
): ChunkedTask<readonly SharedName[]> {
  const theirIndex = yield* scaleProgress(placeIndex.load(otherTree), 0, 0.4);
  const ourIndex = yield* scaleProgress(placeIndex.load(tree), 0.4, 0.8);
  const theirCounts = new Map<string, number>();
  const counting = forEachInBatches(theirIndex.places, (place) => {
    const key = getLocalKey(place);
    theirCounts.set(key, (theirCounts.get(key) ?? 0) + place.totalEventCount);
  });
  yield* scaleProgress(counting, 0.8, 0.85);

  const regions = new Set<Place>();
  const marking = forEachInBatches(ourIndex.places, (place) => {
    if (!theirCounts.has(getLocalKey(place))) return;
    for (let region = place.parent; region; region = region.parent) regions.add(region);
  });
  yield* scaleProgress(marking, 0.85, 0.9);

  const shared: SharedName[] = [];
  const listing = forEachInBatches(ourIndex.places, (place) => {
    const theirCount = theirCounts.get(getLocalKey(place));
    const isNamed = !isPlaceholderText(place.name);
    if (theirCount && isNamed && !regions.has(place)) {
      shared.push({ name: place.fullName, ourCount: place.totalEventCount, theirCount });
    }
  });
  yield* scaleProgress(listing, 0.9, 0.95);
  return yield* scaleProgress(sortInChunks(shared, compareSharedNames), 0.95, 1);
}

/** Two researchers rarely write the same outer levels, so only the first two are compared. */
function getLocalKey({ name, parent }: Place): string {
  return foldText(`${name},${parent?.name ?? ''}`);
}

/** A name that is frequent in both trees comes first. */
function compareSharedNames(first: SharedName, second: SharedName): number {
  return (
    Math.min(second.ourCount, second.theirCount) - Math.min(first.ourCount, first.theirCount) ||
    second.ourCount + second.theirCount - first.ourCount - first.theirCount
  );
}
