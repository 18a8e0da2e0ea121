import type { Child, DateKey, MonthKey, TaskLabel } from '@/types/family';
import { isForDay, sumOf } from '@/rules/coins/coins';
import { rangeOfMonth } from '@/rules/calendar/dates';
import { findRecord, monthAt } from './history';
import { isDone, verdictsIn, type JudgedDate } from '@/rules/streak/verdict';

const TASKS_NAMED = 5;

export interface MonthReport {
  days: JudgedDate[];
  done: number;
  /** Done, missed or rejected. A today that is still to do is not counted against the child. */
  asked: number;
  /** What the month's days hold. Coins added or deducted by hand are left out. */
  coins: number;
  /** On missed days whose list was opened, most often first. */
  leftUndone: { task: TaskLabel; times: number }[];
}

export function monthReport(child: Child, month: MonthKey, today: DateKey): MonthReport {
  const range = rangeOfMonth(month);
  const days = verdictsIn(child, range, today);
  const lived = days.filter(({ date }) => date <= today);
  const missed = lived.filter(({ verdict }) => verdict === 'missed');
  const done = lived.filter(({ verdict }) => isDone(verdict)).length;

  const undone = new Map<string, MonthReport['leftUndone'][number]>();
  for (const task of missed.flatMap(({ date }) => findRecord(child, date)?.tasks ?? [])) {
    if (!task.tickedAt) undone.set(task.id, { task, times: (undone.get(task.id)?.times ?? 0) + 1 });
  }
  return {
    days,
    done,
    asked: done + missed.length + lived.filter(({ verdict }) => verdict === 'rejected').length,
    coins: sumOf(monthAt(child, range.from).entries().filter(isForDay)),
    leftUndone: Array.from(undone.values())
      .sort((a, b) => b.times - a.times)
      .slice(0, TASKS_NAMED),
  };
}
