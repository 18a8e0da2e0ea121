import * as v from 'valibot';
import { dateInMonth, dayOfMonth } from '@/rules/calendar/dates';
import { DAY_COMPLETE_REASON } from '@/rules/coins/coins';
import {
  DAY_STATES,
  type CoinEntry,
  type DateKey,
  type DayRecord,
  type Instant,
  type Month,
  type MonthKey,
} from '@/types/family';
import { FormatError } from './envelope';
import { amount, count, date, labelRow, type LabelRow } from './fields';

// Positions in these lists are stored. Add to the end only.
const FLAGS = ['paid', 'celebrated', 'sentBack', 'wasUnseen', 'settled'] as const;
const KINDS = ['day_complete', 'manual', 'reversal'] as const;

// Thousands of years either way, and well inside what a Date can hold.
const seconds = v.pipe(v.number(), v.minValue(-1e12), v.maxValue(1e12));
const time = v.nullable(seconds);

const MINUTES_IN_A_DAY = 1440;
const utcOffset = v.pipe(v.number(), v.minValue(-MINUTES_IN_A_DAY), v.maxValue(MINUTES_IN_A_DAY));

// day of month, list, state, flags, reward, completed at, a tick time or null per task,
// and only where there are any: the ticks' offset from UTC (or one for each task), note, finished after
const dayRow = v.tuple([
  count,
  count,
  count,
  count,
  count,
  time,
  v.array(time),
  v.nullish(v.union([utcOffset, v.array(v.nullable(utcOffset))])),
  v.nullish(v.string()),
  v.nullish(date),
]);

// serial, day of month, kind, amount, created at, and the reason unless it is the usual one
const entryRow = v.tuple([count, count, count, amount, seconds, v.nullish(v.string())]);

export const rowsFields = {
  /** The month's distinct tasks. One that was renamed is here once under each title. */
  tasks: v.array(labelRow),
  /** The month's distinct task lists, as positions in `tasks`. */
  lists: v.array(v.array(count)),
  days: v.array(dayRow),
  entries: v.array(entryRow),
};
export const rowsSchema = v.object(rowsFields);
export type Rows = v.InferInput<typeof rowsSchema>;

// Times are seconds from the UTC start of the row's date, which keeps them to about five digits.
const toSeconds = (instant: Instant, date: DateKey) =>
  (Date.parse(instant) - Date.parse(date)) / 1000;
const toInstant = (offset: number, date: DateKey): Instant =>
  new Date(Date.parse(date) + offset * 1000).toISOString();

function itemAt<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) throw new FormatError('damaged');
  return item;
}

/** Gives each distinct item a position. */
function createTable<Item>() {
  const items: Item[] = [];
  const positions = new Map<string, number>();
  function positionOf(key: string, make: () => Item): number {
    const position = positions.get(key) ?? items.push(make()) - 1;
    positions.set(key, position);
    return position;
  }
  return { items, positionOf };
}

function packOffsets({ tasks }: DayRecord) {
  const [first = null, ...others] = new Set(
    tasks.flatMap((task) => (task.tickedAt ? [task.utcOffset] : [])),
  );
  return others.length === 0 ? first : tasks.map((task) => task.utcOffset ?? null);
}

function packDay(day: DayRecord) {
  const timeOf = (instant: Instant | null) => (instant ? toSeconds(instant, day.date) : null);
  const labels = day.tasks.map(({ id, title, icon, slot }): LabelRow => [id, title, icon, slot]);
  const rare = [packOffsets(day), day.note, day.finishedAfter];
  while (rare.at(-1) === null) rare.pop();
  const fields = [
    DAY_STATES.indexOf(day.state),
    FLAGS.reduce((bits, flag, bit) => bits + (day[flag] ? 1 << bit : 0), 0),
    day.reward,
    timeOf(day.completedAt),
    day.tasks.map((task) => timeOf(task.tickedAt)),
    ...rare,
  ];
  return { labels, listKey: JSON.stringify(labels), fields };
}

// A tick changes one day, and the month's others are not worked out again for it.
const packedDays = new WeakMap<DayRecord, ReturnType<typeof packDay>>();

/** What `rowsSchema` reads. */
export function packRows(month: Month) {
  const tasks = createTable<LabelRow>();
  const lists = createTable<number[]>();
  const days = month.days().map((day) => {
    const packed = packedDays.get(day) ?? packDay(day);
    packedDays.set(day, packed);
    const list = lists.positionOf(packed.listKey, () =>
      packed.labels.map((label) => tasks.positionOf(JSON.stringify(label), () => label)),
    );
    return [dayOfMonth(day.date), list, ...packed.fields];
  });
  const entries = month
    .entries()
    .map((entry) => [
      entry.serial,
      dayOfMonth(entry.date),
      KINDS.indexOf(entry.kind),
      entry.amount,
      toSeconds(entry.createdAt, entry.date),
      ...(entry.reason === DAY_COMPLETE_REASON ? [] : [entry.reason]),
    ]);
  return { tasks: tasks.items, lists: lists.items, days, entries };
}

export function unpackRows(rows: Rows, month: MonthKey) {
  const lists = rows.lists.map((list) => list.map((index) => itemAt(rows.tasks, index)));

  const days = rows.days.map((row): DayRecord => {
    const [day, list, state, bits, reward, done, times, offsets, note, finishedAfter] = row;
    const date = dateInMonth(month, day);
    const instantOf = (offset: number | null) => (offset === null ? null : toInstant(offset, date));
    const has = (flag: (typeof FLAGS)[number]) => (bits & (1 << FLAGS.indexOf(flag))) !== 0;
    return {
      date,
      state: itemAt(DAY_STATES, state),
      tasks: itemAt(lists, list).map(([id, title, icon, slot], index) => {
        const task = { id, title, icon, slot, tickedAt: instantOf(itemAt(times, index)) };
        const offset = Array.isArray(offsets) ? itemAt(offsets, index) : offsets;
        return task.tickedAt && typeof offset === 'number' ? { ...task, utcOffset: offset } : task;
      }),
      completedAt: instantOf(done),
      note: note || null,
      reward,
      paid: has('paid'),
      celebrated: has('celebrated'),
      sentBack: has('sentBack'),
      wasUnseen: has('wasUnseen'),
      settled: has('settled'),
      finishedAfter: finishedAfter ?? null,
    };
  });

  const entries = rows.entries.map(([serial, day, kind, amount, time, reason]): CoinEntry => {
    const date = dateInMonth(month, day);
    return {
      serial,
      amount,
      kind: itemAt(KINDS, kind),
      reason: reason || DAY_COMPLETE_REASON,
      date,
      createdAt: toInstant(time, date),
    };
  });

  return { days, entries };
}
