import { DATE } from '@/components/labels';
import { formatDate } from '@/rules/dates';
import type { EraseWait } from '@/rules/household';

export function eraseWaitText({ isOver, endsAt, lapsesAt }: EraseWait): string {
  const when = isOver
    ? `until ${formatDate(lapsesAt, DATE.withTime)}`
    : `from ${formatDate(endsAt, DATE.withTime)}`;
  return `Someone tapped "Forgot PIN?". All data can be erased ${when}. Enter the parent PIN to cancel.`;
}
