import { useState } from 'react';
import { Notice } from '@/components/Notice';
import { Txt } from '@/components/Txt';
import { useToday } from '@/hooks/useAppStore';
import { dayOf } from '@/rules/days/day';
import { suspicionOf, verifiableDates, waitingCount } from '@/rules/days/review';
import { plural } from '@/rules/input/text';
import { ChangeDialog } from '@/screens/parent/components/ChangeDialog';
import type { Child, DateKey } from '@/types/family';

function tally(profiles: Child[], today: DateKey) {
  const suspicions = profiles.flatMap((child) =>
    verifiableDates(child, today).map((date) => suspicionOf(dayOf(child, date, today), today)),
  );
  const taken = suspicions.length;
  return { taken, marked: suspicions.filter(Boolean).length, left: waitingCount(profiles) - taken };
}

export function VerifyAllDialog({ profiles, onClose }: { profiles: Child[]; onClose: () => void }) {
  const today = useToday();
  const [{ taken, marked, left }] = useState(() => tally(profiles, today));
  return (
    <ChangeDialog
      title={`Verify ${plural(taken, 'day')}?`}
      confirmLabel="Verify"
      look="confirming"
      childIds={profiles.map(({ id }) => id)}
      change={{ kind: 'verifyAll' }}
      onClose={onClose}
    >
      <Txt>
        Any coins not yet paid are paid. Each day can be undone from the child&apos;s history.
      </Txt>
      {marked > 0 && (
        <Notice text={`This includes ${plural(marked, 'day')} with a suspicious date.`} />
      )}
      {left > 0 && <Notice text={`This leaves ${plural(left, 'day')} dated after today.`} />}
    </ChangeDialog>
  );
}
