import { buf as updateCrc32 } from 'crc-32';
import { Inflate } from 'fflate';

import type { ChunkedTask } from '../../task/ChunkedTask';
import { assertFileSize, GedcomError } from '../GedcomError';
import type { ArchiveEntry } from './readDirectoryHeader';

const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;

/** DEFLATE expands at most 1,032 times, so one step produces at most about 2 MB. */
const INPUT_BYTES_PER_STEP = 2048;

/** Unpacks an entry. It stops at the stated size, so a misstated size cannot exhaust memory. */
export function* readArchiveEntry(entry: ArchiveEntry): ChunkedTask<Uint8Array> {
  assertSupported(entry);
  assertFileSize(entry.byteCount);
  const output = new Uint8Array(entry.byteCount);
  let outputLength = 0;
  let signedCrc32 = 0;

  function appendOutput(bytes: Uint8Array): void {
    // Throws a RangeError beyond the stated size.
    output.set(bytes, outputLength);
    outputLength += bytes.length;
    signedCrc32 = updateCrc32(bytes, signedCrc32);
  }

  const input = entry.compressedBytes;
  const inputStream =
    entry.compressionMethod === DEFLATE_METHOD ? new Inflate(appendOutput) : { push: appendOutput };
  for (let offset = 0; offset < input.length; offset += INPUT_BYTES_PER_STEP) {
    const endOffset = offset + INPUT_BYTES_PER_STEP;
    try {
      inputStream.push(input.subarray(offset, endOffset), endOffset >= input.length);
    } catch (error) {
      throw new GedcomError('archiveCorrupt', `Cannot unpack ${entry.path}: ${String(error)}`);
    }
    yield offset / input.length;
  }

  const crc32 = signedCrc32 >>> 0;
  if (outputLength !== entry.byteCount || crc32 !== entry.crc32) {
    throw new GedcomError(
      'archiveCorrupt',
      `${entry.path} must have byteCount ${entry.byteCount} and crc32 ${entry.crc32}, got ${outputLength} and ${crc32}`,
    );
  }
  return output;
}

function assertSupported({ path, isEncrypted, compressionMethod }: ArchiveEntry): void {
  if (isEncrypted) throw new GedcomError('archiveUnsupported', `${path} is encrypted`);
  if (compressionMethod !== STORED_METHOD && compressionMethod !== DEFLATE_METHOD) {
    throw new GedcomError(
      'archiveUnsupported',
      `compressionMethod of ${path} must be ${STORED_METHOD} or ${DEFLATE_METHOD}, got ${compressionMethod}`,
    );
  }
}
