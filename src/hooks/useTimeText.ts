import { DATE } from '@/components/labels';
import { formatDate } from '@/rules/calendar/dates';
import type { Instant } from '@/types/family';
import { useAppState, useAppStore } from './useAppStore';

/** Writes instants in the zone that the device is in now, which Hermes's Date does not follow. */
export function useTimeText() {
  const { clock } = useAppStore();
  // Each refresh renders again, and so picks up a new zone.
  useAppState((state) => state.refreshes);
  const write = clock.timeWriter();
  const timeText = (instant: Instant) => write(Date.parse(instant));
  const momentText = (instant: Instant, pattern: string = DATE.long) =>
    `${formatDate(clock.dateAt(Date.parse(instant)), pattern)} at ${timeText(instant)}`;
  return { timeText, momentText };
}
