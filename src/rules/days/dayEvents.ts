import type { DateKey, DayRecord, Instant, ListedTask, News } from '@/types/family';
import { DAY_COMPLETE_REASON } from '@/rules/coins/coins';
import {
  awaitsCelebration,
  blankRecord,
  followTasks,
  isAllTicked,
  tasksOf,
  tasksStillDue,
  type Day,
} from './day';
import { isClosed } from './history';
import { noteInput, parseInput } from '@/rules/input/inputs';
import { fieldRefusal, Refusal } from '@/rules/input/refusal';

/** What a parent can do to a day, in the order in which screens offer it. */
export const DECISIONS = [
  'verify',
  'count',
  'sendBack',
  'reject',
  'dayOff',
  'cancelDayOff',
  'undo',
] as const;
export type DecisionType = (typeof DECISIONS)[number];

export interface Decision {
  type: DecisionType;
  note?: string;
  /** The tasks to send back. */
  taskIds?: string[];
}

/** `list` brings today's record up to date with the live tasks. */
export type DayEvent = Decision | { type: 'list' | 'celebrate' } | { type: 'tick'; taskId: string };

const isUnderWay = (day: Day) => day.when === 'today' && !isClosed(day.record?.state);
const isWaiting = (day: Day) => day.record?.state === 'completed';

const ALLOWS: Record<DayEvent['type'], (day: Day) => boolean> = {
  list: isUnderWay,
  tick: isUnderWay,
  celebrate: awaitsCelebration,
  verify: isWaiting,
  reject: isWaiting,
  sendBack: (day) => isWaiting(day) && day.when === 'today' && tasksStillDue(day).length > 0,
  count: (day) => day.verdict === 'missed',
  dayOff: (day) => day.when !== 'future' && ['pending', 'missed', 'rejected'].includes(day.verdict),
  cancelDayOff: (day) => day.isOff,
  undo: (day) => isClosed(day.record?.state) && !isWaiting(day),
};

export const allows = (day: Day, type: DayEvent['type']): boolean => ALLOWS[type](day);

export const decisionsFor = (day: Day): DecisionType[] =>
  DECISIONS.filter((type) => allows(day, type));

/** What an event needs to know besides the day. */
export interface Terms {
  instant: Instant;
  coinsPerDay: number;
  requireVerification: boolean;
  nextFinishedDate: DateKey | null;
}

export interface NextDay {
  record: DayRecord | undefined;
  /** Each holds the reason for its ledger entry. */
  pay?: string;
  takeBack?: string;
  isOff?: boolean;
  news?: News['kind'];
}

/** An unfinished day with this list, which completes if every task is ticked. */
function withList(record: DayRecord, tasks: ListedTask[], terms: Terms): NextDay {
  if (!isAllTicked(tasks)) {
    const state = tasks.length > 0 ? 'open' : 'empty';
    const isSame = tasks === record.tasks && state === record.state;
    return { record: isSame ? record : { ...record, state, tasks } };
  }
  const paid = !terms.requireVerification;
  return {
    record: {
      ...record,
      state: 'completed',
      tasks,
      completedAt: terms.instant,
      reward: terms.coinsPerDay,
      paid,
      finishedAfter: terms.nextFinishedDate,
    },
    pay: paid ? DAY_COMPLETE_REASON : undefined,
  };
}

export const noteOf = ({ note = '' }: Decision): string | null =>
  parseInput(noteInput, { note }).note || null;

function sendBack(day: Day, decision: Decision, terms: Terms): NextDay {
  const { taskIds = [] } = decision;
  const stillDue = tasksStillDue(day);
  const kept = stillDue.filter(({ id }) => !taskIds.includes(id));
  if (kept.length === stillDue.length) throw fieldRefusal('taskIds', 'Choose at least one task');
  const reopened = { ...blankRecord(day.date), sentBack: true, note: noteOf(decision) };
  return {
    ...withList(reopened, followTasks(kept, day.due), terms),
    takeBack: 'Day sent back',
    news: 'sentBack',
  };
}

function undo(record: DayRecord): NextDay {
  if (record.state === 'verified') {
    return { record: { ...record, state: 'completed' }, news: 'verificationUndone' };
  }
  if (record.state === 'rejected') {
    return {
      record: { ...record, state: 'completed', note: null },
      pay: record.paid ? 'Rejection undone' : undefined,
      news: 'rejectionUndone',
    };
  }
  // An empty record is never missed, so a counted day with no tasks had no record at all.
  const missed = { ...record, state: 'open', reward: 0, paid: false, celebrated: false } as const;
  return {
    record: record.tasks.length > 0 ? missed : undefined,
    takeBack: 'Counting undone',
    news: 'countUndone',
  };
}

/** The one place where a day changes: from a day and an event to the next day and its coins. */
export function nextDay(day: Day, event: DayEvent, terms: Terms): NextDay {
  if (!allows(day, event.type)) throw new Refusal('That no longer applies to this day');
  const record = day.record ?? blankRecord(day.date);
  switch (event.type) {
    case 'list':
      return withList(record, tasksOf(day), terms);
    case 'tick': {
      const toggle = (task: ListedTask) =>
        task.id === event.taskId
          ? { ...task, tickedAt: task.tickedAt ? null : terms.instant }
          : task;
      return withList(record, tasksOf(day).map(toggle), terms);
    }
    case 'celebrate':
      return { record: { ...record, celebrated: true } };
    case 'verify':
      return { record: { ...record, state: 'verified', paid: true }, pay: DAY_COMPLETE_REASON };
    case 'reject': {
      const rejected = { ...record, state: 'rejected', note: noteOf(event) } as const;
      // A day done under a wrong clock is cleared, so that the child can do it when it comes.
      return day.when === 'future'
        ? { record: undefined, takeBack: 'Day rejected', news: 'cleared' }
        : { record: rejected, takeBack: 'Day rejected', news: 'rejected' };
    }
    case 'sendBack':
      return sendBack(day, event, terms);
    case 'count':
      return {
        record: {
          ...record,
          state: 'counted',
          reward: terms.coinsPerDay,
          paid: true,
          celebrated: true,
        },
        pay: 'Day counted by a parent',
        news: 'counted',
      };
    case 'dayOff':
    case 'cancelDayOff':
      return { record: day.record, isOff: event.type === 'dayOff' };
    case 'undo':
      return undo(record);
  }
}
