import { dayNumber, weekdayOf, weekdayOfDay } from '@/rules/calendar/dates';
import { findRecord, isClosed } from '@/rules/days/history';
import {
  SLOTS,
  type Break,
  type BreakShape,
  type Child,
  type DateKey,
  type Slot,
  type Task,
  type TaskLabel,
} from '@/types/family';

export const WHOLE_DAYS: BreakShape = {
  taskIds: null,
  leavesOn: null,
  returnsOn: null,
  repeat: null,
};

/** The part of one day that one break takes off. */
export type Part = 'day' | Slot | 'tasks';

/** What a break takes off a day on which it is in force. Between its turns, a repeat takes nothing. */
export function partReader({ taskIds, leavesOn, returnsOn, repeat }: BreakShape) {
  const [leaves, returns] = [leavesOn && dayNumber(leavesOn), returnsOn && dayNumber(returnsOn)];
  const [first, last] = repeat ? [dayNumber(repeat.from), dayNumber(repeat.to)] : [0, Infinity];
  return (day: number): Part | null => {
    const inFirstTurn = repeat ? first + ((day - first) % (7 * repeat.weeks)) : day;
    if (inFirstTurn > last) return null;
    if (taskIds) return 'tasks';
    return inFirstTurn === leaves ? 'evening' : inFirstTurn === returns ? 'morning' : 'day';
  };
}

const toSpans = (breaks: Break[]) =>
  breaks.flatMap(({ shape, dates }) => {
    const partOn = partReader(shape);
    return dates.map(({ from, to }) => ({
      from: dayNumber(from),
      to: dayNumber(to),
      shape,
      partOn,
    }));
  });

// Every verdict asks, and the breaks seldom change.
const knownSpans = new WeakMap<Break[], ReturnType<typeof toSpans>>();

/** What all of a child's breaks take off one day. */
export interface Cover extends Record<'day' | Slot, boolean> {
  taskIds: string[];
  repeats: boolean;
  /** With `day`: every day up to this day number is off too. */
  lastsTo: number;
}

export function coverOfDay({ breaks }: Child, day: number): Cover {
  const spans = knownSpans.get(breaks) ?? toSpans(breaks);
  knownSpans.set(breaks, spans);
  const cover: Cover = {
    day: false,
    morning: false,
    evening: false,
    taskIds: [],
    repeats: false,
    lastsTo: day,
  };
  for (const { from, to, shape, partOn } of spans) {
    const part = from <= day && day <= to && partOn(day);
    if (part === 'tasks') cover.taskIds.push(...(shape.taskIds ?? []));
    else if (part) cover[part] = true;
    if (part && shape.repeat) cover.repeats = true;
    if (part === 'day' && !shape.repeat && !shape.returnsOn) cover.lastsTo = to;
  }
  return cover;
}

export const coverOn = (child: Child, date: DateKey): Cover => coverOfDay(child, dayNumber(date));

export const isPartlyOff = ({ morning, evening, taskIds }: Cover): boolean =>
  morning || evening || taskIds.length > 0;

/**
 * The one place that says what is due on a date. A whole day off leaves the list as it is, since
 * the child may still do it.
 */
export function tasksDueOn(child: Child, date: DateKey): Task[] {
  const day = dayNumber(date);
  return dueAmong(child.tasks, weekdayOfDay(day), coverOfDay(child, day));
}

/** `tasksDueOn` for a weekday under a given cover, from which the schedule is recorded. */
export const dueAmong = (tasks: Task[], weekday: number, cover: Partial<Cover>): Task[] =>
  tasks.filter(
    ({ id, slot, weekdays }) =>
      weekdays.includes(weekday) && !cover[slot] && !cover.taskIds?.includes(id),
  );

/** What a date would ask with no break. */
export const usualTasksOn = ({ tasks }: Child, date: DateKey): Task[] =>
  dueAmong(tasks, weekdayOf(date), {});

/** The tasks that a date would list, but for a break. */
export function tasksOffOn(child: Child, date: DateKey): Task[] {
  if (!isPartlyOff(coverOn(child, date))) return [];
  const record = findRecord(child, date);
  // A day that was finished before the break was given keeps its list.
  const listed = [
    ...tasksDueOn(child, date),
    ...(record && isClosed(record.state) ? record.tasks : []),
  ];
  return usualTasksOn(child, date).filter((task) => !listed.some(({ id }) => id === task.id));
}

/** The halves of a date that a break has emptied. */
export function halvesOffOn(child: Child, date: DateKey): Slot[] {
  const off = tasksOffOn(child, date);
  if (off.length === 0) return [];
  const left = usualTasksOn(child, date).filter((task) => !off.includes(task));
  const has = (tasks: TaskLabel[], slot: Slot) => tasks.some((task) => task.slot === slot);
  return SLOTS.filter((slot) => has(off, slot) && !has(left, slot));
}
