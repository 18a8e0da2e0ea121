import { findRecord } from '@/rules/days/history';
import { waitingCount } from '@/rules/days/review';
import { ROOT_KEY } from '@/store/format/keys';
import { FULL_ERROR, SAVE_ERROR } from '@/store/saving';
import { Writer } from '@/store/storage/Writer';
import { generateFamily } from '@tools/fakes/generateFamily';
import { launch, pinOfChild } from '@tools/fakes/launch';
import { MemoryDevice } from '@tools/fakes/storage';
import { CHILD_ID } from '@tools/replay/player';
import { addAva, finishOn, march, playerAfter, unpacked } from '../histories';
import {
  BROWSER_BYTES,
  clockAt,
  expectSame,
  familyOf,
  faultOf,
  finishAt,
  keyOfMonth,
  launchAsParent,
  stateOf,
  textIn,
  watchWrites,
} from './devices';

const TODAY = march(25);
const clock = clockAt(`${TODAY}T07:00`);

describe('a small family', () => {
  let player;
  beforeEach(async () => {
    player = await playerAfter([...addAva(), ...finishOn(30, 31), finishAt('2027-04-01')]);
  });

  test('a finished day keeps its tasks as they were when one is edited', async () => {
    const [teeth] = player.child.tasks;
    const edited = { ...teeth, title: 'Walk the dog', icon: '🐶', slot: 'evening' };
    await player.apply({ kind: 'saveTasks', tasks: [edited] });
    await player.play(finishAt('2027-04-02'));
    await player.play({ do: 'relaunch' });
    const taskOn = (date) => findRecord(player.child, date).tasks.find(({ id }) => id === teeth.id);
    expect(taskOn('2027-04-01')).toMatchObject({ title: 'Teeth', icon: '⭐', slot: 'morning' });
    expect(taskOn('2027-04-02')).toMatchObject({
      title: 'Walk the dog',
      icon: '🐶',
      slot: 'evening',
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
    const device = Object.assign(new MemoryDevice(), { salt: player.device.salt });
    const store = await launch(device, player.clock);
    expect(store.state.getState()).toMatchObject({ isLoaded: true, family: null, fault: null });
  });

  test('an ordinary launch writes nothing, to either copy', async () => {
    await player.store.settle();
    const writes = watchWrites(player.device);
    await (await launch(player.device, player.clock)).settle();
    expect(writes).toEqual([]);
  });

  test('no value is short enough for iOS to keep in its shared file', () => {
    const lengths = Array.from(player.device.values.values(), (value) => value.length);
    expect(Math.min(...lengths)).toBeGreaterThan(1024);
  });

  test('a value that Android could not read back is refused', async () => {
    const actions = await player.asParent();
    const draft = { direction: 'add', amount: '1', reason: '👨‍👩‍👧‍👦'.repeat(60) };
    let outcome;
    for (let n = 0; n < 700 && outcome?.ok !== false; n++) {
      outcome = await actions.apply([CHILD_ID], { kind: 'adjustCoins', draft });
    }
    expect(outcome.message).toBe(SAVE_ERROR);
    expect(faultOf(await launch(player.device, player.clock))).toBeNull();
  });

  test('a root that would not open again is never saved', async () => {
    const device = new MemoryDevice();
    const children = [{ ...player.child, history: {}, coinsWaiting: -5 }];
    await expect(
      new Writer(device.storage).commit({ ...player.family, children }),
    ).rejects.toThrow();
    expect(device.values.has(ROOT_KEY)).toBe(false);
  });
});

describe('eight children, 12 tasks, seven years', () => {
  const days = 7 * 365 + 2;
  let large;
  beforeAll(async () => {
    large = await generateFamily({ children: 8, tasks: 12, days, unreviewed: days, today: TODAY });
  });

  test('fit within 5 MB and load whole', async () => {
    expect(large.device.bytesUsed).toBeLessThan(BROWSER_BYTES);
    expectSame(familyOf(await launch(large.device.copy(), clock)), unpacked(large.family));
  });

  test("a tick writes only that child's current month", async () => {
    const device = large.device.copy();
    const { actions } = await launch(device, clock);
    const [{ id, tasks }] = large.family.children;
    await actions.signInChild(id, '1111');
    const calls = [];
    device.intercept = device.spare.intercept = (...call) => void calls.push(call);
    await actions.toggleTask(tasks[0].id, TODAY);
    expect(calls).toEqual([['save', keyOfMonth(device, '2027-03', id)]]);
  });

  test('are all verified in one commit', async () => {
    const device = Object.assign(large.device.copy(), { capacity: Infinity });
    const { actions } = await launchAsParent(device, clock);
    const writes = watchWrites(device);
    const ids = large.family.children.map(({ id }) => id);
    expect((await actions.apply(ids, { kind: 'verifyAll' })).ok).toBe(true);
    expect(writes.filter(([, key]) => key === ROOT_KEY)).toHaveLength(1);
    expect(waitingCount((await launch(device, clock)).state.getState().family.children)).toBe(0);
  });

  test('come back from the spare within 5 MB when the root is damaged', async () => {
    const device = Object.assign(large.device.copy(), { capacity: BROWSER_BYTES });
    await (await launch(device, clock)).settle();
    device.values.set(ROOT_KEY, '{');
    await (await launch(device, clock)).actions.takeSpareCopy();
    expectSame(familyOf(await launch(device, clock)), unpacked(large.family));
  });
});

test('20 children with 100 tasks fill the storage, and deleting one frees room at once', async () => {
  const titleOf = () => '字'.repeat(40);
  const { device, family } = await generateFamily({
    children: 20,
    tasks: 100,
    days: 0,
    today: '2027-02-28',
    titleOf,
  });
  device.capacity = device.bytesUsed + 25_000;
  const store = await launch(device, clock);
  expect(familyOf(store)).toEqual(unpacked(family));
  const open = async (index) => {
    await store.actions.signInChild(family.children[index].id, pinOfChild(index));
    return store.actions.openToday();
  };
  expect((await open(0)).ok).toBe(true);
  expect((await open(1)).message).toBe(FULL_ERROR);
  expect(stateOf(await launch(device.copy(), clock))).toEqual(stateOf(store));

  const last = family.children.at(-1);
  await store.actions.signInParent('1234');
  expect((await store.actions.deleteChild(last.id, last.name)).ok).toBe(true);
  expect(textIn(device)).not.toContain(last.id);
  expect((await open(1)).ok).toBe(true);
});
