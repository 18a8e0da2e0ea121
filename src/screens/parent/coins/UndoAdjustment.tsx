import { useState } from 'react';
import { coinsText, DATE, dayText } from '@/components/labels';
import { Txt } from '@/components/Txt';
import { useFromChild, useToday } from '@/hooks/useAppStore';
import { isolate } from '@/rules/input/text';
import { ChangeDialog } from '@/screens/parent/components/ChangeDialog';
import { UndoBar } from '@/screens/parent/components/UndoBar';

/** `isOfToday` picks whether this place offers today's adjustment, or an older one. */
export function UndoAdjustment({ childId, isOfToday }: { childId: string; isOfToday: boolean }) {
  const last = useFromChild(childId, ({ lastAdjustment }) => lastAdjustment);
  const today = useToday();
  const [isAsking, setIsAsking] = useState(false);
  if (!last || (last.news.date === today) !== isOfToday) return null;
  const { kind, date, coins, note } = last.news;
  const did = kind === 'spent' ? 'Spent' : coins > 0 ? 'Added' : 'Deducted';
  const when = isOfToday ? '' : `, ${dayText(date, today, DATE.short)}`;
  const text = `${did} ${coinsText(Math.abs(coins))}${when}: ${isolate(note ?? '')}`;
  return (
    <>
      <UndoBar text={text} onUndo={() => setIsAsking(true)} />
      {isAsking && (
        <ChangeDialog
          title="Undo this adjustment?"
          confirmLabel="Undo it"
          childIds={[childId]}
          change={{ kind: 'undoAdjustment' }}
          onClose={() => setIsAsking(false)}
        >
          <Txt>{text}</Txt>
          <Txt>Your child is not told of this.</Txt>
        </ChangeDialog>
      )}
    </>
  );
}
