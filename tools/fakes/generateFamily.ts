import { ALL_WEEKDAYS, shiftDate } from '@/rules/calendar/dates';
import { adjustCoins } from '@/rules/coins/adjustments';
import { applyDayEvent } from '@/rules/days/applyDayEvent';
import { markCelebrated, openChecklist } from '@/rules/days/checklist';
import { findRecord, withRecord } from '@/rules/days/history';
import { changeChild } from '@/rules/family/changes';
import { addChild } from '@/rules/family/children';
import { newFamily } from '@/rules/family/household';
import { dismissNews } from '@/rules/family/news';
import { hashPin } from '@/store/pinCheck';
import { Writer } from '@/store/storage/Writer';
import { CHILD_COLOURS, type Child, type DateKey, type Family } from '@/types/family';
import { nodeCrypto } from './crypto';
import { PARENT_PIN, pinOfChild } from './launch';
import { MemoryDevice } from './storage';

export interface FamilyShape {
  children: number;
  tasks: number;
  /** Days of history before today. Today itself is left untouched. */
  days: number;
  today: DateKey;
  seed?: number;
  /** How many of the oldest days are left waiting in Review. A parent has decided the rest. */
  unreviewed?: number;
  /** Tasks that each child has replaced every week. Otherwise one goes now and then. */
  replacedWeekly?: number;
  names?: string[];
  titleOf?: (index: number) => string;
}

const NAMES = ['Ava', 'Ben', 'Zoë', 'Dev', '李明', 'Finn', 'Gia', 'Hugo'];
const CHORES = {
  morning: ['🛏️ Make bed', '👕 Get dressed', '🦷 Brush teeth', '🎒 Pack bag', '🥣 Eat breakfast'],
  evening: ['✏️ Homework', '🧸 Tidy up', '🛁 Have a bath', '📖 Read', '🐶 Feed the dog'],
};
const HOUR = 3600;

const momentAt = (today: DateKey, second: number) => ({
  today,
  instant: new Date(Date.parse(today) + Math.floor(second) * 1000).toISOString(),
  utcOffset: 0,
  requireVerification: false,
});

/** A device whose main storage holds this family in the real format. */
async function deviceWith(family: Family): Promise<MemoryDevice> {
  const device = new MemoryDevice();
  device.salt = family.household.pinSalt;
  const { capacity } = device;
  device.capacity = Infinity;
  await new Writer(device.storage).commit(family);
  return Object.assign(device, { capacity });
}

/**
 * Lives through a family's history with the real rules. Every other child never misses a day,
 * which makes the longest streaks to walk.
 */
export async function generateFamily(shape: FamilyShape) {
  let state = shape.seed ?? 1;
  const random = () => (state = (state * 48271) % 2147483647) / 2147483647;
  const start = momentAt(shiftDate(shape.today, -shape.days), 6 * HOUR);
  const mornings = Math.ceil(shape.tasks / 2);

  function draftOf(index: number) {
    const slot = index < mornings ? 'morning' : 'evening';
    const place = index % mornings;
    const [icon = '', ...words] = (CHORES[slot][place % CHORES[slot].length] ?? '').split(' ');
    if (place >= CHORES[slot].length) words.push('again');
    const title = shape.titleOf?.(index) ?? words.join(' ');
    return { id: nodeCrypto.uuid(), title, icon, slot, weekdays: ALL_WEEKDAYS } as const;
  }

  function replaceTask(child: Child, index: number, date: DateKey): Child {
    const now = momentAt(date, 21 * HOUR);
    const task = draftOf(index);
    const order = child.tasks.map(({ id }, place) => (place === index ? task.id : id));
    const without = changeChild(
      child,
      { kind: 'deleteTask', taskId: child.tasks[index]?.id ?? '' },
      now,
    );
    return changeChild(without, { kind: 'saveTasks', tasks: [task], order }, now);
  }

  function doTasks(child: Child, date: DateKey, skipped: number): Child {
    const now = momentAt(date, 20 * HOUR);
    const opened = openChecklist(child, now);
    const record = findRecord(opened, date);
    if (!record) return opened;
    // All of the ticks at once, which is many times quicker than an event for each.
    const tasks = record.tasks.map((task, index) => {
      const hour = (task.slot === 'morning' ? 7 : 18.5) + random();
      return index === skipped
        ? task
        : { ...task, tickedAt: momentAt(date, hour * HOUR).instant, utcOffset: 0 };
    });
    const ticked = withRecord(opened, date, { ...record, tasks });
    return markCelebrated(applyDayEvent(ticked, date, { type: 'visit' }, now), date, now);
  }

  function liveDay(before: Child, isPerfect: boolean, day: number): Child {
    const date = shiftDate(start.today, day);
    const now = momentAt(date, 20 * HOUR);
    const luck = isPerfect ? 1 : random();
    const skipped = luck < 0.08 ? Math.floor(random() * shape.tasks) : -1;
    let child = luck < 0.04 ? before : doTasks(before, date, skipped);
    if (luck >= 0.08 && day >= (shape.unreviewed ?? 0) && shape.tasks > 0) {
      const type = luck < 0.1 ? 'reject' : 'verify';
      child = applyDayEvent(child, date, { type, note: 'The bed was not made' }, now);
    }
    if (random() < 0.1) {
      const draft = { direction: 'add', amount: '3', reason: 'Helped with the shopping' } as const;
      child = adjustCoins(child, draft, now);
    }
    const weekly = day % 7 === 6 ? shape.replacedWeekly : 0;
    const replaced = shape.replacedWeekly ? (weekly ?? 0) : Number(random() < 0.01);
    for (let count = 0; count < replaced; count++) {
      child = replaceTask(child, Math.floor(random() * shape.tasks), date);
    }
    return child.news.reduce(dismissNews, child);
  }

  const pinSalt = nodeCrypto.uuid();
  const parentPinHash = await hashPin(nodeCrypto, pinSalt, PARENT_PIN);
  let family = newFamily(
    { parentPinHash, pinSalt, verseEnabled: true, isSpareUnread: false },
    start,
  );
  for (let index = 0; index < shape.children; index++) {
    const name = (shape.names ?? NAMES)[index] ?? `Child ${index + 1}`;
    const colour = CHILD_COLOURS[(index * 3 + 4) % CHILD_COLOURS.length] ?? 'teal';
    const pinHash = await hashPin(nodeCrypto, pinSalt, pinOfChild(index));
    const profile = { id: nodeCrypto.uuid(), name, colour, pinHash, coinsPerDay: 5 };
    family = addChild(family, profile, start);
  }
  const children = family.children.map((added, index) => {
    const drafts = Array.from({ length: shape.tasks }, (_, task) => draftOf(task));
    let child = changeChild(added, { kind: 'saveTasks', tasks: drafts }, start);
    for (let day = 0; day < shape.days; day++) child = liveDay(child, index % 2 === 0, day);
    return child;
  });
  family = { ...family, children };
  return { device: await deviceWith(family), family };
}
