import type { Child, DateKey, SchedulePeriod, Task } from '@/types/family';
import { ALL_WEEKDAYS, earlierOf, shiftDate, weekdayOf } from '@/rules/calendar/dates';
import { datesWhere, firstClosedAfter, isClosed } from '@/rules/days/history';

// A finished day this near ahead is taken to mean that the clock is behind. One further off is
// taken for a stray, done under a clock that was ahead. docs/streak.md gives the reasoning.
const NEAR_DAYS = 31;

export function tasksDueOn({ tasks }: Child, date: DateKey): Task[] {
  const weekday = weekdayOf(date);
  return tasks.filter((task) => task.weekdays.includes(weekday));
}

const isNear = (later: DateKey | undefined, today: DateKey): boolean =>
  later !== undefined && later <= shiftDate(today, NEAR_DAYS);

export const isClockBehind = (child: Child, today: DateKey): boolean =>
  isNear(firstClosedAfter(child, today), today);

/** The schedule with the live tasks in force from `from`, and with or without later periods. */
function scheduleFrom(child: Child, from: DateKey, keepsLater: boolean): SchedulePeriod[] {
  const weekdays = ALL_WEEKDAYS.filter((day) =>
    child.tasks.some((task) => task.weekdays.includes(day)),
  );
  const past = child.schedule.filter((period) => period.from < from);
  const later = keepsLater ? child.schedule.filter((period) => period.from > from) : [];
  const isUnchanged = (past.at(-1)?.weekdays ?? []).join() === weekdays.join();
  return [...past, ...(isUnchanged ? [] : [{ from, weekdays }]), ...later];
}

/** Whether most of the child's life lies after today. One such day could be a stray. */
function isMostlyAhead(child: Child, today: DateKey): boolean {
  const finished = datesWhere(child, isClosed);
  const ahead = finished.filter((date) => date > today).length;
  return ahead > Math.max(1, finished.length - ahead);
}

/** Makes a period begin on `date`, so that no period recorded before it can reach past it. */
function withPeriodFrom(child: Child, date: DateKey): Child {
  const earlier = child.schedule.filter(({ from }) => from <= date);
  const inForce = earlier.at(-1);
  if (inForce?.from === date) return child;
  const period = { from: date, weekdays: inForce?.weekdays ?? [] };
  return { ...child, schedule: [...earlier, period, ...child.schedule.slice(earlier.length)] };
}

/** Records the live tasks as the schedule from today on, unless that could change days lived. */
export function recordSchedule(child: Child, today: DateKey): Child {
  const laterFinished = firstClosedAfter(child, today);
  if (today < child.addedOn || isNear(laterFinished, today)) return child;
  const fenced =
    laterFinished && isMostlyAhead(child, today) ? withPeriodFrom(child, laterFinished) : child;
  const schedule = scheduleFrom(fenced, today, laterFinished !== undefined);
  const isSame = JSON.stringify(schedule) === JSON.stringify(child.schedule);
  return isSame ? child : { ...child, schedule };
}

/** A visit before the date added moves that date back, if it was the profile's clock that erred. */
export function correctStart(child: Child, today: DateKey): Child {
  if (today >= child.addedOn) return child;
  const finished = datesWhere(child, isClosed);
  const since = finished.filter((date) => date >= child.addedOn).length;
  const isOutnumbered = finished.length - since > since && !isNear(child.addedOn, today);
  if (since > 0 && !isOutnumbered) return child;
  const addedOn = earlierOf(finished[0] ?? today, today);
  return { ...child, addedOn, schedule: scheduleFrom(child, addedOn, since > 0) };
}
