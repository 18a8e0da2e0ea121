import { ConfirmDialog } from '@/components/ConfirmDialog';
import { TextField } from '@/components/Field';
import { ParentPinField } from '@/components/ParentPinField';
import { useActions } from '@/hooks/useAppStore';

interface ChangePinDialogProps {
  onDone: () => void;
  onClose: () => void;
}

export function ChangePinDialog(props: ChangePinDialogProps) {
  const { changeParentPin } = useActions();
  return (
    <ConfirmDialog
      {...props}
      title="Change parent PIN"
      confirmLabel="Save"
      fields={{ currentPin: '', pin: '', repeatedPin: '' }}
      onConfirm={changeParentPin}
    >
      {({ field }) => (
        <>
          <ParentPinField label="Current PIN" field={field('currentPin')} />
          <TextField label="New PIN" input="pin" field={field('pin')} />
          <TextField label="Repeat new PIN" input="pin" field={field('repeatedPin')} />
        </>
      )}
    </ConfirmDialog>
  );
}
