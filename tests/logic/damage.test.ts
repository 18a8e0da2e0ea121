import { isDeepStrictEqual } from 'node:util';
import { findInconsistency } from '@/rules/recovery/consistency';
import { decodeBackup } from '@/store/format/backup';
import { ROOT_ASIDE_KEY, ROOT_KEY } from '@/store/format/keys';
import { launch } from '@tools/fakes/launch';
import { CHILD_ID } from '@tools/replay/player';
import { addAva, finishOn, march, playerAfter, unpacked } from '../histories';
import {
  asNewer,
  DAY_MS,
  ERASE,
  failWhen,
  familyOf,
  faultOf,
  finishAt,
  keyOfMonth,
  rewrite,
  textIn,
  watchWrites,
  withoutSecrets,
} from './devices';

const ONBOARDING = [
  { pin: '9999', repeatedPin: '9999' },
  { name: 'Zed', colour: 'red', pin: '8888', coinsPerDay: '1' },
];

let player;
let device;
let clock;
let whole;
beforeEach(async () => {
  player = await playerAfter([...addAva(), ...finishOn(30, 31), finishAt('2027-04-01')]);
  await player.store.settle();
  ({ device, clock } = player);
  whole = unpacked(player.family);
});

const relaunch = () => player.play({ do: 'relaunch' });

describe('the root', () => {
  /** What went wrong with a launch on this root, and with recovery from the spare. */
  async function problemWith(text) {
    const copy = device.copy();
    if (text === null) copy.values.delete(ROOT_KEY);
    else copy.values.set(ROOT_KEY, text);
    const writes = watchWrites(copy);
    const store = await launch(copy, clock);
    await store.settle();
    if (writes.length > 0) return 'the launch wrote';
    if (faultOf(store)) {
      await store.actions.takeSpareCopy(ERASE);
      if (text && copy.values.get(ROOT_ASIDE_KEY)?.trimEnd() !== text.trimEnd()) return 'not kept';
    }
    const found = familyOf(await launch(copy, clock));
    return isDeepStrictEqual(found, whole) && copy.salt === device.salt ? null : 'changed';
  }

  async function problemsWith(texts) {
    const problems = [];
    for (const text of texts) {
      const problem = await problemWith(text);
      if (problem) problems.push([problem, text]);
    }
    return problems;
  }

  test('survives every flip of one bit', async () => {
    const bytes = Buffer.from(device.values.get(ROOT_KEY));
    const flips = Array.from({ length: bytes.length * 8 }, (_, bit) => {
      const flipped = Buffer.from(bytes);
      flipped[bit >> 3] ^= 1 << (bit % 8);
      return flipped.toString();
    });
    expect(await problemsWith(flips)).toEqual([]);
  });

  test('survives every cut, and its loss', async () => {
    const text = device.values.get(ROOT_KEY);
    const cuts = Array.from({ length: text.length }, (_, length) => text.slice(0, length));
    expect(await problemsWith([...cuts, null])).toEqual([]);
  });

  test.each([
    ['cut off', () => rewrite(device, ROOT_KEY, (text) => text.slice(0, 200)), 'damaged'],
    ['empty', () => device.values.set(ROOT_KEY, ''), 'damaged'],
    ['null', () => device.values.set(ROOT_KEY, 'null'), 'damaged'],
    ['edited', () => rewrite(device, ROOT_KEY, (text) => text.replace('Ava', 'Eva')), 'damaged'],
    ['missing', () => device.values.delete(ROOT_KEY), 'missing'],
    ['gone with the whole database', () => device.values.clear(), 'missing'],
    ['newer', () => rewrite(device, ROOT_KEY, asNewer), 'newer'],
  ])('is named when it is %s, and is not a fresh install', async (_name, harm, cause) => {
    harm();
    const writes = watchWrites(device);
    const store = await launch(device, clock);
    await store.actions.finishOnboarding(...ONBOARDING, false);
    await store.actions.load();
    await store.settle();
    expect(faultOf(store).cause).toBe(cause);
    expect(unpacked(store.state.getState().rescue.family)).toEqual(whole);
    expect(writes).toEqual([]);
  });

  test('opens at Retry once storage answers', async () => {
    jest.spyOn(device.storage, 'load').mockRejectedValueOnce(new Error('Busy'));
    const store = await launch(device, clock);
    expect(store.state.getState()).toMatchObject({ fault: { cause: 'unreadable' }, rescue: null });
    await store.actions.load();
    expect(familyOf(store)).toEqual(whole);
  });

  test('is still unreadable if it is null after a failed read, and the spare is offered', async () => {
    jest.spyOn(device.storage, 'load').mockRejectedValueOnce(new Error('Locked'));
    const store = await launch(device, clock);
    device.values.clear();
    await store.actions.load();
    expect(faultOf(store).cause).toBe('unreadable');
    expect((await store.actions.takeSpareCopy()).ok).toBe(false);
    await store.actions.takeSpareCopy(ERASE);
    expect(familyOf(await launch(device, clock))).toEqual(whole);
  });

  test('is replaced from the spare even with no room to set it aside', async () => {
    rewrite(device, ROOT_KEY, (text) => text.replace('Ava', 'Eva'));
    device.capacity = device.bytesUsed;
    await (await launch(device, clock)).actions.takeSpareCopy();
    expect(familyOf(await launch(device, clock))).toEqual(whole);
  });

  test('is kept aside until a child that it names is deleted', async () => {
    rewrite(device, ROOT_KEY, (text) => text.slice(0, 700));
    await relaunch();
    await player.store.actions.takeSpareCopy();
    await player.play(finishAt('2027-04-02'));
    await relaunch();
    expect(device.values.get(ROOT_ASIDE_KEY)).toContain('Ava');
    await (await player.asParent()).deleteChild(CHILD_ID, 'Ava');
    expect(textIn(device)).not.toContain('Ava');
  });
});

