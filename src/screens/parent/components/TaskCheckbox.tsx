import { StyleSheet, View } from 'react-native';
import { Check } from '@/components/icons';
import { Fill } from '@/components/Row';
import { Tappable } from '@/components/Tappable';
import { TaskIcon } from '@/components/TaskIcon';
import { Txt } from '@/components/Txt';
import { colour, space } from '@/theme/tokens';
import type { TaskLabel } from '@/types/family';

interface TaskCheckboxProps {
  task: Pick<TaskLabel, 'title' | 'icon'>;
  detail: string;
  isOn: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A task that a parent picks from a list. */
export function TaskCheckbox({ task, detail, isOn, ...control }: TaskCheckboxProps) {
  return (
    <Tappable
      {...control}
      guards="control"
      role="checkbox"
      aria-label={`${task.title}, ${detail}`}
      aria-checked={isOn}
      style={styles.row}
    >
      <TaskIcon icon={task.icon} />
      <Fill style={styles.words}>
        <Txt kind="bold">{task.title}</Txt>
        <Txt kind="small" color={colour.softInk}>
          {detail}
        </Txt>
      </Fill>
      {!control.disabled && (
        <View style={[styles.box, isOn && styles.on]}>
          {isOn && <Check size={20} strokeWidth={3} color={colour.white} />}
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { gap: 0 },
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colour.outline,
    borderRadius: 8,
  },
  on: { borderColor: colour.accent, backgroundColor: colour.accent },
});
