import { generateFamily } from '@tools/fakes/generateFamily';
import { march } from '../histories';
import { expect, test } from './fixtures';

const MORNING = ['Make bed', 'Get dressed', 'Brush teeth'];
const EVENING = ['Homework', 'Tidy up', 'Have a bath'];

test.beforeEach(async ({ app }) => {
  await app.open(
    `${march(5)}T07:00`,
    (await generateFamily({ children: 3, tasks: 6, days: 4, today: march(5) })).device,
  );
});

async function expectTaps(app, taps, work) {
  await app.signInParent();
  expect(await app.countInput(work)).toEqual({ taps, keys: 0 });
}

async function giveOff(app, choices, button) {
  await app.tap('Days off');
  await app.tick(...choices);
  await app.tap(button);
  await app.see(/^Saved/);
}

async function expectList(app, day, titles, child = []) {
  await app.relaunch(`${march(day)}T08:00`);
  await app.signInChild(...child);
  await expect(app.page.getByRole('checkbox')).toContainText(titles);
  await expect(app.page.getByRole('checkbox')).toHaveCount(titles.length);
}

test('a sleepover takes 7 taps, and both days finish and pay', async ({ app }) => {
  await expectTaps(app, 7, () =>
    giveOff(
      app,
      ['Ava', 'Sat 6 Mar 2027', 'Sun 7 Mar 2027', 'Leaves in the evening', 'Back for the evening'],
      'Give these days off',
    ),
  );
  await expect(app.checkbox('Sun 7 Mar 2027, morning off')).toBeVisible();
  await expectList(app, 6, MORNING);
  await app.see('Evening off');
  await app.finishDay(...MORNING);
  await app.relaunch(`${march(7)}T08:00`);
  await expect(app.button(/^Ava.*Morning off, Evening 0 of 3$/)).toBeVisible();
  await expectList(app, 7, EVENING);
  await app.finishDay(...EVENING);
  await app.see('30 coins');
});

test('no bath tonight takes 4 taps, and the parent is told that it finishes the day', async ({
  app,
}) => {
  await app.signInChild();
  await app.tick(...MORNING, 'Homework', 'Tidy up');
  await app.tap('Exit');
  await expectTaps(app, 4, async () => {
    await app.tap('Give today off to Ava', 'Only some tasks');
    await app.tick(/^Have a bath/);
    await app.see('Every other task is ticked, so this finishes today and pays 5 coins.');
    await app.tap('Give these off');
  });
  await expect(app.button(/^Ava, Completed, 25 coins, Streak 5/)).toBeVisible();
});

test('school tasks go off for everyone in 6 taps and one each, and return in order', async ({
  app,
}) => {
  await expectTaps(app, 8, () =>
    giveOff(
      app,
      [
        'Everyone',
        'Fri 5 Mar 2027',
        'Fri 19 Mar 2027',
        'Only some tasks',
        /^Get dressed/,
        /^Homework/,
      ],
      'Give these tasks off',
    ),
  );
  await app.tap('Back', /^Ben, /);
  await expect(app.text('Off until Fri 19 Mar')).toHaveCount(2);
  await expectList(app, 19, ['Make bed', 'Brush teeth', 'Tidy up', 'Have a bath'], ['Ben', '1112']);
  await expectList(app, 20, [...MORNING, ...EVENING], ['Ben', '1112']);
});

test('every second weekend takes 8 taps with both halves, and is skipped and stopped', async ({
  app,
}) => {
  await expectTaps(app, 8, () =>
    giveOff(
      app,
      [
        'Ava',
        'Fri 12 Mar 2027',
        'Sun 14 Mar 2027',
        'Leaves in the evening',
        'Back for the evening',
        'Every second week',
      ],
      'Give these days off',
    ),
  );
  await expect(app.checkbox('Sat 27 Mar 2027, day off, repeats')).toBeVisible();
  await app.tap(/^Skip the next one/, 'Cancel days off');
  await app.see('Every second week. Next: Fri 26 Mar to Sun 28 Mar');
  await app.tap(/^Stop for Ava/, 'Stop it');
  await app.see('No days off are planned.');
});

test('a second tap clears a date, and a break as long as its period says why not', async ({
  app,
}) => {
  await app.signInParent();
  await app.tap('Days off');
  await app.tick('Ava', 'Mon 8 Mar 2027', 'Mon 8 Mar 2027');
  await expect(app.checkbox('Mon 8 Mar 2027')).not.toBeChecked();
  await app.tick('Mon 8 Mar 2027', 'Sun 14 Mar 2027', 'Every week');
  await app.tap('Give these days off');
  await app.see(/must be shorter than 1 week$/, 'No days off are planned.');
});

test("undoing today's day off leaves the evening that was off before", async ({ app }) => {
  await app.signInParent();
  await giveOff(app, ['Ava', 'Fri 5 Mar 2027', 'Leaves in the evening'], 'Give this day off');
  await app.tap('Back', 'Give today off to Ava', 'Give the day off', 'Undo', 'Cancel the day off');
  await expect(app.button(/^Ava, Not started.*Morning 0 of 3$/)).toBeVisible();
});

test('stopping a repeat names the dates of the stay that it cuts short', async ({ app }) => {
  await app.signInParent();
  await giveOff(
    app,
    ['Ava', 'Fri 5 Mar 2027', 'Fri 12 Mar 2027', 'Leaves in the evening', 'Every second week'],
    'Give these days off',
  );
  await app.see('Every second week. Next: today to Fri 12 Mar');
  await app.tap(/^Stop for Ava/);
  await app.see(/^This cuts the present one short/);
  await app.tap('Keep it', 'Back', /^Ava, /);
  await expect(app.text('Off today')).toHaveCount(EVENING.length);
  await app.relaunch(`${march(7)}T08:00`);
  await app.signInParent();
  await app.tap('Days off', /^Stop for Ava: Every second week. Now: today to Fri 12 Mar/);
  await app.see('This cuts the present one short: tomorrow to Fri 12 Mar will not be off.');
});

test('a break that would take nothing off is not offered, and says why', async ({ app }) => {
  await app.openChildDetail();
  await app.tap(/^Edit Homework/);
  await app.choose('School days');
  await app.tap('Save', 'Days off');
  await app.tick(/^Sat 6 Mar/, /^Sun 7 Mar/, 'Only some tasks', /^Homework/);
  await app.see('Ava has none of these tasks on these dates.', 'There is nothing to save.');
  await app.tick('Only some tasks');
  await app.tap('Give these days off');
  await app.tick(/^Sat 6 Mar/, /^Sun 7 Mar/, 'Leaves in the evening');
  await app.see(/^Ava has these whole days off already/, 'There is nothing to save.');
});
