import { ROOT_KEY } from '@/store/format/keys';
import { FULL_ERROR } from '@/store/saving';
import { generateFamily } from '@tools/fakes/generateFamily';
import { launch } from '@tools/fakes/launch';
import format1 from '../fixtures/format-1.json';
import { march, unpacked } from '../histories';
import {
  BROWSER_BYTES,
  clockAt,
  deviceHolding,
  ERASE,
  expectSame,
  failWhen,
  familyOf,
  faultOf,
  faultRuns,
  launchAsParent,
  pageKeys,
  stateOf,
  textIn,
} from './devices';
import { inFormat1 } from './format1Device';
import { FORMAT_1_FAMILY } from './format1Fixture';

const TODAY = march(25);
const clock = clockAt(`${TODAY}T07:00`);
const fixtureClock = clockAt('2027-04-02T08:00');
const countOutdated = ({ values }) =>
  [...values.values()].filter((text) => text.startsWith('{"format":1')).length;

async function generated(shape) {
  const { device, family } = inFormat1((await generateFamily({ ...shape, today: TODAY })).family);
  return { device, family, expected: unpacked(family) };
}

async function tickFirstTask({ actions }, child) {
  await actions.signInChild(child.id, '1111');
  return actions.toggleTask(child.tasks[0].id, TODAY);
}

test.each([
  ['the fixture', () => ({ device: deviceHolding(format1), expected: FORMAT_1_FAMILY })],
  ['replaced tasks', () => generated({ children: 2, tasks: 3, days: 70, replacedWeekly: 1 })],
])('upgrading %s loses nothing when a call fails or the app stops dead', async (_name, make) => {
  const { device, expected } = await make();
  const { clean, stops, failures } = await faultRuns(
    device,
    () => {},
    (_store, copy) => launch(copy, clock),
  );
  expect(stops.some((stop) => countOutdated(stop) === 1)).toBe(true);
  for (const { outcome: store } of failures.filter(({ outcome }) => !faultOf(outcome))) {
    expect(familyOf(store)).toEqual(expected);
  }
  for (const left of [...stops, ...failures.map((run) => run.device)]) {
    expect(familyOf(await launch(left, clock))).toEqual(expected);
    expect(left.values).toEqual(clean.device.values);
  }
});

test('tasks renamed or deleted while the upgrade cannot finish keep their past', async () => {
  const { device, family } = await generated({ children: 1, tasks: 3, days: 70 });
  const outdated = pageKeys(device);
  failWhen(device, (operation, key) => operation === 'save' && outdated.includes(key));
  const store = await launchAsParent(device, clock);
  const [{ id, tasks }] = family.children;
  await store.actions.apply([id], { kind: 'saveTasks', tasks: [{ ...tasks[0], title: 'Walk' }] });
  await store.actions.apply([id], { kind: 'deleteTask', taskId: tasks[1].id });
  expect(familyOf(store).children[0].tasks.map(({ title }) => title)).toEqual([
    'Walk',
    tasks[2].title,
  ]);
  expect(countOutdated(device)).toBe(outdated.length);

  const mended = device.copy();
  expect(stateOf(await launch(mended, clock))).toEqual(stateOf(store));
  expect(stateOf(await launch(mended, clock))).toEqual(stateOf(store));
  expect(countOutdated(mended)).toBe(0);
});

test('a wait started while a page cannot be read does not fix the waiting coins', async () => {
  const device = deviceHolding(format1);
  const root = JSON.parse(device.values.get(ROOT_KEY));
  root.family.household.eraseRequestedAt = null;
  const [[key, text]] = Object.entries(root.owed);
  device.values.set(key, text).set(ROOT_KEY, JSON.stringify({ ...root, owed: {} }));
  failWhen(device, (_operation, called) => called === key);
  expect((await (await launch(device, fixtureClock)).actions.requestErase()).ok).toBe(true);
  const { children } = familyOf(await launch(device.copy(), fixtureClock));
  expect(children).toEqual(FORMAT_1_FAMILY.children);
});

test('a damaged format 1 page is named, and the rest is upgraded without it', async () => {
  const device = deviceHolding(format1);
  const key = 'habits/history/child/2027-03';
  device.values.set(key, format1.values[key].replace('vxoe', 'vvoe'));
  const store = await launch(device, fixtureClock);
  expect(faultOf(store).lost).toEqual([{ childId: 'child', month: '2027-03', harm: 'damaged' }]);
  await store.actions.continueWithoutLostPages(ERASE);
  const [ava] = familyOf(await launch(device, fixtureClock)).children;
  expect(ava).toMatchObject({ coinBalance: 15, coinsWaiting: 14, bestFloor: 5 });
  expect(ava.history.at(-1).days).toEqual(FORMAT_1_FAMILY.children[0].history[1].days);
});

test('eight children, 12 tasks and seven years upgrade within 5 MB', async () => {
  const { device, expected } = await generated({ children: 8, tasks: 12, days: 7 * 365 + 2 });
  device.capacity = BROWSER_BYTES;
  await launch(device, clock);
  expect(countOutdated(device)).toBe(0);
  expectSame(familyOf(await launch(device, clock)), expected);
});

describe('with no room to finish the upgrade', () => {
  const shape = { children: 20, tasks: 99, days: 60, titleOf: () => '字'.repeat(20) };
  let large;
  beforeAll(async () => {
    large = await generated(shape);
  });

  test("it leaves room for the day's ticks", async () => {
    const device = large.device.copy();
    device.capacity = device.bytesUsed + 300_000;
    const store = await launch(device, clock);
    expect(countOutdated(device)).toBeGreaterThan(0);
    expect((await tickFirstTask(store, large.family.children[0])).ok).toBe(true);
    expectSame(stateOf(await launch(device, clock)), stateOf(store));
  });

  test('the cause is named, and deleting a child frees room at once', async () => {
    const device = large.device.copy();
    device.capacity = device.bytesUsed;
    const store = await launch(device, clock);
    const [ava, ben] = large.family.children;
    expectSame(familyOf(store), large.expected);
    expect((await tickFirstTask(store, ava)).message).toBe(FULL_ERROR);

    await store.actions.signInParent('1234');
    expect((await store.actions.deleteChild(ben.id, ben.name)).ok).toBe(true);
    const left = textIn(device);
    expect([ben, ...ben.tasks].filter(({ id }) => left.includes(id))).toEqual([]);
    expect((await tickFirstTask(store, ava)).ok).toBe(true);
    expectSame(stateOf(await launch(device, clock)), stateOf(store));
  });
});
