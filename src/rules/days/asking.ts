import isEqual from 'fast-deep-equal';
import { tasksDueOn } from '@/rules/breaks/cover';
import { dayNumber } from '@/rules/calendar/dates';
import { judgeOf } from '@/rules/streak/verdict';
import type { Child, DateKey } from '@/types/family';
import { ifAllowed, type Context } from './applyDayEvent';
import { dayOf } from './day';
import { allows } from './dayEvents';

const hasTasksToDo = (child: Child, today: DateKey) => allows(dayOf(child, today, today), 'ask');

const wouldBeMissed = (child: Child, today: DateKey) =>
  judgeOf(child).verdictOn(dayNumber(today)) === 'missed';

/** Today cannot be missed until the child has opened the checklist again. */
export const awaitVisit = (child: Child, now: Context): Child =>
  ifAllowed(child, now.today, { type: 'ask' }, now);

/**
 * Asked means seen. Every action of a parent's comes through here: today's list follows what is due,
 * and if the action has turned today into a day with something to miss, that waits for a visit.
 */
export function settleToday(before: Child, changed: Child, now: Context): Child {
  const { today } = now;
  const isEdit =
    before.tasks !== changed.tasks ||
    !isEqual(tasksDueOn(before, today), tasksDueOn(changed, today));
  const after = isEdit ? ifAllowed(changed, today, { type: 'follow' }, now) : changed;
  // The first holds on a day off too, which may be cancelled once it is past.
  const hasTurned = [hasTasksToDo, wouldBeMissed].some(
    (is) => is(after, today) && !is(before, today),
  );
  return hasTurned ? awaitVisit(after, now) : after;
}
