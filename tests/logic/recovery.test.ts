import { findRecord } from '@/rules/days/history';
import { isBackupDue } from '@/rules/recovery/backupReminder';
import { isDone } from '@/rules/streak/verdict';
import { ROOT_KEY } from '@/store/format/keys';
import { generateFamily } from '@tools/fakes/generateFamily';
import { launch, PARENT_PIN, restoreDraftFor } from '@tools/fakes/launch';
import { CHILD, CHILD_ID } from '@tools/replay/player';
import { addAva, finishOn, march, playerAfter, unpacked } from '../histories';
import {
  DAY_MS,
  ERASE,
  failWhen,
  familyInSpare,
  familyOf,
  finishAt,
  keyOfMonth,
  launchAsParent,
  textIn,
  watchWrites,
} from './devices';

let player;
let device;
let clock;

beforeEach(async () => {
  player = await playerAfter([
    ...addAva(),
    ...finishOn(30, 31),
    finishAt('2027-04-01'),
    { do: 'saveBackup' },
  ]);
  await player.store.settle();
  ({ device, clock } = player);
});

async function relaunch(at) {
  await player.play({ do: 'relaunch', at });
  return player.store.actions;
}
const current = () => player.store.state.getState();
const ZED = [{ pin: '9999', repeatedPin: '9999' }, { ...CHILD, name: 'Zed' }, false];
const ERASE_ZED = { ...ERASE, currentPin: '9999' };
const ADD_A_COIN = { kind: 'adjustCoins', draft: { direction: 'add', amount: '1', reason: 'Hi' } };

async function goPastSpare() {
  failWhen(device.spare, () => true);
  const actions = await relaunch();
  await actions.load();
  await actions.goOnWithoutSpare();
  failWhen(device.spare, () => false);
  return actions;
}

test.each([
  ['the main copy', () => device.values.clear()],
  ['a page', () => device.values.delete(keyOfMonth(device, '2027-03'))],
])('while the spare can replace %s, nothing else can', async (_name, harm) => {
  harm();
  const actions = await relaunch();
  const writes = watchWrites(device);
  for (const act of [
    actions.eraseBrokenData,
    actions.continueWithoutLostPages,
    actions.openBackup,
    actions.restoreBackup,
  ]) {
    expect((await act(restoreDraftFor([{ id: CHILD_ID }]))).ok).toBe(false);
  }
  expect(writes).toEqual([]);
});

test.each(['keys', 'load'])('a spare whose %s fails once is no fresh install', async (method) => {
  device.values.clear();
  jest.spyOn(device.spare.storage, method).mockRejectedValueOnce(new Error('Busy'));
  const actions = await relaunch();
  expect(current().fault.cause).toBe('spareUnread');
  expect((await actions.goOnWithoutSpare()).ok).toBe(false);
  expect((await actions.finishOnboarding(...ZED)).ok).toBe(false);
  await actions.load();
  await actions.takeSpareCopy();
  expect(player.look().streak).toBe(3);
});

describe('a family that is set up past a spare that would not open', () => {
  let actions;
  beforeEach(async () => {
    device.values.clear();
    actions = await goPastSpare();
    await actions.finishOnboarding(...ZED);
    await player.store.settle();
    await actions.signInParent('9999');
  });

  test.each([
    ['with its own PIN', () => actions.eraseAll(ERASE_ZED)],
    [
      'after the wait',
      async () => {
        actions.signOut();
        await actions.requestErase();
        clock.ms += 4 * DAY_MS;
        await actions.saveBackupAfterWait();
        await actions.eraseAfterWait(ERASE);
      },
    ],
    [
      'while the spare fails again',
      async () => {
        failWhen(device.spare, (operation) => operation === 'keys');
        await actions.eraseAll(ERASE_ZED);
        await player.store.settle();
        expect(current().fault.cause).toBe('spareUnread');
        failWhen(device.spare, () => false);
        await actions.load();
      },
    ],
  ])('is erased %s, and the earlier one comes back with its PINs', async (_name, erase) => {
    await actions.apply([player.family.children[0].id], ADD_A_COIN);
    await erase();
    await player.store.settle();
    expect([textIn(device), current().session.role]).toEqual(['', 'nobody']);
    await actions.takeSpareCopy();
    expect(player.look()).toMatchObject({ streak: 3, coins: 15 });
    expect((await actions.signInParent(PARENT_PIN)).ok).toBe(true);
  });

  test("replaces it only with that family's PIN", async () => {
    expect((await actions.dropEarlierFamily(ERASE_ZED)).message).toBe('Try again');
    await player.store.settle();
    expect(textIn(device.spare)).not.toContain('Zed');
    await actions.dropEarlierFamily(ERASE);
    expect(current().isSpareFailing).toBe(false);
    await player.store.settle();
    expect(await familyInSpare(device, clock)).toEqual(unpacked(player.family));
  });
});

