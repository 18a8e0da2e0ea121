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

export const deviceClock: Clock = { nowMs: () => Date.now(), dateAt: (ms) => localDate(ms) };
