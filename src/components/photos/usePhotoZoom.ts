import type { ViewStyle } from 'react-native';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '@/domain/model/geometry';

import {
  IDENTITY_TRANSFORM,
  panTransform,
  zoomTransform,
  type PhotoTransform,
} from './photoTransform';

const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 64;

interface PhotoZoom {
  readonly gesture: ComposedGesture;
  readonly animatedStyle: AnimatedStyle<ViewStyle>;
  readonly zoomBy: (factor: number) => void;
  readonly resetZoom: () => void;
}

/** Pinch, pan and double tap. Without zoom, a sideways drag calls `onSwipe` with 1 or -1. */
export function usePhotoZoom(viewport: Size, onSwipe: (indexOffset: number) => void): PhotoZoom {
  const x = useSharedValue(IDENTITY_TRANSFORM.x);
  const y = useSharedValue(IDENTITY_TRANSFORM.y);
  const scale = useSharedValue(IDENTITY_TRANSFORM.scale);
  const isSwiping = useSharedValue(false);

  const getTransform = (): PhotoTransform => {
    'worklet';
    return { x: x.get(), y: y.get(), scale: scale.get() };
  };

  const setTransform = (transform: PhotoTransform): void => {
    'worklet';
    x.set(transform.x);
    y.set(transform.y);
    scale.set(transform.scale);
  };

  const animateTransform = (transform: PhotoTransform): void => {
    'worklet';
    x.set(withTiming(transform.x));
    y.set(withTiming(transform.y));
    scale.set(withTiming(transform.scale));
  };

  const pan = usePanGesture({
    averageTouches: true,
    onBegin: () => {
      isSwiping.set(scale.get() === 1);
    },
    onUpdate: ({ changeX, changeY, translationX }) => {
      if (isSwiping.get()) setTransform({ ...IDENTITY_TRANSFORM, x: translationX });
      else setTransform(panTransform(getTransform(), { x: changeX, y: changeY }, viewport));
    },
    onDeactivate: ({ translationX }) => {
      if (!isSwiping.get()) return;
      animateTransform(IDENTITY_TRANSFORM);
      if (Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    },
  });

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      isSwiping.set(false);
      setTransform(zoomTransform(getTransform(), scaleChange, { x: focalX, y: focalY }, viewport));
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: (tapPoint) => {
      const zoomed = zoomTransform(IDENTITY_TRANSFORM, DOUBLE_TAP_SCALE, tapPoint, viewport);
      animateTransform(scale.get() === 1 ? zoomed : IDENTITY_TRANSFORM);
    },
  });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));

  function zoomBy(factor: number): void {
    const center = { x: viewport.width / 2, y: viewport.height / 2 };
    animateTransform(zoomTransform(getTransform(), factor, center, viewport));
  }

  return {
    gesture: useCompetingGestures(useSimultaneousGestures(pan, pinch), doubleTap),
    animatedStyle,
    zoomBy,
    resetZoom: () => setTransform(IDENTITY_TRANSFORM),
  };
}
