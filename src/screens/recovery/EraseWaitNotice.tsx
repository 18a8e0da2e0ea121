import { Notice } from '@/components/Notice';
import { useTimeText } from '@/hooks/useTimeText';
import type { EraseWait } from '@/rules/access/eraseWait';

export function EraseWaitNotice({ wait }: { wait: EraseWait }) {
  const { momentText } = useTimeText();
  const when = wait.isOver
    ? `until ${momentText(wait.lapsesAt)}`
    : `from ${momentText(wait.endsAt)}`;
  return (
    <Notice
      text={`Someone tapped "Forgot PIN?". All data can be erased ${when}. Enter the parent PIN to cancel.`}
    />
  );
}
