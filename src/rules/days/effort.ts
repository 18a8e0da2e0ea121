import { recentVerdicts, type JudgedDate } from '@/rules/streak/verdict';
import { findTaskLike, likenessOf } from '@/rules/tasks/tasks';
import type { Child, DateKey, ListedTask, TaskLabel } from '@/types/family';
import { progressOf, untickedOf } from './day';
import { findRecord } from './history';

const RECENT_DAYS = 7;
const OFTEN = 3;

export const tasksLeftOn = (child: Child, date: DateKey): ListedTask[] =>
  untickedOf(findRecord(child, date)?.tasks ?? []);

/** How much of a missed day was done, from 0 to 1. */
export function effortOn(child: Child, { date, verdict }: JudgedDate): number {
  if (verdict !== 'missed') return 0;
  const { done, total } = progressOf(findRecord(child, date)?.tasks ?? []);
  return total === 0 ? 0 : done / total;
}

export interface TaskTally {
  task: TaskLabel;
  times: number;
}

/** Most often first. A task that was deleted and added again is one task. */
export function tallyTasks(tasks: TaskLabel[]): TaskTally[] {
  const tallies = new Map<string, TaskTally>();
  for (const task of tasks) {
    const likeness = likenessOf(task);
    tallies.set(likeness, { task, times: (tallies.get(likeness)?.times ?? 0) + 1 });
  }
  return Array.from(tallies.values()).sort((a, b) => b.times - a.times);
}

/** A live task that was often the only one left in the last week. */
export function stumblingTask(child: Child, today: DateKey): TaskTally | null {
  const loneTasks = recentVerdicts(child, today, RECENT_DAYS + 1)
    .filter(({ verdict }) => verdict === 'missed')
    .map(({ date }) => tasksLeftOn(child, date))
    .filter((left) => left.length === 1);
  for (const { task: left, times } of tallyTasks(loneTasks.flat())) {
    const task = times >= OFTEN && findTaskLike(child.tasks, left);
    if (task) return { task, times };
  }
  return null;
}
