import { isDeepStrictEqual } from 'node:util';
import { ROOT_KEY } from '@/store/format/keys';
import { SAVE_ERROR } from '@/store/saving';
import { launch, restoreDraftFor } from '@tools/fakes/launch';
import { MemoryDevice } from '@tools/fakes/storage';
import { CHILD, CHILD_ID } from '@tools/replay/player';
import { addAva, DAILY, finishOn, march, playerAfter, unpacked } from '../histories';
import {
  asNewer,
  clockAt,
  DAY_MS,
  ERASE,
  failWhen,
  familyInSpare,
  faultOf,
  faultRuns,
  finishAt,
  keyOfMonth,
  rewrite,
  stateOf,
} from './devices';

const TODAY = '2027-04-02';
const TASK = { title: 'Read', icon: '📖', slot: 'evening', weekdays: DAILY };
const NEW_PIN = { pin: '4321', repeatedPin: '4321' };
const BEN = { ...CHILD, name: 'Ben', pin: '2222' };
const BREAK = { from: march(3), to: march(9) };

const HISTORY = [
  ...addAva(),
  ...finishOn(1),
  { do: 'set', requireVerification: true },
  ...finishOn(2),
  { do: 'set', requireVerification: false },
  { at: `${TODAY}T07:00`, do: 'look' },
];
const OPENED = { do: 'open' };
const HALF_DONE = { do: 'toggle', task: 'Teeth' };
const DONE = { do: 'finish' };
const GIFT = { do: 'adjust', amount: 3 };
const KITE = { kind: 'setGoal', draft: { title: 'Kite', icon: '🪁', price: '4' } };
const ON_BREAK = { do: 'dayOff', ...BREAK };

const asChild = (actions) => actions.signInChild(CHILD_ID, '1111');
const asParent = (actions) => actions.signInParent('1234');
const asNobody = () => {};
const withBackup = (actions) => actions.saveBackupAfterWait();
const withFile = (signIn) => async (actions) => {
  await signIn(actions);
  await actions.openBackup();
};

const apply =
  (change, childIds = [CHILD_ID]) =>
  (actions) =>
    actions.apply(childIds, change);
const decide = (date, type, more) => apply({ kind: 'decide', date, decision: { type, ...more } });
const tick = (title) => (actions, player) => actions.toggleTask(player.taskIdOf(title), TODAY);
const ofBed = (act) => (actions, player) => act(player.taskIdOf('Bed'))(actions);
const restore = (actions) => actions.restoreBackup(restoreDraftFor([{ id: CHILD_ID }]));
const takeSpare = (actions) => actions.takeSpareCopy();

const addBen = async (player) => (await player.asParent()).saveChild('ben', BEN);
const backUp = async (player) => (await player.asParent()).saveBackup();
const catchUp = ({ store }) => store.settle();
const loseDatabase = ({ device }) => device.values.clear();
const loseSpare = ({ device }) => device.spare.values.clear();
const damageRoot = ({ device }) => device.values.set(ROOT_KEY, '{');
const damageMarch = ({ device }) => device.values.set(keyOfMonth(device, '2027-03'), '{');
const requested = (days) => async (player) => {
  player.store.actions.signOut();
  await player.store.actions.requestErase();
  player.clock.ms += days * DAY_MS;
};
const SINCE_BACKUP = [OPENED, backUp, DONE, { do: 'verify', date: march(2) }, addBen];

