import { formatDate, shiftDate } from '@/rules/calendar/dates';
import type { Progress } from '@/rules/days/day';
import { isolate, plural } from '@/rules/input/text';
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

export const TODAY_WAITS = 'Today can be missed only if the checklist is opened from now on.';

export const coinsText = (coins: number): string => plural(coins, 'coin');

export const waitingText = (coins: number): string => `${coinsText(coins)} waiting`;

export const progressText = ({ done, total }: Progress): string => `${done} of ${total} done`;

export const slotProgressText = (progress: Progress & { slot: Slot }): string =>
  `${SLOT_LABELS[progress.slot]} ${progress.done} of ${progress.total}`;

export const slotOffText = (slot: Slot): string => `${SLOT_LABELS[slot]} off`;

const NEAR_DAYS = { yesterday: -1, today: 0, tomorrow: 1 };

/** For the middle of a sentence. A date in another year shows it. */
export function dayText(date: DateKey, today: DateKey, pattern: string = DATE.long): string {
  const near = Object.entries(NEAR_DAYS).find(([, days]) => shiftDate(today, days) === date);
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return near?.[0] ?? formatDate(date, isThisYear ? pattern : `${pattern} yyyy`);
}

export const rangeText = ({ from, to }: DateRange, today: DateKey, pattern?: string): string =>
  from === to
    ? dayText(from, today, pattern)
    : `${dayText(from, today, pattern)} to ${dayText(to, today, pattern)}`;

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** "7:05 pm" or "19:05", from `HH:mm:ss`. */
export function clockText(time: string, is24Hours: boolean): string {
  const hour = Number(time.slice(0, 2));
  return is24Hours
    ? time.slice(0, 5)
    : `${hour % 12 || 12}${time.slice(2, 5)} ${hour < 12 ? 'am' : 'pm'}`;
}

export const titlesText = (tasks: { title: string }[]): string =>
  tasks.map(({ title }) => isolate(title)).join(', ');

/** Each text once, with the names of those whom it is about. Blank texts are left out. */
export function namesByText(items: { name: string; text: string }[]): [string, string[]][] {
  const names = new Map<string, string[]>();
  for (const { name, text } of items) {
    if (text) names.set(text, [...(names.get(text) ?? []), isolate(name)]);
  }
  return Array.from(names);
}
