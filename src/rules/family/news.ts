import isEqual from 'fast-deep-equal';
import type { Child, DateKey, News } from '@/types/family';

// The list sits in the root, so it must not grow while a child stays away.
const MOST_NEWS = 30;

const newsOfDay = ({ news }: Child, date: DateKey) =>
  news.find((item) => item.kind === 'day' && item.date === date);

export function dismissNews(child: Child, item: News | undefined): Child {
  const index = child.news.findLastIndex((other) => isEqual(other, item));
  return index < 0 ? child : { ...child, news: child.news.filter((_, place) => place !== index) };
}

export const forgetNewsOf = (child: Child, date: DateKey): Child =>
  dismissNews(child, newsOfDay(child, date));

/** A day has one message. A decision that is taken back before the child has read it leaves none. */
export function tell(child: Child, item: News): Child {
  const unread = item.kind === 'day' ? newsOfDay(child, item.date) : undefined;
  const rest = dismissNews(child, unread);
  const coins = item.coins + (unread?.coins ?? 0);
  if (unread && coins === 0 && item.note === null) return rest;
  return { ...rest, news: [...rest.news, { ...item, coins }].slice(-MOST_NEWS) };
}

/** Today's comes first, since it may ask for something. The rest come in the order they happened. */
export const nextNews = (child: Child, today: DateKey): News | undefined =>
  newsOfDay(child, today) ?? child.news[0];
