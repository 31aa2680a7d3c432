import { useEffect, useState } from 'react';

import { TRANSITION } from '@/components/canvas/useCamera';
import type { Chart, ChartNode } from '@/domain/layout/Chart';
import { ORIGIN, type Point } from '@/domain/model/geometry';

/** The previous scene outlasts its fade-out by this long, which covers a slow double tap. */
const EXIT_DELAY_MS = 100;

/** A chart placed in the camera's coordinate space. */
export interface Scene<SceneChart extends Chart> {
  readonly id: number;
  readonly chart: SceneChart;
  /** The position of the chart's focus node. */
  readonly origin: Point;
}

interface Scenes<SceneChart extends Chart> {
  readonly scene: Scene<SceneChart>;
  /** The previous scene, for as long as the transition lasts. */
  readonly exitingScene: Scene<SceneChart> | null;
}

/**
 * Places each new `chart` so that its focus node covers that person's node in the previous chart.
 * `selectedNode` decides among several nodes of one person.
 */
export function useScenes<SceneChart extends Chart>(
  chart: SceneChart,
  selectedNode: ChartNode | null,
): Scenes<SceneChart> {
  const [scene, setScene] = useState<Scene<SceneChart>>({ id: 0, chart, origin: ORIGIN });
  const [exitingScene, setExitingScene] = useState<Scene<SceneChart> | null>(null);

  if (scene.chart !== chart) {
    const nodes = scene.chart.nodes.filter((node) => node.person === chart.focusPerson);
    const offset = (nodes.find((node) => node === selectedNode) ?? nodes[0])?.center ?? ORIGIN;
    const origin = { x: scene.origin.x + offset.x, y: scene.origin.y + offset.y };
    setExitingScene(scene);
    setScene({ id: scene.id + 1, chart, origin });
  }

  useEffect(() => {
    if (!exitingScene) return undefined;
    const timer = setTimeout(() => setExitingScene(null), TRANSITION.duration + EXIT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [exitingScene]);

  return { scene, exitingScene };
}
