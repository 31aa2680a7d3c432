import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { QualityReport } from '@/domain/analysis/quality/checkQuality';
import { runChunkedTask } from '@/domain/task/runChunkedTask';
import { useSnackbar } from '@/hooks/useSnackbar';
import { shareLongText } from '@/services/shareLongText';
import { useServices } from '@/stores/StoresContext';

import { formatReport } from './formatReport';

interface ReportSharing {
  readonly isSharing: boolean;
  /** Never rejects: a failure is shown in a snackbar. */
  readonly shareReport: () => Promise<void>;
}

export function useReportSharing(report: QualityReport, fileName: string): ReportSharing {
  const { t } = useTranslation('quality');
  const { sharing } = useServices();
  const showSnackbar = useSnackbar();
  const controllerRef = useRef<AbortController | null>(null);
  const [isSharing, setIsSharing] = useState(false);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function shareReport(): Promise<void> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setIsSharing(true);
    try {
      const text = await runChunkedTask(formatReport(report, fileName), { signal });
      await shareLongText(sharing, text, t('share.fileName'));
    } catch {
      if (!signal.aborted) showSnackbar({ message: t('share.failed') });
    }
    setIsSharing(false);
  }

  return { isSharing, shareReport };
}
