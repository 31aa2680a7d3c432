import { buf as updateCrc32 } from 'crc-32';
import { Inflate } from 'fflate';

import { GedcomError } from '../GedcomError';
import type { ArchiveEntry } from './readDirectoryHeader';
import type { ReadingTask } from './ReadingTask';
import { hasSignature, LOCAL_HEADER, readField } from './zipFormat';

const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;

const INPUT_BYTES_PER_READ = 512 * 1024;
/** DEFLATE expands at most 1,032 times, so one step produces at most about 2 MB. */
const INPUT_BYTES_PER_STEP = 2048;
/** For data that hardly expands, as photos, where small steps would cost more than inflating. */
const INCOMPRESSIBLE_BYTES_PER_STEP = 16 * 1024;

/** Hands the entry's bytes to `onOutput` in order, and never more than the stated `byteCount`. */
export function* unpackEntry(
  entry: ArchiveEntry,
  onOutput: (bytes: Uint8Array, offset: number) => void,
): ReadingTask<void> {
  assertSupported(entry);
  const { path, byteCount, compressedByteCount } = entry;
  const dataOffset = yield* readDataOffset(entry);
  let outputLength = 0;
  let signedCrc32 = 0;

  function appendOutput(bytes: Uint8Array): void {
    if (outputLength + bytes.length > byteCount)
      throw new RangeError(`The output exceeds the stated byteCount ${byteCount}`);
    onOutput(bytes, outputLength);
    outputLength += bytes.length;
    signedCrc32 = updateCrc32(bytes, signedCrc32);
  }

  const inputStream =
    entry.compressionMethod === DEFLATE_METHOD ? new Inflate(appendOutput) : { push: appendOutput };
  const stepLength =
    byteCount < 2 * compressedByteCount ? INCOMPRESSIBLE_BYTES_PER_STEP : INPUT_BYTES_PER_STEP;

  for (let readOffset = 0; readOffset < compressedByteCount; readOffset += INPUT_BYTES_PER_READ) {
    const length = Math.min(INPUT_BYTES_PER_READ, compressedByteCount - readOffset);
    const input = yield { offset: dataOffset + readOffset, length };
    if (input.length < length) throw new GedcomError('archiveCorrupt', `${path} is truncated`);
    for (let offset = 0; offset < length; offset += stepLength) {
      const isLastStep = readOffset + offset + stepLength >= compressedByteCount;
      try {
        inputStream.push(input.subarray(offset, offset + stepLength), isLastStep);
      } catch (error) {
        throw new GedcomError('archiveCorrupt', `Cannot unpack ${path}: ${String(error)}`);
      }
      yield (readOffset + offset) / compressedByteCount;
    }
  }

  const crc32 = signedCrc32 >>> 0;
  if (outputLength !== byteCount || crc32 !== entry.crc32) {
    throw new GedcomError(
      'archiveCorrupt',
      `${path} must have byteCount ${byteCount} and crc32 ${entry.crc32}, got ${outputLength} and ${crc32}`,
    );
  }
}

function* readDataOffset({ path, localHeaderOffset }: ArchiveEntry): ReadingTask<number> {
  const header = yield { offset: localHeaderOffset, length: LOCAL_HEADER.size };
  if (!hasSignature(header, 0, LOCAL_HEADER))
    throw new GedcomError('archiveCorrupt', `${path} has no local header`);
  const nameLength = readField(header, 0, LOCAL_HEADER.nameLength);
  const extraLength = readField(header, 0, LOCAL_HEADER.extraLength);
  return localHeaderOffset + LOCAL_HEADER.size + nameLength + extraLength;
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
