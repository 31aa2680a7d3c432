import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/AppText';
import { createLinkTiles } from '@/domain/layout/familyChart/createLinkTiles';
import { NODE_SIZE, type FamilyChart } from '@/domain/layout/familyChart/FamilyChart';
import { findFamilyNode } from '@/domain/layout/familyChart/findFamilyNode';
import { containsPoint, expandBounds } from '@/domain/model/geometry';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { applyOpacity } from '@/theme/colors';
import { SCREEN_MARGIN } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

import { getFocusPose } from '../canvas/cameraPose';
import { ChartCanvas, type ChartContentProps } from '../canvas/ChartCanvas';
import { getResolution } from '../canvas/ChartItem';
import type { NodeActions } from '../canvas/nodeAccessibility';
import { FOCUS_BAR_INSET } from '../FocusBar';
import { FamilyNodeView } from './FamilyNodeView';
import { LinkTileView } from './LinkTileView';

/** In points, at any resolution. */
const LINK_TILE_WIDTH = 360;

/** In a shorter window, a zoom control beside the parents would reach the focus person's row. */
const MIN_HEIGHT_FOR_SIDE_ZOOM_CONTROL = 720;

interface FamilyChartViewProps {
  readonly chart: FamilyChart;
  readonly actions: NodeActions;
}

export function FamilyChartView({ chart, actions }: FamilyChartViewProps): ReactNode {
  const { t } = useTranslation('tree');
  const isLandscape = useIsLandscape();
  const isShortWindow = useWindowDimensions().height < MIN_HEIGHT_FOR_SIDE_ZOOM_CONTROL;
  const { background } = usePalette();
  return (
    <>
      {chart.nodes.length === 1 && (
        <AppText align="center" style={styles.noRelatives}>
          {t('noRelatives')}
        </AppText>
      )}
      <ChartCanvas
        chart={chart}
        actions={actions}
        bottomInset={FOCUS_BAR_INSET}
        zoomControlStyle={isShortWindow ? styles.cornerZoomControl : styles.zoomControl}
        findNode={findFamilyNode}
        getStartPose={getFocusPose}
        renderContent={(props) => <FamilyChartContent {...props} />}
      />

      {!isLandscape && (
        <LinearGradient
          colors={[applyOpacity(background, 0), applyOpacity(background, 0.85), background]}
          locations={[0, 0.3, 1]}
          style={styles.focusBarScrim}
        />
      )}
    </>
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
  // Beside the parents, whose row is the narrowest.
  zoomControl: { right: 0, bottom: '46%' },
  cornerZoomControl: { left: 0, top: 4 },
  noRelatives: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12 },
  focusBarScrim: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    height: FOCUS_BAR_INSET + 16,
    pointerEvents: 'none',
  },
});
