import { capitalised, coinsText, dayText } from '@/components/labels';
import { coinsStillToEarn } from '@/rules/coins/earnings';
import { dayOf, tasksOf, untickedOf } from '@/rules/days/day';
import { allows } from '@/rules/days/dayEvents';
import { isolate } from '@/rules/input/text';
import { isDone } from '@/rules/streak/verdict';
import type { Child, DateKey, News } from '@/types/family';
import type { Words } from './Message';

function describeDay(child: Child, { date, coins, note }: News, today: DateKey): Words {
  const day = dayOf(child, date, today);
  const { record } = day;
  const name = dayText(date, today);
  const say = (emoji: string, text: string) => ({ emoji, text, coins, note });
  if (record?.state === 'counted') return say('🎉', `Your parent counted ${name}!`);
  if (isDone(record?.state)) return say('🎉', `Good news: ${name} counts!`);
  if (record?.state === 'rejected') return say('💬', `Your parent did not count ${name}.`);
  if (record?.sentBack && allows(day, 'ask')) {
    const tasks = untickedOf(tasksOf(day));
    return {
      ...say('🔁', 'Have another go!'),
      tasks,
      coins: coinsStillToEarn(child, record),
    };
  }
  if (record?.sentBack || day.when === 'past') {
    // The note asked for another go, which can no longer be had.
    return { ...say('💬', `${capitalised(name)} was not finished after all.`), note: null };
  }
  return say('📅', `${capitalised(name)} was done too early, so it starts again.`);
}

/** Worded from how things stand now, which may not be how they stood when the parent acted. */
export function describeNews(child: Child, news: News, today: DateKey): Words {
  const { kind, coins, note } = news;
  if (kind === 'day') return describeDay(child, news, today);
  if (kind === 'spent') {
    return { emoji: '🛍️', text: `You spent ${coinsText(-coins)} on ${isolate(note ?? '')}` };
  }
  const text =
    coins > 0 ? `You got ${coinsText(coins)}!` : `Your parent took off ${coinsText(-coins)}.`;
  return { emoji: '💰', text, note };
}