test('a restore that fails past an unread spare leaves the spare alone', async () => {
  const before = textIn(device.spare);
  device.values.clear();
  const actions = await goPastSpare();
  await actions.openBackup();
  failWhen(device, (operation, key) => operation === 'save' && key.includes('2027-04'));
  expect((await actions.restoreBackup(restoreDraftFor([{ id: CHILD_ID }]))).ok).toBe(false);
  await player.store.settle();
  expect(textIn(device.spare)).toBe(before);
});

test('an unread spare that turns out empty is used, and erased with the family', async () => {
  for (const { values } of [device, device.spare]) values.clear();
  const actions = await goPastSpare();
  await actions.finishOnboarding(...ZED);
  await player.store.settle();
  expect(textIn(device.spare)).toContain('Zed');
  await actions.signInParent('9999');
  failWhen(device.spare, () => true);
  await actions.eraseAll(ERASE_ZED);
  await player.store.settle();
  failWhen(device.spare, () => false);
  await relaunch();
  await player.store.settle();
  expect([current().rescue, textIn(device.spare)]).toEqual([null, '']);
});

test('a page of the spare that fails once is read again, and a missing one is named', async () => {
  const key = keyOfMonth(device.spare, '2027-03');
  let reads = 0;
  failWhen(device.spare, (_operation, called) => called === key && reads++ === 0);
  device.values.clear();
  await relaunch();
  expect(current().rescue.lacking).toEqual([]);
  device.spare.values.delete(key);
  await relaunch();
  expect(current().rescue.lacking).toEqual([
    { childId: CHILD_ID, month: '2027-03', harm: 'missing' },
  ]);
});

test('days verified since the spare was copied do not pay again', async () => {
  await player.play({ do: 'set', requireVerification: true });
  for (const day of [2, 3]) await player.play(finishAt(`2027-04-0${day}`));
  await player.store.settle();
  await player.apply({ kind: 'verifyAll' });
  device.values.delete(keyOfMonth(device, '2027-04'));
  await (await relaunch()).takeSpareCopy();
  await player.apply({ kind: 'verifyAll' });
  expect(player.look()).toMatchObject({ streak: 5, coins: 25 });
});

describe('with a spare that cannot be saved', () => {
  beforeEach(() => failWhen(device.spare, (operation) => operation === 'save'));

  test('its failure is known, and a lost root keeps the newer pages and excuses the rest', async () => {
    for (const day of [2, 3]) await player.play(finishAt(`2027-04-0${day}`));
    await player.store.settle();
    expect(current().isSpareFailing).toBe(true);
    device.values.delete(ROOT_KEY);
    const actions = await relaunch('2027-04-06T21:00');
    expect(current().rescue.copiedOn).toBe('2027-04-01');
    await actions.takeSpareCopy();
    await relaunch('2027-04-07T07:00');
    expect(player.look()).toEqual({ streak: 5, best: 5, coins: 25, week: 'CCCOORP' });
  });

  test('a child whom it does not know is dropped only with the PIN', async () => {
    await (await player.asParent()).saveChild('ben', { ...CHILD, name: 'Ben', pin: '2222' });
    await player.store.actions.apply(['ben'], ADD_A_COIN);
    device.values.delete(ROOT_KEY);
    const actions = await relaunch();
    expect((await actions.takeSpareCopy()).ok).toBe(false);
    expect((await actions.takeSpareCopy(ERASE)).ok).toBe(true);
  });

  test('a deleted child leaves it as soon as anything can be removed', async () => {
    failWhen(device.spare, () => true);
    await (await player.asParent()).deleteChild(CHILD_ID, 'Ava');
    await player.store.settle();
    failWhen(device.spare, (operation) => operation === 'save');
    await relaunch();
    await player.store.settle();
    expect(textIn(device.spare)).not.toMatch(/Ava|Teeth/);
  });
});

test('erasing without the PIN needs a backup of the data as it is', async () => {
  const actions = await relaunch();
  await actions.requestErase();
  clock.ms += 4 * DAY_MS;
  const erase = async () => (await actions.eraseAfterWait(ERASE)).message;
  expect(await erase()).toBe('Save a backup first');
  jest.spyOn(device.files, 'save').mockResolvedValueOnce(false);
  await actions.saveBackupAfterWait();
  expect(await erase()).toBe('Save a backup first');
  await actions.saveBackupAfterWait();
  await player.play({ do: 'finish' });
  actions.signOut();
  expect(await erase()).toBe('Save a backup first');
  await actions.saveBackupAfterWait();
  expect(await erase()).toBeUndefined();
});

