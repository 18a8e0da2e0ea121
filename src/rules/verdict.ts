import type { DateKey, DayState, Family } from '@/types/family';
import { dateOfDay, dayNumber, dayOfMonth, monthOf } from './dates';
import { historyOf, MARK } from './history';
import { childOf, tasksDueOn } from './lookup';
import { scheduleReader } from './schedule';

export type Verdict =
  'completed' | 'verified' | 'rejected' | 'missed' | 'pending' | 'rest' | 'beforeStart';

export const isDone = (verdict: Verdict | DayState): boolean =>
  verdict === 'completed' || verdict === 'verified';

/** Reads marks by day number, looking a month up once for a run of its days. */
function markReader(family: Family, childId: string) {
  const history = historyOf(family, childId);
  let marks = '';
  let firstDay = 0;
  let knownUntil = -1;
  return (day: number): string => {
    if (day < firstDay || day > knownUntil) {
      const date = dateOfDay(day);
      marks = history[monthOf(date)]?.marks ?? '';
      firstDay = day - dayOfMonth(date) + 1;
      knownUntil = day;
    }
    return marks[day - firstDay] ?? MARK.noRecord;
  };
}

/**
 * The one place that judges a date. The returned function takes the day number of any date
 * up to today. docs/streak.md explains each branch.
 */
export function verdictReader(family: Family, childId: string, today: DateKey) {
  const child = childOf(family, childId);
  const markOn = markReader(family, childId);
  const hadTasks = scheduleReader(child.schedule);
  const todayNumber = dayNumber(today);
  const startNumber = dayNumber(child.addedOn);

  return (day: number): Verdict => {
    const mark = markOn(day);
    if (mark === MARK.completed || mark === MARK.completedOutOfOrder) return 'completed';
    if (mark === MARK.verified) return 'verified';
    if (mark === MARK.rejected) return 'rejected';
    if (day === todayNumber && tasksDueOn(family, childId, today).length > 0) return 'pending';
    if (day < startNumber) return 'beforeStart';
    if (day === todayNumber) return 'rest';
    // With no record, only what stood when the day began can have been asked of the child.
    const asked = mark === MARK.noRecord ? hadTasks(day, day - 1) : mark === MARK.open;
    return asked && hadTasks(day, day) ? 'missed' : 'rest';
  };
}

export interface JudgedDate {
  date: DateKey;
  verdict: Verdict;
}

/** The last `count` dates, ending with today. */
export function recentVerdicts(
  family: Family,
  childId: string,
  today: DateKey,
  count: number,
): JudgedDate[] {
  const verdictOn = verdictReader(family, childId, today);
  const firstDay = dayNumber(today) - count + 1;
  return Array.from({ length: count }, (_, offset) => ({
    date: dateOfDay(firstDay + offset),
    verdict: verdictOn(firstDay + offset),
  }));
}
