import { SetClock } from '@tools/fakes/clock';
import { generateFamily } from '@tools/fakes/generateFamily';
import { launch, PARENT_PIN } from '@tools/fakes/launch';
import { addAva, DAILY, finishOn, march, playerAfter, ZONE } from '../histories';
import { doubleText } from './doubleText';
import { expect, MONDAY, test } from './fixtures';

const TWELVE = Array.from({ length: 12 }, (_, index) => `Task ${index + 1}`);
const WHOLE = { ratio: 0.99 };
const SIZES = [
  [320, 500],
  [360, 640],
  [390, 844],
  [960, 600],
  [1180, 820],
  [360, 740, ' doubled'],
];
const ADD_TWELVE = [
  ...addAva([]),
  ...TWELVE.map((task, index) => ({
    do: 'saveTask',
    task,
    weekdays: DAILY,
    slot: index < 6 ? 'morning' : 'evening',
  })),
];

for (const [width, height, text = ''] of SIZES) {
  test.describe(`${width}×${height}${text}`, () => {
    test.use({ viewport: { width, height } });
    if (text) test.beforeEach(({ page }) => doubleText(page));
    const shoot = (page, name) =>
      page.screenshot({ path: `test-results/screens/in-view/${name}-${width}${text.trim()}.png` });

    test('a task sent back is in view under four messages, which come one at a time', async ({
      app,
      page,
    }) => {
      const player = await playerAfter([
        ...ADD_TWELVE,
        ...finishOn(1, 3),
        { do: 'reject', date: march(1) },
        { do: 'credit', date: march(2) },
        { do: 'adjust', amount: 9 },
      ]);
      await player.apply({ kind: 'setGoal', draft: { title: 'Kite', icon: '🪁', price: '40' } });
      await player.decide(march(3), {
        type: 'sendBack',
        taskIds: ['Task 6', 'Task 12'].map((title) => player.taskIdOf(title)),
        note: 'Once more, please. '.repeat(10),
      });
      await app.open(`${march(3)}T19:30`, player.device);
      await app.signInChild();
      await expect(app.checkbox('Task 6')).toBeInViewport(WHOLE);
      await expect(app.image('Streak')).toBeInViewport(WHOLE);
      await expect(app.button('Read on')).toHaveCount(width < 600 ? 1 : 0);
      await shoot(page, 'sent-back');
      for (const words of [
        /another go.*Task 6.*Task 12.*5 coins/,
        /did not count Monday/,
        /counted yesterday/,
        /9 coins/,
      ]) {
        await expect(page.getByTestId('message')).toHaveText(words);
        await app.tap('OK');
      }
      await expect(page.getByTestId('message')).toHaveCount(0);
      await expect(app.checkbox('Task 6')).toBeInViewport(WHOLE);
    });

    test("the fullest celebration is in view, and the goal's bar agrees afterwards", async ({
      app,
      page,
    }) => {
      const player = await playerAfter([
        ...addAva(['Teeth']),
        { do: 'set', requireVerification: true },
        ...finishOn(1, 2, 4, 5),
      ]);
      await player.apply({ kind: 'setGoal', draft: { title: 'Kite', icon: '🪁', price: '25' } });
      await page.emulateMedia({ reducedMotion: 'reduce' });
      await app.open(`${march(6)}T19:30`, player.device);
      await app.holdCelebration();
      await app.signInChild();
      await expect(app.image('Saving for Kite: 5 to go')).toBeVisible();
      await app.tick('Teeth');
      for (const words of [
        '🏆',
        '3 days in a row!',
        'New best!',
        /earned enough/,
        'Tap to go on',
      ]) {
        await expect(app.text(words)).toBeInViewport(WHOLE);
      }
      await shoot(page, 'celebration');
      await app.tap(/Tap to go on/);
      await expect(app.image('Saving for Kite: Soon!')).toBeVisible();
    });

    test('the keypad fits, and the cue leads to the last task', async ({ app, page }) => {
      await app.openAfter(ADD_TWELVE);
      await app.tile('Ava').click();
      for (const key of ['1', '0', 'Delete']) await expect(app.button(key)).toBeInViewport(WHOLE);
      await shoot(page, 'keypad');
      await app.enterPin('1111');
      await expect(app.checkbox('Task 1')).toBeInViewport(WHOLE);
      await expect(app.button(/^\d+ more$/)).toBeInViewport(WHOLE);
      await shoot(page, 'cue');
      await expect(async () => {
        await app.tap(/^\d+ more$/);
        await expect(app.checkbox('Task 12')).toBeInViewport({ ...WHOLE, timeout: 1500 });
      }).toPass({ timeout: 30_000 });
    });

    test('a failed save keeps its task in view, and midnight goes to the top', async ({
      app,
      page,
    }) => {
      await app.openAfter(ADD_TWELVE, `${march(1)}T23:55`);
      await app.signInChild();
      await app.failSaves(true);
      await app.tick('Task 12');
      await app.see("Couldn't save — please try again");
      await expect(app.checkbox('Task 12')).toBeInViewport(WHOLE);
      await app.failSaves(false);
      await page.clock.fastForward('06:00');
      await app.see('A new day has begun!');
      await expect(app.checkbox('Task 1')).toBeInViewport(WHOLE);
    });
  });
}

