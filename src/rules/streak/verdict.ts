import type { Child, DateKey, DateRange, DayState } from '@/types/family';
import {
  dateOfDay,
  datesIn,
  dayNumber,
  dayOfMonth,
  shiftDate,
  weekdayOfDay,
} from '@/rules/calendar/dates';
import { monthAt } from '@/rules/days/history';
import { tasksDueOn } from './schedule';

export type Verdict =
  | 'completed'
  | 'verified'
  | 'off'
  | 'rejected'
  | 'pending'
  | 'beforeStart'
  | 'missed'
  | 'rest'
  | 'ahead';

export const isDone = (day: Verdict | DayState | null | undefined): boolean =>
  day === 'completed' || day === 'verified' || day === 'counted';

const SHORTEST_MONTH = 28;

/** Reads states by day number, looking a month up once for a run of its days. */
function stateReader(child: Child) {
  let states: (DayState | null)[] = [];
  let firstDay = -Infinity;
  return (day: number): DayState | null => {
    if (day < firstDay || day >= firstDay + SHORTEST_MONTH) {
      const date = dateOfDay(day);
      states = monthAt(child, date).states;
      firstDay = day - dayOfMonth(date) + 1;
    }
    return states[day - firstDay] ?? null;
  };
}

/**
 * The one place that judges a date, by day number. Without `today`, every date is judged as if
 * it were over. docs/streak.md explains each branch.
 */
export function judgeOf(child: Child, today?: DateKey) {
  const stateOn = stateReader(child);
  const start = dayNumber(child.addedOn);
  const todayNumber = today ? dayNumber(today) : Infinity;
  const periods = child.schedule.map(({ from, weekdays }) => ({ from: dayNumber(from), weekdays }));
  const breaks = child.daysOff.map(({ from, to }) => ({
    from: dayNumber(from),
    to: dayNumber(to),
  }));

  const weekdaysAsOf = (day: number) => periods.findLast(({ from }) => from <= day)?.weekdays ?? [];
  const breakOn = (day: number) => breaks.find(({ from, to }) => from <= day && day <= to);

  function verdictOn(day: number): Verdict {
    const state = stateOn(day);
    if (isDone(state)) return state === 'completed' ? 'completed' : 'verified';
    if (day >= start && breakOn(day)) return 'off';
    if (state === 'rejected') return 'rejected';
    if (day > todayNumber) return 'ahead';
    if (today && day === todayNumber && tasksDueOn(child, today).length > 0) return 'pending';
    if (day < start) return 'beforeStart';
    if (day === todayNumber) return 'rest';
    const weekday = weekdayOfDay(day);
    // With no record, only what stood when the day began can have been asked of the child.
    const wasAsked = state ? state === 'open' : weekdaysAsOf(day - 1).includes(weekday);
    return wasAsked && weekdaysAsOf(day).includes(weekday) ? 'missed' : 'rest';
  }

  /** The next day that could be missed. Breaks and times with no tasks pass in one step. */
  function nextAtRisk(day: number): number {
    if (weekdaysAsOf(day).length > 0) return (breakOn(day)?.to ?? day) + 1;
    return periods.find(({ from }) => from > day)?.from ?? Infinity;
  }

  return { verdictOn, nextAtRisk };
}

export interface JudgedDate {
  date: DateKey;
  verdict: Verdict;
}

export function verdictsIn(child: Child, range: DateRange, today: DateKey): JudgedDate[] {
  const { verdictOn } = judgeOf(child, today);
  return datesIn(range).map((date) => ({ date, verdict: verdictOn(dayNumber(date)) }));
}

/** The last `count` dates, ending with today. */
export const recentVerdicts = (child: Child, today: DateKey, count: number): JudgedDate[] =>
  verdictsIn(child, { from: shiftDate(today, 1 - count), to: today }, today);
