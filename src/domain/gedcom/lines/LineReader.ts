import { GedcomError } from '../GedcomError';
import { MAX_NESTING_LEVEL } from '../limits';
import { readLinePrefix, type LinePrefix } from './readLinePrefix';

/** Below every real level, so a loop over substructures also stops at the end of the text. */
const END_LEVEL = -1;

/**
 * A cursor over the lines of a decoded chunk. The public fields describe the current line, and the
 * `read` and `skip` methods move past it. A line without a level is presented as a CONT line.
 */
export class LineReader {
  level = 0;
  tag = '';
  xref: string | null = null;
  isContinuation = false;
  lineOffset = 0;
  private valueOffset = 0;
  private lineEndOffset: number;
  private readonly text: string;
  private readonly escapePattern: RegExp;

  /** Every line of `text` must end with LF. */
  constructor(text: string, majorVersion: number, startOffset = 0) {
    this.text = text;
    // 5.x doubles every `@` of a value, and 7.0 only one at the start of a line.
    this.escapePattern = majorVersion >= 7 ? /^@@/gm : /@@/g;
    this.lineEndOffset = startOffset - 1;
    this.skipLine();
  }

  hasLine(): boolean {
    return this.level !== END_LEVEL;
  }

  /** Returns the xref that the current line points to, or null if its value is text. */
  getPointer(): string | null {
    const value = this.text.slice(this.valueOffset, this.lineEndOffset).trim();
    const isPointer =
      value[0] === '@' && value.length > 2 && value.indexOf('@', 1) === value.length - 1;
    return isPointer && value[1] !== '#' ? value : null;
  }

  /** Consumes the current line with its CONC and CONT lines, and returns their joined value. */
  readValue(): string {
    const { level, text } = this;
    let value = text.slice(this.valueOffset, this.lineEndOffset);
    this.skipLine();
    while (this.isContinuation && this.level > level) {
      if (this.tag === 'CONT') value += '\n';
      value += text.slice(this.valueOffset, this.lineEndOffset);
      this.skipLine();
    }
    return value.includes('@@') ? value.replace(this.escapePattern, '@') : value;
  }

  /** Consumes the current line with all of its substructures, and returns its trimmed value. */
  readStructureValue(): string {
    const { level } = this;
    const value = this.readValue().trim();
    while (this.level > level) this.skipLine();
    return value;
  }

  skipStructure(): void {
    const { level } = this;
    do this.skipLine();
    while (this.level > level);
  }

  /** Skips continuation lines, and returns whether the cursor is still inside the record. */
  skipToSubstructure(): boolean {
    while (this.isContinuation && this.level > 0) this.skipLine();
    return this.level > 0;
  }

  skipLine(): void {
    const { text } = this;
    const lineOffset = this.lineEndOffset + 1;
    const prefix = readLinePrefix(text, lineOffset);
    this.lineOffset = lineOffset;
    if (!prefix || (prefix.level > this.level + 1 && !canSkipLevels(prefix))) {
      this.enterLineWithoutLevel();
      return;
    }
    const { level, tag } = prefix;
    if (level > MAX_NESTING_LEVEL) {
      throw new GedcomError(
        'nestingTooDeep',
        `level must be at most ${MAX_NESTING_LEVEL}, got ${level}`,
      );
    }
    this.level = level;
    this.tag = tag;
    this.xref = prefix.xref;
    this.isContinuation = prefix.isContinuation;
    this.valueOffset = lineOffset + prefix.length;
    // In a line without a value, the delimiter after the tag is the line ending itself.
    this.lineEndOffset = text.indexOf('\n', this.valueOffset - 1);
  }

  private enterLineWithoutLevel(): void {
    const { text } = this;
    if (!this.isContinuation) this.level += 1;
    this.tag = 'CONT';
    this.xref = null;
    this.isContinuation = true;
    while (this.lineEndOffset + 1 < text.length) {
      this.valueOffset = this.lineEndOffset + 1;
      this.lineEndOffset = text.indexOf('\n', this.valueOffset);
      if (text.slice(this.valueOffset, this.lineEndOffset).trim() !== '') return;
    }
    this.level = END_LEVEL;
  }
}

/** "3 DATE 1900" directly under level 1 is GEDCOM, whereas "1890 will proved" is prose. */
function canSkipLevels(prefix: LinePrefix): boolean {
  return !prefix.isAmbiguous && prefix.level <= MAX_NESTING_LEVEL;
}
