import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCopyText } from '@/hooks/useCopyText';
import { useSnackbar } from '@/hooks/useSnackbar';
import { shareLongText } from '@/services/shareLongText';
import { useServices } from '@/stores/StoresContext';
import { usePalette } from '@/theme/themes';

import { AppButton } from './AppButton';
import { AppDialog } from './AppDialog';
import { AppText } from './AppText';
import { Card } from './Card';

const MAX_PREVIEW_LENGTH = 4000;

interface ShareTextDialogProps {
  /** Selects the dialog's wording. */
  readonly subject: 'personSummary' | 'qualityReport' | 'toDoList' | 'list';
  /** Null while it is prepared. */
  readonly text: string | null;
  /** Options that change `text`. */
  readonly children?: ReactNode;
  readonly onDismiss: () => void;
}

/** Previews `text` and lists what it discloses, before it is shared or copied. */
export function ShareTextDialog({
  subject,
  text,
  children,
  onDismiss,
}: ShareTextDialogProps): ReactNode {
  const { t } = useTranslation(['share', 'common']);
  const { sharing } = useServices();
  const palette = usePalette();
  const showSnackbar = useSnackbar();
  const copyText = useCopyText();

  function handleShare(): void {
    if (text === null) return;
    onDismiss();
    shareLongText(sharing, text, t(`${subject}.fileName`)).catch(() =>
      showSnackbar({ message: t(`${subject}.shareFailed`) }),
    );
  }

  function handleCopy(): void {
    if (text === null) return;
    onDismiss();
    copyText(text, {
      successMessage: t(`${subject}.copied`),
      failureMessage: t(`${subject}.copyFailed`),
    });
  }

  const actions = (
    <>
      <AppButton
        icon="share-outline"
        label={t('send')}
        disabled={text === null}
        onPress={handleShare}
      />
      <AppButton
        mode="outlined"
        icon="copy-outline"
        label={t(`${subject}.copy`)}
        disabled={text === null}
        onPress={handleCopy}
      />

      <AppButton mode="text" label={t('common:actions.cancel')} onPress={onDismiss} />
    </>
  );
  return (
    <AppDialog
      title={t(`${subject}.title`)}
      message={t(`${subject}.disclosure`)}
      actions={actions}
      onDismiss={onDismiss}
    >
      {children}
      {text !== null && (
        <Card style={{ backgroundColor: palette.background }}>
          <AppText selectable>{text.slice(0, MAX_PREVIEW_LENGTH)}</AppText>
        </Card>
      )}
      {text !== null && text.length > MAX_PREVIEW_LENGTH && (
        <AppText variant="caption">{t('previewTruncated')}</AppText>
      )}
    </AppDialog>
  );
}
