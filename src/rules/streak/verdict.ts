import { coverOfDay, tasksDueOn, type Cover } from '@/rules/breaks/cover';
import {
  dateOfDay,
  datesIn,
  dayNumber,
  dayOfMonth,
  shiftDate,
  weekdayOfDay,
} from '@/rules/calendar/dates';
import { monthAt } from '@/rules/days/history';
import type { Child, DateKey, DateRange, DayState } from '@/types/family';

export type Verdict =
  | 'completed'
  | 'verified'
  | 'counted'
  | 'off'
  | 'rejected'
  | 'pending'
  | 'beforeStart'
  | 'missed'
  | 'rest'
  | 'ahead';

export const isDone = (day: Verdict | DayState | null | undefined) =>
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
  const periods = child.schedule.map((period) => ({ ...period, from: dayNumber(period.from) }));
  const unseen = child.unseenDates.map(dayNumber);
  const periodOn = (day: number) => periods.findLast(({ from }) => from <= day);

  function hadTasks(day: number, cover: Cover): boolean {
    if (cover.morning && cover.evening) return false;
    const left = cover.morning ? 'evenings' : cover.evening ? 'mornings' : 'weekdays';
    return periodOn(day)?.[left].includes(weekdayOfDay(day)) ?? false;
  }

  function verdictOn(day: number): Verdict {
    const state = stateOn(day);
    if (isDone(state)) return state;
    const cover = coverOfDay(child, day);
    if (day >= start && cover.day) return 'off';
    if (state === 'rejected') return 'rejected';
    if (day > todayNumber) return 'ahead';
    if (today && day === todayNumber && tasksDueOn(child, today).length > 0) return 'pending';
    if (day < start) return 'beforeStart';
    if (day === todayNumber) return 'rest';
    const wasAsked = state ? state === 'open' : !unseen.includes(day);
    return wasAsked && hadTasks(day, cover) ? 'missed' : 'rest';
  }

  /** The next day that could be missed. Breaks and times with no tasks pass in one step. */
  function nextAtRisk(day: number): number {
    if (periodOn(day)?.weekdays.length) return coverOfDay(child, day).lastsTo + 1;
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
