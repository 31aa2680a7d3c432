import type { FamilyTree } from '../model/FamilyTree';
import type { GedNode } from '../model/GedNode';
import type { RecordLocation } from '../model/RecordLocation';
import type { ChunkedTask } from '../task/ChunkedTask';
import { decodeChunk } from './encoding/decodeChunk';
import { readRecord } from './readRecord';

/**
 * Parses the records that may have one of the upper-case `tags`, and skips the chunks without any.
 * `locations` must be in file order.
 */
export function* forEachMatchingRecord<Location extends RecordLocation>(
  tree: FamilyTree,
  locations: readonly Location[],
  tags: readonly string[],
  visitRecord: (node: GedNode, location: Location) => void,
): ChunkedTask<void> {
  let currentChunk: Uint8Array | undefined;
  let isMatchingChunk = false;
  let visitedCount = 0;
  for (const location of locations) {
    const chunk = tree.chunks[location.chunkIndex];
    if (chunk && chunk !== currentChunk) {
      currentChunk = chunk;
      const text = decodeChunk(chunk, tree.encoding).toUpperCase();
      isMatchingChunk = tags.some((tag) => text.includes(tag));
      yield visitedCount / locations.length;
    }
    visitedCount += 1;
    if (isMatchingChunk) {
      visitRecord(readRecord(tree, location), location);
      yield visitedCount / locations.length;
    }
  }
}
