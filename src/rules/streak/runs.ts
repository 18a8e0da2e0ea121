import isEqual from 'fast-deep-equal';
import { dateInMonth, dayNumber, dayOfMonth, earlierOf, monthOf } from '@/rules/calendar/dates';
import { FOREVER } from '@/rules/calendar/ranges';
import { isClosed, monthAt } from '@/rules/days/history';
import {
  DAY_STATES,
  type Break,
  type Child,
  type DateKey,
  type Month,
  type MonthKey,
} from '@/types/family';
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

const CLOSED = DAY_STATES.filter(isClosed);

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
    if (!state || !CLOSED.includes(state)) continue;
    if (day > runs.reached + 1) crossTo(runs, day, judge);
    runs.reached = day;
    if (state !== 'rejected') {
      if (runs.length++ === 0) runs.began = day;
    } else if (runs.length > 0) stopAt(runs, day, judge);
  }
  return runs;
}

/** All that a verdict depends on besides the history. */
type Grounds = Pick<Child, 'schedule' | 'unseenDates' | 'breaks' | 'addedOn'>;

/** The first items in which two lists differ. */
function parting<Item>(a: Item[], b: Item[]): Item[] {
  if (a === b) return [];
  const index = (a.length > b.length ? a : b).findIndex((_, place) => !isEqual(a[place], b[place]));
  return [a[index], b[index]].filter((item) => item !== undefined);
}

/** No verdict before this date differs between the two. */
function firstChange(a: Grounds, b: Grounds): DateKey {
  if (a.addedOn !== b.addedOn || a.unseenDates !== b.unseenDates) return '';
  const changed = ({ breaks }: Grounds, other: Grounds) =>
    breaks.filter((one) => !other.breaks.includes(one));
  const spansOf = (breaks: Break[]) =>
    breaks
      .flatMap(({ shape, dates }) => dates.map((range) => ({ ...range, shape })))
      .sort((x, y) => (x.from < y.from ? -1 : 1));
  return [
    ...parting(a.schedule, b.schedule),
    ...parting(spansOf(changed(a, b)), spansOf(changed(b, a))),
  ]
    .map(({ from }) => from)
    .reduce(earlierOf, FOREVER);
}

// A tick or a holiday changes a month or two, and the years before are not walked again.
const walked = new WeakMap<Month, { before: Runs; after: Runs; grounds: Grounds }>();

/** Walks forward from one finished day to the next: up to today, or through all that there are. */
export function walkRuns(child: Child, today?: DateKey): Runs {
  const { history, schedule, unseenDates, breaks, addedOn } = child;
  const judge = judgeOf(child);
  const lastMonth = monthOf(today ?? FOREVER);
  const grounds = { schedule, unseenDates, breaks, addedOn };
  const firstChangedMonths = new Map<Grounds, MonthKey>();
  let runs = NO_RUNS;
  for (const key of Object.keys(history).sort()) {
    const month = history[key];
    if (!month || key >= lastMonth) break;
    const known = walked.get(month);
    if (known && !firstChangedMonths.has(known.grounds)) {
      firstChangedMonths.set(known.grounds, monthOf(firstChange(known.grounds, grounds)));
    }
    const holds = known?.before === runs && key < (firstChangedMonths.get(known.grounds) ?? '');
    const after = holds ? known.after : walkMonth(runs, key, month.states, judge);
    walked.set(month, { before: runs, after, grounds });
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
