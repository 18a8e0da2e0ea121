import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { addAva, finishOn } from '../histories';
import { launch, launchAfter, moveTo, pass, pressBack, tap, type } from './phone';

const styleOf = (element) => StyleSheet.flatten(element.props.style);
const spoken = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();

afterEach(() => jest.spyOn(Intl, 'DateTimeFormat').mockRestore());

test('a PIN works after Android has recreated the activity', async () => {
  const App = await launchAfter();
  await moveTo('background');
  screen.unmount();
  await moveTo('active');
  render(<App />);
  await pass(1000);
  await tap('Parent panel', ...'1234');
  expect(screen.getByText('Parent Panel')).toBeOnTheScreen();
});

test("Android's Back steps back through onboarding, and leaves only from its first page", async () => {
  await launch();
  await tap('Get started', ...'12341234');
  type('Name', 'Ava');
  type('PIN', '1111');
  fireEvent.press(screen.getByRole('radio', { name: 'Teal' }));
  await tap('Next');

  const steps = [];
  for (let presses = 0; presses < 4; presses++) {
    const isHandled = await pressBack();
    steps.push(isHandled && screen.getByLabelText(/^Step/).props['aria-label']);
  }
  const back = ['Step 3 of 4', 'Step 2 of 4', 'Step 1 of 4', false];
  expect(steps).toEqual(Platform.OS === 'android' ? back : Array(4).fill(false));
});

test('a dialog makes room for the keyboard with no keyboard event', async () => {
  await launchAfter();
  await tap('Parent panel', ...'1234', 'Settings', 'Change parent PIN');
  fireEvent(screen.getByLabelText('Repeat new PIN'), 'focus');
  const { marginTop, maxHeight } = styleOf(screen.getByTestId('dialog-sheet'));
  expect(marginTop + maxHeight).toBeLessThan(844 * 0.55);
});

test('a screen reader hears of a changed balance, and once of a lock', async () => {
  await launchAfter();
  await tap('Parent panel', ...'1234', /^Ava, /, 'Adjust coins');
  type('Amount', '3');
  type('Reason', 'Helped');
  await tap('Save');
  expect(spoken()).toContain('Ava has 3 coins');
  await tap('Back', 'Back', 'Lock', 'Parent panel', ...'0000'.repeat(5));
  await pass(5000);
  expect(spoken().filter((text) => text.startsWith('Too many tries'))).toHaveLength(1);
});

test('the erase wait follows a change of zone that Date does not see, and a tick keeps its time', async () => {
  const { DateTimeFormat } = Intl;
  async function flyTo(timeZone) {
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(
      (locale, options) =>
        new DateTimeFormat(locale ?? 'en-US', {
          ...options,
          timeZone: options?.timeZone ?? timeZone,
        }),
    );
    await moveTo('active');
    await pass(250);
  }
  jest.setSystemTime(Date.parse('2027-03-02T12:00Z'));
  await launchAfter([...addAva(['Teeth']), ...finishOn(1)]);
  await tap('Parent panel', 'Forgot PIN?', 'Start the wait', 'OK', 'Back');
  await flyTo('Asia/Tokyo');
  expect(screen.getByText(/from Friday 5 March at 9:00 pm/)).toBeOnTheScreen();
  await flyTo('America/Chicago');
  expect(screen.getByText(/from Friday 5 March at 6:00 am/)).toBeOnTheScreen();
  await tap('Parent panel', ...'1234', /^Review/);
  expect(screen.getByText('7:00 pm')).toBeOnTheScreen();
  await flyTo('Asia/Tokyo');
  expect(screen.getByText('7:00 pm')).toBeOnTheScreen();
});

test('white keys and cards have an edge where no shadow is drawn', async () => {
  await launchAfter();
  await tap(/^Ava, /);
  expect(styleOf(screen.getByRole('button', { name: '5' })).borderWidth).toBe(1);
  await tap(...'1111');
  expect(styleOf(screen.getByRole('checkbox', { name: 'Bed' })).borderWidth).toBe(1);
});

test('a second touch that comes before the shield is drawn does not untick', async () => {
  await launchAfter();
  await tap(/^Ava, /, ...'1111');
  const { onClick } = screen.getByRole('checkbox', { name: 'Bed' }).props;
  const touch = { nativeEvent: { pageX: 100, pageY: 300 } };
  await act(async () => [touch, touch].forEach(onClick));
  await pass(250);
  expect(screen.getByRole('checkbox', { name: 'Bed' })).toBeChecked();
  const touches = () => styleOf(screen.getByRole('checkbox', { name: 'Bed' })).pointerEvents;
  expect(touches()).toBe('none');
  await pass(500);
  expect(touches()).toBeUndefined();
});
test("times follow the device's 24-hour switch, whatever its language", async () => {
  getCalendars.mockReturnValue([{ uses24hourClock: true }]);
  await launchAfter([...addAva(['Teeth']), ...finishOn(1)]);
  await tap('Parent panel', ...'1234', /^Review/);
  getCalendars.mockReturnValue([{ uses24hourClock: false }]);
  expect(screen.getByText('19:00')).toBeOnTheScreen();
});

test('reading with a screen reader outlasts the idle lock, for an hour', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
  await launchAfter();
  await tap('Parent panel', ...'1234');
  const isOpen = [];
  for (const minutes of [59, 2]) {
    jest.setSystemTime(Date.now() + minutes * 60_000);
    await pass(2000);
    isOpen.push(screen.queryByText('Parent Panel') !== null);
  }
  expect(isOpen).toEqual([true, false]);
});

test("the system's Back asks before it drops an unsaved form", async () => {
  await launchAfter();
  await tap('Parent panel', ...'1234', /^Ava, /, 'Add task');
  type('Title', 'Read');
  await pressBack();
  await tap('Keep editing');
  expect(screen.getByDisplayValue('Read')).toBeOnTheScreen();
  await pressBack();
  await tap('Discard');
  expect(screen.getByText('Child details')).toBeOnTheScreen();
});
