import { useState } from 'react';
import { useActions, useFromChild } from '@/hooks/useAppStore';
import { nextNews } from '@/rules/family/news';
import type { Outcome } from '@/rules/input/refusal';
import { describeNews } from './describeNews';
import { Message } from './Message';

interface NewsCardProps {
  childId: string;
  /** Midnight passed while the list was open. */
  isNewDay: boolean;
  /** Tasks are left to do. */
  givesWay: boolean;
  onOutcome: (outcome: Outcome) => void;
}

/** One message at a time, each until the child dismisses it. */
export function NewsCard({ childId, isNewDay, givesWay, onOutcome }: NewsCardProps) {
  const actions = useActions();
  const [greets, setGreets] = useState(isNewDay);
  const next = useFromChild(childId, (child, today) => {
    const news = nextNews(child, today);
    return news && { news, left: child.news.length, words: describeNews(child, news, today) };
  });

  if (greets) {
    return <Message emoji="🌅" text="A new day has begun!" onDismiss={() => setGreets(false)} />;
  }
  return (
    next && (
      <Message
        key={next.left}
        {...next.words}
        givesWay={givesWay}
        onDismiss={() => actions.dismissNews(next.news).then(onOutcome)}
      />
    )
  );
}
