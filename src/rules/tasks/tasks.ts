import { SLOTS, type Child, type Task, type TaskLabel } from '@/types/family';
import { applyDayEvent, type Context } from '@/rules/days/applyDayEvent';
import { inSlot } from '@/rules/days/day';
import { findRecord } from '@/rules/days/history';
import { parseInput, taskInput, type TaskDraft } from '@/rules/input/inputs';
import { Refusal } from '@/rules/input/refusal';
import { recordSchedule } from '@/rules/streak/schedule';
import { isSameName } from '@/rules/input/text';

export const MOST_TASKS = 100;

export type IdentifiedDraft = TaskDraft & { id: string };

/** Why this child cannot have `count` more tasks, if they cannot. */
export const taskLimitProblem = ({ tasks }: Child, count = 1): string | undefined =>
  tasks.length + count > MOST_TASKS
    ? `A child can have up to ${MOST_TASKS} tasks. Delete one to add another`
    : undefined;

export const hasTaskLike = ({ tasks }: Child, { title, slot }: TaskDraft): boolean =>
  inSlot(tasks, slot).some((task) => isSameName(task.title, title));

/** Carries a new set of tasks into the schedule and today's open record. */
function withTasks(child: Child, tasks: Task[], now: Context): Child {
  const sorted = SLOTS.flatMap((slot) => inSlot(tasks, slot));
  const next = recordSchedule({ ...child, tasks: sorted }, now.today);
  // Only the child's own visit fills an empty list: that is the proof that the tasks were seen.
  const isOpen = findRecord(child, now.today)?.state === 'open';
  return isOpen ? applyDayEvent(next, now.today, { type: 'list' }, now) : next;
}

/** The tasks with these replaced or added, sorted by `order`. Ids not in it come last. */
export function placeTasks<Item extends TaskLabel>(live: Item[], saved: Item[], order: string[]) {
  const edited = live.map((task) => saved.find(({ id }) => id === task.id) ?? task);
  const added = saved.filter((task) => !edited.includes(task));
  const rank = ({ id }: Item) => (order.includes(id) ? order.indexOf(id) : order.length);
  return [...edited, ...added].sort((a, b) => rank(a) - rank(b));
}

/** Edits the tasks with these ids, and adds those whose id is new. */
export function saveTasks(child: Child, drafts: IdentifiedDraft[], order: string[], now: Context) {
  if (drafts.length === 0) throw new Refusal('Tick the tasks to add');
  const saved = drafts.map(({ id, ...draft }) => ({ id, ...parseInput(taskInput, draft) }));
  const tasks = placeTasks(child.tasks, saved, order);
  const problem = taskLimitProblem(child, tasks.length - child.tasks.length);
  if (problem) throw new Refusal(problem);
  return withTasks(child, tasks, now);
}

export function deleteTask(child: Child, taskId: string, now: Context): Child {
  const tasks = child.tasks.filter(({ id }) => id !== taskId);
  if (tasks.length === child.tasks.length) throw new Refusal('That task has been deleted');
  return withTasks(child, tasks, now);
}
