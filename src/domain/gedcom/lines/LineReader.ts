import { GedcomError } from '../GedcomError';
import { MAX_NESTING_LEVEL } from '../limits';
import type { LinePrefix } from './matchLinePrefix';
import {
  CACHE_KEY_LENGTH,
  createPrefixCache,
  matchAndCachePrefix,
  type PrefixCache,
} from './PrefixCache';

/** Its level is below every real one, so a loop over substructures also stops at it. */
const END_OF_TEXT: LinePrefix = {
  level: -1,
  xref: null,
  tag: '',
  length: 0,
  hasValue: false,
  isContinuation: false,
  isAmbiguous: false,
};
const START_OF_TEXT: LinePrefix = { ...END_OF_TEXT, level: 0 };

const BLANK_LINES = /\s*\n/y;

const sharedCache = createPrefixCache(null);

/**
 * A cursor over the lines of a decoded chunk. `line` describes the current line, and the `read` and
 * `skip` methods move past it. A line without a level is presented as a CONT line.
 */
export class LineReader {
  line = START_OF_TEXT;
  private valueOffset = 0;
  private lineEndOffset: number;
  private readonly text: string;
  private readonly cache: PrefixCache;
  private readonly mayHaveEscapes: boolean;
  private readonly escapePattern: RegExp;

  /** Every line of `text` must end with LF. */
  constructor(
    text: string,
    majorVersion: number,
    startOffset = 0,
    cache: PrefixCache = sharedCache,
  ) {
    this.lineEndOffset = startOffset - 1;
    this.text = text;
    this.cache = cache;
    // For a reader of a whole chunk, one search of the text replaces a search of each value.
    this.mayHaveEscapes = startOffset > 0 || text.includes('@@');
    // 5.x doubles every `@` of a value, and 7.0 only one at the start of a line.
    this.escapePattern = majorVersion >= 7 ? /^@@/gm : /@@/g;
    this.skipLine();
  }

  hasLine(): boolean {
    return this.line !== END_OF_TEXT;
  }

  getLineOffset(): number {
    return this.valueOffset - this.line.length;
  }

  /** Returns the value of the current line alone, as written. */
  getLineValue(): string {
    return this.text.slice(this.valueOffset, this.lineEndOffset);
  }

  /** Returns the xref that the current line points to, or null if its value is text. */
  getPointer(): string | null {
    const value = this.getLineValue().trim();
    const isPointer =
      value[0] === '@' && value.length > 2 && value.indexOf('@', 1) === value.length - 1;
    return isPointer && value[1] !== '#' ? value : null;
  }

  /** Consumes the current line with its CONC and CONT lines, and returns their joined value. */
  readValue(): string {
    const { level, hasValue } = this.line;
    let value = hasValue ? this.text.slice(this.valueOffset, this.lineEndOffset) : '';
    this.skipLine();
    while (this.line.isContinuation && this.line.level > level) {
      if (this.line.tag === 'CONT') value += '\n';
      value += this.getLineValue();
      this.skipLine();
    }
    const hasEscapes = this.mayHaveEscapes && value.includes('@@');
    return hasEscapes ? value.replace(this.escapePattern, '@') : value;
  }

  /** Consumes the current line with all of its substructures, and returns its trimmed value. */
  readStructureValue(): string {
    const { level } = this.line;
    const value = this.readValue().trim();
    while (this.line.level > level) this.skipLine();
    return value;
  }

  skipStructure(): void {
    const { level } = this.line;
    do this.skipLine();
    while (this.line.level > level);
  }

  /** Skips continuation lines, and returns whether the cursor is still inside the record. */
  skipToSubstructure(): boolean {
    while (this.line.isContinuation && this.line.level > 0) this.skipLine();
    return this.line.level > 0;
  }

  skipLine(): void {
    const { text, cache } = this;
    const offset = this.lineEndOffset + 1;
    const cacheKey = text.slice(offset, offset + CACHE_KEY_LENGTH);
    let line = cache.prefixes.get(cacheKey) ?? matchAndCachePrefix(cache, text, offset, cacheKey);
    // "3 DATE 1900" directly under level 1 is GEDCOM, whereas "10 DOWNING ST" is prose.
    if (line === null || (line.isAmbiguous && !validateLevel(line.level, this.line.level))) {
      line = createMissingPrefix(text, offset, this.line);
    }
    const valueOffset = offset + line.length;
    this.line = line;
    this.valueOffset = valueOffset;
    this.lineEndOffset = line.hasValue ? text.indexOf('\n', valueOffset) : valueOffset - 1;
  }
}

/** Returns false if `level` skips a level, and otherwise throws above `MAX_NESTING_LEVEL`. */
function validateLevel(level: number, previousLevel: number): boolean {
  if (level > previousLevel + 1) return false;
  if (level <= MAX_NESTING_LEVEL) return true;
  throw new GedcomError(
    'nestingTooDeep',
    `level must be at most ${MAX_NESTING_LEVEL}, got ${level}`,
  );
}

/** Returns a CONT prefix for the next non-blank line at `offset`, which has none of its own. */
function createMissingPrefix(text: string, offset: number, previousLine: LinePrefix): LinePrefix {
  BLANK_LINES.lastIndex = offset;
  const length = BLANK_LINES.exec(text)?.[0].length ?? 0;
  if (offset + length >= text.length) return END_OF_TEXT;
  const level = previousLine.level + (previousLine.isContinuation ? 0 : 1);
  return { ...END_OF_TEXT, level, tag: 'CONT', length, hasValue: true, isContinuation: true };
}
