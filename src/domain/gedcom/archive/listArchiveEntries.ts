import type { ChunkedTask } from '../../task/ChunkedTask';
import { GedcomError } from '../GedcomError';
import { MAX_ARCHIVE_ENTRY_COUNT, MAX_ARCHIVE_UNPACKED_BYTES } from '../limits';
import { readDirectoryHeader, type ArchiveEntry } from './readDirectoryHeader';
import {
  END_RECORD,
  hasSignature,
  LOCAL_HEADER,
  readField,
  ZIP64_END_LOCATOR,
  ZIP64_END_RECORD,
} from './zipFormat';

const MAX_COMMENT_LENGTH = 0xffff;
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
export function* listArchiveEntries(archive: Uint8Array): ChunkedTask<ArchiveEntry[]> {
  const { entryCount, directoryOffset } = readEndRecord(archive);
  assertWithinLimit('entryCount', entryCount, MAX_ARCHIVE_ENTRY_COUNT);

  const entries: ArchiveEntry[] = [];
  let offset = directoryOffset;
  let unpackedByteCount = 0;
  for (let entryIndex = 0; entryIndex < entryCount; entryIndex++) {
    const { entry, nextOffset } = readDirectoryHeader(archive, offset);
    offset = nextOffset;
    unpackedByteCount += entry.byteCount;
    if (!entry.path.endsWith('/') && !MACOS_METADATA_PATH.test(entry.path)) entries.push(entry);
    if (entryIndex % ENTRY_BATCH_SIZE === 0) yield entryIndex / entryCount;
  }
  assertWithinLimit('unpackedByteCount', unpackedByteCount, MAX_ARCHIVE_UNPACKED_BYTES);
  return entries;
}

function readEndRecord(archive: Uint8Array): { entryCount: number; directoryOffset: number } {
  const endOffset = findEndRecordOffset(archive);
  const locatorOffset = endOffset - ZIP64_END_LOCATOR.size;
  const isZip64 = hasSignature(archive, locatorOffset, ZIP64_END_LOCATOR);
  const record = isZip64 ? ZIP64_END_RECORD : END_RECORD;
  const offset = isZip64
    ? readField(archive, locatorOffset, ZIP64_END_LOCATOR.endRecordOffset)
    : endOffset;
  return {
    entryCount: readField(archive, offset, record.entryCount),
    directoryOffset: readField(archive, offset, record.directoryOffset),
  };
}

/** Searches backwards, because a comment of any length may follow the record. */
function findEndRecordOffset(archive: Uint8Array): number {
  const lastOffset = archive.length - END_RECORD.size;
  for (let offset = lastOffset; offset >= Math.max(0, lastOffset - MAX_COMMENT_LENGTH); offset--) {
    if (hasSignature(archive, offset, END_RECORD)) return offset;
  }
  throw new GedcomError('archiveCorrupt', 'The archive has no end of central directory record');
}

function assertWithinLimit(name: string, value: number, limit: number): void {
  if (value > limit) {
    throw new GedcomError('archiveTooLarge', `${name} must be at most ${limit}, got ${value}`);
  }
}
