import { listChunkTags, mayHaveTag } from './chunkTags';
import type { LineReader } from './lines/LineReader';
import { createLineReader, getChunkText } from './readRecord';
import type { FamilyTree } from '../model/FamilyTree';
import type { RecordLocation } from '../model/RecordLocation';
import type { ChunkedTask } from '../task/ChunkedTask';

const RECORD_BATCH_SIZE = 50;

/**
 * Visits the records that may have one of the upper-case `tags`, with a reader at their first line.
 * `locations` must be in file order.
 */
export function* forEachMatchingRecord<Location extends RecordLocation>(
  tree: FamilyTree,
  locations: readonly Location[],
  tags: readonly string[],
  visitRecord: (reader: LineReader, location: Location) => void,
): ChunkedTask<void> {
  let chunkIndex: number | null = null;
  let chunkTags: string[] = [];
  let chunkText = '';
  let visitedCount = 0;
  for (const location of locations) {
    if (location.chunkIndex !== chunkIndex) {
      chunkIndex = location.chunkIndex;
      chunkTags = listChunkTags(tree, chunkIndex, tags);
      if (chunkTags.length > 0) chunkText = getChunkText(tree, chunkIndex);
      yield visitedCount / locations.length;
    }
    visitedCount += 1;
    if (chunkTags.length === 0) continue;
    const text = sliceRecordText(chunkText, location, locations[visitedCount]);
    if (mayHaveTag(text, chunkTags)) visitRecord(createLineReader(tree, location), location);
    if (visitedCount % RECORD_BATCH_SIZE === 0) yield visitedCount / locations.length;
  }
}

/** Returns the text of the record at `location`, with any records between it and `next`. */
function sliceRecordText(
  chunkText: string,
  location: RecordLocation,
  next: RecordLocation | undefined,
): string {
  const isLaterInChunk =
    next?.chunkIndex === location.chunkIndex && next.characterOffset > location.characterOffset;
  return chunkText.slice(
    location.characterOffset,
    isLaterInChunk ? next.characterOffset : undefined,
  );
}
