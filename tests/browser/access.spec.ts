import { march } from '../histories';
import { expect, test } from './fixtures';

test('onboarding checks the PINs, and starts again cleanly when cut short', async ({ app }) => {
  await app.open();
  await app.tap('Get started');
  await app.enterPin('12341235');
  await app.see("The PINs don't match", 'Create a parent PIN');
  await app.enterPin('12341234');
  await expect(app.field('Name')).toHaveValue('');
  await expect(app.page.getByRole('radio', { checked: true })).toHaveCount(0);
  await app.fill({ Name: 'Ava', PIN: '1234' });
  await app.choose('Red');
  await app.tap('Next');
  await app.see('PIN already in use');
  await app.relaunch();
  await app.see('Get started');
  expect(await app.stored()).toEqual({});
});

test('no reload or browser history leads back in', async ({ app, page }) => {
  await app.openAfter();
  for (const signIn of [() => app.openChildDetail(), () => app.signInChild()]) {
    await signIn();
    await page.reload();
    await app.see('Who are you?');
    await signIn();
    await page.goBack();
    await page.goForward();
    await app.see('Who are you?');
  }
});

test('Lock and Exit leave nothing of the screens behind', async ({ app, page }) => {
  await app.openAfter();
  await app.signInParent();
  await app.tap('Lock');
  await expect(page.getByText('Add child')).toHaveCount(0);
  await app.signInChild();
  await app.tap('Exit');
  await expect(page.getByText('Teeth')).toHaveCount(0);
});

test('the background ends a parent at once, and a child after 15 minutes', async ({ app }) => {
  const leaveUntil = async (time) => {
    await app.setVisibility('hidden');
    await app.setClock(`${march(1)}T${time}`);
    await app.setVisibility('visible');
  };
  await app.openAfter();
  await app.openChildDetail();
  await app.tap('Delete child');
  await leaveUntil('07:01');
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
  await app.signInChild();
  await leaveUntil('07:15');
  await app.tick('Teeth');
  await leaveUntil('07:31');
  await app.see('Who are you?');
});

test('an edited form does not hold the Parent Panel open', async ({ app, page }) => {
  await app.openAfter();
  await app.openChildDetail();
  await app.tap('Add task');
  await app.fill({ Title: 'Half typed' });
  await page.clock.fastForward('05:01');
  await app.see('Who are you?');
  await expect(page.getByText(/Add task|Discard/)).toHaveCount(0);
  await app.signInChild();
});

for (const [who, minutes, signIn, text] of [
  ['parent', 5, (app) => app.signInParent(), 'Parent Panel'],
  ['child', 15, (app) => app.signInChild(), 'Morning'],
]) {
  test(`a ${who} is sent Home ${minutes} minutes after the last touch`, async ({ app, page }) => {
    const almost = minutes * 60_000 - 30_000;
    await app.openAfter();
    await signIn(app);
    await page.clock.fastForward(almost);
    await app.text(text).click();
    await page.clock.fastForward(almost);
    await app.see(text);
    await page.clock.fastForward(31_000);
    await app.see('Who are you?');
  });
}

test('"Too many tries" goes when the lock ends, in a form too', async ({ app, page }) => {
  await app.openAfter();
  await app.signInParent();
  await app.tap('Settings', 'Erase all data');
  await app.fill({ 'Parent PIN': '0000', 'Type ERASE to confirm': 'ERASE' });
  for (let tries = 0; tries < 6; tries++) await app.tap('Erase');
  await app.see(/^Too many tries/);
  await page.clock.fastForward(31_000);
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test.describe('a forgotten parent PIN', () => {
  test.beforeEach(async ({ app }) => {
    await app.openAfter();
    await app.tap('Parent panel', 'Forgot PIN?');
    await app.see(/all data will be lost/, /a child cannot do this unnoticed/);
    await app.tap('Start the wait', 'OK', 'Back');
    await app.see(/All data can be erased from Thursday 4 March at 7:0\d am/);
  });

  test('offers a backup and erases after the wait, and never by itself', async ({ app }) => {
    await app.relaunch(`${march(5)}T07:00`);
    await expect(app.tile('Ava')).toBeVisible();
    await app.tap('Parent panel', 'Forgot PIN?');
    expect(await app.saveBackup()).toContain('"name":"Ava"');
    await app.fill({ 'Type ERASE to confirm': 'ERASE' });
    await app.tap('Erase');
    await app.see('Get started');
    await expect.poll(app.stored).toEqual({});
  });

  test('is cancelled by the right PIN', async ({ app }) => {
    await app.signInParent();
    await app.relaunch(`${march(5)}T07:00`);
    await app.tap('Parent panel', 'Forgot PIN?');
    await app.see('Start the wait');
  });
});
