import { SetClock } from '../fakes/clock';
import type { Case, Look } from './cases';
import { Player } from './player';

const FIELDS = ['streak', 'best', 'coins', 'week'] as const;

export async function replayCase({ name, zone, steps }: Case) {
  const clock = new SetClock(zone);
  const firstTime = steps.find((step) => step.at)?.at;
  if (firstTime) clock.set(firstTime);
  const player = await Player.start(clock);

  const looks: Look[] = [];
  const differences: string[] = [];
  for (const [index, step] of steps.entries()) {
    await player.play(step);
    if (step.do !== 'look') continue;
    const look = player.look();
    looks.push(look);
    for (const field of FIELDS) {
      const expected = step.expect?.[field];
      if (expected === undefined || expected === look[field]) continue;
      differences.push(
        `${name}, step ${index + 1}: ${field} is ${look[field]}, expected ${expected}`,
      );
    }
  }
  return { looks, differences };
}
