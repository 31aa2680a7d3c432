import { useDeferredValue, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { getRestingPose, zoomPoseAtFocus, type CameraPose } from '@/components/canvas/cameraPose';
import { useCamera, type Camera } from '@/components/canvas/useCamera';
import type { Chart } from '@/domain/layout/Chart';
import { translateBounds, type Bounds, type Size } from '@/domain/model/geometry';
import { useFocusStore } from '@/stores/StoresContext';

import type { Scene } from './useScenes';
import { useStartPose } from './useStartPose';

const MAX_INITIAL_SCALE = 2;

/** Returns the pose, in chart coordinates, in which a chart is shown at first. */
export type GetStartPose = (bounds: Bounds, viewport: Size, scale: number) => CameraPose;

interface ChartCamera extends Camera {
  readonly zoomTo: (targetScale: number) => void;
  /** Returns to the start pose, at the initial scale. */
  readonly centerChart: () => void;
}

/** A camera that follows the focus of `scene` and rests only where one of its nodes is visible. */
export function useChartCamera(
  { id, chart, origin }: Scene<Chart>,
  viewport: Size,
  getChartStartPose: GetStartPose,
): ChartCamera {
  const initialScale = Math.min(useWindowDimensions().fontScale, MAX_INITIAL_SCALE);
  // Deferred like the chart, so that a request arrives together with its scene.
  const centerRequestCount = useDeferredValue(useFocusStore((state) => state.centerRequestCount));
  const anchors = useMemo(
    () => chart.nodes.map(({ center }) => ({ x: origin.x + center.x, y: origin.y + center.y })),
    [chart, origin],
  );

  function getStartPose(scale: number): CameraPose {
    const pose = getChartStartPose(chart.bounds, viewport, scale);
    return { ...pose, x: origin.x + pose.x, y: origin.y + pose.y };
  }

  const bounds = translateBounds(chart.bounds, origin.x, origin.y);
  const camera = useCamera(getStartPose(initialScale), viewport, { bounds, anchors });
  const centerChart = useStartPose(camera, {
    getStartPose,
    initialScale,
    viewport,
    sceneId: id,
    centerRequestCount,
  });

  function zoomTo(targetScale: number): void {
    const pose = zoomPoseAtFocus(camera.getPose(), targetScale, origin, viewport);
    camera.moveTo(getRestingPose(pose, anchors, viewport), true);
  }

  return { ...camera, zoomTo, centerChart };
}
