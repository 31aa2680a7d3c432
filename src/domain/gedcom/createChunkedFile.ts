import { assertFileSize } from './GedcomError';
import { findNextRecordOffset } from './lines/findNextRecordOffset';
import { readHeader, type Header } from './readHeader';
import type { FamilyTree } from '../model/FamilyTree';
import type { TextEncoding } from '../model/TextEncoding';
import type { ChunkedTask } from '../task/ChunkedTask';

const DEFAULT_CHUNK_SIZE = 32 * 1024;
const CHUNKS_PER_STEP = 16;

/** Reads the header, and cuts `bytes` at the first record boundary after each `chunkSize` bytes. */
export function* createChunkedFile(
  bytes: Uint8Array,
  chosenEncoding: TextEncoding | null,
  chunkSize: number = DEFAULT_CHUNK_SIZE,
): ChunkedTask<Omit<Header, 'bomByteCount'> & Pick<FamilyTree, 'chunks'>> {
  assertFileSize(bytes.length);
  const { bomByteCount, ...header } = readHeader(bytes, chosenEncoding);
  const chunks: Uint8Array[] = [];
  let startOffset = bomByteCount;
  while (startOffset < bytes.length) {
    const endOffset = findNextRecordOffset(bytes, header.encoding, startOffset + chunkSize);
    chunks.push(bytes.subarray(startOffset, endOffset));
    startOffset = endOffset;
    if (chunks.length % CHUNKS_PER_STEP === 0) yield endOffset / bytes.length;
  }
  return { ...header, chunks };
}
