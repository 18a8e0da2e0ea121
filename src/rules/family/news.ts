import type { Child, DateRange, News } from '@/types/family';

// The list sits in the root, so it must not grow while a child stays away.
const MOST_NEWS = 30;

const subjectOf = ({ kind }: News) =>
  kind === 'coins' ? null : kind === 'daysOff' || kind === 'daysOffCancelled' ? 'break' : 'day';

/** Unread news of the same dates is replaced, so a child never reads a rejection that was undone. */
export function tell(
  child: Child,
  kind: News['kind'],
  { from, to }: DateRange,
  { coins = 0, note = null }: Partial<Pick<News, 'coins' | 'note'>> = {},
): Child {
  const item = { kind, from, to, coins, note };
  const subject = subjectOf(item);
  const isReplaced = (old: News) =>
    subject !== null && subjectOf(old) === subject && old.from >= from && old.to <= to;
  const replaced = child.news.filter(isReplaced);
  const kept = child.news.filter((old) => !isReplaced(old));
  const net = replaced.reduce((sum, old) => sum + old.coins, coins);
  return { ...child, news: [...kept, { ...item, coins: net }].slice(-MOST_NEWS) };
}

export const markNewsRead = (child: Child): Child =>
  child.news.length === 0 ? child : { ...child, news: [] };
