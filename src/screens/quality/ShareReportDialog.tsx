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

/** Shows its progress inline until the text of `report` is ready. */
export function ShareReportDialog({
  report,
  fileName,
  onDismiss,
}: ShareReportDialogProps): ReactNode {
  const { t } = useTranslation('quality');
  const state = useChunkedTask(
    useCallback(() => formatReport(report, fileName), [report, fileName]),
  );
  return (
    <TaskResult state={state} progressLabel={t('share.preparing')}>
      {(text) => <ShareTextDialog subject="qualityReport" text={text} onDismiss={onDismiss} />}
    </TaskResult>
  );
}
