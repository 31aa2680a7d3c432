import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { QualityReport } from '@/domain/analysis/quality/checkQuality';
import { runChunkedTask } from '@/domain/task/runChunkedTask';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useServices } from '@/stores/StoresContext';

import { formatReport } from './formatReport';

/** Android passes shared text in a transaction of at most 1 MB, so a longer list goes as a file. */
const MAX_SHARED_TEXT_LENGTH = 100_000;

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

  function shareText(text: string): Promise<void> {
    if (text.length <= MAX_SHARED_TEXT_LENGTH) return sharing.shareText(text);
    const bytes = new TextEncoder().encode(text);
    return sharing.shareFile({ fileName: t('share.fileName'), mimeType: 'text/plain', bytes });
  }

  async function shareReport(): Promise<void> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setIsSharing(true);
    try {
      await shareText(await runChunkedTask(formatReport(report, fileName), { signal }));
    } catch {
      if (!signal.aborted) showSnackbar({ message: t('share.failed') });
    }
    setIsSharing(false);
  }

  return { isSharing, shareReport };
}
