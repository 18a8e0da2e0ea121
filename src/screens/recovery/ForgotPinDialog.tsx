import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Dialog } from '@/components/Dialog';
import { Txt } from '@/components/Txt';
import { useActions } from '@/hooks/useAppStore';
import { EraseWaitNotice } from './EraseWaitNotice';
import { useEraseWait } from './useEraseWait';

/** Starts the wait, or says how it stands. `WaitIsOver` takes it from there. */
export function ForgotPinDialog({ onClose }: { onClose: () => void }) {
  const { requestErase } = useActions();
  const wait = useEraseWait();
  if (wait) {
    return (
      <Dialog title="The wait has started" closeLabel="OK" onClose={onClose}>
        <EraseWaitNotice wait={wait} />
      </Dialog>
    );
  }
  return (
    <ConfirmDialog
      title="Forgot the parent PIN?"
      confirmLabel="Start the wait"
      look="destructive"
      onConfirm={requestErase}
      onDone={() => {}}
      onClose={onClose}
    >
      <Txt kind="bold">You will save a backup first, which brings everything back.</Txt>
      <Txt>
        The PIN cannot be recovered. The only way in is to erase the app, and all data will be lost.
      </Txt>
      <Txt>
        So that a child cannot do this unnoticed, there is a three-day wait, shown on the first
        screen. Afterwards, come back here to save the backup, erase, and restore it with new PINs.
      </Txt>
    </ConfirmDialog>
  );
}
