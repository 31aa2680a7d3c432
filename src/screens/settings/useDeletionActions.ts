import { useTranslation } from 'react-i18next';

import { useOpenTab } from '@/hooks/useAppNavigation';
import { useSnackbar } from '@/hooks/useSnackbar';
import { i18n } from '@/i18n/i18n';
import { removeNotesAndBookmarks } from '@/stores/annotations/removeLinks';
import { selectRecentFiles } from '@/stores/createRecentsStore';
import { deleteAllAppData } from '@/stores/deleteAllAppData';
import { useServices, useStores } from '@/stores/StoresContext';

interface DeletionActions {
  readonly clearRecentFiles: () => void;
  readonly deleteFileAnnotations: (fileHash: string) => Promise<void>;
  readonly deleteAppData: () => Promise<void>;
}

/** Each action reports its outcome in a snackbar. */
export function useDeletionActions(): DeletionActions {
  const { t } = useTranslation(['settings', 'common']);
  const stores = useStores();
  const { keyValueStorage } = useServices();
  const showSnackbar = useSnackbar();
  const openTab = useOpenTab();

  function clearRecentFiles(): void {
    const onDeleteFailure = (): void => showSnackbar({ message: t('clearRecents.failed') });
    const undoActions = selectRecentFiles(stores.recents.getState()).map((file) =>
      stores.openFile.getState().removeRecentFile(file, { onDeleteFailure }),
    );
    const undoRemovals = (): void => undoActions.forEach((undoRemoval) => undoRemoval());
    showSnackbar({
      message: t('clearRecents.done'),
      action: { label: t('common:actions.undo'), onPress: undoRemovals },
    });
  }

  async function deleteFileAnnotations(fileHash: string): Promise<void> {
    const { loadRecords, applyEdit } = stores.annotations.getState();
    const isDeleted =
      (await loadRecords()) &&
      (await applyEdit((draft) => removeNotesAndBookmarks(draft, fileHash)));
    if (isDeleted) {
      showSnackbar({ message: t('deleteAnnotations.done') });
    } else {
      reportFailure(() => void deleteFileAnnotations(fileHash));
    }
  }

  async function deleteAppData(): Promise<void> {
    try {
      await deleteAllAppData(stores, keyValueStorage);
      openTab('Home');
      // `t` is bound to the language of the deleted setting.
      showSnackbar({ message: i18n.t('settings:deleteAll.done') });
    } catch {
      reportFailure(() => void deleteAppData());
    }
  }

  function reportFailure(onRetry: () => void): void {
    showSnackbar({
      message: i18n.t('settings:deleteFailed'),
      action: { label: i18n.t('actions.retry'), onPress: onRetry },
    });
  }

  return { clearRecentFiles, deleteFileAnnotations, deleteAppData };
}
