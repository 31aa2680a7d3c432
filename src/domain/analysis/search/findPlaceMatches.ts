import { parseRangeWord } from './yearRanges';
import type { FamilyTree } from '../../model/FamilyTree';
import { scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { filterInBatches } from '../../task/filterInBatches';
import { filterByWords } from '../../text/filterByWords';
import { foldText } from '../../text/foldText';
import { narrowPlace } from '../places/narrowPlace';
import { placeIndex, type Place } from '../places/placeIndex';
import type { ScopeMembers } from '../scope/ScopeMembers';

const PLACE_BATCH_SIZE = 500;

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
  const selectNamed = filterInBatches(candidates, ({ name }) =>
    placeWords.some((word) => foldText(name).includes(word)),
  );
  const namedPlaces = yield* scaleProgress(selectNamed, 0.9, 0.95);
  for (const [index, place] of namedPlaces.entries()) {
    const { totalEventCount } = yield* scaleProgress(narrowPlace(place, members), 0.95, 0.95);
    if (totalEventCount > 0) matches.push({ kind: 'place', place, eventCount: totalEventCount });
    if (index % PLACE_BATCH_SIZE === 0) yield 0.95;
  }
  return matches;
}
