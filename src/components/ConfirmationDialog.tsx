import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from './AppButton';
import { AppDialog } from './AppDialog';

interface ConfirmationDialogProps {
  readonly title: string;
  readonly message: string;
  /** Shown below `message`. */
  readonly children?: ReactNode;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly isDestructive?: boolean;
  readonly onConfirm: () => void;
  readonly onDismiss: () => void;
}

export function ConfirmationDialog({
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  ...dialogProps
}: ConfirmationDialogProps): ReactNode {
  const { t } = useTranslation();
  const actions = (
    <>
      <AppButton label={confirmLabel} isDestructive={isDestructive} onPress={onConfirm} />
      <AppButton
        mode="text"
        label={cancelLabel ?? t('actions.cancel')}
        onPress={dialogProps.onDismiss}
      />
    </>
  );
  return <AppDialog actions={actions} {...dialogProps} />;
}
