import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/AppButton';
import { NoFileState } from '@/components/file/RequireFile';
import { ProgressState } from '@/components/ProgressState';
import { Screen } from '@/components/Screen';
import type { RunOptions } from '@/domain/task/runChunkedTask';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAsyncTask } from '@/hooks/useAsyncTask';
import type { RootScreenProps } from '@/navigation/routes';
import {
  compareWithFile,
  type ComparedFile,
  type FileComparison,
} from '@/stores/comparison/compareWithFile';
import { getFailureReason } from '@/stores/fileImport/ImportError';
import type { OpenFile } from '@/stores/OpenFile';
import { useOpenFileStore, useServices, useStores } from '@/stores/StoresContext';

import { ChangesView } from './ChangesView';
import { ComparedFiles } from './ComparedFiles';
import { OverlapView } from './OverlapView';
import { UnusableFileState } from './UnusableFileState';

export function ComparisonScreen({ route }: RootScreenProps<'Comparison'>): ReactNode {
  const { t } = useTranslation('changes');
  const openFile = useOpenFileStore((state) => state.openFile);
  if (openFile) return <Comparison openFile={openFile} file={route.params.file} />;
  return (
    <Screen title={t('chooser.title')}>
      <NoFileState />
    </Screen>
  );
}

interface ComparisonProps {
  readonly openFile: OpenFile;
  readonly file: ComparedFile;
}

function Comparison({ openFile, file }: ComparisonProps): ReactNode {
  const { t } = useTranslation(['changes', 'common']);
  const navigation = useAppNavigation();
  const stores = useStores();
  const services = useServices();
  const compareFiles = useCallback(
    (runOptions: RunOptions) =>
      compareWithFile(stores, services, { ...runOptions, file, openFile }),
    [stores, services, file, openFile],
  );
  const state = useAsyncTask(compareFiles);
  const isChanges = state.status === 'done' && state.result.comparison.kind === 'changes';
  const { fileName } = file;

  // `TaskResult` shows nothing before the first progress, and a cloud file can take long to arrive.
  return (
    <Screen title={t(isChanges ? 'title' : 'chooser.title')}>
      {state.status === 'running' && (
        <ProgressState
          label={fileName ? t('comparing', { fileName }) : t('comparingUnnamedFile')}
          progress={state.progress}
        >
          <AppButton
            mode="outlined"
            label={t('common:actions.cancel')}
            onPress={() => navigation.goBack()}
          />
        </ProgressState>
      )}
      {state.status === 'failed' && <UnusableFileState reason={getFailureReason(state.error)} />}
      {state.status === 'done' && <ComparisonResult openFile={openFile} result={state.result} />}
    </Screen>
  );
}

interface ComparisonResultProps {
  readonly openFile: OpenFile;
  readonly result: FileComparison;
}

function ComparisonResult({ openFile, result }: ComparisonResultProps): ReactNode {
  const { comparison, fileName } = result;
  const summary = <ComparedFiles openFile={openFile} result={result} />;
  return comparison.kind === 'changes' ? (
    <ChangesView changes={comparison} summary={summary} fileName={fileName} />
  ) : (
    <OverlapView overlap={comparison} summary={summary} />
  );
}
