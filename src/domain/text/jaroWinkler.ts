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

  const inOrderRatio = (matchCount - suffix.transpositionCount) / matchCount;
  const similarity = (matchCount / first.length + matchCount / second.length + inOrderRatio) / 3;
  if (similarity < MIN_BOOSTED_SIMILARITY) return similarity;
  return similarity + Math.min(prefixLength, MAX_PREFIX_LENGTH) * PREFIX_WEIGHT * (1 - similarity);
}

/** Pairs each character of `first` with the first unpaired equal one within `maxOffset`. */
function matchCharacters(
  first: string,
  second: string,
  maxOffset: number,
): { matchCount: number; transpositionCount: number } {
  const isMatchedInFirst = new Uint8Array(first.length);
  const isMatchedInSecond = new Uint8Array(second.length);
  let matchCount = 0;
  for (let firstIndex = 0; firstIndex < first.length; firstIndex++) {
    const character = first[firstIndex] ?? '';
    let secondIndex = second.indexOf(character, firstIndex - maxOffset);
    while (secondIndex !== -1 && isMatchedInSecond[secondIndex]) {
      secondIndex = second.indexOf(character, secondIndex + 1);
    }
    if (secondIndex !== -1 && secondIndex <= firstIndex + maxOffset) {
      isMatchedInFirst[firstIndex] = 1;
      isMatchedInSecond[secondIndex] = 1;
      matchCount++;
    }
  }

  let outOfOrderCount = 0;
  let firstIndex = 0;
  let secondIndex = 0;
  for (let matchIndex = 0; matchIndex < matchCount; matchIndex++) {
    while (!isMatchedInFirst[firstIndex]) firstIndex++;
    while (!isMatchedInSecond[secondIndex]) secondIndex++;
    if (first[firstIndex++] !== second[secondIndex++]) outOfOrderCount++;
  }
  return { matchCount, transpositionCount: Math.floor(outOfOrderCount / 2) };
}
