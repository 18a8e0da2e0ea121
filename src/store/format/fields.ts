import * as v from 'valibot';
import { ALL_WEEKDAYS, isRealDate } from '@/rules/calendar/dates';
import { CHILD_COLOURS, NEWS_KINDS, SLOTS, type Task } from '@/types/family';

// The schemas of what the root, the pages and a backup file have in common.

export const count = v.pipe(v.number(), v.integer(), v.minValue(0));
export const amount = v.pipe(v.number(), v.integer());
/** Safe inside a storage key and a file's name. */
export const id = v.pipe(v.string(), v.regex(/^[\w-]+$/));
export const date = v.pipe(v.string(), v.check(isRealDate));
export const instant = v.pipe(
  v.string(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
  // Another program may write the same instant in another zone.
  v.transform((text) => new Date(text).toISOString()),
);
export const weekdays = v.array(v.picklist(ALL_WEEKDAYS));

// id, title, icon, slot
const labelItems = [id, v.string(), v.string(), v.picklist(SLOTS)] as const;
export const labelRow = v.tuple(labelItems);
export type LabelRow = v.InferOutput<typeof labelRow>;
/** Format 1's pages name a task by its id alone, and the root has the rest. */
export type LabelFinder = (taskId: string) => LabelRow | undefined;

const taskRow = v.tuple([...labelItems, weekdays]);
type TaskRow = v.InferOutput<typeof taskRow>;

export const packTasks = (tasks: Task[]): TaskRow[] =>
  tasks.map((task) => [task.id, task.title, task.icon, task.slot, task.weekdays]);

export const labelOfRow = ([id, title, icon, slot]: TaskRow): LabelRow => [id, title, icon, slot];

export const unpackTasks = (rows: TaskRow[]): Task[] =>
  rows.map(([id, title, icon, slot, weekdays]) => ({ id, title, icon, slot, weekdays }));

export const settingsFields = {
  verseEnabled: v.boolean(),
  requireVerification: v.boolean(),
  createdAt: instant,
};

const text = v.string();
const range = { from: date, to: date };
const news = v.object({
  kind: v.picklist(NEWS_KINDS),
  date,
  coins: amount,
  note: v.nullable(text),
});
const goal = v.nullable(v.object({ icon: text, title: text, price: v.pipe(count, v.minValue(1)) }));
const breakShape = v.object({
  taskIds: v.nullable(v.array(id)),
  leavesOn: v.nullable(date),
  returnsOn: v.nullable(date),
  repeat: v.nullable(v.object({ ...range, weeks: v.picklist([1, 2]) })),
});

/** All of a child but the PIN and the history. */
export const childFields = {
  id,
  name: v.string(),
  colour: v.picklist(CHILD_COLOURS),
  coinsPerDay: count,
  bestFloor: count,
  addedOn: date,
  createdAt: instant,
  tasks: v.array(taskRow),
  schedule: v.array(v.object({ from: date, weekdays, mornings: weekdays, evenings: weekdays })),
  unseenDates: v.array(date),
  breaks: v.array(v.object({ shape: breakShape, dates: v.array(v.object(range)) })),
  news: v.array(news),
  milestone: v.nullable(v.object({ date, days: count })),
  goal,
  lastSpentOn: v.nullable(text),
  lastAdjustment: v.nullable(v.object({ news, boughtGoal: goal })),
  coinBalance: count,
  coinsWaiting: count,
  justFinishedOn: v.nullable(date),
};
