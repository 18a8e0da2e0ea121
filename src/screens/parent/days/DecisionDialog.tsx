import { useState } from 'react';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Field, TextField } from '@/components/Field';
import { DATE, SLOT_LABELS } from '@/components/labels';
import { Txt } from '@/components/Txt';
import { useActions, useChild, useToday } from '@/hooks/useAppStore';
import { usePreview } from '@/hooks/usePreview';
import type { Change } from '@/rules/family/changes';
import { formatDate } from '@/rules/calendar/dates';
import { dayOf, tasksStillDue } from '@/rules/days/day';
import type { Decision, DecisionType } from '@/rules/days/dayEvents';
import { isolate } from '@/rules/input/text';
import { ChangePreview } from '@/screens/parent/components/ChangePreview';
import { TaskCheckbox } from '@/screens/parent/components/TaskCheckbox';
import { toggled } from '@/screens/parent/components/toggled';
import type { Child, DateKey, DayRef } from '@/types/family';
import { DECISION_WORDS } from './decisionWords';

export interface AskedDecision extends DayRef {
  type: DecisionType;
}

export const whoseDay = (child: Child, date: DateKey): string =>
  `${isolate(child.name)}'s ${formatDate(date, DATE.short)}`;

interface DecisionDialogProps extends AskedDecision {
  onDone: () => void;
  onClose: () => void;
}

export function DecisionDialog({ childId, date, type, ...ends }: DecisionDialogProps) {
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
    decision: { ...details, type },
  });
  // Which tasks go back makes no difference to the streak or the coins.
  const previews = usePreview([childId], changeOf({ taskIds: choices.map(({ id }) => id) }));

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
      {({ draft, field }) => (
        <>
          <ChangePreview previews={previews} />
          <Txt>{words.explain(day)}</Txt>
          {choices.length > 0 && (
            <Field label="Tasks to do again" {...field('taskIds')}>
              {choices.map((task) => (
                <TaskCheckbox
                  key={task.id}
                  task={task}
                  detail={SLOT_LABELS[task.slot]}
                  isOn={draft.taskIds.includes(task.id)}
                  onPress={() => field('taskIds').onChange(toggled(draft.taskIds, task.id))}
                />
              ))}
            </Field>
          )}
          {hasNote && (
            <TextField
              label="Note (optional)"
              input="note"
              hint={`${isolate(child.name)} will read this.`}
              {...field('note')}
            />
          )}
        </>
      )}
    </ConfirmDialog>
  );
}
