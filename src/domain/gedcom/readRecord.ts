import { decodeChunk } from './encoding/decodeChunk';
import { LineReader } from './lines/LineReader';
import { readNode } from './lines/readNode';
import type { FamilyTree, SupportingRecord } from '../model/FamilyTree';
import type { GedNode } from '../model/GedNode';
import type { RecordLocation } from '../model/RecordLocation';
import type { Family, Person } from '../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../task/ChunkedTask';

const MAX_CACHED_CHUNK_COUNT = 16;
const RECORD_BATCH_SIZE = 25;

const chunkTextCaches = new WeakMap<FamilyTree, Map<number, string>>();

/** Parses the level-0 record at `location` with all of its substructures. */
export function readRecord(tree: FamilyTree, location: RecordLocation): GedNode {
  return readNode(createLineReader(tree, location));
}

/** Returns the record that `node` points to, null if it is missing, or an inline `node` itself. */
export function resolveNode(tree: FamilyTree, node: GedNode): GedNode | null {
  if (node.pointer === null) return node;
  const location = findRecordLocation(tree, node.pointer);
  return location && readRecord(tree, location);
}

export function findRecordLocation(
  tree: FamilyTree,
  xref: string,
): SupportingRecord | Person | Family | null {
  return (
    tree.supportingRecordsByXref.get(xref) ??
    tree.peopleByXref.get(xref) ??
    tree.familiesByXref.get(xref) ??
    null
  );
}

/** Returns the lines of the record as the file has them, separated by LF. */
export function readRecordText(tree: FamilyTree, location: RecordLocation): string {
  const reader = createLineReader(tree, location);
  reader.skipStructure();
  const chunkText = getChunkText(tree, location.chunkIndex);
  return chunkText.slice(location.characterOffset, reader.getLineOffset()).trim();
}

/** Visits the records chunk by chunk, not in the order of `locations`, to decode each chunk once. */
export function* forEachRecord<Location extends RecordLocation>(
  tree: FamilyTree,
  locations: readonly Location[],
  visitRecord: (node: GedNode, location: Location) => void,
): ChunkedTask<void> {
  const locationsByChunk = tree.chunks.map((): Location[] => []);
  const grouping = forEachInBatches(locations, (location) => {
    locationsByChunk[location.chunkIndex]?.push(location);
  });
  yield* scaleProgress(grouping, 0, 0);

  let visitedCount = 0;
  for (const chunkLocations of locationsByChunk) {
    const visits = forEachInBatches(
      chunkLocations,
      (location) => visitRecord(readRecord(tree, location), location),
      RECORD_BATCH_SIZE,
    );
    const startProgress = visitedCount / locations.length;
    visitedCount += chunkLocations.length;
    yield* scaleProgress(visits, startProgress, visitedCount / locations.length);
  }
}

export function createLineReader(tree: FamilyTree, location: RecordLocation): LineReader {
  const chunkText = getChunkText(tree, location.chunkIndex);
  return new LineReader(chunkText, tree.majorVersion, location.characterOffset);
}

/** Decodes a chunk through a first-in, first-out cache, which is released with the tree. */
export function getChunkText(tree: FamilyTree, chunkIndex: number): string {
  const cache = chunkTextCaches.get(tree) ?? new Map<number, string>();
  const cachedText = cache.get(chunkIndex);
  if (cachedText !== undefined) return cachedText;

  const chunk = tree.chunks[chunkIndex];
  if (!chunk) {
    throw new RangeError(`chunkIndex must be below ${tree.chunks.length}, got ${chunkIndex}`);
  }
  const text = decodeChunk(chunk, tree.encoding);
  chunkTextCaches.set(tree, cache.set(chunkIndex, text));
  for (const oldestChunkIndex of cache.keys()) {
    if (cache.size <= MAX_CACHED_CHUNK_COUNT) break;
    cache.delete(oldestChunkIndex);
  }
  return text;
}
