import type { Child, DateKey, DateRange } from '@/types/family';
import { earlierOf, isWithin, laterOf, shiftDate } from '@/rules/calendar/dates';
import { tell } from '@/rules/family/news';
import { Refusal } from '@/rules/input/refusal';

/** The same date next year. Only compared with, so 29 February does no harm. */
export const lastPlannableDate = (today: DateKey): DateKey =>
  `${Number(today.slice(0, 4)) + 1}${today.slice(4)}`;

export const isDayOff = ({ daysOff }: Child, date: DateKey): boolean =>
  daysOff.some((range) => isWithin(date, range));

const overlaps = (a: DateRange, b: DateRange) => a.from <= b.to && b.from <= a.to;

export const hasDaysOffIn = ({ daysOff }: Child, range: DateRange): boolean =>
  daysOff.some((other) => overlaps(other, range));

/** What is left of each break from today on. */
export const plannedDaysOff = ({ daysOff }: Child, today: DateKey): DateRange[] =>
  daysOff
    .filter(({ to }) => to >= today)
    .map(({ from, to }) => ({ from: laterOf(from, today), to }));

/** Adds the dates from the child's start on, joined to any break that they touch. */
export function withDaysOff(child: Child, range: DateRange): Child {
  const from = laterOf(range.from, child.addedOn);
  const { to } = range;
  const isOffAlready = child.daysOff.some((other) => other.from <= from && to <= other.to);
  if (from > to || isOffAlready) return child;
  const reach = { from: shiftDate(from, -1), to: shiftDate(to, 1) };
  const touched = child.daysOff.filter((other) => overlaps(other, reach));
  const joined = {
    from: earlierOf(from, touched[0]?.from ?? from),
    to: laterOf(to, touched.at(-1)?.to ?? to),
  };
  const before = child.daysOff.filter((other) => other.to < reach.from);
  const after = child.daysOff.filter((other) => other.from > reach.to);
  return { ...child, daysOff: [...before, joined, ...after] };
}

function assertInOrder({ from, to }: DateRange): void {
  if (from > to) throw new Refusal('The last day is before the first');
}

export function giveDaysOff(child: Child, range: DateRange, today: DateKey): Child {
  assertInOrder(range);
  if (range.to > lastPlannableDate(today)) {
    throw new Refusal('Days off can be planned up to a year ahead');
  }
  const next = withDaysOff(child, range);
  if (next === child) return child;
  return tell(next, 'daysOff', { from: laterOf(range.from, child.addedOn), to: range.to });
}

export function cancelDaysOff(child: Child, range: DateRange): Child {
  assertInOrder(range);
  const touched = child.daysOff.filter((other) => overlaps(other, range));
  if (touched.length === 0) return child;
  const daysOff = child.daysOff
    .flatMap(({ from, to }) => [
      { from, to: earlierOf(to, shiftDate(range.from, -1)) },
      { from: laterOf(from, shiftDate(range.to, 1)), to },
    ])
    .filter(({ from, to }) => from <= to);
  return tell({ ...child, daysOff }, 'daysOffCancelled', {
    from: laterOf(range.from, touched[0]?.from ?? range.from),
    to: earlierOf(range.to, touched.at(-1)?.to ?? range.to),
  });
}
