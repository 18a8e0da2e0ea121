import type { Child, DateKey } from '@/types/family';
import { dateInMonth, dateOfDay, dayNumber, shiftDate } from '@/rules/calendar/dates';
import { firstClosedAfter, isClosed, monthsOf, withRecord } from '@/rules/days/history';
import { isDone, judgeOf, type JudgedDate, type Verdict } from './verdict';

export interface Streak {
  current: number;
  best: number;
  /** The first counted date of the current run. */
  began: DateKey | null;
  /** The missed or rejected day that ended the run before the current one, if there was one. */
  previousEnd: JudgedDate | null;
  today: Verdict;
}

const MILESTONES = [3, 7, 14, 30, 100, 365];
const RECENT_DAYS = 7;

export const isMilestone = (streak: number): boolean => MILESTONES.includes(streak);

export const isFlameLit = (streak: Streak): boolean =>
  streak.current > 0 && streak.today !== 'pending';

/**
 * Walks forward from one finished day to the next, up to day number `last`. The days between are
 * judged only while a run is alive, so the cost follows the history and not the calendar.
 */
function walkRuns(child: Child, last: number) {
  const { verdictOn, nextAtRisk } = judgeOf(child);
  const run = { length: 0, longest: 0, began: 0, reached: 0, endedOn: null as number | null };

  function stopAt(day: number) {
    const verdict = verdictOn(day);
    if (verdict === 'off' || verdict === 'rest') return;
    run.length = 0;
    run.endedOn = verdict === 'beforeStart' ? null : day;
  }

  function crossTo(end: number) {
    for (let day = run.reached + 1; day < end && run.length > 0; day = nextAtRisk(day)) stopAt(day);
    run.reached = end;
  }

  for (const [month, { states }] of monthsOf(child.history)) {
    const firstDay = dayNumber(dateInMonth(month, 1));
    for (let day = firstDay; day < firstDay + states.length && day <= last; day++) {
      const state = states[day - firstDay];
      if (!isClosed(state)) continue;
      crossTo(day);
      if (isDone(state)) {
        if (run.length === 0) run.began = day;
        run.longest = Math.max(run.longest, ++run.length);
      } else if (run.length > 0) stopAt(day);
    }
  }
  if (Number.isFinite(last)) crossTo(last);
  return run;
}

export const bestOf = (child: Child): number =>
  Math.max(child.bestFloor, walkRuns(child, Infinity).longest);

export function streakOf(child: Child, today: DateKey): Streak {
  const { verdictOn } = judgeOf(child, today);
  const { length, longest, began, endedOn } = walkRuns(child, dayNumber(today));
  const todaysVerdict = verdictOn(dayNumber(today));
  const current = todaysVerdict === 'beforeStart' ? 0 : length;
  return {
    current,
    best: firstClosedAfter(child, today) ? bestOf(child) : Math.max(child.bestFloor, longest),
    began: current > 0 ? dateOfDay(began) : null,
    previousEnd:
      endedOn === null ? null : { date: dateOfDay(endedOn), verdict: verdictOn(endedOn) },
    today: todaysVerdict,
  };
}

/** Whether finishing today took the streak past the best. */
export const isNewBest = (child: Child, today: DateKey): boolean =>
  streakOf(child, today).current > bestOf(withRecord(child, today, undefined));

/** The missed day of the last week that ended a run, which a parent may want to mend. */
export const recentBreakOf = ({ previousEnd }: Streak, today: DateKey): DateKey | null =>
  previousEnd?.verdict === 'missed' && previousEnd.date >= shiftDate(today, -RECENT_DAYS)
    ? previousEnd.date
    : null;
