import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import type { DuplicatePair } from '@/domain/analysis/duplicates/DuplicatePair';
import { useIsCompactLayout } from '@/hooks/useScaledWindowWidth';
import { formatPercentage } from '@/i18n/format/formatText';

import { formatPairNames, formatRankReason } from './formatPair';
import { PairCard } from './PairCard';

interface DuplicateCardProps {
  readonly pair: DuplicatePair;
  readonly onDismiss: (pair: DuplicatePair) => void;
}

export const DuplicateCard = memo(function DuplicateCard({
  pair,
  onDismiss,
}: DuplicateCardProps): ReactNode {
  const { t } = useTranslation('duplicates');
  const isCompact = useIsCompactLayout();
  return (
    <PairCard
      pair={pair}
      header={
        <View style={isCompact ? styles.compactHeader : styles.header}>
          <Badge label={t('match', { percentage: formatPercentage(pair.nameSimilarity) })} />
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
          onPress={() => onDismiss(pair)}
        />
      }
    />
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingTop: 12 },
  compactHeader: { alignItems: 'flex-start', gap: 4, paddingTop: 12 },
  reason: { flexShrink: 1 },
});
