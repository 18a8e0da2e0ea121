import isEqual from 'fast-deep-equal';
import { ledgerTotal } from '@/rules/coins/coins';
import { datesWhere, isClosed } from '@/rules/days/history';
import { countCoinsWaiting } from '@/rules/days/review';
import type { Child, Family, History, Moment, Month, MonthKey, MonthRef } from '@/types/family';
import { mendChild, monthsLostBy, type Remains, type Whole } from './salvage';

/** A month that is whole, although its root is lost. */
export interface FoundMonth {
  ref: MonthRef;
  month: Month;
}

/** A shorter ledger alone does not tell, since restoring a backup shortens it too. */
function isBehind(month: Month, other: Month | undefined): boolean {
  if (!other || month.lastSerial >= other.lastSerial) return false;
  return month.entries().every((entry, index) => isEqual(entry, other.entries()[index]));
}

/** A month can be found twice after a commit that was cut short. The ledger tells the later one. */
function newestMonths(child: Child, found: FoundMonth[]): History {
  const newest: History = {};
  for (const { ref, month } of found) {
    const rival = newest[ref.month];
    if (ref.childId !== child.id || isBehind(month, child.history[ref.month])) continue;
    if (month.lastSerial >= (rival?.lastSerial ?? 0)) {
      newest[ref.month] = month;
    }
  }
  return newest;
}

export const withOnlyMonths = (family: Family, found: FoundMonth[]): Family => ({
  ...family,
  children: family.children.map((child) => ({
    ...child,
    history: newestMonths({ ...child, history: {} }, found),
  })),
});

/** The child with these later months, and totals that have moved as their ledgers have. */
function advance(child: Child, months: History): Child {
  const next = { ...child, history: { ...child.history, ...months } };
  const known = new Set(datesWhere(child, isClosed));
  return {
    ...next,
    coinBalance: child.coinBalance + ledgerTotal(next) - ledgerTotal(child),
    coinsWaiting: child.coinsWaiting + countCoinsWaiting(next) - countCoinsWaiting(child),
    justFinishedOn:
      datesWhere(next, isClosed).findLast((date) => !known.has(date)) ?? child.justFinishedOn,
  };
}

function rebuildChild(
  child: Child,
  lost: MonthKey[],
  found: History,
  whole: Whole | undefined,
  now: Moment,
) {
  if (lost.length === 0 && Object.keys(found).length === 0) return child;
  const lacking = lost.filter((month) => !found[month]);
  // The totals already hold what a month lost from the spare had paid.
  const advanced = advance(
    child,
    Object.fromEntries(Object.entries(found).filter(([month]) => !lost.includes(month))),
  );
  let next = { ...advanced, history: { ...advanced.history, ...found } };
  if (lacking.length === 0) {
    next = { ...next, coinBalance: ledgerTotal(next), coinsWaiting: countCoinsWaiting(next) };
  }
  // More was spent than the ledger knows of, so the spare's own months are behind.
  const behind =
    next.coinBalance < 0 ? Object.keys(child.history).filter((month) => !found[month]) : [];
  return mendChild(
    { ...next, coinBalance: Math.max(0, next.coinBalance) },
    [...lacking, ...behind],
    next,
    whole,
    now,
  );
}

/** The spare copy's family, with every later month that outlived the main copy's root. */
export function rebuildFamily(
  { rest, lost, wholes }: Remains,
  found: FoundMonth[],
  now: Moment,
): Family {
  const children = rest.children.map((child) =>
    rebuildChild(
      child,
      monthsLostBy(child, lost),
      newestMonths(child, found),
      wholes[child.id],
      now,
    ),
  );
  return { ...rest, children };
}
