import { memo, useState, type ComponentProps } from 'react';
import type { ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { Choice } from '@/components/Choice';
import { TextField } from '@/components/Field';
import { SLOT_LABELS } from '@/components/labels';
import { Txt } from '@/components/Txt';
import { useActions, useChild } from '@/hooks/useAppStore';
import { useDraft, useForm } from '@/hooks/useForm';
import type { RouteProps } from '@/navigation/routes';
import { ALL_WEEKDAYS } from '@/rules/calendar/dates';
import type { Change } from '@/rules/family/changes';
import { isolate } from '@/rules/input/text';
import { likenessOf } from '@/rules/tasks/tasks';
import { Editor } from '@/screens/parent/components/Editor';
import { IconPicker } from '@/screens/parent/components/IconPicker';
import { SLOTS } from '@/types/family';
import { OrderList, UNTITLED, type OrderedDraft } from './OrderList';
import { DEFAULT_ICON, TASK_ICONS } from './taskIcons';
import { useEditEffect } from './useEditEffect';
import { WeekdayChips } from './WeekdayChips';

const SLOT_OPTIONS = SLOTS.map((value) => ({ value, label: SLOT_LABELS[value] }));

const TaskFields = memo(function TaskFields(props: ComponentProps<typeof OrderList>) {
  const { field } = props.form;
  return (
    <>
      <TextField label="Title" field={field('title')} />
      <Choice label="Time of day" options={SLOT_OPTIONS} field={field('slot')} />
      <WeekdayChips field={field('weekdays')} />
      <OrderList {...props} />
      <IconPicker icons={TASK_ICONS} field={field('icon')} />
    </>
  );
});

export function TaskEditor({ route }: RouteProps<'TaskEditor'>) {
  // A second tap while the screen slides in changes the params, but not the form.
  const [{ childId, taskId: id }] = useState(route.params);
  const { apply } = useActions();
  // As the child was on opening, so that saving redraws nothing while the screen slides away.
  const [{ name, tasks }] = useState(useChild(childId));
  const task = tasks.find((one) => one.id === id);
  const scrollRef = useAnimatedRef<ScrollView>();
  const form = useForm<OrderedDraft>({
    title: task?.title ?? '',
    icon: task?.icon ?? DEFAULT_ICON,
    slot: task?.slot ?? 'morning',
    weekdays: task?.weekdays ?? ALL_WEEKDAYS,
    order: [],
  });
  const changeOf = ({ order, ...fields }: OrderedDraft): Change => ({
    kind: 'saveTasks',
    tasks: [{ ...fields, id }],
    order,
  });
  // A new title or icon may not be valid yet, and all that matters here is that it is new.
  const sketch = useDraft(form, (draft) => ({
    ...draft,
    title: draft.title === task?.title ? task.title : UNTITLED,
    icon: draft.icon === task?.icon ? task.icon : DEFAULT_ICON,
  }));
  const effect = useEditEffect(childId, changeOf(sketch));
  const [taken] = useState(() =>
    tasks.map(likenessOf).filter((likeness) => !task || likeness !== likenessOf(task)),
  );
  const isDouble = useDraft(form, (draft) => taken.includes(likenessOf(draft)));
  const remarks = [
    isDouble && `${isolate(name)} already has this task in the ${sketch.slot}.`,
    effect?.changesToday && effect.text,
  ].filter(Boolean);
  const question = {
    title: isDouble ? 'Save it twice?' : 'This changes today',
    text: remarks.join(' '),
    confirmLabel: 'Save task',
  };

  return (
    <Editor
      title={task ? 'Edit task' : 'Add task'}
      form={form}
      save={(draft) => apply([childId], changeOf(draft))}
      question={remarks.length > 0 ? question : null}
      outlook={
        effect &&
        !effect.changesToday && (
          <Txt kind="small" centred>
            {effect.text}
          </Txt>
        )
      }
      scrollRef={scrollRef}
    >
      <TaskFields form={form} tasks={tasks} editedId={id} scrollRef={scrollRef} />
    </Editor>
  );
}
