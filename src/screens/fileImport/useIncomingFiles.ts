import { useEffect } from 'react';

import { i18n } from '@/i18n/i18n';
import { useOpenFileStore, useServices } from '@/stores/StoresContext';

/** Opens the launch file or the last file, and then each file that another app sends. */
export function useIncomingFiles(): void {
  const { incomingFiles } = useServices();
  const handleLaunch = useOpenFileStore((state) => state.handleLaunch);
  const importFile = useOpenFileStore((state) => state.importFile);

  useEffect(() => {
    void handleLaunch(i18n.t('storage:recoveredFileName'));
    return incomingFiles.subscribe((file) => void importFile(file));
  }, [handleLaunch, importFile, incomingFiles]);
}
