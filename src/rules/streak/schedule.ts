import isEqual from 'fast-deep-equal';
import { coverOn, dueAmong, type Cover } from '@/rules/breaks/cover';
import { ALL_WEEKDAYS, isSurelyWrong, isWithin, shiftDate } from '@/rules/calendar/dates';
import { clipRanges, FOREVER } from '@/rules/calendar/ranges';
import { datesWhere, firstClosedAfter, isClosed } from '@/rules/days/history';
import type { Child, DateKey, DateRange, SchedulePeriod } from '@/types/family';

// The schedule is what the past is judged by, so that no later edit changes it.

type Asked = Omit<SchedulePeriod, 'from'>;

const NOTHING: Asked = { weekdays: [], mornings: [], evenings: [] };

function recordedOn({ schedule }: Child, date: DateKey): Asked {
  const { weekdays, mornings, evenings } = schedule.findLast(({ from }) => from <= date) ?? NOTHING;
  return { weekdays, mornings, evenings };
}

/** Half days can repeat for ever, so they are left to the verdict. Chosen tasks are taken off here. */
function liveOn(child: Child, date: DateKey): Asked {
  const { taskIds } = coverOn(child, date);
  const dueUnder = (cover: Partial<Cover>) =>
    ALL_WEEKDAYS.filter((weekday) => dueAmong(child.tasks, weekday, cover).length > 0);
  return {
    weekdays: dueUnder({ taskIds }),
    mornings: dueUnder({ taskIds, evening: true }),
    evenings: dueUnder({ taskIds, morning: true }),
  };
}

function inBoth(a: Asked, b: Asked): Asked {
  const shared = (part: keyof Asked) => a[part].filter((weekday) => b[part].includes(weekday));
  return {
    weekdays: shared('weekdays'),
    mornings: shared('mornings'),
    evenings: shared('evenings'),
  };
}

/** With a finished day after today, either the clock is behind or that day is a stray. */
export const isDateInDoubt = (child: Child, today: DateKey): boolean =>
  firstClosedAfter(child, today) !== undefined;

/**
 * Puts the live tasks in force from today. While the date is in doubt, that may ask less and never
 * more, and leaves alone the days between those finished ahead, but for any in `excused`.
 */
export function recordSchedule(child: Child, today: DateKey, excused?: DateRange): Child {
  if (isSurelyWrong(today)) return child;
  const ahead = datesWhere(child, isClosed, today);
  const reach = [
    { from: today, to: shiftDate(ahead[0] ?? today, -1) },
    { from: ahead.at(-1) ?? today, to: FOREVER },
    ...(excused ? [excused] : []),
  ];
  function askedOn(date: DateKey): Asked {
    const recorded = recordedOn(child, date);
    if (!reach.some((range) => isWithin(date, range))) return recorded;
    return ahead.length > 0 ? inBoth(recorded, liveOn(child, date)) : liveOn(child, date);
  }

  const taskBreaks = child.breaks.flatMap(({ shape, dates }) => (shape.taskIds ? dates : []));
  const edges = clipRanges([...reach, ...taskBreaks], { from: today, to: FOREVER })
    .flatMap(({ from, to }) => (to === FOREVER ? [from] : [from, shiftDate(to, 1)]))
    .concat(child.schedule.map(({ from }) => from).filter((from) => from > today));
  const schedule = child.schedule.filter(({ from }) => from < today);
  let inForce = recordedOn(child, shiftDate(today, -1));
  for (const from of new Set(edges.sort())) {
    const asked = askedOn(from);
    if (!isEqual(asked, inForce)) schedule.push({ from, ...asked });
    inForce = asked;
  }
  return isEqual(schedule, child.schedule) ? child : { ...child, schedule };
}

/** A visit before the date added moves that date back. */
export const correctStart = (child: Child, today: DateKey): Child =>
  today < child.addedOn && !isSurelyWrong(today) ? { ...child, addedOn: today } : child;

/** A flight west can put a finished day one date ahead. Further than that, a clock was wrong. */
export const hasDayFarAhead = (child: Child, today: DateKey): boolean =>
  isDateInDoubt(child, shiftDate(today, 1));

/** Clearing one day does not vouch for the clock, so it asks less and never more. */
export function afterClearing(before: Child, after: Child, today: DateKey): Child {
  return {
    ...after,
    schedule: recordSchedule(isDateInDoubt(after, today) ? after : before, today).schedule,
  };
}
