import { datesWhere, isClosed } from '@/rules/days/history';
import { countCoinsWaiting } from '@/rules/days/review';
import type { LabelRow } from '@/store/format/fields';
import type { Child } from '@/types/family';

// What a storage must go on doing for format 1 until all of its values are upgraded.

/** Format 1 did not keep these beside the history. */
export const withTotals = (child: Child): Child => ({
  ...child,
  coinsWaiting: countCoinsWaiting(child),
  justFinishedOn: datesWhere(child, isClosed).at(-1) ?? null,
});

/** What its pages borrow, but for what a live task still says. So a deletion shrinks the root. */
export function formerTasksOf(borrowed: LabelRow[], liveLabels: LabelRow[]): LabelRow[] {
  const live = new Set(liveLabels.map((label) => JSON.stringify(label)));
  return Array.from(new Set(borrowed)).filter((label) => !live.has(JSON.stringify(label)));
}

/** Format 1 set a damaged page aside under a key of its own. */
export const isFormerAside = (key: string): boolean => key.endsWith('/damaged');
