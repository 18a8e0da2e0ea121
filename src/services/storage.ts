import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Storage } from './types';

export const deviceStorage: Storage = {
  // multiGet gathers the reads of one turn into one native call, which getItem does not.
  load: async (key) => (await AsyncStorage.multiGet([key]))[0]?.[1] ?? null,
  save: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
  keys: () => AsyncStorage.getAllKeys(),
  clear: () => AsyncStorage.clear(),
};
