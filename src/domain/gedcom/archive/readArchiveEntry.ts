import { Inflate } from 'fflate';

import type { ArchiveEntry } from './listArchiveEntries';
import type { ChunkedTask } from '../../task/ChunkedTask';
import { assertFileSize, GedcomError } from '../GedcomError';

const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;

/** DEFLATE expands at most 1,032 times, so one step produces at most about 4 MB. */
const INPUT_STEP_BYTE_COUNT = 4096;

/** Unpacks an entry. It stops at the stated size, so a misstated size cannot exhaust memory. */
export function* readArchiveEntry(entry: ArchiveEntry): ChunkedTask<Uint8Array> {
  const { path, byteCount, compressionMethod, isEncrypted, compressedBytes } = entry;
  if (isEncrypted || ![STORED_METHOD, DEFLATE_METHOD].includes(compressionMethod)) {
    throw new GedcomError(
      'archiveUnsupported',
      `Entry ${path} has compressionMethod ${compressionMethod} and isEncrypted ${isEncrypted}`,
    );
  }
  assertFileSize(byteCount);
  if (compressionMethod === STORED_METHOD) return compressedBytes.slice();
  const output = new Uint8Array(byteCount);
  let outputLength = 0;
  const inflater = new Inflate((bytes) => {
    output.set(bytes, outputLength);
    outputLength += bytes.length;
  });
  for (let offset = 0; offset < compressedBytes.length; offset += INPUT_STEP_BYTE_COUNT) {
    const endOffset = offset + INPUT_STEP_BYTE_COUNT;
    try {
      inflater.push(
        compressedBytes.subarray(offset, endOffset),
        endOffset >= compressedBytes.length,
      );
    } catch (error) {
      throw new GedcomError('archiveCorrupt', `Entry ${path} cannot be inflated: ${String(error)}`);
    }
    yield offset / compressedBytes.length;
  }
  return output;
}
