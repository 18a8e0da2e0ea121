import { AxeBuilder } from '@axe-core/playwright';
import { ROOT_KEY } from '@/store/format/keys';
import { generateFamily } from '@tools/fakes/generateFamily';
import { doubleText } from './doubleText';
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
    const isForChild = /^\d$|^Brush teeth$|^W+ \d+$/.test(nameOf(node));
    const least = Math.min(node.offsetWidth, node.offsetHeight);
    // Seven dates share the width of the smallest phone.
    const isDate = /^\w{3} \d+ \w{3} \d{4}/.test(nameOf(node));
    if (least < (isForChild ? 72 : isDate ? 44 : 48)) faults.push(`Small: ${nameOf(node)}`);
  }
  return faults;
}

/** Names each ordinary word that is split over two lines, and any scrolling area left with no room. */
function findLargeTextFaults() {
  const faults = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    for (const { 0: word, index } of texts.currentNode.data.matchAll(/[A-Za-z\d]+/g)) {
      const range = new Range();
      range.setStart(texts.currentNode, index);
      range.setEnd(texts.currentNode, index + word.length);
      if (range.getClientRects().length > 1) faults.push(`Broken: ${word}`);
    }
  }
  const heights = [...document.querySelectorAll('div')]
    .filter((node) => getComputedStyle(node).overflowY === 'auto')
    .map((node) => node.clientHeight);
  return [
    ...new Set(faults),
    ...(Math.max(...heights) < innerHeight / 4 ? ['No room to scroll'] : []),
  ];
}

function inspector(page, folder) {
  return async (name) => {
    // Text that is still scaling would be measured wrongly.
    await page.evaluate(() =>
      Promise.allSettled(document.getAnimations().map((one) => one.finished)),
    );
    await page.screenshot({ path: `test-results/screens/${folder}/${name}.png` });
    expect.soft(await page.evaluate(findLayoutFaults), name).toEqual([]);
    if (folder === 'doubled') {
      expect.soft(await page.evaluate(findLargeTextFaults), name).toEqual([]);
    }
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
  await visit(/^Give today off/, 'day-off');
  await visit('Only some tasks', 'tasks-off', 'Cancel');
  await visit('Days off', 'days-off');
  await app.tick('Everyone', 'Thu 11 Mar 2027', 'Tue 16 Mar 2027');
  await inspect('days-off-range');
  await app.tick('Leaves in the evening', 'Every second week');
  await inspect('days-off-options');
  await app.tap('Give these days off');
  await visit(/^Skip the next one/, 'days-off-cancel', 'Keep them');
  await inspect('days-off-planned');
  await app.tap('Back');
  await visit('Add child', 'child-editor', 'Back');
  await app.tile(name).click();
  await app.see('Last 14 days');
  await inspect('child-detail');
  await visit('Adjust coins', 'coin-adjust');
  await app.fill({ Amount: '2', Reason: 'Helped' });
  await app.tap('Save', 'Back');
  await visit('Savings goal', 'goal');
  await app.fill({ Title: 'Roller skates', 'Price in coins': '120' });
  await app.tap('Save');
  await visit('History', 'history');
  await visit(/^Tue 9 Mar 2027/, 'day', 'Back', 'Back');
  await visit('Add common tasks', 'common-tasks', 'Back');
  await visit('Copy from a sibling', 'sibling-tasks', 'Back');
  await visit(/^Edit .*Morning/, 'task-editor');
  await app.field('Or any one emoji').scrollIntoViewIfNeeded();
  await inspect('task-icons');
  await app.tap('Back');
  await visit(/^Delete (?!child)/, 'delete-task', 'Cancel');
  await inspect('child-tasks');
  await visit('Delete child', 'delete-child', 'Cancel');
  await inspect('child-history');
  await app.tap('Back');
  await visit(/^Review/, 'review');
  await visit(/^Send back /, 'send-back', 'Cancel');
  await visit(/^Reject /, 'reject', 'Reject day');
  await inspect('review-undo');
  await visit('Verify all', 'verify-all', 'Cancel', 'Back');
  await visit('Settings', 'settings');
  await visit('Change parent PIN', 'change-pin', 'Cancel');
  await visit('Erase all data', 'erase', 'Cancel');
  await app.pickBackup(await app.saveBackup());
  await app.see('To be replaced');
  await inspect('restore');
  await app.tap('Back', 'Lock');
  await app.signInChild(name);
  await app.see(/did not count today/);
  await inspect('checklist-news');
  await app.tap('OK');
  await inspect('checklist-rejected');
}

async function tourStart(app, folder) {
  const { page } = app;
  const inspect = inspector(page, folder);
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
  await expect.poll(app.spare).toContain('Ava');
  await page.evaluate((key) => localStorage.setItem(key, '{'), ROOT_KEY);
  await app.relaunch();
  await app.see('Your data is damaged');
  await inspect('load-fault');
}

async function tour(app, folder, shape) {
  const { device, family } = await generateFamily({
    today: TODAY,
    unreviewed: shape.days,
    ...shape,
  });
  await app.open(`${TODAY}T07:30`, device);
  await app.holdCelebration();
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

    for (const children of [1, 3, 6]) {
      test(`Home and the checklist fit ${children}, morning and evening`, async ({ app, page }) => {
        const inspect = inspector(page, size);
        const names = ['Christopher', 'Ben', 'Zoë', 'Maximilian', '李明', 'Finn'];
        const shape = { children, tasks: 8, days: 13, today: TODAY, names };
        await app.open(`${TODAY}T07:30`, (await generateFamily(shape)).device);
        await expect(app.tile(names[0])).toBeVisible();
        await inspect(`home-${children}-morning`);
        await app.signInChild(names[0]);
        await app.tick('Make bed', 'Get dressed', 'Brush teeth', 'Pack bag');
        await inspect(`checklist-${children}-morning`);
        await app.relaunch(`${TODAY}T19:30`);
        await expect(app.tile(names[0])).toBeVisible();
        await inspect(`home-${children}-evening`);
        await app.signInChild(names[0]);
        await inspect(`checklist-${children}-evening`);
      });
    }

    test('onboarding and the error screen fit and are accessible', ({ app }) =>
      tourStart(app, size));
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

test.describe('text at twice its size', () => {
  test.use({ viewport: { width: 360, height: 740 } });
  test.beforeEach(({ page }) => doubleText(page));

  test('breaks no word, and leaves each main control in reach', async ({ app }) => {
    test.slow();
    await tour(app, 'doubled', {
      children: 3,
      tasks: 8,
      days: 15,
      seed: 7,
      names: ['Christopher', 'Ben', 'Maximilian'],
    });
  });

  test('does the same in onboarding and on the error screen', ({ app }) =>
    tourStart(app, 'doubled'));
});
