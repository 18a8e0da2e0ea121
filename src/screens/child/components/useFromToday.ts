import { useFromChild } from '@/hooks/useAppStore';
import { dayOf, tasksOf, type Day } from '@/rules/days/day';
import type { Child, ListedTask } from '@/types/family';

// Several parts of the checklist ask at every tick.
const days = new WeakMap<Child, { day: Day; tasks: ListedTask[] }>();

/** `useFromChild` for what follows from today and its list. */
export const useFromToday = <Value>(
  childId: string,
  select: (tasks: ListedTask[], day: Day) => Value,
): Value =>
  useFromChild(childId, (child, today) => {
    let known = days.get(child);
    if (known?.day.date !== today) {
      const day = dayOf(child, today, today);
      known = { day, tasks: tasksOf(day) };
      days.set(child, known);
    }
    return select(known.tasks, known.day);
  });
