import { str as crc32 } from 'crc-32';
import { DAY_COMPLETE_REASON } from '@/rules/coins/coins';
import { buildMonth, datesWhere, isClosed } from '@/rules/days/history';
import { bestOf } from '@/rules/streak/streak';
import { deviceHolding } from './devices';
import { addedByFormat3 } from './format2Fixture';

// Format 1's writer, for generated families: they have no renamed task, day off or counted day.

const STATES = { open: 0, empty: 0, completed: 1, verified: 2, rejected: 3 };
const MARKS = { open: 'o', empty: 'e', completed: 'c', verified: 'v', rejected: 'x' };
const KINDS = ['day_complete', 'manual', 'reversal'];

const dayOf = (date) => Number(date.slice(8));
const secondsOf = (instant, date) => instant && (Date.parse(instant) - Date.parse(date)) / 1000;
const distinct = (items) => [...new Set(items)];

function encodePage(childId, key, month) {
  const taskIds = distinct(month.days().flatMap((day) => day.tasks.map(({ id }) => id)));
  const listOf = (day) => JSON.stringify(day.tasks.map(({ id }) => taskIds.indexOf(id)));
  const lists = distinct(month.days().map(listOf));
  const days = month
    .days()
    .map((day) => [
      dayOf(day.date),
      lists.indexOf(listOf(day)),
      STATES[day.state],
      (day.paid ? 1 : 0) + (day.celebrated ? 8 : 0),
      day.reward,
      secondsOf(day.completedAt, day.date),
      day.tasks.map(({ tickedAt }) => secondsOf(tickedAt, day.date)),
      day.note ?? '',
    ]);
  const entries = month
    .entries()
    .map(({ serial, date, kind, amount, createdAt, reason }) => [
      serial,
      dayOf(date),
      KINDS.indexOf(kind),
      amount,
      secondsOf(createdAt, date),
      reason === DAY_COMPLETE_REASON ? '' : reason,
    ]);
  const rows = JSON.stringify({ taskIds, lists: lists.map((l) => JSON.parse(l)), days, entries });
  const marks = month.states.map((state) => MARKS[state] ?? '.').join('');
  const { lastSerial } = month;
  const checksum = crc32(rows, crc32(`${childId}/${key}/${marks}/${lastSerial}`));
  return JSON.stringify({ format: 1, marks, lastSerial, rows, checksum });
}

function taskRows(child) {
  const listed = Object.values(child.history).flatMap((m) => m.days().flatMap((d) => d.tasks));
  const all = new Map([...listed, ...child.tasks].map((task) => [task.id, task]));
  return Array.from(all.values(), (task) => {
    const { id, title, icon, slot, weekdays = [0] } = task;
    const order = child.tasks.indexOf(task);
    return [id, child.id, title, icon, slot, weekdays, Math.abs(order), order < 0, child.createdAt];
  });
}

function encodeRoot({ household: { lastBackupAt: _lastBackupAt, ...household }, children }) {
  const profiles = children.map((child) => {
    const { id, name, pinHash, coinsPerDay, coinBalance, addedOn, schedule, createdAt } = child;
    const kept = { id, name, pinHash, coinsPerDay, coinBalance, addedOn, schedule, createdAt };
    const months = Object.keys(child.history);
    return { ...kept, theme: child.colour, bestStreak: bestOf(child), months };
  });
  const family = { household, children: profiles, tasks: children.flatMap(taskRows) };
  return JSON.stringify({ format: 1, family, owed: {} });
}

function withoutOffsets(history) {
  const bare = (day) => ({
    ...day,
    tasks: day.tasks.map(({ utcOffset: _utcOffset, ...task }) => task),
  });
  return Object.fromEntries(
    Object.entries(history).map(([key, month]) => [
      key,
      buildMonth(month.days().map(bare), month.entries()),
    ]),
  );
}

/** A device that holds the family in format 1, and the family that it should open as. */
export function inFormat1(family) {
  const values = { 'habits/family': encodeRoot(family).padEnd(1025) };
  for (const { id, history } of family.children) {
    for (const [key, month] of Object.entries(history)) {
      values[`habits/history/${id}/${key}`] = encodePage(id, key, month).padEnd(1025);
    }
  }
  const children = family.children.map((child) => ({
    ...child,
    ...addedByFormat3(child),
    unseenDates: [child.addedOn],
    history: withoutOffsets(child.history),
    bestFloor: bestOf(child),
    justFinishedOn: datesWhere(child, isClosed).at(-1) ?? null,
  }));
  const device = deviceHolding({ values, salt: family.household.pinSalt });
  return { device, family: { ...family, children } };
}
