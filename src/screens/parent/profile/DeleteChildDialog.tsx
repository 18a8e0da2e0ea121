import { ConfirmDialog } from '@/components/ConfirmDialog';
import { TextField } from '@/components/Field';
import { Txt } from '@/components/Txt';
import { useActions } from '@/hooks/useAppStore';
import { isolate } from '@/rules/input/text';
import type { Child } from '@/types/family';

interface DeleteChildDialogProps {
  child: Pick<Child, 'id' | 'name'>;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteChildDialog({ child, onDeleted, onClose }: DeleteChildDialogProps) {
  const { deleteChild } = useActions();
  return (
    <ConfirmDialog
      title={`Delete ${isolate(child.name)}?`}
      confirmLabel="Delete"
      look="destructive"
      fields={{ name: '' }}
      onConfirm={({ name }) => deleteChild(child.id, name)}
      onDone={onDeleted}
      onClose={onClose}
    >
      {({ field }) => (
        <>
          <Txt>Their tasks, history, coins and streak are removed. This cannot be undone.</Txt>
          <TextField label="Type the child's name" input="name" field={field('name')} />
        </>
      )}
    </ConfirmDialog>
  );
}
