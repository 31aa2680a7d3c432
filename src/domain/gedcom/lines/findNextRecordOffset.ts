import { isUtf16, type TextEncoding } from '../../model/TextEncoding';
import { decodeBytes } from '../encoding/decodeChunk';

/** A line ending before a line that `LineReader` is certain to read as level 0. */
const RECORD_BOUNDARY = /[\r\n][ \t]*0[ \t]+(?:@[^@\r\n]+@[ \t]+\w+|INDI)[ \r\n]/;

// The search decodes overlapping windows, which grow while it is inside a long record.
const MIN_WINDOW_BYTE_COUNT = 512;
const MAX_WINDOW_BYTE_COUNT = 32 * 1024;
const WINDOW_OVERLAP_BYTE_COUNT = 128;

/** Returns the byte offset of a record that starts after `minOffset`, else `bytes.length`. */
export function findNextRecordOffset(
  bytes: Uint8Array,
  encoding: TextEncoding,
  minOffset: number,
): number {
  const codeUnitSize = isUtf16(encoding) ? 2 : 1;
  // These decodings give one character for each code unit, so an index converts to a byte offset.
  const windowEncoding = isUtf16(encoding) ? encoding : 'windows-1252';
  let windowOffset = minOffset - (minOffset % codeUnitSize);
  let windowByteCount = MIN_WINDOW_BYTE_COUNT;
  while (windowOffset < bytes.length) {
    const windowBytes = bytes.subarray(windowOffset, windowOffset + windowByteCount);
    const boundaryIndex = decodeBytes(windowBytes, windowEncoding).search(RECORD_BOUNDARY);
    if (boundaryIndex >= 0) return windowOffset + (boundaryIndex + 1) * codeUnitSize;
    windowOffset += windowByteCount - WINDOW_OVERLAP_BYTE_COUNT;
    windowByteCount = Math.min(2 * windowByteCount, MAX_WINDOW_BYTE_COUNT);
  }
  return bytes.length;
}
