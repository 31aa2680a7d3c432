import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { PROGRESS_INTERVAL_MS } from '@/domain/task/throttleProgress';
import { usePalette } from '@/theme/themes';

const FILL_TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: PROGRESS_INTERVAL_MS,
  transitionTimingFunction: 'linear',
} as const;

interface ProgressBarProps {
  /** Between 0 and 1. */
  readonly progress: number;
  readonly label: string;
}

/** Moves from one `progress` to the next on the UI thread, so it needs few renders. */
export function ProgressBar({ progress, label }: ProgressBarProps): ReactNode {
  const { gold, surfaceVariant } = usePalette();
  const isMotionReduced = useReducedMotion();
  const fillStyle = { backgroundColor: gold, transform: [{ scaleX: progress }] };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={[styles.track, { backgroundColor: surfaceVariant }]}
    >
      <Animated.View style={[styles.fill, fillStyle, !isMotionReduced && FILL_TRANSITION]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', height: 6, borderRadius: 3, overflow: 'hidden' },
  fill: { flex: 1, transformOrigin: 'left' },
});
