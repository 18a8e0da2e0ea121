import { withDaysOff } from '@/rules/breaks/breaks';
import { tasksDueOn } from '@/rules/breaks/cover';
import { earlierOf, laterOf, monthOf, rangeOfMonth, shiftDate } from '@/rules/calendar/dates';
import { clipRanges, onlyOn } from '@/rules/calendar/ranges';
import { coinsHeld, ledgerTotal, post } from '@/rules/coins/coins';
import { awaitVisit } from '@/rules/days/asking';
import { blankRecord, followTasks } from '@/rules/days/day';
import {
  datesWhere,
  findRecord,
  isClosed,
  isWaiting,
  withEntry,
  withRecord,
} from '@/rules/days/history';
import { countCoinsWaiting } from '@/rules/days/review';
import { findChild } from '@/rules/family/children';
import { summaryOfRuns } from '@/rules/streak/streak';
import { verdictsIn } from '@/rules/streak/verdict';
import type { Child, DateKey, Family, Moment, MonthKey, MonthRef } from '@/types/family';
import { coinsAddUp } from './consistency';

export interface Whole {
  best: number;
  ledgerMark?: number | undefined;
  /** The first date of the run that the last finished day belongs to. */
  runBegan?: DateKey | null | undefined;
}

/** Rises with every entry in any month, so an older copy shows even where its coins add up. */
function ledgerMarkOf({ history }: Child): number {
  let mark = 0;
  for (const { lastSerial } of Object.values(history)) mark += lastSerial;
  return mark;
}

export const wholeOf = (child: Child) => ({
  ...summaryOfRuns(child),
  ledgerMark: ledgerMarkOf(child),
});

/** A family that was read without some of its months. */
export interface Remains {
  rest: Family;
  lost: MonthRef[];
  /** By child: what the root knows of the history as it was when whole. */
  wholes: Partial<Record<string, Whole>>;
}

/** The month's dates from `since` to yesterday become days off. */
function excuse(child: Child, month: MonthKey, since: DateKey, now: Moment): Child {
  const { from, to } = rangeOfMonth(month);
  const yesterday = shiftDate(now.today, -1);
  return withDaysOff(child, { from: laterOf(from, since), to: earlierOf(to, yesterday) });
}

/**
 * Any day of a lost page may have been paid there, and the balance holds that. None pays again, but
 * for those that are known to wait still.
 */
function settleMonth(child: Child, month: MonthKey, stillWait: boolean, { today }: Moment): Child {
  // A day off may have been done too, and can be cancelled and counted.
  return verdictsIn({ ...child, breaks: [] }, rangeOfMonth(month), today).reduce(
    (next, { date, verdict }) => {
      const record =
        findRecord(child, date) ??
        (verdict === 'missed' ? { ...blankRecord(date), state: 'open' as const } : undefined);
      if (!record || (date >= today && !isClosed(record.state))) return next;
      if (stillWait && isWaiting(record.state)) return next;
      const paidUp = isClosed(record.state) && { paid: true, reward: coinsHeld(child, date) };
      return withRecord(next, date, { ...record, ...paidUp, settled: true });
    },
    child,
  );
}

/** A day of these months that breaks the run must have been mended on the lost page. */
const keepRun = (child: Child, months: MonthKey[], began: DateKey, { today }: Moment): Child =>
  clipRanges(months.map(rangeOfMonth), { from: began, to: today })
    .flatMap((range) => verdictsIn(child, range, today))
    .filter(({ verdict }) => verdict === 'missed' || verdict === 'rejected')
    .reduce((next, { date }) => withDaysOff(next, onlyOn(date)), child);

/** A finished today stays finished, or it could be done and paid a second time. */
function keepToday(child: Child, now: Moment): Child {
  const tasks = followTasks([], tasksDueOn(child, now.today));
  return withRecord(child, now.today, {
    ...blankRecord(now.today),
    state: 'verified',
    tasks: tasks.map((task) => ({ ...task, tickedAt: now.instant })),
    completedAt: now.instant,
    paid: true,
    celebrated: true,
    settled: true,
  });
}

