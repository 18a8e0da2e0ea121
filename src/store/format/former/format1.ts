import { str as crc32 } from 'crc-32';
import * as v from 'valibot';
import { dateInMonth, shiftDate } from '@/rules/calendar/dates';
import { FormatError, parseJson, parseStored } from '@/store/format/envelope';
import { count, type LabelFinder } from '@/store/format/fields';
import { FIRST_PLACE } from '@/store/format/keys';
import { packPlaces } from '@/store/format/places';
import { SLOTS, type MonthRef } from '@/types/family';

// Only what the upgrade reads is checked here. The present format's schemas check the result.

const text = v.string();

// id, child, title, icon, slot, weekdays, order, archived
const taskRow = v.tuple([
  text,
  text,
  text,
  text,
  v.picklist(SLOTS),
  v.unknown(),
  count,
  v.boolean(),
]);

const rootSchema = v.object({
  family: v.nullable(
    v.object({
      household: v.looseObject({}),
      children: v.array(
        v.looseObject({ id: text, theme: text, bestStreak: count, months: v.array(text) }),
      ),
      tasks: v.array(taskRow),
    }),
  ),
  /** Pages that were committed here and may not have reached their own keys. */
  owed: v.record(text, text),
});

export function upgradeRoot1(json: unknown): unknown {
  const { family, owed } = parseStored(rootSchema, json);
  const tasks = family?.tasks ?? [];
  const liveTasksOf = (childId: string) =>
    tasks
      .filter(([, owner, , , , , , isArchived]) => owner === childId && !isArchived)
      .sort((a, b) => SLOTS.indexOf(a[4]) - SLOTS.indexOf(b[4]) || a[6] - b[6])
      .map(([id, , title, icon, slot, weekdays]) => [id, title, icon, slot, weekdays]);
  return {
    household: family && { ...family.household, lastBackupAt: null },
    children: (family?.children ?? []).map(({ theme, bestStreak, months, ...child }) => ({
      ...child,
      colour: theme,
      bestFloor: bestStreak,
      best: bestStreak,
      tasks: liveTasksOf(child.id),
      daysOff: [],
      news: [],
      coinsWaiting: null,
      lastFinishedOn: null,
      places: packPlaces(months.map((month) => [month, FIRST_PLACE])),
    })),
    setAside: [],
    formerTasks: tasks
      .filter(([, , , , , , , isArchived]) => isArchived)
      .map(([id, , title, icon, slot]) => [id, title, icon, slot]),
    formerPages: owed,
  };
}

const pageSchema = v.object({ marks: text, lastSerial: count, rows: text, checksum: v.number() });

// day of month, list, state, flags, reward, completed at, tick times, note
const dayRow = v.tuple([count, count, count, count, count, v.unknown(), v.unknown(), text]);

const rowsSchema = v.object({
  taskIds: v.array(text),
  lists: v.unknown(),
  days: v.array(dayRow),
  // Each ends with its reason, which is blank for the usual one.
  entries: v.array(v.array(v.unknown())),
});

/** Format 1's letter for each day, as format 2's number for the state. */
const STATE_OF_MARK: Record<string, number> = { o: 0, c: 1, l: 1, v: 2, x: 3, e: 4 };
const FLAG = { paid: 1, outOfOrder: 2, celebrated: 8 };

export function upgradePage1(data: string, ref: MonthRef, labelOf: LabelFinder): string {
  const page = parseStored(pageSchema, parseJson(data));
  const name = `${ref.childId}/${ref.month}/${page.marks}/${page.lastSerial}`;
  if (page.checksum !== crc32(page.rows, crc32(name))) throw new FormatError('damaged');
  const rows = parseStored(rowsSchema, parseJson(page.rows));
  const states = Array.from(page.marks, (mark) => STATE_OF_MARK[mark] ?? '.');

  const tasks = rows.taskIds.map((id) => {
    const task = labelOf(id);
    if (!task) throw new FormatError('damaged');
    return task;
  });
  const days = rows.days.map(([day, list, , bits, reward, done, times, note]) => {
    const flags = (bits & FLAG.paid ? 1 : 0) + (bits & FLAG.celebrated ? 2 : 0);
    // Format 1 did not keep which later date was finished, so the next one stands in for it.
    const finishedAfter = bits & FLAG.outOfOrder && shiftDate(dateInMonth(ref.month, day), 1);
    const rare = finishedAfter ? [note || null, finishedAfter] : note ? [note] : [];
    return [day, list, states[day - 1], flags, reward, done, times, ...rare];
  });
  const entries = rows.entries.map((row) => row.filter((field) => field !== ''));
  const upgraded = { tasks, lists: rows.lists, days, entries };
  return JSON.stringify([states.join(''), page.lastSerial, upgraded]);
}
