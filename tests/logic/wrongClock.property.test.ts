import * as fc from 'fast-check';
import { shiftDate } from '@/rules/calendar/dates';
import { verdictsIn } from '@/rules/streak/verdict';
import { addAva, DAILY, march, playerAfter } from '../histories';
import { edit, holdsFor } from './randomHistories';

const usual = fc.oneof(
  { weight: 3, arbitrary: fc.constant({ do: 'finish' }) },
  { weight: 2, arbitrary: edit },
  fc.constantFrom({ do: 'open' }, { do: 'toggle', task: 'teeth' }),
);
const moves = fc.array(fc.record({ step: usual, daysLater: fc.nat(3) }), {
  minLength: 4,
  maxLength: 12,
});

/** `wrong` is how many days out the clock is for the steps of the `moment`, or its date. */
async function missedDates({ before, moment, after }, wrong) {
  const player = await playerAfter(addAva(['teeth']));
  let today = march(1);
  const play = (step, date = today) => player.play({ ...step, at: `${date}T12:00` });
  async function live(days) {
    for (const { step, daysLater } of days) await play(step, (today = shiftDate(today, daysLater)));
  }

  await live(before);
  // The one limit: only a finished day can contradict a clock that is behind.
  await live([
    { step: { do: 'saveTask', task: 'bag', weekdays: DAILY }, daysLater: 1 },
    { step: { do: 'finish' }, daysLater: 0 },
    { step: { do: 'deleteTask', task: 'bag' }, daysLater: 0 },
  ]);
  today = shiftDate(today, 1);
  const [trueDate, shown] = [today, typeof wrong === 'string' ? wrong : shiftDate(today, wrong)];
  for (const step of moment) await play(step, shown);
  await play({ do: 'open' });
  await live(after);

  const end = shiftDate(today, 7);
  return verdictsIn(player.child, { from: '2026-01-01', to: end }, end)
    .filter(({ date, verdict }) => verdict === 'missed' && date !== trueDate && date !== shown)
    .map(({ date }) => date);
}

test.each([-400, -40, -9, -3, -2, 1, 2, 7, 20, 40, 365, '2001-01-01'])(
  'a moment under a clock that is out by %s turns no other day into a missed one',
  (wrong) =>
    holdsFor(
      fc.record({
        before: moves,
        moment: fc.array(usual, { minLength: 1, maxLength: 3 }),
        after: moves,
      }),
      async (history) => {
        const rightly = await missedDates(history, 0);
        expect(
          (await missedDates(history, wrong)).filter((date) => !rightly.includes(date)),
        ).toEqual([]);
      },
    ),
);
