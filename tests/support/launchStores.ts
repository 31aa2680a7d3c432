import { selectRecentFiles } from '@/stores/createRecentsStore';
import { createStores } from '@/stores/createStores';

import type { FileContent } from './createTestFileServices';
import { createTestServices } from './createTestServices';

/** Starts the app's stores without a UI. Passing the same `services` again is a restart. */
export async function launchStores(services = createTestServices()) {
  const stores = createStores(services);
  const { getState } = stores.openFile;
  await stores.loadPersistedState();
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