for (const first of ['Ava', 'Oluwafunmilayomide']) {
  for (const children of [4, 6]) {
    test(`Home at 360×640 shows four of ${children} children with ${first}`, async ({
      app,
      page,
    }) => {
      await page.setViewportSize({ width: 360, height: 640 });
      const names = [first, 'Ben', 'Zoë', 'Dev'];
      await app.open(
        MONDAY,
        (await generateFamily({ children, names, tasks: 4, days: 400, today: march(1) })).device,
      );
      for (const name of names) await expect(app.tile(name)).toBeInViewport(WHOLE);
      await expect(app.button(/ more$/)).toHaveText(children > 4 ? ['2 more'] : []);
      await page.screenshot({ path: `test-results/screens/in-view/home-${children}-${first}.png` });
    });
  }
}

test("at 320×500, a rejection's coins and note are whole in view", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 500 });
  const player = await playerAfter([...addAva(), ...finishOn(1)]);
  await player.decide(march(1), {
    type: 'reject',
    note: 'You ticked teeth but the brush was dry. I still love you!',
  });
  await app.open(MONDAY, player.device);
  await app.signInChild();
  for (const words of ['5 coins went back.', /I still love you/])
    await expect(app.text(words)).toBeInViewport(WHOLE);
});

test("at 360×640, Child Detail opens on the tasks, and an adjustment's Undo is in view", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.open(
    MONDAY,
    (await generateFamily({ children: 5, tasks: 10, days: 9, today: march(1) })).device,
  );
  await app.openChildDetail();
  await expect(app.button(/^Edit Make bed/)).toBeInViewport(WHOLE);
  await page.screenshot({ path: 'test-results/screens/in-view/child-detail.png' });
  await app.tap('Adjust coins');
  await app.choose('Spend');
  await app.tap('Save');
  await app.see(/^Spent \d+ coins: Pocket money$/);
  await expect(app.button('Undo')).toBeInViewport(WHOLE);
  await page.screenshot({ path: 'test-results/screens/in-view/spent.png' });
});

test('the arrow in a long message leads to its end', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 500 });
  const player = await playerAfter([...ADD_TWELVE, ...finishOn(1)]);
  const taskIds = player.child.tasks.map(({ id }) => id);
  await player.decide(march(1), { type: 'sendBack', taskIds, note: 'All again' });
  await app.open(MONDAY, player.device);
  await app.signInChild();
  await app.tap('Read on');
  await expect(app.text(/All again/)).toBeInViewport(WHOLE);
  await expect(app.button('Read on')).toHaveCount(0);
});

test('at 320×500, the tallest task fits under the fullest header and a message', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 500 });
  const [name, title] = ['Maximiliana Wolfgang', 'Put homework and swimming bag downstairs'];
  const { device, family } = await generateFamily({
    children: 1,
    names: [name],
    tasks: 1,
    titleOf: () => title,
    days: 209,
    today: march(1),
  });
  const { actions } = await launch(device, new SetClock(ZONE));
  await actions.signInParent(PARENT_PIN);
  for (const change of [
    { kind: 'setGoal', draft: { title: 'Kite', icon: '🪁', price: '40' } },
    { kind: 'adjustCoins', draft: { direction: 'add', amount: '1', reason: title } },
  ])
    await actions.apply([family.children[0].id], change);
  await app.open(MONDAY, device);
  await app.signInChild(name);
  await app.see('Enough!', 'You got 1 coin!');
  await expect(app.checkbox(title)).toBeInViewport(WHOLE);
});
