import { decodeChunk } from './encoding/decodeChunk';
import { LineReader } from './lines/LineReader';
import { splitIntoChunks } from './lines/splitIntoChunks';
import { readHeader } from './readHeader';
import { parseRecord } from './records/parseRecord';
import { createTreeDraft } from './records/TreeDraft';
import type { FamilyTree } from '../model/FamilyTree';
import type { Family, Person } from '../model/records';
import type { TextEncoding } from '../model/TextEncoding';
import { scaleProgress, type ChunkedTask } from '../task/ChunkedTask';

const CHUNK_SIZE = 32 * 1024;

export type ChunkedFile = Pick<FamilyTree, 'chunks' | 'encoding' | 'majorVersion'>;

/** A link from one of these records to another chunk ends at a record that has only its xref. */
interface ScannedChunk {
  readonly text: string;
  readonly people: readonly Person[];
  readonly families: readonly Family[];
}

export function* createChunkedFile(
  bytes: Uint8Array,
  chosenEncoding: TextEncoding | null,
): ChunkedTask<ChunkedFile> {
  const { bomByteCount, encoding, majorVersion } = readHeader(bytes, chosenEncoding);
  const chunks: Uint8Array[] = [];
  for (const chunk of splitIntoChunks(bytes.subarray(bomByteCount), encoding, CHUNK_SIZE)) {
    chunks.push(chunk);
    yield (chunk.byteOffset - bytes.byteOffset) / bytes.length;
  }
  return { chunks, encoding, majorVersion };
}

/** Parses each chunk on its own and keeps none of its records, so no tree is built. */
export function* scanChunks(
  { chunks, encoding, majorVersion }: ChunkedFile,
  visitChunk: (chunk: ScannedChunk) => ChunkedTask<void>,
): ChunkedTask<void> {
  for (const [chunkIndex, chunk] of chunks.entries()) {
    const text = decodeChunk(chunk, encoding);
    const reader = new LineReader(text, majorVersion);
    const draft = createTreeDraft();
    while (reader.hasLine()) parseRecord(reader, draft, chunkIndex);

    const progress = (chunkIndex + 1) / chunks.length;
    yield progress;
    const visit = visitChunk({ text, people: draft.people, families: draft.families });
    yield* scaleProgress(visit, progress, progress);
  }
}
