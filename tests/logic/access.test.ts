import { PARENT } from '@/rules/pins';
import { CHILD, CHILD_ID } from '@tools/replay/player';
import { addAva, DAILY, finishOn, march, playerAfter } from '../histories';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

let player;
let actions;
const role = () => player.store.state.getState().session.role;
beforeEach(async () => {
  player = await playerAfter([...addAva(), ...finishOn(1)]);
  actions = player.store.actions;
  actions.signOut();
});

test.each(['child', 'nobody'])('the store refuses every parent action from %s', async (who) => {
  if (who === 'child') await player.asChild();
  const before = player.family;
  const task = { childId: CHILD_ID, taskId: player.taskIdOf('Bed') };
  const draft = { title: 'Play', icon: '⭐', slot: 'morning', weekdays: DAILY, order: [] };
  const day = { childId: CHILD_ID, date: march(1) };
  const outcomes = await Promise.all([
    actions.saveChild(CHILD_ID, { ...CHILD, coinsPerDay: '100' }),
    actions.deleteChild(CHILD_ID, 'Ava'),
    actions.saveTask(task, draft),
    actions.deleteTask(task),
    actions.verifyDay(day),
    actions.verifyAll(),
    actions.rejectDay(day, { note: '' }),
    actions.adjustCoins(CHILD_ID, { direction: 'add', amount: '99', reason: 'Me' }),
    actions.setSwitch('verseEnabled', true),
    actions.changeParentPin({ currentPin: '1234', pin: '9999', repeatedPin: '9999' }),
    actions.eraseAll({ currentPin: '1234', word: 'ERASE' }),
  ]);
  expect(new Set(outcomes.map(({ message }) => message))).toEqual(
    new Set(['Only a parent can do that']),
  );
  expect(player.family).toBe(before);
});

test('a healthy family cannot be replaced by onboarding or by the repair screen', async () => {
  const before = player.family;
  await actions.finishOnboarding({ pin: '9999', repeatedPin: '9999' }, CHILD, false);
  await actions.eraseBrokenData({ word: 'ERASE' });
  expect(player.family).toBe(before);
});

test('no PIN is in storage', () => {
  expect([...player.device.values.values()].join()).not.toMatch(/"(1234|1111)"/);
  expect(player.family.household.parentPinHash).toMatch(/^[0-9a-f]{64}$/);
});

describe('the lock', () => {
  async function guess(times, attempt = () => actions.signInParent('0000')) {
    for (let count = 0; count < times; count++) await attempt();
  }

  test('holds for 30 seconds after five wrong tries, for that PIN only', async () => {
    await guess(4);
    expect(actions.lockSecondsLeft(PARENT)).toBe(0);
    await guess(1);
    expect(actions.lockSecondsLeft(PARENT)).toBe(30);
    player.clock.ms += 29_999;
    expect((await actions.signInParent('1234')).message).toBe('Too many tries');
    expect((await actions.signInChild(CHILD_ID, '1111')).ok).toBe(true);
    player.clock.ms += 1;
    expect((await actions.signInParent('1234')).ok).toBe(true);
  });

  test('is shared by every prompt for the parent PIN', async () => {
    await player.asParent();
    await guess(2, () => actions.eraseAll({ currentPin: '0000', word: 'ERASE' }));
    await guess(2, () =>
      actions.changeParentPin({ currentPin: '0000', pin: '5555', repeatedPin: '5555' }),
    );
    await guess(1);
    expect(actions.lockSecondsLeft(PARENT)).toBe(30);
  });

  test('counts afresh after a right PIN', async () => {
    await guess(4);
    await player.asParent();
    await guess(4);
    expect(actions.lockSecondsLeft(PARENT)).toBe(0);
  });

  test('does not grow when the clock is set back', async () => {
    await guess(5);
    player.clock.ms -= DAY;
    expect((await actions.signInParent('1234')).ok).toBe(true);
  });
});

describe('the background', () => {
  test("ends a parent's access at once", async () => {
    await player.asParent();
    actions.enterBackground();
    expect(role()).toBe('nobody');
  });

  test('lets nobody in whose PIN was still being checked', async () => {
    const signingIn = actions.signInParent('1234');
    actions.enterBackground();
    await signingIn;
    expect(role()).toBe('nobody');
  });

  test.each([
    [15 * MINUTE - 1, 'child'],
    [15 * MINUTE, 'nobody'],
    [-MINUTE, 'nobody'],
  ])('for %i ms leaves %s signed in', async (ms, expected) => {
    await player.asChild();
    actions.enterBackground();
    player.clock.ms += ms;
    actions.enterForeground();
    expect(role()).toBe(expected);
  });
});

describe('a forgotten parent PIN', () => {
  const eraseAfter = async (ms) => {
    player.clock.ms += ms;
    await player.play({ do: 'relaunch' });
    expect(player.look().coins).toBe(5);
    return (await player.store.actions.eraseAfterWait({ word: 'ERASE' })).ok;
  };

  test('cannot erase without a wait', async () => {
    expect(await eraseAfter(4 * DAY)).toBe(false);
  });

  test.each([
    [3 * DAY - 1000, false],
    [3 * DAY, true],
    [7 * DAY - 1000, true],
    [7 * DAY, false],
  ])('%i ms after asking, erases: %s', async (ms, isErased) => {
    await actions.requestErase();
    expect(await eraseAfter(ms)).toBe(isErased);
    expect(player.device.values.size === 0).toBe(isErased);
    expect(player.device.salt === null).toBe(isErased);
  });

  test("is cancelled by the parent's PIN, and not by a child's", async () => {
    await actions.requestErase();
    await player.asChild();
    expect(player.family.household.eraseRequestedAt).not.toBeNull();
    await player.asParent();
    expect(await eraseAfter(4 * DAY)).toBe(false);
  });

  test('does not keep a parent out when the cancellation cannot be saved', async () => {
    await actions.requestErase();
    player.device.failSaves(true);
    await player.asParent();
    expect(role()).toBe('parent');
  });
});
