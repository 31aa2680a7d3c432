import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { ConfirmationDialog } from '@/components/ConfirmationDialog';
import { IconButton } from '@/components/IconButton';
import { formatAnnotationCounts } from '@/i18n/format/formatAnnotations';
import { joinDetails } from '@/i18n/format/formatText';
import { deleteAllFileAnnotations } from '@/stores/annotations/annotationStores';
import { countAnnotations, type AnnotatedFile } from '@/stores/annotations/groupAnnotationsByFile';
import { useRecentsStore, useStores } from '@/stores/StoresContext';

interface FileHeaderProps {
  readonly file: AnnotatedFile;
  readonly isOpen: boolean;
  /** A search hides some notes, so deleting all of them is then not offered. */
  readonly isFiltered: boolean;
}

export function FileHeader({
  file: { fileHash, fileName, people },
  isOpen,
  isFiltered,
}: FileHeaderProps): ReactNode {
  const { t } = useTranslation('myNotes');
  const stores = useStores();
  const recentFile = useRecentsStore(({ records }) => records.get(fileHash));
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const annotations = formatAnnotationCounts(countAnnotations(people));

  function deleteAnnotations(): void {
    setIsConfirmingDeletion(false);
    void deleteAllFileAnnotations(stores, fileHash);
  }

  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <AppText variant="heading" role="heading" numberOfLines={2}>
          {fileName}
        </AppText>
        <AppText variant="caption">
          {joinDetails([
            annotations,
            isOpen ? t('file.current') : null,
            recentFile ? null : t('file.removed'),
          ])}
        </AppText>
      </View>
      {recentFile && !isOpen && (
        <AppButton
          mode="text"
          label={t('file.open')}
          accessibilityLabel={t('file.openLabel', { fileName })}
          onPress={() => void stores.openFile.getState().reopenFile(recentFile)}
        />
      )}
      {!recentFile && !isFiltered && (
        <IconButton
          icon="trash-outline"
          color="caption"
          label={t('delete.label', { fileName })}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      )}
      <ConfirmationDialog
        isDestructive
        visible={isConfirmingDeletion}
        title={t('delete.title', { annotations })}
        message={t('delete.message', { fileName })}
        confirmLabel={t('delete.confirm')}
        onConfirm={deleteAnnotations}
        onDismiss={() => setIsConfirmingDeletion(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingTop: 20, paddingBottom: 10 },
  texts: { flex: 1 },
});
