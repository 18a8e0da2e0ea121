import { Card } from '@/components/Card';
import { Message } from './Message';

/** Stays until the day is finished again. */
export function SentBackCard({ note }: { note: string | null }) {
  return (
    <Card>
      <Message emoji="🔁" text="Nearly there! Have another go." note={note} />
    </Card>
  );
}
