import * as v from 'valibot';
import { DAY_COMPLETE_REASON } from '@/rules/coins';
import { dateInMonth, dayOfMonth } from '@/rules/dates';
import type { CoinEntry, DateKey, DayRecord, Instant, Month, MonthKey } from '@/types/family';
import { count, FormatError, parseStored } from './stored';

// Positions in these lists are stored. Add to the end only.
const STATES = ['open', 'completed', 'verified', 'rejected'] as const;
const FLAGS = ['paid', 'outOfOrder', 'newBest', 'celebrated'] as const;
const KINDS = ['day_complete', 'manual', 'reversal'] as const;

const seconds = v.number();

// day of month, list, state, flags, reward, completed at, a tick time or null per task, note
const dayRow = v.tuple([
  count,
  count,
  count,
  count,
  count,
  v.nullable(seconds),
  v.array(v.nullable(seconds)),
  v.string(),
]);

// serial, day of month, kind, amount, created at, reason
const entryRow = v.tuple([count, count, count, v.number(), seconds, v.string()]);

const rowsSchema = v.object({
  taskIds: v.array(v.string()),
  /** The month's distinct task lists, as positions in `taskIds`. */
  lists: v.array(v.array(count)),
  days: v.array(dayRow),
  entries: v.array(entryRow),
});
type Rows = v.InferOutput<typeof rowsSchema>;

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

export function packRows(month: Month): string {
  const taskIds = Array.from(new Set(month.days().flatMap((day) => day.scheduledTaskIds)));
  const lists: number[][] = [];
  const listIndexOf = (day: DayRecord) => {
    const list = day.scheduledTaskIds.map((id) => taskIds.indexOf(id));
    const index = lists.findIndex((other) => other.join() === list.join());
    return index >= 0 ? index : lists.push(list) - 1;
  };
  const rows: Rows = {
    taskIds,
    lists,
    days: month.days().map((day) => [
      dayOfMonth(day.date),
      listIndexOf(day),
      STATES.indexOf(day.state),
      FLAGS.reduce((bits, flag, bit) => bits + (day[flag] ? 1 << bit : 0), 0),
      day.reward,
      day.completedAt === null ? null : toSeconds(day.completedAt, day.date),
      day.scheduledTaskIds.map((id) => {
        const tick = day.ticks.find(({ taskId }) => taskId === id);
        return tick ? toSeconds(tick.tickedAt, day.date) : null;
      }),
      day.rejectNote ?? '',
    ]),
    entries: month
      .entries()
      .map((entry) => [
        entry.serial,
        dayOfMonth(entry.date),
        KINDS.indexOf(entry.kind),
        entry.amount,
        toSeconds(entry.createdAt, entry.date),
        entry.reason === DAY_COMPLETE_REASON ? '' : entry.reason,
      ]),
  };
  return JSON.stringify(rows);
}

export function unpackRows(text: string, childId: string, month: MonthKey) {
  const rows = parseStored(rowsSchema, text);
  const lists = rows.lists.map((list) => list.map((index) => itemAt(rows.taskIds, index)));

  const days = rows.days.map(([day, list, state, bits, reward, done, times, note]): DayRecord => {
    const date = dateInMonth(month, day);
    const scheduledTaskIds = itemAt(lists, list);
    const has = (flag: (typeof FLAGS)[number]) => (bits & (1 << FLAGS.indexOf(flag))) !== 0;
    return {
      childId,
      date,
      scheduledTaskIds,
      ticks: times.flatMap((time, index) =>
        time === null
          ? []
          : [{ taskId: itemAt(scheduledTaskIds, index), tickedAt: toInstant(time, date) }],
      ),
      state: itemAt(STATES, state),
      completedAt: done === null ? null : toInstant(done, date),
      rejectNote: note || null,
      reward,
      paid: has('paid'),
      outOfOrder: has('outOfOrder'),
      newBest: has('newBest'),
      celebrated: has('celebrated'),
    };
  });

  const entries = rows.entries.map(([serial, day, kind, amount, time, reason]): CoinEntry => {
    const date = dateInMonth(month, day);
    return {
      serial,
      childId,
      amount,
      kind: itemAt(KINDS, kind),
      reason: reason || DAY_COMPLETE_REASON,
      date,
      createdAt: toInstant(time, date),
    };
  });

  return { days, entries };
}
