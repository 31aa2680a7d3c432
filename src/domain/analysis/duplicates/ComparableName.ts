import { foldText } from '../text/foldText';
import { computeJaroWinkler, MAX_PREFIX_LENGTH, PREFIX_WEIGHT } from '../text/jaroWinkler';

const MIN_NAME_SIMILARITY = 0.88;

/** Jaro-Winkler takes quadratic time, so a name is cut at the length of a GEDCOM line. */
const MAX_NAME_LENGTH = 255;
const SPACE_AND_PUNCTUATION = /[\s!-/:-@[-`{-~]+/g;

/** Further occurrences of one character are too rare to tighten the bound. */
const MASK_COUNT = 8;

/** The number of set bits in each 16-bit value; two lookups cover a 32-bit mask. */
const BIT_COUNTS = new Uint8Array(0x10000);
for (let value = 1; value < BIT_COUNTS.length; value++) {
  BIT_COUNTS[value] = (BIT_COUNTS[value >> 1] ?? 0) + (value & 1);
}

const ROUNDING_TOLERANCE = 1e-9;
const MIN_MATCH_SHARE_WITH_PREFIX = computeMinMatchShare(MAX_PREFIX_LENGTH);
const MIN_MATCH_SHARE_WITHOUT_PREFIX = computeMinMatchShare(0);

export interface ComparableName {
  /** Folded, with single spaces in place of punctuation. */
  readonly text: string;
  readonly length: number;
  readonly initialCode: number;
  /** Mask `n` has bit `code % 32` set when `text` has more than `n` characters with such a code. */
  readonly occurrenceMasks: Int32Array;
}

export function normalizeName(name: string): string {
  return foldText(name.slice(0, MAX_NAME_LENGTH)).replace(SPACE_AND_PUNCTUATION, ' ').trim();
}

export function createComparableName(name: string): ComparableName {
  const text = normalizeName(name);
  const occurrenceMasks = new Int32Array(MASK_COUNT);
  for (let index = 0; index < text.length; index++) {
    const bit = 1 << (text.charCodeAt(index) % 32);
    let maskIndex = 0;
    while ((occurrenceMasks[maskIndex] ?? 0) & bit) maskIndex++;
    occurrenceMasks[maskIndex] = (occurrenceMasks[maskIndex] ?? 0) | bit;
  }
  return { text, length: text.length, initialCode: text.charCodeAt(0), occurrenceMasks };
}

/**
 * Returns the Jaro-Winkler similarity if it reaches `MIN_NAME_SIMILARITY`, otherwise null.
 * Each mask bit that only one name has is a character without a match. That bounds the number of
 * matches from above, and so rejects most pairs cheaply without losing any.
 */
export function matchNames(first: ComparableName, second: ComparableName): number | null {
  const minMatchShare =
    first.initialCode === second.initialCode
      ? MIN_MATCH_SHARE_WITH_PREFIX
      : MIN_MATCH_SHARE_WITHOUT_PREFIX;
  const totalLength = first.length + second.length;
  const minMatchCount = (minMatchShare * first.length * second.length) / totalLength;
  const maxUnmatchedCount = totalLength - 2 * minMatchCount;

  let unmatchedCount = 0;
  for (let maskIndex = 0; maskIndex < MASK_COUNT; maskIndex++) {
    const mask = (first.occurrenceMasks[maskIndex] ?? 0) ^ (second.occurrenceMasks[maskIndex] ?? 0);
    unmatchedCount += (BIT_COUNTS[mask & 0xffff] ?? 0) + (BIT_COUNTS[mask >>> 16] ?? 0);
    if (unmatchedCount > maxUnmatchedCount) return null;
  }

  const similarity = computeJaroWinkler(first.text, second.text);
  return similarity >= MIN_NAME_SIMILARITY ? similarity : null;
}

/**
 * Returns the lowest `matchCount / first.length + matchCount / second.length` with which names
 * that have a common prefix of `prefixLength` and no transposition reach `MIN_NAME_SIMILARITY`.
 */
function computeMinMatchShare(prefixLength: number): number {
  const prefixBonus = prefixLength * PREFIX_WEIGHT;
  const minJaroSimilarity = (MIN_NAME_SIMILARITY - prefixBonus) / (1 - prefixBonus);
  return 3 * minJaroSimilarity - 1 - ROUNDING_TOLERANCE;
}
