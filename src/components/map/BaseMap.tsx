import { memo, useMemo, type ReactNode } from 'react';
import { PixelRatio } from 'react-native';
import { G, Path } from 'react-native-svg';

import { readTile, TILE_EXTENT, type TileAddress } from '@/domain/layout/map/baseMap';
import type { MapArc } from '@/domain/layout/map/createArc';
import {
  getSourceTile,
  getTileBounds,
  listMapCells,
  MAX_CELL_SIZE,
} from '@/domain/layout/map/listMapCells';
import { expandBounds, getSize, intersectsBounds, type Bounds } from '@/domain/model/geometry';
import { usePalette } from '@/theme/themes';

import { ChartShape } from '../canvas/ChartItem';

/** For all cells together, at 4 bytes a pixel. Only a very large window is drawn less sharply. */
const MAX_PIXEL_COUNT = 15e6;
/** In screen points. Adjacent cells overlap, since antialiasing would show their common edge. */
const CELL_OVERLAP = 0.75;

interface BaseMapProps {
  readonly baseMap: Uint8Array;
  readonly region: Bounds;
  readonly scale: number;
  readonly arcs: readonly MapArc[];
  readonly hasDashedArcs: boolean;
}

/** Draws the land of `region` and the `arcs` over it, as one small `Svg` for each grid cell. */
export function BaseMap({ baseMap, region, scale, arcs, hasDashedArcs }: BaseMapProps): ReactNode {
  const { width, height } = getSize(region);
  const maxArea = (width * scale + MAX_CELL_SIZE) * (height * scale + MAX_CELL_SIZE);
  const resolutionFactor = Math.min(Math.sqrt(MAX_PIXEL_COUNT / maxArea) / PixelRatio.get(), 1);
  return listMapCells(region, scale).map((cell) => {
    const cellBounds = getTileBounds(cell);
    const cellArcs = arcs.filter(({ bounds }) => intersectsBounds(bounds, cellBounds));
    return (
      <MapCell
        key={`${cell.level}/${cell.column}/${cell.row}`}
        {...cell}
        baseMap={baseMap}
        scale={scale}
        resolutionFactor={Number(resolutionFactor.toFixed(2))}
        curves={cellArcs.map(({ curve }) => curve).join('')}
        arrows={cellArcs.map(({ arrow }) => arrow).join('')}
        hasDashedArcs={hasDashedArcs}
      />
    );
  });
}

/** The props are equal between pans, so a cell is redrawn only when its content changes. */
interface MapCellProps extends TileAddress, Omit<BaseMapProps, 'region' | 'arcs'> {
  /** The factor on the bitmap's width and height. */
  readonly resolutionFactor: number;
  readonly curves: string;
  readonly arrows: string;
}

const MapCell = memo(function MapCell({
  level,
  column,
  row,
  baseMap,
  scale,
  resolutionFactor,
  curves,
  arrows,
  hasDashedArcs,
}: MapCellProps): ReactNode {
  const palette = usePalette();
  const tile = useMemo(() => getSourceTile({ level, column, row }), [level, column, row]);
  const paths = useMemo(() => readTile(baseMap, tile), [baseMap, tile]);
  if (!paths && curves === '') return null;

  const { left, top, right } = getTileBounds(tile);
  const tileScale = (right - left) / TILE_EXTENT;
  const unitsPerPoint = 1 / (tileScale * scale);
  const bounds = expandBounds(getTileBounds({ level, column, row }), CELL_OVERLAP / scale);
  return (
    <ChartShape bounds={bounds} resolution={scale * resolutionFactor}>
      {paths && (
        <G
          transform={`matrix(${tileScale} 0 0 ${tileScale} ${left} ${top})`}
          fill="none"
          fillRule="evenodd"
          stroke={palette.coast}
          strokeWidth={0.75 * unitsPerPoint}
          strokeLinejoin="round"
        >
          <Path d={paths.land} fill={palette.land} />
          <Path d={paths.rivers} stroke={palette.river} strokeWidth={1.1 * unitsPerPoint} />
          <Path d={paths.regions} strokeWidth={0.5 * unitsPerPoint} />
          <Path
            d={paths.countries}
            strokeWidth={unitsPerPoint}
            strokeDasharray={[3 * unitsPerPoint, 2 * unitsPerPoint]}
          />
          <Path d={paths.lakes} fill={palette.sea} strokeWidth={0.5 * unitsPerPoint} />
        </G>
      )}
      {curves !== '' && (
        <>
          <Path
            d={curves}
            fill="none"
            stroke={palette.goldLine}
            strokeOpacity={hasDashedArcs ? 1 : 0.7}
            strokeWidth={(hasDashedArcs ? 1.6 : 1.1) / scale}
            strokeDasharray={hasDashedArcs ? [4 / scale, 3 / scale] : undefined}
          />
          <Path d={arrows} fill={palette.goldLine} />
        </>
      )}
    </ChartShape>
  );
});
