import { MAX_NESTING_LEVEL } from './limits';
import type { FamilyTree } from '../model/FamilyTree';
import type { RecordLocation } from '../model/RecordLocation';
import { LineReader } from './lines/LineReader';
import { matchLinePrefix } from './lines/matchLinePrefix';
import { findRecordLocation, readRecordText } from './readRecord';

/** A line, or a part of one that is short enough for a text view and ends on a whole code point. */
const LINE_SEGMENT = /[^\n]{1,2000}[\udc00-\udfff]?/g;

interface RawLine {
  /** Null for text without a level, which continues the previous line. */
  readonly level: number | null;
  /** The level, the record's xref and the tag, as written. */
  readonly prefix: string;
  readonly value: string;
  /** The xref in `value`, if the file has that record. */
  readonly targetXref: string | null;
}

/** Returns the non-empty lines of a record as the file has them. */
export function readRawLines(tree: FamilyTree, location: RecordLocation): string[] {
  return readRecordText(tree, location).match(LINE_SEGMENT) ?? [];
}

export function parseRawLine(tree: FamilyTree, line: string): RawLine {
  const text = `${line}\n`;
  const linePrefix = matchLinePrefix(text, 0);
  if (!linePrefix || linePrefix.level > MAX_NESTING_LEVEL) {
    return { level: null, prefix: '', value: line, targetXref: null };
  }
  const prefix = line.slice(0, linePrefix.length).trimEnd();
  const pointer = new LineReader(text, tree.majorVersion).getPointer();
  return {
    level: linePrefix.level,
    prefix: prefix.trimStart(),
    value: line.slice(prefix.length),
    targetXref: pointer !== null && findRecordLocation(tree, pointer) ? pointer : null,
  };
}
