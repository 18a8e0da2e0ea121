import { coverOn, isPartlyOff } from '@/rules/breaks/cover';
import { plannedBreaks } from '@/rules/breaks/planned';
import { shiftDate } from '@/rules/calendar/dates';
import { toggleTask } from '@/rules/days/checklist';
import { datesWhere, isClosed } from '@/rules/days/history';
import { hasDayFarAhead } from '@/rules/streak/schedule';
import { streakOf } from '@/rules/streak/streak';
import { generateFamily } from '@tools/fakes/generateFamily';
import { addAva, DAILY, finishOn, march, playerAfter } from '../histories';

const give = (player, from, to, rest) =>
  player.apply({ kind: 'giveBreak', plan: { from: march(from), to: march(to), ...rest } });
const SLEEPOVER = { leavesInEvening: true, returnsForEvening: true };

test.each([
  [2, 8, { everyWeeks: 1 }, /shorter than 1 week/],
  [2, 9, { everyWeeks: 1, ...SLEEPOVER }, /shorter than 1 week/],
  [2, 15, { everyWeeks: 2 }, /shorter than 2 weeks/],
  [2, 2, SLEEPOVER, /takes nothing off/],
  [2, 3, { taskIds: [] }, /at least one task/],
  [2, 3, { taskIds: ['any'], everyWeeks: 1 }, /does not repeat/],
])('%i to %i March with %j is refused', async (from, to, rest, message) => {
  expect((await give(await playerAfter(addAva()), from, to, rest)).message).toMatch(message);
});

test('a repeat is one row, which is skipped and stopped without touching another break', async () => {
  const player = await playerAfter(addAva());
  await give(player, 6, 7, { everyWeeks: 2, ...SLEEPOVER });
  await give(player, 7, 7);
  const planned = () => plannedBreaks(player.child, player.today);
  const starts = () => planned().map(({ range }) => range.from);
  const [{ shape, range }] = planned();
  expect(starts()).toEqual([march(6), march(7)]);
  await player.apply({ kind: 'cancelBreaks', range, only: shape });
  expect(starts()).toEqual([march(20), march(7)]);
  await player.play({ do: 'stopRepeats', at: `${march(20)}T09:00` });
  expect(planned()).toEqual([{ shape, range: { from: march(20), to: march(20) } }]);
  expect([20, 21].map((day) => isPartlyOff(coverOn(player.child, march(day))))).toEqual([
    true,
    false,
  ]);
});

test.each([
  [4, undefined, 5],
  [5, undefined, 5],
  [6, 6, 19],
  [12, 12, 19],
  [13, undefined, 19],
])('on %i March, alternate weeks run from %s and next begin on %i', async (day, running, next) => {
  const player = await playerAfter(addAva());
  await give(player, 5, 12, { everyWeeks: 2, ...SLEEPOVER });
  expect(plannedBreaks(player.child, march(day))).toMatchObject([
    {
      running: running && { from: march(running), to: march(12) },
      range: { from: march(next), to: march(next + 7) },
    },
  ]);
});

test('a repeat stores nothing more in its tenth year, and still falls on its days', async () => {
  const player = await playerAfter(addAva());
  await give(player, 6, 7, { everyWeeks: 2 });
  const { breaks, schedule } = player.child;
  await player.play({ do: 'open', at: `${shiftDate(march(8), 260 * 14)}T07:00` });
  expect(player.child).toMatchObject({ breaks, schedule });
  expect(player.look().week).toBe('MMMMOOP');
});

test('a tick is judged without reading the months before it again', async () => {
  const [child] = (await generateFamily({ children: 1, tasks: 2, days: 400, today: march(9) }))
    .family.children;
  streakOf(child, march(9));
  const old = child.history['2026-06'];
  const read = jest.fn().mockReturnValue(old.states);
  Object.defineProperty(old, 'states', { get: read });
  const ticked = toggleTask(child, child.tasks[0].id, march(9), {
    today: march(9),
    instant: child.createdAt,
  });
  expect(streakOf(ticked, march(9)).current).toBe(400);
  expect(read).not.toHaveBeenCalled();
});

test.each([
  [
    'a task added to it',
    [
      { do: 'deleteTask', task: 'Teeth' },
      { do: 'saveTask', task: 'Bed', weekdays: DAILY },
    ],
  ],
  ['a task sent back', [{ do: 'finish' }, { do: 'sendBack', task: 'Teeth' }]],
])('a day off with %s unseen is passed over when it is cancelled later', async (_name, steps) => {
  const second = { from: march(2), to: march(2) };
  const player = await playerAfter([
    ...addAva(['Teeth']),
    ...finishOn(1),
    { do: 'dayOff', ...second, at: `${march(2)}T21:30` },
    ...steps,
    { do: 'cancelDayOff', ...second, at: `${march(3)}T07:00` },
  ]);
  expect(player.look().week).toBe('----CRP');
});

test('a task break between two stray days, and an edit dated inside it, leave rest days', async () => {
  const player = await playerAfter([
    ...addAva(['Bag']),
    ...finishOn(3, 7, 1),
    { do: 'dayOff', from: march(2), to: march(6), tasks: ['Bag'] },
    { do: 'saveTask', task: 'Teeth', weekdays: DAILY, at: `${march(4)}T12:00` },
    { do: 'look', at: `${march(7)}T20:00` },
  ]);
  expect(player.look().week).toBe('CRCRRRC');
});

test('clearing the days ahead takes verified and rejected ones too', async () => {
  const player = await playerAfter([
    ...addAva(),
    ...finishOn(8, 9, 10),
    { do: 'verify', date: march(8) },
    { do: 'reject', date: march(9) },
    ...finishOn(1),
  ]);
  expect([8, 9].map((day) => hasDayFarAhead(player.child, march(day)))).toEqual([true, false]);
  await player.apply({ kind: 'clearDaysAhead' });
  expect([datesWhere(player.child, isClosed), player.child.coinBalance]).toEqual([[march(1)], 5]);
});

test.each([
  { kind: 'clearDaysAhead' },
  { kind: 'decide', date: march(12), decision: { type: 'reject' } },
])('weekends dropped under a stray date are free after $kind', async (change) => {
  const player = await playerAfter([
    ...addAva(['Teeth']),
    ...finishOn(5, 12),
    { do: 'saveTask', task: 'Teeth', weekdays: [1, 2, 3, 4, 5] },
    { do: 'look', at: `${march(5)}T20:00` },
  ]);
  await player.apply(change);
  await player.play({ do: 'look', at: `${march(8)}T07:00` });
  expect(player.look().week).toBe('MMMCRRP');
});

test.each([3, 7])('a repeat cannot be stopped on %i March, with the 8th finished', async (day) => {
  const player = await playerAfter([
    ...addAva(),
    { do: 'dayOff', from: march(9), to: march(10), everyWeeks: 1 },
    ...finishOn(7, 8),
    { do: 'stopRepeats', at: `${march(day)}T12:00` },
    { do: 'look', at: `${march(11)}T07:00` },
  ]);
  expect(player.look().streak).toBe(2);
});

test('a day off that was done, and sent back after bedtime, can be counted', async () => {
  const player = await playerAfter([
    ...addAva(),
    { do: 'dayOff', from: march(2), to: march(2) },
    ...finishOn(1, 2),
    { do: 'sendBack', task: 'Bed' },
    { do: 'credit', date: march(2), at: `${march(3)}T07:00` },
  ]);
  expect(player.look()).toEqual({ streak: 2, best: 2, coins: 10, week: '----CVP' });
});
