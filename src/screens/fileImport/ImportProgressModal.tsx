import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { ProgressState } from '@/components/ProgressState';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import type { ActiveImport } from '@/stores/fileImport/OpenFileState';
import { useOpenFileStore } from '@/stores/StoresContext';

interface ImportProgressModalProps {
  readonly activeImport: ActiveImport;
}

export function ImportProgressModal({ activeImport }: ImportProgressModalProps): ReactNode {
  const { t } = useTranslation(['fileImport', 'common']);
  const cancelImport = useOpenFileStore((state) => state.cancelImport);
  const { fileName, progress } = activeImport;
  const label = fileName === null ? t('openingUnnamedFile') : t('common:openingFile', { fileName });

  // An incoming file can arrive while a text field has the focus.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Modal
        visible
        dismissable={false}
        dismissableBackButton
        onDismiss={cancelImport}
        style={styles.modal}
        contentContainerStyle={styles.content}
      >
        <ScreenFrame>
          <ScreenScrollView>
            <ProgressState label={label} progress={progress}>
              <AppText variant="heading" color="primary" aria-hidden>
                {t('percentage', { value: Math.round(progress * 100) })}
              </AppText>
              <AppButton
                mode="outlined"
                label={t('common:actions.cancel')}
                onPress={cancelImport}
              />
            </ProgressState>
          </ScreenScrollView>
        </ScreenFrame>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { marginTop: 0, marginBottom: 0 },
  content: { flex: 1 },
});
