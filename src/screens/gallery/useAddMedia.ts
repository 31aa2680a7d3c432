import { useTranslation } from 'react-i18next';

import { useSnackbar } from '@/hooks/useSnackbar';
import { useStores } from '@/stores/StoresContext';

type AddAction = 'addDirectory' | 'addFiles' | 'finishImport';

/** Returns a callback that runs an action of the media store, then reports how many files match. */
export function useAddMedia(): (action: AddAction) => Promise<void> {
  const { t } = useTranslation('photos');
  const mediaStore = useStores().media;
  const showSnackbar = useSnackbar();

  return async function addMedia(action) {
    const isPicked = await mediaStore.getState()[action]();
    const { summary, failure, activeImport } = mediaStore.getState();
    // The card reports an import that failed, was cancelled or still runs.
    if (!isPicked || !summary || failure || activeImport || summary.unfinishedCount > 0) return;
    const { matchedCount, localCount } = summary;
    showSnackbar({ message: t('import.result', { count: matchedCount, totalCount: localCount }) });
  };
}
