import { monthsOf } from '@/rules/days/history';
import { SetClock } from '@tools/fakes/clock';
import { Player } from '@tools/replay/player';

export const ZONE = 'America/New_York';
export const DAILY = [0, 1, 2, 3, 4, 5, 6];
export const SCHOOL_DAYS = [1, 2, 3, 4, 5];

/** A day of March 2027, whose 1st is a Monday. */
export const march = (day) => `2027-03-${String(day).padStart(2, '0')}`;

export const addAva = (titles = ['Teeth', 'Bed'], weekdays = DAILY) => [
  { at: `${march(1)}T06:00`, do: 'addChild' },
  ...titles.map((task) => ({ do: 'saveTask', task, weekdays })),
];

export const finishOn = (...days) =>
  days.map((day) => ({ at: `${march(day)}T19:00`, do: 'finish' }));

export async function playerAfter(steps) {
  const clock = new SetClock(ZONE);
  clock.set(`${march(1)}T05:00`);
  const player = await Player.start(clock);
  for (const step of steps) await player.play(step);
  return player;
}

/** A family with its months unpacked, so that two can be compared. */
export function unpacked(family) {
  if (!family) return family;
  const children = family.children.map((child) => ({
    ...child,
    history: monthsOf(child.history).map(([key, { states, lastSerial, days, entries }]) => ({
      key,
      states,
      lastSerial,
      days: days(),
      entries: entries(),
    })),
  }));
  return { ...family, children };
}
