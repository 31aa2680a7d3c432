import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { Bounds, Point } from '@/domain/model/geometry';

import { TRANSITION, type AnimatedPose } from './useCamera';

/** Starts faster than the fade-out, so that a node that is in both scenes stays visible. */
const FADE_IN = { ...TRANSITION, easing: Easing.out(Easing.quad) };

interface SceneViewProps {
  readonly origin: Point;
  readonly bounds: Bounds;
  readonly pose: AnimatedPose;
  /** False for the first scene, which appears together with its screen. */
  readonly fadesIn: boolean;
  readonly isExiting: boolean;
  readonly children: ReactNode;
}

/** Applies the camera to one chart's items with a single transform, and fades them in and out. */
export function SceneView({
  origin,
  bounds,
  pose,
  fadesIn,
  isExiting,
  children,
}: SceneViewProps): ReactNode {
  const { x, y, scale } = pose;
  const opacity = useSharedValue(fadesIn ? 0 : 1);

  useEffect(() => {
    opacity.set(isExiting ? withTiming(0, TRANSITION) : withTiming(1, FADE_IN));
  }, [isExiting, opacity]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [
      { translateX: (origin.x - x.get()) * scale.get() },
      { translateY: (origin.y - y.get()) * scale.get() },
      { scale: scale.get() },
    ],
  }));

  // Android gives neither touches nor screen reader focus to a child outside its parent, so the
  // view encloses the chart. It is symmetric, which makes the chart's origin its transform origin.
  const halfWidth = Math.ceil(Math.max(-bounds.left, bounds.right));
  const halfHeight = Math.ceil(Math.max(-bounds.top, bounds.bottom));
  const frame = {
    width: 2 * halfWidth,
    height: 2 * halfHeight,
    marginLeft: -halfWidth,
    marginTop: -halfHeight,
  };
  return (
    <Animated.View
      testID="chart-scene"
      aria-hidden={isExiting}
      style={[styles.scene, frame, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scene: { position: 'absolute', left: '50%', top: '50%' },
});
