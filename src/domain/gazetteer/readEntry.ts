import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

import type { Coordinates } from './Coordinates';
import {
  AREA_KINDS,
  decodeDegrees,
  decodePopulation,
  HISTORIC_FLAG,
  NAME_BLOCK_SIZE,
  NAME_TERMINATOR,
  NO_PARENT,
  type Gazetteer,
} from './gazetteerFormat';

export type EntryKind = (typeof AREA_KINDS)[number] | 'town';

/** One row of the gazetteer. It exists as an object only while a caller holds it. */
export interface GazetteerEntry extends Coordinates {
  readonly row: number;
  readonly kind: EntryKind;
  /** For an area, the total of its towns. */
  readonly population: number;
  /** The radius of a circle around the area. 0 for a town. */
  readonly radiusKm: number;
  /** A historic area is only that circle: it is the parent of no row. */
  readonly isHistoric: boolean;
  /** The areas that contain the entry, from the smallest to its country. */
  readonly ancestorRows: readonly number[];
}

export function readEntry(gazetteer: Gazetteer, row: number): GazetteerEntry {
  const areaKind = gazetteer.areaKinds[row];
  const ancestorRows: number[] = [];
  let parentRow = gazetteer.parentRows[row] ?? NO_PARENT;
  for (; parentRow !== NO_PARENT; parentRow = gazetteer.parentRows[parentRow] ?? NO_PARENT) {
    ancestorRows.push(parentRow);
  }
  return {
    row,
    kind: areaKind === undefined ? 'town' : (AREA_KINDS[areaKind & ~HISTORIC_FLAG] ?? 'region'),
    latitude: decodeDegrees(gazetteer.latitudes[row] ?? 0, 90),
    longitude: decodeDegrees(gazetteer.longitudes[row] ?? 0, 180),
    population: decodePopulation(gazetteer.populations[row] ?? 0),
    radiusKm: gazetteer.areaRadiiKm[row] ?? 0,
    isHistoric: (areaKind ?? 0) >= HISTORIC_FLAG,
    ancestorRows,
  };
}

export function getCountryRow({ row, ancestorRows }: GazetteerEntry): number {
  return ancestorRows.at(-1) ?? row;
}

export function readName({ names, nameOffsets }: Gazetteer, row: number): string {
  let offset = nameOffsets[Math.floor(row / NAME_BLOCK_SIZE)] ?? 0;
  for (let skipCount = row % NAME_BLOCK_SIZE; skipCount > 0; skipCount--) {
    offset = names.indexOf(NAME_TERMINATOR, offset) + 1;
  }
  return new TextDecoder().decode(names.subarray(offset, names.indexOf(NAME_TERMINATOR, offset)));
}

/** Returns the names of `row` and of its areas, such as "Ludlow, Shropshire, England, United Kingdom". */
export function readFullName(gazetteer: Gazetteer, row: number): string {
  const rows = [row, ...readEntry(gazetteer, row).ancestorRows];
  return [...new Set(rows.map((levelRow) => readName(gazetteer, levelRow)))].join(', ');
}
