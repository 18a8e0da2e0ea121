import verses from '@assets/verses.json';
import { addAva, finishOn, march } from '../histories';
import { expect, test } from './fixtures';

const THREE = ['Teeth', 'Bed', 'Bag'];

async function addTasks(app, titles, daysOff = []) {
  await app.openChildDetail();
  for (const title of titles) {
    await app.tap('Add task');
    await app.fill({ Title: title });
    await app.tick(...daysOff);
    await app.tap('Save');
  }
  await app.tap('Back', 'Lock');
}

async function completeThreeTasks(app) {
  await app.onboard();
  await addTasks(app, THREE);
  await app.signInChild();
  await app.tick(...THREE);
}

const CHECKS = {
  '1: fresh install': async (app) => {
    await app.onboard();
    await expect(app.page.getByRole('button', { name: 'Streak' })).toHaveCount(1);
    await app.see('Ava', '0 coins', 'Streak 0', 'Monday 1 March');
  },

  '2: duplicate PIN': async (app) => {
    await app.onboard();
    await app.signInParent();
    const before = await app.stored();
    await app.tap('Add child');
    await app.fill({ Name: 'Ben', PIN: '1111' });
    await app.tap('Save');
    await app.see('PIN already in use');
    await expect(app.field('Name')).toHaveValue('Ben');
    expect(await app.stored()).toEqual(before);
  },

  '3: weekday filter': async (app) => {
    await app.onboard();
    await addTasks(app, ['Bins'], ['Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun']);
    await app.setClock(`${march(2)}T07:00`);
    await app.signInChild();
    await app.see('Nothing to do today — enjoy!');
  },

  '4: day completion': async (app) => {
    await completeThreeTasks(app);
    await app.see('+5 coins', 'Streak 1');
    await expect(app.page.getByTestId('confetti').locator('> *')).toHaveCount(100);
    await expect(app.button('Exit')).toBeVisible();
    await app.see('5 coins', 'Streak 1', '3 of 3 done');
  },

  '5: locked after completion': async (app) => {
    await completeThreeTasks(app);
    await app.tap(/Tap to go on/);
    const before = await app.stored();
    await app.checkbox('Bed').click({ force: true });
    await expect(app.checkbox('Bed')).toBeChecked();
    expect(await app.stored()).toEqual(before);
  },

  '6: rejection': async (app) => {
    await completeThreeTasks(app);
    await app.tap(/Tap to go on/, 'Exit');
    await app.signInParent();
    await app.tap(/^Review/, /^Reject Ava/);
    await app.see('Streak 1 → 0, coins 5 → 0');
    await app.fill({ 'Note (optional)': ' The bed is not made 🛏️ ' });
    await app.tap('Reject day', 'Back');
    await expect(app.button(/^Ava, Rejected, 0 coins, Streak 0/)).toBeVisible();
    await app.tap('Lock');
    await app.signInChild();
    await app.see('Your parent says: The bed is not made 🛏️', 'Tomorrow is a fresh start.');
    await expect(app.checkbox('Bed')).toBeDisabled();
  },

  '7: manual deduction': async (app) => {
    await app.onboard();
    await app.openChildDetail();
    await app.tap('Adjust coins');
    await app.fill({ Amount: '3', Reason: 'Helped' });
    await app.button('Save').dblclick();
    await app.see('Ava has 3 coins', 'Helped', '+3');
    const before = await app.stored();
    await app.choose('Deduct');
    await app.fill({ Amount: '5', Reason: 'Sweets' });
    await app.tap('Save');
    await app.see("Ava has 3 coins. The balance can't go below 0");
    expect(await app.stored()).toEqual(before);
  },

  '8: verse setting': async (app) => {
    const { text, ref } = verses[9921 % verses.length];
    await app.onboard('Show a daily verse');
    await app.see(text, ref);
    await app.signInParent();
    await app.tap('Settings');
    await app.page.getByRole('switch', { name: 'Daily verse' }).click();
    await app.tap('Back', 'Lock');
    await app.see('Who are you?');
    await expect(app.page.getByText(ref)).toHaveCount(0);
  },

  '9: PIN lockout': async (app) => {
    await app.onboard();
    await app.tap('Parent panel');
    await app.enterPin('0000'.repeat(4));
    await app.see('Try again');
    await app.enterPin('000');
    await app.page.clock.pauseAt((await app.page.evaluate(() => Date.now())) + 5000);
    await app.enterPin('0');
    await app.see('Too many tries. Wait 30 seconds');
    await app.tap('Back');
    await app.page.clock.runFor(29_000);
    await app.tap('Parent panel');
    await app.see('Too many tries. Wait 1 second');
    await expect(app.button('1')).toBeDisabled();
    await app.page.clock.resume();
    await app.enterPin('1234');
    await app.see('Parent Panel');
  },
};

for (const [name, check] of Object.entries(CHECKS)) {
  test(`check ${name}`, async ({ app }) => {
    await app.open();
    await check(app);
  });

  test(`check 10: offline, ${name}`, async ({ app, context }) => {
    await app.open();
    await app.see('Get started');
    await context.setOffline(true);
    await check(app);
  });
}

test('check 11: missed day', async ({ app }) => {
  await app.openAfter([...addAva(), ...finishOn(1)], `${march(2)}T07:00`);
  await app.signInChild();
  await app.finishDay('Teeth', 'Bed');
  await app.relaunch();
  await expect(app.button('Ava, 10 coins, Streak 2, Flame lit, All done')).toBeVisible();
  await app.relaunch(`${march(4)}T07:00`);
  await expect(app.button(/^Ava, 10 coins, Streak 0, Flame not lit/)).toBeVisible();
  await app.signInChild();
  await app.see('Best 2', 'Finish today for a fresh start!');
  await expect(app.image('Wednesday: missed')).toBeVisible();
});
