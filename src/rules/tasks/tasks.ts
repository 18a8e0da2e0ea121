import { inSlot } from '@/rules/days/day';
import { parseInput, taskInput, type TaskDraft } from '@/rules/input/inputs';
import { Refusal } from '@/rules/input/refusal';
import { foldName } from '@/rules/input/text';
import { recordSchedule } from '@/rules/streak/schedule';
import { SLOTS, type Child, type DateKey, type Task, type TaskLabel } from '@/types/family';

export const MOST_TASKS = 100;

export type IdentifiedDraft = TaskDraft & { id: string };

/** Why this child cannot have `count` more tasks, if they cannot. */
export const taskLimitProblem = ({ tasks }: Child, count = 1): string | undefined =>
  tasks.length + count > MOST_TASKS
    ? `A child can have up to ${MOST_TASKS} tasks. Delete one to add another`
    : undefined;

/** To a family, a task is its title and its time of day, whatever its id and whoever has it. */
export const likenessOf = ({ slot, title }: Pick<TaskLabel, 'slot' | 'title'>): string =>
  `${slot} ${foldName(title)}`;

export const findTaskLike = (
  tasks: Task[],
  like: Pick<TaskLabel, 'slot' | 'title'>,
): Task | undefined => {
  const likeness = likenessOf(like);
  return tasks.find((task) => likenessOf(task) === likeness);
};

/** The first of each set of like tasks. */
export function distinctTasks<Item extends TaskLabel>(tasks: Item[]): Item[] {
  const likenesses = tasks.map(likenessOf);
  return tasks.filter((task, index) => likenesses.indexOf(likenessOf(task)) === index);
}

function withTasks(child: Child, tasks: Task[], today: DateKey): Child {
  return recordSchedule({ ...child, tasks: SLOTS.flatMap((slot) => inSlot(tasks, slot)) }, today);
}

/** The tasks with these replaced or added, sorted by `order`. Ids not in it come last. */
export function placeTasks<Item extends TaskLabel>(live: Item[], saved: Item[], order: string[]) {
  const edited = live.map((task) => saved.find(({ id }) => id === task.id) ?? task);
  const added = saved.filter((task) => !edited.includes(task));
  const rank = ({ id }: Item) => (order.includes(id) ? order.indexOf(id) : order.length);
  return [...edited, ...added].sort((a, b) => rank(a) - rank(b));
}

/** Edits the tasks with these ids, and adds those whose id is new. */
export function saveTasks(
  child: Child,
  drafts: IdentifiedDraft[],
  order: string[],
  today: DateKey,
) {
  if (drafts.length === 0) throw new Refusal('Tick the tasks to add');
  const saved = drafts.map(({ id, ...draft }) => ({ id, ...parseInput(taskInput, draft) }));
  const tasks = placeTasks(child.tasks, saved, order);
  const problem = taskLimitProblem(child, tasks.length - child.tasks.length);
  if (problem) throw new Refusal(problem);
  return withTasks(child, tasks, today);
}

export function deleteTask(child: Child, taskId: string, today: DateKey): Child {
  const tasks = child.tasks.filter(({ id }) => id !== taskId);
  if (tasks.length === child.tasks.length) throw new Refusal('That task has been deleted');
  return withTasks(child, tasks, today);
}
