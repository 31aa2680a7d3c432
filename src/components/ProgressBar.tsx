import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

import { usePalette } from '@/theme/themes';

/** Paper ignores an `animatedValue` of 0, and would keep showing the previous value. */
const MIN_ANIMATED_VALUE = Number.EPSILON;

interface ProgressBarProps {
  /** Between 0 and 1. */
  readonly progress: number;
  readonly label: string;
}

/**
 * Paper restarts a fade animation at each change of its `progress` prop, so the bar gets only
 * `animatedValue`, and the outer view reports the value to screen readers.
 */
export function ProgressBar({ progress, label }: ProgressBarProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={styles.bar}
    >
      <PaperProgressBar
        aria-hidden
        animatedValue={Math.max(progress, MIN_ANIMATED_VALUE)}
        color={palette.gold}
        style={styles.bar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch', height: 6, borderRadius: 3 },
});
