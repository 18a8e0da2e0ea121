import { Dialog } from '@/components/Dialog';
import { Notice } from '@/components/Notice';
import { Txt } from '@/components/Txt';
import { useActions } from '@/hooks/useAppStore';
import { useSubmit } from '@/hooks/useSubmit';
import type { WaitingDay } from '@/rules/review';
import { counted } from '@/rules/text';

interface VerifyAllDialogProps {
  waiting: WaitingDay[];
  onClose: () => void;
}

export function VerifyAllDialog({ waiting, onClose }: VerifyAllDialogProps) {
  const { verifyAll } = useActions();
  const { submit, isBusy, failure } = useSubmit();
  const marked = waiting.filter((day) => day.suspicion).length;
  return (
    <Dialog
      title={`Verify ${counted(waiting.length, 'day')}?`}
      onClose={onClose}
      closeLabel={isBusy ? 'Hide' : 'Cancel'}
      problem={failure?.message}
      confirm={{
        label: isBusy ? 'Verifying…' : 'Verify',
        look: 'confirming',
        onPress: () => submit(verifyAll, onClose),
      }}
    >
      <Txt>Any coins not yet paid are paid. A verified day cannot be rejected later.</Txt>
      {marked > 0 && (
        <Notice text={`This includes ${counted(marked, 'day')} with a suspicious date.`} />
      )}
    </Dialog>
  );
}
