import { useRef, useState } from 'react';
import {
  useCompetingGestures,
  useLongPressGesture,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';

import type { ChartNode } from '@/domain/layout/Chart';
import type { Point } from '@/domain/model/geometry';

import type { NodeActions } from './nodeAccessibility';

const LONG_PRESS_DURATION_MS = 450;
const MAX_TOUCH_DISTANCE = 12;

interface NodeGestures {
  readonly gesture: ComposedGesture;
  readonly pressedNode: ChartNode | null;
}

/**
 * Adds tap and long-press to `cameraGesture`. They compete with it, since a simultaneous tap would
 * fire after a pinch, and they run on the JavaScript thread, which owns the chart. A tap acts
 * on the node that was under the finger when the touch began.
 */
export function useNodeGestures(
  cameraGesture: ComposedGesture,
  findNodeAt: (viewportPoint: Point) => ChartNode | null,
  actions: NodeActions,
): NodeGestures {
  const [pressedNode, setPressedNode] = useState<ChartNode | null>(null);
  const touchedNodeRef = useRef<ChartNode | null>(null);

  const tap = useTapGesture({
    testID: 'chart-tap',
    disableReanimated: true,
    maxDistance: MAX_TOUCH_DISTANCE,
    onBegin: (event) => {
      touchedNodeRef.current = findNodeAt(event);
      setPressedNode(touchedNodeRef.current);
    },
    onActivate: () => {
      if (touchedNodeRef.current) actions.activateNode(touchedNodeRef.current);
    },
    onFinalize: () => setPressedNode(null),
  });

  const longPress = useLongPressGesture({
    testID: 'chart-long-press',
    disableReanimated: true,
    maxDistance: MAX_TOUCH_DISTANCE,
    minDuration: LONG_PRESS_DURATION_MS,
    onActivate: (event) => {
      const node = findNodeAt(event);
      if (node) actions.openDetails(node);
    },
  });

  return { gesture: useCompetingGestures(cameraGesture, longPress, tap), pressedNode };
}
