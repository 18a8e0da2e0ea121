import type { DateKey } from '@/types/family';
import type { Preview } from '@/rules/family/changes';
import { dayOf } from '@/rules/days/day';
import { isClosed } from '@/rules/days/history';
import { streakOf } from '@/rules/streak/streak';

export type EditEffect = 'startsTomorrow' | 'finishesToday' | 'endsRestDay';

/** What an edit of tasks does to today, read from its real result. */
export function effectOfEdit({ before, after }: Preview, today: DateKey): EditEffect | null {
  const [was, will] = [dayOf(before, today, today), dayOf(after, today, today)];
  if (isClosed(was.record?.state)) return 'startsTomorrow';
  if (isClosed(will.record?.state)) return 'finishesToday';
  const endsRest = was.verdict === 'rest' && will.verdict === 'pending';
  // With no streak, there is nothing to warn about.
  return endsRest && streakOf(before, today).current > 0 ? 'endsRestDay' : null;
}
