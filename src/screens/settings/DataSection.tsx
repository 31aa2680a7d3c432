import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { ConfirmationDialog } from '@/components/ConfirmationDialog';
import { MenuRow } from '@/components/MenuRow';
import { Section } from '@/components/Section';
import { useAnnotationRecords } from '@/hooks/useAnnotationRecords';
import { formatAnnotationCounts } from '@/i18n/format/formatAnnotations';
import { countFileAnnotations } from '@/stores/annotations/countAnnotations';
import { useOpenFileStore, useRecentFiles } from '@/stores/StoresContext';

import { FileDeletionDialog } from './FileDeletionDialog';
import { useDeletionActions } from './useDeletionActions';

export function DataSection(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { clearRecentFiles, deleteFileAnnotations, deleteAppData } = useDeletionActions();
  const recentFileCount = useRecentFiles().length;
  const openFile = useOpenFileStore((state) => state.openFile);
  const records = useAnnotationRecords();
  const counts = formatAnnotationCounts(countFileAnnotations(records, openFile?.fileHash ?? ''));
  const [dialog, setDialog] = useState<'deleteAnnotations' | 'deleteAll' | null>(null);

  function formatFileAnnotations(): string {
    if (!openFile) return t('common:noFile.title');
    const { fileName } = openFile;
    return counts === ''
      ? t('deleteAnnotations.none', { fileName })
      : t('deleteAnnotations.subtitle', { annotations: counts, fileName });
  }

  function confirmDeletion(): void {
    setDialog(null);
    if (dialog === 'deleteAll') void deleteAppData();
    else if (openFile) void deleteFileAnnotations(openFile.fileHash);
  }

  return (
    <Section title={t('dataSection')}>
      <RowGroup>
        <MenuRow
          icon="time-outline"
          title={t('clearRecents.title')}
          subtitle={t('clearRecents.subtitle', { count: recentFileCount })}
          disabled={recentFileCount === 0}
          hasChevron={false}
          onPress={clearRecentFiles}
        />
        <MenuRow
          icon="star-half-outline"
          iconColor="error"
          title={t('deleteAnnotations.title')}
          titleColor="error"
          subtitle={formatFileAnnotations()}
          disabled={counts === ''}
          hasChevron={false}
          onPress={() => setDialog('deleteAnnotations')}
        />
        <MenuRow
          icon="trash-outline"
          iconColor="error"
          title={t('deleteAll.title')}
          titleColor="error"
          subtitle={t('deleteAll.subtitle')}
          hasChevron={false}
          onPress={() => setDialog('deleteAll')}
        />
      </RowGroup>
      {dialog === 'deleteAnnotations' && openFile && (
        <FileDeletionDialog
          file={openFile}
          onConfirm={confirmDeletion}
          onDismiss={() => setDialog(null)}
        />
      )}
      {dialog === 'deleteAll' && (
        <ConfirmationDialog
          isDestructive
          title={t('deleteAll.confirmTitle')}
          message={t('deleteAll.confirmMessage')}
          confirmLabel={t('deleteAll.confirm')}
          onConfirm={confirmDeletion}
          onDismiss={() => setDialog(null)}
        />
      )}
    </Section>
  );
}
