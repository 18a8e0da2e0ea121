import { cancelBreaks, giveBreak } from '@/rules/breaks/breaks';
import { onlyOn } from '@/rules/calendar/ranges';
import { coinsOwed, payDay, takeBack } from '@/rules/coins/coins';
import { forgetNewsOf, tell } from '@/rules/family/news';
import { afterClearing } from '@/rules/streak/schedule';
import { bestOf, noteMilestone } from '@/rules/streak/streak';
import { isDone } from '@/rules/streak/verdict';
import type { Child, DateKey, DayRecord, Moment } from '@/types/family';
import { dayOf } from './day';
import { allows, nextDay, noteOf, type DayEvent } from './dayEvents';
import {
  datesWhere,
  findRecord,
  firstClosedAfter,
  isClosed,
  isWaiting,
  withRecord,
} from './history';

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

const isCompletion = (before?: DayRecord, after?: DayRecord) =>
  isWaiting(after?.state) && !isClosed(before?.state);

function justFinishedOn(child: Child, date: DateKey, before?: DayRecord, after?: DayRecord) {
  if (isCompletion(before, after)) return date;
  const isWithdrawn = child.justFinishedOn === date && !isClosed(after?.state);
  return isWithdrawn ? null : child.justFinishedOn;
}

/** Writes what `nextDay` decides into the child's history, ledger, totals and news. */
export function applyDayEvent(child: Child, date: DateKey, event: DayEvent, now: Context): Child {
  const day = dayOf(child, date, now.today);
  const { record, ...result } = nextDay(day, event, {
    ...now,
    coinsPerDay: child.coinsPerDay,
    nextFinishedDate: day.when === 'today' ? (firstClosedAfter(child, date) ?? null) : null,
  });
  if (event.type === 'dayOff') return giveBreak(child, onlyOn(date), now.today);
  if (event.type === 'cancelDayOff')
    return cancelBreaks(child, onlyOn(date), now.today, event.only);
  if (record === day.record) return child;

  let next = withRecord(child, date, record);
  if (result.pay && record) next = payDay(next, record, result.pay, now);
  if (result.takeBack) next = takeBack(next, date, result.takeBack, now);
  if (result.isCleared) next = forgetStray(afterClearing(child, next, now.today), date);
  if (event.type === 'count') next = noteMilestone(next, date, now.today);
  if (isCompletion(day.record, record)) next = forgetNewsOf(next, date);
  else if (isDone(day.record?.state) !== isDone(record?.state)) {
    const note = 'note' in event ? noteOf(event) : null;
    // A send back asks for something, so no unread news may cancel it out.
    if (event.type === 'sendBack') next = forgetNewsOf(next, date);
    next = tell(next, { kind: 'day', date, coins: next.coinBalance - child.coinBalance, note });
  }
  return {
    ...next,
    bestFloor: record?.state === 'rejected' ? bestOf(child) : child.bestFloor,
    coinsWaiting: child.coinsWaiting - coinsOwed(child, day.record) + coinsOwed(next, record),
    justFinishedOn: justFinishedOn(child, date, day.record, record),
  };
}

/** An event that does not apply, such as a child's late tap, does nothing and needs no message. */
export const ifAllowed = (child: Child, date: DateKey, event: DayEvent, now: Context): Child =>
  allows(dayOf(child, date, now.today), event.type)
    ? applyDayEvent(child, date, event, now)
    : child;
