import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { RequireFile } from '@/components/file/RequireFile';
import { Screen } from '@/components/Screen';
import { VirtualList } from '@/components/VirtualList';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { OpenFile } from '@/stores/OpenFile';

import { formatPairNames, type PersonPair } from './formatPair';
import { PairCard } from './PairCard';
import { useDismissedPairs } from './useDismissedPairs';
import { usePairActions } from './usePairActions';

export function DismissedDuplicatesScreen(): ReactNode {
  const { t } = useTranslation('duplicates');
  return (
    <Screen title={t('dismissed.title')}>
      <RequireFile>{(openFile) => <DismissedPairList openFile={openFile} />}</RequireFile>
    </Screen>
  );
}

interface DismissedPairListProps {
  readonly openFile: OpenFile;
}

function DismissedPairList({ openFile }: DismissedPairListProps): ReactNode {
  const { t } = useTranslation('duplicates');
  const navigation = useAppNavigation();
  const pairs = useDismissedPairs(openFile);
  const { restorePair } = usePairActions(openFile);
  if (pairs.length === 0) {
    return (
      <EmptyState
        icon="eye-off-outline"
        title={t('dismissed.emptyTitle')}
        message={t('dismissed.emptyMessage')}
        action={{ label: t('dismissed.back'), onPress: () => navigation.goBack() }}
      />
    );
  }
  return (
    <VirtualList
      data={pairs}
      keyExtractor={({ first, second }) => first.xref + second.xref}
      renderItem={({ item }) => <DismissedPairCard pair={item} onRestore={restorePair} />}
      ListHeaderComponent={
        <AppText style={styles.summary}>{t('dismissed.summary', { count: pairs.length })}</AppText>
      }
    />
  );
}

interface DismissedPairCardProps {
  readonly pair: PersonPair;
  readonly onRestore: (pair: PersonPair) => void;
}

function DismissedPairCard({ pair, onRestore }: DismissedPairCardProps): ReactNode {
  const { t } = useTranslation('duplicates');
  return (
    <PairCard
      pair={pair}
      action={
        <AppButton
          mode="text"
          icon="arrow-undo-outline"
          label={t('dismissed.restore')}
          accessibilityLabel={t('dismissed.restoreLabel', { names: formatPairNames(pair) })}
          onPress={() => onRestore(pair)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: 12 },
});
