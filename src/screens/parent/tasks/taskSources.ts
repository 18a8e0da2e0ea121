import { ALL_WEEKDAYS, SCHOOL_DAYS, WEEKEND } from '@/rules/calendar/dates';
import type { Child, Family, Slot, Task } from '@/types/family';

const SCHOOL_NIGHTS = [0, 1, 2, 3, 4];

const tasksFor = (slot: Slot, rows: [icon: string, title: string, weekdays?: number[]][]): Task[] =>
  rows.map(([icon, title, weekdays = ALL_WEEKDAYS]) => ({
    id: `${slot} ${title}`,
    icon,
    title,
    slot,
    weekdays,
  }));

/** In the order of an ordinary day. A copy gets an id of its own. */
export const COMMON_TASKS = [
  ...tasksFor('morning', [
    ['🛏️', 'Make bed'],
    ['🧼', 'Wash face'],
    ['👕', 'Get dressed'],
    ['🥣', 'Eat breakfast'],
    ['🦷', 'Brush teeth'],
    ['💇', 'Brush hair'],
    ['🐶', 'Feed the pet'],
    ['🥪', 'Pack lunch', SCHOOL_DAYS],
    ['🎒', 'Pack school bag', SCHOOL_DAYS],
    ['👟', 'Put on shoes', SCHOOL_DAYS],
    ['🧹', 'Tidy bedroom', WEEKEND],
  ]),
  ...tasksFor('evening', [
    ['✏️', 'Do homework', SCHOOL_DAYS],
    ['🎹', 'Practise music', SCHOOL_DAYS],
    ['🍽️', 'Clear the table'],
    ['🧸', 'Tidy toys'],
    ['🛁', 'Bath or shower'],
    ['🧺', 'Clothes in the wash'],
    ['👘', 'Put on pyjamas'],
    ['🧦', 'Lay out clothes', SCHOOL_NIGHTS],
    ['🦷', 'Brush teeth'],
    ['📖', 'Read a book'],
  ]),
];

export const siblingsWithTasks = ({ children }: Family, childId: string): Child[] =>
  children.filter(({ id, tasks }) => id !== childId && tasks.length > 0);
