import { strFromU8 } from 'fflate';

import type { ChunkedTask } from '../../task/ChunkedTask';
import { GedcomError } from '../GedcomError';
import { MAX_ARCHIVE_ENTRY_COUNT, MAX_ARCHIVE_UNPACKED_BYTES } from '../limits';

// fflate's `unzipSync` inflates an entry in one step, and its streaming `Unzip` can mistake entry
// data for a header. So this module reads the central directory, and fflate inflates.

// Signatures, sizes and field offsets of the ZIP format (PKWARE APPNOTE, section 4.3).
const END_RECORD = { signature: 0x06054b50, size: 22, entryCount: 10, directoryOffset: 16 };
const LOCAL_HEADER = { signature: 0x04034b50, size: 30, nameLength: 26, extraLength: 28 };
const DIRECTORY_HEADER = {
  signature: 0x02014b50,
  size: 46,
  flags: 8,
  method: 10,
  compressedSize: 20,
  unpackedSize: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  localHeaderOffset: 42,
};
const MAX_COMMENT_LENGTH = 0xffff;
const ENCRYPTED_FLAG = 1;
const ENTRY_BATCH_SIZE = 200;

export interface ArchiveEntry {
  /** With `/` separators. */
  readonly path: string;
  /** The unpacked size that the archive states. `readArchiveEntry` never exceeds it. */
  readonly byteCount: number;
  readonly compressionMethod: number;
  readonly isEncrypted: boolean;
  /** A view of the archive's bytes. */
  readonly compressedBytes: Uint8Array;
}

export function isArchive(bytes: Uint8Array): boolean {
  if (bytes.length < Uint32Array.BYTES_PER_ELEMENT) return false;
  return [LOCAL_HEADER.signature, END_RECORD.signature].includes(readInteger(bytes, 0, 4));
}

/** Lists the files of a ZIP archive, without directories and macOS metadata. */
export function* listArchiveEntries(archive: Uint8Array): ChunkedTask<ArchiveEntry[]> {
  const endOffset = findEndRecordOffset(archive);
  const entryCount = readInteger(archive, endOffset + END_RECORD.entryCount, 2);
  assertWithinLimit('entryCount', entryCount, MAX_ARCHIVE_ENTRY_COUNT);

  const entries: ArchiveEntry[] = [];
  let offset = readInteger(archive, endOffset + END_RECORD.directoryOffset, 4);
  let unpackedByteCount = 0;
  for (let entryIndex = 0; entryIndex < entryCount; entryIndex++) {
    const { entry, nextOffset } = readDirectoryHeader(archive, offset);
    offset = nextOffset;
    unpackedByteCount += entry.byteCount;
    if (!/(^|\/)(__MACOSX\/|\._|$)/.test(entry.path)) entries.push(entry);
    if (entryIndex % ENTRY_BATCH_SIZE === 0) yield entryIndex / entryCount;
  }
  assertWithinLimit('unpackedByteCount', unpackedByteCount, MAX_ARCHIVE_UNPACKED_BYTES);
  return entries;
}

function findEndRecordOffset(archive: Uint8Array): number {
  const lastOffset = archive.length - END_RECORD.size;
  for (let offset = lastOffset; offset >= Math.max(0, lastOffset - MAX_COMMENT_LENGTH); offset--) {
    if (readInteger(archive, offset, 4) === END_RECORD.signature) return offset;
  }
  throw new GedcomError('archiveCorrupt', 'The archive has no end of central directory record');
}

function readDirectoryHeader(
  archive: Uint8Array,
  offset: number,
): { entry: ArchiveEntry; nextOffset: number } {
  const read = (fieldOffset: number, size: number): number =>
    readInteger(archive, offset + fieldOffset, size);
  if (read(0, 4) !== DIRECTORY_HEADER.signature) {
    throw new GedcomError('archiveCorrupt', `No central directory header at offset ${offset}`);
  }
  const nameOffset = offset + DIRECTORY_HEADER.size;
  const extraOffset = nameOffset + read(DIRECTORY_HEADER.nameLength, 2);
  const localOffset = read(DIRECTORY_HEADER.localHeaderOffset, 4);
  const dataOffset =
    localOffset +
    LOCAL_HEADER.size +
    readInteger(archive, localOffset + LOCAL_HEADER.nameLength, 2) +
    readInteger(archive, localOffset + LOCAL_HEADER.extraLength, 2);
  return {
    entry: {
      path: strFromU8(archive.subarray(nameOffset, extraOffset)).replaceAll('\\', '/'),
      byteCount: read(DIRECTORY_HEADER.unpackedSize, 4),
      compressionMethod: read(DIRECTORY_HEADER.method, 2),
      isEncrypted: (read(DIRECTORY_HEADER.flags, 2) & ENCRYPTED_FLAG) !== 0,
      compressedBytes: archive.subarray(
        dataOffset,
        dataOffset + read(DIRECTORY_HEADER.compressedSize, 4),
      ),
    },
    nextOffset:
      extraOffset + read(DIRECTORY_HEADER.extraLength, 2) + read(DIRECTORY_HEADER.commentLength, 2),
  };
}

function readInteger(bytes: Uint8Array, offset: number, size: number): number {
  return bytes.subarray(offset, offset + size).reduceRight((sum, byte) => sum * 256 + byte, 0);
}

function assertWithinLimit(name: string, value: number, limit: number): void {
  if (value > limit)
    throw new GedcomError('archiveTooLarge', `${name} must be at most ${limit}, got ${value}`);
}
