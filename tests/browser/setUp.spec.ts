import { addAva, finishOn, march } from '../histories';
import { expect, test } from './fixtures';

const NINE = [
  /^Make bed/,
  /^Get dressed/,
  /^Eat breakfast/,
  /^Brush teeth, Morning/,
  /^Pack school bag/,
  /^Do homework/,
  /^Put on pyjamas/,
  /^Brush teeth, Evening/,
  /^Read a book/,
];

test('three children with nine tasks take at most 70 taps and 40 keystrokes', async ({
  app,
  page,
}) => {
  async function typeProfile(name, pin) {
    for (const [label, text] of Object.entries({ Name: name, PIN: pin })) {
      await app.field(label).click();
      await page.keyboard.type(text);
    }
  }

  await app.open();
  await app.see('Get started');
  const input = await app.countInput(async () => {
    await app.tap('Get started', ...'12341234');
    await typeProfile('Amelia', '1111');
    await app.choose('Teal');
    await app.tap('Next', 'No verse');
    await app.openChildDetail('Amelia');
    await app.tap('Add common tasks');
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
    await app.tick(...NINE);
    await app.tap('Save');
    for (const [name, pin] of [
      ['Oliver', '2222'],
      ['Sophie', '3333'],
    ]) {
      await app.see('Last 14 days');
      await app.tap('Back', 'Add child');
      await typeProfile(name, pin);
      await app.tap('Save', 'Copy from a sibling', 'Tick all', 'Save');
    }
    await app.see('Last 14 days');
    await app.tap('Back', 'Lock');
  });
  expect(input).toEqual({ taps: 49, keys: 30 });
  await expect(app.button(/Morning 0 of 5, Evening 0 of 4$/)).toHaveCount(3);
});

test('the Task Editor has shortcuts for days, and takes any one emoji', async ({ app }) => {
  await app.openAfter();
  await app.openChildDetail();
  await app.tap('Add task');
  for (const name of ['Toothbrush', 'Pyjamas', 'Lunch', 'Weekend']) await app.choose(name);
  await app.fill({ Title: 'Stables', 'Or any one emoji': 'horse' });
  await app.tap('Save');
  await app.see('Choose one emoji');
  await app.fill({ 'Or any one emoji': ' 🏇🏽' });
  await app.tap('Save');
  await expect(app.button('Edit Stables, Morning · Weekend')).toContainText('🏇🏽');
});

test("the order is in view, and changing a task's slot keeps a reorder just made", async ({
  app,
  page,
}) => {
  await app.openAfter(addAva(['A', 'B', 'C', 'D', 'E']));
  await app.openChildDetail();
  for (const task of [/^Edit D/, /^Edit E/]) {
    await app.tap(task);
    await app.choose('Evening');
    await app.tap('Save');
  }
  await app.tap(/^Edit A/);
  await expect(app.text('Order')).toBeInViewport();
  await app.tap('Move C up');
  await app.choose('Evening');
  await app.tap('Move D up', 'Save', 'Back', 'Lock');
  await app.signInChild();
  await expect(page.getByRole('checkbox')).toHaveText([/C/, /B/, /A/, /D/, /E/]);
});

test('an edit on a finished day is said to start tomorrow', async ({ app }) => {
  await app.openAfter([...addAva(), ...finishOn(1)], `${march(1)}T20:00`);
  await app.openChildDetail();
  await app.tap('Add task');
  await app.see('Today is already finished, so this starts tomorrow.');
});
