import { coinsOwed } from '@/rules/coins/coins';
import type { Child, DateKey, DayRef, Month } from '@/types/family';
import type { Day } from './day';
import { datesWhere, findRecord, isWaiting } from './history';

/** Completed days that have no decision yet, oldest first. */
export const waitingDates = (child: Child): DateKey[] => datesWhere(child, isWaiting);

/** Those that Verify all takes. A day dated after today is left for a decision of its own. */
export const verifiableDates = (child: Child, today: DateKey): DateKey[] =>
  waitingDates(child).filter((date) => date <= today);

// Review is optional, so years of days can wait, and the Parent Panel counts them at every change.
const waitingIn = new WeakMap<Month, number>();

export function waitingCount(children: Child[]): number {
  let total = 0;
  for (const month of children.flatMap(({ history }) => Object.values(history))) {
    const count = waitingIn.get(month) ?? month.states.filter(isWaiting).length;
    waitingIn.set(month, count);
    total += count;
  }
  return total;
}

/** Newest first. */
export const waitingDays = (children: Child[]): DayRef[] =>
  children
    .flatMap((child) => waitingDates(child).map((date) => ({ childId: child.id, date })))
    .sort((a, b) => Number(a.date < b.date) - Number(a.date > b.date));

/** Works out from the history what `Child.coinsWaiting` keeps. */
export const countCoinsWaiting = (child: Child): number =>
  waitingDates(child).reduce((sum, date) => sum + coinsOwed(child, findRecord(child, date)), 0);

export type Suspicion = 'future' | 'outOfOrder';

export function suspicionOf({ when, record }: Day, today: DateKey): Suspicion | null {
  if (!record || !isWaiting(record.state)) return null;
  if (when === 'future') return 'future';
  return record.finishedAfter !== null && record.finishedAfter <= today ? 'outOfOrder' : null;
}
