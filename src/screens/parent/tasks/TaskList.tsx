import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, RoundButton } from '@/components/Button';
import { Card, EmptyCard, Section } from '@/components/Card';
import { Plus, Trash } from '@/components/icons';
import { SLOT_LABELS } from '@/components/labels';
import { Fill } from '@/components/Row';
import { Tappable } from '@/components/Tappable';
import { Txt } from '@/components/Txt';
import { useActions, useFamily } from '@/hooks/useAppStore';
import { liveTasks } from '@/rules/lookup';
import { colour, space } from '@/theme/tokens';
import { DeleteTaskDialog } from './DeleteTaskDialog';
import { weekdaysText } from './weekdays';

interface TaskListProps {
  childId: string;
  onOpen: (taskId: string) => void;
}

export function TaskList({ childId, onOpen }: TaskListProps) {
  const { newId } = useActions();
  const tasks = liveTasks(useFamily(), childId);
  const [deletingId, setDeletingId] = useState<string | null>(null);
  const deleting = tasks.find((task) => task.id === deletingId);
  return (
    <Section title="Tasks">
      {tasks.length === 0 && (
        <EmptyCard emoji="📝" text="No tasks yet. Add one, such as brushing teeth." />
      )}
      {tasks.map((task) => {
        const when = `${SLOT_LABELS[task.slot]} · ${weekdaysText(task.weekdays)}`;
        return (
          <Card key={task.id} style={[styles.row, styles.card]}>
            <Tappable
              aria-label={`Edit ${task.title}, ${when}`}
              onPress={() => onOpen(task.id)}
              style={[styles.row, styles.edit]}
            >
              <Txt kind="emoji">{task.icon}</Txt>
              <Fill>
                <Txt kind="bold">{task.title}</Txt>
                <Txt kind="small" color={colour.softInk}>
                  {when}
                </Txt>
              </Fill>
            </Tappable>
            <RoundButton
              label={`Delete ${task.title}`}
              icon={Trash}
              onPress={() => setDeletingId(task.id)}
            />
          </Card>
        );
      })}
      <Button label="Add task" icon={Plus} onPress={() => onOpen(newId())} />
      {deleting && <DeleteTaskDialog task={deleting} onClose={() => setDeletingId(null)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  card: { padding: space.md },
  edit: { flex: 1 },
});
