import {
  ALTERNATE_FLAG,
  AREA_KINDS,
  BUCKET_COUNT,
  encodeDegrees,
  encodePopulation,
  hashNameKey,
  HISTORIC_FLAG,
  NAME_BLOCK_SIZE,
  NAME_TERMINATOR,
  NO_PARENT,
  type Gazetteer,
} from '@/domain/gazetteer/gazetteerFormat';
import { createNameKey, joinFoldedWords } from '@/domain/gazetteer/nameKeys';
import { compareKeys } from '@/domain/text/compareKeys';

import { listCodes } from './buildAreas';
import type { SourceEntry } from './SourceEntry';

type Columns = Record<keyof Gazetteer, ArrayLike<number>>;

export function encodeGazetteer(
  areas: readonly SourceEntry[],
  towns: readonly SourceEntry[],
): Buffer {
  const sortedTowns = towns.map((town) => ({ town, key: getKey(town.name) })).sort(compareKeys);
  const entries = [...areas, ...sortedTowns.map(({ town }) => town)];
  if (areas.length > NO_PARENT || entries.length > ALTERNATE_FLAG) {
    throw new RangeError(`${areas.length} areas and ${towns.length} towns exceed the row range`);
  }
  const rowsByCode = new Map(areas.map(({ code }, row) => [code, row]));
  const findParentRow = ({ parentCode }: SourceEntry): number =>
    listCodes(parentCode).flatMap((code) => rowsByCode.get(code) ?? [])[0] ?? NO_PARENT;

  return serializeColumns({
    latitudes: entries.map(({ latitude }) => encodeDegrees(latitude, 90)),
    longitudes: entries.map(({ longitude }) => encodeDegrees(longitude, 180)),
    parentRows: entries.map(findParentRow),
    populations: entries.map(({ population }) => encodePopulation(population)),
    areaKinds: areas.map(
      ({ kind, code }) =>
        AREA_KINDS.findIndex((areaKind) => areaKind === kind) + (code ? 0 : HISTORIC_FLAG),
    ),
    areaRadiiKm: areas.map(({ radiusKm }) => radiusKm),
    ...encodeNames(entries),
    ...encodeHashTable(entries),
  });
}

function getKey(name: string): string {
  return createNameKey(joinFoldedWords(name));
}

function encodeNames(entries: readonly SourceEntry[]): Pick<Columns, 'names' | 'nameOffsets'> {
  const names: number[] = [];
  const nameOffsets: number[] = [];
  entries.forEach(({ name }, row) => {
    if (row % NAME_BLOCK_SIZE === 0) nameOffsets.push(names.length);
    names.push(...Buffer.from(name), NAME_TERMINATOR);
  });
  return { names, nameOffsets };
}

function encodeHashTable(
  entries: readonly SourceEntry[],
): Pick<Columns, 'bucketOffsets' | 'slots' | 'slotChecks'> {
  const buckets = Array.from({ length: BUCKET_COUNT }, (): { slot: number; check: number }[] => []);
  entries.forEach(({ kind, name, primaryNames, alternateNames }, row) => {
    // A lookup removes words such as "County", so a county's full name needs no key.
    const primaryKeys = new Set(
      [...(kind === 'county' ? [] : [name]), ...primaryNames].map(getKey),
    );
    for (const key of new Set([...primaryKeys, ...alternateNames.map(getKey)])) {
      const { bucket, slotHash, check } = hashNameKey(key);
      const slot = slotHash | (primaryKeys.has(key) ? 0 : ALTERNATE_FLAG) | row;
      if (key !== '') buckets[bucket]?.push({ slot, check });
    }
  });
  let slotCount = 0;
  return {
    bucketOffsets: [0, ...buckets.map(({ length }) => (slotCount += length))],
    slots: buckets.flat().map(({ slot }) => slot),
    slotChecks: buckets.flat().map(({ check }) => check),
  };
}

function serializeColumns(columns: Columns): Buffer {
  // The order is that in which `parseGazetteer` reads.
  const parts = [
    Uint16Array.from(columns.latitudes),
    Uint16Array.from(columns.longitudes),
    Uint16Array.from(columns.parentRows),
    Uint8Array.from(columns.populations),
    Uint8Array.from(columns.names),
    Uint32Array.from(columns.nameOffsets),
    Uint8Array.from(columns.areaKinds),
    Uint16Array.from(columns.areaRadiiKm),
    Uint32Array.from(columns.bucketOffsets),
    Uint32Array.from(columns.slots),
    Uint8Array.from(columns.slotChecks),
  ].flatMap((column) => {
    const padding = new Uint8Array((4 - (column.byteLength % 4)) % 4);
    return [Uint32Array.of(column.length), column, padding];
  });
  return Buffer.concat(parts.map(({ buffer }) => new Uint8Array(buffer)));
}
