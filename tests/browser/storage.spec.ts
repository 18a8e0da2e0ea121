import { pageKey, ROOT_KEY } from '@/store/format/keys';
import { AppPage } from '@tools/browser/AppPage';
import { generateFamily } from '@tools/fakes/generateFamily';
import { CHILD_ID } from '@tools/replay/player';
import format1 from '../fixtures/format-1.json';
import { addAva, finishOn, march, playerAfter } from '../histories';
import { expect, MONDAY, test } from './fixtures';

const MARCH = pageKey({ childId: CHILD_ID, month: '2027-03' });

async function openWith(app, prefix, change) {
  const { device } = await playerAfter([...addAva(), ...finishOn(1)]);
  const key = [...device.values.keys()].find((one) => one.startsWith(prefix));
  device.values.set(key, change(device.values.get(key)));
  await app.open(MONDAY, device);
  return { ...Object.fromEntries(device.values), pinSalt: device.salt };
}

test('a second tab is told that the app is open, until the first closes', async ({
  app,
  context,
}) => {
  await app.openAfter();
  await app.signInChild();
  const second = new AppPage(await context.newPage());
  await second.page.goto('/');
  await expect(second.heading('The app is already open')).toBeVisible();
  await app.tick('Teeth');
  await app.see('1 of 2 done');
  await app.page.close();
  await second.tap('Retry');
  await second.signInChild();
  await expect(second.checkbox('Teeth')).toBeChecked();
});

test('data from a newer version is left alone', async ({ app }) => {
  const before = await openWith(app, ROOT_KEY, (text) => text.replace('"format":3', '"format":4'));
  await app.tap('Retry');
  await app.see('This app needs an update');
  expect(await app.stored()).toEqual(before);
});

test('damaged data is left alone until a parent erases it', async ({ app }) => {
  const before = await openWith(app, ROOT_KEY, (text) => text.slice(0, 50));
  await app.see('Your data is damaged');
  await app.tap('Retry', 'Erase and start again');
  expect(await app.stored()).toEqual(before);
  await app.fill({ 'Type ERASE to confirm': 'ERASE' });
  await app.tap('Erase');
  await app.see('Get started');
});

