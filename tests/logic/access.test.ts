import { PARENT } from '@/rules/access/pins';
import { DECISIONS } from '@/rules/days/dayEvents';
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
  const id = player.taskIdOf('Bed');
  const range = { from: march(1), to: march(2) };
  const changes = [
    {
      kind: 'saveTasks',
      tasks: [{ id, title: 'Play', icon: '⭐', slot: 'morning', weekdays: DAILY }],
    },
    { kind: 'deleteTask', taskId: id },
    { kind: 'verifyAll' },
    { kind: 'giveDaysOff', range },
    { kind: 'cancelDaysOff', range },
    { kind: 'adjustCoins', draft: { direction: 'add', amount: '99', reason: 'Me' } },
    ...DECISIONS.map((type) => ({
      kind: 'decide',
      date: march(1),
      decision: { type, taskIds: [id] },
    })),
  ];
  const outcomes = await Promise.all([
    ...changes.map((change) => actions.apply([CHILD_ID], change)),
    actions.saveChild(CHILD_ID, { ...CHILD, coinsPerDay: '100' }),
    actions.deleteChild(CHILD_ID, 'Ava'),
    actions.setSwitch('verseEnabled', true),
    actions.changeParentPin({ currentPin: '1234', pin: '9999', repeatedPin: '9999' }),
    actions.eraseAll({ currentPin: '1234', word: 'ERASE' }),
    actions.saveBackup(),
    actions.openBackup(),
  ]);
  expect(new Set(outcomes.map(({ message }) => message))).toEqual(
    new Set(['Only a parent can do that']),
  );
  expect(player.family).toBe(before);
});

test.each(['parent', 'nobody'])("the store refuses a child's actions from %s", async (who) => {
  if (who === 'parent') await player.asParent();
  const outcomes = await Promise.all([
    actions.openToday(),
    actions.toggleTask(player.taskIdOf('Bed'), march(1)),
    actions.markCelebrated(march(1)),
    actions.dismissNews({}),
  ]);
  expect(outcomes.map(({ message }) => message)).toEqual(Array(4).fill('Enter your PIN first'));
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

  test.each([
    [3 * MINUTE - 1, 30],
    [3 * MINUTE, 0],
  ])('after four wrong tries and %i ms, a fifth locks for %i seconds', async (ms, seconds) => {
    await guess(4);
    player.clock.ms += ms;

    await guess(1);
    expect(actions.lockSecondsLeft(PARENT)).toBe(seconds);
  });

  test('does not grow when the clock is set back', async () => {
    await guess(5);
    player.clock.ms -= DAY;
    expect((await actions.signInParent('1234')).ok).toBe(true);
  });
});

describe.each([
  ['parent', 5 * MINUTE, () => player.asParent()],
  ['child', 15 * MINUTE, () => player.asChild()],
])('an idle %s', (who, limit, signIn) => {
  function roleAfter(ms) {
    player.clock.ms += ms;
    actions.lockIfIdle();
    return role();
  }

  test(`is signed out after ${limit / MINUTE} minutes, counted from signing in`, async () => {
    player.clock.ms += DAY;
    await signIn();
    expect([roleAfter(limit - 1), roleAfter(1)]).toEqual([who, 'nobody']);
  });

  test('gets the whole time again from a touch', async () => {
    await signIn();
    player.clock.ms += limit - 1;
    actions.noteTouch();
    expect([roleAfter(limit - 1), roleAfter(1)]).toEqual([who, 'nobody']);
  });

  test('stays through a small correction of the clock, but not when it is set back', async () => {
    await signIn();
    expect([roleAfter(-2000), roleAfter(-MINUTE)]).toEqual([who, 'nobody']);
  });
});

describe('the background', () => {
  test("ends a parent's access at once", async () => {
    await player.asParent();
    actions.enterBackground();
    expect(role()).toBe('nobody');
  });

  test('does not count as a touch when the screen turns off by itself', async () => {
    await player.asChild();
    player.clock.ms += 10 * MINUTE;
    actions.enterBackground();
    player.clock.ms += 5 * MINUTE;
    actions.enterForeground();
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
    await player.store.actions.saveBackupAfterWait();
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
    await player.store.settle();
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
