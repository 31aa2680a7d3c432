import type { KeyValueStorage } from '@/services/Services';

import type { Stores } from './createStores';

/** Deletes every file and storage key. After a failure, the stores hold whatever is left. */
export async function deleteAllAppData(
  stores: Stores,
  keyValueStorage: KeyValueStorage,
): Promise<void> {
  await stores.openFile.getState().deleteAllFiles();
  await Promise.all(stores.persistedStores.map((store) => store.getState().unloadRecords()));
  try {
    await keyValueStorage.removeItems(await keyValueStorage.listKeys());
  } finally {
    await stores.loadPersistedState();
  }
}
