import { Dialog } from '@/components/Dialog';
import { EraseDialog } from '@/components/EraseDialog';
import { Txt } from '@/components/Txt';
import { useActions, useAppState, useFamily } from '@/hooks/useAppStore';
import { useSubmit } from '@/hooks/useSubmit';
import { eraseWaitOf } from '@/rules/household';
import { eraseWaitText } from './eraseWaitText';

export function ForgotPinDialog({ onClose }: { onClose: () => void }) {
  const { requestErase, eraseAfterWait } = useActions();
  const { submit, failure } = useSubmit();
  const now = useAppState((state) => state.now);
  const wait = eraseWaitOf(useFamily().household, now);

  if (wait?.isOver) return <EraseDialog onErase={eraseAfterWait} onClose={onClose} />;
  if (wait) {
    return (
      <Dialog title="The wait has started" closeLabel="OK" onClose={onClose}>
        <Txt>{eraseWaitText(wait)}</Txt>
      </Dialog>
    );
  }
  return (
    <Dialog
      title="Forgot the parent PIN?"
      onClose={onClose}
      problem={failure?.message}
      confirm={{
        label: 'Start the wait',
        look: 'destructive',
        onPress: () => submit(requestErase),
      }}
    >
      <Txt>
        The PIN cannot be recovered. The only way in is to erase the app, and all data will be lost.
      </Txt>
      <Txt>
        So that a child cannot do this, there is a three-day wait, shown on Home. The app works as
        usual meanwhile. Afterwards, come back here to erase.
      </Txt>
    </Dialog>
  );
}
