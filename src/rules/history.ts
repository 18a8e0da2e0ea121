import type { CoinEntry, DateKey, DayRecord, Family, History, Month } from '@/types/family';
import { dateInMonth, dayOfMonth, monthOf } from './dates';

/** What `Month.marks` says about one day. The letters are part of the storage format. */
export const MARK = {
  noRecord: '.',
  openWithoutTasks: 'e',
  open: 'o',
  completed: 'c',
  completedOutOfOrder: 'l',
  verified: 'v',
  rejected: 'x',
} as const;

const isUnfinished = (mark: string) =>
  mark === MARK.noRecord || mark === MARK.openWithoutTasks || mark === MARK.open;

function markOf(day: DayRecord): string {
  if (day.state === 'open' && day.scheduledTaskIds.length === 0) return MARK.openWithoutTasks;
  if (day.state === 'completed' && day.outOfOrder) return MARK.completedOutOfOrder;
  return MARK[day.state];
}

function buildMonth(days: DayRecord[], entries: CoinEntry[]): Month {
  const marks = Array<string>(31).fill(MARK.noRecord);
  for (const day of days) marks[dayOfMonth(day.date) - 1] = markOf(day);
  return {
    marks: marks.join(''),
    lastSerial: entries.at(-1)?.serial ?? 0,
    days: () => days,
    entries: () => entries,
  };
}

const EMPTY_MONTH = buildMonth([], []);
const EMPTY_HISTORY: History = {};

export const historyOf = (family: Family, childId: string): History =>
  family.histories[childId] ?? EMPTY_HISTORY;

const monthAt = (family: Family, childId: string, date: DateKey): Month =>
  historyOf(family, childId)[monthOf(date)] ?? EMPTY_MONTH;

function withMonth(family: Family, childId: string, date: DateKey, month: Month): Family {
  const history = { ...historyOf(family, childId), [monthOf(date)]: month };
  return { ...family, histories: { ...family.histories, [childId]: history } };
}

export const findDay = (family: Family, childId: string, date: DateKey): DayRecord | undefined =>
  monthAt(family, childId, date)
    .days()
    .find((day) => day.date === date);

function replaceDay(family: Family, childId: string, date: DateKey, days: DayRecord[]): Family {
  const month = monthAt(family, childId, date);
  const before = month.days().filter((day) => day.date < date);
  const after = month.days().filter((day) => day.date > date);
  const replaced = buildMonth([...before, ...days, ...after], month.entries());
  return withMonth(family, childId, date, replaced);
}

export const withDay = (family: Family, day: DayRecord): Family =>
  replaceDay(family, day.childId, day.date, [day]);

export const withoutDay = (family: Family, day: DayRecord): Family =>
  replaceDay(family, day.childId, day.date, []);

export type NewEntry = Omit<CoinEntry, 'serial'>;

export function withEntry(family: Family, entry: NewEntry): Family {
  const serials = Object.values(historyOf(family, entry.childId)).map((month) => month.lastSerial);
  const month = monthAt(family, entry.childId, entry.date);
  const entries = [...month.entries(), { ...entry, serial: Math.max(0, ...serials) + 1 }];
  return withMonth(family, entry.childId, entry.date, buildMonth(month.days(), entries));
}

/** Newest first. */
export function latestEntries(history: History, count: number): CoinEntry[] {
  // The newest `count` entries cannot be spread over more than `count` months.
  return Object.values(history)
    .sort((a, b) => b.lastSerial - a.lastSerial)
    .slice(0, count)
    .flatMap((month) => month.entries())
    .sort((a, b) => b.serial - a.serial)
    .slice(0, count);
}

export function hasFinishedDayAfter(history: History, date: DateKey): boolean {
  return Object.entries(history).some(
    ([key, month]) =>
      key >= monthOf(date) &&
      Array.from(month.marks).some(
        (mark, index) => !isUnfinished(mark) && dateInMonth(key, index + 1) > date,
      ),
  );
}
