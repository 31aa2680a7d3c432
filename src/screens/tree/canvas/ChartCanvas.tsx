import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Deferred } from '@/components/Deferred';
import type { Chart, ChartNode } from '@/domain/layout/Chart';
import { translateBounds, type Bounds, type Point, type Size } from '@/domain/model/geometry';

import {
  convertFromViewport,
  getFittingPose,
  zoomPoseAtFocus,
  type CameraPose,
  type Viewport,
} from './cameraPose';
import { getMountedRegion } from './mountedRegion';
import type { NodeActions } from './nodeAccessibility';
import { SceneView } from './SceneView';
import { useCamera } from './useCamera';
import { useNodeGestures } from './useNodeGestures';
import { useScenes, type Scene } from './useScenes';
import { useStartPose } from './useStartPose';
import { ZoomControl } from './ZoomControl';

const MAX_INITIAL_SCALE = 2;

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
  readonly bottomInset: number;
  readonly zoomControlStyle: StyleProp<ViewStyle>;
  readonly findNode: (chart: CanvasChart, point: Point) => ChartNode | null;
  /** Returns the pose, in chart coordinates, in which a new chart is shown. */
  readonly getStartPose: (bounds: Bounds, viewport: Viewport, scale: number) => CameraPose;
  readonly renderContent: (props: ChartContentProps<CanvasChart>) => ReactNode;
}

/** Shows `chart` with pan, zoom, tap and long-press, and animates from one chart to the next. */
export function ChartCanvas<CanvasChart extends Chart>({
  chart: requestedChart,
  actions,
  bottomInset,
  zoomControlStyle,
  findNode,
  getStartPose,
  renderContent,
}: ChartCanvasProps<CanvasChart>): ReactNode {
  // A new chart renders in time slices, while the previous one stays on the screen.
  const chart = useDeferredValue(requestedChart);
  const { width, height, fontScale } = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<Size | null>(null);
  const viewport = { width, height, ...measuredSize, bottomInset };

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
  const { origin } = scene;
  const camera = useCamera(
    getStartPose(chart.bounds, viewport, Math.min(fontScale, MAX_INITIAL_SCALE)),
    viewport,
    translateBounds(chart.bounds, origin.x, origin.y),
  );
  const { scale } = camera.renderedPose;

  function findNodeAt(viewportPoint: Point): ChartNode | null {
    const point = convertFromViewport(viewportPoint, camera.getPose(), viewport);
    return findNode(chart, { x: point.x - origin.x, y: point.y - origin.y });
  }
  const { gesture, pressedNode } = useNodeGestures(camera.gesture, findNodeAt, nodeActions);

  function translatePoseToScene(chartPose: CameraPose): CameraPose {
    return { ...chartPose, x: origin.x + chartPose.x, y: origin.y + chartPose.y };
  }
  useStartPose(
    camera,
    translatePoseToScene(getStartPose(chart.bounds, viewport, scale)),
    scene.id,
    viewport,
  );

  function renderScene(renderedScene: Scene<CanvasChart>): ReactNode {
    const { id, chart: sceneChart, origin: sceneOrigin } = renderedScene;
    const cameraRegion = getMountedRegion(camera.renderedPose, viewport);
    const region = translateBounds(cameraRegion, -sceneOrigin.x, -sceneOrigin.y);
    return (
      <SceneView
        key={id}
        origin={sceneOrigin}
        bounds={sceneChart.bounds}
        pose={camera.animatedPose}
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
          onLayout={({ nativeEvent: { layout } }) => {
            // A hidden tab reports an empty layout.
            if (layout.width > 0) setMeasuredSize({ width: layout.width, height: layout.height });
          }}
        >
          <Deferred>{(exitingScene ? [exitingScene, scene] : [scene]).map(renderScene)}</Deferred>
        </View>
      </GestureDetector>
      <ZoomControl
        scale={scale}
        onZoom={(factor) =>
          camera.moveTo(zoomPoseAtFocus(camera.getPose(), scale * factor, origin, viewport), true)
        }
        onFit={() =>
          camera.moveTo(translatePoseToScene(getFittingPose(chart.bounds, viewport)), true)
        }
        style={zoomControlStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
  viewport: { flex: 1, overflow: 'hidden' },
});
