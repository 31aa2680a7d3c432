import { STANDARD_TAGS } from './standardTags';
import { GedcomError } from '../GedcomError';
import { MAX_NESTING_LEVEL } from '../limits';

const LINE_PREFIX = /^\s*(\d+)[ \t]+(?:(@[^@]+@)[ \t]*)?(\w+)(?:[\0- ]|$)/;
const END_LEVEL = -1;

/** A cursor over the lines of a decoded chunk. */
export class LineReader {
  level = 0;
  tag = '';
  xref: string | null = null;
  lineOffset = 0;
  private valueOffset = 0;
  private lineEndOffset: number;
  private readonly text: string;
  private readonly majorVersion: number;

  constructor(text: string, majorVersion: number, startOffset = 0) {
    this.text = text;
    this.majorVersion = majorVersion;
    this.lineEndOffset = startOffset - 1;
    this.skipLine();
  }

  hasLine(): boolean {
    return this.level !== END_LEVEL;
  }

  isContinuation(): boolean {
    return this.tag === 'CONC' || this.tag === 'CONT';
  }

  skipLine(): void {
    let line = '';
    while (line.trim() === '') {
      this.lineOffset = this.lineEndOffset + 1;
      if (this.lineOffset >= this.text.length) {
        this.level = END_LEVEL;
        this.tag = '';
        return;
      }
      this.lineEndOffset = this.text.indexOf('\n', this.lineOffset);
      line = this.text.slice(this.lineOffset, this.lineEndOffset);
    }
    const [prefix = '', digits, xref = null, writtenTag = ''] = LINE_PREFIX.exec(line) ?? [];
    const level = Number(digits);
    const tag = writtenTag.toUpperCase();
    const isKnown = xref !== null || STANDARD_TAGS.has(tag) || tag.startsWith('_');
    if (level === MAX_NESTING_LEVEL + 1 && this.level === MAX_NESTING_LEVEL) {
      throw new GedcomError(
        'nestingTooDeep',
        `level must be at most ${MAX_NESTING_LEVEL}, got ${level}`,
      );
    }
    const isStructure = level <= MAX_NESTING_LEVEL && (isKnown || tag === writtenTag);
    this.level = isStructure ? level : Infinity;
    this.tag = isStructure ? tag : 'CONT';
    this.xref = xref;
    this.valueOffset = this.lineOffset + (isStructure ? prefix.length : 0);
  }

  skipStructure(): void {
    const { level } = this;
    do this.skipLine();
    while (this.level > level);
  }

  findSubstructure(parentLevel: number): boolean {
    while (this.level > parentLevel && this.isContinuation()) this.skipLine();
    return this.level > parentLevel;
  }

  readStructureValue(): string {
    const { level } = this;
    const value = this.readValue().trim();
    while (this.level > level) this.skipLine();
    return value;
  }

  getPointer(): string | null {
    const value = this.text.slice(this.valueOffset, this.lineEndOffset).trim();
    return /^@[^@#][^@]*@$/.test(value) ? value : null;
  }

  readValue(): string {
    const { level } = this;
    let value = this.text.slice(this.valueOffset, this.lineEndOffset);
    this.skipLine();
    while (this.level > level && this.isContinuation()) {
      if (this.tag === 'CONT') value += '\n';
      value += this.text.slice(this.valueOffset, this.lineEndOffset);
      this.skipLine();
    }
    return value.replace(this.majorVersion >= 7 ? /^@@/gm : /@@/g, '@');
  }
}
