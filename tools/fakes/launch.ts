import { PARENT } from '@/rules/access/pins';
import { pinFieldOf } from '@/rules/recovery/restore';
import type { Clock } from '@/services/types';
import type { RestoreDraft } from '@/store/actions/backup';
import { createAppStore, type AppStore } from '@/store/createAppStore';
import { nodeCrypto } from './crypto';
import type { MemoryDevice } from './storage';

export const PARENT_PIN = '1234';

export const pinOfChild = (index: number): string => String(1111 + index);

/** Starts the real store on a device in memory, as a launch of the app would. */
export async function launch(device: MemoryDevice, clock: Clock): Promise<AppStore> {
  const { storage, spare, secrets, files } = device;
  const store = createAppStore({
    storage,
    spareStorage: spare.storage,
    claim: async () => true,
    secrets,
    files,
    crypto: nodeCrypto,
    clock,
  });
  await store.actions.load();
  return store;
}

/** The restore form, filled in with the usual PINs. */
export const restoreDraftFor = (children: { id: string }[]): RestoreDraft => ({
  currentPin: PARENT_PIN,
  word: 'ERASE',
  [pinFieldOf(PARENT)]: PARENT_PIN,
  repeatedPin: PARENT_PIN,
  ...Object.fromEntries(children.map(({ id }, index) => [pinFieldOf(id), pinOfChild(index)])),
});
