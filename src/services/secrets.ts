import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { Secrets } from './types';

const KEY = 'pinSalt';

export const deviceSecrets: Secrets = {
  load: () => getItemAsync(KEY),
  save: (salt) => setItemAsync(KEY, salt),
  clear: () => deleteItemAsync(KEY),
};
