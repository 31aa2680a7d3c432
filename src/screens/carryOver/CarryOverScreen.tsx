import { useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { RequireFile } from '@/components/file/RequireFile';
import { Screen } from '@/components/Screen';
import { TaskResult } from '@/components/TaskResult';
import { useAnnotationRecords } from '@/hooks/useAnnotationRecords';
import { useAsyncTask } from '@/hooks/useAsyncTask';
import type { Matches } from '@/stores/carryOver/matchUnlinkedPeople';
import { planCarryOver } from '@/stores/carryOver/planCarryOver';
import type { OpenFile } from '@/stores/OpenFile';
import { useStores } from '@/stores/StoresContext';

import { CarryOverList } from './CarryOverList';

export function CarryOverScreen(): ReactNode {
  const { t } = useTranslation('carryOver');
  return (
    <Screen title={t('title')}>
      <RequireFile>{(openFile) => <Matching openFile={openFile} />}</RequireFile>
    </Screen>
  );
}

function Matching({ openFile }: { readonly openFile: OpenFile }): ReactNode {
  const { t } = useTranslation('carryOver');
  const { carryOver } = useStores();
  const matchTask = useAsyncTask(
    useCallback(
      (runOptions) => carryOver.getState().matchPeople(openFile, runOptions),
      [carryOver, openFile],
    ),
  );
  return (
    <TaskResult state={matchTask} progressLabel={t('matching')}>
      {(matches) => <LinkReview openFile={openFile} matches={matches} />}
    </TaskResult>
  );
}

interface LinkReviewProps {
  readonly openFile: OpenFile;
  readonly matches: Matches;
}

function LinkReview({ openFile, matches }: LinkReviewProps): ReactNode {
  const { t } = useTranslation('carryOver');
  const records = useAnnotationRecords();
  const items = useMemo(
    () => planCarryOver(records, openFile, matches),
    [records, openFile, matches],
  );
  if (items.length === 0)
    return <EmptyState icon="link-outline" title={t('empty.title')} message={t('empty.message')} />;
  return <CarryOverList records={records} items={items} openFile={openFile} />;
}
