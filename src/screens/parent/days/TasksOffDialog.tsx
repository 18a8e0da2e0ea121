import { useState } from 'react';
import { Dialog } from '@/components/Dialog';
import { Txt } from '@/components/Txt';
import { useActions, useFromChild, useToday } from '@/hooks/useAppStore';
import { useField, useForm, useProblem } from '@/hooks/useForm';
import { tasksDueOn } from '@/rules/breaks/cover';
import { onlyOn } from '@/rules/calendar/ranges';
import type { Change } from '@/rules/family/changes';
import { TaskPicker } from '@/screens/parent/components/TaskPicker';
import { useEditEffect } from '@/screens/parent/tasks/useEditEffect';

/** Takes some of today's tasks off, so that the rest finish the day. */
export function TasksOffDialog({ childId, onClose }: { childId: string; onClose: () => void }) {
  const { apply } = useActions();
  const today = useToday();
  // As they were when asked, so that the rows hold still while the change is saved.
  const [tasks] = useState(useFromChild(childId, tasksDueOn));
  const form = useForm({ taskIds: [] as string[] });
  const chosen = useField(form.field('taskIds'));
  const change: Change = { kind: 'giveBreak', plan: { ...onlyOn(today), taskIds: chosen.value } };
  return (
    <Dialog
      title="Only some tasks"
      // At the top, so that its rows hold still as the outlook grows.
      hasFields
      onClose={onClose}
      outlook={useEditEffect(childId, change)?.text}
      problem={useProblem(form)}
      confirm={{
        label: 'Give these off',
        onPress: () => form.submit(() => apply([childId], change), onClose),
      }}
    >
      <Txt>
        The rest of the list finishes today, and pays in full. With nothing left, today neither
        counts nor breaks the streak.
      </Txt>
      <TaskPicker label="Not needed today" tasks={tasks} {...chosen} />
    </Dialog>
  );
}
