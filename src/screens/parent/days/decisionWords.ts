import type { ButtonProps } from '@/components/Button';
import { TODAY_WAITS } from '@/components/labels';
import { WHOLE_DAYS } from '@/rules/breaks/cover';
import type { Day } from '@/rules/days/day';
import { allows, type Decision, type DecisionType } from '@/rules/days/dayEvents';
import { isDone } from '@/rules/streak/verdict';

interface DecisionWords {
  /** On the button that asks. */
  label: string;
  look: ButtonProps['look'];
  /** On the button that does it. */
  confirmLabel: string;
  /** `whose` is such as "Ava's Mon 1 Mar". */
  title: (whose: string) => string;
  explain: (day: Day) => string;
  /** What the undo bar says, and the decision that takes this one back. */
  undo?: { done: string } & Pick<Decision, 'type' | 'only'>;
}

function explainUndo({ record, isOff }: Day): string {
  if (record?.state !== 'counted') return 'The day is completed again, and waits in Review.';
  const was = isOff ? 'a day off' : record.wasUnseen ? 'passed over' : 'missed';
  return `The day is ${was} again, and its coins are taken back.`;
}

function explainDayOff({ verdict }: Day): string {
  if (verdict === 'rejected') {
    return 'It no longer breaks the streak. It stays rejected, and pays nothing.';
  }
  const pays =
    verdict === 'pending' ? 'If the list is finished, it still pays.' : 'It pays nothing.';
  return `It neither counts nor breaks the streak. ${pays}`;
}

function explainCancelling(day: Day): string {
  if (isDone(day.verdict)) return 'It was done, so it still counts.';
  return allows(day, 'ask') ? TODAY_WAITS : 'It is judged like any other day again.';
}

export const DECISION_WORDS: Record<DecisionType, DecisionWords> = {
  verify: {
    label: 'Verify',
    look: 'confirming',
    confirmLabel: 'Verify day',
    title: (whose) => `Verify ${whose}?`,
    explain: () => 'The day is confirmed, and any coins not yet paid are paid.',
    undo: { done: 'verified', type: 'undo' },
  },
  count: {
    label: 'Count it',
    look: 'confirming',
    confirmLabel: 'Count the day',
    title: (whose) => `Count ${whose}?`,
    explain: ({ record }) =>
      `For a day that was done but not ticked. It counts as done${record?.settled ? '. Its coins were settled when lost history was replaced' : ' and is paid now'}.`,
    undo: { done: 'counted', type: 'undo' },
  },
  sendBack: {
    label: 'Send back',
    look: 'secondary',
    confirmLabel: 'Send them back',
    title: (whose) => `Send back ${whose}?`,
    explain: () =>
      'The day and its coins return when these are done again today. If the checklist is not opened again, the day is passed over.',
  },
  reject: {
    label: 'Reject',
    look: 'warning',
    confirmLabel: 'Reject day',
    title: (whose) => `Reject ${whose}?`,
    explain: ({ when }) =>
      when === 'future'
        ? 'This date has not come yet. It is cleared, so that it can be done when it comes.'
        : 'The day cannot be done again, but you can undo this.',
    undo: { done: 'rejected', type: 'undo' },
  },
  dayOff: {
    label: 'Day off',
    look: 'secondary',
    confirmLabel: 'Give the day off',
    title: (whose) => `Make ${whose} a day off?`,
    explain: explainDayOff,
    undo: { done: 'given off', type: 'cancelDayOff', only: WHOLE_DAYS },
  },
  cancelDayOff: {
    label: 'Cancel day off',
    look: 'secondary',
    confirmLabel: 'Cancel the day off',
    title: (whose) => `Cancel the day off on ${whose}?`,
    explain: explainCancelling,
  },
  undo: {
    label: 'Undo',
    look: 'secondary',
    confirmLabel: 'Undo it',
    title: (whose) => `Undo the decision on ${whose}?`,
    explain: explainUndo,
  },
};
