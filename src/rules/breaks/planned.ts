import { dayNumber, shiftDate } from '@/rules/calendar/dates';
import { clipRanges, FOREVER, withRange } from '@/rules/calendar/ranges';
import type { Break, BreakShape, Child, DateKey, DateRange } from '@/types/family';

export interface PlannedBreak {
  shape: BreakShape;
  /** What is left of it from today on. For a repeat, its next turn. */
  range: DateRange;
}

/** The first turn that begins after today and is not cancelled. */
function nextTurn({ shape: { repeat }, dates }: Break, today: DateKey): DateRange[] {
  if (!repeat) return [];
  const period = 7 * repeat.weeks;
  const begun = Math.floor((dayNumber(today) - dayNumber(repeat.from)) / period) + 1;
  const end = dates.at(-1)?.to ?? '';
  for (
    let days = Math.max(0, begun) * period;
    shiftDate(repeat.from, days) <= end;
    days += period
  ) {
    const left = clipRanges(dates, {
      from: shiftDate(repeat.from, days),
      to: shiftDate(repeat.to, days),
    });
    const [first, last] = [left[0], left.at(-1)];
    if (first && last) return [{ from: first.from, to: last.to }];
  }
  return [];
}

/** One entry for each stretch of a break that is not over, and one for a repeat. */
export const plannedBreaks = ({ breaks, tasks }: Child, today: DateKey): PlannedBreak[] =>
  breaks.flatMap((one) => {
    const { shape, dates } = one;
    if (shape.taskIds && !tasks.some(({ id }) => shape.taskIds?.includes(id))) return [];
    const ranges = shape.repeat
      ? nextTurn(one, today)
      : clipRanges(dates, { from: today, to: FOREVER });
    return ranges.map((range) => ({ shape, range }));
  });

/** The dates that stopping a repeat cancels. */
export const afterToday = (today: DateKey): DateRange => ({
  from: shiftDate(today, 1),
  to: FOREVER,
});

/** The present or next stretch for which a task was chosen to be off. */
export const timeOffFor = (planned: PlannedBreak[], taskId: string): DateRange | undefined =>
  planned
    .filter(({ shape }) => shape.taskIds?.includes(taskId))
    .map(({ range }) => range)
    .reduce(withRange, [])[0];
