import { generateFamily } from '@tools/fakes/generateFamily';
import { addAva, finishOn, march } from '../histories';
import { expect, MONDAY, test } from './fixtures';

async function openFamily(app, shape) {
  const whole = { children: 1, tasks: 2, days: 0, today: march(1), ...shape };
  await app.open(MONDAY, (await generateFamily(whole)).device);
}

test('Deduct stays chosen after a save, and Save says what it will do', async ({ app }) => {
  await app.openAfter([...addAva(), { do: 'adjust', amount: 6 }]);
  await app.openChildDetail();
  await app.tap('Adjust coins');
  await app.choose('Deduct');
  await app.fill({ Amount: '2', Reason: 'Sweets' });
  await app.tap('Save');
  await app.see('Ava has 4 coins');
  await app.fill({ Amount: '3', Reason: 'Comic' });
  await app.see('Save deducts 3: coins 4 → 1');
  await app.tap('Save');
  await app.see('Ava has 1 coin');
  await app.tap('Back');
  await app.see('Child details');
});

test('a message goes when its cause has', async ({ app, page }) => {
  await app.openAfter([...addAva(), ...finishOn(1, 2)], `${march(2)}T20:00`);
  await app.signInParent();
  await app.tap(/^Review/);
  await app.failSaves(true);
  await app.tap(/^Verify Ava, Tue/);
  await app.see("Couldn't save — please try again");
  await app.failSaves(false);
  await app.tap(/^Reject Ava, Tue/, 'Reject day');
  await expect(page.getByRole('alert')).toHaveCount(0);

  await app.tap('Back', /^Ava, /, 'Adjust coins');
  await app.choose('Deduct');
  await app.fill({ Amount: '9', Reason: 'Sweets' });
  await app.tap('Save');
  await app.see(/can't go below 0/);
  await app.choose('Add');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test.describe('a German device', () => {
  test.use({ locale: 'de-DE' });

  test('shows a tick at 19:05, among English words', async ({ app }) => {
    await app.openAfter(
      [...addAva(), { at: `${march(1)}T19:05`, do: 'finish' }],
      `${march(1)}T20:00`,
    );
    await app.signInParent();
    await app.tap(/^Review/);
    await app.see('19:05', /^Mon 1 Mar 2027/);
  });
});

test('a Hebrew name comes first in an English sentence', async ({ app }) => {
  await openFamily(app, { names: ['שרה'] });
  await app.openChildDetail('שרה');
  await app.tap('Adjust coins');
  const [name, words] = await app.text(/has 0 coins/).evaluate(({ firstChild: text }) =>
    ['ש', 'has'].map((part) => {
      const range = document.createRange();
      range.setStart(text, text.data.indexOf(part));
      range.setEnd(text, text.data.indexOf(part) + 1);
      return range.getBoundingClientRect().left;
    }),
  );
  expect(name).toBeLessThan(words);
});

test('a name that is taken, invisible or endless is refused beside its field', async ({ app }) => {
  await app.openAfter();
  await app.signInParent();
  await app.tap('Add child');
  await app.choose('Teal');
  for (const [name, message] of [
    ['ava ', /^Another child has this name and colour/],
    ['\u202e\u2800', 'Enter a name'],
    [`a${'\u0301\u0323'.repeat(40_000)}`, 'Use 20 characters or fewer'],
  ]) {
    await app.fill({ Name: name, PIN: '2222' });
    await app.tap('Save');
    await app.see(message);
  }
});

test('a child is deleted by their name as a keyboard types it', async ({ app }) => {
  await openFamily(app, { names: ['D’Arcy 🦄'] });
  await app.openChildDetail('D’Arcy 🦄');
  await app.tap('Delete child');
  await app.fill({ "Type the child's name": "D'Arcy" });
  await app.tap('Delete');
  await app.see('Add a child to get started.');
});

test('the 21st child and the 101st task are refused before the form', async ({ app }) => {
  await openFamily(app, { children: 20, tasks: 100 });
  await app.signInParent();
  await app.tap('Add child');
  await app.see(/up to 20 children/);
  await app.tap('OK', /^Ava, /, 'Add task');
  await app.see(/up to 100 tasks/);
  await expect(app.field('Title')).toHaveCount(0);
});

test('the parent PIN is not changed to itself', async ({ app }) => {
  await app.openAfter();
  await app.signInParent();
  await app.tap('Settings', 'Change parent PIN');
  await app.fill({ 'Current PIN': '1234', 'New PIN': '1234', 'Repeat new PIN': '1234' });
  await app.tap('Save');
  await app.see('That is the same as the current PIN');
});

test("a dialog's field and buttons keep above the keyboard's place", async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.openAfter();
  await app.signInParent();
  await app.tap('Settings', 'Change parent PIN');
  await app.field('Repeat new PIN').click();
  for (const control of [app.field('Repeat new PIN'), app.button('Save')]) {
    await expect(control).toBeInViewport({ ratio: 1 });
    const { y, height } = await control.boundingBox();
    expect(y + height).toBeLessThan(640 * 0.52);
  }
});
