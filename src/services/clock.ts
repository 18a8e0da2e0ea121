import { format } from 'date-fns/format';
import type { DateKey } from '@/types/family';
import type { Clock } from './types';

/** The calendar date at an instant, in the device's zone unless one is given. */
export function localDate(ms: number, timeZone?: string): DateKey {
  // Hermes's Date keeps the zone that the app started in. A new formatter sees a change.
  const text = new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    timeZone,
  }).format(ms);
  const [month, day, year] = text.split('/');
  return `${year}-${month}-${day}`;
}

/** "7:05 pm" or "19:05". The habit is the device's, and the words and digits stay English. */
export function localTimeWriter(timeZone?: string, locale?: string): (ms: number) => string {
  const { hour12, hourCycle } = new Intl.DateTimeFormat(locale, {
    hour: 'numeric',
  }).resolvedOptions();
  const isTwelveHour = hourCycle ? hourCycle === 'h11' || hourCycle === 'h12' : hour12;
  const formatter = new Intl.DateTimeFormat('en-US', {
    hour: isTwelveHour ? 'numeric' : '2-digit',
    minute: '2-digit',
    hourCycle: isTwelveHour ? 'h12' : 'h23',
    timeZone,
  });
  return (ms) => formatter.format(ms).replace(/\s/, ' ').toLowerCase();
}

// The first formatter is slow to make, and at launch Date's zone is still the right one.
const LAUNCH_MS = 5000;
const launchedMs = Date.now();
const isLaunching = () => Math.abs(Date.now() - launchedMs) < LAUNCH_MS;

export const deviceClock: Clock = {
  nowMs: () => Date.now(),
  dateAt: (ms) => (isLaunching() ? format(ms, 'yyyy-MM-dd') : localDate(ms)),
  timeWriter: () => localTimeWriter(),
  later: (work, ms) => void setTimeout(work, ms),
};
