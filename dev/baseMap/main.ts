// Rewrites the base map from Natural Earth's geometry. See docs/map.md.
import { writeFileSync } from 'node:fs';

import createTileIndex from 'geojson-vt';
import { z } from 'zod';

import {
  encodeBaseMap,
  MAX_TILE_LEVEL,
  TILE_EXTENT,
  TILE_LAYERS,
  type TileAddress,
  type TileLayer,
} from '@/domain/layout/map/baseMap';

import { readLayers } from './readLayers';

const OUTPUT_PATH = 'assets/map/baseMap.bin';
const MAX_BYTE_COUNT = 3.5e6;
/** In tile units. The edges that clipping adds lie in this margin, where no drawing shows them. */
const TILE_BUFFER = 48;
/** In tile units: about two thirds of a screen point at the largest size of a tile. */
const SIMPLIFICATION_TOLERANCE = 5;
/** The last level is magnified, so it keeps more detail. */
const LAST_LEVEL_TOLERANCE = 1.6;
const MIN_LEVELS: Record<TileLayer, number> = {
  land: 0,
  countries: 0,
  lakes: 1,
  regions: 3,
  rivers: 4,
};
const POLYGON_TYPE = 3;
const RINGS_SCHEMA = z.array(z.array(z.tuple([z.number(), z.number()])));

type Ring = [number, number][];
type GetPath = (address: TileAddress) => string;

const layers = readLayers();

function createPathGetter(layer: TileLayer): GetPath {
  const [coarseIndex, fineIndex] = [SIMPLIFICATION_TOLERANCE, LAST_LEVEL_TOLERANCE].map(
    (tolerance) =>
      createTileIndex(
        { type: 'FeatureCollection', features: layers[layer] },
        // The tiler does not simplify at `maxZoom`.
        { extent: TILE_EXTENT, buffer: TILE_BUFFER, maxZoom: MAX_TILE_LEVEL + 1, tolerance },
      ),
  );
  return ({ level, column, row }) => {
    if (level < MIN_LEVELS[layer]) return '';
    const tile = (level === MAX_TILE_LEVEL ? fineIndex : coarseIndex)?.getTile(level, column, row);
    // The package's types describe only the geometry of point features.
    const paths = tile?.features.flatMap(({ type, geometry }) =>
      RINGS_SCHEMA.parse(geometry).map((ring) => formatPath(ring, type === POLYGON_TYPE)),
    );
    return paths?.join('') ?? '';
  };
}

function formatPath(ring: Ring, isClosed: boolean): string {
  const steps = ring.slice(1, isClosed ? -1 : undefined).flatMap(([x, y], index) => {
    const [previousX, previousY] = ring[index] ?? [x, y];
    return x === previousX && y === previousY ? [] : `${x - previousX} ${y - previousY}`;
  });
  if (steps.length < (isClosed ? 2 : 1)) return '';
  return `M${ring[0]?.join(' ')}l${steps.join(' ')}${isClosed ? 'z' : ''}`.replaceAll(' -', '-');
}

const pathGetters = TILE_LAYERS.map(createPathGetter);
const bytes = encodeBaseMap((address) => pathGetters.map((getPath) => getPath(address)));
if (bytes.length > MAX_BYTE_COUNT) {
  throw new RangeError(
    `the base map must have at most ${MAX_BYTE_COUNT} bytes, got ${bytes.length}`,
  );
}
writeFileSync(OUTPUT_PATH, bytes);
console.log(`Wrote ${bytes.length} bytes to ${OUTPUT_PATH}`);
