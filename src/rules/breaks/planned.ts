import { dayNumber, laterOf, shiftDate } from '@/rules/calendar/dates';
import { clipRanges, FOREVER, onlyOn, withRange } from '@/rules/calendar/ranges';
import type { BreakShape, Child, DateKey, DateRange, Repeat } from '@/types/family';
import { datesCovered } from './breaks';
import { tasksOffOn } from './cover';

export interface PlannedBreak {
  shape: BreakShape;
  /** What is left of it from today on. For a repeat, its next turn. */
  range: DateRange;
  /** Not for a repeat that has been stopped. */
  everyWeeks?: 1 | 2;
  /** What is left of a repeat's turn that began before today. */
  running?: DateRange | undefined;
}

/** What is left of a repeat's running turn, and its first later turn that is not cancelled. */
function turnsOf(dates: DateRange[], repeat: Repeat, today: DateKey) {
  const period = 7 * repeat.weeks;
  const leftOf = (turn: number) => {
    const parts = clipRanges(dates, {
      from: laterOf(today, shiftDate(repeat.from, turn * period)),
      to: shiftDate(repeat.to, turn * period),
    });
    const [first, last] = [parts[0], parts.at(-1)];
    return first && last && { from: first.from, to: last.to };
  };
  let turn = Math.max(0, Math.ceil((dayNumber(today) - dayNumber(repeat.from)) / period));
  const running = turn > 0 ? leftOf(turn - 1) : undefined;
  let range = leftOf(turn);
  while (!range) range = leftOf(++turn);
  return { range, running };
}

/** One entry for each stretch of a break that is not over, and one for a repeat. */
export const plannedBreaks = ({ breaks, tasks }: Child, today: DateKey): PlannedBreak[] =>
  breaks.flatMap(({ shape, dates }): PlannedBreak[] => {
    if (shape.taskIds && !tasks.some(({ id }) => shape.taskIds?.includes(id))) return [];
    if (shape.repeat && dates.at(-1)?.to === FOREVER) {
      return [{ shape, everyWeeks: shape.repeat.weeks, ...turnsOf(dates, shape.repeat, today) }];
    }
    return clipRanges(dates, { from: today, to: FOREVER })
      .flatMap((left) => (shape.repeat ? datesCovered(shape, left, Boolean) : left))
      .reduce(withRange, [])
      .map((range) => ({ shape, range }));
  });

/** The dates that stopping a repeat cancels. */
export const afterToday = (today: DateKey): DateRange => ({
  from: shiftDate(today, 1),
  to: FOREVER,
});

/** By task id, its present or next stretch off. Of half days, only today's is counted. */
export function timesOff(child: Child, today: DateKey): Partial<Record<string, DateRange>> {
  const ranges: Partial<Record<string, DateRange[]>> = {};
  for (const { id } of tasksOffOn(child, today)) ranges[id] = [onlyOn(today)];
  for (const { shape, range } of plannedBreaks(child, today)) {
    for (const id of shape.taskIds ?? []) ranges[id] = withRange(ranges[id] ?? [], range);
  }
  return Object.fromEntries(Object.entries(ranges).map(([id, all]) => [id, all?.[0]]));
}
