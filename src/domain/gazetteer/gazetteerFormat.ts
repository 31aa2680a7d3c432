// The layout of assets/map/gazetteer.bin, which dev/gazetteer writes and the app reads in place.

/** The rows are the areas, each after its parent, and then the towns in the order of their keys. */
export interface Gazetteer {
  readonly latitudes: Uint16Array;
  readonly longitudes: Uint16Array;
  /** The row of the smallest area that contains each row, or `NO_PARENT`. */
  readonly parentRows: Uint16Array;
  readonly populations: Uint8Array;
  /** The UTF-8 name of each row, followed by `NAME_TERMINATOR`. */
  readonly names: Uint8Array;
  /** The offset in `names` of every `NAME_BLOCK_SIZE`th row. */
  readonly nameOffsets: Uint32Array;
  /** For areas only: an index into `AREA_KINDS`, plus `HISTORIC_FLAG`. */
  readonly areaKinds: Uint8Array;
  readonly areaRadiiKm: Uint16Array;
  /** A hash table of name keys: the index of the first slot of each bucket, and of the end. */
  readonly bucketOffsets: Uint32Array;
  /** From the highest bit: 13 bits of the key's hash, `ALTERNATE_FLAG`, and the row. */
  readonly slots: Uint32Array;
  /** 8 more bits of the hash for each slot. */
  readonly slotChecks: Uint8Array;
}

export const AREA_KINDS = ['country', 'region', 'county'] as const;
export const HISTORIC_FLAG = 0x80;
export const NO_PARENT = 0xffff;
export const NAME_TERMINATOR = 0x0a;
export const NAME_BLOCK_SIZE = 16;
export const BUCKET_COUNT = 2 ** 16;
export const ALTERNATE_FLAG = 2 ** 18;
export const SLOT_HASH_MASK = -2 * ALTERNATE_FLAG;

const MAX_ENCODED_DEGREES = 0xffff;
const POPULATION_STEPS_PER_DOUBLING = 8;

/** `maxDegrees` is 90 for a latitude and 180 for a longitude. The error is at most 300 m. */
export function encodeDegrees(degrees: number, maxDegrees: number): number {
  return Math.round(((degrees + maxDegrees) / (2 * maxDegrees)) * MAX_ENCODED_DEGREES);
}

export function decodeDegrees(value: number, maxDegrees: number): number {
  const degrees = (value / MAX_ENCODED_DEGREES) * 2 * maxDegrees - maxDegrees;
  return Math.round(degrees * 1000) / 1000;
}

/** The scale is logarithmic, with an error of at most 5%. */
export function encodePopulation(population: number): number {
  return Math.round(Math.log2(population + 1) * POPULATION_STEPS_PER_DOUBLING);
}

export function decodePopulation(value: number): number {
  return Math.round(2 ** (value / POPULATION_STEPS_PER_DOUBLING)) - 1;
}

/** The table stores no keys. With 37 bits of hash, about one lookup in 300,000 is a false match. */
export function hashNameKey(key: string): { bucket: number; slotHash: number; check: number } {
  let first = 0x811c9dc5;
  let second = 0x9e3779b9;
  for (let index = 0; index < key.length; index++) {
    const code = key.charCodeAt(index);
    first = Math.imul(first ^ code, 0x01000193);
    second = Math.imul(second ^ (second >>> 15) ^ code, 0x85ebca6b);
  }
  return {
    bucket: (first ^ (first >>> 16)) & (BUCKET_COUNT - 1),
    slotHash: second & SLOT_HASH_MASK,
    check: first >>> 24,
  };
}

/** Each column is its element count as 32 bits, its elements, and padding to a multiple of 4. */
export function parseGazetteer(fileBytes: Uint8Array): Gazetteer {
  // A typed array must start at a multiple of its element size.
  const { buffer, byteOffset } =
    fileBytes.byteOffset % 4 === 0 ? fileBytes : new Uint8Array(fileBytes);
  let offset = byteOffset;

  function consumeColumn(bytesPerElement: number): [startOffset: number, elementCount: number] {
    const elementCount = new DataView(buffer).getUint32(offset, true);
    const startOffset = offset + 4;
    offset = startOffset + Math.ceil((elementCount * bytesPerElement) / 4) * 4;
    return [startOffset, elementCount];
  }

  return {
    latitudes: new Uint16Array(buffer, ...consumeColumn(2)),
    longitudes: new Uint16Array(buffer, ...consumeColumn(2)),
    parentRows: new Uint16Array(buffer, ...consumeColumn(2)),
    populations: new Uint8Array(buffer, ...consumeColumn(1)),
    names: new Uint8Array(buffer, ...consumeColumn(1)),
    nameOffsets: new Uint32Array(buffer, ...consumeColumn(4)),
    areaKinds: new Uint8Array(buffer, ...consumeColumn(1)),
    areaRadiiKm: new Uint16Array(buffer, ...consumeColumn(2)),
    bucketOffsets: new Uint32Array(buffer, ...consumeColumn(4)),
    slots: new Uint32Array(buffer, ...consumeColumn(4)),
    slotChecks: new Uint8Array(buffer, ...consumeColumn(1)),
  };
}
