import { dateInMonth, dayNumber, dayOfMonth, monthOf } from '@/rules/calendar/dates';
import { FOREVER } from '@/rules/calendar/ranges';
import { isClosed, monthAt } from '@/rules/days/history';
import type { Child, DateKey, Month, MonthKey } from '@/types/family';
import { judgeOf } from './verdict';

/** Where a walk through the history stands. Dates are day numbers. */
export interface Runs {
  /** Of the run that is alive. */
  length: number;
  began: number;
  lastEnded: number;
  longestEnded: number;
  /** The missed or rejected day that ended the last run. */
  endedOn: number | null;
  reached: number;
}

const NO_RUNS: Runs = {
  length: 0,
  began: 0,
  lastEnded: 0,
  longestEnded: 0,
  endedOn: null,
  reached: 0,
};

type Judge = ReturnType<typeof judgeOf>;

function stopAt(runs: Runs, day: number, { verdictOn }: Judge) {
  const verdict = verdictOn(day);
  if (verdict === 'off' || verdict === 'rest') return;
  runs.longestEnded = Math.max(runs.longestEnded, runs.length);
  runs.lastEnded = runs.length;
  runs.length = 0;
  runs.endedOn = verdict === 'beforeStart' ? null : day;
}

/** Days are judged only while a run is alive, so the cost follows the history, not the calendar. */
function crossTo(runs: Runs, end: number, judge: Judge) {
  for (let day = runs.reached + 1; day < end && runs.length > 0; day = judge.nextAtRisk(day)) {
    stopAt(runs, day, judge);
  }
  runs.reached = end;
}

function walkMonth(before: Runs, key: MonthKey, states: Month['states'], judge: Judge): Runs {
  const runs = { ...before };
  const firstDay = dayNumber(dateInMonth(key, 1));
  for (let day = firstDay; day < firstDay + states.length; day++) {
    const state = states[day - firstDay];
    if (!isClosed(state)) continue;
    crossTo(runs, day, judge);
    if (state !== 'rejected') {
      if (runs.length++ === 0) runs.began = day;
    } else if (runs.length > 0) stopAt(runs, day, judge);
  }
  return runs;
}

type Walked = Pick<Child, 'schedule' | 'unseenDates' | 'breaks' | 'addedOn'> & {
  before: Runs;
  after: Runs;
};

// A tick changes one month, and the years before it are not walked again.
const walked = new WeakMap<Month, Walked>();

/** Walks forward from one finished day to the next: up to today, or through all that there are. */
export function walkRuns(child: Child, today?: DateKey): Runs {
  const { history, schedule, unseenDates, breaks, addedOn } = child;
  const judge = judgeOf(child);
  const lastMonth = monthOf(today ?? FOREVER);
  let runs = NO_RUNS;
  for (const key of Object.keys(history).sort()) {
    const month = history[key];
    if (!month || key >= lastMonth) break;
    const known = walked.get(month);
    const holds =
      known?.before === runs &&
      known.schedule === schedule &&
      known.unseenDates === unseenDates &&
      known.breaks === breaks &&
      known.addedOn === addedOn;
    const after = holds ? known.after : walkMonth(runs, key, month.states, judge);
    if (!holds) walked.set(month, { before: runs, after, schedule, unseenDates, breaks, addedOn });
    runs = after;
  }
  if (!today) return runs;
  runs = walkMonth(
    runs,
    lastMonth,
    monthAt(child, today).states.slice(0, dayOfMonth(today)),
    judge,
  );
  crossTo(runs, dayNumber(today), judge);
  return runs;
}
