import type { FamilyTree } from '../model/FamilyTree';
import type { GedNode } from '../model/GedNode';
import type { RecordLocation } from '../model/RecordLocation';
import type { ChunkedTask } from '../task/ChunkedTask';
import { decodeChunk } from './encoding/decodeChunk';
import { readRecord } from './readRecord';

/**
 * Parses the records that may match `pattern`, and skips every chunk that does not match it.
 * `locations` must be in file order.
 */
export function* forEachMatchingRecord<Location extends RecordLocation>(
  tree: FamilyTree,
  locations: readonly Location[],
  pattern: RegExp,
  visitRecord: (node: GedNode, location: Location) => void,
): ChunkedTask<void> {
  let currentChunk: Uint8Array | undefined;
  let isMatchingChunk = false;
  let visitedCount = 0;
  for (const location of locations) {
    const chunk = tree.chunks[location.chunkIndex];
    if (chunk && chunk !== currentChunk) {
      currentChunk = chunk;
      isMatchingChunk = pattern.test(decodeChunk(chunk, tree.encoding));
      yield visitedCount / locations.length;
    }
    visitedCount += 1;
    if (isMatchingChunk) {
      visitRecord(readRecord(tree, location), location);
      yield visitedCount / locations.length;
    }
  }
}
