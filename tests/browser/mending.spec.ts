import { generateFamily } from '@tools/fakes/generateFamily';
import { addAva, finishOn, march } from '../histories';
import { expect, test } from './fixtures';

const morningOf = (day) => `${march(day)}T07:00`;
const offered = (app) =>
  app.button(/^(Verify|Count it|Send back|Reject|Day off|Cancel day off|Undo)$/);

test("today is given off in 2 taps, and the child's list stays", async ({ app }) => {
  await app.openAfter([...addAva(), ...finishOn(1, 2)], morningOf(3));
  await app.signInParent();
  await app.tap('Give today off to Ava', 'Give the day off');
  await app.tap('Lock');
  await app.see('Day off');
  await app.signInChild();
  await app.see('Day off. Your streak is safe.');
  await expect(app.image('Today: day off')).toBeVisible();
  await expect(app.checkbox('Teeth')).toBeEnabled();
  await app.relaunch(morningOf(4));
  await app.see('Streak 2');
});

test('two of three children get a range in 7 taps, and one is cancelled', async ({ app }) => {
  await app.open(
    morningOf(28),
    (await generateFamily({ children: 3, tasks: 2, days: 3, today: march(28) })).device,
  );
  await app.signInParent();
  const taps = await app.countInput(async () => {
    await app.tap('Days off');
    await app.tick('Ava', 'Zoë', 'Sun 28 Mar 2027');
    await app.tap('Next month');
    await app.tick('Fri 2 Apr 2027');
    await app.see('Zoë: Streak 3 → 3, coins 15 → 15');
    await app.tap('Give these days off');
  });
  expect(taps).toEqual({ taps: 7, keys: 0 });
  await expect(app.text('Today to Fri 2 Apr')).toHaveCount(2);
  await app.tap(/^Cancel days off for Zoë/, 'Cancel days off');
  await expect(app.text('Today to Fri 2 Apr')).toHaveCount(1);
  await app.relaunch('2027-04-03T07:00');
  await expect(app.button(/^Ava, \d+ coins, Streak 3, .*Morning 0 of 1/)).toBeVisible();
  await expect(app.button(/^Zoë, \d+ coins, Streak 0/)).toBeVisible();
});

test('a forgotten yesterday is counted in 2 taps, and the child is told once', async ({ app }) => {
  await app.openAfter([...addAva(), ...finishOn(1, 2)], morningOf(4));
  await app.signInParent();
  await app.see('Yesterday was missed, which ended a streak.');
  await app.tap(/^Count it for Ava/);
  await app.see('Streak 0 → 3, coins 10 → 15');
  await app.tap('Count the day');
  await expect(app.text(/ended a streak/)).toHaveCount(0);
  await app.tap('Lock');
  await app.signInChild();
  await app.see('3 days in a row!');
  await app.tap(/Tap to go on/);
  await app.see('Your parent counted yesterday!', 'You got 5 coins!', 'Streak 3');
  await app.tap('OK', 'Exit');
  await app.signInChild();
  await app.see('Streak 3');
  await expect(app.text(/counted/)).toHaveCount(0);
});

test('the Day screen offers just what applies, and undoes it later', async ({ app }) => {
  const halfDone = { at: `${march(2)}T07:05`, do: 'toggle', task: 'Teeth' };
  await app.openAfter([...addAva(), ...finishOn(1), halfDone, ...finishOn(3)], morningOf(4));
  await app.openChildDetail();
  await expect(app.text('Not added yet')).toHaveCount(0);
  await app.tap(/^Tue 2 Mar/);
  await app.see('Missed', '7:05 am', 'Not ticked');
  await expect(offered(app)).toHaveText(['Count it', 'Day off']);
  await app.tap('Day off');
  await app.see('Streak 1 → 2, coins 10 → 10');
  await app.tap(
    'Give the day off',
    'Cancel day off',
    'Cancel the day off',
    'Count it',
    'Count the day',
  );
  await expect(offered(app)).toHaveText(['Undo']);
  await app.tap('Undo');
  await app.see('Streak 3 → 1, coins 15 → 10');
  await app.tap('Undo it', 'Back', /^Wed 3 Mar/);
  await expect(offered(app)).toHaveText(['Verify', 'Reject']);
  await app.tap('Verify', 'Verify day');
  await app.see('Verified');
});

