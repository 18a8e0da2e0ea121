import { pageKey, ROOT_KEY } from '@/store/format/stored';
import { SAVE_ERROR } from '@/store/state';
import { SetClock } from '@tools/fakes/clock';
import { nodeCrypto } from '@tools/fakes/crypto';
import { generateFamily } from '@tools/fakes/generateFamily';
import { launch } from '@tools/fakes/launch';
import { MemoryDevice } from '@tools/fakes/storage';
import { waitingDays } from '@/rules/review';
import { CHILD, CHILD_ID } from '@tools/replay/player';
import { addAva, DAILY, finishOn, march, playerAfter, unpacked, ZONE } from '../histories';

const TODAY = '2027-04-02';
const TASK = { title: 'Read', icon: '📖', slot: 'evening', weekdays: DAILY, order: [] };
const OLD_DAY = { childId: CHILD_ID, date: march(2) };
const NEW_PIN = { pin: '4321', repeatedPin: '4321' };
const ERASE = { currentPin: '1234', word: 'ERASE' };

const HISTORY = [
  ...addAva(),
  ...finishOn(1),
  { do: 'set', requireVerification: true },
  ...finishOn(2),
  { do: 'set', requireVerification: false },
  { at: `${TODAY}T07:00`, do: 'look' },
];
const OPENED = [{ do: 'open' }];
const HALF_DONE = [{ do: 'toggle', task: 'Teeth' }];

const asChild = (actions) => actions.signInChild(CHILD_ID, '1111');
const asParent = (actions) => actions.signInParent('1234');
const asNobody = () => {};
const bed = (player) => ({ childId: CHILD_ID, taskId: player.taskIdOf('Bed') });

const requested = (days) => async (player) => {
  player.store.actions.signOut();
  await player.store.actions.requestErase();
  player.clock.ms += days * 86_400_000;
};

// name: [steps or a function that prepares, who signs in, the action]
const WRITES = {
  onboarding: [
    (player) => player.device.values.clear(),
    asNobody,
    (a) => a.finishOnboarding(NEW_PIN, CHILD, true),
  ],
  'opening a new month': [[], asChild, (a) => a.openToday()],
  'a tick': [OPENED, asChild, (a, p) => a.toggleTask(p.taskIdOf('Bed'), TODAY)],
  'an untick': [HALF_DONE, asChild, (a, p) => a.toggleTask(p.taskIdOf('Teeth'), TODAY)],
  'the last tick': [HALF_DONE, asChild, (a, p) => a.toggleTask(p.taskIdOf('Bed'), TODAY)],
  'seeing the celebration': [[{ do: 'finish' }], asChild, (a) => a.markCelebrated(TODAY)],
  'adding a child': [[], asParent, (a) => a.saveChild('ben', { ...CHILD, pin: '2222' })],
  'editing a child': [[], asParent, (a) => a.saveChild(CHILD_ID, { ...CHILD, name: 'Eva' })],
  'deleting a child': [OPENED, asParent, (a) => a.deleteChild(CHILD_ID, 'Ava')],
  'saving a task': [HALF_DONE, asParent, (a, p) => a.saveTask(bed(p), TASK)],
  'a deletion that finishes today': [HALF_DONE, asParent, (a, p) => a.deleteTask(bed(p))],
  'verifying a paid day': [[], asParent, (a) => a.verifyDay({ ...OLD_DAY, date: march(1) })],
  'verifying an unpaid day': [[], asParent, (a) => a.verifyDay(OLD_DAY)],
  'verifying all': [[{ do: 'finish' }], asParent, (a) => a.verifyAll()],
  rejecting: [[], asParent, (a) => a.rejectDay({ ...OLD_DAY, date: march(1) }, { note: 'No' })],
  'adjusting coins': [
    [],
    asParent,
    (a) => a.adjustCoins(CHILD_ID, { direction: 'deduct', amount: '2', reason: 'Sweets' }),
  ],
  'a setting': [[], asParent, (a) => a.setSwitch('verseEnabled', true)],
  'changing the PIN': [[], asParent, (a) => a.changeParentPin({ ...ERASE, ...NEW_PIN })],
  erasing: [OPENED, asParent, (a) => a.eraseAll(ERASE)],
  'starting the erase wait': [[], asNobody, (a) => a.requestErase()],
  'cancelling the erase wait': [requested(1), asNobody, asParent],
  'erasing after the wait': [requested(4), asNobody, (a) => a.eraseAfterWait(ERASE)],
  'going on without a damaged page': [
    (player) => player.device.values.set(pageKey(CHILD_ID, '2027-03'), '{'),
    asNobody,
    (a) => a.continueWithoutLostPages(ERASE),
  ],
  'erasing damaged data': [
    (player) => player.device.values.set(ROOT_KEY, '{'),
    asNobody,
    (a) => a.eraseBrokenData(ERASE),
  ],
};

function stateOf(store) {
  const { family, fault } = store.state.getState();
  return { family: unpacked(family), fault: fault?.cause };
}

