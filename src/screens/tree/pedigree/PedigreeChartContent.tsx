import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { getResolution } from '@/components/canvas/ChartItem';
import type { PedigreeBox, PedigreeChart } from '@/domain/layout/pedigreeChart/PedigreeChart';
import { intersectsBounds } from '@/domain/model/geometry';

import { PedigreeGapView } from './PedigreeGapView';
import { PedigreeNodeView } from './PedigreeNodeView';
import type { ChartContentProps } from '../canvas/ChartCanvas';
import { LinkTiles } from '../canvas/LinkTiles';
import { getDetailLevel } from '../family/detailLevel';

interface PedigreeChartContentProps extends ChartContentProps<PedigreeChart> {
  readonly showsNumbers: boolean;
}

export function PedigreeChartContent({
  chart,
  region,
  scale,
  pressedNode,
  actions,
  showsNumbers,
}: PedigreeChartContentProps): ReactNode {
  const isCompact = getDetailLevel(scale, useWindowDimensions().fontScale) === 'compact';
  const boxProps = { resolution: getResolution(scale), showsNumber: showsNumbers };
  const isInRegion = (box: PedigreeBox): boolean => intersectsBounds(box.bounds, region);
  return (
    <>
      <LinkTiles links={chart.links} region={region} resolution={boxProps.resolution} />
      {chart.nodes.filter(isInRegion).map((node) => (
        <PedigreeNodeView
          key={node.id}
          node={node}
          focusPerson={chart.focusPerson}
          isCompact={isCompact}
          isPressed={node === pressedNode}
          actions={actions}
          {...boxProps}
        />
      ))}
      {chart.gaps.filter(isInRegion).map((gap) => (
        <PedigreeGapView key={gap.id} gap={gap} {...boxProps} />
      ))}
    </>
  );
}
