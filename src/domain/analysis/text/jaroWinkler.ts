export const MAX_PREFIX_LENGTH = 4;
export const PREFIX_WEIGHT = 0.1;
const MIN_BOOSTED_SIMILARITY = 0.7;

/** Returns the Jaro-Winkler similarity of two strings, from 0 to 1, by UTF-16 code unit. */
export function computeJaroWinkler(first: string, second: string): number {
  if (first === second) return 1;
  let prefixLength = 0;
  while (first[prefixLength] === second[prefixLength]) prefixLength++;

  // The characters of the common prefix match each other in order, so they need no search.
  const maxOffset = Math.max(Math.floor(Math.max(first.length, second.length) / 2) - 1, 0);
  const suffix = matchCharacters(first.slice(prefixLength), second.slice(prefixLength), maxOffset);
  const matchCount = prefixLength + suffix.matchCount;
  if (matchCount === 0) return 0;

  const inOrderShare = (matchCount - suffix.transpositionCount) / matchCount;
  const similarity = (matchCount / first.length + matchCount / second.length + inOrderShare) / 3;
  if (similarity < MIN_BOOSTED_SIMILARITY) return similarity;
  return similarity + Math.min(prefixLength, MAX_PREFIX_LENGTH) * PREFIX_WEIGHT * (1 - similarity);
}

/** Pairs each character of `first` with the first unpaired equal one within `maxOffset`. */
function matchCharacters(
  first: string,
  second: string,
  maxOffset: number,
): { matchCount: number; transpositionCount: number } {
  const isMatchedInSecond = new Uint8Array(second.length);
  const matchedCharacters = new Array<string>(first.length);
  let matchCount = 0;
  for (let firstIndex = 0; firstIndex < first.length; firstIndex++) {
    const character = first[firstIndex] ?? '';
    let secondIndex = second.indexOf(character, firstIndex - maxOffset);
    while (secondIndex !== -1 && isMatchedInSecond[secondIndex]) {
      secondIndex = second.indexOf(character, secondIndex + 1);
    }
    if (secondIndex !== -1 && secondIndex <= firstIndex + maxOffset) {
      isMatchedInSecond[secondIndex] = 1;
      matchedCharacters[matchCount++] = character;
    }
  }

  let outOfOrderCount = 0;
  let matchIndex = 0;
  for (let secondIndex = 0; matchIndex < matchCount; secondIndex++) {
    if (!isMatchedInSecond[secondIndex]) continue;
    if (second[secondIndex] !== matchedCharacters[matchIndex]) outOfOrderCount++;
    matchIndex++;
  }
  return { matchCount, transpositionCount: Math.floor(outOfOrderCount / 2) };
}
