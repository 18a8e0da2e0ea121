import { WHOLE_DAYS } from '@/rules/breaks/cover';
import format2 from '../fixtures/format-2.json';

// The fixture's `family` is in format 2's own shape. This says what each part of it means now.

export const addedByFormat3 = ({ schedule }, daysOff = []) => ({
  schedule: schedule.map((one) => ({ ...one, mornings: one.weekdays, evenings: one.weekdays })),
  breaks: daysOff.length > 0 ? [{ shape: WHOLE_DAYS, dates: daysOff }] : [],
  milestone: null,
  goal: null,
  lastSpentOn: null,
  lastAdjustment: null,
});

const DAY_NEWS = ['rejected', 'cleared', 'sentBack', 'counted', 'rejectionUndone', 'countUndone'];
const UNSEEN = { child: ['2027-03-01'], second: ['2027-04-02'] };

const asChild = ({ daysOff, lastFinishedOn, ...child }) => ({
  ...child,
  ...addedByFormat3(child, daysOff),
  unseenDates: UNSEEN[child.id],
  justFinishedOn: lastFinishedOn,
  news: child.news
    .filter(({ kind }) => [...DAY_NEWS, 'coins'].includes(kind))
    .map(({ kind, from, coins, note }) => ({
      kind: kind === 'coins' ? kind : 'day',
      date: from,
      coins,
      note,
    })),
  history: child.history.map((month) => ({
    ...month,
    days: month.days.map((day) => ({ ...day, wasUnseen: false, settled: false })),
  })),
});

export const FORMAT_2_FAMILY = {
  household: { ...format2.family.household, backupPutOffAt: null, isSpareUnread: false },
  children: format2.family.children.map(asChild),
};
