import { BIT_COUNTS, type MaskedName } from './MaskedName';
import { computeJaroWinkler, MAX_PREFIX_LENGTH, PREFIX_WEIGHT } from '../../text/jaroWinkler';

const MIN_NAME_SIMILARITY = 0.88;
const ROUNDING_TOLERANCE = 1e-9;

/** By the length of the common prefix. */
const MIN_MATCH_RATIOS = Array.from({ length: MAX_PREFIX_LENGTH + 1 }, (_, prefixLength) =>
  computeMinMatchRatio(prefixLength),
);
const MIN_MATCH_RATIO_WITHOUT_PREFIX = computeMinMatchRatio(0);

/**
 * Returns the Jaro-Winkler similarity if it reaches `MIN_NAME_SIMILARITY`, otherwise null.
 * Each matching character is a mask bit that both names have. That bounds the number of matches
 * from above, and so rejects most pairs cheaply without losing any.
 */
export function matchNames(first: MaskedName, second: MaskedName): number | null {
  const minMatchRatio =
    first.initialCode === second.initialCode
      ? getMinMatchRatio(first.text, second.text)
      : MIN_MATCH_RATIO_WITHOUT_PREFIX;
  const firstLength = first.length;
  const secondLength = second.length;
  // The required number of matches, less the common bits counted so far.
  let missingCount = (minMatchRatio * firstLength * secondLength) / (firstLength + secondLength);

  let mask = first.firstMask;
  let otherMask = second.firstMask;
  while (mask && otherMask) {
    missingCount -= BIT_COUNTS[mask.lowBits & otherMask.lowBits] ?? 0;
    missingCount -= BIT_COUNTS[mask.highBits & otherMask.highBits] ?? 0;
    if (missingCount > mask.remainingCount || missingCount > otherMask.remainingCount) return null;
    mask = mask.next;
    otherMask = otherMask.next;
  }

  const similarity = computeJaroWinkler(first.text, second.text);
  return similarity >= MIN_NAME_SIMILARITY ? similarity : null;
}

function getMinMatchRatio(first: string, second: string): number {
  let prefixLength = 0;
  while (prefixLength < MAX_PREFIX_LENGTH && first[prefixLength] === second[prefixLength]) {
    prefixLength++;
  }
  return MIN_MATCH_RATIOS[prefixLength] ?? 0;
}

/**
 * Returns the lowest `matchCount / first.length + matchCount / second.length` with which names
 * that have a common prefix of `prefixLength` and no transposition reach `MIN_NAME_SIMILARITY`.
 */
function computeMinMatchRatio(prefixLength: number): number {
  const prefixBonus = prefixLength * PREFIX_WEIGHT;
  const minJaroSimilarity = (MIN_NAME_SIMILARITY - prefixBonus) / (1 - prefixBonus);
  return 3 * minJaroSimilarity - 1 - ROUNDING_TOLERANCE;
}
