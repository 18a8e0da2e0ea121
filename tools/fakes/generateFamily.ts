import { addChild } from '@/rules/children';
import { adjustCoins } from '@/rules/coins';
import { dayOfMonth, shiftDate } from '@/rules/dates';
import { currentDay, markCelebrated, settleDay } from '@/rules/days';
import { newFamily } from '@/rules/household';
import { liveTasks } from '@/rules/lookup';
import { rejectDay, verifyDay } from '@/rules/review';
import { ALL_WEEKDAYS } from '@/rules/schedule';
import { deleteTask, saveTask } from '@/rules/tasks';
import { hashPin } from '@/store/pinCheck';
import { createWriter } from '@/store/writing';
import { CHILD_COLOURS, type DateKey, type Family, type Moment } from '@/types/family';
import { nodeCrypto } from './crypto';
import { PARENT_PIN } from './launch';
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
  names?: string[];
  titleOf?: (index: number) => string;
}

const NAMES = ['Ava', 'Ben', 'Zoë', 'Dev', '李明', 'Finn', 'Gia', 'Hugo'];
const CHORES = [
  '🦷 Brush teeth',
  '🛏️ Make bed',
  '👕 Get dressed',
  '🎒 Pack bag',
  '📖 Read',
  '🧸 Tidy up',
];

export const pinOfChild = (index: number): string => String(1111 + index);

const momentAt = (today: DateKey, second: number): Moment => ({
  today,
  instant: new Date(Date.parse(today) + Math.floor(second) * 1000).toISOString(),
});

/**
 * Lives through a family's history with the real rules and saves it in the real format. Every
 * other child never misses a day, which makes the longest streaks to walk.
 */
export async function generateFamily(shape: FamilyShape) {
  let state = shape.seed ?? 1;
  const random = () => (state = (state * 48271) % 2147483647) / 2147483647;
  const start = momentAt(shiftDate(shape.today, -shape.days), 6 * 3600);
  const firstReviewed = shiftDate(start.today, shape.unreviewed ?? 0);
  const pinSalt = nodeCrypto.uuid();
  const parentPinHash = await hashPin(nodeCrypto, pinSalt, PARENT_PIN);
  let family = newFamily({ parentPinHash, pinSalt, verseEnabled: true }, start);

  function addTask(childId: string, index: number, now: Moment) {
    const [icon = '', ...words] = (CHORES[index % CHORES.length] ?? '').split(' ');
    if (index >= CHORES.length) words.push('again');
    const title = shape.titleOf?.(index) ?? words.join(' ');
    const slot = index < shape.tasks / 2 ? 'morning' : 'evening';
    const ref = { childId, taskId: nodeCrypto.uuid() };
    family = saveTask(family, ref, { title, icon, slot, weekdays: ALL_WEEKDAYS, order: [] }, now);
  }

  function liveDay(childId: string, isPerfect: boolean, date: DateKey) {
    const evening = momentAt(date, 20 * 3600);
    const luck = isPerfect ? 1 : random();
    if (luck < 0.04) return;
    const day = currentDay(family, childId, date);
    const ticks = day.scheduledTaskIds
      .slice(luck < 0.08 ? 1 : 0)
      .map((taskId) => ({ taskId, tickedAt: momentAt(date, 25_000 + random() * 45_000).instant }));
    family = markCelebrated(settleDay(family, { ...day, ticks }, evening), childId, date);
    if (luck >= 0.08 && date >= firstReviewed) {
      family =
        luck < 0.1
          ? rejectDay(family, { childId, date }, { note: 'The bed was not made' }, evening)
          : verifyDay(family, { childId, date }, evening);
    }
    if (random() < 0.1) {
      const draft = { direction: 'add', amount: '3', reason: 'Helped with the shopping' } as const;
      family = adjustCoins(family, childId, draft, evening);
    }
    const index = Math.floor(random() * shape.tasks);
    const replaced = random() < 0.01 && liveTasks(family, childId)[index];
    if (replaced) {
      addTask(childId, index, evening);
      family = deleteTask(family, { childId, taskId: replaced.id }, evening);
    }
  }

  for (let index = 0; index < shape.children; index++) {
    const id = nodeCrypto.uuid();
    const name = (shape.names ?? NAMES)[index] ?? `Child ${index + 1}`;
    const theme = CHILD_COLOURS[(index * 3 + 4) % CHILD_COLOURS.length] ?? 'teal';
    const pinHash = await hashPin(nodeCrypto, pinSalt, pinOfChild(index));
    family = addChild(family, { id, name, theme, pinHash, coinsPerDay: 5 }, start);
    for (let task = 0; task < shape.tasks; task++) addTask(id, task, start);
  }

  const device = new MemoryDevice();
  device.salt = pinSalt;
  const writer = createWriter(device);
  let saved: Family | null = null;
  for (let date = start.today; date <= shape.today; date = shiftDate(date, 1)) {
    if (date === shape.today || dayOfMonth(date) === 1) {
      await writer.commit(saved, family);
      await writer.tidy();
      saved = family;
    }
    if (date < shape.today) family.children.forEach(({ id }, n) => liveDay(id, n % 2 === 0, date));
  }
  return { device, family };
}