describe.each([
  ['never reads', (key) => failWhen(device, (op, k) => op === 'load' && k === key), 'unreadable'],
  ['says format 4', (key) => rewrite(device, key, asNewer), 'newer'],
  ['is cut off', (key) => rewrite(device, key, (text) => text.slice(0, 99)), 'damaged'],
  [
    'has a changed digit',
    (key) => rewrite(device, key, (t) => t.replace('[30,', '[20,')),
    'damaged',
  ],
  ['has a changed mark', (key) => rewrite(device, key, (t) => t.replace('.11', '.13')), 'damaged'],
  [
    "is another month's",
    (key) => rewrite(device, key, () => device.values.get(keyOfMonth(device, '2027-04'))),
    'damaged',
  ],
  ['is missing', (key) => device.values.delete(key), 'missing'],
])('an old page that %s', (_name, damage, harm) => {
  let key;
  let text;
  beforeEach(async () => {
    key = keyOfMonth(device, '2027-03');
    damage(key);
    text = device.values.get(key);
    await relaunch();
  });

  test('is named, and can be skipped with the parent PIN where there is no spare', async () => {
    expect((await player.store.actions.continueWithoutLostPages(ERASE)).ok).toBe(false);
    device.spare.values.clear();
    await relaunch();
    const { actions } = player.store;
    expect(faultOf(player.store).lost).toEqual([{ childId: CHILD_ID, month: '2027-03', harm }]);
    expect((await actions.continueWithoutLostPages({ currentPin: '1111' })).ok).toBe(false);
    await actions.continueWithoutLostPages(ERASE);
    await relaunch();
    expect(player.look()).toEqual({ streak: 1, best: 3, coins: 15, week: 'OOOOOOC' });
    expect(device.values.get(key)).toBe(text);
  });

  test('is mended from the spare, and its text is set aside', async () => {
    const { takeSpareCopy } = player.store.actions;
    expect((await takeSpareCopy()).ok).toBe(harm === 'damaged' || harm === 'missing');
    await takeSpareCopy(ERASE);
    await relaunch();
    expect(unpacked(player.family)).toEqual(whole);
    await player.play({ do: 'reject', date: march(30) });
    await player.play({ do: 'undo', date: march(30) });
    await relaunch();
    expect(player.look()).toMatchObject({ streak: 3, coins: 15 });
    expect(device.values.get(key)).toBe(text);
  });
});