test('Verify all on a nearly full storage is all or nothing, and suggests one child', async () => {
  const large = await generateFamily({
    children: 3,
    tasks: 4,
    days: 200,
    unreviewed: 200,
    today: '2027-04-01',
  });
  large.device.capacity = large.device.bytesUsed * 1.5;
  const store = await launchAsParent(large.device, clock);
  const ids = large.family.children.map(({ id }) => id);
  expect((await store.actions.apply(ids, { kind: 'verifyAll' })).message).toMatch(
    /^Couldn't save[^]*one child at a time/,
  );
  expect(familyOf(await launch(large.device.copy(), clock))).toEqual(unpacked(large.family));
  for (const id of ids) {
    expect((await store.actions.apply([id], { kind: 'verifyAll' })).ok).toBe(true);
  }
});

test("a backup's name has the local date and time, and the work is shown meanwhile", async () => {
  clock.set('2027-04-01T21:30:05');
  const save = jest.spyOn(device.files, 'save');
  const shown = [];
  clock.letScreenDraw = async () => void shown.push(current().fileWork);
  const actions = await player.asParent();
  for (const act of [actions.saveBackup, actions.openBackup, actions.restoreBackup]) {
    await act(ERASE);
  }
  expect(save.mock.calls[0][0]).toBe('habit-tracker-2027-04-01-213005.json');
  expect([...shown, current().fileWork]).toEqual(['saving', 'opening', 'restoring', null]);
});

test('a backup is due after two weeks, a month after the last, and a month after it is put off', async () => {
  player = await playerAfter([...addAva(), ...finishOn(1)]);
  async function isDueOn(date) {
    await player.play({ do: 'look', at: `${date}T12:00` });
    return isBackupDue(player.family, current().now);
  }
  expect([await isDueOn(march(14)), await isDueOn(march(15))]).toEqual([false, true]);
  await player.play({ do: 'saveBackup' });
  expect([await isDueOn('2027-04-15'), await isDueOn('2027-04-16')]).toEqual([false, true]);
  await (await player.asParent()).putOffBackup();
  expect([await isDueOn('2027-05-16'), await isDueOn('2027-05-18')]).toEqual([false, true]);
});

test('pages with no root outlive a set-up past an unread spare, and go back with its family', async () => {
  await player.play(finishAt('2027-04-02'));
  device.values.set(ROOT_KEY, '{');
  await (await goPastSpare()).finishOnboarding(...ZED);
  const actions = await relaunch();
  await player.store.settle();
  await actions.signInParent('9999');
  await actions.eraseAll(ERASE_ZED);
  await actions.takeSpareCopy();
  await relaunch();
  expect(player.look()).toMatchObject({ streak: 4, coins: 20 });
});

test('so do those that a backup, restored meanwhile, had too', async () => {
  for (const step of [finishAt('2027-04-02'), { do: 'saveBackup' }]) await player.play(step);
  device.values.delete(ROOT_KEY);
  const actions = await goPastSpare();
  await actions.openBackup();
  await actions.restoreBackup(restoreDraftFor([{ id: CHILD_ID }]));
  await (await player.asParent()).eraseAll(ERASE);
  await actions.takeSpareCopy();
  expect(player.look()).toMatchObject({ streak: 4, coins: 20 });
});

test('an offer made under a wrong date is made again', async () => {
  const before = player.look();
  device.values.clear();
  const actions = await relaunch('2001-01-01T07:00');
  clock.set('2027-04-01T20:00');
  await actions.takeSpareCopy();
  expect(player.look()).toEqual(before);
});

test('a rejection that outlived the root is not excused', async () => {
  for (const step of [
    finishAt('2027-04-02'),
    finishAt('2027-04-03'),
    { do: 'reject', date: '2027-04-02' },
  ]) {
    await player.play(step);
  }
  device.values.delete(ROOT_KEY);
  await (await relaunch()).takeSpareCopy();
  expect(player.look().week).toBe('MMCCCXC');
});

