import { coverOn, halvesOffOn, tasksDueOn } from '@/rules/breaks/cover';
import { dayNumber } from '@/rules/calendar/dates';
import { isDone, judgeOf, type Verdict } from '@/rules/streak/verdict';
import {
  SLOTS,
  type Child,
  type DateKey,
  type DayRecord,
  type ListedTask,
  type Slot,
  type Task,
} from '@/types/family';
import { findRecord, isClosed } from './history';

/** One date of one child, as it stands today. */
export interface Day {
  date: DateKey;
  when: 'past' | 'today' | 'future';
  record: DayRecord | undefined;
  verdict: Verdict;
  /** Given off, although a finished day's verdict says that it is done. */
  isOff: boolean;
  /** The live tasks of its weekday that no break covers. */
  due: Task[];
  /** The halves that a break has emptied. */
  halvesOff: Slot[];
}

export const dayOf = (child: Child, date: DateKey, today: DateKey): Day => ({
  date,
  when: date === today ? 'today' : date < today ? 'past' : 'future',
  record: findRecord(child, date),
  verdict: judgeOf(child, today).verdictOn(dayNumber(date)),
  isOff: coverOn(child, date).day,
  due: tasksDueOn(child, date),
  halvesOff: halvesOffOn(child, date),
});

export const blankRecord = (date: DateKey): DayRecord => ({
  date,
  state: 'empty',
  tasks: [],
  completedAt: null,
  note: null,
  reward: 0,
  paid: false,
  celebrated: false,
  sentBack: false,
  wasUnseen: false,
  settled: false,
  finishedAfter: null,
});

/** The due tasks with the ticks that they have. Unchanged rows keep their identity. */
export function followTasks(listed: ListedTask[], due: Task[]): ListedTask[] {
  const tasks = due.map(({ id, title, icon, slot }) => {
    const old = listed.find((task) => task.id === id);
    const isSame = old?.title === title && old.icon === icon && old.slot === slot;
    return isSame ? old : { tickedAt: null, ...old, id, title, icon, slot };
  });
  const isUnchanged = tasks.length === listed.length && tasks.every((t, n) => t === listed[n]);
  return isUnchanged ? listed : tasks;
}

/** What a day lists. Today follows the live tasks until it is finished. */
export function tasksOf({ when, record, due }: Day): ListedTask[] {
  const listed = record?.tasks ?? [];
  return when === 'today' && !isClosed(record?.state) ? followTasks(listed, due) : listed;
}

/** The listed tasks that a parent could ask for again. */
export const tasksStillDue = ({ record, due }: Day): ListedTask[] =>
  record?.tasks.filter((task) => due.some(({ id }) => id === task.id)) ?? [];

/** A past day that asked for tasks which the child never saw. */
export const endedUnseen = ({ when, verdict, record }: Day): boolean =>
  when === 'past' && verdict !== 'beforeStart' && record?.state === 'unseen';

export const wasPassedOver = (day: Day): boolean => endedUnseen(day) && day.verdict === 'rest';

/** Today has tasks to do, and cannot be missed until the child has seen them. */
export const awaitsVisit = ({ verdict, record }: Day): boolean =>
  verdict === 'pending' && record?.state === 'unseen';

export const awaitsCelebration = ({ record }: Day): boolean =>
  isDone(record?.state) && !record?.celebrated;

export interface Progress {
  done: number;
  total: number;
}

export const progressOf = (tasks: ListedTask[]): Progress => ({
  done: tasks.filter((task) => task.tickedAt !== null).length,
  total: tasks.length,
});

export const isAllTicked = (tasks: ListedTask[]): boolean =>
  tasks.length > 0 && tasks.every((task) => task.tickedAt !== null);

export const inSlot = <Item extends { slot: Slot }>(tasks: Item[], slot: Slot): Item[] =>
  tasks.filter((task) => task.slot === slot);

/** For each slot that has tasks. */
export const progressBySlot = (tasks: ListedTask[]) =>
  SLOTS.map((slot) => ({ slot, ...progressOf(inSlot(tasks, slot)) })).filter(({ total }) => total);

export const isBetweenRoutines = (tasks: ListedTask[]): boolean =>
  isAllTicked(inSlot(tasks, 'morning')) && !isAllTicked(tasks);

export const untickedOf = (tasks: ListedTask[]): ListedTask[] =>
  tasks.filter(({ tickedAt }) => tickedAt === null);

export const untickedIds = (tasks: ListedTask[]): string[] => untickedOf(tasks).map(({ id }) => id);
