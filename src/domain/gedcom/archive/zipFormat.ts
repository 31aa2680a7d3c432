import { GedcomError } from '../GedcomError';

// The records of the ZIP format, from sections 4.3 and 4.5 of PKWARE's APPNOTE.

/** A little-endian unsigned integer at `offset` from the start of its record. */
export interface ZipField {
  readonly offset: number;
  readonly size: number;
}

export const SIGNATURE_FIELD = { offset: 0, size: 4 };

export const END_RECORD = {
  signature: 0x06054b50,
  size: 22,
  entryCount: { offset: 10, size: 2 },
  directoryLength: { offset: 12, size: 4 },
  directoryOffset: { offset: 16, size: 4 },
};

export const ZIP64_END_LOCATOR = {
  signature: 0x07064b50,
  size: 20,
  endRecordOffset: { offset: 8, size: 8 },
};

export const ZIP64_END_RECORD = {
  size: 56,
  entryCount: { offset: 32, size: 8 },
  directoryLength: { offset: 40, size: 8 },
  directoryOffset: { offset: 48, size: 8 },
};

export const DIRECTORY_HEADER = {
  signature: 0x02014b50,
  size: 46,
  flags: { offset: 8, size: 2 },
  compressionMethod: { offset: 10, size: 2 },
  crc32: { offset: 16, size: 4 },
  compressedSize: { offset: 20, size: 4 },
  unpackedSize: { offset: 24, size: 4 },
  nameLength: { offset: 28, size: 2 },
  extraLength: { offset: 30, size: 2 },
  commentLength: { offset: 32, size: 2 },
  localHeaderOffset: { offset: 42, size: 4 },
};

export const EXTRA_BLOCK_HEADER = {
  size: 4,
  id: { offset: 0, size: 2 },
  dataLength: { offset: 2, size: 2 },
};

export const LOCAL_HEADER = {
  signature: 0x04034b50,
  size: 30,
  nameLength: { offset: 26, size: 2 },
  extraLength: { offset: 28, size: 2 },
};

export function readField(bytes: Uint8Array, recordOffset: number, field: ZipField): number {
  const offset = recordOffset + field.offset;
  if (offset < 0 || offset + field.size > bytes.length) {
    throw new GedcomError(
      'archiveCorrupt',
      `A field at offset ${offset} is outside the ${bytes.length} bytes of data`,
    );
  }
  let value = 0;
  for (let index = offset + field.size - 1; index >= offset; index--)
    value = value * 256 + (bytes[index] ?? 0);
  return value;
}

export function hasSignature(
  bytes: Uint8Array,
  offset: number,
  record: { signature: number },
): boolean {
  const isInRange = offset >= 0 && offset + SIGNATURE_FIELD.size <= bytes.length;
  return isInRange && readField(bytes, offset, SIGNATURE_FIELD) === record.signature;
}
