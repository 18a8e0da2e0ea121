import { shiftDate } from '@/rules/calendar/dates';
import { gapToMend } from '@/rules/streak/gap';
import { isFlameLit, isMilestone, isNewBest, streakOf } from '@/rules/streak/streak';
import { addAva, DAILY, finishOn, march, playerAfter, SCHOOL_DAYS } from '../histories';

const lookOn = (day) => ({ at: `${march(day)}T07:00`, do: 'look' });
const reject = (day) => ({ do: 'reject', date: march(day) });
const dayOff = (day) => ({ do: 'dayOff', from: march(day), to: march(day) });

async function streakAfter(...steps) {
  const player = await playerAfter(steps.flat());
  return streakOf(player.child, player.today);
}

describe('what ended the previous run', () => {
  test.each([
    ['the first of several missed days', finishOn(1, 2, 6, 7), 3, 'missed'],
    [
      'the first of several rejected days',
      [...finishOn(1, 2, 3), reject(3), reject(2)],
      2,
      'rejected',
    ],
    [
      'a rejected day that missed days follow',
      [...finishOn(1, 2), reject(2), lookOn(5)],
      2,
      'rejected',
    ],
    ['a missed day that a rejected one follows', [...finishOn(1, 3), reject(3)], 2, 'missed'],
    ['the first missed day that was not given off', [...finishOn(1, 5), dayOff(2)], 3, 'missed'],
    ['the latest of two breaks', finishOn(1, 3, 5), 4, 'missed'],
  ])('is %s', async (_name, steps, day, verdict) => {
    expect((await streakAfter(addAva(), steps)).previousEnd).toEqual({ date: march(day), verdict });
  });

  test('is nothing when no day had counted before', async () => {
    expect((await streakAfter(addAva(), finishOn(4))).previousEnd).toBeNull();
  });
});

test('a run begins on its first counted day, and a streak of 0 has no beginning', async () => {
  const steps = [...addAva(), ...finishOn(1, 2, 6, 7), dayOff(5)];
  expect(await streakAfter(steps)).toMatchObject({ current: 2, began: march(6) });
  expect(await streakAfter(steps, lookOn(9))).toMatchObject({ current: 0, began: null });
});

test.each([
  ['was yesterday', [lookOn(4)], [3]],
  ['has a new run after it', finishOn(4, 5), [3]],
  ['lasted two days', finishOn(5), [3, 4]],
  ['goes on after nine days away', [lookOn(12)], [3, 4, 5, 6, 7, 8, 9, 10, 11]],
  ['ended a week ago', finishOn(5, 6, 7, 8, 9, 10, 11, 12), [3, 4]],
  ['ended eight days ago', finishOn(5, 6, 7, 8, 9, 10, 11, 12, 13), []],
  [
    'goes on after eight visits',
    [3, 4, 5, 6, 7, 8, 9, 10, 11].map((day) => ({ ...lookOn(day), do: 'open' })),
    [],
  ],
  ['has a day off in it', [lookOn(6), dayOff(4)], [3, 5]],
  ['has been counted', [lookOn(4), { do: 'credit', date: march(3) }], []],
  ['has been given off', [lookOn(4), dayOff(3)], []],
  ['was a rejection', [...finishOn(3, 4), reject(3)], []],
  ['has a rejection in it', [...finishOn(4, 5), reject(4)], []],
])('a break that %s is offered for mending, or not', async (_name, steps, expected) => {
  const { child, today } = await playerAfter([...addAva(), ...finishOn(1, 2), ...steps]);
  expect(gapToMend(child, streakOf(child, today), today)).toEqual(expected.map(march));
});

test.each([
  ['today is done', finishOn(5), true],
  ['today is a rest day', [...finishOn(5), lookOn(6)], true],
  ['today is a day off', [...finishOn(5), lookOn(8), dayOff(8)], true],
  ['today has tasks left', [...finishOn(5), lookOn(8)], false],
  ['the streak is 0 on a rest day', [lookOn(6)], false],
])('when %s, the flame follows', async (_name, steps, isLit) => {
  expect(isFlameLit(await streakAfter(addAva(['Teeth'], SCHOOL_DAYS), steps))).toBe(isLit);
});

test('the milestones are 3, 7, 14, 30, 100 and 365 days', () => {
  expect([...Array(800).keys()].filter(isMilestone)).toEqual([3, 7, 14, 30, 100, 365]);
});

test.each([
  ['the first day ever', finishOn(1), false],
  [
    'the day after an undone rejection in the best run',
    [...finishOn(1, 3, 4, 5), reject(5), { do: 'undo', date: march(5) }, ...finishOn(6)],
    false,
  ],
  ['the second day ever', finishOn(1, 2), false],
  ['the day after passing the best', finishOn(1, 2, 4, 5, 6, 7), false],
  [
    'the day after a rejection is undone',
    [...finishOn(1, 2), reject(2), { do: 'undo', date: march(2) }, ...finishOn(3)],
    false,
  ],
  ['falling short of the best', finishOn(1, 2, 4), false],
  ['equalling the best', finishOn(1, 2, 4, 5), false],
  ['passing the best', finishOn(1, 2, 4, 5, 6), true],
  ['equalling a best that a rejection cut', [...finishOn(1, 2), reject(1), ...finishOn(3)], false],
])('%s is a new best, or not', async (_name, steps, expected) => {
  const { child, today } = await playerAfter([...addAva(), ...steps]);
  expect(isNewBest(child, today)).toBe(expected);
});

describe('a child added under a 1970 clock', () => {
  const finishIn1970 = { at: '1970-01-01T19:00', do: 'finish' };
  const saveTeeth = { do: 'saveTask', task: 'Teeth', weekdays: DAILY };
  const longBreak = {
    at: `${march(1)}T07:00`,
    do: 'dayOff',
    from: '1970-01-02',
    to: shiftDate(march(1), -1),
  };

  /** Judging a date looks its month up, so the look-ups measure how many months were walked. */
  function countingLookUps(child) {
    const counter = { lookUps: 0 };
    const history = new Proxy(child.history, {
      get(target, key) {
        counter.lookUps++;
        return target[key];
      },
    });
    return Object.assign(counter, { child: { ...child, history } });
  }

  test.each([
    ['never asked', [], 2],
    ['never asked, after one finished day', [finishIn1970], 3],
    ['without tasks', [finishIn1970, { do: 'deleteTask', task: 'Teeth' }], 3],
    ['given off', [finishIn1970, longBreak], 3],
  ])('is judged without walking 57 years that were %s', async (_name, steps, current) => {
    const { child, today } = await playerAfter([
      { at: '1970-01-01T06:00', do: 'addChild' },
      saveTeeth,
      ...steps,
      { ...saveTeeth, at: `${march(1)}T07:00` },
      ...finishOn(1, 2),
    ]);
    const counter = countingLookUps(child);
    expect(streakOf(counter.child, today)).toMatchObject({ current, best: current });
    expect(counter.lookUps).toBeLessThan(30);
  });
});
