import type { Child, DateKey } from '@/types/family';
import { applyDayEvent, type Context } from './applyDayEvent';
import { dayOf } from './day';
import { allows, type DayEvent } from './dayEvents';
import { correctStart, isClockBehind, recordSchedule, tasksDueOn } from '@/rules/streak/schedule';

/** A child's tap that no longer applies does nothing, and needs no message. */
const ifAllowed = (child: Child, date: DateKey, event: DayEvent, now: Context): Child =>
  allows(dayOf(child, date, now.today), event.type)
    ? applyDayEvent(child, date, event, now)
    : child;

/** Records the visit: today's list, and the live tasks as the schedule. */
export function openChecklist(child: Child, now: Context): Child {
  const scheduled = recordSchedule(correctStart(child, now.today), now.today);
  const { record, due } = dayOf(scheduled, now.today, now.today);
  // Under a clock that is behind, a look must not ask for tasks on a day that was a rest day.
  const isFirstAsking = record?.state !== 'open' && due.length > 0;
  if (isFirstAsking && isClockBehind(child, now.today)) return scheduled;
  return ifAllowed(scheduled, now.today, { type: 'list' }, now);
}

/** `listDate` is the date that the tapped list was drawn for. */
export function toggleTask(child: Child, taskId: string, listDate: DateKey, now: Context): Child {
  if (listDate !== now.today) return child;
  const opened = openChecklist(child, now);
  const isListed = tasksDueOn(child, listDate).some(({ id }) => id === taskId);
  return isListed ? ifAllowed(opened, listDate, { type: 'tick', taskId }, now) : opened;
}

export const markCelebrated = (child: Child, date: DateKey, now: Context): Child =>
  ifAllowed(child, date, { type: 'celebrate' }, now);