const SECOND = { from: '2027-04-02', to: '2027-04-02', date: '2027-04-02' };
test.each([
  ['sent back and done again', [finishAt(SECOND.date)], ['undo', 'sendBack', 'finish']],
  [
    'done on a day off',
    [{ do: 'dayOff', ...SECOND }, finishAt(SECOND.date), finishAt('2027-04-03')],
    ['cancelDayOff', 'credit'],
  ],
  [
    'counted, with its coins spent',
    [
      { do: 'credit', ...SECOND, at: '2027-04-03T07:00' },
      { do: 'adjust', amount: -5 },
    ],
    ['cancelDayOff', 'credit'],
  ],
])('a day of a lost page that is %s does not pay twice', async (_name, before, after) => {
  for (const step of before) await player.play(step);
  const { coins } = player.look();
  device.values.delete(keyOfMonth(device, '2027-04'));
  await (await relaunch()).takeSpareCopy();
  for (const name of after) await player.play({ do: name, ...SECOND, task: 'Bed' });
  expect(isDone(findRecord(player.child, SECOND.date).state)).toBe(true);
  expect(player.look().coins).toBe(coins);
});

test('a today whose page is lost waits for a visit', async () => {
  for (const step of [finishAt(SECOND.date), { do: 'sendBack', task: 'Bed' }]) {
    await player.play(step);
  }
  device.values.delete(keyOfMonth(device, '2027-04'));
  await (await relaunch()).takeSpareCopy();
  await relaunch('2027-04-03T07:00');
  expect(player.look().streak).toBe(3);
});

test('with a lost page, a spare that fails once leaves only Retry', async () => {
  await (await relaunch()).requestErase();
  device.values.delete(keyOfMonth(device, '2027-03'));
  jest.spyOn(device.spare.storage, 'keys').mockRejectedValueOnce(new Error('Busy'));
  const actions = await relaunch('2027-04-05T19:00');
  for (const act of [
    actions.continueWithoutLostPages,
    actions.openBackup,
    actions.saveBackupAfterWait,
  ]) {
    expect((await act(ERASE)).message).toBe('Tap Retry first');
  }
  await actions.load();
  expect(current().rescue.lacking).toEqual([]);
});

test('a spare that has lost its root still gives a lost page', async () => {
  const before = unpacked(player.family);
  device.values.delete(keyOfMonth(device, '2027-03'));
  device.spare.values.delete(ROOT_KEY);
  await (await relaunch()).takeSpareCopy();
  expect(unpacked(player.family)).toEqual(before);
});

describe('with a spare that is behind', () => {
  async function lose(key) {
    device.values.delete(key);
    await (await relaunch()).takeSpareCopy();
  }

  test('a day counted on the lost page does not end the streak again', async () => {
    await player.play(finishAt('2027-04-03'));
    await player.store.settle();
    await player.play({ do: 'credit', ...SECOND });
    await lose(keyOfMonth(device, '2027-04'));
    expect(player.look()).toEqual({ streak: 4, best: 5, coins: 25, week: 'MMCCCOC' });
  });

  test('days that nobody has verified since go on waiting', async () => {
    for (const step of [{ do: 'set', requireVerification: true }, finishAt(SECOND.date)])
      await player.play(step);
    await player.store.settle();
    await player.play(finishAt('2027-04-03'));
    await lose(keyOfMonth(device, '2027-04'));
    expect(player.child).toMatchObject({ coinBalance: 20, coinsWaiting: 5 });
    await player.apply({ kind: 'verifyAll' });
    expect(player.child).toMatchObject({ coinBalance: 25, coinsWaiting: 0 });
  });

  test('days lived after a restore outlive the root, though their ledger is shorter', async () => {
    for (const amount of [1, 2, 3]) await player.play({ do: 'adjust', amount });
    await player.store.settle();
    await player.store.actions.openBackup();
    await player.store.actions.restoreBackup(ERASE);
    await player.play(finishAt(SECOND.date));
    await lose(ROOT_KEY);
    expect(player.look()).toMatchObject({ streak: 4, coins: 20 });
  });

  test('a damaged month that it never had is named', async () => {
    await player.play(finishAt('2027-05-01'));
    device.values.set(keyOfMonth(device, '2027-05'), '{');
    device.values.delete(ROOT_KEY);
    await relaunch();
    expect(current().rescue.lacking).toEqual([
      { childId: CHILD_ID, month: '2027-05', harm: 'damaged' },
    ]);
  });

  test('a date from a clock that was ahead still leaves the days since excused', async () => {
    await relaunch('2028-04-01T19:00');
    await player.store.settle();
    device.values.clear();
    await (await relaunch('2027-04-05T07:00')).takeSpareCopy();
    expect(player.look()).toMatchObject({ streak: 3, week: 'CCCOOOP' });
  });
});
