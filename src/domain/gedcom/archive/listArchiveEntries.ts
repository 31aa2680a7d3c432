import { GedcomError } from '../GedcomError';
import { MAX_ARCHIVE_BYTES, MAX_ARCHIVE_DIRECTORY_BYTES, MAX_ARCHIVE_ENTRY_COUNT } from '../limits';
import { readDirectoryHeader, type ArchiveEntry } from './readDirectoryHeader';
import type { ByteRange, ReadingTask } from './ReadingTask';
import {
  END_RECORD,
  hasSignature,
  LOCAL_HEADER,
  readField,
  ZIP64_END_LOCATOR,
  ZIP64_END_RECORD,
} from './zipFormat';

const MAX_COMMENT_LENGTH = 0xffff;
const MAX_TAIL_LENGTH = ZIP64_END_LOCATOR.size + END_RECORD.size + MAX_COMMENT_LENGTH;
const ENTRY_BATCH_SIZE = 100;
const MACOS_METADATA_PATH = /(^|\/)(__MACOSX\/|\._)/;

export function isArchive(bytes: Uint8Array): boolean {
  return hasSignature(bytes, 0, LOCAL_HEADER) || hasSignature(bytes, 0, END_RECORD);
}

/**
 * Lists the files of a ZIP archive, without directories and macOS metadata.
 *
 * fflate only inflates them: its `unzipSync` unpacks an entry in a single step, and its streaming
 * `Unzip` ignores the central directory, so it can mistake entry data for a header.
 */
export function* listArchiveEntries(byteCount: number): ReadingTask<ArchiveEntry[]> {
  assertWithinLimit('byteCount', byteCount, MAX_ARCHIVE_BYTES);
  const { entryCount, directoryRange } = yield* readEndRecord(byteCount);
  assertWithinLimit('entryCount', entryCount, MAX_ARCHIVE_ENTRY_COUNT);
  assertWithinLimit('directoryLength', directoryRange.length, MAX_ARCHIVE_DIRECTORY_BYTES);
  assertOffsetInArchive(directoryRange.offset, byteCount);
  const directory = yield directoryRange;

  const entries: ArchiveEntry[] = [];
  let offset = 0;
  let unpackedByteCount = 0;
  for (let entryIndex = 0; entryIndex < entryCount; entryIndex++) {
    const { entry, nextOffset } = readDirectoryHeader(directory, offset);
    assertOffsetInArchive(entry.localHeaderOffset, byteCount);
    offset = nextOffset;
    unpackedByteCount += entry.byteCount;
    if (!entry.path.endsWith('/') && !MACOS_METADATA_PATH.test(entry.path)) entries.push(entry);
    // Listing is a negligible part of the progress.
    if (entryIndex % ENTRY_BATCH_SIZE === 0) yield 0;
  }
  assertWithinLimit('unpackedByteCount', unpackedByteCount, MAX_ARCHIVE_BYTES);
  return entries;
}

function* readEndRecord(
  byteCount: number,
): ReadingTask<{ entryCount: number; directoryRange: ByteRange }> {
  const tailLength = Math.min(byteCount, MAX_TAIL_LENGTH);
  const tail = yield { offset: byteCount - tailLength, length: tailLength };
  const endOffset = findEndRecordOffset(tail);
  const locatorOffset = endOffset - ZIP64_END_LOCATOR.size;
  const isZip64 = hasSignature(tail, locatorOffset, ZIP64_END_LOCATOR);
  const record = isZip64 ? ZIP64_END_RECORD : END_RECORD;

  let recordBytes = tail.subarray(endOffset);
  if (isZip64) {
    const offset = readField(tail, locatorOffset, ZIP64_END_LOCATOR.endRecordOffset);
    assertOffsetInArchive(offset, byteCount);
    recordBytes = yield { offset, length: record.size };
  }
  return {
    entryCount: readField(recordBytes, 0, record.entryCount),
    directoryRange: {
      offset: readField(recordBytes, 0, record.directoryOffset),
      length: readField(recordBytes, 0, record.directoryLength),
    },
  };
}

/** Searches backwards, because a comment of any length may follow the record. */
function findEndRecordOffset(tail: Uint8Array): number {
  const lastOffset = tail.length - END_RECORD.size;
  for (let offset = lastOffset; offset >= Math.max(0, lastOffset - MAX_COMMENT_LENGTH); offset--) {
    if (hasSignature(tail, offset, END_RECORD)) return offset;
  }
  throw new GedcomError('archiveCorrupt', 'The archive has no end of central directory record');
}

function assertWithinLimit(name: string, value: number, limit: number): void {
  if (value > limit) {
    throw new GedcomError('archiveTooLarge', `${name} must be at most ${limit}, got ${value}`);
  }
}

function assertOffsetInArchive(offset: number, byteCount: number): void {
  if (offset > byteCount)
    throw new GedcomError('archiveCorrupt', `offset must be at most ${byteCount}, got ${offset}`);
}
