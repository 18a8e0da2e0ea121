import * as v from 'valibot';
import { weekdayOf } from '@/rules/calendar/dates';
import { checksumOfBackup, parseJson, parseStored } from '@/store/format/envelope';
import { amount, date, instant, weekdays } from '@/store/format/fields';

// Only what the upgrade reads is checked here. The rest is listed because a backup's checksum
// depends on the order of its fields.
const kept = v.unknown();

const childSchema = v.object({
  ...v.entriesFromList(['id', 'name', 'colour', 'coinsPerDay', 'bestFloor', 'addedOn'], kept),
  createdAt: instant,
  tasks: kept,
  schedule: v.array(v.object({ from: date, weekdays })),
  daysOff: v.array(v.object({ from: date, to: date })),
  news: v.array(v.object({ kind: v.string(), from: date, to: date, coins: amount, note: kept })),
  ...v.entriesFromList(['coinBalance', 'coinsWaiting', 'lastFinishedOn'], kept),
});

/** They changed neither coins nor a streak. */
const UNTOLD = ['daysOff', 'daysOffCancelled', 'verificationUndone'];

function upgradeChild(child: v.InferOutput<typeof childSchema>) {
  const { schedule, daysOff, news, lastFinishedOn, ...unchanged } = child;
  const shape = { taskIds: null, leavesOn: null, returnsOn: null, repeat: null };
  return {
    ...unchanged,
    // No half day had been given, so no past day depends on which half had the tasks.
    schedule: schedule.map((period) => ({
      ...period,
      mornings: period.weekdays,
      evenings: period.weekdays,
    })),
    // A day with no record was missed only if it had tasks as it began.
    unseenDates: schedule.flatMap(({ from }, index) => {
      const asks = (place: number) => schedule[place]?.weekdays.includes(weekdayOf(from));
      return asks(index) && !asks(index - 1) ? from : [];
    }),
    breaks: daysOff.length > 0 ? [{ shape, dates: daysOff }] : [],
    news: news
      .filter(({ kind }) => !UNTOLD.includes(kind))
      .map(({ kind, from, coins, note }) => ({
        kind: kind === 'coins' ? kind : 'day',
        date: from,
        coins,
        note,
      })),
    milestone: null,
    goal: null,
    lastSpentOn: null,
    lastAdjustment: null,
    justFinishedOn: lastFinishedOn,
  };
}

const rootSchema = v.looseObject({
  household: v.nullable(v.looseObject({})),
  children: v.array(v.looseObject(childSchema.entries)),
});

export function upgradeRoot2(json: unknown): unknown {
  const { household, children, ...unchanged } = parseStored(rootSchema, json);
  return {
    ...unchanged,
    household: household && { ...household, backupPutOffAt: null, isSpareUnread: false },
    children: children.map(upgradeChild),
  };
}

const rowsSchema = v.object({
  tasks: kept,
  lists: kept,
  days: v.array(v.array(kept)),
  entries: v.array(v.array(kept)),
});

const OFFSETS_PLACE = 7;

/** A day's row gains a place for its ticks' offset from UTC, before the note. */
const upgradeRows = (rows: v.InferOutput<typeof rowsSchema>) => ({
  ...rows,
  days: rows.days.map((row) =>
    row.length > OFFSETS_PLACE
      ? [...row.slice(0, OFFSETS_PLACE), null, ...row.slice(OFFSETS_PLACE)]
      : row,
  ),
});

export function upgradePage2(data: string): string {
  const [marks, lastSerial, rows] = parseStored(v.tuple([kept, kept, rowsSchema]), parseJson(data));
  return JSON.stringify([marks, lastSerial, upgradeRows(rows)]);
}

const backupSchema = v.object({
  checksum: v.number(),
  saved: v.object({ today: kept, instant }),
  household: v.object({ verseEnabled: kept, requireVerification: kept, createdAt: instant }),
  children: v.array(
    v.object({
      ...childSchema.entries,
      months: v.array(v.object({ month: kept, ...rowsSchema.entries })),
    }),
  ),
});

export function upgradeBackup2(json: unknown) {
  const { checksum, ...contents } = v.parse(backupSchema, json, { abortEarly: true });
  const children = contents.children.map((child) => ({
    ...upgradeChild(child),
    months: child.months.map(upgradeRows),
  }));
  return {
    json: { ...contents, children, checksum },
    isIntact: checksum === checksumOfBackup(contents),
  };
}
