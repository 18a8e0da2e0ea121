import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { DateKey, Verse } from '@/types/family';

export function verseFor(verses: Verse[], today: DateKey): Verse | undefined {
  const days = differenceInCalendarDays(parseISO(today), parseISO('2000-01-01'));
  // `at` counts from the end for a clock that is set before 2000.
  return verses.at(days % verses.length);
}
