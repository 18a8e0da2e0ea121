import { clear, del, get, keys, set } from 'idb-keyval';
import type { Storage } from './types';

/** IndexedDB, which a browser keeps apart from local storage. */
export const deviceSpare: Storage = {
  load: async (key) => (await get<string>(key)) ?? null,
  save: (key, value) => set(key, value),
  remove: (key) => del(key),
  keys: () => keys<string>(),
  clear: () => clear(),
};
