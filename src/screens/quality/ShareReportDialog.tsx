import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ShareTextDialog } from '@/components/ShareTextDialog';
import { TaskResult } from '@/components/TaskResult';
import type { QualityReport } from '@/domain/analysis/quality/checkQuality';
import { useChunkedTask } from '@/hooks/useChunkedTask';

import { formatReport } from './formatReport';

interface ShareReportDialogProps {
  readonly report: QualityReport;
  readonly fileName: string;
  readonly onDismiss: () => void;
}

export function ShareReportDialog({
  report,
  fileName,
  onDismiss,
}: ShareReportDialogProps): ReactNode {
  const { t } = useTranslation('quality');
  const state = useChunkedTask(
    useCallback(() => formatReport(report, fileName), [report, fileName]),
  );
  const text = state.status === 'done' ? state.result : null;
  return (
    <ShareTextDialog subject="qualityReport" text={text} onDismiss={onDismiss}>
      <TaskResult state={state} progressLabel={t('share.preparing')}>
        {() => null}
      </TaskResult>
    </ShareTextDialog>
  );
}
