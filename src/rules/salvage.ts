import type { Family, Moment, MonthRef } from '@/types/family';
import { dateInMonth, firstOfNextMonth } from './dates';
import { historyOf, withEntry } from './history';
import { childOf, patchChild } from './lookup';
import { excuseDates } from './schedule';

function excuseMonth(family: Family, { childId, month }: MonthRef, now: Moment): Family {
  const monthEnd = firstOfNextMonth(month);
  const until = monthEnd < now.today ? monthEnd : now.today;
  const schedule = excuseDates(childOf(family, childId).schedule, dateInMonth(month, 1), until);
  return patchChild(family, childId, { schedule });
}

function carryBalance(family: Family, childId: string, now: Moment): Family {
  const entries = Object.values(historyOf(family, childId)).flatMap((month) => month.entries());
  const listed = entries.reduce((sum, entry) => sum + entry.amount, 0);
  const amount = childOf(family, childId).coinBalance - listed;
  if (amount === 0) return family;
  return withEntry(family, {
    childId,
    amount,
    kind: 'manual',
    reason: 'Carried over from history that could not be read',
    date: now.today,
    createdAt: now.instant,
  });
}

/**
 * Makes a family whole without some of its months. Their days become rest days, so that the
 * loss ends no streak, and one ledger entry stands in for their coins.
 */
export function continueWithout(family: Family, lost: MonthRef[], now: Moment): Family {
  return lost.reduce(
    (next, month) => carryBalance(excuseMonth(next, month, now), month.childId, now),
    family,
  );
}
