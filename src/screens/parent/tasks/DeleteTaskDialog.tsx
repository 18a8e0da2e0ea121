import { Dialog } from '@/components/Dialog';
import { Txt } from '@/components/Txt';
import { useActions, useAppState, useFamily } from '@/hooks/useAppStore';
import { useSubmit } from '@/hooks/useSubmit';
import { deleteTask, effectsOfEdit } from '@/rules/tasks';
import type { Task } from '@/types/family';
import { EditEffects } from './EditEffects';

interface DeleteTaskDialogProps {
  task: Task;
  onClose: () => void;
}

export function DeleteTaskDialog({ task, onClose }: DeleteTaskDialogProps) {
  const actions = useActions();
  const family = useFamily();
  const now = useAppState((state) => state.now);
  const { submit, failure } = useSubmit();
  const ref = { childId: task.childId, taskId: task.id };
  return (
    <Dialog
      title={`Delete "${task.title}"?`}
      onClose={onClose}
      problem={failure?.message}
      confirm={{
        label: 'Delete',
        look: 'destructive',
        onPress: () => submit(() => actions.deleteTask(ref), onClose),
      }}
    >
      <Txt>It leaves the checklist. Past days keep it in their history.</Txt>
      <EditEffects
        effects={effectsOfEdit(family, deleteTask(family, ref, now), ref.childId, now)}
      />
    </Dialog>
  );
}
