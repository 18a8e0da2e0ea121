import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, BackHandler, Dimensions } from 'react-native';
import { deviceSpare } from '@/services/spare';
import { startApp } from '../../App';
import { addAva, playerAfter } from '../histories';

// React renders when an act ends, so a timer that a render starts needs the next one.
export async function pass(ms) {
  for (let left = ms; left > 0; left -= 250) await act(() => jest.advanceTimersByTimeAsync(250));
}

export async function press(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass(1250);
}

export async function tap(...names) {
  for (const name of names) await press('button', name);
}

export const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

/** Gives the root component, which keeps its store if it is mounted again. */
export async function launch(size = { width: 390, height: 844 }) {
  const metrics = { ...size, scale: 2, fontScale: 1 };
  Dimensions.set({ window: metrics, screen: metrics });
  const App = startApp();
  render(<App />);
  await pass(1000);
  return App;
}

export async function launchAfter(steps = addAva()) {
  await AsyncStorage.multiSet([...(await playerAfter(steps)).device.values]);
  return launch();
}

const backHandlers = new Set();

/** Whether the app took the press. */
export async function pressBack() {
  let isHandled;
  await act(async () => (isHandled = [...backHandlers].reverse().some((handler) => handler())));
  return isHandled;
}

const listeners = new Set();

export async function moveTo(status) {
  AppState.currentState = status;
  await act(async () => listeners.forEach((listener) => listener(status)));
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 2, 1, 7) });
  jest.clearAllMocks();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
    backHandlers.add(handler);
    return { remove: () => backHandlers.delete(handler) };
  });
  await AsyncStorage.clear();
  await deviceSpare.clear();
});

afterEach(() => jest.clearAllTimers());
