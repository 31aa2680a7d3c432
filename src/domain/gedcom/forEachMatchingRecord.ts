import type { LineReader } from './lines/LineReader';
import { createLineReader, getChunkText } from './readRecord';
import type { FamilyTree } from '../model/FamilyTree';
import type { RecordLocation } from '../model/RecordLocation';
import type { ChunkedTask } from '../task/ChunkedTask';

const RECORD_BATCH_SIZE = 50;

/**
 * Visits the records that may have one of the upper-case `tags`, with a reader at their first line,
 * and skips the chunks without any. `locations` must be in file order.
 */
export function* forEachMatchingRecord<Location extends RecordLocation>(
  tree: FamilyTree,
  locations: readonly Location[],
  tags: readonly string[],
  visitRecord: (reader: LineReader, location: Location) => void,
): ChunkedTask<void> {
  let chunkIndex: number | null = null;
  let isMatchingChunk = false;
  let visitedCount = 0;
  for (const location of locations) {
    if (location.chunkIndex !== chunkIndex) {
      chunkIndex = location.chunkIndex;
      const text = getChunkText(tree, chunkIndex).toUpperCase();
      isMatchingChunk = tags.some((tag) => text.includes(tag));
      yield visitedCount / locations.length;
    }
    if (isMatchingChunk) visitRecord(createLineReader(tree, location), location);
    if (++visitedCount % RECORD_BATCH_SIZE === 0) yield visitedCount / locations.length;
  }
}
