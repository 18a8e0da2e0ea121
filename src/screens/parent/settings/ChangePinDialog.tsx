import { Dialog } from '@/components/Dialog';
import { TextField } from '@/components/Field';
import { ParentPinField } from '@/components/ParentPinField';
import { useActions } from '@/hooks/useAppStore';
import { useForm } from '@/hooks/useForm';

interface ChangePinDialogProps {
  onChanged: () => void;
  onClose: () => void;
}

export function ChangePinDialog({ onChanged, onClose }: ChangePinDialogProps) {
  const { changeParentPin } = useActions();
  const form = useForm({ currentPin: '', pin: '', repeatedPin: '' });
  return (
    <Dialog
      title="Change parent PIN"
      onClose={onClose}
      problem={form.problem}
      confirm={{
        label: 'Save',
        onPress: () => form.submit(() => changeParentPin(form.draft), onChanged),
      }}
    >
      <ParentPinField label="Current PIN" {...form.field('currentPin')} />
      <TextField label="New PIN" input="pin" {...form.field('pin')} />
      <TextField label="Repeat new PIN" input="pin" {...form.field('repeatedPin')} />
    </Dialog>
  );
}
