import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { DateKey, DateRange, Instant, MonthKey } from '@/types/family';

// Day numbers count calendar dates from 1970-01-01. They are worked out in UTC, which has
// no short, long or skipped days, so the device's zone never enters the arithmetic.
const UTC_DAY_MS = 86_400_000;
const WEEKDAY_OF_DAY_ZERO = 4;
const AVERAGE_MONTH_DAYS = 365.2425 / 12;

export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
export const SCHOOL_DAYS = [1, 2, 3, 4, 5];
export const WEEKEND = [0, 6];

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

export const shiftMonth = (month: MonthKey, by: number): MonthKey =>
  monthOf(shiftDate(dateInMonth(month, 15), Math.round(by * AVERAGE_MONTH_DAYS)));

export const rangeOfMonth = (month: MonthKey): DateRange => ({
  from: dateInMonth(month, 1),
  to: shiftDate(dateInMonth(shiftMonth(month, 1), 1), -1),
});

export const isWithin = (date: DateKey, { from, to }: DateRange): boolean =>
  from <= date && date <= to;

export const daysIn = ({ from, to }: DateRange): number => dayNumber(to) - dayNumber(from) + 1;

export const datesIn = (range: DateRange): DateKey[] =>
  Array.from({ length: daysIn(range) }, (_, offset) => shiftDate(range.from, offset));

export const earlierOf = (a: DateKey, b: DateKey): DateKey => (a < b ? a : b);

export const laterOf = (a: DateKey, b: DateKey): DateKey => (a > b ? a : b);

/** Date rolls 30 February over into March, so a real date is one that comes back unchanged. */
export const isRealDate = (text: string): boolean =>
  !Number.isNaN(dayNumber(text)) && shiftDate(text, 0) === text;

/** Formats a date or a month with a date-fns pattern. */
export const formatDate = (dateOrMonth: string, pattern: string): string =>
  format(parseISO(dateOrMonth), pattern);

/** A flat battery resets a clock to such a date, and the app is younger than all of them. */
export const isSurelyWrong = (today: DateKey): boolean => today < '2020';

/** What the calendar and the clock on the wall said. The time is `HH:mm:ss`. */
export function onTheWall(instant: Instant, utcOffset: number): { date: DateKey; time: string } {
  const text = new Date(Date.parse(instant) + utcOffset * 60_000).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 19) };
}
