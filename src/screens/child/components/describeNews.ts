import { capitalised, coinsText, dayText, rangeText } from '@/components/labels';
import type { DateKey, News } from '@/types/family';
import type { MessageProps } from './Message';

function coinsLine(coins: number): string | undefined {
  if (coins === 0) return undefined;
  return coins > 0 ? `You got ${coinsText(coins)}!` : `${coinsText(-coins)} went back.`;
}

function wordsFor(news: News, today: DateKey): [emoji: string, text: string] {
  const day = dayText(news.from, today);
  const days = rangeText(news, today);
  switch (news.kind) {
    case 'rejected':
      return ['💬', `Your parent did not count ${day}. You can do it next time!`];
    case 'cleared':
      return ['📅', `${capitalised(day)} was done too early, so it starts again.`];
    case 'sentBack':
      return ['🔁', `Your parent asked for another go at ${day}.`];
    case 'counted':
      return ['🎉', `Your parent counted ${day}!`];
    case 'rejectionUndone':
      return ['🎉', `Good news: ${day} counts!`];
    case 'verificationUndone':
      return ['👀', `Your parent will look at ${day} again. It still counts.`];
    case 'countUndone':
      return ['💬', `Your parent looked again, and ${day} does not count.`];
    case 'daysOff':
      return ['🌴', `You have ${days} off. That can't break your streak.`];
    case 'daysOffCancelled':
      return ['📅', `Plans have changed: no time off for ${days}.`];
    case 'coins':
      return news.coins > 0
        ? ['💰', `You got ${coinsText(news.coins)}!`]
        : ['💰', `Your parent took off ${coinsText(-news.coins)}.`];
  }
}

export function describeNews(news: News, today: DateKey): MessageProps {
  const [emoji, text] = wordsFor(news, today);
  const detail = news.kind === 'coins' ? undefined : coinsLine(news.coins);
  return { emoji, text, detail, note: news.note };
}
