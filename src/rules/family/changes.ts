import type { Child, DateKey, DateRange, Family, Moment } from '@/types/family';
import { applyDayEvent, type Context } from '@/rules/days/applyDayEvent';
import { childOf, updateChild } from './children';
import { adjustCoins } from '@/rules/coins/coins';
import type { Decision } from '@/rules/days/dayEvents';
import { cancelDaysOff, giveDaysOff } from '@/rules/breaks/daysOff';
import type { AdjustmentDraft } from '@/rules/input/inputs';
import { attempt, Refusal, type Outcome } from '@/rules/input/refusal';
import { verifiableDates } from '@/rules/days/review';
import { deleteTask, saveTasks, type IdentifiedDraft } from '@/rules/tasks/tasks';

/** Everything that a parent can do to a child's tasks, days and coins. */
export type Change =
  | { kind: 'saveTasks'; tasks: IdentifiedDraft[]; order?: string[] }
  | { kind: 'deleteTask'; taskId: string }
  | { kind: 'decide'; date: DateKey; decision: Decision }
  | { kind: 'verifyAll' }
  | { kind: 'giveDaysOff' | 'cancelDaysOff'; range: DateRange }
  | { kind: 'adjustCoins'; draft: AdjustmentDraft };

function changeChild(child: Child, change: Change, now: Context): Child {
  switch (change.kind) {
    case 'saveTasks':
      return saveTasks(child, change.tasks, change.order ?? [], now);
    case 'deleteTask':
      return deleteTask(child, change.taskId, now);
    case 'decide':
      return applyDayEvent(child, change.date, change.decision, now);
    case 'verifyAll':
      return verifiableDates(child, now.today).reduce(
        (next, date) => applyDayEvent(next, date, { type: 'verify' }, now),
        child,
      );
    case 'giveDaysOff':
      return giveDaysOff(child, change.range, now.today);
    case 'cancelDaysOff':
      return cancelDaysOff(child, change.range);
    case 'adjustCoins':
      return adjustCoins(child, change.draft, now);
  }
}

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
