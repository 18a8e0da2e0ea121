import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, RoundButton } from '@/components/Button';
import { Copy, ListChecks, Pencil, Plus, Trash } from '@/components/icons';
import { DATE, dayText, rangeText } from '@/components/labels';
import { Fill, Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Tappable } from '@/components/Tappable';
import { TaskIcon } from '@/components/TaskIcon';
import { Txt } from '@/components/Txt';
import { useActions, useFromChild, useFromFamily, useToday } from '@/hooks/useAppStore';
import type { Routes } from '@/navigation/routes';
import { timesOff } from '@/rules/breaks/planned';
import { taskLimitProblem } from '@/rules/tasks/tasks';
import { Group } from '@/screens/parent/components/Group';
import { useLimit } from '@/screens/parent/components/useLimit';
import { whenText } from '@/screens/parent/components/weekdays';
import { colour, space } from '@/theme/tokens';
import type { DateKey, DateRange, Task } from '@/types/family';
import { DeleteTaskDialog } from './DeleteTaskDialog';
import { siblingsWithTasks } from './taskSources';

interface TaskLineProps {
  task: Task;
  /** When it is off, if a break covers it. */
  offText: string | undefined;
  onEdit: (taskId: string) => void;
  onDelete: (taskId: string) => void;
}

const TaskLine = memo(function TaskLine({ task, offText, onEdit, onDelete }: TaskLineProps) {
  return (
    <Row gap="sm" style={styles.row}>
      <Tappable
        aria-label={[`Edit ${task.title}`, whenText(task), offText].filter(Boolean).join(', ')}
        onPress={() => onEdit(task.id)}
        style={styles.edit}
      >
        <TaskIcon icon={task.icon} />
        <Fill>
          <Txt kind="bold">{task.title}</Txt>
          <Txt kind="small" color={colour.softInk}>
            {whenText(task)}
          </Txt>
          {offText && (
            <Txt kind="small" color={colour.accent}>
              {offText}
            </Txt>
          )}
        </Fill>
        <Pencil size={20} color={colour.accent} />
      </Tappable>
      <RoundButton label={`Delete ${task.title}`} icon={Trash} onPress={() => onDelete(task.id)} />
    </Row>
  );
});

function offTextOf(range: DateRange | undefined, today: DateKey): string | undefined {
  if (!range) return undefined;
  const isRunning = range.from === today && range.to > today;
  return `Off ${isRunning ? `until ${dayText(range.to, today, DATE.short)}` : rangeText(range, today, DATE.short)}`;
}

interface TaskListProps {
  childId: string;
  onEdit: (taskId: string) => void;
  onAddFrom: (source: Routes['AddTasks']['source']) => void;
}

export const TaskList = memo(function TaskList({ childId, onEdit, onAddFrom }: TaskListProps) {
  const { newId } = useActions();
  const today = useToday();
  const canCopy = useFromFamily((family) => siblingsWithTasks(family, childId).length > 0);
  const { tasks, off, problem } = useFromChild(childId, (child) => ({
    tasks: child.tasks,
    off: timesOff(child, today),
    problem: taskLimitProblem(child),
  }));
  const { unlessFull, limitDialog } = useLimit(problem);
  const [deletingId, setDeletingId] = useState<string | null>(null);
  const deleting = tasks.find((task) => task.id === deletingId);
  const isEmpty = tasks.length === 0;
  return (
    <Section title="Tasks">
      {isEmpty && (
        <Txt color={colour.softInk}>No tasks yet. The common ones are the quickest start.</Txt>
      )}
      <Group>
        {tasks.map((task) => (
          <TaskLine
            key={task.id}
            task={task}
            offText={offTextOf(off[task.id], today)}
            onEdit={onEdit}
            onDelete={setDeletingId}
          />
        ))}
      </Group>
      <View style={styles.buttons}>
        <Button
          label="Add common tasks"
          look={isEmpty ? 'primary' : 'secondary'}
          icon={ListChecks}
          onPress={unlessFull(() => onAddFrom('common'))}
        />
        {canCopy && (
          <Button
            label="Copy from a sibling"
            look="secondary"
            icon={Copy}
            onPress={unlessFull(() => onAddFrom('sibling'))}
          />
        )}
        <Button
          label="Add task"
          look="secondary"
          icon={Plus}
          onPress={unlessFull(() => onEdit(newId()))}
        />
      </View>
      {deleting && (
        <DeleteTaskDialog childId={childId} task={deleting} onClose={() => setDeletingId(null)} />
      )}
      {limitDialog}
    </Section>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.md, paddingVertical: space.sm },
  edit: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  buttons: { gap: space.sm },
});
