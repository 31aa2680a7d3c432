import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExternalFile, PickerFilter } from '@/services/FileService';
import { useServices, useStores } from '@/stores/StoresContext';

import { useSnackbar } from './useSnackbar';

/** Returns a callback that opens the system picker. Without `onPick`, it imports the file. */
export function usePickFile(onPick?: (file: ExternalFile) => void): () => void {
  const { t } = useTranslation('fileImport');
  const { files } = useServices();
  const { openFile } = useStores();
  const showSnackbar = useSnackbar();
  // The native picker rejects a second call, such as that of a double tap.
  const isPickerOpen = useRef(false);

  function showPicker(filter: PickerFilter): void {
    if (isPickerOpen.current) return;
    isPickerOpen.current = true;
    files
      .pickFile(filter)
      .finally(() => {
        isPickerOpen.current = false;
      })
      .then(
        (file) => (file ? (onPick ?? openFile.getState().importFile)(file) : handleCancel(filter)),
        () => handleFailure(filter),
      );
  }

  function handleCancel(filter: PickerFilter): void {
    if (filter === 'anyType') return;
    showSnackbar({
      message: t('picker.fileNotListed'),
      action: { label: t('picker.showAllFiles'), onPress: () => showPicker('anyType') },
    });
  }

  function handleFailure(filter: PickerFilter): void {
    if (filter === 'anyType') showSnackbar({ message: t('picker.failed') });
    else showPicker('anyType');
  }

  return () => showPicker('gedcomTypes');
}
