import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoFileState } from '@/components/file/RequireFile';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { TaskResult } from '@/components/TaskResult';
import { getQualityIndex } from '@/domain/analysis/quality/checkQuality';
import { useTodayKey } from '@/hooks/useTodayKey';
import { useTreeIndex } from '@/hooks/useTreeIndex';
import type { OpenFile } from '@/stores/OpenFile';
import { useOpenFileStore } from '@/stores/StoresContext';

import { ReportList } from './ReportList';
import { ShareReportDialog } from './ShareReportDialog';

export function QualityScreen(): ReactNode {
  const { t } = useTranslation('quality');
  const openFile = useOpenFileStore((state) => state.openFile);
  if (openFile) return <QualityCheck key={openFile.openId} openFile={openFile} />;
  return (
    <Screen title={t('title')}>
      <NoFileState />
    </Screen>
  );
}

function QualityCheck({ openFile }: { readonly openFile: OpenFile }): ReactNode {
  const { t } = useTranslation('quality');
  const todayKey = useTodayKey();
  const [isSharing, setIsSharing] = useState(false);
  const checkTask = useTreeIndex(getQualityIndex(todayKey), openFile.tree);
  const hasIssues = checkTask.status === 'done' && checkTask.result.issueCount > 0;
  const shareButton = (
    <IconButton icon="share-outline" label={t('share.action')} onPress={() => setIsSharing(true)} />
  );
  return (
    <Screen title={t('title')} actions={hasIssues && shareButton}>
      <TaskResult state={checkTask} progressLabel={t('checking')}>
        {(report) => (
          <>
            <ReportList report={report} />
            {isSharing && (
              <ShareReportDialog
                report={report}
                fileName={openFile.fileName}
                onDismiss={() => setIsSharing(false)}
              />
            )}
          </>
        )}
      </TaskResult>
    </Screen>
  );
}
