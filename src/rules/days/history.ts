import { dateInMonth, dayOfMonth, monthOf } from '@/rules/calendar/dates';
import {
  DAY_STATES,
  type Child,
  type CoinEntry,
  type DateKey,
  type DayRecord,
  type DayState,
  type History,
  type Month,
} from '@/types/family';

/** Its list can no longer change: the day is done, or was done and has been rejected. */
export const isClosed = (state: DayState | null | undefined): boolean =>
  Boolean(state) && state !== 'open' && state !== 'empty' && state !== 'unseen';

/** Completed, with no decision from a parent yet. */
export const isWaiting = (state: DayState | null | undefined): boolean => state === 'completed';

/** `days` are in date order. */
export function buildMonth(days: DayRecord[], entries: CoinEntry[]): Month {
  const states = Array<DayState | null>(31).fill(null);
  for (const day of days) states[dayOfMonth(day.date) - 1] = day.state;
  return {
    states,
    lastSerial: entries.at(-1)?.serial ?? 0,
    days: () => days,
    entries: () => entries,
  };
}

const EMPTY_MONTH = buildMonth([], []);

export const monthAt = (child: Child, date: DateKey): Month =>
  child.history[monthOf(date)] ?? EMPTY_MONTH;

/** Oldest first. */
export const monthsOf = (history: History) =>
  Object.entries(history).sort(([a], [b]) => (a < b ? -1 : 1));

const withMonth = (child: Child, date: DateKey, month: Month): Child => ({
  ...child,
  history: { ...child.history, [monthOf(date)]: month },
});

export const findRecord = (child: Child, date: DateKey): DayRecord | undefined =>
  monthAt(child, date)
    .days()
    .find((day) => day.date === date);

/** Stores a date's record, or removes it. */
export function withRecord(child: Child, date: DateKey, record: DayRecord | undefined): Child {
  const month = monthAt(child, date);
  const before = month.days().filter((day) => day.date < date);
  const after = month.days().filter((day) => day.date > date);
  const days = [...before, ...(record ? [record] : []), ...after];
  return withMonth(child, date, buildMonth(days, month.entries()));
}

export type NewEntry = Omit<CoinEntry, 'serial'>;

export function withEntry(child: Child, entry: NewEntry): Child {
  const serials = Object.values(child.history).map((month) => month.lastSerial);
  const month = monthAt(child, entry.date);
  const entries = [...month.entries(), { ...entry, serial: Math.max(0, ...serials) + 1 }];
  return withMonth(child, entry.date, buildMonth(month.days(), entries));
}

/** Newest first. */
export function latestEntries(history: History, count: number): CoinEntry[] {
  let latest: CoinEntry[] = [];
  for (const month of Object.values(history).sort((a, b) => b.lastSerial - a.lastSerial)) {
    if (month.lastSerial <= (latest[count - 1]?.serial ?? 0)) break;
    latest = [...latest, ...month.entries()].sort((a, b) => b.serial - a.serial).slice(0, count);
  }
  return latest;
}

/** The dates after `after` whose record's state passes, oldest first. No month is unpacked. */
export function datesWhere(
  { history }: Child,
  passes: (state: DayState) => boolean,
  after: DateKey = '',
): DateKey[] {
  const wanted = DAY_STATES.filter(passes);
  const dates: DateKey[] = [];
  const firstMonth = monthOf(after);
  for (const [month, page] of Object.entries(history)) {
    if (month < firstMonth) continue;
    const { states } = page;
    for (let index = month === firstMonth ? dayOfMonth(after) : 0; index < states.length; index++) {
      const state = states[index];
      if (state && wanted.includes(state)) dates.push(dateInMonth(month, index + 1));
    }
  }
  return dates.sort();
}

export const firstClosedAfter = (child: Child, date: DateKey): DateKey | undefined =>
  datesWhere(child, isClosed, date)[0];
