import { ROOT_KEY } from '@/store/format/keys';
import { addAva, finishOn, march } from '../histories';
import { expect, test } from './fixtures';

const NEW_PINS = {
  'New parent PIN': '4321',
  'Repeat new parent PIN': '4321',
  'New PIN for Ava': '2222',
};

let backup;
test.beforeEach(async ({ app }) => {
  const steps = [...addAva(), ...finishOn(1, 2, 4, 5), { do: 'credit', date: march(3) }];
  await app.openAfter(steps, `${march(5)}T20:00`);
  await app.signInParent();
  await app.tap('Settings');
  await app.see('No backup has been saved yet.');
  backup = await app.saveBackup();
  await app.see(/^Last saved on Fri 5 Mar 2027 at 8:0\d pm\.$/);
});

test('a family saves a file, erases, restores and finds everything', async ({ app }) => {
  await app.tap('Erase all data');
  await app.fill({ 'Parent PIN': '1234', 'Type ERASE to confirm': 'ERASE' });
  await app.tap('Erase');
  await app.see('Get started');

  const savedByAnother = JSON.stringify(JSON.parse(backup), null, 4).replaceAll('\n', '\r\n');
  await app.pickBackup(`\ufeff${savedByAnother}`);
  await app.see(/^Saved on Fri 5 Mar 2027/, '25 coins, Streak 5');
  await app.fill({ ...NEW_PINS, 'New PIN for Ava': '4321' });
  await app.tap('Restore');
  await app.see('PIN already in use');
  await app.fill(NEW_PINS);
  await app.tap('Restore');
  await app.see('25 coins', 'Streak 5');

  await app.relaunch();
  await app.signInParent('4321');
  await app.tile('Ava').click();
  await app.see('Counted by a parent');
  await expect(app.text('2 of 2 done · 5 coins')).toHaveCount(5);
  await app.tap(/^Today/);
  await app.see('7:00 pm');
  await app.tap('Back', 'Back', 'Lock');
  await app.signInChild('Ava', '2222');
});

test('a restore over a family needs the PIN and the word, and outlives the lock', async ({
  app,
  page,
}) => {
  await app.tap('Back');
  await app.tile('Ava').click();
  await app.tap('Adjust coins');
  await app.fill({ Amount: '9', Reason: 'Later' });
  await app.tap('Save', 'Back', 'Back', 'Settings');

  // Android's picker sends the app to the background.
  const choosing = page.waitForEvent('filechooser');
  await app.tap('Restore from a backup');
  const chooser = await choosing;
  await app.setVisibility('hidden');
  await app.setVisibility('visible');
  await app.see('Who are you?');
  await chooser.setFiles({ name: 'b.json', mimeType: 'text/json', buffer: Buffer.from(backup) });

  await app.see('25 coins, Streak 5', 'To be replaced', '34 coins, Streak 5');
  await expect(app.field('New PIN for Ava')).toHaveCount(0);
  await app.tap('Restore');
  await app.see('Enter exactly 4 digits', 'Type ERASE in capitals');
  await app.fill({ 'Parent PIN': '1234', 'Type ERASE to confirm': 'ERASE' });
  await app.tap('Restore');
  await app.see('Backup restored', 'Who are you?', '25 coins');
  await app.tap('OK');
  await app.signInChild();
});

test('a long search for the file does not lose the restore', async ({ app, page }) => {
  const choosing = page.waitForEvent('filechooser');
  await app.tap('Restore from a backup');
  const chooser = await choosing;
  await page.clock.fastForward('06:00');
  await chooser.setFiles({ name: 'b.json', mimeType: 'text/json', buffer: Buffer.from(backup) });
  await app.see('To be replaced');
  await page.clock.runFor(3000);
  await app.see('To be replaced');
});

test('a bad file is named, and changes nothing', async ({ app }) => {
  const before = await app.stored();
  for (const [text, message] of [
    ['', /empty/],
    [backup.slice(0, 300), /cut short/],
    ['{"hello":1}', /not a backup/],
    [backup.replace('"coinBalance":25', '"coinBalance":99'), /Ava's coins do not add up/],
    [backup.replace('"format":3', '"format":4'), /newer version/],
  ]) {
    await app.pickBackup(text);
    await app.see('Nothing was restored', message);
    await app.tap('OK');
  }
  expect(await app.stored()).toEqual(before);
});

test('damaged data with no spare copy is replaced by a backup', async ({ app, page }) => {
  await app.loseSpare();
  await page.evaluate((key) => localStorage.setItem(key, '{'), ROOT_KEY);
  await page.goto('/');
  await app.pickBackup(backup);
  await app.fill({ ...NEW_PINS, 'Type ERASE to confirm': 'ERASE' });
  await app.tap('Restore');
  await app.see('25 coins', 'Streak 5');
});
