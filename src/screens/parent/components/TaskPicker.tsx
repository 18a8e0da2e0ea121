import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { SLOT_LABELS } from '@/components/labels';
import { Row } from '@/components/Row';
import type { FieldBinding } from '@/hooks/useForm';
import { inSlot } from '@/rules/days/day';
import { space } from '@/theme/tokens';
import { SLOTS, type TaskLabel } from '@/types/family';
import { TaskCheckbox } from './TaskCheckbox';
import { toggled } from './toggled';

interface TaskPickerProps extends FieldBinding<string[]> {
  label: string;
  tasks: TaskLabel[];
}

/** Any of these tasks, with a shortcut for each half of the day. An error stands above the long list. */
export function TaskPicker({ tasks, value, onChange, ...field }: TaskPickerProps) {
  const halves = SLOTS.map((slot) => ({ slot, ids: inSlot(tasks, slot).map(({ id }) => id) }));
  return (
    <View style={styles.picker}>
      <Field {...field}>
        <Row gap="sm" wraps>
          {halves
            .filter(({ ids }) => ids.length > 0)
            .map(({ slot, ids }) => {
              const isOn = ids.every((id) => value.includes(id));
              const others = value.filter((id) => !ids.includes(id));
              return (
                <Chip
                  key={slot}
                  role="checkbox"
                  label={SLOT_LABELS[slot]}
                  isOn={isOn}
                  onPress={() => onChange(isOn ? others : [...others, ...ids])}
                />
              );
            })}
        </Row>
      </Field>
      {SLOTS.flatMap((slot) => inSlot(tasks, slot)).map((task) => (
        <TaskCheckbox
          key={task.id}
          task={task}
          detail={SLOT_LABELS[task.slot]}
          isOn={value.includes(task.id)}
          onPress={() => onChange(toggled(value, task.id))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.sm },
});
