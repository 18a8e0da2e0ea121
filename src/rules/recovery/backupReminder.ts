import { shiftDate } from '@/rules/calendar/dates';
import type { Family, Instant, Moment } from '@/types/family';

const FIRST_AFTER_DAYS = 14;
const MONTH_MS = 31 * 86_400_000;

/** Either way, so that a date from a wrong clock cannot silence the reminder for years. */
const isWithinMonth = (instant: Instant | null, now: Moment) =>
  instant !== null && Math.abs(Date.parse(now.instant) - Date.parse(instant)) <= MONTH_MS;

export function isBackupDue({ household, children }: Family, now: Moment): boolean {
  const since = shiftDate(now.today, -FIRST_AFTER_DAYS);
  return (
    children.some(({ addedOn, history }) => addedOn <= since && Object.keys(history).length > 0) &&
    !isWithinMonth(household.lastBackupAt, now) &&
    !isWithinMonth(household.backupPutOffAt, now)
  );
}
