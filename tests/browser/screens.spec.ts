import { AxeBuilder } from '@axe-core/playwright';
import { ROOT_KEY } from '@/store/format/stored';
import { generateFamily } from '@tools/fakes/generateFamily';
import { expect, test } from './fixtures';

// Visits every screen and dialog. Screenshots are left in test-results/screens/.

const SIZES = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
  landscape: { width: 1180, height: 820 },
};
const TODAY = '2027-03-10';
const LONG_NAME = 'Wolfgangmaximilianus';

/** Names what is wider than the window, cut off by its box, or too small to tap. */
function findLayoutFaults() {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter((node) => node.checkVisibility());
  const nameOf = (node) => node.getAttribute('aria-label') ?? node.textContent;
  const faults = [];
  for (const node of shown('[dir=auto]:not(input, textarea)')) {
    const { left, right } = node.getBoundingClientRect();
    const box = node.parentElement.getBoundingClientRect();
    const isOutside =
      left < Math.max(0, box.left) - 1 || right > Math.min(innerWidth, box.right) + 1;
    const isCut =
      node.scrollWidth > node.clientWidth + 1 || node.scrollHeight > node.clientHeight + 4;
    if (isOutside || isCut) faults.push(`Clipped: ${nameOf(node)}`);
  }
  for (const node of shown(
    'button, input, textarea, [role=checkbox], [role=radio], [role=switch]',
  )) {
    const isForChild = /^\d$|^Brush|^W+ \d+$/.test(nameOf(node));
    const least = Math.min(node.offsetWidth, node.offsetHeight);
    if (least < (isForChild ? 72 : 48)) faults.push(`Small: ${nameOf(node)}`);
  }
  return faults;
}

function inspector(page, folder) {
  return async (name) => {
    await page.screenshot({ path: `test-results/screens/${folder}/${name}.png` });
    expect.soft(await page.evaluate(findLayoutFaults), name).toEqual([]);
    const { violations } = await new AxeBuilder({ page }).analyze();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
    expect.soft(serious, name).toEqual([]);
  };
}

async function tourChild(app, inspect, name) {
  await expect(app.tile(name)).toBeVisible();
  await inspect('home');
  await app.tile(name).click();
  await app.enterPin('9999');
  await app.see('Try again');
  await inspect('child-pin');
  await app.enterPin('1111');
  const rows = app.page.getByRole('checkbox');
  await rows.first().click();
  await app.page.waitForTimeout(400);
  await inspect('checklist');
  for (const row of (await rows.all()).slice(1)) await row.click();
  await app.see('Tap to go on');
  await app.page.waitForTimeout(900);
  await inspect('celebration');
  await app.tap(/Tap to go on/);
  await inspect('checklist-done');
  await app.tap('Exit');
}

async function tourParent(app, inspect, name) {
  const visit = async (button, shot, ...exits) => {
    await app.button(button).first().click();
    await app.page.waitForTimeout(500);
    await inspect(shot);
    await app.tap(...exits);
  };
  await visit('Parent panel', 'parent-pin');
  await visit('Forgot PIN?', 'forgot-pin', 'Cancel');
  await app.enterPin('1234');
  await app.see('Parent Panel');
  await inspect('parent-panel');
  await visit('Add child', 'child-editor', 'Back');
  await app.tile(name).click();
  await inspect('child-detail');
  await visit('Adjust coins', 'coin-adjust', 'Back');
  await visit(/^Edit .*Morning/, 'task-editor');
  await app.text(/^Drag a task/).scrollIntoViewIfNeeded();
  await inspect('task-order');
  await app.tap('Back');
  await visit(/^Delete (?!child)/, 'delete-task', 'Cancel');
  await visit('Delete child', 'delete-child', 'Cancel');
  await inspect('child-history');
  await app.tap('Back');
  await visit('Review', 'review');
  await visit(/^Reject /, 'reject', 'Cancel');
  await visit('Verify all', 'verify-all', 'Cancel', 'Back');
  await visit('Settings', 'settings');
  await visit('Change parent PIN', 'change-pin', 'Cancel');
  await visit('Erase all data', 'erase', 'Cancel');
}

async function tour(app, folder, shape) {
  const { device, family } = await generateFamily({
    today: TODAY,
    unreviewed: shape.days,
    ...shape,
  });
  await app.open(`${TODAY}T07:30`, device);
  await app.page.evaluate(() => {
    // The celebration would close by itself before it has been checked.
    const setTimer = window.setTimeout;
    window.setTimeout = (run, ms, ...rest) => (ms === 4000 ? 0 : setTimer(run, ms, ...rest));
  });
  const inspect = inspector(app.page, folder);
  await tourChild(app, inspect, family.children[0].name);
  await tourParent(app, inspect, family.children[0].name);
}

for (const [size, viewport] of Object.entries(SIZES)) {
  test.describe(size, () => {
    test.use({ viewport });

    test('every screen fits and is accessible', async ({ app }) => {
      test.slow();
      await tour(app, size, { children: 4, tasks: 6, days: 13, seed: 7 });
    });

    test('onboarding and the error screen fit and are accessible', async ({ app, page }) => {
      const inspect = inspector(page, size);
      await app.open();
      await app.see('Get started');
      await inspect('onboarding-welcome');
      await app.tap('Get started');
      await inspect('onboarding-pin');
      await app.enterPin('12341234');
      await app.fill({ Name: 'Ava', PIN: '1111' });
      await app.choose('Yellow');
      await inspect('onboarding-child');
      await app.tap('Next');
      await expect(app.button('No verse')).toBeEnabled();
      await inspect('onboarding-verse');
      await app.tap('No verse');
      await app.signInChild();
      await inspect('checklist-empty');
      await page.evaluate((key) => localStorage.setItem(key, '{'), ROOT_KEY);
      await app.relaunch();
      await app.see('Your data is damaged');
      await inspect('load-fault');
    });
  });
}

test.describe('the longest content on the smallest phone', () => {
  test.use({ viewport: SIZES.small });

  test('nothing is clipped', async ({ app }) => {
    test.slow();
    await tour(app, 'longest', {
      children: 2,
      tasks: 20,
      days: 1234,
      names: [LONG_NAME, '👨‍👩‍👧 李明'],
      titleOf: (index) => ` ${index + 1}`.padStart(40, 'W'),
    });
  });
});
