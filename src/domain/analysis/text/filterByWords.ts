import type { ChunkedTask } from '../../task/ChunkedTask';

const BATCH_SIZE = 10_000;

/**
 * Returns the items whose key, at the same index of `keys`, contains all of `words`.
 * Returns `items` itself when `words` is empty.
 */
export function* filterByWords<Item>(
  items: readonly Item[],
  keys: readonly string[],
  words: readonly string[],
): ChunkedTask<readonly Item[]> {
  const [firstWord, ...otherWords] = words;
  if (firstWord === undefined) return items;
  const matches: Item[] = [];
  for (let index = 0; index < keys.length; index++) {
    const key = keys[index];
    if (key?.includes(firstWord) && containsAllWords(key, otherWords)) {
      const item = items[index];
      if (item !== undefined) matches.push(item);
    }
    if ((index + 1) % BATCH_SIZE === 0) yield index / keys.length;
  }
  return matches;
}

function containsAllWords(key: string, words: readonly string[]): boolean {
  for (const word of words) {
    if (!key.includes(word)) return false;
  }
  return true;
}
