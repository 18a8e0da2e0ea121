import { historyOf } from '@/rules/history';
import { liveTasks } from '@/rules/lookup';
import { asideKey, pageKey, ROOT_KEY } from '@/store/format/stored';
import { SAVE_ERROR } from '@/store/state';
import { SetClock } from '@tools/fakes/clock';
import { generateFamily } from '@tools/fakes/generateFamily';
import { launch } from '@tools/fakes/launch';
import { CHILD, CHILD_ID } from '@tools/replay/player';
import { addAva, finishOn, march, playerAfter, unpacked, ZONE } from '../histories';

const MARCH_KEY = pageKey(CHILD_ID, '2027-03');
const APRIL_KEY = pageKey(CHILD_ID, '2027-04');
const finishAt = (date) => ({ at: `${date}T19:00`, do: 'finish' });
const faultOf = (store) => store.state.getState().fault?.cause;

let player;
let values;
beforeEach(async () => {
  player = await playerAfter([...addAva(), ...finishOn(30, 31), finishAt('2027-04-01')]);
  values = player.device.values;
});

const rewrite = (key, change) => () => values.set(key, change(values.get(key)));
const newer = (text) => text.replace('"format":1', '"format":2');

describe('a value that cannot be opened', () => {
  test.each([
    ['a cut-off root', rewrite(ROOT_KEY, (text) => text.slice(0, 200)), 'damaged'],
    ['an empty root', rewrite(ROOT_KEY, () => ''), 'damaged'],
    ['a null root', rewrite(ROOT_KEY, () => 'null'), 'damaged'],
    ['a wrong type', rewrite(ROOT_KEY, (text) => text.replace(':15,', ':"15",')), 'damaged'],
    ['a missing root', () => values.delete(ROOT_KEY), 'missing'],
    ['a newer root', rewrite(ROOT_KEY, newer), 'newer'],
    ['a newer page', rewrite(MARCH_KEY, newer), 'newer'],
    ['a missing page', () => values.delete(MARCH_KEY), 'lostPages'],
    ['a cut-off page', rewrite(MARCH_KEY, (text) => text.slice(0, 99)), 'lostPages'],
    ['one changed digit', rewrite(MARCH_KEY, (text) => text.replace('[30,', '[20,')), 'lostPages'],
    ['one changed mark', rewrite(MARCH_KEY, (text) => text.replace('.cc', '.cx')), 'lostPages'],
    ["another month's page", rewrite(MARCH_KEY, () => values.get(APRIL_KEY)), 'lostPages'],
  ])('%s is named, is not a fresh install and is never overwritten', async (_name, harm, cause) => {
    harm();
    const writes = [];
    player.device.intercept = (operation) => {
      if (operation !== 'load' && operation !== 'keys') writes.push(operation);
    };
    const store = await launch(player.device, player.clock);
    await store.actions.finishOnboarding({ pin: '9999', repeatedPin: '9999' }, CHILD, false);
    await store.actions.load();
    expect(faultOf(store)).toBe(cause);
    expect(writes).toEqual([]);
  });

  test('Retry opens the data once storage answers', async () => {
    jest.spyOn(player.device.storage, 'load').mockRejectedValueOnce(new Error('Busy'));
    const store = await launch(player.device, player.clock);
    expect(faultOf(store)).toBe('unreadable');
    await store.actions.load();
    expect(unpacked(store.state.getState().family)).toEqual(unpacked(player.family));
  });

  test('null after a failed read is still a failed read', async () => {
    jest.spyOn(player.device.storage, 'load').mockRejectedValueOnce(new Error('Locked'));
    const store = await launch(player.device, player.clock);
    values.clear();
    await store.actions.load();
    expect(faultOf(store)).toBe('unreadable');
  });

  test('going on without a month needs the PIN, and keeps the coins and the run', async () => {
    await player.play(finishAt('2027-04-02'));
    values.set(APRIL_KEY, 'damaged');
    await player.play({ at: '2027-04-03T07:00', do: 'relaunch' });
    const { continueWithoutLostPages } = player.store.actions;
    expect((await continueWithoutLostPages({ currentPin: '1111' })).ok).toBe(false);
    await continueWithoutLostPages({ currentPin: '1234' });
    await player.play({ do: 'relaunch' });
    expect(player.look()).toEqual({ streak: 2, best: 4, coins: 20, week: 'MMCCRRP' });
    expect(historyOf(player.family, CHILD_ID)['2027-04'].entries()).toMatchObject([{ amount: 10 }]);
    expect(values.get(asideKey(CHILD_ID, '2027-04')).trim()).toBe('damaged');
    await player.play({ at: '2027-04-05T07:00', do: 'look' });
    expect(player.look().week.slice(-2)).toBe('MP');
  });
});

test('a lost secure copy of the salt locks nobody out, and is restored', async () => {
  const { salt } = player.device;
  player.device.salt = null;
  const store = await launch(player.device, player.clock);
  expect((await store.actions.signInParent('1234')).ok).toBe(true);
  expect(player.device.salt).toBe(salt);
});

test('a salt left by an earlier install does not skip onboarding', async () => {
  values.clear();
  const store = await launch(player.device, player.clock);
  expect(store.state.getState()).toMatchObject({ isLoaded: true, family: null, fault: null });
});

test('an ordinary launch writes nothing', async () => {
  const copy = player.device.copy();
  await launch(copy, player.clock);
  expect(copy.bytesWritten).toBe(0);
});

test('no value is short enough for iOS to keep in its shared file', () => {
  expect(Math.min(...[...values.values()].map((value) => value.length))).toBeGreaterThan(1024);
});

test('a value that Android could not read back is refused', async () => {
  const actions = await player.asParent();
  const draft = { direction: 'add', amount: '1', reason: '👨‍👩‍👧‍👦'.repeat(60) };
  let outcome;
  for (let n = 0; n < 700 && outcome?.ok !== false; n++) {
    outcome = await actions.adjustCoins(CHILD_ID, draft);
  }
  expect(outcome.message).toBe(SAVE_ERROR);
  expect(faultOf(await launch(player.device, player.clock))).toBeUndefined();
});

describe('eight children, 12 tasks, seven years', () => {
  const clock = new SetClock(ZONE);
  const shape = { children: 8, tasks: 12, today: march(20) };
  let large;
  beforeAll(async () => {
    clock.set(`${shape.today}T07:00`);
    large = await generateFamily({ ...shape, days: 7 * 365 + 2 });
  });

  test('fit within 5 MB and load whole', async () => {
    expect(large.device.bytesUsed).toBeLessThan(5_000_000);
    const { family } = (await launch(large.device.copy(), clock)).state.getState();
    expect(unpacked(family)).toEqual(unpacked(large.family));
  });

  test("a tick writes only that child's current month", async () => {
    const device = large.device.copy();
    const { actions } = await launch(device, clock);
    const { id } = large.family.children[0];
    await actions.signInChild(id, '1111');
    const calls = [];
    device.intercept = (...call) => void calls.push(call);
    await actions.toggleTask(liveTasks(large.family, id)[0].id, shape.today);
    expect(calls).toEqual([['save', pageKey(id, '2027-03')]]);
  });
});

test('the stated limits of 20 children with 100 tasks each fit and load', async () => {
  const titleOf = () => '字'.repeat(40);
  const shape = { children: 20, tasks: 100, days: 2, today: march(3), titleOf };
  const { device, family } = await generateFamily(shape);
  const loaded = (await launch(device, player.clock)).state.getState().family;
  expect(loaded.tasks).toEqual(family.tasks);
});
