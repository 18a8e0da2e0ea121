import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { SLOT_LABELS } from '@/components/labels';
import { Row } from '@/components/Row';
import type { FieldBinding } from '@/hooks/useForm';
import { inSlot } from '@/rules/days/day';
import { SLOTS, type TaskLabel } from '@/types/family';
import { TaskCheckbox } from './TaskCheckbox';
import { toggled } from './toggled';

interface TaskPickerProps extends FieldBinding<string[]> {
  label: string;
  tasks: TaskLabel[];
}

/** Any of these tasks, with a shortcut for each half of the day. */
export function TaskPicker({ label, tasks, value, onChange }: TaskPickerProps) {
  const halves = SLOTS.map((slot) => ({ slot, ids: inSlot(tasks, slot).map(({ id }) => id) }));
  return (
    <Field label={label}>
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
      {SLOTS.flatMap((slot) => inSlot(tasks, slot)).map((task) => (
        <TaskCheckbox
          key={task.id}
          task={task}
          detail={SLOT_LABELS[task.slot]}
          isOn={value.includes(task.id)}
          onPress={() => onChange(toggled(value, task.id))}
        />
      ))}
    </Field>
  );
}
