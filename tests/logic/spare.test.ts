import { ROOT_KEY } from '@/store/format/keys';
import { launch } from '@tools/fakes/launch';
import { MemoryDevice } from '@tools/fakes/storage';
import { CHILD, CHILD_ID } from '@tools/replay/player';
import { addAva, finishOn, playerAfter, unpacked } from '../histories';
import {
  ERASE,
  failWhen,
  familyInSpare,
  familyOf,
  faultRuns,
  finishAt,
  keyOfMonth,
  launchAsParent,
  stateOf,
  textIn,
} from './devices';

const TODAY = '2027-04-02';
const FRESH = { family: null, fault: undefined };

const DATE_STAMP = 1;

let player;
let device;
let clock;
beforeEach(async () => {
  player = await playerAfter([
    ...addAva(),
    ...finishOn(30, 31),
    finishAt('2027-04-01'),
    { at: `${TODAY}T07:00`, do: 'toggle', task: 'Teeth' },
  ]);
  await player.store.settle();
  ({ device, clock } = player);
  clock.timers = [];
});

const spared = (from = device) => familyInSpare(from, clock);
const runTimers = () => Promise.all(clock.timers.splice(0).map(({ work }) => work()));

function spareRuns(act) {
  async function actAndSettle(store) {
    const outcome = await act(store.actions);
    await store.settle();
    return outcome;
  }
  const start = (copy) => launchAsParent(copy, clock);
  return faultRuns(device, start, actAndSettle, (copy) => copy.spare);
}

test("it is written within seconds, off the tap's path, once for a run of taps", async () => {
  const calls = [];
  device.spare.intercept = (operation) => void calls.push(operation);
  await player.play({ do: 'toggle', task: 'Teeth' });
  await player.play({ do: 'finish' });
  expect(calls).toEqual([]);
  expect(clock.timers).toHaveLength(1);
  expect(clock.timers[0].ms).toBeLessThan(5000);
  await runTimers();
  expect(calls.filter((operation) => operation === 'save')).toHaveLength(2);
  expect(await spared()).toEqual(unpacked(player.family));
});

test('it is written on going to the background, where timers stop', async () => {
  await player.play({ do: 'finish' });
  player.store.actions.enterBackground();
  await new Promise(setImmediate);
  expect(await spared()).toEqual(unpacked(player.family));
});

test.each([
  [
    'a tick',
    async (a) => {
      await a.signInChild(CHILD_ID, '1111');
      return a.toggleTask(player.taskIdOf('Teeth'), TODAY);
    },
  ],
  ['a change to two months', (a) => a.apply([CHILD_ID], { kind: 'verifyAll' })],
  ['deleting a child', (a) => a.deleteChild(CHILD_ID, 'Ava')],
])('%s stands when the spare fails or is cut, which stays whole and is mended', async (_n, act) => {
  const before = unpacked(player.family);
  const { clean, stops, failures } = await spareRuns(act);
  const after = familyOf(clean.store);
  expect(await spared(stops[0])).toEqual(before);

  for (const stop of stops) {
    expect([before, after]).toContainEqual(await spared(stop));
    await (await launch(stop, clock)).settle();
    expect(await spared(stop)).toEqual(after);
    expect(stop.spare.values.size).toBe(stop.values.size + DATE_STAMP);
  }
  for (const { outcome, store, device: copy } of failures) {
    expect(outcome.ok).toBe(true);
    expect(copy.values).toEqual(clean.device.values);
    clock.timers = [];
    await store.actions.refresh();
    await runTimers();
    expect(await spared(copy)).toEqual(after);
    expect(copy.spare.values.size).toBe(copy.values.size + DATE_STAMP);
  }
});

test('a first copy that fails or is cut is never offered in part', async () => {
  device.spare.values.clear();
  const whole = unpacked(player.family);
  const { stops, failures } = await spareRuns(() => {});
  for (const left of [...stops, ...failures.map((run) => run.device)]) {
    expect([null, whole]).toContainEqual(await spared(left));
    await (await launch(left, clock)).settle();
    expect(await spared(left)).toEqual(whole);
  }
});

test.each([
  ['is missing', ({ values }) => values.clear()],
  ['has a damaged root', ({ values }) => values.set(ROOT_KEY, '{')],
  ['has a damaged page', (spare) => spare.values.set(keyOfMonth(spare, '2027-03'), '{')],
  ['lacks a page', (spare) => spare.values.delete(keyOfMonth(spare, '2027-03'))],
])('one that %s is rebuilt after a launch', async (_name, harm) => {
  harm(device.spare);
  await launch(device, clock);
  await runTimers();
  expect(await spared()).toEqual(unpacked(player.family));
  expect(device.spare.values.size).toBe(device.values.size + DATE_STAMP);
});

test('one that is emptied while the app runs is rebuilt with no launch or change', async () => {
  device.spare.values.clear();
  await player.store.actions.refresh();
  await runTimers();
  expect(await spared()).toEqual(unpacked(player.family));
});

test('it brings back a database that was emptied while the app ran', async () => {
  device.values.clear();
  await player.play({ do: 'finish' });
  await player.store.settle();
  await (await launch(device, clock)).actions.takeSpareCopy();
  expect(stateOf(await launch(device, clock))).toEqual(stateOf(player.store));
});

test('one that never answers holds up no save, and a fresh install only for a while', async () => {
  const hang = () => new Promise(() => {});
  device.spare.intercept = hang;
  await player.store.actions.refresh();
  void runTimers();
  await player.play({ do: 'finish' });
  expect(player.look().coins).toBe(20);

  const fresh = new MemoryDevice();
  fresh.spare.intercept = hang;
  clock.timers = [];
  const launching = launch(fresh, clock);
  await new Promise(setImmediate);
  await runTimers();
  expect((await launching).state.getState()).toMatchObject({
    isLoaded: true,
    fault: { cause: 'spareUnread' },
  });
});

test("deleting a child removes the child's data from it", async () => {
  expect(textIn(device.spare)).toContain('Teeth');
  await (await player.asParent()).deleteChild(CHILD_ID, 'Ava');
  await runTimers();
  expect(textIn(device.spare)).not.toMatch(/Ava|Teeth|history/);
});

test('an erase empties it, and one that fails or is cut there never brings it back', async () => {
  const { clean, stops, failures } = await spareRuns((actions) => actions.eraseAll(ERASE));
  expect(clean.device.spare.values.size).toBe(0);
  expect(stops[0].spare.values.size).toBeGreaterThan(0);
  for (const left of [...stops, ...failures.map((run) => run.device)]) {
    const store = await launch(left, clock);
    expect(store.state.getState()).toMatchObject({ family: null, fault: null, rescue: null });
    await store.settle();
    expect([left.values.size, left.spare.values.size, left.salt]).toEqual([0, 0, null]);
  }
});

test('a family that starts while it cannot be erased replaces what is in it', async () => {
  failWhen(device.spare, () => true);
  await (await player.asParent()).eraseAll(ERASE);
  await player.store.settle();
  const store = await launch(device, clock);
  expect(stateOf(store)).toEqual(FRESH);
  const parent = { pin: '4321', repeatedPin: '4321' };
  await store.actions.finishOnboarding(parent, { ...CHILD, name: 'Ben' }, false);
  device.spare.intercept = () => {};
  await store.settle();
  expect((await spared()).children.map(({ name }) => name)).toEqual(['Ben']);
  expect(textIn(device.spare)).not.toMatch(/Ava|Teeth/);
});
