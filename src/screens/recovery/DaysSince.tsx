import { DATE, rangeText } from '@/components/labels';
import { Txt } from '@/components/Txt';
import { useToday } from '@/hooks/useAppStore';
import { isolate } from '@/rules/input/text';
import { datesSince } from '@/rules/recovery/restore';
import type { Child, DateKey } from '@/types/family';

/** Names the dates that going on from an older copy makes days off. */
export function DaysSince({ profiles, savedOn }: { profiles: Child[]; savedOn: DateKey }) {
  const today = useToday();
  const namesByDates = new Map<string, string[]>();
  for (const child of profiles) {
    const dates = datesSince(child, savedOn, today)
      .map((range) => rangeText(range, today, DATE.short))
      .join(', ');
    if (dates) namesByDates.set(dates, [...(namesByDates.get(dates) ?? []), isolate(child.name)]);
  }
  if (namesByDates.size === 0) return null;
  const lines = Array.from(namesByDates, ([dates, names]) =>
    names.length < profiles.length ? `${dates} for ${names.join(', ')}` : dates,
  );
  return <Txt>{`So that streaks carry on, these become days off: ${lines.join('; ')}.`}</Txt>;
}
