import { useState } from 'react';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { DATE, dayText } from '@/components/labels';
import { Notice } from '@/components/Notice';
import { ParentPinField } from '@/components/ParentPinField';
import { Txt } from '@/components/Txt';
import { useActions, useToday } from '@/hooks/useAppStore';
import type { Form } from '@/hooks/useForm';
import type { CurrentPinDraft } from '@/rules/input/inputs';
import { needsPin, type Rescue } from '@/store/storage/rescue';
import { DaysSince } from './DaysSince';
import { nameLostPages } from './explainFault';
import { FamilySummary } from './FamilySummary';

/** What taking the spare copy would not bring back, a line for each cause. */
function lossesOf({ family, lacking, dropsChild, dropsUnread }: Rescue): string {
  return [
    lacking.length > 0 &&
      `The spare copy lacks some history. ${nameLostPages(lacking, family)} Those days become days off.`,
    dropsChild && 'A child who was added after this copy is not in it, and their history would go.',
    dropsUnread &&
      'What could not be opened may be newer, and would go. Try Retry or an update first.',
  ]
    .filter(Boolean)
    .join('\n');
}

export function SpareSummary({
  rescue,
  isWholeFamily,
}: {
  rescue: Rescue;
  isWholeFamily: boolean;
}) {
  const today = useToday();
  const { family, copiedOn } = rescue;
  const losses = lossesOf(rescue);
  return (
    <>
      <FamilySummary title="With the spare copy" profiles={family.children} asOf={today} />
      {losses !== '' && <Notice text={losses} />}
      {isWholeFamily && copiedOn < today && (
        <Txt>{`Any tasks, breaks or PINs changed after ${dayText(copiedOn, today, DATE.short)} must be set again.`}</Txt>
      )}
      {isWholeFamily && <DaysSince profiles={family.children} savedOn={copiedOn} />}
      {!isWholeFamily && copiedOn < today && (
        <Txt>
          Any days that are newer than the copy become days off. Coins are kept, and any that can no
          longer be verified are paid.
        </Txt>
      )}
    </>
  );
}

/** One tap where nothing goes. Otherwise it says what would, and asks for the PIN if that is needed. */
export function SpareButton({ rescue, onTake }: { rescue: Rescue; onTake: () => void }) {
  const { takeSpareCopy } = useActions();
  const [isAsking, setIsAsking] = useState(false);
  const losses = lossesOf(rescue);
  return (
    <>
      <Button label="Use the spare copy" onPress={losses ? () => setIsAsking(true) : onTake} />
      {isAsking && (
        <ConfirmDialog
          title="Use the spare copy?"
          confirmLabel="Use it"
          fields={needsPin(rescue) ? { currentPin: '' } : undefined}
          onConfirm={takeSpareCopy}
          onClose={() => setIsAsking(false)}
        >
          {({ field }: Form<CurrentPinDraft>) => (
            <>
              <Txt>{losses}</Txt>
              {needsPin(rescue) && (
                <Txt>If the PIN was changed lately, the copy may have the earlier one.</Txt>
              )}
              {needsPin(rescue) && (
                <ParentPinField label="Parent PIN" field={field('currentPin')} />
              )}
            </>
          )}
        </ConfirmDialog>
      )}
    </>
  );
}
