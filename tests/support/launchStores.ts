import type { Services } from '@/services/Services';
import { selectRecentFiles } from '@/stores/createRecentsStore';
import { createStores } from '@/stores/createStores';
import type { OpenFile } from '@/stores/OpenFile';
import { getPerson } from '@tests/builders/buildTree';

import type { FileContent } from './createTestFileServices';
import { createTestServices } from './createTestServices';

export type LaunchedApp = Awaited<ReturnType<typeof launchStores>>;

/** Returns new stores with what a restart would read. It changes neither storage nor files. */
export async function loadStores(services: Services) {
  const stores = createStores(services);
  await stores.loadPersistedState();
  return stores;
}

/** Launches the app without a UI. The same `services` again give a restart. */
export async function launchStores(services = createTestServices()) {
  const stores = await loadStores(services);
  const { getState } = stores.openFile;
  await getState().handleLaunch();

  function importContent(content: FileContent, fileName?: string) {
    return getState().importFile(services.createExternalFile(content, fileName));
  }

  return {
    services,
    stores,
    getState,
    getOpenFileName: () => getState().openFile?.fileName ?? null,
    getRecentFiles: () => selectRecentFiles(stores.recents.getState()),
    importContent,
    /** Imports `content` and returns the open file. Rejects when the import fails. */
    async openContent(content: FileContent, fileName?: string) {
      await importContent(content, fileName);
      const { openFile, importFailure } = getState();
      if (!openFile || importFailure)
        throw new Error(`The import failed: ${importFailure?.reason}`);
      return openFile;
    },
    /** `personId` is a key of `TreeSpec.people`. */
    saveNote(file: OpenFile, personId: string, text: string) {
      stores.notes.getState().editNote(file, getPerson(file.tree, personId), text);
      return stores.notes.getState().saveChanges();
    },
    toggleBookmark: (file: OpenFile, personId: string) =>
      stores.bookmarks.getState().toggleBookmark(file, getPerson(file.tree, personId)),
  };
}
