import { useMemo } from 'react';
import { Dialog } from '@/components/Dialog';
import { TextField } from '@/components/Field';
import { DATE } from '@/components/labels';
import { Txt } from '@/components/Txt';
import { useActions, useAppState, useFamily } from '@/hooks/useAppStore';
import { useForm } from '@/hooks/useForm';
import { formatDate } from '@/rules/dates';
import { childOf } from '@/rules/lookup';
import { previewRejection, type WaitingDay } from '@/rules/review';

interface RejectDialogProps {
  day: WaitingDay;
  onClose: () => void;
}

export function RejectDialog({ day, onClose }: RejectDialogProps) {
  const { rejectDay } = useActions();
  const family = useFamily();
  const now = useAppState((state) => state.now);
  const form = useForm({ note: '' });
  const { before, after } = useMemo(() => previewRejection(family, day, now), [family, day, now]);
  const isFuture = day.suspicion === 'future';
  return (
    <Dialog
      title={`Reject ${childOf(family, day.childId).name}'s ${formatDate(day.date, DATE.short)}?`}
      onClose={onClose}
      problem={form.problem}
      confirm={{
        label: 'Reject day',
        look: 'destructive',
        onPress: () => form.submit(() => rejectDay(day, form.draft), onClose),
      }}
    >
      <Txt kind="largeBold">
        {`Streak ${before.streak} → ${after.streak}, coins ${before.coins} → ${after.coins}`}
      </Txt>
      <Txt>
        {isFuture
          ? 'This date has not come yet. It is cleared, so that it can be done when it comes.'
          : 'This is final: the day cannot be done again.'}
      </Txt>
      {!isFuture && <TextField label="Note (optional)" input="note" {...form.field('note')} />}
    </Dialog>
  );
}
