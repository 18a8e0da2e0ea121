import { formatDate, shiftDate } from '@/rules/calendar/dates';
import type { Progress } from '@/rules/days/day';
import { plural } from '@/rules/input/text';
import type { DateKey, DateRange, Slot } from '@/types/family';

export const SLOT_LABELS: Record<Slot, string> = { morning: 'Morning', evening: 'Evening' };

/** date-fns patterns. */
export const DATE = {
  long: 'EEEE d MMMM',
  short: 'EEE d MMM',
  withYear: 'EEE d MMM yyyy',
  month: 'MMMM yyyy',
} as const;

export const COINS_WAIT = 'Your coins come once a parent has checked.';

export const coinsText = (coins: number): string => plural(coins, 'coin');

export const waitingText = (coins: number): string => `${coinsText(coins)} waiting`;

export const progressText = ({ done, total }: Progress): string => `${done} of ${total} done`;

export const slotProgressText = (progress: Progress & { slot: Slot }): string =>
  `${SLOT_LABELS[progress.slot]} ${progress.done} of ${progress.total}`;

const NEAR_DAYS = { yesterday: -1, today: 0, tomorrow: 1 };

/** For the middle of a sentence. */
export function dayText(date: DateKey, today: DateKey, pattern: string = DATE.long): string {
  const near = Object.entries(NEAR_DAYS).find(([, days]) => shiftDate(today, days) === date);
  return near?.[0] ?? formatDate(date, pattern);
}

export const rangeText = ({ from, to }: DateRange, today: DateKey, pattern?: string): string =>
  from === to
    ? dayText(from, today, pattern)
    : `${dayText(from, today, pattern)} to ${dayText(to, today, pattern)}`;

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
