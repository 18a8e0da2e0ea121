import { DATE, namesByText, rangeText } from '@/components/labels';
import { Notice } from '@/components/Notice';
import { Txt } from '@/components/Txt';
import { useToday } from '@/hooks/useAppStore';
import { formatDate } from '@/rules/calendar/dates';
import { datesSince } from '@/rules/recovery/restore';
import type { Child, DateKey } from '@/types/family';

/** Names the dates that going on from an older copy makes days off. */
export function DaysSince({ profiles, savedOn }: { profiles: Child[]; savedOn: DateKey }) {
  const today = useToday();
  if (savedOn > today) {
    return (
      <Notice
        text={`Is today ${formatDate(today, DATE.withYear)}?\nThis copy is from a later date. If the device's date is wrong, set it first, so that the days since the copy cost no streak.`}
      />
    );
  }
  const datesOf = (child: Child) =>
    datesSince(child, savedOn, today)
      .map((range) => rangeText(range, today, DATE.short))
      .join(', ');
  const groups = namesByText(profiles.map((child) => ({ name: child.name, text: datesOf(child) })));
  if (groups.length === 0) return null;
  const lines = groups.map(([dates, names]) =>
    names.length < profiles.length ? `${dates} for ${names.join(', ')}` : dates,
  );
  return <Txt>{`So that streaks carry on, these become days off: ${lines.join('; ')}.`}</Txt>;
}
