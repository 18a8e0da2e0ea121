import { coinsText } from '@/components/labels';
import { useToday } from '@/hooks/useAppStore';
import { usePreview } from '@/hooks/usePreview';
import { coinsFromFinishing } from '@/rules/coins/earnings';
import type { Change, Preview } from '@/rules/family/changes';
import { effectOfEdit, type EditEffect } from '@/rules/tasks/editEffects';
import type { DateKey } from '@/types/family';

function describe(effect: EditEffect, { after }: Preview, today: DateKey): string {
  switch (effect) {
    case 'startsTomorrow':
      return 'Today is already finished, so this starts tomorrow.';
    case 'endsRestDay':
      return 'Today was a rest day. This is due today only if the checklist is opened from now on.';
    case 'finishesToday': {
      const { coins, areWaiting } = coinsFromFinishing(after, today);
      const pays = `pays ${coinsText(coins)}${areWaiting ? ' once verified' : ''}`;
      return `Every other task is ticked, so this finishes today and ${pays}.`;
    }
  }
}

/** What a change to tasks would do to today, if anything worth saying. */
export function useEditEffect(childId: string, change: Change | null) {
  const today = useToday();
  const [preview] = usePreview([childId], change);
  const effect = preview && effectOfEdit(preview, today);
  return effect ? { kind: effect, text: describe(effect, preview, today) } : null;
}
