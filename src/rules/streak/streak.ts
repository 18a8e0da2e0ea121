import { dateOfDay, dayNumber } from '@/rules/calendar/dates';
import { datesWhere, firstClosedAfter } from '@/rules/days/history';
import type { Child, DateKey } from '@/types/family';
import { walkRuns, type Runs } from './runs';
import { judgeOf, type JudgedDate, type Verdict } from './verdict';

export interface Streak {
  current: number;
  best: number;
  /** The first counted date of the current run. */
  began: DateKey | null;
  /** The missed or rejected day that ended the run before the current one, if there was one. */
  previousEnd: JudgedDate | null;
  previousLength: number;
  today: Verdict;
}

const MILESTONES = [3, 7, 14, 30, 100, 365];

export const isMilestone = (streak: number): boolean => MILESTONES.includes(streak);

export const isFlameLit = (streak: Streak): boolean =>
  streak.current > 0 && streak.today !== 'pending';

const bestIn = ({ bestFloor }: Child, { length, longestEnded }: Runs) =>
  Math.max(bestFloor, length, longestEnded);

/** Of all the finished days, whatever today is. */
export function summaryOfRuns(child: Child): { best: number; runBegan: DateKey | null } {
  const runs = walkRuns(child);
  return { best: bestIn(child, runs), runBegan: runs.length > 0 ? dateOfDay(runs.began) : null };
}

export const bestOf = (child: Child): number => summaryOfRuns(child).best;

export function streakOf(child: Child, today: DateKey): Streak {
  const { verdictOn } = judgeOf(child, today);
  const runs = walkRuns(child, today);
  const { length, began, endedOn } = runs;
  const todaysVerdict = verdictOn(dayNumber(today));
  const current = todaysVerdict === 'beforeStart' ? 0 : length;
  return {
    current,
    best: firstClosedAfter(child, today) ? bestOf(child) : bestIn(child, runs),
    began: current > 0 ? dateOfDay(began) : null,
    previousEnd:
      endedOn === null ? null : { date: dateOfDay(endedOn), verdict: verdictOn(endedOn) },
    previousLength: runs.lastEnded,
    today: todaysVerdict,
  };
}

/** Whether this is the day on which the run passes the best of the earlier ones. */
export function isNewBest(child: Child, today: DateKey): boolean {
  const { length, longestEnded } = walkRuns(child, today);
  // With no day still rejected, the floor may have come from this very run.
  const hasRejection = datesWhere(child, (state) => state === 'rejected').length > 0;
  const earlierBest = Math.max(longestEnded, hasRejection ? child.bestFloor : 0);
  return earlierBest > 0 && length === earlierBest + 1 && length > child.bestFloor;
}

/** Notes a milestone that counting this date reached, and that neither run beside it had. */
export function noteMilestone(child: Child, date: DateKey, today: DateKey): Child {
  const upToIt = walkRuns(child, date).length;
  const { current, began } = streakOf(child, today);
  const joined = began !== null && began <= date ? current : upToIt;
  const longerPart = Math.max(upToIt - 1, joined - upToIt);
  const days = MILESTONES.findLast((milestone) => longerPart < milestone && milestone <= joined);
  return days ? { ...child, milestone: { date, days } } : child;
}

/** The noted milestone, if it belongs to the run that is alive. */
export function milestoneToCelebrate(child: Child, today: DateKey): number | null {
  if (!child.milestone) return null;
  const { date, days } = child.milestone;
  const { current, began } = streakOf(child, today);
  return began !== null && began <= date && current >= days ? days : null;
}

export const forgetMilestone = (child: Child): Child =>
  child.milestone ? { ...child, milestone: null } : child;
