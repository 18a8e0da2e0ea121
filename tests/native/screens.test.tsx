import { screen } from '@testing-library/react-native';
import { addAva, finishOn } from '../histories';
import { launchAfter, moveTo, pass, press, tap, type } from './phone';

const see = (text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();

async function visit(button, text, ...exits) {
  await tap(button);
  see(text);
  await tap(...exits);
}

test("every parent's screen mounts and works", async () => {
  await launchAfter([...addAva(), ...finishOn(1)]);
  await tap('Parent panel', ...'1234');
  await visit(/^Review/, 'Verify all');
  await visit(/^Send back/, 'Tasks to do again', 'Cancel', 'Back');
  await visit('Settings', 'Daily verse', 'Back');

  await tap('Days off');
  for (const name of ['Sat 6 Mar 2027', 'Leaves in the evening', 'Every week']) {
    await press('checkbox', name);
  }
  await visit('Give this day off', 'Every week. Next: Sat 6 Mar', 'Back');

  await visit(/^Ava, /, 'Last 14 days');
  await visit('History', '1 of 1 day done');
  await visit(/^Mon 1 Mar 2027/, 'Monday', 'Back', 'Back');
  await tap(/^Edit Bed/);
  expect(screen.getByLabelText('Drag Teeth')).toBeOnTheScreen();
  await tap('Move Bed up', 'Save');
  expect(screen.getAllByRole('button', { name: /^Edit .*Morning/ })[0]).toHaveAccessibleName(/Bed/);
  await tap('Savings goal');
  type('Title', 'Kite');
  type('Price in coins', '4');
  await tap('Save', 'Adjust coins');
  await press('radio', 'Spend');
  await visit('Save', 'Ava has 1 coin', 'Back');
  await visit('Add common tasks', 'Make bed', 'Back', 'Back');

  await tap('Add child');
  type('Name', 'Ben');
  type('PIN', '2222');
  await tap('Save', 'Copy from a sibling', 'Tick all');
  await visit('Save', 'Teeth');
});

test('the screens for a wrong date and for the end of the erase wait mount', async () => {
  await launchAfter();
  await tap('Parent panel', 'Forgot PIN?', 'Start the wait', 'OK');
  jest.setSystemTime(new Date(2001, 0, 1, 12));
  await moveTo('active');
  await pass(500);
  see("This device's date is wrong");
  jest.setSystemTime(new Date(2027, 2, 5, 12));
  await pass(3000);
  await tap('Parent panel');
  await visit('Forgot PIN?', 'Save a backup');
});
