import { StyleSheet, View } from 'react-native';
import { Moon, Sun } from '@/components/icons';
import { SLOT_LABELS } from '@/components/labels';
import { Row } from '@/components/Row';
import { Txt } from '@/components/Txt';
import type { ListedTask } from '@/rules/days';
import type { Palette } from '@/theme/palettes';
import { colour, space } from '@/theme/tokens';
import { SLOTS } from '@/types/family';
import { TaskRow } from './TaskRow';

const ICONS = { morning: Sun, evening: Moon };

interface TaskSectionsProps {
  listed: ListedTask[];
  isLocked: boolean;
  isSideBySide: boolean;
  theme: Palette;
  onToggle: (taskId: string) => void;
}

export function TaskSections({ listed, isSideBySide, ...row }: TaskSectionsProps) {
  return (
    <View style={[styles.sections, isSideBySide && styles.columns]}>
      {SLOTS.map((slot) => {
        const Icon = ICONS[slot];
        const tasks = listed.filter(({ task }) => task.slot === slot);
        if (tasks.length === 0 && !isSideBySide) return null;
        return (
          <View key={slot} style={[styles.section, isSideBySide && styles.column]}>
            <Row gap="sm">
              <Icon size={24} color={row.theme.deep} />
              <Txt kind="heading" role="heading">
                {SLOT_LABELS[slot]}
              </Txt>
            </Row>
            {tasks.map(({ task, tickedAt }) => (
              <TaskRow key={task.id} task={task} isTicked={tickedAt !== null} {...row} />
            ))}
            {tasks.length === 0 && (
              <Txt kind="large" color={colour.softInk}>
                No tasks
              </Txt>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: space.xl },
  columns: { flexDirection: 'row' },
  section: { gap: space.sm },
  column: { flex: 1 },
});
