import type { ButtonProps } from '@/components/Button';
import type { Day } from '@/rules/days/day';
import type { DecisionType } from '@/rules/days/dayEvents';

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
  undo?: { done: string; type: DecisionType };
}

function explainUndo({ record }: Day): string {
  if (record?.state === 'counted') return 'The day is missed again, and its coins are taken back.';
  return 'The day is completed again, and waits in Review.';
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
    explain: () => 'For a day that was done but not ticked. It joins the streak and is paid now.',
    undo: { done: 'counted', type: 'undo' },
  },
  sendBack: {
    label: 'Send back',
    look: 'secondary',
    confirmLabel: 'Send them back',
    title: (whose) => `Send back ${whose}?`,
    explain: () => 'The streak and the coins return when these are done again today.',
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
    explain: () =>
      'It neither counts nor breaks the streak. If the list is finished, it still pays.',
    undo: { done: 'given off', type: 'cancelDayOff' },
  },
  cancelDayOff: {
    label: 'Cancel day off',
    look: 'secondary',
    confirmLabel: 'Cancel the day off',
    title: (whose) => `Make ${whose} a usual day?`,
    explain: () => 'It is judged like any other day again.',
  },
  undo: {
    label: 'Undo',
    look: 'secondary',
    confirmLabel: 'Undo it',
    title: (whose) => `Undo the decision on ${whose}?`,
    explain: explainUndo,
  },
};
