import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '@/hooks/useSnackbar';
import { formatAnnotationSummary } from '@/i18n/format/formatAnnotations';
import type { Backup } from '@/storage/backupFile';
import {
  pickBackup,
  validateBackup,
  type BackupChoice,
  type RestoreProblem,
} from '@/stores/annotations/backup';
import {
  applyRestoredState,
  restoreBackup,
  type RestoreReport,
} from '@/stores/annotations/restoreBackup';
import { useServices, useStores } from '@/stores/StoresContext';

import { ConfirmationDialog } from '../ConfirmationDialog';

interface BackupRestore {
  readonly restorePickedFile: () => Promise<void>;
  readonly restoreBytes: (bytes: Uint8Array) => Promise<void>;
  /** The refusal, and the question about deleted items. The caller renders this once. */
  readonly restoreDialogs: ReactNode;
}

export function useBackupRestore(onBusyChange?: (isBusy: boolean) => void): BackupRestore {
  const { t } = useTranslation(['settings', 'common']);
  const stores = useStores();
  const services = useServices();
  const showSnackbar = useSnackbar();
  const [problem, setProblem] = useState<RestoreProblem | null>(null);
  const [question, setQuestion] = useState<{ backup: Backup; omitted: string } | null>(null);

  function restorePickedFile(): Promise<void> {
    return restoreChoice(pickBackup(stores, services));
  }

  function restoreBytes(bytes: Uint8Array): Promise<void> {
    return restoreChoice(validateBackup(stores, bytes));
  }

  async function restoreChoice(pendingChoice: Promise<BackupChoice>): Promise<void> {
    setProblem(null);
    onBusyChange?.(true);
    const choice = await pendingChoice;
    if (choice.status === 'refused') setProblem(choice.problem);
    if (choice.status === 'valid') await mergeBackup(choice.backup);
    onBusyChange?.(false);
  }

  async function mergeBackup(backup: Backup): Promise<void> {
    const report = await restoreBackup(stores, backup);
    const omitted = formatAnnotationSummary(report.omitted);
    reportResult(report, omitted !== '');
    // The carry-over offer waits for the answer, so that two dialogs never overlap.
    if (omitted) setQuestion({ backup, omitted });
    else void applyRestoredState(stores);
  }

  async function answerQuestion(backup: Backup | null): Promise<void> {
    setQuestion(null);
    if (backup) reportResult(await restoreBackup(stores, backup, 'restoreDeleted'), false);
    await applyRestoredState(stores);
  }

  function reportResult({ added, isSaved }: RestoreReport, hasQuestion: boolean): void {
    const annotations = formatAnnotationSummary(added);
    if (!isSaved) return;
    if (annotations) showSnackbar({ message: t('restore.done', { annotations }) });
    else if (!hasQuestion) showSnackbar({ message: t('restore.nothingNew') });
  }

  const restoreDialogs = (
    <>
      {problem && (
        <ConfirmationDialog
          title={t('restore.refused')}
          message={t(`restore.problems.${problem}`)}
          confirmLabel={t('restore.chooseAgain')}
          cancelLabel={t('common:actions.close')}
          onConfirm={() => void restorePickedFile()}
          onDismiss={() => setProblem(null)}
        />
      )}
      {question && (
        <ConfirmationDialog
          title={t('restore.deleted.title', { annotations: question.omitted })}
          message={t('restore.deleted.message')}
          confirmLabel={t('restore.deleted.confirm')}
          cancelLabel={t('restore.deleted.decline')}
          onConfirm={() => void answerQuestion(question.backup)}
          onDismiss={() => void answerQuestion(null)}
        />
      )}
    </>
  );
  return { restorePickedFile, restoreBytes, restoreDialogs };
}
