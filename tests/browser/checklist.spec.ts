import { addAva, finishOn, march, SCHOOL_DAYS } from '../histories';
import { expect, test } from './fixtures';

const morningOf = (day) => `${march(day)}T07:00`;

test('fast taps all count, and a double tap on the last pays once and celebrates', async ({
  app,
}) => {
  await app.openAfter(addAva(['A', 'B', 'C', 'D']));
  await app.signInChild();
  await app.checkbox(/^[ABC]$/).evaluateAll((rows) => rows.forEach((row) => row.click()));
  await app.see('3 of 4 done');
  await app.checkbox('D').dblclick({ delay: 60 });
  await app.page.waitForTimeout(1000);
  await app.see('+5 coins');
  await app.tap(/Tap to go on/);
  await app.see('5 coins');
});

test('a tick and an untick survive a restart', async ({ app }) => {
  await app.openAfter();
  await app.signInChild();
  await app.tick('Teeth', 'Teeth', 'Bed');
  await app.relaunch();
  await app.signInChild();
  await expect(app.checkbox('Bed')).toBeChecked();
  await expect(app.checkbox('Teeth')).not.toBeChecked();
});

test('a failed save is shown and ticks nothing', async ({ app }) => {
  await app.openAfter();
  await app.signInChild();
  await app.failSaves(true);
  await app.tick('Teeth');
  await app.see("Couldn't save — please try again");
  await expect(app.checkbox('Teeth')).not.toBeChecked();
  await app.failSaves(false);
  await app.tick('Teeth');
  await expect(app.checkbox('Teeth')).toBeChecked();
  await expect(app.page.getByRole('alert')).toHaveCount(0);
});

test('a weekend without tasks is skipped, and day 3 is a milestone', async ({ app }) => {
  await app.openAfter([...addAva(['Teeth'], SCHOOL_DAYS), ...finishOn(4, 5)], morningOf(6));
  await app.signInChild();
  await app.see('Rest day. Your streak is safe.');
  await expect(app.image('Flame lit')).toBeVisible();
  await app.relaunch(morningOf(8));
  await app.signInChild();
  await app.see('Finish today for 3 days in a row!');
  for (const name of ['Flame not lit', 'Friday: done', 'Sunday: rest day', 'Today: to do']) {
    await expect(app.image(name)).toBeVisible();
  }
  await app.tick('Teeth');
  await app.see('+5 coins', 'Streak 3', '3 days in a row!');
  await expect(app.text('New best!')).toHaveCount(0);
});

test('midnight passes over an open checklist', async ({ app, page }) => {
  await app.openAfter([...addAva(), ...finishOn(1)], `${march(2)}T23:55`);
  await app.signInChild();
  await app.tick('Teeth');
  await app.see('Streak 1', '1 of 2 done');
  await page.clock.fastForward('06:00');
  await app.see('Streak 0', '0 of 2 done');
  await expect(app.image('Tuesday: partly done')).toBeVisible();
});

test('a checklist in the background does not open the next day', async ({ app, page }) => {
  await app.openAfter(addAva(), `${march(1)}T23:55`);
  await app.signInChild();
  await app.setVisibility('hidden');
  const before = await app.stored();
  await page.clock.runFor('10:00');
  expect(await app.stored()).toEqual(before);
  await app.setVisibility('visible');
  await expect(app.image('Monday: missed')).toBeVisible();
});

test("a tap on yesterday's list ticks nothing and shows today's", async ({ app, page }) => {
  await app.openAfter(addAva(), `${march(2)}T23:55`);
  await app.signInChild();
  await app.tick('Teeth');
  await page.clock.pauseAt(new Date(`${march(3)}T04:58Z`));
  await app.setClock(`${march(3)}T00:01`);
  await app.tick('Bed');
  await app.see('0 of 2 done');
});

test('coming to the foreground on another day recalculates Home', async ({ app }) => {
  await app.openAfter([...addAva(), ...finishOn(1)], `${march(1)}T20:00`);
  await app.see('Streak 1');
  await app.setVisibility('hidden');
  await app.setClock(morningOf(3));
  await app.setVisibility('visible');
  await app.see('Streak 0', 'Wednesday 3 March');
});

test("a day finished by a parent's edit is announced, then celebrated once", async ({ app }) => {
  await app.openAfter([...addAva(), { do: 'toggle', task: 'Teeth' }]);
  await app.openChildDetail();
  await app.tap('Delete Bed');
  await app.see(/this finishes today and pays 5 coins\.$/);
  await app.tap('Delete', 'Back', 'Lock');
  await app.signInChild();
  await app.see('+5 coins');
  await app.tap(/Tap to go on/, 'Exit');
  await app.signInChild();
  await app.see('All done for today!');
});

test('with reduced motion, a tick and the celebration are still', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.openAfter();
  await app.signInChild();
  await app.tick('Teeth');
  await expect(page.getByTestId('tick-motion')).toHaveCSS('animation-name', 'none');
  await app.tick('Bed');
  await app.see('+5 coins');
  await app.button(/Tap to go on/).click({ trial: true });
  await expect(page.getByTestId('confetti')).toHaveCount(0);
});

test('a tablet in landscape shows Morning and Evening side by side', async ({ app, page }) => {
  await app.openAfter();
  await app.openChildDetail();
  await app.tap(/^Edit Bed/);
  await app.choose('Evening');
  await app.tap('Save', 'Back', 'Lock');
  await app.signInChild();
  const drop = async () =>
    (await app.heading('Evening').boundingBox()).y - (await app.heading('Morning').boundingBox()).y;
  await page.setViewportSize({ width: 1180, height: 820 });
  await expect.poll(drop).toBe(0);
  await page.setViewportSize({ width: 820, height: 1180 });
  await expect.poll(drop).toBeGreaterThan(72);
});
