import { coinsText, progressText } from '@/components/labels';
import { coinsHeld, coinsOwed } from '@/rules/coins/coins';
import { progressOf, tasksOf, type Day } from '@/rules/days/day';
import type { Suspicion } from '@/rules/days/review';
import type { Verdict } from '@/rules/streak/verdict';
import type { TagProps } from '@/screens/parent/components/Tag';
import type { Child } from '@/types/family';

export const VERDICT_TAGS: Record<Verdict, TagProps> = {
  completed: { label: 'Completed', tone: 'good' },
  verified: { label: 'Verified', tone: 'good' },
  off: { label: 'Day off', tone: 'accent' },
  rejected: { label: 'Rejected', tone: 'danger' },
  missed: { label: 'Missed', tone: 'caution' },
  pending: { label: 'Still to do', tone: 'accent' },
  rest: { label: 'Rest day', tone: 'quiet' },
  beforeStart: { label: 'Not added yet', tone: 'quiet' },
  ahead: { label: 'Still to come', tone: 'quiet' },
};

export const SUSPICIONS: Record<Suspicion, string> = {
  future: "Dated after today. Check the device's clock.",
  outOfOrder: "Completed after a later date. Check the device's clock.",
};

/** A day's verdict, in the closer words that its record allows. */
export function tagOf(day: Day): TagProps {
  if (day.record?.state === 'counted') return { label: 'Counted by a parent', tone: 'good' };
  if (day.when !== 'today' || day.verdict !== 'pending') return VERDICT_TAGS[day.verdict];
  return progressOf(tasksOf(day)).done === 0
    ? { label: 'Not started', tone: 'quiet' }
    : { label: 'In progress', tone: 'accent' };
}

export function dayCoinsText(child: Child, { date, record }: Day): string {
  const owed = coinsOwed(child, record);
  return owed > 0 ? `${coinsText(owed)} once verified` : coinsText(coinsHeld(child, date));
}

/** "2 of 3 done · 0 coins", or nothing for a day on which nothing happened or was asked. */
export function summaryOf(child: Child, day: Day): string | null {
  const tasks = tasksOf(day);
  if (tasks.length > 0) return `${progressText(progressOf(tasks))} · ${dayCoinsText(child, day)}`;
  if (day.record?.state === 'counted') return `Checklist not opened · ${dayCoinsText(child, day)}`;
  return day.verdict === 'missed' ? 'Checklist not opened' : null;
}
