import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBackupRestore } from '@/components/file/useBackupRestore';
import { MenuRow } from '@/components/MenuRow';

interface RestoreRowProps {
  readonly isBusy: boolean;
  readonly onBusyChange: (isBusy: boolean) => void;
}

export function RestoreRow({ isBusy, onBusyChange }: RestoreRowProps): ReactNode {
  const { t } = useTranslation('settings');
  const { restorePickedFile, restoreDialogs } = useBackupRestore(onBusyChange);
  return (
    <>
      <MenuRow
        icon="refresh-outline"
        title={t('restore.title')}
        subtitle={t('restore.subtitle')}
        disabled={isBusy}
        onPress={() => void restorePickedFile()}
      />
      {restoreDialogs}
    </>
  );
}
