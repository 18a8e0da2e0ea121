import isEqual from 'fast-deep-equal';
import { tasksDueOn } from '@/rules/breaks/cover';
import { datesIn, shiftDate } from '@/rules/calendar/dates';
import { dayOf, followTasks, tasksOf } from '@/rules/days/day';
import { isClosed } from '@/rules/days/history';
import type { Preview } from '@/rules/family/changes';
import { streakOf } from '@/rules/streak/streak';
import type { Child, DateKey, ListedTask } from '@/types/family';

const LOOKS_AHEAD_DAYS = 14;

export interface EditEffect {
  /** With today finished already: the first date whose list is different. */
  startsOn: DateKey | undefined;
  finishesToday: boolean;
  /** Ticked tasks that leave today's list. */
  unticked: ListedTask[];
  endsRestDay: boolean;
}

function firstChangedDate({ before, after }: Preview, today: DateKey): DateKey | undefined {
  const listOn = (child: Child, date: DateKey) => followTasks([], tasksDueOn(child, date));
  return datesIn({ from: shiftDate(today, 1), to: shiftDate(today, LOOKS_AHEAD_DAYS) }).find(
    (date) => !isEqual(listOn(before, date), listOn(after, date)),
  );
}

/** What a change to the tasks that are due does to today, read from its real result. */
export function effectOfEdit(preview: Preview, today: DateKey): EditEffect {
  const [was, will] = [dayOf(preview.before, today, today), dayOf(preview.after, today, today)];
  const wasClosed = isClosed(was.record?.state);
  const keptIds = tasksOf(will).map(({ id }) => id);
  const endsRest = was.verdict === 'rest' && will.verdict === 'pending';
  return {
    startsOn: wasClosed ? firstChangedDate(preview, today) : undefined,
    finishesToday: !wasClosed && isClosed(will.record?.state),
    unticked: tasksOf(was).filter(({ id, tickedAt }) => tickedAt && !keptIds.includes(id)),
    // With no streak, there is nothing to warn about.
    endsRestDay: endsRest && streakOf(preview.before, today).current > 0,
  };
}
