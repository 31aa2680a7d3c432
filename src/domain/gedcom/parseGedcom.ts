import { decodeChunk, hasUndecodableBytes } from './encoding/decodeChunk';
import { assertFileSize, GedcomError } from './GedcomError';
import { LineReader } from './lines/LineReader';
import { splitIntoChunks } from './lines/splitIntoChunks';
import { readHeader } from './readHeader';
import { assignGeneratedXrefs } from './records/assignGeneratedXrefs';
import { completeLinks } from './records/completeLinks';
import { parseRecord } from './records/parseRecord';
import { removeMissingRecords } from './records/removeMissingRecords';
import { addWarning, createTreeDraft } from './records/TreeDraft';
import type { FamilyTree } from '../model/FamilyTree';
import type { TextEncoding } from '../model/TextEncoding';
import { scaleProgress, type ChunkedTask } from '../task/ChunkedTask';

const DEFAULT_CHUNK_SIZE = 32 * 1024;
const PROGRESS_AFTER_RECORDS = 0.95;

export interface ParseOptions {
  /** Overrides the encoding that the file declares. */
  readonly encoding?: TextEncoding | null;
  /** The minimum byte count of a chunk. It does not affect the records. */
  readonly chunkSize?: number;
}

/** The tree keeps views of `bytes`. Throws a `GedcomError` for a file that it refuses. */
export function* parseGedcom(
  bytes: Uint8Array,
  { encoding = null, chunkSize = DEFAULT_CHUNK_SIZE }: ParseOptions = {},
): ChunkedTask<FamilyTree> {
  assertFileSize(bytes.length);
  const { bomByteCount, ...header } = readHeader(bytes, encoding);
  const draft = createTreeDraft();
  const chunks: Uint8Array[] = [];
  let { encodingNoticeCause } = header;
  let parsedByteCount = 0;

  for (const chunk of splitIntoChunks(bytes.subarray(bomByteCount), header.encoding, chunkSize)) {
    const text = decodeChunk(chunk, header.encoding);
    if (hasUndecodableBytes(text)) encodingNoticeCause ??= 'undecodableBytes';
    const reader = new LineReader(text, header.majorVersion);
    while (reader.hasLine()) parseRecord(reader, draft, chunks.length);
    chunks.push(chunk);
    parsedByteCount += chunk.length;
    yield (PROGRESS_AFTER_RECORDS * parsedByteCount) / bytes.length;
  }
  if (draft.people.length === 0) throw new GedcomError('noPeople', 'The file has no INDI record');
  if (draft.lastRecordTag !== 'TRLR') addWarning(draft, 'missingTrailer', null);

  yield* scaleProgress(removeMissingRecords(draft), PROGRESS_AFTER_RECORDS, 0.97);
  yield* scaleProgress(completeLinks(draft), 0.97, 0.99);
  yield* scaleProgress(assignGeneratedXrefs(draft), 0.99, 1);
  return {
    ...header,
    encodingNoticeCause,
    chunks,
    people: draft.people,
    families: draft.families,
    eventCount: draft.eventCount,
    peopleByXref: draft.peopleByXref,
    familiesByXref: draft.familiesByXref,
    supportingRecordsByXref: draft.supportingRecordsByXref,
    warnings: draft.warnings,
    warningCounts: draft.warningCounts,
  };
}
