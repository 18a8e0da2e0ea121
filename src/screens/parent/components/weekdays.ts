import { SLOT_LABELS } from '@/components/labels';
import { ALL_WEEKDAYS, SCHOOL_DAYS, WEEKEND } from '@/rules/calendar/dates';
import type { Task } from '@/types/family';

/** Monday first, each with its stored number. */
export const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'].map((label, index) => ({
  label,
  day: (index + 1) % 7,
}));

export const SHORTCUTS = [
  { label: 'Every day', days: ALL_WEEKDAYS },
  { label: 'School days', days: SCHOOL_DAYS },
  { label: 'Weekend', days: WEEKEND },
];

export const shortcutOf = (weekdays: number[]) =>
  SHORTCUTS.find(({ days }) => days.join() === [...weekdays].sort().join());

/** "Morning · School days" */
export function whenText({ slot, weekdays }: Pick<Task, 'slot' | 'weekdays'>): string {
  const names = WEEKDAYS.filter(({ day }) => weekdays.includes(day)).map(({ label }) => label);
  return `${SLOT_LABELS[slot]} · ${shortcutOf(weekdays)?.label ?? names.join(', ')}`;
}
