import { memo, type ReactNode } from 'react';
import { Path } from 'react-native-svg';

import type { LinkPaths } from '@/domain/layout/familyChart/createLinkTiles';
import { LINK_KINDS } from '@/domain/layout/familyChart/FamilyChart';
import type { Bounds } from '@/domain/model/geometry';
import { getLinkStyle } from '@/theme/chartStyles';
import { usePalette } from '@/theme/themes';

import { ChartShape } from '../canvas/ChartItem';

/** All props are primitives, so a tile is redrawn only when its content changes. */
interface LinkTileViewProps extends Bounds, LinkPaths {
  readonly resolution: number;
}

export const LinkTileView = memo(function LinkTileView(props: LinkTileViewProps): ReactNode {
  const palette = usePalette();
  return (
    <ChartShape bounds={props} resolution={props.resolution}>
      {LINK_KINDS.filter((kind) => props[kind] !== '').map((kind) => (
        <Path key={kind} d={props[kind]} {...getLinkStyle(kind, palette)} />
      ))}
    </ChartShape>
  );
});
