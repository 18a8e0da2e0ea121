import { CHILD } from '@tools/replay/player';
import { addAva, DAILY, finishOn, march, playerAfter } from '../histories';
import { expect, MONDAY, test } from './fixtures';

test('an edit that drops a tick asks first, until midnight makes that moot', async ({
  app,
  page,
}) => {
  await app.openAfter([...addAva(), { do: 'toggle', task: 'Bed' }], `${march(1)}T23:58`);
  await app.openChildDetail();
  await app.tap(/^Edit Bed/);
  await app.choose('Weekend');
  await app.tap('Save');
  await app.see('This changes today', "This takes away today's tick on Bed.");
  await page.clock.fastForward('03:00');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await app.tap('Save');
  await app.see('Morning · Weekend');
});

test('a weekend task starts on Saturday, and a double is remarked', async ({ app }) => {
  await app.openAfter([...addAva(), ...finishOn(1)]);
  await app.openChildDetail();
  await app.tap('Add task');
  await app.fill({ Title: ' bed' });
  await app.choose('Weekend');
  await app.see('Today is already finished, so this starts on Saturday 6 March.');
  await app.tap('Save');
  await app.see('Ava already has this task in the morning.');
});

test('ticks under two siblings are all saved', async ({ app }) => {
  const player = await playerAfter(addAva([]));
  for (const [name, pin] of [
    ['Ben', '2222'],
    ['Cy', '3333'],
  ]) {
    const actions = await player.asParent();
    await actions.saveChild(name, { ...CHILD, name, pin });
    await actions.apply([name], {
      kind: 'saveTasks',
      tasks: [{ id: pin, title: `Walk ${name}`, icon: '⭐', slot: 'morning', weekdays: DAILY }],
    });
  }
  await app.open(MONDAY, player.device);
  await app.openChildDetail();
  await app.tap('Copy from a sibling');
  await app.tick(/^Walk Ben/);
  await app.choose('Cy');
  await app.tap('Tick all', 'Save');
  await expect(app.button(/^Edit Walk/)).toHaveCount(2);
});

test("Send back's error is in view with 12 tasks, and Verify all ends the Undo bar", async ({
  app,
}) => {
  await app.page.setViewportSize({ width: 320, height: 500 });
  await app.openAfter(
    [...addAva(Array.from('ABCDEFGHIJKL')), ...finishOn(1, 2, 3)],
    `${march(2)}T20:00`,
  );
  await app.signInParent();
  await app.tap(/^Review/, /^Send back Ava/, 'Send them back');
  await expect(app.text('Choose at least one task')).toBeInViewport();
  await expect(app.checkbox(/^A,/)).toBeInViewport();
  await app.tap('Cancel', /^Verify Ava, Tue/, 'Verify all', 'Verify');
  await expect(app.button(/^(Undo|Verify all)$/)).toHaveCount(0);
  await expect(app.button(/^Verify Ava, Wed/)).toBeVisible();
});
