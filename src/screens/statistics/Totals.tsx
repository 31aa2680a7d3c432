import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { YearRange } from '@/domain/model/yearPeriods';
import { formatNumber } from '@/i18n/format/formatText';
import { formatYearRange } from '@/i18n/format/formatYearRange';

interface TotalsProps {
  readonly tree: FamilyTree;
  readonly yearRange: YearRange | null;
}

export function Totals({ tree, yearRange }: TotalsProps): ReactNode {
  const { t } = useTranslation('statistics');
  const totals = [
    { label: t('totals.people'), value: formatNumber(tree.people.length) },
    { label: t('totals.families'), value: formatNumber(tree.families.length) },
    { label: t('totals.events'), value: formatNumber(tree.eventCount) },
    {
      label: t('totals.years'),
      value: yearRange ? formatYearRange(yearRange) : t('totals.noYears'),
    },
  ];
  return (
    <View style={styles.grid}>
      {totals.map((total) => (
        <View key={total.label} style={styles.cell}>
          <Card accessible role="group" aria-label={t('labelledValue', total)} style={styles.card}>
            <AppText variant="title">{total.value}</AppText>
            <AppText variant="caption">{total.label}</AppText>
          </Card>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  // A figure that is wider than half the screen takes a line of its own.
  cell: { flexGrow: 1, minWidth: '50%', maxWidth: '100%', padding: 4 },
  card: { paddingVertical: 12, paddingRight: 8 },
});
