import { createChunkedFile } from './createChunkedFile';
import { decodeChunk, hasUndecodableBytes } from './encoding/decodeChunk';
import { GedcomError } from './GedcomError';
import { LineReader } from './lines/LineReader';
import { createPrefixCache } from './lines/PrefixCache';
import { applyMarriageNotes } from './records/applyMarriageNotes';
import { assignGeneratedXrefs } from './records/assignGeneratedXrefs';
import { completeLinks } from './records/completeLinks';
import { movePlaceDescriptions } from './records/movePlaceDescriptions';
import { parseRecord } from './records/parseRecord';
import { removeMissingRecords } from './records/removeMissingRecords';
import { addWarning, createTreeDraft } from './records/TreeDraft';
import type { FamilyTree } from '../model/FamilyTree';
import type { TextEncoding } from '../model/TextEncoding';
import { scaleProgress, type ChunkedTask } from '../task/ChunkedTask';

const PROGRESS_AFTER_RECORDS = 0.95;
/** Collecting the tags starts with an empty prefix cache, so consecutive chunks share one set. */
const CHUNKS_PER_TAG_SET = 32;

export interface ParseOptions {
  /** Overrides the encoding that the file declares. */
  readonly encoding?: TextEncoding | null;
  /** The minimum byte count of a chunk. It does not affect the records. */
  readonly chunkSize?: number;
}

/** The tree keeps views of `bytes`. Throws a `GedcomError` for a file that it refuses. */
export function* parseGedcom(
  bytes: Uint8Array,
  { encoding = null, chunkSize }: ParseOptions = {},
): ChunkedTask<FamilyTree> {
  const file = yield* scaleProgress(createChunkedFile(bytes, encoding, chunkSize), 0, 0);
  const draft = createTreeDraft();
  let { encodingNoticeCause } = file;

  const tagsByChunk: Set<string>[] = [];
  let tags = new Set<string>();
  let cache = createPrefixCache(tags);

  for (const [chunkIndex, chunk] of file.chunks.entries()) {
    // The first chunk has its own set, because the header has tags such as SOUR and ADDR.
    if (chunkIndex % CHUNKS_PER_TAG_SET === 1) {
      tags = new Set();
      cache = createPrefixCache(tags);
    }
    tagsByChunk.push(tags);
    const text = decodeChunk(chunk, file.encoding);
    if (hasUndecodableBytes(text)) encodingNoticeCause ??= 'undecodableBytes';
    const reader = new LineReader(text, file.majorVersion, 0, cache);
    while (reader.hasLine()) parseRecord(reader, draft, chunkIndex);
    yield (PROGRESS_AFTER_RECORDS * chunkIndex) / file.chunks.length;
  }
  if (draft.people.length === 0) throw new GedcomError('noPeople', 'The file has no INDI record');
  if (draft.lastRecordTag !== 'TRLR') addWarning(draft, 'missingTrailer', null);

  yield* scaleProgress(removeMissingRecords(draft), PROGRESS_AFTER_RECORDS, 0.97);
  yield* scaleProgress(completeLinks(draft), 0.97, 0.99);
  yield* scaleProgress(assignGeneratedXrefs(draft), 0.99, 1);
  const tree: FamilyTree = {
    ...file,
    encodingNoticeCause,
    tagsByChunk,
    people: draft.people,
    families: draft.families,
    eventCount: draft.eventCount,
    peopleByXref: draft.peopleByXref,
    familiesByXref: draft.familiesByXref,
    supportingRecordsByXref: draft.supportingRecordsByXref,
    restrictionOwners: draft.restrictionOwners,
    otherNameOwners: draft.otherNameOwners,
    uidOwners: draft.uidOwners,
    uidValues: draft.uidValues,
    warnings: draft.warnings,
    warningCounts: draft.warningCounts,
  };
  yield* scaleProgress(movePlaceDescriptions(tree), 1, 1);
  yield* scaleProgress(applyMarriageNotes(tree, draft), 1, 1);
  return { ...tree, eventCount: draft.eventCount };
}
