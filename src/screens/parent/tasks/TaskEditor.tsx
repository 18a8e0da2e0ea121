import { useEffect, useState } from 'react';
import type { ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { Choice } from '@/components/Choice';
import { Dialog } from '@/components/Dialog';
import { TextField } from '@/components/Field';
import { SLOT_LABELS } from '@/components/labels';
import { Txt } from '@/components/Txt';
import { useActions, useChild } from '@/hooks/useAppStore';
import { useForm } from '@/hooks/useForm';
import { useHasPainted } from '@/hooks/useAfterPaint';
import type { RouteProps } from '@/navigation/routes';
import type { Change } from '@/rules/family/changes';
import { ALL_WEEKDAYS } from '@/rules/calendar/dates';
import { inSlot } from '@/rules/days/day';
import type { TaskDraft } from '@/rules/input/inputs';
import { placeTasks } from '@/rules/tasks/tasks';
import { Editor } from '@/screens/parent/components/Editor';
import { SLOTS, type TaskLabel } from '@/types/family';
import { DEFAULT_ICON, IconPicker } from './IconPicker';
import { OrderList } from './OrderList';
import { useEditEffect } from './useEditEffect';
import { WeekdayChips } from './WeekdayChips';

const SLOT_OPTIONS = SLOTS.map((value) => ({ value, label: SLOT_LABELS[value] }));
const UNTITLED = 'This task';

export function TaskEditor({ navigation, route }: RouteProps<'TaskEditor'>) {
  // A second tap while the screen slides in changes the params, but not the form.
  const [{ childId, taskId: id }] = useState(route.params);
  const { apply } = useActions();
  const { tasks } = useChild(childId);
  const [task] = useState(() => tasks.find((one) => one.id === id));
  const [isAsking, setIsAsking] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const hasPainted = useHasPainted();
  const scrollRef = useAnimatedRef<ScrollView>();
  const form = useForm<TaskDraft & { order: string[] }>({
    title: task?.title ?? '',
    icon: task?.icon ?? DEFAULT_ICON,
    slot: task?.slot ?? 'morning',
    weekdays: task?.weekdays ?? ALL_WEEKDAYS,
    order: [],
  });
  const { order, ...draft } = form.draft;
  const changeOf = (fields: TaskDraft): Change => ({
    kind: 'saveTasks',
    tasks: [{ ...fields, id }],
    order,
  });
  // The title and the icon make no difference to what is due, and may not be valid yet.
  const sketch = changeOf({ ...draft, title: UNTITLED, icon: DEFAULT_ICON });
  const effect = useEditEffect(childId, isSaved ? null : sketch);
  const finishesToday = effect?.kind === 'finishesToday';

  const shown = { ...draft, id, title: draft.title.trim() || UNTITLED };
  const placed = placeTasks<TaskLabel>(tasks, [shown], order);
  const neighbours = inSlot(placed, draft.slot);
  // The other slot keeps its order, which may have been changed a moment ago.
  const reorder = (ids: string[]) =>
    form.field('order').onChange(Array.from(new Set([...ids, ...placed.map((one) => one.id)])));

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  function save() {
    setIsAsking(false);
    return form.submit(
      () => apply([childId], changeOf(draft)),
      () => setIsSaved(true),
    );
  }

  return (
    <Editor
      title={task ? 'Edit task' : 'Add task'}
      form={form}
      onSave={finishesToday ? () => setIsAsking(true) : save}
      outlook={
        effect &&
        !finishesToday && (
          <Txt kind="small" centred>
            {effect.text}
          </Txt>
        )
      }
      isSaved={isSaved}
      scrollRef={scrollRef}
    >
      <TextField label="Title" {...form.field('title')} />
      <Choice label="Time of day" options={SLOT_OPTIONS} {...form.field('slot')} />
      <WeekdayChips {...form.field('weekdays')} />
      {hasPainted && neighbours.length > 1 && (
        <OrderList items={neighbours} editedId={id} onChange={reorder} scrollRef={scrollRef} />
      )}
      {hasPainted && <IconPicker {...form.field('icon')} />}
      {isAsking && (
        <Dialog
          title="This changes today"
          onClose={() => setIsAsking(false)}
          confirm={{ label: 'Save task', onPress: save }}
        >
          <Txt>{effect?.text}</Txt>
        </Dialog>
      )}
    </Editor>
  );
}
