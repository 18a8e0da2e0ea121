import { Notice } from '@/components/Notice';
import { useTimeText } from '@/hooks/useTimeText';
import type { EraseWait } from '@/rules/access/eraseWait';

/** `path` is what to tap from the screen that shows this. */
export function EraseWaitNotice({
  wait,
  path = '"Forgot PIN?"',
}: {
  wait: EraseWait;
  path?: string;
}) {
  const { momentText } = useTimeText();
  const when = wait.isOver
    ? `until ${momentText(wait.lapsesAt)}`
    : `from ${momentText(wait.endsAt)}`;
  const onward = wait.isOver ? `\nThe wait is over. To go on, tap ${path}.` : '';
  return (
    <Notice
      text={`Someone tapped "Forgot PIN?". All data can be erased ${when}. Enter the parent PIN to cancel.${onward}`}
    />
  );
}
