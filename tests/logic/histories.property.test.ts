import * as fc from 'fast-check';
import { shiftDate } from '@/rules/dates';
import { historyOf } from '@/rules/history';
import { previewRejection, waitingDays } from '@/rules/review';
import { SetClock } from '@tools/fakes/clock';
import { launch } from '@tools/fakes/launch';
import { CHILD_ID, Player } from '@tools/replay/player';
import { DAILY, unpacked } from '../histories';
import { NaiveChild } from './NaiveChild';

const SETTINGS = {
  seed: Number(process.env.SEED ?? 20270301),
  numRuns: Number(process.env.RUNS ?? 120),
};

const task = fc.constantFrom('teeth', 'bed', 'bag');
const named = (name, fields = {}) => fc.record({ do: fc.constant(name), ...fields });
const back = fc.integer({ min: -2, max: 6 });

const action = fc.oneof(
  { weight: 8, arbitrary: named('finish') },
  { weight: 3, arbitrary: named('toggle', { task }) },
  {
    weight: 3,
    arbitrary: named('saveTask', {
      task,
      weekdays: fc.oneof(fc.constant(DAILY), fc.subarray(DAILY)),
    }),
  },
  named('deleteTask', { task }),
  named('open'),
  named('verify', { back }),
  named('reject', { back }),
  named('adjust', { amount: fc.integer({ min: -12, max: 6 }) }),
  named('set', { coinsPerDay: fc.nat(9), requireVerification: fc.boolean() }),
  named('relaunch'),
);

const histories = (jumps) =>
  fc.record({
    zone: fc.constantFrom('America/New_York', 'America/Santiago', 'Pacific/Kiritimati'),
    start: fc.constantFrom('2027-03-08', '2027-08-28', '2027-10-29', '2027-12-24', '2028-02-22'),
    moves: fc.array(
      fc.record({
        action,
        jump: fc.constantFrom(...jumps),
        time: fc.constantFrom('00:00', '07:00', '23:59'),
        savesFail: fc.nat(9).map((roll) => roll === 9),
      }),
      { minLength: 10, maxLength: 50, size: 'max' },
    ),
  });

function expectSoundLedger(family) {
  const entries = Object.values(historyOf(family, CHILD_ID))
    .flatMap((month) => month.entries())
    .sort((a, b) => a.serial - b.serial);
  let balance = 0;
  const paidDates = new Set();
  for (const { amount, kind, date } of entries) {
    balance += amount;
    expect(balance).toBeGreaterThanOrEqual(0);
    if (kind === 'reversal') paidDates.delete(date);
    if (kind !== 'day_complete' || amount === 0) continue;
    expect(paidDates.has(date)).toBe(false);
    paidDates.add(date);
  }
  expect(family.children[0].coinBalance).toBe(balance);
}

function previewOf(player, step) {
  const isWaiting = waitingDays(player.family, player.today).some((day) => day.date === step.date);
  if (step.do !== 'reject' || step.savesFail || !isWaiting) return {};
  const { now } = player.store.state.getState();
  return previewRejection(player.family, { childId: CHILD_ID, date: step.date }, now).after;
}

async function compareWithNaiveCount({ zone, start, moves }) {
  const clock = new SetClock(zone);
  clock.set(`${start}T06:00`);
  const player = await Player.start(clock);
  await player.play({ do: 'addChild' });
  const naive = new NaiveChild(start);

  for (const { action, jump, time, savesFail } of moves) {
    const bestBefore = player.look().best;
    const today = shiftDate(naive.today, jump);
    await player.play({ do: 'look', at: `${today}T${time}` });
    naive.moveTo(today);

    const step = { ...action, savesFail, date: shiftDate(today, -(action.back ?? 0)) };
    const preview = previewOf(player, step);
    await player.play(step);
    naive.play(step);

    expect(player.look()).toEqual(naive.look());
    expect(player.look()).toMatchObject(preview);
    expect(player.look().best).toBeGreaterThanOrEqual(bestBefore);
    expectSoundLedger(player.family);
    const relaunched = await launch(player.device.copy(), clock);
    expect(unpacked(relaunched.state.getState().family)).toEqual(unpacked(player.family));
  }
}

test.each([
  ['runs forward', [0, 0, 0, 1, 1, 1, 1, 2, 3]],
  ['also jumps back', [0, 0, 0, 1, 1, 1, 1, 2, 9, -1, -1, -3, -8]],
])('random histories match a naive count when the clock %s', (_name, jumps) =>
  fc.assert(fc.asyncProperty(histories(jumps), compareWithNaiveCount), SETTINGS),
);
