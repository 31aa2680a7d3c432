import { memo, type ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { ChartShape } from '@/components/canvas/ChartItem';
import { createLinkTiles, type LinkPaths } from '@/domain/layout/familyChart/createLinkTiles';
import { LINK_KINDS, type FamilyLink } from '@/domain/layout/familyChart/FamilyChart';
import type { Bounds } from '@/domain/model/geometry';
import { getLinkStyle } from '@/theme/chartStyles';
import { usePalette } from '@/theme/themes';

/** In points, at any resolution. */
const LINK_CELL_SIZE = 240;

interface LinkTilesProps {
  readonly links: readonly FamilyLink[];
  readonly region: Bounds;
  readonly resolution: number;
}

/** Draws the parts of `links` that are in `region`. */
export function LinkTiles({ links, region, resolution }: LinkTilesProps): ReactNode {
  return createLinkTiles(links, region, LINK_CELL_SIZE / resolution).map(
    ({ key, bounds, paths }) => (
      <LinkTileView key={key} {...bounds} {...paths} resolution={resolution} />
    ),
  );
}

/** All props are primitives, so a tile is redrawn only when its content changes. */
interface LinkTileViewProps extends Bounds, LinkPaths {
  readonly resolution: number;
}

const LinkTileView = memo(function LinkTileView(props: LinkTileViewProps): ReactNode {
  const palette = usePalette();
  return (
    <ChartShape bounds={props} resolution={props.resolution}>
      {LINK_KINDS.filter((kind) => props[kind] !== '').map((kind) => (
        <Path key={kind} d={props[kind]} {...getLinkStyle(kind, palette)} />
      ))}
    </ChartShape>
  );
});
