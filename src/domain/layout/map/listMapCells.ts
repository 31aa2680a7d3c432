import { MAX_TILE_LEVEL, type TileAddress } from './baseMap';
import { WORLD_BOUNDS, WORLD_SIZE } from './projection';
import type { Bounds } from '../../model/geometry';

/** In screen points. A cell measures between half of this and all of it. */
export const MAX_CELL_SIZE = 256;

/** Returns the squares of the tile grid that cover `region` at `scale`. Each becomes one drawing. */
export function listMapCells(region: Bounds, scale: number): TileAddress[] {
  const level = Math.max(0, Math.ceil(Math.log2((WORLD_SIZE * scale) / MAX_CELL_SIZE)));
  const getIndex = (coordinate: number): number =>
    Math.floor((coordinate / WORLD_SIZE + 0.5) * 2 ** level);
  const lastRow = Math.min(getIndex(region.bottom), 2 ** level - 1);
  const lastColumn = Math.min(getIndex(region.right), 2 ** level - 1);
  const cells: TileAddress[] = [];
  for (let row = Math.max(getIndex(region.top), 0); row <= lastRow; row += 1) {
    for (let column = Math.max(getIndex(region.left), 0); column <= lastColumn; column += 1) {
      cells.push({ level, column, row });
    }
  }
  return cells;
}

export function getTileBounds({ level, column, row }: TileAddress): Bounds {
  const size = WORLD_SIZE / 2 ** level;
  const left = WORLD_BOUNDS.left + column * size;
  const top = WORLD_BOUNDS.top + row * size;
  return { left, top, right: left + size, bottom: top + size };
}

/** Returns the most detailed stored tile that contains `cell`. */
export function getSourceTile(cell: TileAddress): TileAddress {
  const shift = Math.max(cell.level - MAX_TILE_LEVEL, 0);
  return { level: cell.level - shift, column: cell.column >> shift, row: cell.row >> shift };
}
