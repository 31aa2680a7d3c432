import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { AppDialog } from '@/components/AppDialog';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { usePickFile } from '@/hooks/usePickFile';
import type { ImportFailureReason } from '@/stores/fileImport/ImportError';
import type { ImportFailure } from '@/stores/fileImport/OpenFileState';
import { useOpenFileStore } from '@/stores/StoresContext';

/** After these failures, the same file may open on another attempt. */
const RETRYABLE_REASONS: readonly ImportFailureReason[] = [
  'unreadable',
  'copyUnavailable',
  'copyNotSaved',
  'unexpected',
];

interface ImportFailureDialogProps {
  readonly failure: ImportFailure;
}

export function ImportFailureDialog({ failure }: ImportFailureDialogProps): ReactNode {
  const { t } = useTranslation(['fileImport', 'common']);
  const dismissFailure = useOpenFileStore((state) => state.dismissImportFailure);
  const pickFile = usePickFile();
  const { reason, fileName } = failure;

  function dismissAndPickFile(): void {
    dismissFailure();
    pickFile();
  }

  const actions = (
    <>
      <AppButton
        label={t(RETRYABLE_REASONS.includes(reason) ? 'chooseAgain' : 'chooseAnotherFile')}
        onPress={dismissAndPickFile}
      />
      <AppButton mode="text" label={t('common:actions.close')} onPress={dismissFailure} />
    </>
  );
  return (
    <AppDialog
      title={t(`failure.${reason}.title`)}
      message={t(`failure.${reason}.message`)}
      actions={actions}
      onDismiss={dismissFailure}
    >
      {fileName !== null && (
        <View style={styles.file}>
          <Icon name="alert-circle-outline" size={18} color="error" />
          <AppText variant="label" numberOfLines={2} style={styles.fileName}>
            {fileName}
          </AppText>
        </View>
      )}
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  file: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  fileName: { flexShrink: 1 },
});
