import { monthAt, withEntry, type NewEntry } from '@/rules/days/history';
import { plural } from '@/rules/input/text';
import type { Child, CoinEntry, DateKey, DayRecord, Moment } from '@/types/family';

export const DAY_COMPLETE_REASON = 'Day completed';

export const sumOf = (entries: CoinEntry[]): number =>
  entries.reduce((sum, entry) => sum + entry.amount, 0);

export const isForDay = (entry: CoinEntry): boolean => entry.kind !== 'manual';

/** The sum of the whole ledger. It unpacks every month. */
export const ledgerTotal = ({ history }: Child): number =>
  Object.values(history).reduce((sum, month) => sum + sumOf(month.entries()), 0);

/** What a date has put into the balance and still holds. */
export const coinsHeld = (child: Child, date: DateKey): number =>
  sumOf(
    monthAt(child, date)
      .entries()
      .filter((entry) => entry.date === date && isForDay(entry)),
  );

/** What a day is worth if it is finished at this rate. */
export const rewardFor = ({ settled, reward }: DayRecord, coinsPerDay: number): number =>
  settled ? reward : coinsPerDay;

/** What verifying this record would pay. */
export const coinsOwed = (child: Child, record: DayRecord | undefined): number =>
  record?.state === 'completed' && !record.paid
    ? Math.max(0, record.reward - coinsHeld(child, record.date))
    : 0;

/** The only way that a balance changes, so it always equals the ledger's sum. */
export const post = (child: Child, entry: NewEntry): Child => ({
  ...withEntry(child, entry),
  coinBalance: child.coinBalance + entry.amount,
});

/** Tops what a day holds up to its reward. */
export function payDay(child: Child, record: DayRecord, reason: string, now: Moment): Child {
  const { date, reward } = record;
  const amount = reward - coinsHeld(child, date);
  if (amount <= 0) return child;
  return post(child, { amount, kind: 'day_complete', reason, date, createdAt: now.instant });
}

/** Takes back what a day holds, as far as the balance goes. */
export function takeBack(child: Child, date: DateKey, reason: string, now: Moment): Child {
  const held = coinsHeld(child, date);
  if (held <= 0) return child;
  const taken = Math.min(held, child.coinBalance);
  const clamp = ` (${taken} of ${plural(held, 'coin')} taken back: the balance stops at 0)`;
  return post(child, {
    // A bare minus sign would make -0 of nothing taken.
    amount: 0 - taken,
    kind: 'reversal',
    reason: reason + (taken < held ? clamp : ''),
    date,
    createdAt: now.instant,
  });
}
