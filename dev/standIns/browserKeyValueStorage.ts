import { createStore, delMany, getMany, keys as getKeys, setMany } from 'idb-keyval';

import type { KeyValueStorage } from '@/services/Services';

// IndexedDB, because localStorage holds less than the app's storage on a phone.
const valueStore = createStore('goldbough-values', 'values');

export const browserKeyValueStorage: KeyValueStorage = {
  async getItems(keys) {
    const values = await getMany<string | undefined>([...keys], valueStore);
    return keys.map((key, index) => [key, values[index] ?? null]);
  },
  setItems: (entries) =>
    setMany(
      entries.map(([key, value]) => [key, value]),
      valueStore,
    ),
  removeItems: (keys) => delMany([...keys], valueStore),
  listKeys: () => getKeys<string>(valueStore),
};
