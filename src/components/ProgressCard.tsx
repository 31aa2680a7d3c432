import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { ProgressBar } from './ProgressBar';

interface ProgressCardProps {
  readonly label: string;
  readonly progress: number;
}

/** The progress of work that fills only one section of a screen. */
export function ProgressCard({ label, progress }: ProgressCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <AppText numberOfLines={4}>{label}</AppText>
      <ProgressBar progress={progress} label={label} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
});
