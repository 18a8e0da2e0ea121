import { generateFamily } from '@tools/fakes/generateFamily';
import { addAva, finishOn, march } from '../histories';
import { expect, test } from './fixtures';

test('rejecting the middle of a five-day run leaves the days after it', async ({ app }) => {
  await app.openAfter([...addAva(), ...finishOn(1, 2, 3, 4, 5)], `${march(5)}T20:00`);
  await app.signInParent();
  await app.tap(/^Review/);
  await app.see('Teeth', '7:00 pm');
  await app.tap('Reject Ava, Wed 3 Mar 2027');
  await app.see('Streak 5 → 2, coins 25 → 20');
  await app.fill({ 'Note (optional)': 'Teeth were not brushed' });
  await app.tap('Reject day', 'Back', /^Ava, Completed, 20 coins, Streak 2/);
  await app.see(
    'Began on Thu 4 Mar 2027.',
    'The previous run ended on Wed 3 Mar 2027, which was rejected.',
    'Note: Teeth were not brushed',
    '2 of 2 done · 0 coins',
  );
  await app.see('Best 5');
});

test('the history shows days on which the app was never opened', async ({ app }) => {
  await app.openAfter([...addAva(), ...finishOn(1)], `${march(4)}T07:00`);
  await app.openChildDetail();
  await expect(app.text('Checklist not opened')).toHaveCount(2);
  await app.see('The previous run ended on Tue 2 Mar 2027, which was missed.');
});

test('with verification on, coins come when a parent verifies', async ({ app, page }) => {
  await app.openAfter();
  await app.signInParent();
  await app.tap('Settings');
  await page.getByRole('switch', { name: 'Require parent verification' }).click();
  await app.tap('Back', 'Lock');
  await app.signInChild();
  await app.tick('Teeth', 'Bed');
  await app.see('+5 coins', 'Your coins come once a parent has checked.');
  await app.tap(/Tap to go on/, 'Exit');
  await app.see('0 coins', 'Streak 1');
  await app.signInParent();
  await app.tap('Review 1 waiting');
  await app.see('Verify pays: coins 0 → 5');
  await app.tap(/^Verify Ava/, 'Back');
  await expect(app.button(/^Ava, Verified, 5 coins, Streak 1/)).toBeVisible();
});

test('Review is narrowed to one child, and Verify all takes only their days', async ({ app }) => {
  const shape = { children: 3, tasks: 2, days: 1, today: march(1), unreviewed: 1, seed: 7777 };
  await app.open(undefined, (await generateFamily(shape)).device);
  await app.signInParent();
  await app.tap('Review 3 waiting');
  await app.choose('Zoë');
  await expect(app.button(/^Verify (?!all)/)).toHaveCount(1);
  await app.tap('Verify all', 'Verify', 'Back');
  await expect(app.button('Review 2 waiting')).toBeVisible();
});

test('days with a suspicious date are marked, and a future one is left', async ({ app, page }) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  await app.openAfter([...addAva(), ...finishOn(1, 3, 9, 2)], `${march(3)}T20:00`);
  await app.signInParent();
  await app.tap(/^Review/);
  await app.see(/^Dated after today/, /^Completed after a later date/);
  await app.tap('Verify all');
  await app.see(
    'This includes 1 day with a suspicious date.',
    'This leaves 1 day dated after today.',
  );
  await app.tap('Verify', 'Back');
  await expect(app.button('Review 1 waiting')).toBeVisible();
});

test('thousands of days are drawn a few at a time, and verified at once', async ({ app }) => {
  const shape = { children: 1, tasks: 8, days: 2000, today: march(1), unreviewed: 2000 };
  await app.open(undefined, (await generateFamily(shape)).device);
  await app.signInParent();
  await app.tap(/^Review/, 'Verify all');
  await app.see('Verify 2000 days?');
  expect(await app.page.getByText('Reject', { exact: true }).count()).toBeLessThan(40);
  await app.tap('Verify');
  await app.see('Nothing to review. Completed days appear here.');
});
