import { DAY_COMPLETE_REASON, rewardFor } from '@/rules/coins/coins';
import { CHOOSE_A_TASK, noteInput, parseInput } from '@/rules/input/inputs';
import { fieldRefusal, Refusal } from '@/rules/input/refusal';
import type { BreakShape, DateKey, DayRecord, ListedTask, Moment } from '@/types/family';
import {
  awaitsCelebration,
  blankRecord,
  endedUnseen,
  followTasks,
  isAllTicked,
  tasksOf,
  tasksStillDue,
  type Day,
} from './day';
import { isClosed, isWaiting } from './history';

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
  /** The one break that a cancelled day off leaves. Without it, the date leaves all of them. */
  only?: BreakShape;
}

/**
 * `visit` is the child's look at today's list, and `follow` brings it up to date with the live tasks
 * with nobody looking. `ask` makes it wait for such a look. `clear` removes a day done ahead of time.
 */
export type DayEvent =
  | Decision
  | { type: 'visit' | 'follow' | 'ask' | 'celebrate' | 'clear' }
  | { type: 'tick'; taskId: string };

const isUnderWay = (day: Day) => day.when === 'today' && !isClosed(day.record?.state);
const awaitsDecision = (day: Day) => isWaiting(day.record?.state);

const ALLOWS: Record<DayEvent['type'], (day: Day) => boolean> = {
  visit: isUnderWay,
  follow: (day) => isUnderWay(day) && Boolean(day.record?.tasks.length),
  ask: (day) => isUnderWay(day) && day.due.length > 0,
  clear: (day) => day.when === 'future' && isClosed(day.record?.state),
  tick: isUnderWay,
  celebrate: awaitsCelebration,
  verify: awaitsDecision,
  reject: awaitsDecision,
  sendBack: (day) => awaitsDecision(day) && day.when === 'today' && tasksStillDue(day).length > 0,
  count: (day) => day.verdict === 'missed' || (endedUnseen(day) && Boolean(day.record?.sentBack)),
  dayOff: (day) => day.when !== 'future' && ['pending', 'missed', 'rejected'].includes(day.verdict),
  cancelDayOff: (day) => day.isOff,
  undo: (day) => isClosed(day.record?.state) && !awaitsDecision(day),
};

export const allows = (day: Day, type: DayEvent['type']): boolean => ALLOWS[type](day);

export const decisionsFor = (day: Day): DecisionType[] =>
  DECISIONS.filter((type) => allows(day, type));

/** What an event needs to know besides the day. */
export interface Terms extends Moment {
  coinsPerDay: number;
  requireVerification: boolean;
  nextFinishedDate: DateKey | null;
}

export interface NextDay {
  record: DayRecord | undefined;
  /** Each holds the reason for its ledger entry. */
  pay?: string;
  takeBack?: string;
  /** A day done ahead of time is gone, as if it had never been. */
  isCleared?: boolean;
}

/** What a day keeps when it is opened again. */
const settlementOf = ({ settled, reward }: DayRecord) => ({
  settled,
  reward: settled ? reward : 0,
});

/** An unfinished day with this list, which completes if every task is ticked. */
function withList(record: DayRecord, tasks: ListedTask[], terms: Terms, isSeen: boolean): NextDay {
  if (!isAllTicked(tasks)) {
    const state = tasks.length === 0 ? 'empty' : isSeen ? 'open' : 'unseen';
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
      reward: rewardFor(record, terms.coinsPerDay),
      paid,
      finishedAfter: terms.nextFinishedDate,
    },
    pay: paid ? DAY_COMPLETE_REASON : undefined,
  };
}

export const noteOf = ({ note = '' }: Decision): string | null =>
  parseInput(noteInput, { note }).note || null;

function sendBack(day: Day, record: DayRecord, decision: Decision, terms: Terms): NextDay {
  const { taskIds = [] } = decision;
  const stillDue = tasksStillDue(day);
  const kept = stillDue.filter(({ id }) => !taskIds.includes(id));
  if (kept.length === stillDue.length) throw fieldRefusal('taskIds', CHOOSE_A_TASK);
  const reopened = {
    ...blankRecord(day.date),
    ...settlementOf(record),
    sentBack: true,
    note: noteOf(decision),
  };
  return {
    ...withList(reopened, followTasks(kept, day.due), terms, true),
    takeBack: 'Day sent back',
  };
}

function undo(record: DayRecord): NextDay {
  if (record.state === 'verified') {
    return { record: { ...record, state: 'completed' } };
  }
  if (record.state === 'rejected') {
    return {
      record: { ...record, state: 'completed', note: null },
      pay: record.paid ? 'Rejection undone' : undefined,
    };
  }
  // An empty record is never missed, so a counted day with no tasks had no record at all.
  const state = record.wasUnseen ? 'unseen' : 'open';
  const uncounted = {
    ...record,
    ...settlementOf(record),
    state,
    paid: false,
    celebrated: false,
    wasUnseen: false,
  } as const;
  return {
    record: record.tasks.length > 0 || record.settled ? uncounted : undefined,
    takeBack: 'Counting undone',
  };
}

// So that the child can do the day when it comes.
const CLEARED: NextDay = { record: undefined, takeBack: 'Day done ahead of time', isCleared: true };

/** The one place where a day changes: from a day and an event to the next day and its coins. */
export function nextDay(day: Day, event: DayEvent, terms: Terms): NextDay {
  if (!allows(day, event.type)) throw new Refusal('That no longer applies to this day');
  const record = day.record ?? blankRecord(day.date);
  switch (event.type) {
    case 'visit':
      return withList(record, tasksOf(day), terms, true);
    case 'follow':
      return withList(record, tasksOf(day), terms, record.state === 'open');
    case 'ask':
      return withList(record, tasksOf(day), terms, false);
    case 'clear':
      return CLEARED;
    case 'tick': {
      const toggle = ({ utcOffset: _utcOffset, ...task }: ListedTask): ListedTask =>
        task.tickedAt
          ? { ...task, tickedAt: null }
          : { ...task, tickedAt: terms.instant, utcOffset: terms.utcOffset };
      const tasks = tasksOf(day).map((task) => (task.id === event.taskId ? toggle(task) : task));
      return withList(record, tasks, terms, true);
    }
    case 'celebrate':
      return { record: { ...record, celebrated: true } };
    case 'verify':
      return { record: { ...record, state: 'verified', paid: true }, pay: DAY_COMPLETE_REASON };
    case 'reject':
      if (day.when === 'future') return CLEARED;
      return {
        record: { ...record, state: 'rejected', note: noteOf(event) },
        takeBack: 'Day rejected',
      };
    case 'sendBack':
      return sendBack(day, record, event, terms);
    case 'count':
      return {
        record: {
          ...record,
          state: 'counted',
          reward: rewardFor(record, terms.coinsPerDay),
          paid: true,
          celebrated: true,
          wasUnseen: record.state === 'unseen',
        },
        pay: 'Day counted by a parent',
      };
    case 'dayOff':
    case 'cancelDayOff':
      // Breaks are kept beside the history.
      return { record: day.record };
    case 'undo':
      return undo(record);
  }
}
