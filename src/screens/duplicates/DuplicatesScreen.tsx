import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { RequireFile } from '@/components/file/RequireFile';
import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { TaskResult } from '@/components/TaskResult';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDuplicateScan } from '@/hooks/useDuplicates';
import type { OpenFile } from '@/stores/OpenFile';
import { SCREEN_MARGIN } from '@/theme/metrics';

import { DuplicateList } from './DuplicateList';

export function DuplicatesScreen(): ReactNode {
  const { t } = useTranslation('duplicates');
  const navigation = useAppNavigation();
  const openDismissedPairs = (): void => navigation.navigate('DismissedDuplicates');
  return (
    <Screen
      title={t('title')}
      actions={
        <IconButton
          icon="eye-off-outline"
          label={t('dismissed.title')}
          onPress={openDismissedPairs}
        />
      }
    >
      <RequireFile>
        {(openFile) => (
          <DuplicateFinder openFile={openFile} onOpenDismissedPairs={openDismissedPairs} />
        )}
      </RequireFile>
    </Screen>
  );
}

interface DuplicateFinderProps {
  readonly openFile: OpenFile;
  readonly onOpenDismissedPairs: () => void;
}

function DuplicateFinder({ openFile, onOpenDismissedPairs }: DuplicateFinderProps): ReactNode {
  const { t } = useTranslation('duplicates');
  const { state, result } = useDuplicateScan(openFile);

  if (state.status === 'failed' || !result || result.pairs.length === 0) {
    return (
      <TaskResult state={state} progressLabel={t('scanning')}>
        {({ totalCount }) =>
          totalCount === 0 ? (
            <EmptyState
              icon="checkmark-circle-outline"
              title={t('empty.title')}
              message={t('empty.message')}
            />
          ) : (
            <EmptyState
              icon="checkmark-done-outline"
              title={t('empty.reviewedTitle')}
              message={t('empty.reviewedMessage')}
              action={{ label: t('dismissed.open'), onPress: onOpenDismissedPairs }}
            />
          )
        }
      </TaskResult>
    );
  }

  const { pairs, totalCount, unlikelyCount } = result;
  const isScanning = state.status === 'running';
  return (
    <>
      <View style={styles.summary}>
        <AppText>
          {t(isScanning ? 'summaryWhileScanning' : 'summary', {
            count: totalCount - unlikelyCount,
          })}
        </AppText>
        {pairs.length < totalCount && (
          <AppText variant="caption">
            {t('limit', { listedCount: pairs.length, count: totalCount })}
          </AppText>
        )}
        {isScanning && <ProgressBar progress={state.progress} label={t('scanning')} />}
      </View>
      <DuplicateList openFile={openFile} result={result} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 4, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
});
