import { coinsText, dayText, titlesText } from '@/components/labels';
import { useToday } from '@/hooks/useAppStore';
import { usePreview } from '@/hooks/usePreview';
import { shiftDate } from '@/rules/calendar/dates';
import { coinsFromFinishing } from '@/rules/coins/earnings';
import type { Change, Preview } from '@/rules/family/changes';
import { effectOfEdit } from '@/rules/tasks/editEffects';
import type { DateKey } from '@/types/family';

/** What a change to the tasks that are due does to today, if that is worth saying. */
export function describeEdit(preview: Preview, today: DateKey) {
  const { startsOn, finishesToday, unticked, endsRestDay } = effectOfEdit(preview, today);
  const { coins, areWaiting } = coinsFromFinishing(preview.after, today);
  const text = [
    startsOn &&
      `Today is already finished, so this starts ${startsOn === shiftDate(today, 1) ? '' : 'on '}${dayText(startsOn, today)}.`,
    endsRestDay &&
      'Today was a rest day. This is due today only if the checklist is opened from now on.',
    unticked.length > 0 && `This takes away today's tick on ${titlesText(unticked)}.`,
    finishesToday &&
      `Every other task is ticked, so this finishes today and pays ${coinsText(coins)}${areWaiting ? ' once verified' : ''}.`,
  ]
    .filter(Boolean)
    .join(' ');
  return text ? { text, changesToday: finishesToday || unticked.length > 0 } : null;
}

export function useEditEffect(childId: string, change: Change | null) {
  const today = useToday();
  const [preview] = usePreview([childId], change).previews;
  return preview ? describeEdit(preview, today) : null;
}
