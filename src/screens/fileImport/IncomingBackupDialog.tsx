import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '@/components/ConfirmationDialog';
import { useBackupRestore } from '@/components/file/useBackupRestore';
import { useOpenFileStore } from '@/stores/StoresContext';

/** Offers to restore a backup that was opened like a tree. */
export function IncomingBackupDialog(): ReactNode {
  const { t } = useTranslation('settings');
  const backup = useOpenFileStore((state) => state.incomingBackup);
  const dismissBackup = useOpenFileStore((state) => state.dismissIncomingBackup);
  const { restoreBytes, restoreDialogs } = useBackupRestore();
  if (!backup) return restoreDialogs;
  return (
    <ConfirmationDialog
      title={t('restore.incoming.title')}
      message={t('restore.incoming.message', { fileName: backup.fileName })}
      confirmLabel={t('restore.title')}
      onConfirm={() => {
        dismissBackup();
        void restoreBytes(backup.bytes);
      }}
      onDismiss={dismissBackup}
    />
  );
}
