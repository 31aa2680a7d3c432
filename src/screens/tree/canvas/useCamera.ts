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
  useAnimatedReaction,
  useSharedValue,
  withDecay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Bounds, Size } from '@/domain/model/geometry';

import { convertFromViewport, zoomPose, type CameraPose } from './cameraPose';
import { isNearRegionEdge } from './mountedRegion';

/** Reanimated skips timing and decay animations when the system asks for reduced motion. */
export const TRANSITION = { duration: 300 };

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

/** The middle of `viewport` can be moved anywhere within `contentBounds`. */
export function useCamera(initialPose: CameraPose, viewport: Size, contentBounds: Bounds): Camera {
  const x = useSharedValue(initialPose.x);
  const y = useSharedValue(initialPose.y);
  const scale = useSharedValue(initialPose.scale);
  const isGestureDriven = useSharedValue(false);
  const requestedPose = useSharedValue(initialPose);
  const [renderedPose, setRenderedPose] = useState(initialPose);
  const { left, top, right, bottom } = contentBounds;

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

  useAnimatedReaction(
    () => ({ x: x.get(), y: y.get(), scale: scale.get() }),
    (pose) => {
      if (isGestureDriven.get() && isNearRegionEdge(pose, requestedPose.get(), viewport)) {
        requestRender(pose);
      }
    },
  );

  const pan = usePanGesture({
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
      x.set(withDecay({ velocity: -velocityX / scale.get(), clamp: [left, right] }));
      y.set(withDecay({ velocity: -velocityY / scale.get(), clamp: [top, bottom] }));
    },
  });

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const focalPoint = convertFromViewport({ x: focalX, y: focalY }, getPose(), viewport);
      const pose = zoomPose(getPose(), scale.get() * scaleChange, focalPoint);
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