/** The balance stands, and coins that waited on a lost day are paid, since it cannot be verified. */
function carryCoins(child: Child, now: Moment): Child {
  const entry = { kind: 'manual', date: now.today, createdAt: now.instant } as const;
  const unlisted = child.coinBalance - ledgerTotal(child);
  const coinsWaiting = countCoinsWaiting(child);
  const stranded = child.coinsWaiting - coinsWaiting;
  let next = { ...child, coinsWaiting };
  if (unlisted !== 0) {
    const reason = 'Carried over from history that could not be read';
    next = withEntry(next, { ...entry, amount: unlisted, reason });
  }
  if (stranded <= 0) return next;
  const reason = 'Waiting in history that could not be read';
  return post(next, { ...entry, amount: stranded, reason });
}

const hasLostToday = (child: Child, { today }: Moment) =>
  child.justFinishedOn === today && !isClosed(findRecord(child, today)?.state);

/** Whether the history, with these months filled in, bears out all that is kept beside it. */
function isWhole(child: Child, months: MonthKey[], whole: Whole | undefined): boolean {
  const last = child.justFinishedOn;
  const isBehind =
    last !== null && months.includes(monthOf(last)) && !isClosed(findRecord(child, last)?.state);
  return coinsAddUp(child) && !isBehind && ledgerMarkOf(child) >= (whole?.ledgerMark ?? 0);
}

/** No coin has moved since these months were copied, and none has ceased to wait. */
const isNothingPaidSince = (child: Child, whole: Whole | undefined) =>
  ledgerMarkOf(child) === whole?.ledgerMark &&
  ledgerTotal(child) === child.coinBalance &&
  countCoinsWaiting(child) <= child.coinsWaiting;

/** Takes what another copy has of the lost months, and makes up for what it lacks. */
export function mendChild(
  child: Child,
  months: MonthKey[],
  copy: Child | undefined,
  whole: Whole | undefined,
  now: Moment,
) {
  const found = Object.entries(copy?.history ?? {}).filter(([month]) => months.includes(month));
  const filled = { ...child, history: { ...child.history, ...Object.fromEntries(found) } };
  if (found.length === months.length && isWhole(filled, months, whole)) return filled;

  // A copy that had fallen behind is right up to its last finished day, but for a mend made since.
  const lastKnown = copy && datesWhere(copy, isClosed).at(-1);
  const sinceOf = (month: MonthKey) =>
    lastKnown && copy.history[month] ? shiftDate(lastKnown, 1) : child.addedOn;
  const stillWait = isNothingPaidSince(filled, whole);
  const excused = months.reduce(
    (next, month) => excuse(settleMonth(next, month, stillWait, now), month, sinceOf(month), now),
    filled,
  );
  const joined = whole?.runBegan ? keepRun(excused, months, whole.runBegan, now) : excused;
  const kept = hasLostToday(filled, now) ? keepToday(joined, now) : joined;
  const asked = months.includes(monthOf(now.today))
    ? awaitVisit(kept, { ...now, requireVerification: false })
    : kept;
  return { ...carryCoins(asked, now), bestFloor: Math.max(child.bestFloor, whole?.best ?? 0) };
}

export const monthsLostBy = ({ id }: Child, lost: MonthRef[]): MonthKey[] =>
  lost.filter(({ childId }) => childId === id).map(({ month }) => month);

function mendFamily({ rest, lost, wholes }: Remains, copy: Family | null, now: Moment): Family {
  const children = rest.children.map((child) => {
    const months = monthsLostBy(child, lost);
    if (months.length === 0) return child;
    const twin = copy ? findChild(copy, child.id) : undefined;
    return mendChild(child, months, twin, wholes[child.id], now);
  });
  return { ...rest, children };
}

/** Makes a family whole without its lost months. They become days off, so they end no streak. */
export const continueWithout = (remains: Remains, now: Moment): Family =>
  mendFamily(remains, null, now);

/** Fills the lost months from another copy of the family, as far as it has them. */
export const fillFrom = (remains: Remains, copy: Family, now: Moment): Family =>
  mendFamily(remains, copy, now);
