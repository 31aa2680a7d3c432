import { LinearGradient } from 'expo-linear-gradient';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { convertFromViewport } from '@/components/canvas/cameraPose';
import {
  CHART_REGION_FACTORS,
  getMountedRegion,
  VISIBLE_REGION_FACTORS,
} from '@/components/canvas/mountedRegion';
import { SceneView } from '@/components/canvas/SceneView';
import { ZoomControl } from '@/components/canvas/ZoomControl';
import type { Chart, ChartNode } from '@/domain/layout/Chart';
import { translateBounds, type Bounds, type Point } from '@/domain/model/geometry';
import { useIsFirstRender } from '@/hooks/useIsFirstRender';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { applyOpacity } from '@/theme/colors';
import { usePalette } from '@/theme/themes';

import { FocusCard } from './FocusCard';
import { GestureHint } from './GestureHint';
import type { NodeActions } from './nodeAccessibility';
import { useChartCamera, type GetStartPose } from './useChartCamera';
import { useNodeGestures } from './useNodeGestures';
import { useScenes, type Scene } from './useScenes';

export interface ChartContentProps<ContentChart extends Chart> {
  readonly chart: ContentChart;
  /** Only what intersects this area of the chart is mounted. */
  readonly region: Bounds;
  readonly scale: number;
  readonly pressedNode: ChartNode | null;
  readonly actions: NodeActions;
}

interface ChartCanvasProps<CanvasChart extends Chart> {
  readonly chart: CanvasChart;
  readonly actions: NodeActions;
  readonly findNode: (chart: CanvasChart, point: Point, scale: number) => ChartNode | null;
  readonly getStartPose: GetStartPose;
  readonly renderContent: (props: ChartContentProps<CanvasChart>) => ReactNode;
  /** Shown between the chart and the controls. */
  readonly footer?: ReactNode;
}

/**
 * Shows `chart` with pan, zoom, tap and long-press, and animates from one chart to the next. The
 * controls are below the viewport, so they never cover a person.
 */
export function ChartCanvas<CanvasChart extends Chart>({
  chart: requestedChart,
  actions,
  findNode,
  getStartPose,
  renderContent,
  footer,
}: ChartCanvasProps<CanvasChart>): ReactNode {
  // A new chart renders in time slices, while the previous one stays on the screen.
  const chart = useDeferredValue(requestedChart);
  const regionFactors = useIsFirstRender() ? VISIBLE_REGION_FACTORS : CHART_REGION_FACTORS;
  const { background } = usePalette();
  const { width, height } = useWindowDimensions();
  const [measuredSize, measureViewport] = useMeasuredSize();
  const viewport = measuredSize ?? { width, height };

  const [activatedNode, setActivatedNode] = useState<ChartNode | null>(null);
  const nodeActions = useMemo(
    () => ({
      ...actions,
      activateNode: (node: ChartNode) => {
        setActivatedNode(node);
        actions.activateNode(node);
      },
    }),
    [actions],
  );

  const { scene, exitingScene } = useScenes(chart, activatedNode);
  const camera = useChartCamera(scene, viewport, getStartPose);
  const { scale } = camera.renderedPose;

  function findNodeAt(viewportPoint: Point): ChartNode | null {
    // The second touch of a double tap would hit whichever node is passing under the finger.
    if (chart !== requestedChart || exitingScene) return null;
    const point = convertFromViewport(viewportPoint, camera.getPose(), viewport);
    return findNode(chart, { x: point.x - scene.origin.x, y: point.y - scene.origin.y }, scale);
  }
  const { gesture, pressedNode } = useNodeGestures(camera.gesture, findNodeAt, nodeActions);

  function renderScene(renderedScene: Scene<CanvasChart>): ReactNode {
    const { id, chart: sceneChart, origin } = renderedScene;
    const cameraRegion = getMountedRegion(camera.renderedPose, viewport, regionFactors);
    const region = translateBounds(cameraRegion, -origin.x, -origin.y);
    return (
      <SceneView
        key={id}
        origin={origin}
        bounds={sceneChart.bounds}
        pose={camera.animatedPose}
        fadesIn={id > 0}
        isExiting={renderedScene === exitingScene}
      >
        {renderContent({ chart: sceneChart, region, scale, pressedNode, actions: nodeActions })}
      </SceneView>
    );
  }

  return (
    <View style={styles.canvas}>
      <GestureDetector gesture={gesture}>
        <View
          testID="chart-viewport"
          collapsable={false}
          style={styles.viewport}
          onLayout={measureViewport}
        >
          {(exitingScene ? [exitingScene, scene] : [scene]).map(renderScene)}
          <LinearGradient colors={[applyOpacity(background, 0), background]} style={styles.fade} />
        </View>
      </GestureDetector>
      {footer}
      <View style={styles.controls}>
        <GestureHint hasTapped={activatedNode !== null} />
        <View style={styles.controlRow}>
          <FocusCard person={requestedChart.focusPerson} />
          <ZoomControl scale={scale} onZoom={camera.zoomTo} onCenter={camera.centerChart} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
  viewport: { flex: 1, overflow: 'hidden' },
  fade: { position: 'absolute', bottom: 0, width: '100%', height: 10, pointerEvents: 'none' },
  controls: { gap: 8, paddingHorizontal: 12, paddingBottom: 10 },
  controlRow: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', gap: 8 },
});
