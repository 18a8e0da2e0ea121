import isEqual from 'fast-deep-equal';
import { datesIn, dayNumber, daysIn, earlierOf, laterOf, shiftDate } from '@/rules/calendar/dates';
import { clipRanges, FOREVER, onlyOn, withoutRange, withRange } from '@/rules/calendar/ranges';
import { CHOOSE_A_TASK } from '@/rules/input/inputs';
import { Refusal } from '@/rules/input/refusal';
import { plural } from '@/rules/input/text';
import { isDateInDoubt, recordSchedule } from '@/rules/streak/schedule';
import type { Break, BreakShape, Child, DateKey, DateRange } from '@/types/family';
import { partReader, WHOLE_DAYS, type Part } from './cover';

/** A break as a parent asks for it. With only its dates, it is whole days off. */
export interface BreakPlan extends DateRange {
  leavesInEvening?: boolean;
  returnsForEvening?: boolean;
  everyWeeks?: 1 | 2;
  /** The only tasks covered. Each child takes their own from among them. */
  taskIds?: string[];
}

export const hasPartDays = (plan: BreakPlan): boolean =>
  Boolean(plan.taskIds || plan.leavesInEvening || plan.returnsForEvening);

const LONGEST_PERIOD_DAYS = 14;

/** The same date next year. Only compared with, so 29 February does no harm. */
export const lastPlannableDate = (today: DateKey): DateKey =>
  `${Number(today.slice(0, 4)) + 1}${today.slice(4)}`;

function assertInOrder({ from, to }: DateRange): void {
  if (from > to) throw new Refusal('The last day is before the first');
}

function assertSound(plan: BreakPlan, today: DateKey): void {
  const { leavesInEvening = false, returnsForEvening = false, everyWeeks, taskIds } = plan;
  assertInOrder(plan);
  if (plan.to > lastPlannableDate(today)) {
    throw new Refusal('Days off can be planned up to a year ahead');
  }
  if (taskIds?.length === 0) throw new Refusal(CHOOSE_A_TASK);
  if (taskIds && (leavesInEvening || returnsForEvening || everyWeeks)) {
    throw new Refusal('A break for some tasks takes whole dates, and does not repeat');
  }
  const days = daysIn(plan) - (Number(leavesInEvening) + Number(returnsForEvening)) / 2;
  if (days === 0) {
    throw new Refusal('Leaving and coming back on the same evening takes nothing off');
  }
  if (everyWeeks && days >= 7 * everyWeeks) {
    throw new Refusal(
      `This would never end. To repeat, it must be shorter than ${plural(everyWeeks, 'week')}`,
    );
  }
}

/** Puts a shape in force on these dates, from the child's start on. */
function withBreak(child: Child, shape: BreakShape, range: DateRange): Child {
  const [lived] = clipRanges([range], { from: child.addedOn, to: FOREVER });
  if (!lived) return child;
  const twin = child.breaks.find((other) => isEqual(other.shape, shape));
  const dates = withRange(twin?.dates ?? [], lived);
  if (isEqual(dates, twin?.dates)) return child;
  return {
    ...child,
    breaks: [...child.breaks.filter((other) => other !== twin), { shape, dates }],
  };
}

export const withDaysOff = (child: Child, range: DateRange): Child =>
  withBreak(child, WHOLE_DAYS, range);

/** The dates of a range on which a break takes off one of these parts. */
export function datesCovered(
  shape: BreakShape,
  range: DateRange,
  passes: (part: Part | null) => boolean,
) {
  const partOn = partReader(shape);
  return datesIn(range)
    .filter((date) => passes(partOn(dayNumber(date))))
    .map(onlyOn);
}

const beforeToday = (ranges: DateRange[], today: DateKey) =>
  clipRanges(ranges, { from: '', to: shiftDate(today, -1) });

export function giveBreak(child: Child, plan: BreakPlan, today: DateKey): Child {
  assertSound(plan, today);
  const { from, to } = plan;
  const ownIds = plan.taskIds?.filter((id) => child.tasks.some((task) => task.id === id));
  if (ownIds?.length === 0) return child;
  const shape: BreakShape = {
    taskIds: ownIds?.sort() ?? null,
    leavesOn: plan.leavesInEvening ? from : null,
    returnsOn: plan.returnsForEvening ? to : null,
    repeat: plan.everyWeeks ? { from, to, weeks: plan.everyWeeks } : null,
  };
  const range = { from, to: shape.repeat ? FOREVER : to };
  if (!hasPartDays(plan)) return withBreak(child, shape, range);

  // What is left of a past day can no longer be done, so all of that day is off.
  const excused = beforeToday([range], today)
    .flatMap((past) => datesCovered(shape, past, Boolean))
    .reduce(withDaysOff, child);
  const given = withBreak(excused, shape, { from: laterOf(from, today), to: range.to });
  return range.to < laterOf(today, child.addedOn) ? given : recordSchedule(given, today, range);
}

/** Takes dates out of every break, or `only` out of one. A past part of a day stays as it was. */
export function cancelBreaks(
  child: Child,
  range: DateRange,
  today: DateKey,
  only?: BreakShape,
): Child {
  assertInOrder(range);
  // A stop names no dates, so under a clock that is behind it would reach days already lived.
  if (range.to === FOREVER && isDateInDoubt(child, today)) {
    throw new Refusal(
      "A day after today is finished already. First put the device's date right, or clear that day",
    );
  }
  const shorten = (one: Break): Break => {
    const { shape, dates } = one;
    const touched = clipRanges(dates, range);
    // A repeat is in force between its turns too, and there it has nothing to cancel.
    const takesSomething = ({ from, to }: DateRange) =>
      datesCovered(
        shape,
        { from, to: earlierOf(to, shiftDate(from, LONGEST_PERIOD_DAYS)) },
        Boolean,
      ).length > 0;
    if (!touched.some(takesSomething)) return one;
    const kept = beforeToday(touched, today).flatMap((past) =>
      datesCovered(shape, past, (part) => part !== 'day'),
    );
    return { shape, dates: kept.reduce(withRange, withoutRange(dates, range)) };
  };
  const breaks = child.breaks
    .map((one) => (only && !isEqual(one.shape, only) ? one : shorten(one)))
    .filter(({ dates }) => dates.length > 0);
  if (isEqual(breaks, child.breaks)) return child;
  const forTasks = (all: Break[]) => all.filter(({ shape }) => shape.taskIds);
  const next = { ...child, breaks };
  return isEqual(forTasks(breaks), forTasks(child.breaks)) ? next : recordSchedule(next, today);
}
