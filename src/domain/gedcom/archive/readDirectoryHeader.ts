import type { TextEncoding } from '../../model/TextEncoding';
import { decodeBytes, hasUndecodableBytes } from '../encoding/decodeChunk';
import { GedcomError } from '../GedcomError';
import {
  DIRECTORY_HEADER,
  EXTRA_BLOCK_HEADER,
  hasSignature,
  readField,
  type ZipField,
} from './zipFormat';

const ENCRYPTED_FLAG = 1;
const UTF8_NAME_FLAG = 1 << 11;
const MAX_ASCII_CODE = 0x7f;
const ZIP64_BLOCK_ID = 1;
const ZIP64_VALUE = { offset: 0, size: 8 };
/** Stands in a 32-bit field whose value is the next one in the ZIP64 block. */
const ZIP64_MARKER = 0xffffffff;

export interface ArchiveEntry {
  /** The first of `paths`, with `/` separators. */
  readonly path: string;
  /** A name without the UTF-8 flag, which Windows and macOS omit, is read as UTF-8 and as CP437. */
  readonly paths: readonly string[];
  /** The unpacked size that the archive states. `unpackEntry` never exceeds it. */
  readonly byteCount: number;
  readonly crc32: number;
  readonly compressionMethod: number;
  readonly isEncrypted: boolean;
  readonly compressedByteCount: number;
  readonly localHeaderOffset: number;
}

/** Reads the header at `offset` of the central directory. */
export function readDirectoryHeader(
  directory: Uint8Array,
  offset: number,
): { entry: ArchiveEntry; nextOffset: number } {
  if (!hasSignature(directory, offset, DIRECTORY_HEADER)) {
    throw new GedcomError('archiveCorrupt', `No central directory header at offset ${offset}`);
  }
  const readHeaderField = (field: ZipField): number => readField(directory, offset, field);
  const nameOffset = offset + DIRECTORY_HEADER.size;
  const extraOffset = nameOffset + readHeaderField(DIRECTORY_HEADER.nameLength);
  const commentOffset = extraOffset + readHeaderField(DIRECTORY_HEADER.extraLength);

  let zip64ValueCount = 0;
  function readExtensibleField(field: ZipField): number {
    const value = readHeaderField(field);
    if (value !== ZIP64_MARKER) return value;
    const zip64Block = findZip64Block(directory.subarray(extraOffset, commentOffset));
    return readField(zip64Block, ZIP64_VALUE.size * zip64ValueCount++, ZIP64_VALUE);
  }
  // The ZIP64 block has its values in this order.
  const byteCount = readExtensibleField(DIRECTORY_HEADER.unpackedSize);
  const compressedByteCount = readExtensibleField(DIRECTORY_HEADER.compressedSize);
  const localHeaderOffset = readExtensibleField(DIRECTORY_HEADER.localHeaderOffset);

  const flags = readHeaderField(DIRECTORY_HEADER.flags);
  const paths = decodePaths(directory.subarray(nameOffset, extraOffset), flags);

  return {
    entry: {
      path: paths[0],
      paths,
      byteCount,
      crc32: readHeaderField(DIRECTORY_HEADER.crc32),
      compressionMethod: readHeaderField(DIRECTORY_HEADER.compressionMethod),
      isEncrypted: (flags & ENCRYPTED_FLAG) !== 0,
      compressedByteCount,
      localHeaderOffset,
    },
    nextOffset: commentOffset + readHeaderField(DIRECTORY_HEADER.commentLength),
  };
}

/** Returns the more likely reading first. */
function decodePaths(nameBytes: Uint8Array, flags: number): [string, ...string[]] {
  const decodePath = (encoding: TextEncoding): string =>
    decodeBytes(nameBytes, encoding).replaceAll('\\', '/');
  const utf8Path = decodePath('utf-8');
  if ((flags & UTF8_NAME_FLAG) !== 0 || nameBytes.every((byte) => byte <= MAX_ASCII_CODE))
    return [utf8Path];
  const cp437Path = decodePath('ibm437');
  return hasUndecodableBytes(utf8Path) ? [cp437Path, utf8Path] : [utf8Path, cp437Path];
}

function findZip64Block(extraBytes: Uint8Array): Uint8Array {
  let offset = 0;
  while (readField(extraBytes, offset, EXTRA_BLOCK_HEADER.id) !== ZIP64_BLOCK_ID) {
    offset +=
      EXTRA_BLOCK_HEADER.size + readField(extraBytes, offset, EXTRA_BLOCK_HEADER.dataLength);
  }
  return extraBytes.subarray(offset + EXTRA_BLOCK_HEADER.size);
}
