import type { DayRecord, Family, Moment } from '@/types/family';
import { withDay, withEntry, type NewEntry } from './history';
import { adjustmentInput, parseInput, type AdjustmentDraft } from './inputs';
import { childOf, patchChild } from './lookup';
import { fieldRefusal } from './refusal';
import { counted } from './text';

export const DAY_COMPLETE_REASON = 'Day completed';

/** The only way that a balance changes, so it always equals the ledger's sum. */
function post(family: Family, entry: NewEntry): Family {
  const coinBalance = childOf(family, entry.childId).coinBalance + entry.amount;
  return patchChild(withEntry(family, entry), entry.childId, { coinBalance });
}

export function payDay(family: Family, day: DayRecord, now: Moment): Family {
  if (day.paid) return family;
  return post(withDay(family, { ...day, paid: true }), {
    childId: day.childId,
    amount: day.reward,
    kind: 'day_complete',
    reason: DAY_COMPLETE_REASON,
    date: day.date,
    createdAt: now.instant,
  });
}

export function reverseDay(family: Family, day: DayRecord, now: Moment): Family {
  if (!day.paid || day.reward === 0) return family;
  const taken = Math.min(day.reward, childOf(family, day.childId).coinBalance);
  const clamp = ` (${taken} of ${counted(day.reward, 'coin')} taken back: the balance stops at 0)`;
  return post(family, {
    childId: day.childId,
    // A bare minus sign would make -0 of nothing taken.
    amount: 0 - taken,
    kind: 'reversal',
    reason: `Day rejected${taken < day.reward ? clamp : ''}`,
    date: day.date,
    createdAt: now.instant,
  });
}

export function adjustCoins(
  family: Family,
  childId: string,
  draft: AdjustmentDraft,
  now: Moment,
): Family {
  const { direction, amount, reason } = parseInput(adjustmentInput, draft);
  const { name, coinBalance } = childOf(family, childId);
  if (direction === 'deduct' && amount > coinBalance) {
    const has = counted(coinBalance, 'coin');
    throw fieldRefusal('amount', `${name} has ${has}. The balance can't go below 0`);
  }
  return post(family, {
    childId,
    amount: direction === 'deduct' ? -amount : amount,
    kind: 'manual',
    reason,
    date: now.today,
    createdAt: now.instant,
  });
}
