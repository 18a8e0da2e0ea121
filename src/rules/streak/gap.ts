import { daysIn, shiftDate } from '@/rules/calendar/dates';
import { findRecord } from '@/rules/days/history';
import type { Child, DateKey } from '@/types/family';
import type { Streak } from './streak';
import { verdictsIn } from './verdict';

const OFFERED_DAYS = 7;
const LONGEST_GAP_DAYS = 366;

/**
 * The missed days that ended the last run, if mending them all would bring it back. They are
 * offered until the child has been back for a week, however long the child was away.
 */
export function gapToMend(child: Child, { previousEnd, began }: Streak, today: DateKey): DateKey[] {
  if (!previousEnd || (began && began < shiftDate(today, -OFFERED_DAYS))) return [];
  const range = { from: previousEnd.date, to: began ?? today };
  if (daysIn(range) > LONGEST_GAP_DAYS) return [];
  const days = verdictsIn(child, range, today);
  if (days.some(({ verdict }) => verdict === 'rejected')) return [];
  const missed = days.filter(({ verdict }) => verdict === 'missed').map(({ date }) => date);
  // A child who keeps opening the list is back too, though no day is finished.
  const opened = missed.filter((date) => findRecord(child, date));
  return opened.length > OFFERED_DAYS ? [] : missed;
}

/** The streak once a gap is mended, with this many of its days counted and the rest given off. */
export const streakIfMended = ({ previousLength, current }: Streak, counted: number): number =>
  previousLength + counted + current;
