import { clockText, DATE } from '@/components/labels';
import { formatDate, onTheWall } from '@/rules/calendar/dates';
import type { AppStore } from '@/store/createAppStore';
import type { Instant } from '@/types/family';
import { useAppState, useAppStore } from './useAppStore';

/** Writes instants as the device does: in its present zone, unless an offset from UTC is given. */
export function useTimeText() {
  const { clock } = useAppStore();
  // Each refresh renders again, and so picks up a new zone or habit.
  useAppState((state) => state.refreshes);
  return timeWriter(clock);
}

function timeWriter(clock: AppStore['clock']) {
  const is24Hours = clock.uses24Hours();
  let offsetAt: ((ms: number) => number) | undefined;
  const wallOf = (instant: Instant, utcOffset?: number) =>
    onTheWall(instant, utcOffset ?? (offsetAt ??= clock.offsetReader())(Date.parse(instant)));
  const timeText = (instant: Instant, utcOffset?: number) =>
    clockText(wallOf(instant, utcOffset).time, is24Hours);
  const momentText = (instant: Instant, pattern: string = DATE.long) =>
    `${formatDate(wallOf(instant).date, pattern)} at ${timeText(instant)}`;
  return { timeText, momentText };
}
