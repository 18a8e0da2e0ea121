import type { Clock } from '@/services/types';
import { createAppStore, type AppStore } from '@/store/createAppStore';
import { nodeCrypto } from './crypto';
import type { MemoryDevice } from './storage';

export const PARENT_PIN = '1234';

/** Starts the real store on a device in memory, as a launch of the app would. */
export async function launch(device: MemoryDevice, clock: Clock): Promise<AppStore> {
  const { storage, secrets } = device;
  const store = createAppStore({ storage, secrets, crypto: nodeCrypto, clock });
  await store.actions.load();
  return store;
}
