import { forEachBatch, type ChunkedTask } from '../task/ChunkedTask';

const BATCH_SIZE = 10_000;

/**
 * Returns the items whose key, at the same index of `keys`, contains all of `words`.
 * Returns `items` itself when `words` is empty.
 */
export function* filterByWords<Item extends object>(
  items: readonly Item[],
  keys: readonly string[],
  words: readonly string[],
): ChunkedTask<readonly Item[]> {
  // The longest word rejects the most keys.
  const [longestWord, ...otherWords] = [...words].sort(
    (first, second) => second.length - first.length,
  );
  if (longestWord === undefined) return items;
  const hasOtherWords = otherWords.length > 0;

  // On Hermes, filling a preallocated array is several times faster than `push`.
  const matches = new Array<Item>(items.length);
  let matchCount = 0;

  function scanBatch(startIndex: number, endIndex: number, firstWord: string): void {
    for (let index = startIndex; index < endIndex; index++) {
      const key = keys[index];
      if (!key?.includes(firstWord)) continue;
      if (hasOtherWords && !containsAllWords(key, otherWords)) continue;
      const item = items[index];
      if (item) matches[matchCount++] = item;
    }
  }

  yield* forEachBatch(keys.length, BATCH_SIZE, (startIndex, endIndex) =>
    scanBatch(startIndex, endIndex, longestWord),
  );
  matches.length = matchCount;
  return matches;
}

function containsAllWords(key: string, words: readonly string[]): boolean {
  for (const word of words) {
    if (!key.includes(word)) return false;
  }
  return true;
}
