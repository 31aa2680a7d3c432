import type { FamilyTree } from '../model/FamilyTree';
import type { RecordLocation } from '../model/RecordLocation';
import { LineReader } from './lines/LineReader';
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
  const reader = new LineReader(`${line}\n`, tree.majorVersion);
  if (!reader.hasLine() || !Number.isFinite(reader.level)) {
    return { level: null, prefix: '', value: line, targetXref: null };
  }
  const { level, tag, xref } = reader;
  const xrefEndIndex = xref === null ? 0 : line.indexOf(xref) + xref.length;
  const prefixLength = line.toUpperCase().indexOf(tag, xrefEndIndex) + tag.length;
  const pointer = reader.getPointer();
  return {
    level,
    prefix: line.slice(0, prefixLength).trimStart(),
    value: line.slice(prefixLength),
    targetXref: pointer !== null && findRecordLocation(tree, pointer) ? pointer : null,
  };
}
