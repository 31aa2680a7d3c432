import { STANDARD_TAGS } from './standardTags';
import { MONTH_CODES } from '../date/monthNames';

/** The `level [@xref@] TAG` at the start of a line. */
export interface LinePrefix {
  readonly level: number;
  readonly xref: string | null;
  /** Upper case. */
  readonly tag: string;
  /** With any blank lines before it and the one delimiter after the tag. */
  readonly length: number;
  readonly isContinuation: boolean;
  /** True when the line could as well be prose, such as "10 DOWNING ST". */
  readonly isAmbiguous: boolean;
}

// Text that was copied from a web page has no-break spaces (A0) as delimiters.
const LINE_PREFIX = /\s*(\d+)[ \t\xa0]+(?:(@[^@\n]+@)[ \t\xa0]*)?(_[^\0- \xa0]*|\w+)[\0- \xa0]/y;

// Nearly every line starts like an earlier one, and on Hermes a lookup is far cheaper than a match.
const prefixCache = new Map<string, LinePrefix>();
const CACHE_KEY_LENGTH = '2 _FREL '.length;
const MAX_CACHE_SIZE = 10_000;

/** Returns null when the next non-blank line at `offset` is not a GEDCOM line. */
export function readLinePrefix(text: string, offset: number): LinePrefix | null {
  const cacheKey = text.slice(offset, offset + CACHE_KEY_LENGTH);
  const cachedPrefix = prefixCache.get(cacheKey);
  if (cachedPrefix) return cachedPrefix;

  const prefix = matchLinePrefix(text, offset);
  if (prefix && prefix.length <= CACHE_KEY_LENGTH) {
    if (prefixCache.size === MAX_CACHE_SIZE) prefixCache.clear();
    prefixCache.set(cacheKey, prefix);
  }
  return prefix;
}

function matchLinePrefix(text: string, offset: number): LinePrefix | null {
  LINE_PREFIX.lastIndex = offset;
  const match = LINE_PREFIX.exec(text);
  if (!match) return null;
  const xref = match[2] ?? null;
  const writtenTag = match[3] ?? '';
  const tag = writtenTag.toUpperCase();
  const isAmbiguous = xref === null && !STANDARD_TAGS.has(tag) && !tag.startsWith('_');
  if (isAmbiguous && isProseWord(writtenTag)) return null;
  const isContinuation = tag === 'CONC' || tag === 'CONT';
  return {
    level: Number(match[1]),
    xref,
    tag,
    length: match[0].length,
    isContinuation,
    isAmbiguous,
  };
}

function isProseWord(word: string): boolean {
  return !/^[A-Z][A-Z\d_]+$/.test(word) || MONTH_CODES.gregorian.includes(word);
}