// name: [replay steps and functions that prepare, who signs in, the action]
const WRITES = {
  onboarding: [[loseDatabase], asNobody, (a) => a.finishOnboarding(NEW_PIN, CHILD, true)],
  'opening a new month': [[], asChild, (a) => a.openToday()],
  'a tick': [[OPENED], asChild, tick('Bed')],
  'an untick': [[HALF_DONE], asChild, tick('Teeth')],
  'the last tick': [[HALF_DONE], asChild, tick('Bed')],
  'seeing the celebration': [[DONE], asChild, (a) => a.markCelebrated(TODAY)],
  'reading news': [[GIFT], asChild, (a, { child }) => a.dismissNews(child.news[0])],
  'adding a child': [[], asParent, (a) => a.saveChild('ben', BEN)],
  'editing a child': [[], asParent, (a) => a.saveChild(CHILD_ID, { ...CHILD, name: 'Eva' })],
  'deleting a child': [[OPENED], asParent, (a) => a.deleteChild(CHILD_ID, 'Ava')],
  'editing a task': [
    [HALF_DONE],
    asParent,
    ofBed((id) => apply({ kind: 'saveTasks', tasks: [{ ...TASK, id }] })),
  ],
  'adding several tasks': [
    [HALF_DONE],
    asParent,
    apply({ kind: 'saveTasks', tasks: ['one', 'two'].map((id) => ({ ...TASK, id, title: id })) }),
  ],
  'a deletion that finishes today': [
    [HALF_DONE],
    asParent,
    ofBed((taskId) => apply({ kind: 'deleteTask', taskId })),
  ],
  'verifying a paid day': [[], asParent, decide(march(1), 'verify')],
  'verifying an unpaid day': [[], asParent, decide(march(2), 'verify')],
  'verifying all': [[DONE, addBen], asParent, apply({ kind: 'verifyAll' }, [CHILD_ID, 'ben'])],
  rejecting: [[], asParent, decide(march(1), 'reject', { note: 'No' })],
  'sending back': [[DONE], asParent, ofBed((id) => decide(TODAY, 'sendBack', { taskIds: [id] }))],
  counting: [[], asParent, decide(march(3), 'count')],
  'undoing a verification': [
    [{ do: 'verify', date: march(2) }],
    asParent,
    decide(march(2), 'undo'),
  ],
  'undoing a rejection': [[{ do: 'reject', date: march(1) }], asParent, decide(march(1), 'undo')],
  'undoing a count': [[{ do: 'credit', date: march(3) }], asParent, decide(march(3), 'undo')],
  'a day off': [[], asParent, decide(march(3), 'dayOff')],
  'cancelling a day off': [[ON_BREAK], asParent, decide(march(4), 'cancelDayOff')],
  'days off for two children': [
    [addBen],
    asParent,
    apply({ kind: 'giveBreak', plan: { from: TODAY, to: '2027-04-09' } }, [CHILD_ID, 'ben']),
  ],
  'cancelling days off': [[ON_BREAK], asParent, apply({ kind: 'cancelBreaks', range: BREAK })],
  'adjusting coins': [
    [],
    asParent,
    apply({ kind: 'adjustCoins', draft: { direction: 'deduct', amount: '2', reason: 'Sweets' } }),
  ],
  'mending a gap': [
    [],
    asParent,
    apply({ kind: 'mendGap', dates: [march(31), '2027-04-01'], mend: 'count' }),
  ],
  'clearing days ahead': [
    [finishAt('2027-05-09'), { at: `${TODAY}T08:00`, do: 'look' }],
    asParent,
    apply({ kind: 'clearDaysAhead' }),
  ],
  'a task off that finishes today': [
    [HALF_DONE],
    asParent,
    ofBed((id) => apply({ kind: 'giveBreak', plan: { from: TODAY, to: TODAY, taskIds: [id] } })),
  ],
  'setting a goal': [[], asParent, apply(KITE)],
  'buying a goal': [
    [(player) => player.apply(KITE)],
    asParent,
    apply({ kind: 'adjustCoins', draft: { direction: 'spend', amount: '4', reason: 'Kite' } }),
  ],
  'undoing an adjustment': [[GIFT], asParent, apply({ kind: 'undoAdjustment' })],
  'putting off a backup': [[], asParent, (a) => a.putOffBackup()],
  'a setting': [[], asParent, (a) => a.setSwitch('verseEnabled', true)],
  'changing the PIN': [[], asParent, (a) => a.changeParentPin({ ...ERASE, ...NEW_PIN })],
  erasing: [[OPENED, catchUp], asParent, (a) => a.eraseAll(ERASE)],
  'starting the erase wait': [[], asNobody, (a) => a.requestErase()],
  'cancelling the erase wait': [[requested(1)], asNobody, asParent],
  'erasing after the wait': [
    [requested(4), ({ store }) => withBackup(store.actions), catchUp],
    withBackup,
    (a) => a.eraseAfterWait(ERASE),
  ],
  'erasing damaged data': [[damageRoot], asNobody, (a) => a.eraseBrokenData(ERASE)],
  'erasing with a lost page': [
    [requested(4), damageMarch],
    withBackup,
    (a) => a.eraseAfterWait(ERASE),
  ],
  'going on without a page': [[damageMarch], asNobody, (a) => a.continueWithoutLostPages(ERASE)],
  'restoring on an empty device': [
    [DONE, backUp, loseDatabase, loseSpare],
    withFile(asNobody),
    restore,
  ],
  'restoring over a family': [SINCE_BACKUP, withFile(asParent), restore],
  'restoring over damaged data': [[...SINCE_BACKUP, damageRoot], withFile(asNobody), restore],
  'restoring over a lost page': [[...SINCE_BACKUP, damageMarch], withFile(asNobody), restore],
  'taking the spare for a lost database': [[DONE, catchUp, loseDatabase], asNobody, takeSpare],
  'taking the spare for a damaged root': [[DONE, catchUp, damageRoot], asNobody, takeSpare],
  'taking the spare for a damaged page': [[DONE, catchUp, damageMarch], asNobody, takeSpare],
};

async function playerWith(preparations) {
  const player = await playerAfter(HISTORY);
  for (const step of preparations) await (step.do ? player.play(step) : step(player));
  return player;
}

function runsOf({ device, clock }, signIn, act) {
  async function start(copy) {
    const store = await launch(copy, clock);
    await signIn(store.actions);
    return store;
  }
  return faultRuns(device, start, async (store) => {
    const outcome = await act(store.actions);
    await store.settle();
    return outcome;
  });
}

