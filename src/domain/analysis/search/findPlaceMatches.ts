import { parseRangeWord } from './yearRanges';
import type { FamilyTree } from '../../model/FamilyTree';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { filterByWords } from '../../text/filterByWords';
import { foldText } from '../../text/foldText';
import { placeIndex, type Place } from '../places/placeIndex';
import type { ScopeMembers } from '../scope/ScopeMembers';

const PLACE_BATCH_SIZE = 50;

export interface PlaceMatch {
  readonly kind: 'place';
  readonly place: Place;
  /** The events of the scope's members at the place and at all places within it. */
  readonly eventCount: number;
}

/**
 * Returns the places whose full name has all of `words`, year ranges aside. One word must be in the
 * place's own name, or a country would list each of its towns.
 */
export function* findPlaceMatches(
  tree: FamilyTree,
  words: readonly string[],
  members: ScopeMembers,
): ChunkedTask<PlaceMatch[]> {
  const placeWords = words.filter((word) => parseRangeWord(word) === null);
  if (placeWords.length === 0) return [];
  const { places, keys } = yield* scaleProgress(placeIndex.load(tree), 0, 0.8);
  const candidates = yield* scaleProgress(filterByWords(places, keys, placeWords), 0.8, 0.9);
  const matches: PlaceMatch[] = [];

  function addMatch(place: Place): void {
    const name = foldText(place.name);
    if (!placeWords.some((word) => name.includes(word))) return;
    const eventCount = members.isEveryone ? place.totalEventCount : countEvents(place, members);
    if (eventCount > 0) matches.push({ kind: 'place', place, eventCount });
  }

  yield* scaleProgress(forEachInBatches(candidates, addMatch, PLACE_BATCH_SIZE), 0.9, 1);
  return matches;
}

function countEvents({ events, children }: Place, members: ScopeMembers): number {
  const ownCount = events.filter(members.hasEvent).length;
  return children.reduce((count, child) => count + countEvents(child, members), ownCount);
}
