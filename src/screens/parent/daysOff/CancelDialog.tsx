import { capitalised, DATE, rangeText, TODAY_WAITS } from '@/components/labels';
import { Notice } from '@/components/Notice';
import { Txt } from '@/components/Txt';
import { useToday } from '@/hooks/useAppStore';
import { usePreview } from '@/hooks/usePreview';
import { isWithin } from '@/rules/calendar/dates';
import { clipRanges, FOREVER } from '@/rules/calendar/ranges';
import { awaitsVisit, dayOf } from '@/rules/days/day';
import { ChangeDialog } from '@/screens/parent/components/ChangeDialog';
import type { BreakShape, DateRange } from '@/types/family';

export interface Cancellation {
  childIds: string[];
  range: DateRange;
  /** The one break that loses these dates. Without it, all do. */
  only?: BreakShape;
  /** A repeat's present or next turn. */
  firstTurn?: DateRange;
}

interface CancelDialogProps extends Cancellation {
  onDone: () => void;
  onClose: () => void;
}

export function CancelDialog({ range, only, firstTurn, ...dialog }: CancelDialogProps) {
  const today = useToday();
  const dates = capitalised(rangeText(range, today, DATE.short));
  const change = { kind: 'cancelBreaks', range, only } as const;
  const { previews } = usePreview(dialog.childIds, isWithin(today, range) ? change : null);
  const isStoppedUnderWay = range.to === FOREVER && firstTurn && isWithin(today, firstTurn);
  const [cutShort] = isStoppedUnderWay ? clipRanges([firstTurn], range) : [];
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
    <ChangeDialog {...dialog} {...words} look="destructive" change={change}>
      <Txt>{text}</Txt>
      {cutShort && (
        <Notice
          text={`This cuts the present one short: ${rangeText(cutShort, today, DATE.short)} will not be off.`}
        />
      )}
      {previews.length > 0 &&
        previews.every(({ after }) => awaitsVisit(dayOf(after, today, today))) && (
          <Txt>{TODAY_WAITS}</Txt>
        )}
    </ChangeDialog>
  );
}