describe('with the present month damaged', () => {
  async function damageAfter(steps) {
    for (const step of steps) await player.play(step);
    device.values.set(keyOfMonth(device, '2027-04'), 'damaged');
    await relaunch();
    return player.store.actions;
  }

  test('going on keeps the coins, those waiting and the best, and makes days off', async () => {
    device.spare.values.clear();
    const actions = await damageAfter([
      { do: 'set', requireVerification: true },
      finishAt('2027-04-02'),
      { at: '2027-04-03T07:00', do: 'look' },
    ]);
    await actions.continueWithoutLostPages(ERASE);
    await relaunch();
    expect(player.look()).toEqual({ streak: 2, best: 4, coins: 20, week: 'MMCCOOP' });
    expect(findInconsistency(player.family.children)).toBeUndefined();
    await player.play({ at: '2027-04-05T07:00', do: 'look' });
    expect(player.look().week.slice(-3)).toBe('RMP');
  });

  test.each([false, true])('a finished today is not paid again (verification %s)', async (isOn) => {
    device.spare.values.clear();
    const actions = await damageAfter([
      { do: 'set', requireVerification: isOn },
      finishAt('2027-04-02'),
    ]);
    await actions.continueWithoutLostPages(ERASE);
    for (const step of ['relaunch', 'finish', 'verify', 'undo', 'verify']) {
      await player.play({ do: step, date: '2027-04-02' });
    }
    expect(player.look()).toEqual({ streak: 3, best: 4, coins: 20, week: 'MMMCCOV' });
  });

  test('a spare that has fallen behind gives that month, and takes nothing newer away', async () => {
    const actions = await damageAfter([
      { do: 'verify', date: march(30) },
      { do: 'saveTask', task: 'Read', weekdays: [0] },
      finishAt('2027-04-02'),
      finishAt('2027-04-03'),
    ]);
    await actions.takeSpareCopy();
    await relaunch();
    await player.play({ do: 'finish' });
    expect(player.look()).toEqual({ streak: 4, best: 5, coins: 25, week: 'MMVCCOV' });
    expect(player.taskIdOf('Read')).toBeDefined();
    expect(findInconsistency(player.family.children)).toBeUndefined();
  });

  test('a spare without that month is not offered', async () => {
    device.spare.values.delete(keyOfMonth(device.spare, '2027-04'));
    const actions = await damageAfter([]);
    expect(player.store.state.getState().rescue).toBeNull();
    expect((await actions.takeSpareCopy()).ok).toBe(false);
  });

  test.each([
    [
      'that the spare makes whole',
      () => {},
      (found) => expect(withoutSecrets(found).children).toEqual(withoutSecrets(whole).children),
    ],
    [
      'with every coin',
      () => device.spare.values.clear(),
      (found) => expect(found.children[0].coinBalance).toBe(15),
    ],
  ])(
    'a forgotten PIN leads, after the wait, to a backup %s and to erasing',
    async (_name, prepare, check) => {
      prepare();
      const early = await damageAfter([]);
      expect((await early.saveBackupAfterWait()).ok).toBe(false);
      expect((await early.requestErase()).ok).toBe(true);
      clock.ms += 3 * DAY_MS - 1000;
      expect((await early.saveBackupAfterWait()).ok).toBe(false);
      expect((await early.eraseAfterWait(ERASE)).ok).toBe(false);
      expect((await early.eraseBrokenData(ERASE)).ok).toBe(false);
      expect(device.file).toBeNull();

      clock.ms += 1000;
      const store = await launch(device, clock);
      expect(faultOf(store).cause).toBe('lostPages');
      await store.actions.saveBackupAfterWait();
      check(unpacked(decodeBackup(Buffer.from(device.file))));
      expect((await store.actions.eraseAfterWait({ word: 'ERASE' })).ok).toBe(true);
      await store.settle();
      expect([device.values.size, device.spare.values.size, device.salt]).toEqual([0, 0, null]);
    },
  );
});
