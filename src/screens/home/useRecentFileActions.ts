import { useTranslation } from 'react-i18next';

import { useOpenTab } from '@/hooks/useAppNavigation';
import { usePickFile } from '@/hooks/usePickFile';
import { useSnackbar } from '@/hooks/useSnackbar';
import type { RecentFile } from '@/storage/schemas';
import { useStores } from '@/stores/StoresContext';

interface RecentFileActions {
  readonly openRecentFile: () => void;
  readonly removeRecentFile: () => void;
}

export function useRecentFileActions(file: RecentFile): RecentFileActions {
  const { t } = useTranslation(['home', 'common']);
  const openFileStore = useStores().openFile;
  const openTab = useOpenTab();
  const pickFile = usePickFile();
  const showSnackbar = useSnackbar();

  function openRecentFile(): void {
    const { openFile, reopenFile } = openFileStore.getState();
    if (file.lastError !== null) pickFile();
    else if (openFile?.fileHash === file.contentHash) openTab('Tree');
    else void reopenFile(file);
  }

  function removeRecentFile(): void {
    const { fileName } = file;
    const undoRemoval = openFileStore.getState().removeRecentFile(file, {
      onDeleteFailure: () => showSnackbar({ message: t('recents.deleteFailed', { fileName }) }),
    });
    showSnackbar({
      message: t('recents.removed', { fileName }),
      action: { label: t('common:actions.undo'), onPress: undoRemoval },
      batch: {
        key: 'fileRemoval',
        formatMessage: (count) => t('recents.removedSeveral', { count }),
      },
    });
  }

  return { openRecentFile, removeRecentFile };
}
