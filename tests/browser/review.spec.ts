import { generateFamily } from '@tools/fakes/generateFamily';
import { addAva, finishOn, march } from '../histories';
import { expect, test } from './fixtures';

test('rejecting the middle of a five-day run leaves the days after it', async ({ app }) => {
  await app.openAfter([...addAva(), ...finishOn(1, 2, 3, 4, 5)], `${march(5)}T20:00`);
  await app.signInParent();
  await app.tap('Review');
  await app.see('⭐ Teeth', '7:00 pm');
  await app.tap('Reject Ava, Wed 3 Mar 2027');
  await app.see('Streak 5 → 2, coins 25 → 20');
  await app.fill({ 'Note (optional)': 'Teeth were not brushed' });
  await app.tap('Reject day', 'Back', 'Ava, Completed, 20 coins, Streak 2');
  await app.see(
    'Began on Thu 4 Mar 2027.',
    'The previous run ended on Wed 3 Mar 2027, which was rejected.',
    'Note: Teeth were not brushed',
    '2 of 2 done · 0 coins',
  );
  await expect(app.image('Best: 5')).toBeVisible();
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
  await app.tap('Review 1 waiting', /^Verify Ava/, 'Back');
  await expect(app.button('Ava, Verified, 5 coins, Streak 1')).toBeVisible();
});

test('a double tap on Verify does not verify the next day too', async ({ app }) => {
  await app.openAfter([...addAva(), ...finishOn(1, 2)], `${march(2)}T20:00`);
  await app.signInParent();
  await app.tap('Review');
  await app.button(/^Verify Ava, Tue/).dblclick({ delay: 60 });
  await expect(app.button(/^Verify Ava, Mon/)).toBeEnabled();
  await expect(app.button(/^Verify Ava/)).toHaveCount(1);
});

test('the end of a double tap on a dialog does not verify the day beneath it', async ({ app }) => {
  await app.openAfter([...addAva(), ...finishOn(1, 2, 3)], `${march(3)}T20:00`);
  await app.signInParent();
  await app.tap('Review', /^Reject Ava, Wed/);
  const beneath = await app.button(/^Verify Ava, Mon/).elementHandle();
  await expect(app.button('Reject day')).toBeEnabled();
  await app.button('Reject day').evaluate(async (confirm, verify) => {
    confirm.click();
    await new Promise((resolve) => setTimeout(resolve, 100));
    verify.click();
  }, beneath);
  await expect(app.button(/^Verify Ava, Mon/)).toBeEnabled();
  await expect(app.button(/^Verify Ava/)).toHaveCount(2);
});

test('days with a suspicious date are marked', async ({ app }) => {
  await app.openAfter([...addAva(), ...finishOn(1, 9, 2)], `${march(2)}T20:00`);
  await app.signInParent();
  await app.tap('Review');
  await app.see(/^Dated after today/, /^Completed after a later date/);
  await app.tap('Verify all');
  await app.see('This includes 2 days with a suspicious date.');
});

test('thousands of days are drawn a few at a time, and verified at once', async ({ app }) => {
  const shape = { children: 1, tasks: 8, days: 2000, today: march(1), unreviewed: 2000 };
  await app.open(undefined, (await generateFamily(shape)).device);
  await app.signInParent();
  await app.tap('Review', 'Verify all');
  await app.see('Verify 2000 days?');
  expect(await app.page.getByText('Reject', { exact: true }).count()).toBeLessThan(40);
  await app.tap('Verify');
  await app.see('Nothing to review. Completed days appear here.');
});
