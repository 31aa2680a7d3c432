import { useState } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  Easing,
  useAnimatedReaction,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Bounds, Point, Size } from '@/domain/model/geometry';

import {
  convertFromViewport,
  getRestingPose,
  MIN_SCALE,
  zoomPose,
  type CameraPose,
} from './cameraPose';
import { CHART_REGION_FACTORS, isNearRegionEdge, type RegionFactors } from './mountedRegion';

/** Reanimated skips timing animations when the system asks for reduced motion. */
export const TRANSITION = { duration: 300 };

// A decay animation would not reveal where it ends. This one starts at the finger's velocity too:
// a cubic ease-out starts at three times its mean velocity.
const MOMENTUM = { duration: 900, easing: Easing.out(Easing.cubic) };
const MOMENTUM_SECONDS = MOMENTUM.duration / 3 / 1000;

export type AnimatedPose = Readonly<Record<keyof CameraPose, SharedValue<number>>>;

export interface Camera {
  readonly animatedPose: AnimatedPose;
  /** The pose for which React mounts and draws. It follows `animatedPose` in large steps. */
  readonly renderedPose: CameraPose;
  /** Pan and pinch. Both run on the UI thread. */
  readonly gesture: ComposedGesture;
  readonly getPose: () => CameraPose;
  readonly moveTo: (pose: CameraPose, isAnimated: boolean) => void;
}

export interface CameraContent {
  /** The middle of the viewport can be dragged anywhere within them. */
  readonly bounds: Bounds;
  /** The camera comes to rest only where one of them is visible, if any. Memoise the array. */
  readonly anchors: readonly Point[];
  readonly minScale?: number;
  readonly regionFactors?: RegionFactors;
}

export function useCamera(
  initialPose: CameraPose,
  viewport: Size,
  { bounds, anchors, minScale = MIN_SCALE, regionFactors = CHART_REGION_FACTORS }: CameraContent,
): Camera {
  const x = useSharedValue(initialPose.x);
  const y = useSharedValue(initialPose.y);
  const scale = useSharedValue(initialPose.scale);
  const isGestureDriven = useSharedValue(false);
  const requestedPose = useSharedValue(initialPose);
  const [renderedPose, setRenderedPose] = useState(initialPose);
  const { left, top, right, bottom } = bounds;
  const momentumSeconds = useReducedMotion() ? 0 : MOMENTUM_SECONDS;

  // A worklet captures its variables where it is defined, so each precedes its callers.
  const getPose = (): CameraPose => {
    'worklet';
    return { x: x.get(), y: y.get(), scale: scale.get() };
  };

  const setPosition = (newX: number, newY: number): void => {
    'worklet';
    isGestureDriven.set(true);
    x.set(clamp(newX, left, right));
    y.set(clamp(newY, top, bottom));
  };

  const requestRender = (pose: CameraPose): void => {
    'worklet';
    requestedPose.set(pose);
    scheduleOnRN(setRenderedPose, pose);
  };

  const comeToRest = (velocityX: number, velocityY: number): void => {
    'worklet';
    const pose = getPose();
    const targetPose = {
      x: clamp(pose.x - (velocityX * momentumSeconds) / pose.scale, left, right),
      y: clamp(pose.y - (velocityY * momentumSeconds) / pose.scale, top, bottom),
      scale: pose.scale,
    };
    const restingPose = getRestingPose(targetPose, anchors, viewport);
    x.set(withTiming(restingPose.x, MOMENTUM));
    y.set(withTiming(restingPose.y, MOMENTUM));
  };

  useAnimatedReaction(
    () => ({ x: x.get(), y: y.get(), scale: scale.get() }),
    (pose) => {
      if (
        isGestureDriven.get() &&
        isNearRegionEdge(pose, requestedPose.get(), viewport, regionFactors)
      ) {
        requestRender(pose);
      }
    },
  );

  const pan = usePanGesture({
    testID: 'chart-pan',
    averageTouches: true,
    onBegin: () => {
      // A touch stops the momentum of an earlier pan, but not a transition.
      if (!isGestureDriven.get()) return;
      cancelAnimation(x);
      cancelAnimation(y);
    },
    onUpdate: ({ changeX, changeY }) => {
      setPosition(x.get() - changeX / scale.get(), y.get() - changeY / scale.get());
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      comeToRest(velocityX, velocityY);
    },
    onFinalize: ({ canceled }) => {
      // The touch was a pinch, or it stopped the momentum and never moved.
      if (canceled && isGestureDriven.get()) comeToRest(0, 0);
    },
  });

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const focalPoint = convertFromViewport({ x: focalX, y: focalY }, getPose(), viewport);
      const pose = zoomPose(getPose(), scale.get() * scaleChange, focalPoint, minScale);
      scale.set(pose.scale);
      setPosition(pose.x, pose.y);
    },
    onDeactivate: () => {
      requestRender(getPose());
    },
  });

  function moveTo(pose: CameraPose, isAnimated: boolean): void {
    x.set(isAnimated ? withTiming(pose.x, TRANSITION) : pose.x);
    y.set(isAnimated ? withTiming(pose.y, TRANSITION) : pose.y);
    scale.set(isAnimated ? withTiming(pose.scale, TRANSITION) : pose.scale);
    isGestureDriven.set(false);
    requestedPose.set(pose);
    setRenderedPose(pose);
  }

  const gesture = useSimultaneousGestures(pan, pinch);
  return { animatedPose: { x, y, scale }, renderedPose, gesture, getPose, moveTo };
}
