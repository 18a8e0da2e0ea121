import type { DateKey, Family } from '@/types/family';
import { dateOfDay, dayNumber } from './dates';
import { childOf, patchChild } from './lookup';
import { isDone, verdictReader, type Verdict } from './verdict';

export interface RunEnd {
  date: DateKey;
  verdict: 'missed' | 'rejected';
}

export interface Streak {
  current: number;
  best: number;
  /** The first counted date of the current run. */
  began: DateKey | null;
  /** What ended the run before the current one, if there was one. */
  previousEnd: RunEnd | null;
  today: Verdict;
}

const MILESTONES = [3, 7, 14, 30, 100, 365];

export const isMilestone = (streak: number): boolean => MILESTONES.includes(streak);

export const isFlameLit = (streak: Streak): boolean =>
  streak.current > 0 && streak.today !== 'pending';

/** Of several missed days in a row, the earliest is the one that ended a run. */
function findRunEnd(verdictOn: (day: number) => Verdict, stoppedAt: number): RunEnd | null {
  let earliestMissed = stoppedAt;
  for (let day = stoppedAt; ; day--) {
    const verdict = verdictOn(day);
    if (verdict === 'beforeStart') return null;
    if (verdict === 'rejected') return { date: dateOfDay(day), verdict };
    if (isDone(verdict)) return { date: dateOfDay(earliestMissed), verdict: 'missed' };
    if (verdict === 'missed') earliestMissed = day;
  }
}

export function streakOf(family: Family, childId: string, today: DateKey): Streak {
  const verdictOn = verdictReader(family, childId, today);
  let day = dayNumber(today);
  const todaysVerdict = verdictOn(day);
  let current = 0;
  let began = day;
  for (; ; day--) {
    const verdict = verdictOn(day);
    if (isDone(verdict)) {
      current++;
      began = day;
    } else if (verdict !== 'pending' && verdict !== 'rest') break;
  }
  return {
    current,
    best: Math.max(current, childOf(family, childId).bestStreak),
    began: current > 0 ? dateOfDay(began) : null,
    previousEnd: findRunEnd(verdictOn, day),
    today: todaysVerdict,
  };
}

/** Stores the current streak as the best, if it is. Returns the same family otherwise. */
export function raiseBest(family: Family, childId: string, today: DateKey): Family {
  const { best } = streakOf(family, childId, today);
  const isRaised = best > childOf(family, childId).bestStreak;
  return isRaised ? patchChild(family, childId, { bestStreak: best }) : family;
}

/** A day completed ahead of time lengthens a run when its date comes, with no completion. */
export const raiseEveryBest = (family: Family, today: DateKey): Family =>
  family.children.reduce((next, child) => raiseBest(next, child.id, today), family);
