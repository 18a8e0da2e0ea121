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
import { firstClosedAfter, isClosed, isWaiting, withRecord } from './history';

/** What a rule for one child needs to know of the world. */
export interface Context extends Moment {
  requireVerification: boolean;
}

/** A day that was finished after a cleared stray takes over the stray's own mark, if it had one. */
function forgetStray(child: Child, { date: stray, finishedAfter }: DayRecord): Child {
  let next = child;
  for (const key of Object.keys(child.history).sort().reverse()) {
    const earlier = child.history[key]?.days().filter(({ date }) => date < stray) ?? [];
    for (const day of earlier) {
      if (day.finishedAfter === stray) next = withRecord(next, day.date, { ...day, finishedAfter });
    }
    // A day with no mark was there before the stray, so none before it has the stray as its next.
    if (earlier.some((day) => day.completedAt && !day.finishedAfter)) break;
  }
  return next;
}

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
  if (result.isCleared && day.record) {
    next = forgetStray(afterClearing(child, next, now.today), day.record);
  }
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
