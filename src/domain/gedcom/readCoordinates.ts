import { findChunkText } from './chunkTags';
import { LineReader } from './lines/LineReader';
import { readNode } from './lines/readNode';
import { resolveNode } from './readRecord';
import type { Coordinates } from '../gazetteer/Coordinates';
import { memoize } from '../memoize';
import type { FamilyTree } from '../model/FamilyTree';
import { findChild, getChildValue, type GedNode } from '../model/GedNode';
import type { Family, GedEvent, Person } from '../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../task/ChunkedTask';

export interface FileCoordinates {
  readonly byEvent: ReadonlyMap<GedEvent, Coordinates>;
  /** From the place records, by the name as written. */
  readonly byName: ReadonlyMap<string, Coordinates>;
}

type Owner = Person | Family;

const OWNER_BATCH_SIZE = 5000;

/** For each tag of a place record, the node that holds the name and the MAP. */
const PLACE_RECORD_READERS = new Map<string, (record: GedNode) => GedNode | null>([
  // Family Historian and RootsMagic.
  ['_PLAC', (record) => record],
  // Legacy.
  ['_PLAC_DEFN', (record) => findChild(record, 'PLAC')],
]);
/** The pointer from a PLAC to its record, in GEDCOM-L. */
const PLACE_POINTER_TAG = '_LOC';
const COORDINATE_TAGS = ['LATI', PLACE_POINTER_TAG];
const DEGREES = /^([NSEW+-]?) ?(\d+(?:[.,]\d+)?)°? ?([NSEW]?)$/i;

/** Reads the coordinates that the file states, from only the chunks that may have any. */
export function* readCoordinates(tree: FamilyTree): ChunkedTask<FileCoordinates> {
  const byEvent = new Map<GedEvent, Coordinates>();
  const byName = new Map<string, Coordinates>();
  const readLinkedMap = memoize((pointer: string) =>
    readMap(resolveNode(tree, { tag: PLACE_POINTER_TAG, value: '', pointer, children: [] })),
  );

  function readEventCoordinates(record: GedNode, event: GedEvent): void {
    const eventNode = record.children[event.nodeIndex];
    const place = eventNode && findChild(eventNode, 'PLAC');
    if (!place) return;
    const pointer = findChild(place, PLACE_POINTER_TAG)?.pointer;
    const coordinates = readMap(place) ?? (pointer ? readLinkedMap(pointer) : null);
    if (coordinates) byEvent.set(event, coordinates);
  }

  const ownersByChunk = tree.chunks.map((): Owner[] => []);
  for (const owners of [tree.people, tree.families]) {
    const grouping = forEachInBatches<Owner>(
      owners,
      (owner) => ownersByChunk[owner.chunkIndex]?.push(owner),
      OWNER_BATCH_SIZE,
    );
    yield* scaleProgress(grouping, 0, 0);
  }

  for (const [chunkIndex, owners] of ownersByChunk.entries()) {
    yield chunkIndex / tree.chunks.length;
    const text = findChunkText(tree, chunkIndex, COORDINATE_TAGS);
    if (text === null) continue;
    const ownersByOffset = new Map(owners.map((owner) => [owner.characterOffset, owner]));
    // The tree does not list the records without an xref, so this reads the chunk from its start.
    const reader = new LineReader(text, tree.majorVersion, 0);
    while (reader.line.level >= 0) {
      const owner = ownersByOffset.get(reader.getLineOffset());
      const record = readNode(reader);
      for (const event of owner?.events ?? []) readEventCoordinates(record, event);
      const place = PLACE_RECORD_READERS.get(record.tag)?.(record) ?? null;
      const coordinates = readMap(place);
      if (place && coordinates) byName.set(place.value, coordinates);
    }
  }
  return { byEvent, byName };
}

function readMap(place: GedNode | null): Coordinates | null {
  const map = place && findChild(place, 'MAP');
  if (!map) return null;
  const latitude = parseDegrees(getChildValue(map, 'LATI'));
  const longitude = parseDegrees(getChildValue(map, 'LONG'));
  // Programs write 0, 0 for a place that they have not located.
  if (latitude === 0 && longitude === 0) return null;
  return Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180 ? { latitude, longitude } : null;
}

/** Returns NaN unless `text` is a decimal number, with or without a sign or a hemisphere. */
function parseDegrees(text: string | null): number {
  const [, prefix = '', number = 'NaN', suffix = ''] = DEGREES.exec(text?.trim() ?? '') ?? [];
  return Number(number.replace(',', '.')) * (/[SW-]/i.test(prefix + suffix) ? -1 : 1);
}
