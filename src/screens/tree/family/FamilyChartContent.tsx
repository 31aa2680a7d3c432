import { Fragment, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { getResolution } from '@/components/canvas/ChartItem';
import type { FamilyChart } from '@/domain/layout/familyChart/FamilyChart';
import { getNodeBounds } from '@/domain/layout/familyChart/nodeGeometry';
import { intersectsBounds } from '@/domain/model/geometry';

import { getDetailLevel, showsOnlyGivenName } from './detailLevel';
import { FamilyNodeView } from './FamilyNodeView';
import { NodeTags } from './NodeTags';
import type { ChartContentProps } from '../canvas/ChartCanvas';
import { LinkTiles } from '../canvas/LinkTiles';

export function FamilyChartContent({
  chart,
  region,
  scale,
  pressedNode,
  actions,
}: ChartContentProps<FamilyChart>): ReactNode {
  const detailLevel = getDetailLevel(scale, useWindowDimensions().fontScale);
  const resolution = getResolution(scale);
  const nodes = chart.nodes.filter((node) => intersectsBounds(getNodeBounds(node), region));
  return (
    <>
      <LinkTiles links={chart.links} region={region} resolution={resolution} />
      {nodes.map((node) => (
        <Fragment key={node.id}>
          <FamilyNodeView
            node={node}
            focusPerson={chart.focusPerson}
            detailLevel={detailLevel}
            resolution={resolution}
            isPressed={node === pressedNode}
            actions={actions}
          />
          {node.tags.length > 0 && (
            <NodeTags
              node={node}
              resolution={resolution}
              isCompact={showsOnlyGivenName(detailLevel)}
              isSwitchPressed={pressedNode !== null && node.parentSwitch === pressedNode}
              actions={actions}
            />
          )}
        </Fragment>
      ))}
    </>
  );
}
