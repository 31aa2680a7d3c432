import type { KeyValueStorage } from '@/services/Services';

import type { Stores } from './createStores';

/** Deletes every file and storage key. After a failure, the stores hold whatever is left. */
export async function deleteAllAppData(
  stores: Stores,
  keyValueStorage: KeyValueStorage,
): Promise<void> {
  // The files go first: a copy that outlasted the keys would be listed again.
  await stores.openFile.getState().deleteAllFiles();
  const resetCallbacks = await Promise.all(
    stores.persistedStores.map((store) => store.getState().suspendStorageAccess()),
  );
  try {
    await keyValueStorage.removeItems(await keyValueStorage.listKeys());
  } finally {
    resetCallbacks.forEach((resetStore) => resetStore());
    await stores.loadPersistedState();
  }
}
