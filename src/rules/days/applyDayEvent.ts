import type { Child, DateKey, DayRecord, Moment } from '@/types/family';
import { coinsOwed, payDay, takeBack } from '@/rules/coins/coins';
import { dayOf } from './day';
import { nextDay, noteOf, type DayEvent } from './dayEvents';
import { cancelDaysOff, giveDaysOff } from '@/rules/breaks/daysOff';
import { datesWhere, findRecord, firstClosedAfter, isClosed, withRecord } from './history';
import { tell } from '@/rules/family/news';
import { bestOf } from '@/rules/streak/streak';

/** What a rule for one child needs to know of the world. */
export interface Context extends Moment {
  requireVerification: boolean;
}

/** Once a stray day is cleared, no day was finished after it. */
const forgetStray = (child: Child, stray: DateKey): Child =>
  datesWhere(child, isClosed).reduce((next, date) => {
    const record = findRecord(next, date);
    if (record?.finishedAfter !== stray) return next;
    return withRecord(next, date, { ...record, finishedAfter: null });
  }, child);

function lastFinishedOn(child: Child, date: DateKey, before?: DayRecord, after?: DayRecord) {
  if (after?.state === 'completed' && !isClosed(before?.state)) return date;
  const isWithdrawn = child.lastFinishedOn === date && !isClosed(after?.state);
  return isWithdrawn ? null : child.lastFinishedOn;
}

/** Writes what `nextDay` decides into the child's history, ledger, totals and news. */
export function applyDayEvent(child: Child, date: DateKey, event: DayEvent, now: Context): Child {
  const day = dayOf(child, date, now.today);
  const { record, ...result } = nextDay(day, event, {
    instant: now.instant,
    coinsPerDay: child.coinsPerDay,
    requireVerification: now.requireVerification,
    nextFinishedDate: event.type === 'verify' ? null : (firstClosedAfter(child, date) ?? null),
  });
  const range = { from: date, to: date };
  if (result.isOff !== undefined) {
    return result.isOff ? giveDaysOff(child, range, now.today) : cancelDaysOff(child, range);
  }
  if (record === day.record) return child;

  let next = withRecord(child, date, record);
  if (result.pay && record) next = payDay(next, record, result.pay, now);
  if (result.takeBack) next = takeBack(next, date, result.takeBack, now);
  if (result.news === 'cleared') next = forgetStray(next, date);
  if (result.news) {
    const note = 'note' in event ? noteOf(event) : null;
    next = tell(next, result.news, range, { coins: next.coinBalance - child.coinBalance, note });
  }
  return {
    ...next,
    bestFloor: record?.state === 'rejected' ? bestOf(child) : child.bestFloor,
    coinsWaiting: child.coinsWaiting - coinsOwed(child, day.record) + coinsOwed(next, record),
    lastFinishedOn: lastFinishedOn(child, date, day.record, record),
  };
}
