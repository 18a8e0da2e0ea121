import type { DateKey } from '@/types/family';
import type { Preview } from './changes';
import { dayOf } from './day';
import { isFinished } from './history';
import { streakOf } from './streak';

export type EditEffect = 'startsTomorrow' | 'finishesToday' | 'endsRestDay';

/** What an edit of tasks does to today, read from its real result. */
export function effectOfEdit({ before, after }: Preview, today: DateKey): EditEffect | null {
  const [was, will] = [dayOf(before, today, today), dayOf(after, today, today)];
  if (isFinished(was.record?.state)) return 'startsTomorrow';
  if (isFinished(will.record?.state)) return 'finishesToday';
  const endsRest = was.verdict === 'rest' && will.verdict === 'pending';
  // With no streak, there is nothing to warn about.
  return endsRest && streakOf(before, today).current > 0 ? 'endsRestDay' : null;
}