test('a parent can go on without a damaged month', async ({ app }) => {
  await openWith(app, MARCH, (text) => text.slice(0, 50));
  await app.see(/^Ava's history for March 2027 is damaged/);
  await app.tap('Continue without it');
  await app.fill({ 'Parent PIN': '1234' });
  await app.tap('Continue');
  await app.see('Ava', '5 coins');
});

test('with the PIN forgotten, a damaged month still leads to a backup and erasing', async ({
  app,
}) => {
  await openWith(app, MARCH, (text) => text.slice(0, 50));
  await app.tap('Forgot PIN?', 'Start the wait', 'OK');
  await app.relaunch(`${march(5)}T07:00`);
  await app.tap('Forgot PIN?');
  await expect(app.button('Erase')).toHaveCount(0);
  expect(await app.saveBackup()).toContain('"coinBalance":5');
  await app.fill({ 'Type ERASE to confirm': 'ERASE' });
  await app.tap('Erase');
  await app.see('Get started');
});

test('the family comes back from the spare copy after local storage is emptied', async ({
  app,
  page,
}) => {
  await app.openAfter([...addAva(), ...finishOn(1)], `${march(2)}T07:00`);
  await app.signInChild();
  await app.finishDay('Teeth', 'Bed');
  await expect.poll(app.spare).toContain('"coinBalance":10');
  await page.evaluate(() => localStorage.clear());
  await app.relaunch();
  await app.see(
    'Some of your data is missing',
    '10 coins, Streak 2',
    /spare copy from Tue 2 Mar 2027/,
  );
  await expect(page.getByRole('button')).toHaveText(['Use the spare copy', 'Retry']);
  await app.tap('Use the spare copy');
  await app.see('10 coins', 'Streak 2');
  await app.relaunch();
  await app.signInChild();
  await expect(app.checkbox('Bed')).toBeChecked();
});

test('a full storage is named, and deleting a child makes room at once', async ({ app, page }) => {
  const shape = {
    children: 20,
    tasks: 100,
    days: 0,
    today: '2027-02-28',
    titleOf: (n) => `Task ${n}`,
  };
  await app.open(MONDAY, (await generateFamily(shape)).device);
  await app.see('Who are you?');
  await page.evaluate(() => {
    for (let size = 2 ** 22, n = 0; size >= 1; size /= 2) {
      try {
        for (;;) localStorage.setItem(`filler${n++}`, 'x'.repeat(size));
      } catch {}
    }
  });
  await app.signInChild();
  await app.see("Couldn't save — please try again", /^The storage is full/);
  await app.tap('Exit');
  await app.openChildDetail('Ben');
  await app.tap('Delete child');
  await app.fill({ "Type the child's name": 'Ben' });
  await app.tap('Delete', 'Lock');
  await app.signInChild();
  await app.tick('Task 0');
  await app.see('1 of 100 done');
});

test('what release 1 stored opens, and again once it is upgraded', async ({ app }) => {
  const device = { values: new Map(Object.entries(format1.values)), salt: format1.salt };
  await app.open('2027-04-02T08:00', device);
  await app.see('Ava', '15 coins', 'Streak 5');
  await expect.poll(async () => JSON.stringify(await app.stored())).not.toContain('format\\":1');
  await app.relaunch();
  await app.signInParent();
  await expect(app.button(/^Ava, Completed, 15 coins, Streak 5, 14 coins waiting/)).toBeVisible();
});

test("seven years of eight children fit in the browser's storage", async ({ app }) => {
  const shape = { children: 8, tasks: 12, days: 2557, today: march(1) };
  await app.open(MONDAY, (await generateFamily(shape)).device);
  await app.signInChild();
  for (const row of await app.page.getByRole('checkbox').all()) await row.click();
  await app.see('+5 coins', 'Streak 2558');
});

test('a device whose spare never works sets up after Retry, and Settings says so', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    indexedDB.open = () => {
      throw new Error('Refused');
    };
  });
  await app.open();
  await app.see("Couldn't read your data");
  await expect(page.getByRole('button')).toHaveText(['Retry']);
  await app.tap('Retry', 'Go on without the spare copy', 'Go on');
  await app.onboard();
  await app.signInParent();
  await app.tap('Settings');
  await app.see('The spare copy is failing');
});

test('a backup is prompted after two weeks, put off for a month, and saved in one tap', async ({
  app,
}) => {
  await app.openAfter([...addAva(), ...finishOn(1)], `${march(15)}T07:00`);
  await app.signInParent();
  await app.tap('In a month');
  await expect(app.button('Save a backup')).toHaveCount(0);
  await app.relaunch('2027-04-16T21:00');
  await app.signInParent();
  await app.tap('Save a backup');
  await app.see(
    'Check your downloads',
    /habit-tracker-2027-04-16-210\d+\.json.*still on this device/,
  );
  await app.tap('OK');
  await expect(app.button('Save a backup')).toHaveCount(0);
  await app.tap('Settings', 'Erase all data', 'Save a backup first');
  await app.see('Check your downloads');
});

test('a family found in the spare outlives the one that was set up past it', async ({
  app,
  page,
}) => {
  await app.openAfter([...addAva(), ...finishOn(1)]);
  await expect.poll(app.spare).toContain('"coinBalance":5');
  await page.addInitScript(() => {
    if (localStorage.length > 0) return;
    indexedDB.open = () => {
      throw new Error('Refused');
    };
  });
  await page.evaluate(() => localStorage.clear());
  await app.relaunch();
  await app.tap('Retry', 'Go on without the spare copy', 'Go on');
  await app.onboard();
  await app.relaunch();
  await app.signInParent();
  await app.tap('Settings', 'Delete that family');
  await app.fill({ "That family's parent PIN": '9999' });
  await app.tap('Delete');
  await app.see('Try again');
  await app.tap('Cancel', 'Erase all data');
  await app.see(/^The earlier family in the spare copy stays/);
  await app.fill({ 'Parent PIN': '1234', 'Type ERASE to confirm': 'ERASE' });
  await app.tap('Erase', 'Use the spare copy');
  await app.see('5 coins', 'Streak 1');
});