test('a task is sent back with a note, and finishing celebrates again', async ({ app }) => {
  await app.openAfter();
  await app.signInChild();
  await app.finishDay('Teeth', 'Bed');
  await app.tap('Exit');
  await app.signInParent();
  await app.tap(/^Review/, /^Send back Ava/, 'Send them back');
  await app.see('Streak 1 → 0, coins 5 → 0', 'Choose at least one task', 'Ava will read this.');
  await app.tick(/^Teeth/);
  await app.fill({ 'Note (optional)': 'The back ones too' });
  await app.tap('Send them back', 'Back', 'Lock');
  await app.signInChild();
  await app.see('Your parent says: The back ones too', '1 of 2 done');
  await app.tick('Teeth');
  await app.see('+5 coins', 'You now have 5 coins', 'Streak 1');
});

test('a rejection is undone at once, and the child never reads it', async ({ app }) => {
  await app.openAfter([...addAva(), ...finishOn(1, 2)], morningOf(3));
  await app.signInParent();
  await app.tap(/^Review/, /^Open Ava, Tue/);
  await app.see('Tuesday');
  await app.tap('Back', /^Reject Ava, Tue/);
  await app.fill({ 'Note (optional)': 'Meant for Ben' });
  await app.tap('Reject day', 'Undo');
  await app.see('Streak 0 → 2, coins 5 → 10');
  await app.tap('Undo it', 'Back', 'Lock');
  await app.signInChild();
  await app.see('Streak 2');
  await expect(app.page.getByTestId('message')).toHaveCount(0);
});

test('a note written after bedtime, and coins taken, are read the next morning', async ({
  app,
}) => {
  await app.openAfter([...addAva(), ...finishOn(1, 2)], `${march(2)}T21:30`);
  await app.signInParent();
  await app.tap(/^Review/, /^Reject Ava, Tue/);
  await app.fill({ 'Note (optional)': 'The bed' });
  await app.tap('Reject day', 'Back', /^Ava, /, 'Adjust coins');
  await app.choose('Deduct');
  await app.fill({ Amount: '2', Reason: 'Sweets' });
  await app.tap('Save');
  await app.see('Ava has 3 coins');
  await app.relaunch(morningOf(3));
  await app.signInChild();
  await app.see(/^Your parent did not count yesterday/, 'Your parent says: The bed');
  await app.tap('Exit');
  await app.signInChild();
  await app.see('Your parent says: The bed');
  await app.tap('OK');
  await app.see('Your parent took off 2 coins.', 'Your parent says: Sweets');
});

test('waiting coins stay in view after verification is turned off', async ({ app }) => {
  const verification = (requireVerification) => ({ do: 'set', requireVerification });
  const steps = [
    ...addAva(),
    ...finishOn(1),
    verification(true),
    ...finishOn(2),
    verification(false),
  ];
  await app.openAfter(steps, morningOf(3));
  await app.signInParent();
  await app.see('5 coins waiting', '2 waiting');
  await app.tap('Lock');
  await app.signInChild();
  await app.see('5 coins waiting for a parent');
});

test("History gives a month's figures, pages back to the start and opens a day", async ({
  app,
  page,
}) => {
  const tickOn = (day, task) => ({ at: `${march(day)}T07:00`, do: 'toggle', task });
  // Done: 1, 2 and 7. Rejected: 2. Missed: 3, 4 and 5 half done, 6 unopened. Off from the 8th.
  await app.openAfter(
    [
      ...addAva(),
      ...finishOn(1, 2),
      { do: 'reject', date: march(2) },
      ...[tickOn(3, 'Teeth'), tickOn(4, 'Teeth'), tickOn(5, 'Bed')],
      ...finishOn(7),
      { do: 'dayOff', from: march(8), to: march(31) },
      { do: 'adjust', amount: 50 },
    ],
    '2027-04-01T07:00',
  );
  await app.openChildDetail();
  await app.tap('History', 'Previous month');
  await expect(app.button('Previous month')).toBeDisabled();
  await app.see('March 2027', '2 of 7 days done', '10 coins earned');
  await expect(page.getByTestId('left-undone')).toHaveText([/Bed.*2 times/, /Teeth.*1 time/]);
  const leftOf = async (name) => (await app.button(name).boundingBox()).x;
  expect(await leftOf('Mon 1 Mar 2027, Completed')).toBeLessThan(await leftOf(/^Sun 7 Mar/));
  await app.tap('Wed 3 Mar 2027, Missed');
  await app.see('1 of 2 done · 0 coins');
});
