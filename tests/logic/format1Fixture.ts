import { SLOTS } from '@/types/family';
import format1 from '../fixtures/format-1.json';
import { addedByFormat3 } from './format2Fixture';

// The fixture's `family` is in format 1's own shape. This says what each part of it means now.

const { household, children, tasks, histories } = format1.family;

const TOTALS = {
  child: { unseenDates: ['2027-03-01'], coinsWaiting: 14, justFinishedOn: '2027-04-02' },
  second: { unseenDates: ['2027-03-27'], coinsWaiting: 0, justFinishedOn: null },
};
const FINISHED_AFTER = { '2027-03-30': '2027-03-31' };

function labelOf(taskId) {
  const { id, title, icon, slot } = tasks.find((task) => task.id === taskId);
  return { id, title, icon, slot };
}

const asDay = (day) => ({
  date: day.date,
  state: day.scheduledTaskIds.length > 0 ? day.state : 'empty',
  tasks: day.scheduledTaskIds.map((id) => ({
    ...labelOf(id),
    tickedAt: day.ticks.find(({ taskId }) => taskId === id)?.tickedAt ?? null,
  })),
  completedAt: day.completedAt,
  note: day.rejectNote,
  reward: day.reward,
  paid: day.paid,
  celebrated: day.celebrated,
  sentBack: false,
  wasUnseen: false,
  settled: false,
  finishedAfter: day.outOfOrder ? FINISHED_AFTER[day.date] : null,
});

function asMonth({ key, lastSerial, ...month }) {
  const days = month.days.map(asDay);
  const stateOn = (day) => days.find(({ date }) => Number(date.slice(8)) === day)?.state ?? null;
  const states = Array.from({ length: 31 }, (_, index) => stateOn(index + 1));
  const entries = month.entries.map(({ childId: _childId, ...entry }) => entry);
  return { key, states, lastSerial, days, entries };
}

const asChild = ({ theme, bestStreak, ...child }) => ({
  ...child,
  ...TOTALS[child.id],
  colour: theme,
  bestFloor: bestStreak,
  tasks: SLOTS.flatMap((slot) =>
    tasks
      .filter((task) => task.childId === child.id && task.slot === slot && !task.archived)
      .sort((a, b) => a.order - b.order)
      .map(({ id, weekdays }) => ({ ...labelOf(id), weekdays })),
  ),
  ...addedByFormat3(child),
  news: [],
  history: histories[child.id].map(asMonth),
});

export const FORMAT_1_FAMILY = {
  household: { ...household, lastBackupAt: null, backupPutOffAt: null, isSpareUnread: false },
  children: children.map(asChild),
};
