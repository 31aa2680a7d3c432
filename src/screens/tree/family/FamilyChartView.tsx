import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { createLinkTiles } from '@/domain/layout/familyChart/createLinkTiles';
import { NODE_SIZE, type FamilyChart } from '@/domain/layout/familyChart/FamilyChart';
import { findFamilyNode } from '@/domain/layout/familyChart/findFamilyNode';
import { containsPoint, expandBounds } from '@/domain/model/geometry';
import { SCREEN_MARGIN } from '@/theme/metrics';

import { FamilyNodeView } from './FamilyNodeView';
import { LinkTileView } from './LinkTileView';
import { useFamilyChart } from './useFamilyChart';
import { getFocusPose } from '../canvas/cameraPose';
import { ChartCanvas, type ChartContentProps } from '../canvas/ChartCanvas';
import { getResolution } from '../canvas/ChartItem';
import type { TreeViewProps } from '../TreeView';

/** In points, at any resolution. */
const LINK_TILE_WIDTH = 360;

export function FamilyChartView(props: TreeViewProps): ReactNode {
  const { t } = useTranslation('tree');
  const chart = useFamilyChart(props);
  return (
    <ChartCanvas
      chart={chart}
      actions={props.actions}
      findNode={findFamilyNode}
      getStartPose={getFocusPose}
      renderContent={(contentProps) => <FamilyChartContent {...contentProps} />}
      footer={
        chart.nodes.length === 1 && (
          <AppText align="center" style={styles.note}>
            {t('noRelatives')}
          </AppText>
        )
      }
    />
  );
}

function FamilyChartContent({
  chart,
  region,
  scale,
  pressedNode,
  actions,
}: ChartContentProps<FamilyChart>): ReactNode {
  const resolution = getResolution(scale);
  const tiles = createLinkTiles(chart.links, region, LINK_TILE_WIDTH / resolution);
  const centerRegion = expandBounds(region, NODE_SIZE.width / 2, NODE_SIZE.height / 2);
  const nodes = chart.nodes.filter((node) => containsPoint(centerRegion, node.center));
  return (
    <>
      {tiles.map(({ key, bounds, paths }) => (
        <LinkTileView key={key} {...bounds} {...paths} resolution={resolution} />
      ))}
      {nodes.map((node) => (
        <FamilyNodeView
          key={node.id}
          node={node}
          focusPerson={chart.focusPerson}
          resolution={resolution}
          isPressed={node === pressedNode}
          actions={actions}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
});
