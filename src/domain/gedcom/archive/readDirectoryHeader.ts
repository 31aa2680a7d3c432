import { decodeBytes } from '../encoding/decodeChunk';
import { GedcomError } from '../GedcomError';
import {
  DIRECTORY_HEADER,
  EXTRA_BLOCK_HEADER,
  hasSignature,
  LOCAL_HEADER,
  readField,
  type ZipField,
} from './zipFormat';

const ENCRYPTED_FLAG = 1;
const ZIP64_BLOCK_ID = 1;
const ZIP64_VALUE = { offset: 0, size: 8 };
/** Stands in a 32-bit field whose value is the next one in the ZIP64 block. */
const ZIP64_MARKER = 0xffffffff;

export interface ArchiveEntry {
  /** With `/` separators. */
  readonly path: string;
  /** The unpacked size that the archive states. `readArchiveEntry` never exceeds it. */
  readonly byteCount: number;
  readonly crc32: number;
  readonly compressionMethod: number;
  readonly isEncrypted: boolean;
  /** A view of the archive's bytes. */
  readonly compressedBytes: Uint8Array;
}

/** Reads the header at `offset` of the central directory. */
export function readDirectoryHeader(
  archive: Uint8Array,
  offset: number,
): { entry: ArchiveEntry; nextOffset: number } {
  if (!hasSignature(archive, offset, DIRECTORY_HEADER)) {
    throw new GedcomError('archiveCorrupt', `No central directory header at offset ${offset}`);
  }
  const readHeaderField = (field: ZipField): number => readField(archive, offset, field);
  const nameOffset = offset + DIRECTORY_HEADER.size;
  const extraOffset = nameOffset + readHeaderField(DIRECTORY_HEADER.nameLength);
  const commentOffset = extraOffset + readHeaderField(DIRECTORY_HEADER.extraLength);

  let zip64ValueCount = 0;
  function readExtensibleField(field: ZipField): number {
    const value = readHeaderField(field);
    if (value !== ZIP64_MARKER) return value;
    const zip64Block = findZip64Block(archive.subarray(extraOffset, commentOffset));
    return readField(zip64Block, ZIP64_VALUE.size * zip64ValueCount++, ZIP64_VALUE);
  }
  // The ZIP64 block has its values in this order.
  const byteCount = readExtensibleField(DIRECTORY_HEADER.unpackedSize);
  const compressedSize = readExtensibleField(DIRECTORY_HEADER.compressedSize);
  const dataOffset = getDataOffset(
    archive,
    readExtensibleField(DIRECTORY_HEADER.localHeaderOffset),
  );

  return {
    entry: {
      path: decodeBytes(archive.subarray(nameOffset, extraOffset), 'utf-8').replaceAll('\\', '/'),
      byteCount,
      crc32: readHeaderField(DIRECTORY_HEADER.crc32),
      compressionMethod: readHeaderField(DIRECTORY_HEADER.compressionMethod),
      isEncrypted: (readHeaderField(DIRECTORY_HEADER.flags) & ENCRYPTED_FLAG) !== 0,
      compressedBytes: archive.subarray(dataOffset, dataOffset + compressedSize),
    },
    nextOffset: commentOffset + readHeaderField(DIRECTORY_HEADER.commentLength),
  };
}

function findZip64Block(extraBytes: Uint8Array): Uint8Array {
  let offset = 0;
  while (readField(extraBytes, offset, EXTRA_BLOCK_HEADER.id) !== ZIP64_BLOCK_ID) {
    offset +=
      EXTRA_BLOCK_HEADER.size + readField(extraBytes, offset, EXTRA_BLOCK_HEADER.dataLength);
  }
  return extraBytes.subarray(offset + EXTRA_BLOCK_HEADER.size);
}

function getDataOffset(archive: Uint8Array, localHeaderOffset: number): number {
  const nameLength = readField(archive, localHeaderOffset, LOCAL_HEADER.nameLength);
  const extraLength = readField(archive, localHeaderOffset, LOCAL_HEADER.extraLength);
  return localHeaderOffset + LOCAL_HEADER.size + nameLength + extraLength;
}
