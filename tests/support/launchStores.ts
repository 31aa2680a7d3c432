import { selectRecentFiles } from '@/stores/createRecentsStore';

import type { FileContent } from './createTestFileServices';
import { createTestServices } from './createTestServices';
import { loadStores } from './loadStores';

/** Loads the stores and runs the launch sequence. The same `services` again give a restart. */
export async function launchStores(services = createTestServices()) {
  const stores = await loadStores(services);
  const { getState } = stores.openFile;
  await getState().handleLaunch();
  return {
    services,
    stores,
    getState,
    getOpenFileName: () => getState().openFile?.fileName ?? null,
    getRecentFiles: () => selectRecentFiles(stores.recents.getState()),
    importContent: (content: FileContent, fileName?: string) =>
      getState().importFile(services.createExternalFile(content, fileName)),
  };
}
