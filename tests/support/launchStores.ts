import type { Services } from '@/services/Services';
import { planCarryOver } from '@/stores/carryOver/planCarryOver';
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
  await getState().handleLaunch('Recovered tree');

  function importContent(content: FileContent, fileName?: string) {
    return getState().importFile(services.createExternalFile(content, fileName));
  }

  async function planLinks(file: OpenFile) {
    const matches = await stores.carryOver.getState().matchPeople(file, {});
    return planCarryOver(stores.annotations.getState().records, file, matches);
  }

  return {
    services,
    stores,
    getState,
    getOpenFileName: () => getState().openFile?.fileName ?? null,
    getRecentFiles: () => selectRecentFiles(stores.recents.getState()),
    importContent,
    /** Imports `content`, waits for its offer and returns the open file. Rejects when the import fails. */
    async openContent(content: FileContent, fileName?: string) {
      await importContent(content, fileName);
      const { openFile, importFailure } = getState();
      if (!openFile || importFailure)
        throw new Error(`The import failed: ${importFailure?.reason}`);
      await stores.carryOver.getState().checkOpenFile();
      return openFile;
    },
    /** `personId` is a key of `TreeSpec.people`. */
    saveNote(file: OpenFile, personId: string, text: string) {
      stores.annotations.getState().editNote(file, getPerson(file.tree, personId), text);
      return stores.annotations.getState().saveChanges();
    },
    getOffer: () => stores.carryOver.getState().offer,
    /** Returns the status of every annotated person in `file`, as the review screen shows it. */
    planLinks,
    acceptMatches: async (file: OpenFile) =>
      stores.carryOver.getState().acceptMatches(file, await planLinks(file)),
    toggleBookmark: (file: OpenFile, personId: string) =>
      stores.annotations.getState().toggleBookmark(file, getPerson(file.tree, personId)),
  };
}
