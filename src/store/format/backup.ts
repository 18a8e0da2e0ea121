import * as v from 'valibot';
import { buildMonth, monthsOf } from '@/rules/days/history';
import { Refusal } from '@/rules/input/refusal';
import { findInconsistency } from '@/rules/recovery/consistency';
import type { Backup } from '@/rules/recovery/restore';
import type { Family, Moment } from '@/types/family';
import { isShapedLikeBackup } from './backupShape';
import { checksumOfBackup, FORMAT } from './envelope';
import {
  childFields,
  count,
  date,
  instant,
  packTasks,
  settingsFields,
  unpackTasks,
} from './fields';
import { packRows, rowsFields, unpackRows } from './rows';
import { upgradesFrom } from './upgrades';

const APP = 'childrens-habit-tracker';
/** Half of Android's database, since a restore needs room beside the data that it replaces. */
export const MOST_BACKUP_BYTES = 32_000_000;

export const BACKUP_PROBLEMS = {
  tooLarge: 'That file is over 32 MB, which is too large to be a backup',
  empty: 'That file is empty',
  cut: 'That backup is cut short or broken. Try another copy of it',
  foreign: "That file is not a backup from Children's Habit Tracker",
  newer: 'That backup was saved by a newer version of the app. Update the app first',
  inconsistent: (cause: string) => `That backup is inconsistent: ${cause}. Try another copy of it`,
};

const headSchema = v.object({ app: v.literal(APP), format: v.optional(v.unknown()) });

// Backups began with format 2.
const formatSchema = v.pipe(count, v.minValue(2));

const monthSchema = v.object({
  month: v.pipe(v.string(), v.regex(/^\d{4}-(0[1-9]|1[0-2])$/)),
  ...rowsFields,
});

// Parsing keeps only these fields, in this order, so no PIN, hash or salt can reach a file.
const contentsSchema = v.object({
  saved: v.object({ today: date, instant }),
  household: v.object(settingsFields),
  children: v.array(v.object({ ...childFields, months: v.array(monthSchema) })),
});

const fileSchema = v.object({ ...contentsSchema.entries, checksum: v.number() });

export function encodeBackup({ household, children }: Family, saved: Moment): string {
  const contents = v.parse(contentsSchema, {
    saved,
    household,
    children: children.map((child) => ({
      ...child,
      tasks: packTasks(child.tasks),
      months: monthsOf(child.history).map(([month, page]) => ({ month, ...packRows(page) })),
    })),
  });
  return JSON.stringify({
    app: APP,
    format: FORMAT,
    checksum: checksumOfBackup(contents),
    ...contents,
  });
}

function parseText(text: string): unknown {
  if (text.trim() === '') throw new Refusal(BACKUP_PROBLEMS.empty);
  // Before parsing, which takes seconds for another program's large export.
  const start = text.slice(0, 200).replace(/\s/g, '');
  if (!text.includes(`"${APP}"`) && !`{"app":"${APP}"`.startsWith(start)) {
    throw new Refusal(BACKUP_PROBLEMS.foreign);
  }
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal(BACKUP_PROBLEMS.cut);
  }
}

const inconsistent = (cause: string) => new Refusal(BACKUP_PROBLEMS.inconsistent(cause));

function unpackMonth(rows: v.InferOutput<typeof monthSchema>) {
  try {
    const { days, entries } = unpackRows(rows, rows.month);
    return [rows.month, buildMonth(days, entries)] as const;
  } catch {
    throw inconsistent(`${rows.month} has a broken day`);
  }
}

/** Says where a fault lies in a parent's words. */
function partAt({ path = [] }: { path?: { key: unknown }[] | undefined }): string {
  const keys = path.map(({ key }) => key);
  if (!keys.includes('children')) return 'its settings';
  return `a child's ${keys.includes('months') ? 'history' : keys.includes('tasks') ? 'tasks' : 'profile'}`;
}

function parseFile(json: unknown, format: number) {
  try {
    let file: { json: unknown; isIntact?: boolean } = { json };
    for (const { backup } of upgradesFrom(format)) {
      const next = backup?.(file.json);
      file = { json: next?.json, isIntact: file.isIntact ?? next?.isIntact };
    }
    const { checksum, ...contents } = v.parse(fileSchema, file.json, { abortEarly: true });
    return { contents, isIntact: file.isIntact ?? checksum === checksumOfBackup(contents) };
  } catch (error) {
    if (!v.isValiError(error)) throw error;
    throw inconsistent(`part of ${partAt(error.issues[0])} is missing or wrong`);
  }
}

/** Checks the whole file, and refuses it with the cause. */
export function decodeBackup(bytes: Uint8Array): Backup {
  if (!isShapedLikeBackup(bytes)) throw new Refusal(BACKUP_PROBLEMS.foreign);
  const json = parseText(new TextDecoder().decode(bytes));
  if (!v.is(headSchema, json)) throw new Refusal(BACKUP_PROBLEMS.foreign);
  if (Number(json.format) > FORMAT) throw new Refusal(BACKUP_PROBLEMS.newer);
  if (!v.is(formatSchema, json.format)) {
    throw inconsistent('its format is not one that the app has saved');
  }
  const { contents, isIntact } = parseFile(json, json.format);
  const children = contents.children.map(({ months, tasks, ...child }) => ({
    ...child,
    pinHash: '',
    tasks: unpackTasks(tasks),
    history: Object.fromEntries(months.map(unpackMonth)),
  }));

  const cause = findInconsistency(children);
  if (cause) throw inconsistent(cause);
  if (!isIntact) throw inconsistent('it has changed since it was saved');
  return { ...contents, children };
}
