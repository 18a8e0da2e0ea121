import type { DateKey, DayRecord, Family, Instant, Moment, Task } from '@/types/family';
import { payDay } from './coins';
import { findDay, hasFinishedDayAfter, historyOf, withDay } from './history';
import { childOf, tasksDueOn } from './lookup';
import { raiseBest } from './streak';
import { isDone } from './verdict';

const blankDay = (childId: string, date: DateKey): DayRecord => ({
  childId,
  date,
  scheduledTaskIds: [],
  ticks: [],
  state: 'open',
  completedAt: null,
  rejectNote: null,
  reward: 0,
  paid: false,
  outOfOrder: false,
  newBest: false,
  celebrated: false,
});

/** Puts ticks in the list's order, and drops those of tasks that have left it. */
function alignTicks(day: DayRecord): DayRecord {
  const ticks = day.scheduledTaskIds.flatMap((id) => day.ticks.filter((t) => t.taskId === id));
  return { ...day, ticks };
}

/** Today's record as the checklist shows it: while it is open, it follows the live tasks. */
export function currentDay(family: Family, childId: string, today: DateKey): DayRecord {
  const stored = findDay(family, childId, today);
  if (stored && stored.state !== 'open') return stored;
  const scheduledTaskIds = tasksDueOn(family, childId, today).map((task) => task.id);
  if (stored?.scheduledTaskIds.join() === scheduledTaskIds.join()) return stored;
  return alignTicks({ ...(stored ?? blankDay(childId, today)), scheduledTaskIds });
}

function completeDay(family: Family, open: DayRecord, now: Moment): Family {
  const { childId, date } = open;
  const completed: DayRecord = {
    ...open,
    state: 'completed',
    completedAt: now.instant,
    reward: childOf(family, childId).coinsPerDay,
    outOfOrder: hasFinishedDayAfter(historyOf(family, childId), date),
  };
  const recorded = withDay(family, completed);
  const raised = raiseBest(recorded, childId, now.today);
  const day = { ...completed, newBest: raised !== recorded };
  const next = withDay(raised, day);
  return family.household.requireVerification ? next : payDay(next, day, now);
}

/** Stores an open day, and completes it if every one of its tasks is ticked. */
export function settleDay(family: Family, day: DayRecord, now: Moment): Family {
  const allTicked = day.ticks.length > 0 && day.ticks.length === day.scheduledTaskIds.length;
  return allTicked ? completeDay(family, day, now) : withDay(family, day);
}

/** Creates today's record, or brings an open one up to date with the live tasks. */
export function openDay(family: Family, childId: string, now: Moment): Family {
  const day = currentDay(family, childId, now.today);
  return day === findDay(family, childId, now.today) ? family : settleDay(family, day, now);
}

/** `listDate` is the date that the tapped list was drawn for. */
export function toggleTask(
  family: Family,
  childId: string,
  taskId: string,
  listDate: DateKey,
  now: Moment,
): Family {
  if (listDate !== now.today) return family;
  const opened = openDay(family, childId, now);
  const day = currentDay(opened, childId, now.today);
  if (day.state !== 'open' || !day.scheduledTaskIds.includes(taskId)) return opened;
  const others = day.ticks.filter((tick) => tick.taskId !== taskId);
  const wasTicked = others.length < day.ticks.length;
  const ticks = wasTicked ? others : [...others, { taskId, tickedAt: now.instant }];
  return settleDay(opened, alignTicks({ ...day, ticks }), now);
}

export const awaitsCelebration = (day: DayRecord): boolean => isDone(day.state) && !day.celebrated;

export function markCelebrated(family: Family, childId: string, date: DateKey): Family {
  const day = findDay(family, childId, date);
  return day && awaitsCelebration(day) ? withDay(family, { ...day, celebrated: true }) : family;
}

export interface ListedTask {
  task: Task;
  tickedAt: Instant | null;
}

/** A day's tasks, archived ones included, each with its tick. */
export function listedTasks(family: Family, day: DayRecord): ListedTask[] {
  return day.scheduledTaskIds.flatMap((id) => {
    const task = family.tasks.find((candidate) => candidate.id === id);
    const tickedAt = day.ticks.find((tick) => tick.taskId === id)?.tickedAt ?? null;
    return task ? [{ task, tickedAt }] : [];
  });
}

export type DayStatus =
  'nothingScheduled' | 'notStarted' | 'inProgress' | 'completed' | 'verified' | 'rejected';

export function statusOf(day: DayRecord): DayStatus {
  if (day.state !== 'open') return day.state;
  if (day.scheduledTaskIds.length === 0) return 'nothingScheduled';
  return day.ticks.length === 0 ? 'notStarted' : 'inProgress';
}

/** What a day has added to the balance or will add once verified. A rejected day has neither. */
export function coinsOf(day: DayRecord): { earned: number; waiting: number } {
  if (day.state === 'rejected') return { earned: 0, waiting: 0 };
  return day.paid ? { earned: day.reward, waiting: 0 } : { earned: 0, waiting: day.reward };
}
