import { generateFamily } from '@tools/fakes/generateFamily';
import { addAva, march } from '../histories';
import { expect, MONDAY, test } from './fixtures';

const MORNING = ['Make bed', 'Get dressed', 'Brush teeth', 'Pack bag', 'Eat breakfast'];

async function openFamily(app, shape = {}) {
  const whole = { children: 1, tasks: 10, days: 3, today: march(1), ...shape };
  await app.open(MONDAY, (await generateFamily(whole)).device);
}

test('five tasks, the streak and the week show at once, and Exit never scrolls away', async ({
  app,
}) => {
  await openFamily(app);
  await app.signInChild();
  for (const title of MORNING) await expect(app.checkbox(title)).toBeInViewport({ ratio: 1 });
  await expect(app.text('Streak 3')).toBeInViewport();
  await expect(app.image('Today: to do')).toBeInViewport();
  await app.checkbox('Feed the dog').scrollIntoViewIfNeeded();
  await expect(app.text('Exit')).toBeInViewport();
  await expect(app.heading('Ava')).toBeInViewport();
});

test('the morning is praised without moving a row, and is folded in the evening', async ({
  app,
  page,
}) => {
  await openFamily(app);
  await expect(app.button(/Morning 0 of 5, Evening 0 of 5$/)).toBeVisible();
  await app.signInChild();
  const before = await app.checkbox('Homework').boundingBox();
  const coins = await app.text(/^\d+ coins$/).textContent();
  await app.tick(...MORNING);
  await app.see('Great morning!', coins);
  await expect(page.getByTestId('tick-motion').last()).not.toHaveCSS('animation-name', 'none');
  expect(await app.checkbox('Homework').boundingBox()).toEqual(before);
  await expect(app.text('Great morning!')).toHaveCount(0);

  await app.relaunch(`${march(1)}T19:30`);
  await expect(app.button(/Morning 5 of 5, Evening 0 of 5$/)).toBeVisible();
  await app.signInChild();
  await expect(app.checkbox('Feed the dog')).toBeInViewport({ ratio: 1 });
  await expect(app.checkbox('Make bed')).toHaveCount(0);
  expect(await app.text('Great morning!').count()).toBe(0);
  await app.tap('Morning done!');
  await expect(app.checkbox('Make bed')).toBeChecked();
});

test('the celebration shows the coins as coins, and the new total', async ({ app, page }) => {
  await app.openAfter([...addAva(['Teeth']), { do: 'adjust', amount: 7 }]);
  await app.signInChild();
  await app.tick('Teeth');
  await app.see('+5 coins', 'You now have 12 coins');
  await expect(page.getByTestId('coins').locator('> *')).toHaveCount(5);
});

test('a child on 0 coins a day gets praise and the streak', async ({ app }) => {
  await app.openAfter([...addAva(['Teeth']), { do: 'set', coinsPerDay: 0 }]);
  await app.signInChild();
  await app.tick('Teeth');
  await app.see('You did it all!', 'Streak 1');
  expect(await app.text(/\+0/).count()).toBe(0);
});

const lineCount = (node) => {
  const range = document.createRange();
  range.selectNodeContents(node);
  return range.getClientRects().length;
};

for (const width of [320, 360, 390]) {
  test(`no ordinary name breaks at ${width} wide, and tiles leave no hole`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height: 640 });
    const names = ['Christopher', 'Maximiliano', 'Muhammad', 'Wilhelmina', 'Alexandria'];
    await openFamily(app, { children: 5, names });
    for (const name of names) expect(await app.text(name).evaluate(lineCount)).toBe(1);
    expect((await app.tile(names[4]).boundingBox()).width).toBe(width - 32);
    await app.tile(names[0]).click();
    await app.see('Forgot it? Ask a parent.');
    await app.enterPin('1111');
    expect(await app.heading(names[0]).evaluate(lineCount)).toBe(1);
  });
}
