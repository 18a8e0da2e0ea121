import type { DateKey, DateRange } from '@/types/family';
import { earlierOf, laterOf, shiftDate } from './dates';

// A set of dates is a list of ranges, oldest first, of which no two touch.

/** The end of a range that has none. */
export const FOREVER: DateKey = '9998-12-31';

export const onlyOn = (date: DateKey): DateRange => ({ from: date, to: date });

const hasDates = ({ from, to }: DateRange) => from <= to;

/** The part of the set that lies in `limits`. */
export const clipRanges = (ranges: DateRange[], limits: DateRange): DateRange[] =>
  ranges
    .map(({ from, to }) => ({ from: laterOf(from, limits.from), to: earlierOf(to, limits.to) }))
    .filter(hasDates);

export function withRange(ranges: DateRange[], added: DateRange): DateRange[] {
  const [eve, morrow] = [shiftDate(added.from, -1), shiftDate(added.to, 1)];
  const touched = ranges.filter(({ from, to }) => from <= morrow && eve <= to);
  const joined = {
    from: earlierOf(added.from, touched[0]?.from ?? added.from),
    to: laterOf(added.to, touched.at(-1)?.to ?? added.to),
  };
  return [
    ...ranges.filter(({ to }) => to < eve),
    joined,
    ...ranges.filter(({ from }) => from > morrow),
  ];
}

export const withoutRange = (ranges: DateRange[], removed: DateRange): DateRange[] => [
  ...clipRanges(ranges, { from: '', to: shiftDate(removed.from, -1) }),
  ...clipRanges(ranges, { from: shiftDate(removed.to, 1), to: FOREVER }),
];
