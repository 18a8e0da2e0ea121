import type { Family, Moment, Task } from '@/types/family';
import { currentDay, openDay, statusOf } from './days';
import { findDay } from './history';
import { parseInput, taskInput, type TaskDraft } from './inputs';
import { childOf, liveTasks, patchChild } from './lookup';
import { Refusal } from './refusal';
import { recordSchedule } from './schedule';

const MOST_LIVE_TASKS = 100;

export interface TaskRef {
  childId: string;
  taskId: string;
}

/** Replaces or adds tasks, then carries the edit into the schedule and today's open record. */
function applyEdit(family: Family, childId: string, edited: Task[], now: Moment): Family {
  const untouched = family.tasks.filter((task) => !edited.some(({ id }) => id === task.id));
  const next = { ...family, tasks: [...untouched, ...edited] };
  const { schedule } = childOf(family, childId);
  const scheduled = patchChild(next, childId, {
    schedule: recordSchedule(schedule, liveTasks(next, childId), now.today),
  });
  // Only the child creates a record: it is the proof that the list was seen.
  return findDay(family, childId, now.today) ? openDay(scheduled, childId, now) : scheduled;
}

/** The live tasks with this one replaced or added, sorted by `order`. Ids not in it come last. */
export function placeTask<Item extends { id: string }>(live: Item[], task: Item, order: string[]) {
  const tasks = live.map((other) => (other.id === task.id ? task : other));
  if (!tasks.includes(task)) tasks.push(task);
  const rank = ({ id }: Item) => (order.includes(id) ? order.indexOf(id) : order.length);
  return tasks.sort((a, b) => rank(a) - rank(b));
}

/** Edits the task with this id, or adds it if the id is new. */
export function saveTask(family: Family, ref: TaskRef, draft: TaskDraft, now: Moment): Family {
  const { childId, taskId } = ref;
  const { order, ...fields } = parseInput(taskInput, draft);
  const live = liveTasks(family, childId);
  const isNew = !live.some((task) => task.id === taskId);
  if (isNew && family.tasks.some((task) => task.id === taskId)) {
    throw new Refusal('That task has been deleted');
  }
  if (isNew && live.length >= MOST_LIVE_TASKS) {
    throw new Refusal(`A child can have up to ${MOST_LIVE_TASKS} tasks. Delete one to add another`);
  }
  const saved = {
    ...fields,
    id: taskId,
    childId,
    order: 0,
    archived: false,
    updatedAt: now.instant,
  };
  const numbered = placeTask(live, saved, order).map((task, index) => ({ ...task, order: index }));
  return applyEdit(family, childId, numbered, now);
}

export function deleteTask(family: Family, { childId, taskId }: TaskRef, now: Moment): Family {
  const task = liveTasks(family, childId).find(({ id }) => id === taskId);
  if (!task) throw new Refusal('That task has been deleted');
  return applyEdit(family, childId, [{ ...task, archived: true, updatedAt: now.instant }], now);
}

export type EditEffect =
  | { kind: 'endsRestDay' }
  | { kind: 'finishesToday'; coins: number; paid: boolean }
  | { kind: 'clockBehind' };

/** What a parent should hear before an edit is saved, read from the edit's real result. */
export function effectsOfEdit(
  before: Family,
  after: Family,
  childId: string,
  { today }: Moment,
): EditEffect[] {
  const dayBefore = currentDay(before, childId, today);
  const dayAfter = currentDay(after, childId, today);
  const effects: EditEffect[] = [];
  if (statusOf(dayBefore) === 'nothingScheduled' && statusOf(dayAfter) !== 'nothingScheduled') {
    effects.push({ kind: 'endsRestDay' });
  }
  if (dayBefore.state === 'open' && dayAfter.state === 'completed') {
    effects.push({ kind: 'finishesToday', coins: dayAfter.reward, paid: dayAfter.paid });
  }
  if (childOf(before, childId).schedule.some((period) => period.from > today)) {
    effects.push({ kind: 'clockBehind' });
  }
  return effects;
}
