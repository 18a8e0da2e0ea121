import { memo, useEffect, useState } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useActions, useToday } from '@/hooks/useAppStore';
import type { News } from '@/types/family';
import { describeNews } from './describeNews';
import { Message } from './Message';

/** What a parent has done since the last visit. It is shown for this visit and no other. */
export const NewsCard = memo(function NewsCard({ news }: { news: News[] }) {
  const { markNewsRead } = useActions();
  const today = useToday();
  // A today that was sent back has a card of its own.
  const [shown, setShown] = useState(() =>
    news.filter(({ kind, from }) => kind !== 'sentBack' || from !== today),
  );
  const hasUnread = news.length > 0;

  useEffect(() => {
    // If this cannot be saved, the child is told once more.
    if (hasUnread) void markNewsRead();
  }, [hasUnread, markNewsRead]);

  if (shown.length === 0) return null;
  return (
    <Card>
      {shown.map((item, index) => (
        <Message key={index} {...describeNews(item, today)} />
      ))}
      <Button label="OK" look="secondary" onPress={() => setShown([])} />
    </Card>
  );
});
