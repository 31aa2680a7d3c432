import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

import { usePalette } from '@/theme/themes';

interface ProgressBarProps {
  /** Between 0 and 1. */
  readonly progress: number;
  readonly label: string;
}

export function ProgressBar({ progress, label }: ProgressBarProps): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.bar}>
      <PaperProgressBar
        animatedValue={progress}
        progress={progress}
        aria-label={label}
        color={palette.gold}
        style={styles.bar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch', height: 6, borderRadius: 3 },
});
