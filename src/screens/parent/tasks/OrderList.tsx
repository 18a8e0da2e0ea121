import { memo } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { RoundButton } from '@/components/Button';
import { Field } from '@/components/Field';
import { ChevronDown, ChevronUp, GripVertical } from '@/components/icons';
import { Row } from '@/components/Row';
import { TaskIcon } from '@/components/TaskIcon';
import { Txt } from '@/components/Txt';
import { useDraft, type Form } from '@/hooks/useForm';
import { inSlot } from '@/rules/days/day';
import type { TaskDraft } from '@/rules/input/inputs';
import { placeTasks } from '@/rules/tasks/tasks';
import { colour, radius, size, space } from '@/theme/tokens';
import type { Task, TaskLabel } from '@/types/family';

type Item = Pick<Task, 'id' | 'title' | 'icon'>;

export type OrderedDraft = TaskDraft & { order: string[] };

export const UNTITLED = 'This task';

interface OrderRowProps {
  form: Form<OrderedDraft>;
  /** Undefined for the task that is being edited, whose title and icon are in the form. */
  task: Item | undefined;
  onUp: (() => void) | undefined;
  onDown: (() => void) | undefined;
}

function OrderRow({ form, task, onUp, onDown }: OrderRowProps) {
  const { title, icon } = useDraft(
    form,
    (draft) => task ?? { title: draft.title.trim() || UNTITLED, icon: draft.icon },
  );
  return (
    <Row gap="xs" wraps style={[styles.row, !task && styles.edited]}>
      <Row gap="xs" style={styles.label}>
        <Sortable.Handle>
          <View role="img" aria-label={`Drag ${title}`} style={styles.handle}>
            <GripVertical size={22} color={colour.outline} />
          </View>
        </Sortable.Handle>
        <TaskIcon icon={icon} side={28} />
        <Txt kind={task ? 'body' : 'bold'}>{title}</Txt>
      </Row>
      <Row gap="xs">
        <RoundButton label={`Move ${title} up`} icon={ChevronUp} disabled={!onUp} onPress={onUp} />
        <RoundButton
          label={`Move ${title} down`}
          icon={ChevronDown}
          disabled={!onDown}
          onPress={onDown}
        />
      </Row>
    </Row>
  );
}

interface OrderListProps {
  form: Form<OrderedDraft>;
  tasks: Task[];
  editedId: string;
  scrollRef: AnimatedRef<ScrollView>;
}

/** The edited task among the others of its time of day. */
export const OrderList = memo(function OrderList({
  form,
  tasks,
  editedId,
  scrollRef,
}: OrderListProps) {
  const { slot, order } = useDraft(form, (draft) => ({ slot: draft.slot, order: draft.order }));
  const placed = placeTasks<TaskLabel>(tasks, [{ id: editedId, slot, title: '', icon: '' }], order);
  const items = inSlot(placed, slot);
  if (items.length < 2) return null;
  const ids = items.map((item) => item.id);
  // The other slot keeps its order, which may have been changed a moment ago.
  const onChange = (moved: string[]) =>
    form.edit({ order: Array.from(new Set([...moved, ...placed.map(({ id }) => id)])) });

  function mover(id: string, by: number) {
    const place = ids.indexOf(id) + by;
    const others = ids.filter((other) => other !== id);
    return place in ids
      ? () => onChange([...others.slice(0, place), id, ...others.slice(place)])
      : undefined;
  }

  const renderItem = ({ item }: { item: Item }) => (
    <OrderRow
      form={form}
      task={item.id === editedId ? undefined : item}
      onUp={mover(item.id, -1)}
      onDown={mover(item.id, 1)}
    />
  );

  return (
    <Field label="Order" hint="Drag a task by its dots, or use the arrows">
      <GestureHandlerRootView style={styles.root}>
        <Sortable.Grid
          data={items}
          renderItem={renderItem}
          rowGap={space.sm}
          customHandle
          overDrag="vertical"
          activeItemScale={1.02}
          dragActivationDelay={0}
          scrollableRef={scrollRef}
          onDragEnd={({ data }) => onChange(data.map((item) => item.id))}
        />
      </GestureHandlerRootView>
    </Field>
  );
});

const styles = StyleSheet.create({
  root: { flexGrow: 0 },
  label: { flexGrow: 1, flexShrink: 1 },
  row: {
    justifyContent: 'flex-end',
    padding: space.xs,
    borderRadius: radius.md,
    backgroundColor: colour.card,
  },
  edited: { backgroundColor: colour.accentTint },
  handle: {
    width: size.control,
    height: size.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
