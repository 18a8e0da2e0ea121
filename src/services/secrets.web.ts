import type { Secrets } from './types';

const KEY = 'pinSalt';

/** A browser has no secure store. */
export const deviceSecrets: Secrets = {
  load: async () => localStorage.getItem(KEY),
  save: async (salt) => localStorage.setItem(KEY, salt),
  clear: async () => localStorage.removeItem(KEY),
};
