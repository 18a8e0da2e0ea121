import type { Ref } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Options } from '@/components/Options';
import type { FieldBinding } from '@/hooks/useForm';
import type { BreakPlan } from '@/rules/breaks/breaks';
import { plural } from '@/rules/input/text';
import { TaskPicker } from '@/screens/parent/components/TaskPicker';
import type { DateRange, Task } from '@/types/family';

export const BREAK_WORDS = {
  leavesInEvening: 'Leaves in the evening',
  returnsForEvening: 'Back for the evening',
  1: 'Every week',
  2: 'Every second week',
};

export type BreakChoices = Omit<BreakPlan, keyof DateRange>;

/** Such as " (leaves in the evening, every week)", or nothing for whole days. */
export function choicesText({
  leavesInEvening,
  returnsForEvening,
  taskIds,
  everyWeeks,
}: BreakChoices): string {
  const words = [
    leavesInEvening && BREAK_WORDS.leavesInEvening,
    returnsForEvening && BREAK_WORDS.returnsForEvening,
    taskIds && `only ${plural(taskIds.length, 'task')}`,
    everyWeeks && BREAK_WORDS[everyWeeks],
  ].filter(Boolean);
  return words.length > 0 ? ` (${words.join(', ').toLowerCase()})` : '';
}

interface BreakOptionsProps extends FieldBinding<BreakChoices> {
  tasks: Task[];
  ref: Ref<View>;
}

/** Chosen tasks go with no half day and no repeat, so picking either kind clears the other. */
export function BreakOptions({ tasks, ref, value, onChange }: BreakOptionsProps) {
  const { taskIds, ...others } = value;
  const chip = (label: string, isOn: boolean, next: BreakChoices) => (
    <Chip key={label} role="checkbox" label={label} isOn={isOn} onPress={() => onChange(next)} />
  );
  return (
    <>
      <View ref={ref} collapsable={false}>
        <Options label="Less than whole days" role="group">
          {(['leavesInEvening', 'returnsForEvening'] as const).map((half) =>
            chip(BREAK_WORDS[half], value[half] ?? false, { ...others, [half]: !value[half] }),
          )}
          {chip('Only some tasks', taskIds !== undefined, taskIds ? {} : { taskIds: [] })}
        </Options>
      </View>
      {taskIds ? (
        <Card>
          <TaskPicker
            label="Tasks that are off"
            tasks={tasks}
            value={taskIds}
            onChange={(ids) => onChange({ taskIds: ids })}
          />
        </Card>
      ) : (
        <Options label="Repeat" role="group">
          {([1, 2] as const).map((weeks) => {
            const isOn = value.everyWeeks === weeks;
            return chip(BREAK_WORDS[weeks], isOn, {
              ...others,
              everyWeeks: isOn ? undefined : weeks,
            });
          })}
        </Options>
      )}
    </>
  );
}
