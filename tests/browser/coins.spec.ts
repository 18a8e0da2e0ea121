import { generateFamily } from '@tools/fakes/generateFamily';
import { addAva, finishOn, march, playerAfter } from '../histories';
import { expect, MONDAY, test } from './fixtures';

test('a goal is set, comes in reach, is bought, and the child reads what was spent', async ({
  app,
}) => {
  await app.openAfter([...addAva(), ...finishOn(1)], `${march(2)}T07:00`);
  await app.openChildDetail();
  await app.tap('Savings goal');
  await app.fill({ Title: 'a kite', 'Price in coins': '8' });
  await app.failSaves(true);
  await app.tap('Save');
  await app.see("Couldn't save — please try again");
  await app.failSaves(false);
  await app.tap('Save', 'Back');
  await app.relaunch();
  await app.signInChild();
  await expect(app.image('Saving for a kite: 3 to go')).toBeVisible();
  await app.tick('Teeth', 'Bed');
  await app.see('🎁 You have earned enough!');
  await app.tap(/Tap to go on/, 'Exit');
  await app.openChildDetail();
  await app.tap('Adjust coins');
  await app.choose('Spend');
  await app.tap('Save', 'Back', 'Back', 'Lock');
  await app.signInChild();
  await app.see('You spent 8 coins on a kite', '2 coins');
  await expect(app.image(/^Saving for/)).toHaveCount(0);
});

test("a week's payout for three takes 8 taps and no typing", async ({ app }) => {
  await app.open(
    MONDAY,
    (await generateFamily({ children: 3, tasks: 2, days: 7, today: march(1) })).device,
  );
  await app.signInParent();
  const input = await app.countInput(async () => {
    await app.tap(/^Ava, /, 'Adjust coins');
    for (const choice of ['Spend', 'Ben', 'Zoë']) {
      await app.choose(choice);
      await app.tap('Save');
      await app.see(/ has 0 coins$/);
    }
  });
  expect(input).toEqual({ taps: 8, keys: 0 });
  await app.tap('Back', 'Back');
  await expect(app.text('0 coins')).toHaveCount(3);
});

test("Add does not keep Spend's figures, and a mistake is undone unheard", async ({
  app,
  page,
}) => {
  await app.openAfter([...addAva(), ...finishOn(1)], `${march(2)}T07:00`);
  await app.openChildDetail();
  await app.tap('Adjust coins');
  await app.choose('Spend');
  await app.choose('Add');
  await expect(app.field('Amount')).toHaveValue('');
  await app.fill({ Amount: '5', Reason: 'Payout' });
  await app.tap('Save', 'Undo');
  await app.see('Streak 1 → 1, coins 10 → 5');
  await app.tap('Undo it', 'Back', 'Back', 'Lock');
  await app.signInChild();
  await app.see('5 coins');
  await expect(page.getByTestId('message')).toHaveCount(0);
});

test('the task that is always left is named, and a tap opens it', async ({ app }) => {
  const ticks = [1, 2, 3].map((day) => ({
    at: `${march(day)}T07:00`,
    do: 'toggle',
    task: 'Teeth',
  }));
  await app.openAfter([...addAva(), ...ticks], `${march(4)}T07:00`);
  await app.signInParent();
  await app.tap('Bed (morning) was the only task left on 3 of the last 7 days.');
  await expect(app.field('Title')).toHaveValue('Bed');
});

test('Spend says whether it buys the goal, or how far it sets it back', async ({ app }) => {
  const player = await playerAfter([...addAva(), ...finishOn(1, 2)]);
  await player.apply({ kind: 'setGoal', draft: { title: 'Kite', icon: '🪁', price: '8' } });
  await app.open(`${march(3)}T07:00`, player.device);
  await app.openChildDetail();
  await app.tap('Adjust coins');
  await app.choose('Spend');
  await app.see('Save spends 8: coins 10 → 2, and buys the goal');
  await app.fill({ Reason: 'Sweets' });
  await app.see('Save spends 8: coins 10 → 2, with 6 to go for Kite');
});
