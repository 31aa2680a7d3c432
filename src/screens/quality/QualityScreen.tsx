import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RequireFile } from '@/components/file/RequireFile';
import { Screen } from '@/components/Screen';
import { TaskResult } from '@/components/TaskResult';
import { getQualityIndex } from '@/domain/analysis/quality/checkQuality';
import { useTodayKey } from '@/hooks/useTodayKey';
import { useTreeIndex } from '@/hooks/useTreeIndex';
import type { OpenFile } from '@/stores/OpenFile';

import { ReportList } from './ReportList';
import { ReportSummary } from './ReportSummary';

export function QualityScreen(): ReactNode {
  const { t } = useTranslation('quality');
  return (
    <Screen title={t('title')}>
      <RequireFile>{(openFile) => <QualityCheck openFile={openFile} />}</RequireFile>
    </Screen>
  );
}

function QualityCheck({ openFile }: { readonly openFile: OpenFile }): ReactNode {
  const { t } = useTranslation('quality');
  const todayKey = useTodayKey();
  const checkTask = useTreeIndex(getQualityIndex(todayKey), openFile.tree);
  return (
    <TaskResult state={checkTask} progressLabel={t('checking')}>
      {(report) => (
        <ReportList
          report={report}
          header={<ReportSummary report={report} fileName={openFile.fileName} />}
        />
      )}
    </TaskResult>
  );
}
