import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { ComparisonTable } from '@/components/people/ComparisonTable';
import { NameButton } from '@/components/people/NameButton';
import { describePerson } from '@/domain/analysis/comparison/describePerson';
import { formatFactComparisons } from '@/i18n/format/formatFactComparisons';

import type { PersonPair } from './formatPair';

const MAX_NAME_COUNT = 2;

interface PairCardProps {
  readonly pair: PersonPair;
  readonly header?: ReactNode;
  readonly action: ReactNode;
}

export function PairCard({ pair: { first, second }, header, action }: PairCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      {header}
      <ComparisonTable
        firstHeading={<NameButton person={first} />}
        secondHeading={<NameButton person={second} />}
        facts={formatFactComparisons(describePerson(first), describePerson(second), MAX_NAME_COUNT)}
      />
      <Divider />
      <View style={styles.action}>{action}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, marginBottom: 12, paddingTop: 4, paddingBottom: 2 },
  action: { alignSelf: 'flex-end', marginRight: -12 },
});
