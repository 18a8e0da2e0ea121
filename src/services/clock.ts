import { getCalendars } from 'expo-localization';
import type { Clock } from './types';
import { offsetReader } from './zone';

// The first formatter is slow to make, and at launch Date's zone is still the right one.
const LAUNCH_MS = 5000;
const launchedMs = Date.now();
const isLaunching = () => Math.abs(Date.now() - launchedMs) < LAUNCH_MS;

export const deviceClock: Clock = {
  nowMs: () => Date.now(),
  offsetReader: () =>
    isLaunching() ? (ms) => 0 - new Date(ms).getTimezoneOffset() : offsetReader(),
  // A browser has no such switch, so there its language decides.
  uses24Hours: () =>
    getCalendars()[0].uses24hourClock ??
    !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12,
  later: (work, ms) => void setTimeout(work, ms),
  letScreenDraw: () =>
    new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0))),
};
