import { enclosePoints, expandBounds, intersectsBounds, type Bounds } from '../../model/geometry';
import { createRoundedPath } from '../createRoundedPath';
import type { FamilyLink, LinkKind } from './FamilyChart';

/** Room for half of a stroke's width. */
const STROKE_MARGIN = 2;
/** Adjacent tiles overlap, so that pixel rounding leaves no seam between them. */
const TILE_OVERLAP = 1;

export type LinkPaths = Readonly<Record<LinkKind, string>>;

/** The links of one row, clipped to one column of a grid. */
export interface LinkTile {
  readonly key: string;
  readonly bounds: Bounds;
  readonly paths: LinkPaths;
}

/** Returns the SVG path data of all `links` of each kind. */
export function createLinkPaths(links: readonly FamilyLink[]): LinkPaths {
  const paths = { spouse: '', birth: '', nonBirth: '' };
  for (const link of links) paths[link.kind] += createRoundedPath(link.points);
  return paths;
}

/**
 * Returns the tiles that intersect `region`. Their size and number depend on `region` and
 * `columnWidth` only, however long or numerous the links are.
 */
export function createLinkTiles(
  links: readonly FamilyLink[],
  region: Bounds,
  columnWidth: number,
): LinkTile[] {
  const firstColumnIndex = Math.floor(region.left / columnWidth);
  const endColumnIndex = Math.ceil(region.right / columnWidth);
  const regionLinks = filterLinks(
    links,
    firstColumnIndex * columnWidth,
    endColumnIndex * columnWidth,
  );

  const tiles: LinkTile[] = [];
  for (let columnIndex = firstColumnIndex; columnIndex < endColumnIndex; columnIndex++) {
    const left = columnIndex * columnWidth;
    const right = left + columnWidth;
    const columnLinks = filterLinks(regionLinks, left, right);
    for (const rowIndex of new Set(columnLinks.map((link) => link.rowIndex))) {
      const tileLinks = columnLinks.filter((link) => link.rowIndex === rowIndex);
      const bounds = getClippedBounds(tileLinks, left, right);
      if (intersectsBounds(bounds, region)) {
        tiles.push({
          key: `${rowIndex}:${columnIndex}`,
          bounds,
          paths: createLinkPaths(tileLinks),
        });
      }
    }
  }
  return tiles;
}

function filterLinks(links: readonly FamilyLink[], left: number, right: number): FamilyLink[] {
  return links.filter(
    ({ bounds }) => bounds.right + STROKE_MARGIN > left && bounds.left - STROKE_MARGIN < right,
  );
}

function getClippedBounds(links: readonly FamilyLink[], left: number, right: number): Bounds {
  const bounds = expandBounds(enclosePoints(links.flatMap((link) => link.points)), STROKE_MARGIN);
  return {
    ...bounds,
    left: Math.max(bounds.left, left),
    right: Math.min(bounds.right, right + TILE_OVERLAP),
  };
}