/** Runs an action once for each storage call that it makes, and yields what each run left. */
async function faultRuns(device, clock, signIn, act) {
  async function attempt(intercept) {
    const copy = device.copy();
    const store = await launch(copy, clock);
    await signIn(store.actions);
    let calls = 0;
    copy.intercept = () => intercept(calls++, copy);
    // Onboarding makes ids, and every run must make the same ones.
    const ids = jest.spyOn(nodeCrypto, 'uuid').mockReturnValue('id');
    const outcome = await act(store.actions);
    ids.mockRestore();
    copy.intercept = () => {};
    return { outcome, store, device: copy };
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
  return { clean, stops: [...stops, clean.device], failures };
}

describe.each(Object.entries(WRITES))('%s', (_name, [prepare, signIn, act]) => {
  test('is all or nothing when a storage call fails or the app stops dead', async () => {
    const player = await playerAfter([...HISTORY, ...(Array.isArray(prepare) ? prepare : [])]);
    if (!Array.isArray(prepare)) await prepare(player);
    const relaunch = async (device) => stateOf(await launch(device, player.clock));
    const before = await relaunch(player.device.copy());
    const { clean, stops, failures } = await faultRuns(player.device, player.clock, signIn, (a) =>
      act(a, player),
    );
    const after = stateOf(clean.store);
    expect(clean.outcome.ok).toBe(true);
    expect(after).not.toEqual(before);

    for (const device of stops) {
      const found = await relaunch(device);
      expect([before, after]).toContainEqual(found);
      // The launch also finishes what was cut short, so nothing deleted stays behind.
      if (JSON.stringify(found) === JSON.stringify(after)) {
        expect(device.values).toEqual(clean.device.values);
        expect(device.salt).toBe(clean.device.salt);
      }
    }
    expect(failures.some(({ outcome }) => outcome.message === SAVE_ERROR)).toBe(true);
    for (const { outcome, store, device } of failures) {
      const expected = outcome.ok ? after : before;
      expect(stateOf(store)).toEqual(expected);
      expect(await relaunch(device)).toEqual(expected);
    }
  });
});

test('Verify all commits in parts, and each day is whole wherever it stops', async () => {
  const player = await playerAfter([
    ...addAva(['Teeth']),
    { do: 'set', requireVerification: true },
  ]);
  for (let month = 1; month <= 12; month++) {
    await player.play({ at: `2028-${String(month).padStart(2, '0')}-05T19:00`, do: 'finish' });
  }
  const runs = await faultRuns(player.device, player.clock, asParent, (a) => a.verifyAll());
  const counts = new Set();
  for (const device of [...runs.stops, ...runs.failures.map((run) => run.device)]) {
    const { family, now } = (await launch(device, player.clock)).state.getState();
    const waiting = waitingDays(family, now.today).length;
    expect(family.children[0].coinBalance).toBe(5 * (12 - waiting));
    counts.add(waiting);
  }
  expect(counts).toEqual(new Set([12, 4, 0]));
});

test('a save that lands although it reports failure is undone', async () => {
  const player = await playerAfter([...HISTORY, ...HALF_DONE]);
  const before = unpacked(player.family);
  const { save } = player.device.storage;
  jest.spyOn(player.device.storage, 'save').mockImplementationOnce(async (key, value) => {
    await save(key, value);
    throw new Error('No answer');
  });
  await player.store.actions.toggleTask(player.taskIdOf('Bed'), TODAY);
  await player.play({ do: 'relaunch' });
  expect(unpacked(player.family)).toEqual(before);
});

test('a page that is still owed does not undo a later tick', async () => {
  const player = await playerAfter(HISTORY);
  player.device.intercept = (operation, key) => {
    if (operation === 'save' && key.includes('history')) throw new Error('Storage failed');
  };
  await player.play({ do: 'open' });
  player.device.failSaves(false);
  await player.store.actions.toggleTask(player.taskIdOf('Bed'), TODAY);
  const ticked = unpacked(player.family);
  await player.play({ do: 'relaunch' });
  expect(unpacked(player.family)).toEqual(ticked);
});

test('a full disk gives the save error, loses nothing, and a parent can make room', async () => {
  // Late in the month, when a page has outgrown its padding.
  const today = march(25);
  const clock = new SetClock(ZONE);
  clock.set(`${today}T07:00`);
  const { device, family } = await generateFamily({
    children: 2,
    tasks: 8,
    days: 90,
    today: today,
  });
  const [ava, ben] = family.children;
  device.capacity = device.bytesUsed;
  const store = await launch(device, clock);
  await store.actions.signInChild(ava.id, '1111');
  const tick = () =>
    store.actions.toggleTask(family.tasks.findLast((t) => t.childId === ava.id).id, today);
  expect((await tick()).message).toBe(SAVE_ERROR);
  expect(stateOf(await launch(device.copy(), clock)).family).toEqual(unpacked(family));

  await asParent(store.actions);
  expect((await store.actions.deleteChild(ben.id, ben.name)).ok).toBe(true);
  expect([...device.values].join()).not.toContain(ben.id);
  await store.actions.signInChild(ava.id, '1111');
  expect((await tick()).ok).toBe(true);
});

test('onboarding stops if secure storage refuses, and stores nothing', async () => {
  const device = new MemoryDevice();
  const store = await launch(device, new SetClock(ZONE));
  jest.spyOn(device.secrets, 'save').mockRejectedValue(new Error('Refused'));
  expect((await store.actions.finishOnboarding(NEW_PIN, CHILD, true)).message).toBe(SAVE_ERROR);
  expect(device.values.size).toBe(0);
});
