import { version } from '../../package.json';
import { addAva, finishOn } from '../histories';
import { expect, test } from './fixtures';

test('a child is added once by a double tap, and edited without showing the PIN', async ({
  app,
}) => {
  await app.openAfter();
  await app.signInParent();
  await app.tap('Add child');
  await app.fill({ Name: '  Zoë ', PIN: '0000', 'Coins per completed day': '12' });
  await app.button('Save').dblclick();
  await app.see('12 coins a day');
  await app.tap('Edit profile');
  await expect(app.field('PIN')).toHaveValue('');
  await app.fill({ Name: '李明' });
  await app.tap('Save', 'Back', 'Lock');
  await expect(app.page.getByRole('button', { name: 'Streak' })).toHaveCount(2);
  await app.signInChild('李明', '0000');
});

test('faults are shown beside their fields and scrolled into view', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openAfter();
  await app.openChildDetail();
  await app.tap('Add task');
  await app.fill({ Title: '   ' });
  await app.tick('Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun');
  await app.choose('Kindness');
  await app.tap('Save');
  await expect(app.text('Enter a title')).toBeInViewport();
  await app.see('Choose at least one day');
  await app.fill({ Title: 'Hug' });
  await expect(app.text('Enter a title')).toHaveCount(0);
});

test('typed text survives a failed save and is not dropped without a question', async ({ app }) => {
  await app.openAfter();
  await app.openChildDetail();
  await app.tap('Add task');
  await app.fill({ Title: 'Read' });
  await app.failSaves(true);
  await app.tap('Save');
  await app.see("Couldn't save — please try again");
  await app.tap('Back', 'Keep editing');
  await expect(app.field('Title')).toHaveValue('Read');
  await app.tap('Back', 'Discard');
  await app.see('Child details');
});

test('tasks are ordered by drag and by the arrows', async ({ app, page }) => {
  await app.openAfter(addAva(['A', 'B', 'C']));
  await app.openChildDetail();
  await app.tap(/^Edit A/);
  await app.text(/^Drag a task/).scrollIntoViewIfNeeded();
  // Rows can be dragged once the list has measured them and placed them one by one.
  const positionOf = (handle) =>
    getComputedStyle(handle.closest('[style*="top:"]') ?? handle).position;
  await expect.poll(() => app.image('Drag C').evaluate(positionOf)).toBe('absolute');
  await app.image('Drag C').hover();
  const from = await app.image('Drag C').boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(400);
  await page.mouse.move(from.x + 24, from.y - 125, { steps: 25 });
  await page.waitForTimeout(400);
  await page.mouse.up();
  await expect(app.button('Move C up')).toBeDisabled();
  await app.tap('Move A down', 'Save', 'Back', 'Lock');
  await app.signInChild();
  await expect(page.getByRole('checkbox')).toHaveText([/C/, /B/, /A/]);
});

test('a deleted task stays in the days that had it', async ({ app }) => {
  await app.openAfter([...addAva(), ...finishOn(1)]);
  await app.openChildDetail();
  await app.tap('Delete Bed', 'Delete');
  await expect(app.button(/^Edit Bed/)).toHaveCount(0);
  await app.tap('Back', /^Review/);
  await app.see('Bed');
});

test('deleting a child takes their name, and removes all of their data', async ({ app }) => {
  await app.openAfter([...addAva(), ...finishOn(1)]);
  await expect.poll(app.spare).toContain('Ava');
  await app.openChildDetail();
  await app.tap('Delete child', 'Delete');
  await app.see('Type Ava to confirm');
  await app.fill({ "Type the child's name": ' ava ' });
  await app.tap('Delete', 'Lock');
  await app.see('No children yet — ask a parent to add one');
  expect(JSON.stringify(await app.stored())).not.toMatch(/Ava|Teeth|history/);
  await expect.poll(app.spare).not.toMatch(/Ava|Teeth/);
});

test('the parent PIN is changed, and all data erased, in Settings', async ({ app }) => {
  await app.openAfter([...addAva(), ...finishOn(1)]);
  await expect.poll(app.spare).toContain('Ava');
  await app.signInParent();
  await app.tap('Settings');
  await app.see(`Version ${version}`);
  await app.tap('Change parent PIN');
  await app.fill({ 'Current PIN': '1234', 'New PIN': '4321', 'Repeat new PIN': '4321' });
  await app.tap('Save', 'Back', 'Lock');
  await app.signInParent('4321');
  await app.tap('Settings', 'Erase all data');
  await app.fill({ 'Parent PIN': '1234', 'Type ERASE to confirm': 'ERASE' });
  await app.tap('Erase');
  await app.see('Try again');
  await app.fill({ 'Parent PIN': '4321' });
  await app.tap('Erase');
  await app.see('Get started');
  await expect.poll(app.stored).toEqual({});
  expect(await app.spare()).toBe('');
  await app.onboard();
});
