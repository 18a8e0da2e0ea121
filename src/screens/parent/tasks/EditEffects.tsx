import { Notice } from '@/components/Notice';
import { coinsText } from '@/components/Totals';
import type { EditEffect } from '@/rules/tasks';

function describe(effect: EditEffect): string {
  switch (effect.kind) {
    case 'endsRestDay':
      return 'Today is a rest day. This gives it tasks: once the checklist has been opened today, they must be done to keep the streak.';
    case 'finishesToday':
      return `Every other task is ticked, so this finishes today and pays ${coinsText(effect.coins)}${effect.paid ? '' : ' once verified'}.`;
    case 'clockBehind':
      return "This device's date is earlier than the last change to these tasks. This change applies from the device's date onward, so correct the date first if it is wrong.";
  }
}

export function EditEffects({ effects }: { effects: EditEffect[] }) {
  return effects.map((effect) => <Notice key={effect.kind} text={describe(effect)} />);
}
