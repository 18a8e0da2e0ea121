import { findRecord, monthAt } from '@/rules/days/history';
import type { Child, DateKey, DayRecord } from '@/types/family';
import { coinsHeld, coinsOwed, isForDay, rewardFor } from './coins';

/** What finishing a day brought. After a send-back that can be less than its reward. */
export function coinsFromFinishing(child: Child, date: DateKey) {
  const record = findRecord(child, date);
  if (!record?.paid) return { coins: coinsOwed(child, record), areWaiting: true };
  const last = monthAt(child, date)
    .entries()
    .findLast((entry) => entry.date === date && isForDay(entry));
  return { coins: last?.kind === 'day_complete' ? last.amount : 0, areWaiting: false };
}

export const coinsStillToEarn = (child: Child, record: DayRecord): number =>
  Math.max(0, rewardFor(record, child.coinsPerDay) - coinsHeld(child, record.date));
