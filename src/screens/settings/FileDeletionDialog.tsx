import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '@/components/ConfirmationDialog';
import { FileList } from '@/components/file/FileList';
import { useLinkedFiles } from '@/hooks/useLinkedFiles';
import { formatAnnotationCounts } from '@/i18n/format/formatAnnotations';
import { hasNoteOrBookmark, listLinkedFileKeys } from '@/stores/annotations/annotatedPerson';
import { countAnnotations, countFileAnnotations } from '@/stores/annotations/countAnnotations';
import { getFileAnnotations } from '@/stores/annotations/fileAnnotations';
import type { OpenFile } from '@/stores/OpenFile';
import { useAnnotationsStore } from '@/stores/StoresContext';

interface FileDeletionDialogProps {
  readonly file: OpenFile;
  readonly onConfirm: () => void;
  readonly onDismiss: () => void;
}

/** Confirms the deletion of a file's notes and bookmarks, and names the files that keep them. */
export function FileDeletionDialog({
  file: { fileHash, fileName },
  ...callbacks
}: FileDeletionDialogProps): ReactNode {
  const { t } = useTranslation('settings');
  const describeFiles = useLinkedFiles();
  const records = useAnnotationsStore((state) => state.records);
  const sharedPeople = [...getFileAnnotations(records, fileHash).peopleByXref.values()]
    .flat()
    .filter((person) => hasNoteOrBookmark(person) && listLinkedFileKeys(person).length > 1);
  const linkedFiles = describeFiles(new Set(sharedPeople.flatMap(listLinkedFileKeys)));
  const otherFiles = linkedFiles.filter(({ isOpen }) => !isOpen);
  return (
    <ConfirmationDialog
      isDestructive
      title={t('deleteAnnotations.confirmTitle', {
        annotations: formatAnnotationCounts(countFileAnnotations(records, fileHash)),
      })}
      message={
        otherFiles.length === 0
          ? t('deleteAnnotations.confirmMessage', { fileName })
          : t('deleteAnnotations.confirmSharedMessage', {
              fileName,
              count: otherFiles.length,
              annotations: formatAnnotationCounts(countAnnotations(sharedPeople)),
            })
      }
      confirmLabel={t('deleteAnnotations.confirm')}
      {...callbacks}
    >
      <FileList files={otherFiles} />
    </ConfirmationDialog>
  );
}
