import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/Card';
import { ConfirmationDialog } from '@/components/ConfirmationDialog';
import { MenuRow } from '@/components/MenuRow';
import { Section } from '@/components/Section';
import { useAnnotatedFiles } from '@/hooks/useAnnotatedFiles';
import { useSnackbar } from '@/hooks/useSnackbar';
import { formatAnnotationCounts } from '@/i18n/format/formatAnnotations';
import type { OutputFile } from '@/services/Services';
import type { Annotations } from '@/storage/schemas';
import { createBackupFile, restoreBackup, type RestoreProblem } from '@/stores/annotations/backup';
import { countAnnotations } from '@/stores/annotations/groupAnnotationsByFile';
import { useServices, useStores } from '@/stores/StoresContext';

export function BackupSection(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const stores = useStores();
  const services = useServices();
  const showSnackbar = useSnackbar();
  const files = useAnnotatedFiles();
  const counts = formatAnnotationCounts(countAnnotations(files.flatMap((file) => file.people)));
  const [restoreProblem, setRestoreProblem] = useState<RestoreProblem | null>(null);
  // The native picker rejects a second call, such as that of a double tap.
  const [isBusy, setIsBusy] = useState(false);

  async function handleBackUp(method: 'save' | 'send'): Promise<void> {
    setIsBusy(true);
    try {
      const fileName = t('backup.fileName', { date: services.clock.getCurrentDate() });
      const file = await createBackupFile(stores, fileName);
      await (method === 'save' ? saveBackupFile(file) : services.sharing.shareFile(file));
    } catch {
      showSnackbar({
        message: t(method === 'save' ? 'common:couldNotSave' : 'backup.sendFailed'),
        action: { label: t('common:actions.retry'), onPress: () => void handleBackUp(method) },
      });
    }
    setIsBusy(false);
  }

  async function saveBackupFile(file: OutputFile): Promise<void> {
    const fileName = await services.sharing.saveFile(file);
    if (fileName !== null) showSnackbar({ message: t('backup.saved', { fileName }) });
  }

  async function handleRestore(): Promise<void> {
    setRestoreProblem(null);
    setIsBusy(true);
    const result = await restoreBackup(stores, services);
    setIsBusy(false);
    if (result.status === 'refused') setRestoreProblem(result.problem);
    if (result.status === 'merged' && result.isSaved) confirmRestore(result.annotations);
  }

  function confirmRestore({ notes, bookmarks }: Annotations): void {
    const annotations = formatAnnotationCounts({
      noteCount: notes.length,
      bookmarkCount: bookmarks.length,
    });
    showSnackbar({
      message: annotations ? t('restore.doneWithCounts', { annotations }) : t('restore.done'),
    });
  }

  return (
    <Section title={t('backup.section')}>
      <RowGroup>
        <MenuRow
          icon="download-outline"
          title={t('backup.title')}
          subtitle={files.length > 0 ? counts : t('backup.empty')}
          disabled={isBusy || files.length === 0}
          onPress={() => void handleBackUp('save')}
        />
        <MenuRow
          icon="share-outline"
          title={t('backup.send')}
          subtitle={t('backup.sendSubtitle')}
          disabled={isBusy || files.length === 0}
          onPress={() => void handleBackUp('send')}
        />
        <MenuRow
          icon="refresh-outline"
          title={t('restore.title')}
          subtitle={t('restore.subtitle')}
          disabled={isBusy}
          onPress={() => void handleRestore()}
        />
      </RowGroup>
      <AppText variant="caption">{t('backup.explanation')}</AppText>
      {restoreProblem && (
        <ConfirmationDialog
          visible
          title={t('restore.refused')}
          message={t(`restore.problems.${restoreProblem}`)}
          confirmLabel={t('restore.chooseAgain')}
          cancelLabel={t('common:actions.close')}
          onConfirm={() => void handleRestore()}
          onDismiss={() => setRestoreProblem(null)}
        />
      )}
    </Section>
  );
}
