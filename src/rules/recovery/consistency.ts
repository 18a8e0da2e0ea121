import { isRealDate } from '@/rules/calendar/dates';
import { ledgerTotal } from '@/rules/coins/coins';
import { countCoinsWaiting } from '@/rules/days/review';
import { MOST_CHILDREN } from '@/rules/family/children';
import { isolate } from '@/rules/input/text';
import { MOST_TASKS } from '@/rules/tasks/tasks';
import type { Child } from '@/types/family';

const hasTwins = (items: { id: string }[]) =>
  new Set(items.map(({ id }) => id)).size < items.length;

const isAscending = (dates: string[]) =>
  dates.every((date, index) => index === 0 || date > (dates[index - 1] ?? ''));

/** Whether the history bears out the totals that are kept beside it. */
export const coinsAddUp = (child: Child): boolean =>
  ledgerTotal(child) === child.coinBalance && countCoinsWaiting(child) === child.coinsWaiting;

function faultOf(child: Child): string | undefined {
  const dateLists = Object.values(child.history).map((month) => month.days().map((d) => d.date));
  const hasBadDates = dateLists.some((dates) => !isAscending(dates) || !dates.every(isRealDate));
  if (hasBadDates) return 'days are repeated or impossible';
  if (child.tasks.length > MOST_TASKS || hasTwins(child.tasks)) {
    return 'tasks are repeated or too many';
  }
  if (!isAscending(child.schedule.map(({ from }) => from))) return 'schedule is out of order';
  return coinsAddUp(child) ? undefined : 'coins do not add up';
}

/** Names something that the rules would never have produced, if there is anything. */
export function findInconsistency(children: Child[]): string | undefined {
  if (children.length > MOST_CHILDREN) return `it has more than ${MOST_CHILDREN} children`;
  if (hasTwins(children)) return 'a child is in it twice';
  for (const child of children) {
    const fault = faultOf(child);
    if (fault) return `${isolate(child.name)}'s ${fault}`;
  }
  return undefined;
}
