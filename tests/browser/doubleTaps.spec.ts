import { addAva, finishOn, march, playerAfter } from '../histories';
import { expect, MONDAY, test } from './fixtures';

// Real touches at fixed points, as a finger makes them: nothing waits for what is underneath.
test.use({ hasTouch: true, viewport: { width: 375, height: 667 } });

const TEN = Array.from('ABCDEFGHIJ');
const dots = (app, count) => app.image(`${count} of 4 digits entered`);

for (const gap of [180, 300]) {
  test.describe(`touches ${gap} ms apart`, () => {
    async function doubleTap(app, control, times = 2) {
      const point = await app.centreOf(control);
      const drifted = { x: point.x + 6, y: point.y - 5 };
      await app.touch([point, ...Array(times - 1).fill(drifted)], gap);
    }

    async function expectParentPin(app, pin) {
      await app.fill({ Name: 'Ava', PIN: '1111' });
      await app.choose('Teal');
      await app.tap('Next', 'No verse');
      await app.signInParent(pin);
    }

    test('on Get started type no digit', async ({ app }) => {
      await app.open();
      await doubleTap(app, app.button('Get started'));
      await expect(dots(app, 0)).toBeVisible();
      await app.enterPin('25802580');
      await expectParentPin(app, '2580');
    });

    test("on the first entry's last key do not start the second", async ({ app }) => {
      await app.open();
      await app.tap('Get started', ...'258');
      await doubleTap(app, app.button('0'));
      await expect(dots(app, 0)).toBeVisible();
      await app.enterPin('2580');
      await expectParentPin(app, '2580');
    });

    test("on a PIN's last digit tick no task", async ({ app, page }) => {
      await app.openAfter(addAva(TEN));
      await app.tile('Ava').click();
      await app.enterPin('111');
      const key = await app.centreOf(app.button('1'));
      await doubleTap(app, app.button('1'));
      await app.see('0 of 10 done');
      // A task is under that key, so a deliberate tap there does tick one.
      await page.waitForTimeout(600);
      await app.touch([key], 0);
      await app.see('1 of 10 done');
    });

    test('on a task tick it once', async ({ app }) => {
      await app.openAfter();
      await app.signInChild();
      await doubleTap(app, app.checkbox('Teeth'));
      await expect(app.checkbox('Teeth')).toBeChecked();
    });

    test('on Exit stop at Home', async ({ app }) => {
      await app.openAfter();
      await app.signInChild();
      await doubleTap(app, app.button('Exit'));
      await app.see('Who are you?');
    });

    test("on a task's row, and on Delete, do one thing each", async ({ app, page }) => {
      await app.openAfter(addAva(TEN));
      await app.openChildDetail();
      await doubleTap(app, app.button(/^Edit C/));
      await expect(app.field('Title')).toHaveValue('C');
      // An editor that had been touched would ask before leaving.
      await app.tap('Back');
      await doubleTap(app, app.button('Delete C'));
      await app.see('Delete "C"?');
      await doubleTap(app, app.button('Delete'));
      await expect(page.getByRole('dialog')).toHaveCount(0);
      await expect(app.button(/^Edit [A-J],/)).toHaveCount(9);
    });

    test('eight times on Verify verify one day', async ({ app }) => {
      await app.openAfter([...addAva(), ...finishOn(1, 2, 3, 4, 5)], `${march(6)}T07:00`);
      await app.signInParent();
      await app.tap('Review 5 waiting');
      await doubleTap(app, app.button(/^Verify Ava, Fri/), 8);
      await app.tap('Back');
      await expect(app.button('Review 4 waiting')).toBeVisible();
    });
  });
}

test('1111 typed fast, and quick taps on different rows, all count', async ({ app }) => {
  await app.openAfter(addAva(TEN));
  await app.tile('Ava').click();
  await app.touch(Array(4).fill(await app.centreOf(app.button('1'))), 80);
  const rows = [];
  for (const title of 'ABC') rows.push(await app.centreOf(app.checkbox(title)));
  await app.touch(rows, 80);
  await app.see('3 of 10 done');
});

test('a stray digit costs one try, and the message stays through the next', async ({ app }) => {
  await app.openAfter();
  await app.tap('Parent panel');
  const keys = {};
  for (const digit of '12349') keys[digit] = await app.centreOf(app.button(digit));
  const type = (digits) =>
    app.touch(
      Array.from(digits, (digit) => keys[digit]),
      150,
    );

  await type('91234');
  await expect(dots(app, 4).locator('div div').first()).toHaveCSS(
    'background-color',
    'rgb(185, 28, 28)',
  );
  await expect(dots(app, 0)).toBeVisible();
  await type('123');
  await app.see('Try again');
  await type('4');
  await app.see('Parent Panel');
});

for (const pin of ['0000', '1231']) {
  test(`${pin} typed twice at an even pace sets the parent PIN`, async ({ app }) => {
    await app.open();
    await app.tap('Get started');
    const keys = [];
    for (const digit of pin) keys.push(await app.centreOf(app.button(digit)));
    await app.touch([...keys, ...keys], 250);
    await app.see('Add your first child');
  });
}

test('a swipe from the task that was just ticked scrolls', async ({ app, page, context }) => {
  await app.openAfter(addAva(TEN));
  await app.signInChild();
  const devTools = await context.newCDPSession(page);
  const { x, y } = await app.centreOf(app.checkbox('D'));
  const send = (type, ...touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await app.touch([{ x, y }], 50);
  await send('touchStart', { x, y });
  for (let moved = 20; moved <= 240; moved += 20) await send('touchMove', { x, y: y - moved });
  await send('touchEnd');
  await expect(app.checkbox('A')).not.toBeInViewport();
  await app.see('1 of 10 done');
});

test('rows hold still when a task that was sent back is ticked, or its save fails', async ({
  app,
}) => {
  const player = await playerAfter([
    ...addAva(['Brush your teeth', 'Pack school bag']),
    ...finishOn(1),
  ]);
  await player.decide(march(1), {
    type: 'sendBack',
    taskIds: player.child.tasks.map(({ id }) => id),
  });
  await app.page.setViewportSize({ width: 375, height: 699 });
  await app.open(MONDAY, player.device);
  await app.signInChild();
  const place = await app.checkbox('Pack school bag').boundingBox();
  for (const [fails, text] of [
    [true, /^Couldn't save/],
    [false, '1 of 2 done'],
  ]) {
    await app.failSaves(fails);
    await app.tick('Brush your teeth');
    await app.see(text);
    expect(await app.checkbox('Pack school bag').boundingBox()).toEqual(place);
  }
});

test('a double tap that retries a failed save at the end of the list ticks only that task', async ({
  app,
  page,
}) => {
  await app.openAfter(addAva(TEN));
  await page.setViewportSize({ width: 390, height: 844 });
  await app.signInChild();
  await app.failSaves(true);
  await app.tick('J');
  await app.see(/^Couldn't save/);
  await app.failSaves(false);
  await app.touch(Array(2).fill(await app.centreOf(app.checkbox('J'))), 200);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText([/J/]);
});
