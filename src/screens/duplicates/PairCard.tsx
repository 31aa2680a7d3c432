import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';

import { ComparisonTable } from './ComparisonTable';
import type { PersonPair } from './formatPair';

interface PairCardProps {
  readonly pair: PersonPair;
  readonly header?: ReactNode;
  readonly action: ReactNode;
}

export function PairCard({ pair, header, action }: PairCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      {header}
      <ComparisonTable pair={pair} />
      <Divider />
      <View style={styles.action}>{action}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, marginBottom: 12, paddingTop: 4, paddingBottom: 2 },
  action: { alignSelf: 'flex-end', marginRight: -12 },
});
