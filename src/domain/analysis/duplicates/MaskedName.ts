import { foldText } from '../../text/foldText';

/** Jaro-Winkler takes quadratic time, so a name is cut at the length of a GEDCOM line. */
const MAX_NAME_LENGTH = 255;
const SPACE_AND_PUNCTUATION = /[\s!-/:-@[-`{-~]+/g;

/** A name with the bit masks of its characters, from which `matchNames` bounds the similarity. */
export interface MaskedName {
  /** Folded, with single spaces in place of punctuation. */
  readonly text: string;
  readonly length: number;
  readonly initialCode: number;
  /** Null for an empty `text`. */
  readonly firstMask: OccurrenceMask | null;
}

/**
 * A node of a linked list. Mask `n`, counted from 1, has bit `code % 32` set when the name has at
 * least `n` characters with such a code. It is stored as two halves of 16 bits.
 */
interface OccurrenceMask {
  readonly lowBits: number;
  readonly highBits: number;
  /** The number of set bits in all later masks. */
  readonly remainingCount: number;
  readonly next: OccurrenceMask | null;
}

/** The number of set bits in each 16-bit value. */
export const BIT_COUNTS = new Uint8Array(0x10000);
for (let value = 1; value < BIT_COUNTS.length; value++) {
  BIT_COUNTS[value] = (BIT_COUNTS[value >> 1] ?? 0) + (value & 1);
}

export function normalizeName(name: string): string {
  return foldText(name.slice(0, MAX_NAME_LENGTH)).replace(SPACE_AND_PUNCTUATION, ' ').trim();
}

export function createMaskedName(name: string): MaskedName {
  const text = normalizeName(name);
  const firstMask = buildOccurrenceMasks(text);
  return { text, length: text.length, initialCode: text.charCodeAt(0), firstMask };
}

function buildOccurrenceMasks(text: string): OccurrenceMask | null {
  const masks = new Int32Array(text.length + 1);
  for (let index = 0; index < text.length; index++) {
    const bit = 1 << (text.charCodeAt(index) % 32);
    let maskIndex = 0;
    while ((masks[maskIndex] ?? 0) & bit) maskIndex++;
    masks[maskIndex] = (masks[maskIndex] ?? 0) | bit;
  }

  let next: OccurrenceMask | null = null;
  let remainingCount = 0;
  for (let maskIndex = masks.indexOf(0) - 1; maskIndex >= 0; maskIndex--) {
    const bits = masks[maskIndex] ?? 0;
    const lowBits = bits & 0xffff;
    const highBits = bits >>> 16;
    next = { lowBits, highBits, remainingCount, next };
    remainingCount += (BIT_COUNTS[lowBits] ?? 0) + (BIT_COUNTS[highBits] ?? 0);
  }
  return next;
}
