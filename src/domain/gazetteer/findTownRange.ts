import type { Gazetteer } from './gazetteerFormat';
import { createNameKey, joinFoldedWords } from './nameKeys';
import { readName } from './readEntry';

/** Returns the rows of the towns whose name starts with `words`, a result of `joinFoldedWords`. */
export function findTownRange(
  gazetteer: Gazetteer,
  words: string,
): { startRow: number; endRow: number } {
  const prefix = createNameKey(words);
  return {
    startRow: findFirstRow(gazetteer, prefix),
    endRow: findFirstRow(gazetteer, `${prefix}\uffff`),
  };
}

/** Returns the first town whose key is not below `key`, by binary search. */
function findFirstRow(gazetteer: Gazetteer, key: string): number {
  let low = gazetteer.areaKinds.length;
  let high = gazetteer.latitudes.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (createNameKey(joinFoldedWords(readName(gazetteer, middle))) < key) low = middle + 1;
    else high = middle;
  }
  return low;
}
