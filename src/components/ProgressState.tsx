import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Logo } from './Logo';
import { ProgressBar } from './ProgressBar';

interface ProgressStateProps {
  readonly label: string;
  readonly progress: number;
  readonly children?: ReactNode;
}

/** Fills the remaining space with the progress of long work. */
export function ProgressState({ label, progress, children }: ProgressStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <Logo size={64} />
      <AppText variant="rowTitle" align="center" numberOfLines={5}>
        {label}
      </AppText>
      <ProgressBar progress={progress} label={label} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    width: '100%',
    maxWidth: 360,
    padding: 32,
  },
});
