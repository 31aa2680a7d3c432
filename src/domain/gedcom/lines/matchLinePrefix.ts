import { STANDARD_TAGS } from './standardTags';
import { MONTH_CODES } from '../date/monthNames';
import { MAX_NESTING_LEVEL } from '../limits';

/** The `level [@xref@] TAG` at the start of a line. */
export interface LinePrefix {
  readonly level: number;
  readonly xref: string | null;
  /** Upper case. */
  readonly tag: string;
  /** With any blank lines before it and the one delimiter after the tag. */
  readonly length: number;
  /** False when that delimiter is the line ending. */
  readonly hasValue: boolean;
  readonly isContinuation: boolean;
  /** True when the line could as well be prose, such as "10 DOWNING ST". */
  readonly isAmbiguous: boolean;
}

// Text that was copied from a web page has no-break spaces (A0) as delimiters.
const LINE_PREFIX = /\s*\d+[ \t\xa0]+(?:(@[^@\n]+@)[ \t\xa0]*)?(_[^\0- \xa0]*|\w+)[\0- \xa0]/y;

/** Returns null when the next non-blank line at `offset` is not a GEDCOM line. */
export function matchLinePrefix(text: string, offset: number): LinePrefix | null {
  LINE_PREFIX.lastIndex = offset;
  const match = LINE_PREFIX.exec(text);
  if (!match) return null;
  const prefixText = match[0];
  const xref = match[1] ?? null;
  const writtenTag = match[2] ?? '';
  const tag = writtenTag.toUpperCase();
  const hasUnknownTag = xref === null && !STANDARD_TAGS.has(tag) && !tag.startsWith('_');
  if (hasUnknownTag && isProseWord(writtenTag)) return null;
  const level = parseInt(prefixText, 10);
  return {
    level,
    xref,
    tag,
    length: prefixText.length,
    hasValue: prefixText[prefixText.length - 1] !== '\n',
    isContinuation: tag === 'CONC' || tag === 'CONT',
    isAmbiguous: hasUnknownTag || level > MAX_NESTING_LEVEL,
  };
}

function isProseWord(word: string): boolean {
  return !/^[A-Z][A-Z\d_]+$/.test(word) || MONTH_CODES.gregorian.includes(word);
}
