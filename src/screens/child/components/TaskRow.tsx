import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Check } from '@/components/icons';
import { Tappable } from '@/components/Tappable';
import { Txt } from '@/components/Txt';
import type { Palette } from '@/theme/palettes';
import { colour, radius, raised, size, space } from '@/theme/tokens';
import type { Task } from '@/types/family';

interface TaskRowProps {
  task: Task;
  isTicked: boolean;
  isLocked: boolean;
  theme: Palette;
  onToggle: (taskId: string) => void;
}

export const TaskRow = memo(function TaskRow(props: TaskRowProps) {
  const { task, isTicked, isLocked, theme, onToggle } = props;
  return (
    <Tappable
      role="checkbox"
      aria-label={task.title}
      aria-checked={isTicked}
      disabled={isLocked}
      onPress={() => onToggle(task.id)}
      style={[styles.row, isTicked && { backgroundColor: theme.tint }]}
    >
      <View style={[styles.picture, { backgroundColor: theme.tint }]}>
        <Txt kind="emoji" allowFontScaling={false}>
          {task.icon}
        </Txt>
      </View>
      <Txt kind="heading" color={isTicked ? theme.deep : colour.ink} style={styles.title}>
        {task.title}
      </Txt>
      <View
        style={[styles.box, isTicked && { backgroundColor: theme.solid, borderColor: theme.solid }]}
      >
        {isTicked && <Check size={30} strokeWidth={3.5} color={theme.onSolid} />}
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: {
    ...raised,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.childControl,
    padding: space.md,
    borderRadius: radius.lg,
  },
  picture: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  title: { flex: 1 },
  box: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colour.outline,
    borderRadius: radius.sm,
  },
});
