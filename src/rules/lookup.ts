import { SLOTS, type Child, type DateKey, type Family, type Task } from '@/types/family';
import { weekdayOf } from './dates';
import { Refusal } from './refusal';

export const findChild = (family: Family, childId: string): Child | undefined =>
  family.children.find((child) => child.id === childId);

export function childOf(family: Family, childId: string): Child {
  const child = findChild(family, childId);
  if (!child) throw new Refusal('That child has been deleted');
  return child;
}

export function patchChild(family: Family, childId: string, patch: Partial<Child>): Family {
  const children = family.children.map((child) =>
    child.id === childId ? { ...child, ...patch } : child,
  );
  return { ...family, children };
}

/** Sorted by slot, then order. */
export const liveTasks = (family: Family, childId: string): Task[] =>
  family.tasks
    .filter((task) => task.childId === childId && !task.archived)
    .sort((a, b) => SLOTS.indexOf(a.slot) - SLOTS.indexOf(b.slot) || a.order - b.order);

export function tasksDueOn(family: Family, childId: string, date: DateKey): Task[] {
  const weekday = weekdayOf(date);
  return liveTasks(family, childId).filter((task) => task.weekdays.includes(weekday));
}
