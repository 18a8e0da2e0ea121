import * as v from 'valibot';
import { historyOf } from '@/rules/history';
import { ALL_WEEKDAYS } from '@/rules/schedule';
import { SLOTS, CHILD_COLOURS, type Family, type MonthRef, type Task } from '@/types/family';
import { count, FORMAT, parseStored } from './stored';

const id = v.pipe(v.string(), v.nonEmpty());
const date = v.pipe(v.string(), v.isoDate());
const instant = v.pipe(v.string(), v.isoTimestamp());
const weekdays = v.array(v.picklist(ALL_WEEKDAYS));

const householdSchema = v.object({
  parentPinHash: id,
  pinSalt: id,
  verseEnabled: v.boolean(),
  requireVerification: v.boolean(),
  eraseRequestedAt: v.nullable(instant),
  createdAt: instant,
});

const childSchema = v.object({
  id,
  name: v.string(),
  theme: v.picklist(CHILD_COLOURS),
  pinHash: id,
  coinsPerDay: count,
  coinBalance: count,
  bestStreak: count,
  addedOn: date,
  schedule: v.array(v.object({ from: date, weekdays })),
  createdAt: instant,
  /** The pages that must exist. Without this list a lost page would read as missed days. */
  months: v.array(v.pipe(v.string(), v.regex(/^\d{4}-\d{2}$/))),
});

const taskRow = v.tuple([
  id,
  id,
  v.string(),
  v.string(),
  v.picklist(SLOTS),
  weekdays,
  count,
  v.boolean(),
  instant,
]);
type TaskRow = v.InferOutput<typeof taskRow>;

const packTask = (task: Task): TaskRow => [
  task.id,
  task.childId,
  task.title,
  task.icon,
  task.slot,
  task.weekdays,
  task.order,
  task.archived,
  task.updatedAt,
];

function unpackTask(row: TaskRow): Task {
  const [id, childId, title, icon, slot, weekdays, order, archived, updatedAt] = row;
  return { id, childId, title, icon, slot, weekdays, order, archived, updatedAt };
}

const rootSchema = v.object({
  format: v.literal(FORMAT),
  /** Null marks an erase that is committed but not yet finished. */
  family: v.nullable(
    v.object({
      household: householdSchema,
      children: v.array(childSchema),
      tasks: v.array(taskRow),
    }),
  ),
  /** Pages, by key, that are committed here and may not have reached their own keys yet. */
  owed: v.record(v.string(), v.string()),
});

export function encodeRoot(family: Family | null, owed: Record<string, string>): string {
  const root: v.InferOutput<typeof rootSchema> = {
    format: FORMAT,
    family: family && {
      household: family.household,
      children: family.children.map((child) => ({
        ...child,
        months: Object.keys(historyOf(family, child.id)),
      })),
      tasks: family.tasks.map(packTask),
    },
    owed,
  };
  return JSON.stringify(root);
}

export interface Root {
  /** Without its histories, which are in `pages`. */
  family: Family | null;
  pages: MonthRef[];
  owed: Record<string, string>;
}

export function decodeRoot(text: string): Root {
  const { family, owed } = parseStored(rootSchema, text);
  if (!family) return { family, pages: [], owed };
  return {
    family: {
      household: family.household,
      children: family.children.map(({ months: _months, ...child }) => child),
      tasks: family.tasks.map(unpackTask),
      histories: {},
    },
    pages: family.children.flatMap((child) =>
      child.months.map((month) => ({ childId: child.id, month })),
    ),
    owed,
  };
}
