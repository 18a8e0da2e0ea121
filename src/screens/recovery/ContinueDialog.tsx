import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ParentPinField } from '@/components/ParentPinField';
import { Txt } from '@/components/Txt';
import { useActions } from '@/hooks/useAppStore';

export function ContinueDialog({ onClose }: { onClose: () => void }) {
  const { continueWithoutLostPages } = useActions();
  return (
    <ConfirmDialog
      title="Continue without it?"
      confirmLabel="Continue"
      fields={{ currentPin: '' }}
      onConfirm={continueWithoutLostPages}
      onClose={onClose}
    >
      {({ field }) => (
        <>
          <Txt>
            Those days become days off, so they add nothing to a streak and do not end one. Coins
            are kept, and any that were waiting on those days are paid.
          </Txt>
          <ParentPinField label="Parent PIN" field={field('currentPin')} />
        </>
      )}
    </ConfirmDialog>
  );
}
