import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../Services';

/** The time of `multiGet` grows with the square of its key count. */
const MAX_KEYS_PER_READ = 500;

export const deviceKeyValueStorage: KeyValueStorage = {
  async getItems(keys) {
    const batches = [];
    for (let index = 0; index < keys.length; index += MAX_KEYS_PER_READ) {
      batches.push(await AsyncStorage.multiGet(keys.slice(index, index + MAX_KEYS_PER_READ)));
    }
    return batches.flat();
  },
  setItems: (entries) => AsyncStorage.multiSet(entries),
  removeItems: (keys) => AsyncStorage.multiRemove(keys),
  listKeys: () => AsyncStorage.getAllKeys(),
};
