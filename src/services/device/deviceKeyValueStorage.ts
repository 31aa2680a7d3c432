import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../Services';

export const deviceKeyValueStorage: KeyValueStorage = {
  getItems: (keys) => AsyncStorage.multiGet(keys),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
  listKeys: () => AsyncStorage.getAllKeys(),
};
