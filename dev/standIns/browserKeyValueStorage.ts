import type { KeyValueStorage } from '@/services/Services';
import { createStore, del, getMany, keys as getKeys, set } from 'idb-keyval';

// IndexedDB, because localStorage holds less than the app's storage on a phone.
const valueStore = createStore('goldbough-values', 'values');

export const browserKeyValueStorage: KeyValueStorage = {
  async getItems(keys) {
    const values = await getMany<string | undefined>([...keys], valueStore);
    return keys.map((key, index) => [key, values[index] ?? null]);
  },
  setItem: (key, value) => set(key, value, valueStore),
  removeItem: (key) => del(key, valueStore),
  listKeys: () => getKeys<string>(valueStore),
};
