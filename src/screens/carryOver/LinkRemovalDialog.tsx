import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '@/components/ConfirmationDialog';
import { FileList } from '@/components/file/FileList';
import { useLinkedFiles } from '@/hooks/useLinkedFiles';
import { formatPersonName } from '@/i18n/format/formatText';
import { listLinkedFileKeys } from '@/stores/annotations/annotatedPerson';
import type { CarryOverItem } from '@/stores/carryOver/planCarryOver';

interface LinkRemovalDialogProps {
  readonly item: CarryOverItem;
  readonly onConfirm: () => void;
  readonly onDismiss: () => void;
}

/** Names the files that keep the annotations, or warns that the last link deletes them. */
export function LinkRemovalDialog({ item, ...callbacks }: LinkRemovalDialogProps): ReactNode {
  const { t } = useTranslation('carryOver');
  const describeFiles = useLinkedFiles();
  const otherFiles = describeFiles(listLinkedFileKeys(item.person)).filter(({ isOpen }) => !isOpen);
  const kind = otherFiles.length > 0 ? 'unlink' : 'unlinkLast';
  return (
    <ConfirmationDialog
      isDestructive
      title={t(`${kind}.title`, { name: formatPersonName(item.target ?? item.fingerprint) })}
      message={t(`${kind}.message`)}
      confirmLabel={t(`${kind}.confirm`)}
      {...callbacks}
    >
      <FileList files={otherFiles} />
    </ConfirmationDialog>
  );
}
