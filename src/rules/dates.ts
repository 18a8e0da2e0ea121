import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { DateKey, MonthKey } from '@/types/family';

// Day numbers count calendar dates from 1970-01-01. They are worked out in UTC, which has
// no short, long or skipped days, so the device's zone never enters the arithmetic.
const UTC_DAY_MS = 86_400_000;
const WEEKDAY_OF_DAY_ZERO = 4;

export const dayNumber = (date: DateKey): number => Date.parse(`${date}T00:00:00Z`) / UTC_DAY_MS;

export const dateOfDay = (day: number): DateKey =>
  new Date(day * UTC_DAY_MS).toISOString().slice(0, 10);

export const shiftDate = (date: DateKey, days: number): DateKey =>
  dateOfDay(dayNumber(date) + days);

/** 0 is Sunday. */
export const weekdayOfDay = (day: number): number => (((day + WEEKDAY_OF_DAY_ZERO) % 7) + 7) % 7;

export const weekdayOf = (date: DateKey): number => weekdayOfDay(dayNumber(date));

export const monthOf = (date: DateKey): MonthKey => date.slice(0, 7);

export const dayOfMonth = (date: DateKey): number => Number(date.slice(8));

export const dateInMonth = (month: MonthKey, day: number): DateKey =>
  `${month}-${String(day).padStart(2, '0')}`;

export const firstOfNextMonth = (month: MonthKey): DateKey =>
  dateInMonth(monthOf(shiftDate(dateInMonth(month, 1), 31)), 1);

/** Formats a date key or an instant with a date-fns pattern. */
export const formatDate = (dateOrInstant: string, pattern: string): string =>
  format(parseISO(dateOrInstant), pattern);
