import { pageKey, ROOT_KEY } from '@/store/format/stored';
import { AppPage } from '@tools/browser/AppPage';
import { generateFamily } from '@tools/fakes/generateFamily';
import { CHILD_ID } from '@tools/replay/player';
import { addAva, finishOn, march, playerAfter } from '../histories';
import { expect, MONDAY, test } from './fixtures';

async function openWith(app, key, change) {
  const { device } = await playerAfter([...addAva(), ...finishOn(1)]);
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
  const before = await openWith(app, ROOT_KEY, (text) => text.replace('"format":1', '"format":2'));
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
  await openWith(app, pageKey(CHILD_ID, '2027-03'), (text) => text.slice(0, 50));
  await app.see(/^Ava's history for March 2027 is damaged/);
  await app.tap('Continue without it');
  await app.fill({ 'Parent PIN': '1234' });
  await app.tap('Continue');
  await app.see('Ava', '5 coins');
});

test("seven years of eight children fit in the browser's storage", async ({ app }) => {
  const shape = { children: 8, tasks: 12, days: 2557, today: march(1) };
  await app.open(MONDAY, (await generateFamily(shape)).device);
  await app.signInChild();
  for (const row of await app.page.getByRole('checkbox').all()) await row.click();
  await app.see('+5 coins', 'Streak 2558');
});
