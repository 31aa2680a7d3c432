export const MAX_PREFIX_LENGTH = 4;
export const PREFIX_WEIGHT = 0.1;
const MIN_BOOSTED_SIMILARITY = 0.7;

/** Returns the Jaro-Winkler similarity of two strings, from 0 to 1, by UTF-16 code unit. */
export function computeJaroWinkler(first: string, second: string): number {
  if (first === second) return 1;
  const similarity = computeJaro(first, second);
  if (similarity < MIN_BOOSTED_SIMILARITY) return similarity;
  return similarity + measureCommonPrefix(first, second) * PREFIX_WEIGHT * (1 - similarity);
}

function measureCommonPrefix(first: string, second: string): number {
  let prefixLength = 0;
  while (prefixLength < MAX_PREFIX_LENGTH && first[prefixLength] === second[prefixLength]) {
    prefixLength++;
  }
  return prefixLength;
}

function computeJaro(first: string, second: string): number {
  const maxOffset = Math.max(Math.floor(Math.max(first.length, second.length) / 2) - 1, 0);
  const isMatchedInSecond = new Uint8Array(second.length);
  const matchedCharacters: string[] = [];
  for (let firstIndex = 0; firstIndex < first.length; firstIndex++) {
    const character = first.charAt(firstIndex);
    let secondIndex = second.indexOf(character, firstIndex - maxOffset);
    while (secondIndex !== -1 && isMatchedInSecond[secondIndex]) {
      secondIndex = second.indexOf(character, secondIndex + 1);
    }
    if (secondIndex !== -1 && secondIndex <= firstIndex + maxOffset) {
      isMatchedInSecond[secondIndex] = 1;
      matchedCharacters.push(character);
    }
  }

  const matchCount = matchedCharacters.length;
  if (matchCount === 0) return 0;
  let outOfOrderCount = 0;
  let matchIndex = 0;
  for (let secondIndex = 0; matchIndex < matchCount; secondIndex++) {
    if (!isMatchedInSecond[secondIndex]) continue;
    if (second[secondIndex] !== matchedCharacters[matchIndex]) outOfOrderCount++;
    matchIndex++;
  }
  const inOrderShare = (matchCount - Math.floor(outOfOrderCount / 2)) / matchCount;
  return (matchCount / first.length + matchCount / second.length + inOrderShare) / 3;
}
