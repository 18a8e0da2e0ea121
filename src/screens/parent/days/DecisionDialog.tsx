import { useState } from 'react';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { TextField } from '@/components/Field';
import { DATE } from '@/components/labels';
import { Txt } from '@/components/Txt';
import { useActions, useChild, useToday } from '@/hooks/useAppStore';
import { useField, type FormField } from '@/hooks/useForm';
import { usePreview } from '@/hooks/usePreview';
import { formatDate } from '@/rules/calendar/dates';
import { dayOf, tasksStillDue } from '@/rules/days/day';
import { allows, type Decision } from '@/rules/days/dayEvents';
import type { Change } from '@/rules/family/changes';
import { isolate } from '@/rules/input/text';
import { ChangePreview } from '@/screens/parent/components/ChangePreview';
import { TaskPicker } from '@/screens/parent/components/TaskPicker';
import type { Child, DateKey, DayRef, TaskLabel } from '@/types/family';
import { DECISION_WORDS } from './decisionWords';

export type AskedDecision = DayRef & Pick<Decision, 'type' | 'only'>;

export const whoseDay = (child: Child, date: DateKey): string =>
  `${isolate(child.name)}'s ${formatDate(date, DATE.short)}`;

function TasksToRedo({ tasks, field }: { tasks: TaskLabel[]; field: FormField<string[]> }) {
  return <TaskPicker label="Tasks to do again" tasks={tasks} {...useField(field)} />;
}

interface DecisionDialogProps extends AskedDecision {
  onDone: () => void;
  onOnlySome: () => void;
  onClose: () => void;
}

export function DecisionDialog(props: DecisionDialogProps) {
  const { childId, date, type, only, onOnlySome, ...ends } = props;
  const { apply } = useActions();
  const child = useChild(childId);
  const today = useToday();
  // As it was when asked, so that the words hold still while the decision is saved.
  const [day] = useState(() => dayOf(child, date, today));
  const words = DECISION_WORDS[type];
  const choices = type === 'sendBack' ? tasksStillDue(day) : [];
  const hasNote = type === 'sendBack' || (type === 'reject' && day.when !== 'future');
  const changeOf = (details: Omit<Decision, 'type'>): Change => ({
    kind: 'decide',
    date,
    decision: { ...details, type, only },
  });
  // Which tasks go back makes no difference to the streak or the coins.
  const { previews } = usePreview([childId], changeOf({ taskIds: choices.map(({ id }) => id) }));

  return (
    <ConfirmDialog
      {...ends}
      title={words.title(whoseDay(child, date))}
      confirmLabel={words.confirmLabel}
      closeLabel={type === 'cancelDayOff' ? 'Keep it' : undefined}
      look={type === 'reject' ? 'destructive' : 'primary'}
      fields={hasNote ? { note: '', taskIds: [] as string[] } : undefined}
      onConfirm={(draft) => apply([childId], changeOf(draft))}
    >
      {({ field }) => (
        <>
          <ChangePreview previews={previews} />
          <Txt>{words.explain(day)}</Txt>
          {type === 'dayOff' && allows(day, 'ask') && (
            <Button label="Only some tasks" look="secondary" onPress={onOnlySome} />
          )}
          {choices.length > 0 && <TasksToRedo tasks={choices} field={field('taskIds')} />}
          {hasNote && (
            <TextField
              label="Note (optional)"
              input="note"
              hint={`${isolate(child.name)} will read this.`}
              field={field('note')}
            />
          )}
        </>
      )}
    </ConfirmDialog>
  );
}
