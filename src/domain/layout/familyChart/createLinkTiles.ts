import { enclosePoints, expandBounds, intersectsBounds, type Bounds } from '../../model/geometry';
import { CORNER_RADIUS, createRoundedPath } from '../createRoundedPath';
import type { FamilyLink, LinkKind } from './FamilyChart';

/** Space for half of a stroke's width. */
const STROKE_MARGIN = 2;
/** Adjacent tiles overlap, so that pixel rounding leaves no seam between them. */
const TILE_OVERLAP = 1;

export type LinkPaths = Readonly<Record<LinkKind, string>>;

/** The links of one row, clipped to one cell of a square grid. */
export interface LinkTile {
  readonly key: string;
  readonly bounds: Bounds;
  readonly paths: LinkPaths;
}

/** Returns the SVG path data of all `links` of each kind. */
function createLinkPaths(links: readonly FamilyLink[]): LinkPaths {
  const paths = { spouse: '', birth: '', nonBirth: '', homePath: '' };
  for (const link of links) paths[link.kind] += createRoundedPath(link.points);
  return paths;
}

/**
 * Returns the tiles that intersect `region`. Their size and number depend on `region` and
 * `cellSize` only, however long or numerous the links are.
 */
export function createLinkTiles(
  links: readonly FamilyLink[],
  region: Bounds,
  cellSize: number,
): LinkTile[] {
  const regionLinks = filterLinks(links, expandBounds(region, cellSize));
  const tiles: LinkTile[] = [];
  for (const left of listCellStarts(region.left, region.right, cellSize)) {
    for (const top of listCellStarts(region.top, region.bottom, cellSize)) {
      const cell = { left, top, right: left + cellSize, bottom: top + cellSize };
      const cellLinks = filterLinks(regionLinks, cell);
      for (const rowIndex of new Set(cellLinks.map((link) => link.rowIndex))) {
        const tileLinks = cellLinks.filter((link) => link.rowIndex === rowIndex);
        const bounds = getClippedBounds(tileLinks, cell);
        if (!bounds || !intersectsBounds(bounds, region)) continue;
        tiles.push({
          key: `${rowIndex}:${left}:${top}`,
          bounds,
          paths: createLinkPaths(tileLinks),
        });
      }
    }
  }
  return tiles;
}

function listCellStarts(start: number, end: number, cellSize: number): number[] {
  const firstIndex = Math.floor(start / cellSize);
  const length = Math.ceil(end / cellSize) - firstIndex;
  return Array.from({ length }, (_, index) => (firstIndex + index) * cellSize);
}

function filterLinks(links: readonly FamilyLink[], area: Bounds): FamilyLink[] {
  const strokeArea = expandBounds(area, STROKE_MARGIN);
  return links.filter(({ bounds }) => intersectsBounds(bounds, strokeArea));
}

/** Encloses the parts of `links` in `cell`. Returns null if they only pass around it. */
function getClippedBounds(links: readonly FamilyLink[], cell: Bounds): Bounds | null {
  // A rounded corner leaves the polyline, and can enter a cell that the polyline only comes near.
  const nearbyArea = expandBounds(cell, CORNER_RADIUS);
  const points = links
    .flatMap((link) => link.points.slice(1).map((_, index) => link.points.slice(index, index + 2)))
    .filter((segment) => intersectsBounds(enclosePoints(segment), nearbyArea))
    .flat();
  const bounds = expandBounds(enclosePoints(points), STROKE_MARGIN);
  if (!intersectsBounds(bounds, cell)) return null;
  return {
    left: Math.max(bounds.left, cell.left),
    top: Math.max(bounds.top, cell.top),
    right: Math.min(bounds.right, cell.right + TILE_OVERLAP),
    bottom: Math.min(bounds.bottom, cell.bottom + TILE_OVERLAP),
  };
}
