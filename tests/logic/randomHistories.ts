import * as fc from 'fast-check';
import { shiftDate } from '@/rules/calendar/dates';
import { datesWhere } from '@/rules/days/history';
import { SetClock } from '@tools/fakes/clock';
import { Player } from '@tools/replay/player';
import { DAILY, SCHOOL_DAYS } from '../histories';

const SETTINGS = {
  seed: Number(process.env.SEED ?? 20270301),
  numRuns: Number(process.env.RUNS ?? 25),
  // Shrinking a history takes minutes, so it is asked for with SHRINK=1.
  endOnFailure: !process.env.SHRINK,
};

export const holdsFor = (...args) => fc.assert(fc.asyncProperty(...args), SETTINGS);

const named = (name, fields = {}) => fc.record({ do: fc.constant(name), ...fields });
const often = (weight, arbitrary) => ({ weight, arbitrary });
const task = fc.constantFrom('teeth', 'bed', 'bag');
const weekdays = fc.oneof(fc.constantFrom(DAILY, SCHOOL_DAYS), fc.subarray(DAILY));
const slot = fc.constantFrom('morning', 'evening');
const half = fc.constantFrom(undefined, 'evening');
const length = fc.constantFrom(0, 0, 0, 1, 2, 6, 45, 400);

export const edit = fc.oneof(
  often(3, named('saveTask', { task, weekdays, slot })),
  named('deleteTask', { task }),
);

const action = fc.oneof(
  often(14, named('finish')),
  often(3, named('toggle', { task })),
  often(6, edit),
  often(2, named('open')),
  often(2, named('verify')),
  often(3, named('reject')),
  often(3, named('credit')),
  often(3, named('undo')),
  often(3, named('sendBack', { task })),
  often(2, named('dayOff', { length })),
  often(
    3,
    named('dayOff', {
      length: fc.nat(7),
      leaves: half,
      returns: half,
      everyWeeks: fc.constantFrom(undefined, 1, 2),
    }),
  ),
  often(2, named('dayOff', { length, tasks: fc.uniqueArray(task) })),
  often(2, named('cancelDayOff', { length })),
  named('stopRepeats'),
  often(2, named('adjust', { amount: fc.integer({ min: -12, max: 6 }).filter(Boolean) })),
  often(2, named('set', { coinsPerDay: fc.nat(9), requireVerification: fc.boolean() })),
  named('relaunch'),
  named('moveDevice'),
);

/** How the clock is set: days away from the truth, or the date of a reset. Null leaves it alone. */
export const RIGHT = [null];
export const DAYS_OUT = [...Array(14).fill(null), 0, 0, 0, -1, -1, -3, -8, 1, 2, 9];
export const YEARS_OUT = [...DAYS_OUT, 0, 0, -40, 31, 32, 40, 365, '2001-01-01', '1970-01-02'];

export const histories = (settings, settingsAtStart = settings) =>
  fc.record({
    zone: fc.constantFrom('America/New_York', 'America/Santiago', 'Pacific/Kiritimati'),
    start: fc.constantFrom('2027-03-08', '2027-08-28', '2027-10-29', '2027-12-24', '2028-02-22'),
    firstSetting: fc.constantFrom(...settingsAtStart),
    firstWeekdays: weekdays,
    moves: fc.array(
      fc.record({
        action,
        daysLater: fc.constantFrom(0, 0, 0, 0, 1, 1, 1, 2, 3),
        setting: fc.constantFrom(...settings),
        time: fc.constantFrom('00:00', '07:00', '23:59'),
        savesFail: fc.nat(11).map((roll) => roll === 11),
        // The date acted on: so many days back, or the nth latest that has a record.
        target: fc.oneof(
          fc.record({ back: fc.integer({ min: -2, max: 6 }) }),
          fc.record({ nth: fc.nat(3) }),
        ),
      }),
      { minLength: 10, maxLength: 50, size: 'max' },
    ),
  });

function deviceDate(trueDate, setting) {
  return typeof setting === 'string' ? setting : shiftDate(trueDate, setting ?? 0);
}

/**
 * Plays a history on the real store. `around(player, step)` is called with the clock already set,
 * and must play the step. `today` in the answer is the true date at the end.
 */
export async function playHistory(history, around = (player, step) => player.play(step)) {
  let today = history.start;
  let shown = deviceDate(today, history.firstSetting);
  const clock = new SetClock(history.zone);
  clock.set(`${shown}T06:00`);
  const player = await Player.start(clock);
  await player.play({ do: 'addChild' });
  await around(player, { do: 'saveTask', task: 'teeth', weekdays: history.firstWeekdays });

  for (const { action: fields, daysLater, setting, time, savesFail, target } of history.moves) {
    today = shiftDate(today, daysLater);
    shown = setting === null ? shiftDate(shown, daysLater) : deviceDate(today, setting);
    const at = `${shown}T${time}`;
    await player.play({ do: 'look', at });
    const recorded = datesWhere(player.child, Boolean).reverse();
    const date = recorded[target.nth] ?? shiftDate(shown, -(target.back ?? 0));
    const range = { from: date, to: shiftDate(date, fields.length ?? 0) };
    // The naive model writes a repeat out date by date, and could not from 1970.
    const everyWeeks = range.from < '2020' ? undefined : fields.everyWeeks;
    await around(player, { ...fields, ...range, everyWeeks, date, at, savesFail });
  }
  return { player, today };
}

/** The last ten dates, tomorrow, and every date that has a record. */
export function datesOfInterest({ child, today }) {
  const near = [...Array(11).keys()].map((index) => shiftDate(today, 1 - index));
  return [...new Set([...near, ...datesWhere(child, Boolean)])];
}
