import { capitalised, DATE, rangeText } from '@/components/labels';
import { Txt } from '@/components/Txt';
import { useToday } from '@/hooks/useAppStore';
import { isWithin } from '@/rules/calendar/dates';
import { FOREVER } from '@/rules/calendar/ranges';
import { ChangeDialog } from '@/screens/parent/components/ChangeDialog';
import type { BreakShape, DateRange } from '@/types/family';

export interface Cancellation {
  childIds: string[];
  range: DateRange;
  /** The one break that loses these dates. Without it, all do. */
  only?: BreakShape;
}

interface CancelDialogProps extends Cancellation {
  onDone: () => void;
  onClose: () => void;
}

export function CancelDialog({ range, only, ...dialog }: CancelDialogProps) {
  const today = useToday();
  const dates = capitalised(rangeText(range, today, DATE.short));
  const { text, ...words } =
    range.to === FOREVER
      ? {
          title: 'Stop this repeat?',
          confirmLabel: 'Stop it',
          closeLabel: 'Keep it',
          text: 'It ends after today. Today and past days stay as they are.',
        }
      : {
          title: 'Cancel these days off?',
          confirmLabel: 'Cancel days off',
          closeLabel: 'Keep them',
          text: only
            ? `${dates}: this break no longer applies.`
            : `${dates} will be judged as usual. A past day that was only partly off stays as it was.`,
        };
  return (
    <ChangeDialog
      {...dialog}
      {...words}
      look="destructive"
      change={{ kind: 'cancelBreaks', range, only }}
    >
      <Txt>{text}</Txt>
      {isWithin(today, range) && (
        <Txt>
          If today had nothing left to do, it cannot be missed until the checklist is opened again.
        </Txt>
      )}
    </ChangeDialog>
  );
}
