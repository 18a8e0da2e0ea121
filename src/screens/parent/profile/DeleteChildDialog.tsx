import { Dialog } from '@/components/Dialog';
import { TextField } from '@/components/Field';
import { Txt } from '@/components/Txt';
import { useActions } from '@/hooks/useAppStore';
import { useForm } from '@/hooks/useForm';
import type { Child } from '@/types/family';

interface DeleteChildDialogProps {
  child: Child;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteChildDialog({ child, onDeleted, onClose }: DeleteChildDialogProps) {
  const { deleteChild } = useActions();
  const form = useForm({ name: '' });
  return (
    <Dialog
      title={`Delete ${child.name}?`}
      onClose={onClose}
      problem={form.problem}
      confirm={{
        label: 'Delete',
        look: 'destructive',
        onPress: () => form.submit(() => deleteChild(child.id, form.draft.name), onDeleted),
      }}
    >
      <Txt>Their tasks, history, coins and streak are removed. This cannot be undone.</Txt>
      <TextField label="Type the child's name" input="name" {...form.field('name')} />
    </Dialog>
  );
}
