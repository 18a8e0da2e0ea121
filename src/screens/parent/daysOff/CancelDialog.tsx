import { capitalised, DATE, rangeText } from '@/components/labels';
import { Txt } from '@/components/Txt';
import { useToday } from '@/hooks/useAppStore';
import { ChangeDialog } from '@/screens/parent/components/ChangeDialog';
import type { DateRange } from '@/types/family';

export interface Cancellation {
  childIds: string[];
  range: DateRange;
}

export function CancelDialog({ childIds, range, onClose }: Cancellation & { onClose: () => void }) {
  const dates = capitalised(rangeText(range, useToday(), DATE.short));
  return (
    <ChangeDialog
      title="Cancel these days off?"
      confirmLabel="Cancel days off"
      closeLabel="Keep them"
      look="destructive"
      childIds={childIds}
      change={{ kind: 'cancelDaysOff', range }}
      onClose={onClose}
    >
      <Txt>{`${dates} will be judged as usual.`}</Txt>
    </ChangeDialog>
  );
}
