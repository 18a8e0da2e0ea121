import { rangeOfMonth } from '@/rules/calendar/dates';
import { isForDay, sumOf } from '@/rules/coins/coins';
import { isDone, verdictsIn, type JudgedDate, type Verdict } from '@/rules/streak/verdict';
import type { Child, DateKey, MonthKey } from '@/types/family';
import { tallyTasks, tasksLeftOn, type TaskTally } from './effort';
import { monthAt } from './history';

const TASKS_NAMED = 5;

export interface MonthReport {
  days: JudgedDate[];
  done: number;
  /** Done, missed or rejected. A today that is still to do is not counted against the child. */
  asked: number;
  /** What the month's done days hold. Coins added or deducted by hand are left out. */
  coins: number;
  /** On missed and counted days whose list was opened: the top few, and all that tie with them. */
  leftUndone: TaskTally[];
}

export function monthReport(child: Child, month: MonthKey, today: DateKey): MonthReport {
  const range = rangeOfMonth(month);
  const days = verdictsIn(child, range, today);
  const lived = days.filter(({ date }) => date <= today);
  const datesThatWere = (...verdicts: Verdict[]) =>
    lived.filter(({ verdict }) => verdicts.includes(verdict)).map(({ date }) => date);
  const done = lived.filter(({ verdict }) => isDone(verdict)).map(({ date }) => date);
  const undone = tallyTasks(
    datesThatWere('missed', 'counted').flatMap((date) => tasksLeftOn(child, date)),
  );
  const fewestNamed = undone[TASKS_NAMED - 1]?.times ?? 0;
  const dayEntries = monthAt(child, range.from).entries().filter(isForDay);
  return {
    days,
    done: done.length,
    asked: done.length + datesThatWere('missed', 'rejected').length,
    coins: sumOf(dayEntries.filter(({ date }) => done.includes(date))),
    leftUndone: undone.filter(({ times }) => times >= fewestNamed),
  };
}
