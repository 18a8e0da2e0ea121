import { isDeepStrictEqual } from 'node:util';
import { ownerOfKey, pageKey, ROOT_KEY } from '@/store/format/keys';
import { decodeRoot, pagesOf } from '@/store/format/root';
import { SetClock } from '@tools/fakes/clock';
import { nodeCrypto } from '@tools/fakes/crypto';
import { launch, PARENT_PIN } from '@tools/fakes/launch';
import { MemoryDevice } from '@tools/fakes/storage';
import { CHILD_ID } from '@tools/replay/player';
import { unpacked, ZONE } from '../histories';

export const BROWSER_BYTES = 5_000_000;
export const DAY_MS = 86_400_000;
export const ERASE = { currentPin: PARENT_PIN, word: 'ERASE' };

export const finishAt = (date) => ({ at: `${date}T19:00`, do: 'finish' });

export function clockAt(local) {
  const clock = new SetClock(ZONE);
  clock.set(local);
  return clock;
}

export function deviceHolding({ values, salt }) {
  return Object.assign(new MemoryDevice(), { values: new Map(Object.entries(values)), salt });
}

export const familyOf = (store) => unpacked(store.state.getState().family);
export const faultOf = (store) => store.state.getState().fault;
export const stateOf = (store) => ({ family: familyOf(store), fault: faultOf(store)?.cause });

/** What a backup keeps of an unpacked family. */
export function withoutSecrets({ household, children }) {
  const { verseEnabled, requireVerification, createdAt } = household;
  return {
    household: { verseEnabled, requireVerification, createdAt },
    children: children.map(({ pinHash: _pinHash, ...child }) => child),
  };
}

/** For years of history, where `toEqual` takes many seconds and its report would be endless. */
export const expectSame = (found, wanted) => expect(isDeepStrictEqual(found, wanted)).toBe(true);

export async function launchAsParent(device, clock) {
  const store = await launch(device, clock);
  await store.actions.signInParent(PARENT_PIN);
  return store;
}

/** The family that would come back if the database were lost now. */
export async function familyInSpare(device, clock) {
  const copy = device.copy();
  copy.values.clear();
  return unpacked((await launch(copy, clock)).state.getState().rescue?.family ?? null);
}

/** The key that a month is stored under at present. */
export function keyOfMonth({ values }, month, childId = CHILD_ID) {
  const { root } = decodeRoot(values.get(ROOT_KEY));
  const page = pagesOf(root).find(({ ref }) => ref.childId === childId && ref.month === month);
  return pageKey(page.ref, page.place);
}

export const pageKeys = ({ values }) => [...values.keys()].filter(ownerOfKey);
export const textIn = ({ values }) => [...values].join();

export const rewrite = ({ values }, key, change) => values.set(key, change(values.get(key)));
export const asNewer = (text) => text.replace('"format":3', '"format":4');

export function failWhen(storage, isFailing) {
  storage.intercept = (operation, key) => {
    if (isFailing(operation, key)) throw new Error('Storage failed');
  };
}

/** Collects each call that would change the database, the secure store or the spare copy. */
export function watchWrites(device) {
  const writes = [];
  device.intercept = device.spare.intercept = (operation, key) => {
    if (operation !== 'load' && operation !== 'keys') writes.push([operation, key]);
  };
  return writes;
}

/**
 * Runs `act` once cleanly, and once more for each storage call that it makes, failing that call.
 * `stops` are what the device held before each call, and at the end.
 */
export async function faultRuns(device, prepare, act, storageOf = (copy) => copy) {
  async function attempt(intercept) {
    const copy = device.copy();
    const prepared = await prepare(copy);
    let calls = 0;
    storageOf(copy).intercept = () => intercept(calls++, copy);
    // Every run must make the same ids.
    const ids = jest.spyOn(nodeCrypto, 'uuid').mockReturnValue('id');
    const outcome = await act(prepared, copy);
    ids.mockRestore();
    storageOf(copy).intercept = () => {};
    return { outcome, store: prepared, device: copy };
  }
  const stops = [];
  const clean = await attempt((_call, copy) => void stops.push(copy.copy()));
  const failures = [];
  for (const failing of stops.keys()) {
    failures.push(
      await attempt((call) => {
        if (call === failing) throw new Error('Storage failed');
      }),
    );
  }
  return { clean, stops: [...stops, clean.device.copy()], failures };
}
