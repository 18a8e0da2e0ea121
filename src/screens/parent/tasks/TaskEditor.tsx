import { useEffect, useState } from 'react';
import type { ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { Choice } from '@/components/Chip';
import { Dialog } from '@/components/Dialog';
import { TextField } from '@/components/Field';
import { SLOT_LABELS } from '@/components/labels';
import { useActions, useFamily } from '@/hooks/useAppStore';
import { useForm } from '@/hooks/useForm';
import type { RouteProps } from '@/navigation/routes';
import type { TaskDraft } from '@/rules/inputs';
import { liveTasks } from '@/rules/lookup';
import { ALL_WEEKDAYS } from '@/rules/schedule';
import { placeTask, type EditEffect } from '@/rules/tasks';
import type { Outcome } from '@/store/state';
import { SLOTS } from '@/types/family';
import { EditEffects } from './EditEffects';
import { Editor } from '@/screens/parent/components/Editor';
import { DEFAULT_ICON, IconPicker } from './IconPicker';
import { OrderList } from './OrderList';
import { WeekdayChips } from './WeekdayChips';

const SLOT_OPTIONS = SLOTS.map((value) => ({ value, label: SLOT_LABELS[value] }));

export function TaskEditor({ navigation, route }: RouteProps<'TaskEditor'>) {
  // A second tap while the screen slides in changes the params, but not the form.
  const [ref] = useState(route.params);
  const { previewTask, saveTask } = useActions();
  const live = liveTasks(useFamily(), ref.childId);
  const [task] = useState(() => live.find(({ id }) => id === ref.taskId));
  const [effects, setEffects] = useState<EditEffect[]>([]);
  const [isSaved, setIsSaved] = useState(false);
  const scrollRef = useAnimatedRef<ScrollView>();
  const form = useForm<TaskDraft>({
    title: task?.title ?? '',
    icon: task?.icon ?? DEFAULT_ICON,
    slot: task?.slot ?? 'morning',
    weekdays: task?.weekdays ?? ALL_WEEKDAYS,
    order: [],
  });
  const { title, icon, slot, order } = form.draft;
  const shown = { id: ref.taskId, title: title.trim() || 'This task', icon, slot };
  const neighbours = placeTask(live, shown, order).filter((item) => item.slot === slot);

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  async function save(): Promise<Outcome> {
    setEffects([]);
    const outcome = await saveTask(ref, form.draft);
    setIsSaved(outcome.ok);
    return outcome;
  }

  async function saveOrAsk(): Promise<Outcome> {
    const preview = await previewTask(ref, form.draft);
    if (preview.ok && preview.value.length === 0) return save();
    if (preview.ok) setEffects(preview.value);
    return preview;
  }

  return (
    <Editor
      title={task ? 'Edit task' : 'Add task'}
      form={form}
      onSave={() => form.submit(saveOrAsk)}
      isSaved={isSaved}
      scrollRef={scrollRef}
    >
      <TextField label="Title" {...form.field('title')} />
      <Choice label="Time of day" options={SLOT_OPTIONS} {...form.field('slot')} />
      <WeekdayChips {...form.field('weekdays')} />
      <IconPicker {...form.field('icon')} />
      {neighbours.length > 1 && (
        <OrderList
          items={neighbours}
          editedId={ref.taskId}
          onChange={form.field('order').onChange}
          scrollRef={scrollRef}
        />
      )}
      {effects.length > 0 && (
        <Dialog
          title="This changes today"
          onClose={() => setEffects([])}
          confirm={{ label: 'Save task', disabled: form.isBusy, onPress: () => form.submit(save) }}
        >
          <EditEffects effects={effects} />
        </Dialog>
      )}
    </Editor>
  );
}
