import { useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { RequireFile } from '@/components/file/RequireFile';
import { Screen } from '@/components/Screen';
import { TaskResult } from '@/components/TaskResult';
import type { Person } from '@/domain/model/records';
import { useAnnotatedFiles } from '@/hooks/useAnnotatedFiles';
import { useAsyncTask } from '@/hooks/useAsyncTask';
import type { RootScreenProps } from '@/navigation/routes';
import { matchSourceFile } from '@/stores/carryOver/matchSourceFile';
import { planCarryOver } from '@/stores/carryOver/planCarryOver';
import type { OpenFile } from '@/stores/OpenFile';
import { useFilePreferencesStore, useServices, useStores } from '@/stores/StoresContext';

import { CarryOverList } from './CarryOverList';

export function CarryOverScreen({ route }: RootScreenProps<'CarryOver'>): ReactNode {
  const { t } = useTranslation('carryOver');
  return (
    <Screen title={t('title')}>
      <RequireFile>
        {(openFile) => <SourceMatching openFile={openFile} {...route.params} />}
      </RequireFile>
    </Screen>
  );
}

interface SourceMatchingProps {
  readonly openFile: OpenFile;
  readonly sourceFileHash: string;
}

function SourceMatching({ openFile, sourceFileHash }: SourceMatchingProps): ReactNode {
  const { t } = useTranslation('carryOver');
  const stores = useStores();
  const services = useServices();
  const { tree } = openFile;
  const matchTask = useAsyncTask(
    useCallback(
      (runOptions) => matchSourceFile(stores, services, { sourceFileHash, tree, ...runOptions }),
      [stores, services, sourceFileHash, tree],
    ),
  );
  return (
    <TaskResult state={matchTask} progressLabel={t('matching')}>
      {({ peopleBySourceXref }) => (
        <MatchedSource
          openFile={openFile}
          sourceFileHash={sourceFileHash}
          peopleBySourceXref={peopleBySourceXref}
        />
      )}
    </TaskResult>
  );
}

interface MatchedSourceProps extends SourceMatchingProps {
  readonly peopleBySourceXref: ReadonlyMap<string, Person>;
}

function MatchedSource({
  openFile,
  sourceFileHash,
  peopleBySourceXref,
}: MatchedSourceProps): ReactNode {
  const { t } = useTranslation('carryOver');
  const annotatedFiles = useAnnotatedFiles();
  const assignedXrefs = useFilePreferencesStore(
    ({ records }) => records.get(openFile.fileHash)?.assignedXrefs,
  );
  const source = annotatedFiles.find(({ fileHash }) => fileHash === sourceFileHash);
  const plan = useMemo(
    () =>
      source &&
      planCarryOver({ annotatedFiles, source, openFile, peopleBySourceXref, assignedXrefs }),
    [annotatedFiles, source, openFile, peopleBySourceXref, assignedXrefs],
  );

  if (!source || !plan) return <EmptyState icon="copy-outline" title={t('empty')} />;
  return <CarryOverList plan={plan} sourceFileName={source.fileName} openFile={openFile} />;
}
