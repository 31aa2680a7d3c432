import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import type { DuplicatePair } from '@/domain/analysis/duplicates/DuplicatePair';
import type { OpenFile } from '@/stores/OpenFile';

import { formatPairNames, formatRankReason } from './formatPair';
import { PairCard } from './PairCard';
import { usePairActions } from './usePairActions';

interface DuplicateCardProps {
  readonly openFile: OpenFile;
  readonly pair: DuplicatePair;
}

export const DuplicateCard = memo(function DuplicateCard({
  openFile,
  pair,
}: DuplicateCardProps): ReactNode {
  const { t } = useTranslation('duplicates');
  const { dismissPair } = usePairActions(openFile, pair);
  return (
    <PairCard
      pair={pair}
      header={
        <View style={styles.header}>
          <Badge label={t('match', { percentage: Math.round(pair.nameSimilarity * 100) })} />
          <AppText variant="caption" style={styles.reason}>
            {formatRankReason(pair)}
          </AppText>
        </View>
      }
      action={
        <AppButton
          mode="text"
          icon="close"
          label={t('dismiss')}
          accessibilityLabel={t('dismissLabel', { names: formatPairNames(pair) })}
          onPress={dismissPair}
        />
      }
    />
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingTop: 12 },
  reason: { flex: 1 },
});
