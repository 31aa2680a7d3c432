import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RequireFile } from '@/components/file/RequireFile';
import { Screen } from '@/components/Screen';
import { TaskResult } from '@/components/TaskResult';
import type { RunOptions } from '@/domain/task/runChunkedTask';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAsyncTask } from '@/hooks/useAsyncTask';
import type { RootScreenProps } from '@/navigation/routes';
import { compareWithFile, type ComparedFile } from '@/stores/comparison/compareWithFile';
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
      <RequireFile>{() => null}</RequireFile>
    </Screen>
  );
}

interface ComparisonProps {
  readonly openFile: OpenFile;
  readonly file: ComparedFile;
}

function Comparison({ openFile, file }: ComparisonProps): ReactNode {
  const { t } = useTranslation('changes');
  const navigation = useAppNavigation();
  const stores = useStores();
  const services = useServices();
  const { tree } = openFile;
  const compareFiles = useCallback(
    (runOptions: RunOptions) => compareWithFile(stores, services, { ...runOptions, file, tree }),
    [stores, services, file, tree],
  );
  const state = useAsyncTask(compareFiles);
  const failureReason = state.status === 'failed' ? getFailureReason(state.error) : 'unexpected';
  const isChanges = state.status === 'done' && state.result.comparison.kind === 'changes';

  return (
    <Screen title={t(isChanges ? 'title' : 'chooser.title')}>
      {failureReason === 'unexpected' ? (
        <TaskResult
          state={state}
          progressLabel={
            file.fileName ? t('comparing', { fileName: file.fileName }) : t('comparingUnnamedFile')
          }
          onCancel={() => navigation.goBack()}
        >
          {(result) => {
            const { comparison, fileName } = result;
            const summary = <ComparedFiles openFile={openFile} result={result} />;
            return comparison.kind === 'changes' ? (
              <ChangesView changes={comparison} summary={summary} fileName={fileName} />
            ) : (
              <OverlapView overlap={comparison} summary={summary} />
            );
          }}
        </TaskResult>
      ) : (
        <UnusableFileState reason={failureReason} />
      )}
    </Screen>
  );
}
