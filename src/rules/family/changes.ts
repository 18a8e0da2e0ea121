import { cancelBreaks, giveBreak, type BreakPlan } from '@/rules/breaks/breaks';
import { adjustCoins, undoAdjustment } from '@/rules/coins/adjustments';
import { setGoal } from '@/rules/coins/goal';
import { applyDayEvent, type Context } from '@/rules/days/applyDayEvent';
import { settleToday } from '@/rules/days/asking';
import type { DayEvent, Decision } from '@/rules/days/dayEvents';
import { datesWhere, isClosed } from '@/rules/days/history';
import { verifiableDates } from '@/rules/days/review';
import type { AdjustmentDraft, GoalDraft } from '@/rules/input/inputs';
import { attempt, Refusal, type Outcome } from '@/rules/input/refusal';
import { recordSchedule } from '@/rules/streak/schedule';
import { deleteTask, saveTasks, type IdentifiedDraft } from '@/rules/tasks/tasks';
import type { BreakShape, Child, DateKey, DateRange, Family, Moment } from '@/types/family';
import { childOf, updateChild } from './children';

/** Everything that a parent can do to a child's tasks, days and coins. */
export type Change =
  | { kind: 'saveTasks'; tasks: IdentifiedDraft[]; order?: string[] }
  | { kind: 'deleteTask'; taskId: string }
  | { kind: 'decide'; date: DateKey; decision: Decision }
  | { kind: 'mendGap'; dates: DateKey[]; mend: 'count' | 'dayOff' }
  | { kind: 'verifyAll' | 'clearDaysAhead' | 'undoAdjustment' }
  | { kind: 'giveBreak'; plan: BreakPlan }
  | { kind: 'cancelBreaks'; range: DateRange; only?: BreakShape }
  | { kind: 'adjustCoins'; draft: AdjustmentDraft }
  | { kind: 'setGoal'; draft: GoalDraft | null };

function makeChange(child: Child, change: Change, now: Context): Child {
  const { today } = now;
  const onEach = (dates: DateKey[], event: DayEvent) =>
    dates.reduce((next, date) => applyDayEvent(next, date, event, now), child);
  switch (change.kind) {
    case 'saveTasks':
      return saveTasks(child, change.tasks, change.order ?? [], today);
    case 'deleteTask':
      return deleteTask(child, change.taskId, today);
    case 'decide':
      return applyDayEvent(child, change.date, change.decision, now);
    case 'mendGap':
      return onEach(change.dates, { type: change.mend });
    case 'verifyAll':
      return onEach(verifiableDates(child, today), { type: 'verify' });
    case 'clearDaysAhead':
      return recordSchedule(onEach(datesWhere(child, isClosed, today), { type: 'clear' }), today);
    case 'giveBreak':
      return giveBreak(child, change.plan, today);
    case 'cancelBreaks':
      return cancelBreaks(child, change.range, today, change.only);
    case 'adjustCoins':
      return adjustCoins(child, change.draft, now);
    case 'undoAdjustment':
      return undoAdjustment(child, now);
    case 'setGoal':
      return setGoal(child, change.draft);
  }
}

export const changeChild = (child: Child, change: Change, now: Context): Child =>
  settleToday(child, makeChange(child, change, now), now);

export function applyChange(family: Family, childIds: string[], change: Change, now: Moment) {
  if (childIds.length === 0) throw new Refusal('Choose at least one child');
  const rule = (child: Child, context: Context) => changeChild(child, change, context);
  return childIds.reduce((next, childId) => updateChild(next, childId, rule, now), family);
}

export interface Preview {
  before: Child;
  after: Child;
}

/** Runs the real change and keeps it out of the store, so a preview cannot differ from its result. */
export const previewChange = (
  family: Family,
  childIds: string[],
  change: Change,
  now: Moment,
): Outcome<Preview[]> =>
  attempt(() => {
    const next = applyChange(family, childIds, change, now);
    return childIds.map((id) => ({ before: childOf(family, id), after: childOf(next, id) }));
  });
