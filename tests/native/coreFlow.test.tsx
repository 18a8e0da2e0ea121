import { screen } from '@testing-library/react-native';
import { lockAsync, unlockAsync } from 'expo-screen-orientation';
import { getItemAsync } from 'expo-secure-store';
import { StyleSheet } from 'react-native';
import { launch, launchAfter, moveTo, pass, press, tap, type } from './phone';

test('a parent sets up, a child finishes the day, and a restart keeps it', async () => {
  await launch();
  await tap('Get started', ...'12341234');
  type('Name', 'Ava');
  type('PIN', '1111');
  await press('radio', 'Teal');
  await tap('Next', 'No verse');
  expect(await getItemAsync('pinSalt')).toMatch(/^[\da-f-]{36}$/);

  await tap('Parent panel', ...'1111');
  expect(screen.getByText('Try again')).toBeOnTheScreen();
  await tap(...'1234', /^Ava, /, 'Add task');
  type('Title', 'Teeth');
  await tap('Save', 'Add task');
  type('Title', 'Bed');
  await tap('Move Bed up', 'Save', 'Back', 'Lock');

  await tap(/^Ava, 0 coins, Streak 0/, ...'1234');
  expect(screen.getByText('Try again')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
  await tap(...'1111');
  const titles = screen.getAllByRole('checkbox').map((row) => row.props.accessibilityLabel);
  expect(titles).toEqual(['Bed', 'Teeth']);
  await press('checkbox', 'Teeth');
  await press('checkbox', 'Bed');
  expect(screen.getByText('+5 coins')).toBeOnTheScreen();
  expect(screen.getByTestId('confetti', { includeHiddenElements: true })).toBeOnTheScreen();
  await pass(4000);
  await press('checkbox', 'Bed');
  expect(screen.getByRole('checkbox', { name: 'Bed' })).toBeChecked();

  screen.unmount();
  await launch();
  expect(
    screen.getByRole('button', { name: 'Ava, 5 coins, Streak 1, Flame lit, All done' }),
  ).toBeOnTheScreen();
});

test('the background locks a parent out, and a passing interruption does not', async () => {
  await launchAfter();
  await tap('Parent panel', ...'1234', 'Settings');
  await moveTo('inactive');
  expect(screen.getByText('Change parent PIN')).toBeOnTheScreen();
  await moveTo('background');
  expect(screen.queryByText('Parent Panel', { includeHiddenElements: true })).toBeNull();
  expect(screen.getByText('Who are you?')).toBeOnTheScreen();
});

test("a task's title follows the system text size, and its row has no fixed height", async () => {
  await launchAfter();
  await tap(/^Ava, /, ...'1111');
  const { allowFontScaling, maxFontSizeMultiplier, numberOfLines } = screen.getByText('Bed').props;
  expect(
    [allowFontScaling, maxFontSizeMultiplier, numberOfLines].filter((p) => p !== undefined),
  ).toEqual([]);
  const row = StyleSheet.flatten(screen.getByRole('checkbox', { name: 'Bed' }).props.style);
  expect(row.minHeight).toBe(72);
  expect(row.height).toBeUndefined();
});

test('a phone is locked to portrait, and a tablet is not', async () => {
  await launch({ width: 599, height: 1000 });
  expect(lockAsync.mock.calls).toEqual([['portrait']]);
  expect(unlockAsync).not.toHaveBeenCalled();
  screen.unmount();
  await launch({ width: 960, height: 600 });
  expect(unlockAsync).toHaveBeenCalledTimes(1);
  expect(lockAsync).toHaveBeenCalledTimes(1);
});
