import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, RoundButton } from '@/components/Button';
import { Copy, ListChecks, Pencil, Plus, Trash } from '@/components/icons';
import { Fill, Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Tappable } from '@/components/Tappable';
import { TaskIcon } from '@/components/TaskIcon';
import { Txt } from '@/components/Txt';
import { useActions, useFamily } from '@/hooks/useAppStore';
import type { Routes } from '@/navigation/routes';
import { taskLimitProblem } from '@/rules/tasks/tasks';
import { Group } from '@/screens/parent/components/Group';
import { useLimit } from '@/screens/parent/components/useLimit';
import { whenText } from '@/screens/parent/components/weekdays';
import { colour, space } from '@/theme/tokens';
import type { Child } from '@/types/family';
import { DeleteTaskDialog } from './DeleteTaskDialog';
import { siblingsWithTasks } from './taskSources';

interface TaskListProps {
  child: Child;
  onEdit: (taskId: string) => void;
  onAddFrom: (source: Routes['AddTasks']['source']) => void;
}

export function TaskList({ child, onEdit, onAddFrom }: TaskListProps) {
  const { newId } = useActions();
  const canCopy = siblingsWithTasks(useFamily(), child.id).length > 0;
  const { unlessFull, limitDialog } = useLimit(taskLimitProblem(child));
  const [deletingId, setDeletingId] = useState<string | null>(null);
  const deleting = child.tasks.find((task) => task.id === deletingId);
  const isEmpty = child.tasks.length === 0;
  return (
    <Section title="Tasks">
      {isEmpty && (
        <Txt color={colour.softInk}>No tasks yet. The common ones are the quickest start.</Txt>
      )}
      <Group>
        {child.tasks.map((task) => (
          <Row key={task.id} style={styles.row}>
            <Tappable
              aria-label={`Edit ${task.title}, ${whenText(task)}`}
              onPress={() => onEdit(task.id)}
              style={styles.edit}
            >
              <TaskIcon icon={task.icon} />
              <Fill>
                <Txt kind="bold">{task.title}</Txt>
                <Txt kind="small" color={colour.softInk}>
                  {whenText(task)}
                </Txt>
              </Fill>
              <Pencil size={20} color={colour.accent} />
            </Tappable>
            <RoundButton
              label={`Delete ${task.title}`}
              icon={Trash}
              onPress={() => setDeletingId(task.id)}
            />
          </Row>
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
        <DeleteTaskDialog childId={child.id} task={deleting} onClose={() => setDeletingId(null)} />
      )}
      {limitDialog}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.md, paddingVertical: space.sm },
  edit: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  buttons: { gap: space.sm },
});
