import { datesIn } from '@/rules/calendar/dates';
import { clipRanges, FOREVER } from '@/rules/calendar/ranges';
import type { Preview } from '@/rules/family/changes';
import type { DateKey } from '@/types/family';
import { hasPartDays, type BreakPlan } from './breaks';
import { usualTasksOn, coverOn } from './cover';

export type IdleReason = 'notAdded' | 'notDue' | 'offAlready' | 'whollyOff';

/** Why giving this break would take nothing off this child, if it would not. */
export function idleReasonOf(
  { before, after }: Preview,
  plan: BreakPlan,
  today: DateKey,
): IdleReason | null {
  const { taskIds, everyWeeks } = plan;
  if (everyWeeks) return before === after ? 'offAlready' : null;
  const dates = clipRanges([plan], { from: before.addedOn, to: FOREVER }).flatMap(datesIn);
  if (dates.length === 0) return 'notAdded';
  // A past date is off as a whole, whichever of the child's tasks was chosen.
  const isAsked = (date: DateKey) =>
    (date < today ? before.tasks : usualTasksOn(before, date)).some(({ id }) =>
      taskIds?.includes(id),
    );
  if (taskIds && !dates.some(isAsked)) return 'notDue';
  if (before === after) return 'offAlready';
  const hasHalves = !taskIds && hasPartDays(plan);
  return hasHalves && dates.every((date) => coverOn(before, date).day) ? 'whollyOff' : null;
}
