import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { RequireFile } from '@/components/file/RequireFile';
import { Screen } from '@/components/Screen';
import { TaskResult } from '@/components/TaskResult';
import { compareVersions } from '@/domain/analysis/changes/compareVersions';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { RunOptions } from '@/domain/task/runChunkedTask';
import { useAppNavigation, useOpenTab } from '@/hooks/useAppNavigation';
import { useAsyncTask } from '@/hooks/useAsyncTask';
import type { RootScreenProps } from '@/navigation/routes';
import { runOnRecentTree } from '@/stores/carryOver/runOnRecentTree';
import { useRecentsStore, useServices, useStores } from '@/stores/StoresContext';

import { ComparisonResult } from './ComparisonResult';

export function ChangesScreen({ route }: RootScreenProps<'Changes'>): ReactNode {
  const { t } = useTranslation('changes');
  return (
    <Screen title={t('title')}>
      <RequireFile>{({ tree }) => <Comparison tree={tree} {...route.params} />}</RequireFile>
    </Screen>
  );
}

interface ComparisonProps {
  readonly tree: FamilyTree;
  readonly previousFileHash: string;
}

function Comparison({ tree, previousFileHash }: ComparisonProps): ReactNode {
  const { t } = useTranslation(['changes', 'common']);
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const stores = useStores();
  const services = useServices();
  const fileName = useRecentsStore(({ records }) => records.get(previousFileHash)?.fileName ?? '');
  const compareFiles = useCallback(
    (runOptions: RunOptions) =>
      runOnRecentTree(stores, services, {
        ...runOptions,
        fileHash: previousFileHash,
        createTask: (previousTree) => compareVersions(previousTree, tree),
      }),
    [stores, services, previousFileHash, tree],
  );
  const state = useAsyncTask(compareFiles);

  return (
    <TaskResult
      state={state}
      progressLabel={t('comparing', { fileName })}
      onCancel={() => navigation.goBack()}
    >
      {(comparison) =>
        comparison ? (
          <ComparisonResult comparison={comparison} fileName={fileName} />
        ) : (
          <EmptyState
            icon="alert-circle-outline"
            iconColor="error"
            title={t('unavailable.title')}
            message={t('unavailable.message')}
            action={{ label: t('common:actions.goHome'), onPress: () => openTab('Home') }}
          />
        )
      }
    </TaskResult>
  );
}
