import { coinsText, progressText, titlesText } from '@/components/labels';
import { tasksOffOn } from '@/rules/breaks/cover';
import { coinsHeld, coinsOwed } from '@/rules/coins/coins';
import { awaitsVisit, progressOf, tasksOf, wasPassedOver, type Day } from '@/rules/days/day';
import { decisionsFor } from '@/rules/days/dayEvents';
import { effortOn } from '@/rules/days/effort';
import type { Suspicion } from '@/rules/days/review';
import { isDone, type Verdict } from '@/rules/streak/verdict';
import type { TagProps } from '@/screens/parent/components/Tag';
import type { Child } from '@/types/family';

export const VERDICT_TAGS: Record<Verdict, TagProps> = {
  completed: { label: 'Completed', tone: 'good' },
  verified: { label: 'Verified', tone: 'good' },
  counted: { label: 'Counted by a parent', tone: 'good' },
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
  if (wasPassedOver(day)) return { label: 'Passed over', tone: 'quiet' };
  if (day.when !== 'today' || day.verdict !== 'pending') return VERDICT_TAGS[day.verdict];
  return progressOf(tasksOf(day)).done === 0
    ? { label: 'Not started', tone: 'quiet' }
    : { label: 'In progress', tone: 'accent' };
}

export function dayCoinsText(child: Child, { date, record }: Day): string {
  const owed = coinsOwed(child, record);
  if (owed > 0) return `${coinsText(owed)} once verified`;
  const held = coinsHeld(child, date);
  return (
    coinsText(held) +
    (held > 0 && !isDone(record?.state) ? ' already spent, so not taken back' : '')
  );
}

/** "2 of 3 done · 0 coins", or nothing for a day on which nothing happened or was asked. */
function summaryOf(child: Child, day: Day): string | null {
  const tasks = tasksOf(day);
  if (tasks.length > 0) return `${progressText(progressOf(tasks))} · ${dayCoinsText(child, day)}`;
  if (day.record?.state === 'counted') return `Checklist not opened · ${dayCoinsText(child, day)}`;
  return day.verdict === 'missed' ? 'Checklist not opened' : null;
}

export const headingOf = (child: Child, day: Day) => ({
  verdict: day.verdict,
  effort: effortOn(child, day),
  tag: tagOf(day),
  summary: summaryOf(child, day),
  note: day.record?.note,
});

/** Why a day is not held against the child, where its verdict alone does not say. */
export function reasonFor(child: Child, day: Day): string | null {
  const cause = day.record?.sentBack
    ? 'A task was sent back'
    : 'The list was changed or restored during the day';
  if (wasPassedOver(day)) {
    return `${cause}, and the checklist was not opened afterwards. So the day is passed over: it neither counts nor breaks the streak.`;
  }
  if (awaitsVisit(day)) {
    return `${cause}. Today cannot be missed unless the checklist is opened again.`;
  }
  const off = tasksOffOn(child, day.date);
  if (day.when === 'today' && off.length > 0) {
    return `Off today: ${titlesText(off)}. You can cancel that under Days off.`;
  }
  return decisionsFor(day).length === 0
    ? 'Nothing was asked on this day, so there is nothing to change.'
    : null;
}
