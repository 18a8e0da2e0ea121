import { tasksDueOn } from '@/rules/breaks/cover';
import { correctStart, isDateInDoubt, recordSchedule } from '@/rules/streak/schedule';
import { forgetMilestone } from '@/rules/streak/streak';
import type { Child, DateKey } from '@/types/family';
import { ifAllowed, type Context } from './applyDayEvent';
import { dayOf } from './day';

/** Records the visit: today's list, and the live tasks as the schedule. */
export function openChecklist(child: Child, now: Context): Child {
  const scheduled = recordSchedule(correctStart(child, now.today), now.today);
  const { record, due } = dayOf(scheduled, now.today, now.today);
  // The clock may be behind, and a look must not ask for tasks on a day that was a rest day.
  const isFirstAsking = record?.state !== 'open' && due.length > 0;
  if (isFirstAsking && isDateInDoubt(child, now.today)) return scheduled;
  return ifAllowed(scheduled, now.today, { type: 'visit' }, now);
}

/** `listDate` is the date that the tapped list was drawn for. */
export function toggleTask(child: Child, taskId: string, listDate: DateKey, now: Context): Child {
  if (listDate !== now.today) return child;
  const opened = openChecklist(child, now);
  const isListed = tasksDueOn(child, listDate).some(({ id }) => id === taskId);
  return isListed ? ifAllowed(opened, listDate, { type: 'tick', taskId }, now) : opened;
}

/** One celebration serves both a finished day and a milestone that was waiting. */
export const markCelebrated = (child: Child, date: DateKey, now: Context): Child =>
  forgetMilestone(ifAllowed(child, date, { type: 'celebrate' }, now));
