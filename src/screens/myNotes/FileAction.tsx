import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/AppButton';
import { ConfirmationDialog } from '@/components/ConfirmationDialog';
import { IconButton } from '@/components/IconButton';
import type { LinkedFile } from '@/hooks/useLinkedFiles';
import { formatAnnotationSummary } from '@/i18n/format/formatAnnotations';
import { countUnsharedAnnotations } from '@/stores/annotations/countAnnotations';
import { removeFileLinks } from '@/stores/annotations/removeLinks';
import { useAnnotationsStore, useStores } from '@/stores/StoresContext';

interface FileActionProps {
  readonly file: LinkedFile;
  readonly canDelete: boolean;
}

/** Opens a recent file, or removes the links of a file that is gone. */
export function FileAction({ file, canDelete }: FileActionProps): ReactNode {
  const { t } = useTranslation('myNotes');
  const stores = useStores();
  const [isConfirming, setIsConfirming] = useState(false);
  const { fileName, recentFile, isOpen } = file;

  if (isOpen) return null;
  if (recentFile) {
    return (
      <AppButton
        mode="text"
        label={t('file.open')}
        accessibilityLabel={t('file.openLabel', { fileName })}
        onPress={() => void stores.openFile.getState().reopenFile(recentFile)}
      />
    );
  }
  if (!canDelete) return null;
  return (
    <>
      <IconButton
        icon="trash-outline"
        color="caption"
        label={t('delete.label', { fileName })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DeletionDialog file={file} onClose={() => setIsConfirming(false)} />}
    </>
  );
}

interface DeletionDialogProps {
  readonly file: LinkedFile;
  readonly onClose: () => void;
}

function DeletionDialog({ file: { id, fileName }, onClose }: DeletionDialogProps): ReactNode {
  const { t } = useTranslation('myNotes');
  const { records, applyEdit } = useAnnotationsStore((state) => state);
  const annotations = formatAnnotationSummary(countUnsharedAnnotations(records, id));
  const kind = annotations ? 'delete' : 'forget';

  function confirmDeletion(): void {
    onClose();
    void applyEdit((draft) => removeFileLinks(draft, id));
  }

  return (
    <ConfirmationDialog
      isDestructive
      title={t(`${kind}.title`, { annotations, fileName })}
      message={t(`${kind}.message`, { fileName })}
      confirmLabel={t(`${kind}.confirm`)}
      onConfirm={confirmDeletion}
      onDismiss={onClose}
    />
  );
}
