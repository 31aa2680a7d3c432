import { decodeChunk } from './encoding/decodeChunk';
import { LineReader } from './lines/LineReader';
import { parseRecord } from './records/parseRecord';
import { createTreeDraft } from './records/TreeDraft';
import type { FamilyTree } from '../model/FamilyTree';
import type { Family, Person } from '../model/records';
import { scaleProgress, type ChunkedTask } from '../task/ChunkedTask';

export type ChunkedFile = Pick<FamilyTree, 'chunks' | 'encoding' | 'majorVersion'>;

/** A link from one of these records to another chunk ends at a record that has only its xref. */
interface ScannedChunk {
  readonly text: string;
  readonly people: readonly Person[];
  readonly families: readonly Family[];
}

/** Parses each chunk on its own and keeps none of its records, so no tree is built. */
export function* scanChunks(
  { chunks, encoding, majorVersion }: ChunkedFile,
  visitChunk: (chunk: ScannedChunk) => ChunkedTask<void>,
): ChunkedTask<void> {
  const { parseDate } = createTreeDraft();
  for (const [chunkIndex, chunk] of chunks.entries()) {
    const text = decodeChunk(chunk, encoding);
    const reader = new LineReader(text, majorVersion);
    const draft = { ...createTreeDraft(), parseDate };
    while (reader.hasLine()) parseRecord(reader, draft, chunkIndex);

    const progress = (chunkIndex + 1) / chunks.length;
    yield progress;
    const visit = visitChunk({ text, people: draft.people, families: draft.families });
    yield* scaleProgress(visit, progress, progress);
  }
}
