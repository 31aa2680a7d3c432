import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { findMediaUri, getFileName } from '@/domain/analysis/photos/mediaCatalog';
import type { MediaReference } from '@/domain/analysis/photos/readMediaLink';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useServices, useStores } from '@/stores/StoresContext';

/** Returns a callback that opens a stored file in the system viewer, and reports a failure. */
export function useOpenDocument(): (media: MediaReference) => Promise<void> {
  const { t } = useTranslation('photos');
  const { sharing } = useServices();
  const mediaStore = useStores().media;
  const showSnackbar = useSnackbar();
  const isOpeningRef = useRef(false);

  return async function openDocument({ filePath }) {
    const uri = findMediaUri(mediaStore.getState().catalog, filePath);
    if (uri === null || isOpeningRef.current) return;
    isOpeningRef.current = true;
    await sharing
      .openDocument({ uri, fileName: getFileName(filePath) })
      .catch(() => showSnackbar({ message: t('cannotOpen') }));
    isOpeningRef.current = false;
  };
}
