import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Notice } from '@/components/Notice';
import { Txt } from '@/components/Txt';
import { useActions } from '@/hooks/useAppStore';
import { isolate } from '@/rules/input/text';
import type { Task } from '@/types/family';
import { useEditEffect } from './useEditEffect';

interface DeleteTaskDialogProps {
  childId: string;
  task: Task;
  onClose: () => void;
}

export function DeleteTaskDialog({ childId, task, onClose }: DeleteTaskDialogProps) {
  const { apply } = useActions();
  const change = { kind: 'deleteTask', taskId: task.id } as const;
  const effect = useEditEffect(childId, change);
  return (
    <ConfirmDialog
      title={`Delete "${isolate(task.title)}"?`}
      confirmLabel="Delete"
      look="destructive"
      onConfirm={() => apply([childId], change)}
      onClose={onClose}
    >
      <Txt>It leaves the checklist. Past days keep it in their history.</Txt>
      {effect && <Notice text={effect.text} />}
    </ConfirmDialog>
  );
}
