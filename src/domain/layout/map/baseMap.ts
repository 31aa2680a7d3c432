import { strFromU8, strToU8 } from 'fflate';

// The asset starts with one little-endian uint32 offset for each tile of the pyramid, and a last one
// for the end. A tile is ASCII text with one line of SVG path data for each of `TILE_LAYERS`.

export const MAX_TILE_LEVEL = 6;
/** The side of a tile in the units of its path data. */
export const TILE_EXTENT = 2048;
export const TILE_LAYERS = ['land', 'rivers', 'regions', 'countries', 'lakes'] as const;

const OFFSET_BYTE_COUNT = 4;

export type TileLayer = (typeof TILE_LAYERS)[number];
type TilePaths = Readonly<Record<TileLayer, string>>;

/** At each `level`, the world is a grid of 2^level by 2^level squares. */
export interface TileAddress {
  readonly level: number;
  readonly column: number;
  readonly row: number;
}

function getTileIndex({ level, column, row }: TileAddress): number {
  return (4 ** level - 1) / 3 + row * 2 ** level + column;
}

/** Returns null for open sea. */
export function readTile(baseMap: Uint8Array, address: TileAddress): TilePaths | null {
  const offsets = new DataView(baseMap.buffer, baseMap.byteOffset);
  const position = getTileIndex(address) * OFFSET_BYTE_COUNT;
  const startOffset = offsets.getUint32(position, true);
  const endOffset = offsets.getUint32(position + OFFSET_BYTE_COUNT, true);
  if (startOffset === endOffset) return null;
  const text = strFromU8(baseMap.subarray(startOffset, endOffset), true);
  const [land = '', rivers = '', regions = '', countries = '', lakes = ''] = text.split('\n');
  return { land, rivers, regions, countries, lakes };
}

/** The inverse of `readTile`. `getPaths` returns the path data in the order of `TILE_LAYERS`. */
export function encodeBaseMap(getPaths: (address: TileAddress) => readonly string[]): Uint8Array {
  const texts: string[] = [];
  for (let level = 0; level <= MAX_TILE_LEVEL; level += 1) {
    for (let row = 0; row < 2 ** level; row += 1) {
      for (let column = 0; column < 2 ** level; column += 1) {
        const paths = getPaths({ level, column, row });
        texts.push(paths.some(Boolean) ? paths.join('\n') : '');
      }
    }
  }
  const body = strToU8(texts.join(''), true);
  let offset = (texts.length + 1) * OFFSET_BYTE_COUNT;
  const bytes = new Uint8Array(offset + body.length);
  bytes.set(body, offset);
  const offsets = new DataView(bytes.buffer);
  [...texts, ''].forEach((text, index) => {
    offsets.setUint32(index * OFFSET_BYTE_COUNT, offset, true);
    offset += text.length;
  });
  return bytes;
}
