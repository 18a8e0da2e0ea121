import type { DateKey, SchedulePeriod, Task } from '@/types/family';
import { dayNumber, weekdayOfDay } from './dates';

export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

const weekdaysOn = (schedule: SchedulePeriod[], date: DateKey): number[] =>
  schedule.findLast((period) => period.from <= date)?.weekdays ?? [];

/** Records the live tasks as the schedule from `today` onward. Earlier dates keep theirs. */
export function recordSchedule(
  schedule: SchedulePeriod[],
  tasks: Task[],
  today: DateKey,
): SchedulePeriod[] {
  const weekdays = ALL_WEEKDAYS.filter((day) => tasks.some((task) => task.weekdays.includes(day)));
  const past = schedule.filter((period) => period.from < today);
  const unchanged = weekdaysOn(past, today).join() === weekdays.join();
  return unchanged ? past : [...past, { from: today, weekdays }];
}

/** Makes rest days of the dates from `from` up to, but not including, `until`. */
export function excuseDates(
  schedule: SchedulePeriod[],
  from: DateKey,
  until: DateKey,
): SchedulePeriod[] {
  if (from >= until) return schedule;
  return [
    ...schedule.filter((period) => period.from < from),
    { from, weekdays: [] },
    { from: until, weekdays: weekdaysOn(schedule, until) },
    ...schedule.filter((period) => period.from > until),
  ];
}

/** Answers whether `day` had tasks by the schedule as it stood at the end of day `asOf`. */
export function scheduleReader(schedule: SchedulePeriod[]) {
  const periods = schedule.map(({ from, weekdays }) => ({ from: dayNumber(from), weekdays }));
  return (day: number, asOf: number): boolean =>
    periods.findLast((period) => period.from <= asOf)?.weekdays.includes(weekdayOfDay(day)) ??
    false;
}