async function relaunch(device, clock) {
  const store = await launch(device, clock);
  await store.settle();
  return stateOf(store);
}

test.each(Object.entries(WRITES))(
  '%s is all or nothing when a storage call fails or the app stops dead',
  async (_name, [preparations, signIn, act]) => {
    const player = await playerWith(preparations);
    const { clock } = player;
    const before = await relaunch(player.device.copy(), clock);
    const { clean, stops, failures } = await runsOf(player, signIn, (a) => act(a, player));
    const after = stateOf(clean.store);
    expect(clean.outcome.ok).toBe(true);
    expect(after).not.toEqual(before);
    expect(await relaunch(clean.device.copy(), clock)).toEqual(after);

    for (const device of stops) {
      const found = await relaunch(device, clock);
      expect([before, after]).toContainEqual(found);
      if (!found.fault) expect(await familyInSpare(device, clock)).toEqual(found.family);
      // The launch also finishes what was cut short, so nothing deleted stays behind.
      if (isDeepStrictEqual(found, after)) {
        expect(device.values).toEqual(clean.device.values);
        expect(device.salt).toBe(clean.device.salt);
      }
    }
    expect(failures.some(({ outcome }) => outcome.message === SAVE_ERROR)).toBe(true);
    for (const { outcome, store, device } of failures) {
      const expected = outcome.ok ? after : before;
      expect(stateOf(store)).toEqual(expected);
      expect(await relaunch(device, clock)).toEqual(expected);
    }
  },
);

test('a backup is saved whole whether or not its date can be', async () => {
  const player = await playerWith([]);
  const { clean, stops, failures } = await runsOf(player, asParent, (a) => a.saveBackup());
  const after = stateOf(clean.store);
  expect(after.family.household.lastBackupAt).toBe('2027-04-02T11:00:00.000Z');
  for (const { store, device } of failures) {
    expect(store.state.getState().pickerResult.kind).toBe('saved');
    expect(device.file).toBe(clean.device.file);
  }
  for (const device of [...stops, ...failures.map((run) => run.device)]) {
    const { family } = await relaunch(device, player.clock);
    expect([unpacked(player.family), after.family]).toContainEqual(family);
  }
  expect(failures).not.toEqual([]);
});

test('taking an older spare harms no page of a root that may yet open', async () => {
  const player = await playerWith([
    catchUp,
    { do: 'verify', date: march(2) },
    { do: 'credit', date: march(3) },
  ]);
  const { device, clock } = player;
  const root = device.values.get(ROOT_KEY);
  rewrite(device, ROOT_KEY, asNewer);
  const { stops } = await runsOf(player, asNobody, (a) => a.takeSpareCopy(ERASE));
  const uncommitted = stops.filter(({ values }) => values.get(ROOT_KEY).includes('"format":4'));
  expect(uncommitted.at(-1).values.size).toBeGreaterThan(device.values.size);
  for (const stop of uncommitted) {
    stop.values.set(ROOT_KEY, root);
    expect((await relaunch(stop, clock)).family).toEqual(unpacked(player.family));
  }
});

test.each([
  ['a page', [OPENED], 0],
  ['a root', [HALF_DONE], 1],
])('%s that lands although its save reports failure is undone', async (_name, steps, failing) => {
  const player = await playerWith(steps);
  const before = unpacked(player.family);
  const { save } = player.device.storage;
  let calls = 0;
  jest.spyOn(player.device.storage, 'save').mockImplementation(async (key, value) => {
    await save(key, value);
    if (calls++ === failing) throw new Error('No answer');
  });
  expect((await tick('Bed')(player.store.actions, player)).message).toBe(SAVE_ERROR);
  await player.play({ do: 'relaunch' });
  expect(unpacked(player.family)).toEqual(before);
});

test('an old page that could not be removed does not undo later changes', async () => {
  const player = await playerWith([]);
  failWhen(player.device, (operation) => operation === 'remove');
  for (const step of [DONE, { do: 'sendBack', task: 'Bed' }, DONE]) await player.play(step);
  player.device.failSaves(false);
  await player.play({ do: 'verify', date: TODAY });
  const store = await launch(player.device, player.clock);
  expect(stateOf(store)).toEqual(stateOf(player.store));
  expect(player.device.values.size).toBe(3);
});

test('onboarding stops if secure storage refuses, and stores nothing', async () => {
  const device = new MemoryDevice();
  const store = await launch(device, clockAt(`${TODAY}T07:00`));
  jest.spyOn(device.secrets, 'save').mockRejectedValue(new Error('Refused'));
  expect((await store.actions.finishOnboarding(NEW_PIN, CHILD, true)).message).toBe(SAVE_ERROR);
  expect(device.values.size).toBe(0);
  expect(faultOf(store)).toBeNull();
});
