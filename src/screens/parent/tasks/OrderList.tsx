import { StyleSheet, View, type ScrollView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { RoundButton } from '@/components/Button';
import { Field } from '@/components/Field';
import { ChevronDown, ChevronUp, GripVertical } from '@/components/icons';
import { Fill, Row } from '@/components/Row';
import { TaskIcon } from '@/components/TaskIcon';
import { Txt } from '@/components/Txt';
import { colour, radius, size, space } from '@/theme/tokens';
import type { Task } from '@/types/family';

type Item = Pick<Task, 'id' | 'title' | 'icon'>;

interface OrderListProps {
  items: Item[];
  editedId: string;
  onChange: (ids: string[]) => void;
  scrollRef: AnimatedRef<ScrollView>;
}

export function OrderList({ items, editedId, onChange, scrollRef }: OrderListProps) {
  const ids = items.map((item) => item.id);

  function move(id: string, by: number) {
    const moved = ids.filter((other) => other !== id);
    moved.splice(ids.indexOf(id) + by, 0, id);
    onChange(moved);
  }

  const renderItem = ({ item: { id, icon, title } }: { item: Item }) => (
    <Row gap="xs" style={[styles.row, id === editedId && styles.edited]}>
      <Sortable.Handle>
        <View role="img" aria-label={`Drag ${title}`} style={styles.handle}>
          <GripVertical size={22} color={colour.outline} />
        </View>
      </Sortable.Handle>
      <TaskIcon icon={icon} side={28} />
      <Fill>
        <Txt kind={id === editedId ? 'bold' : 'body'}>{title}</Txt>
      </Fill>
      <RoundButton
        label={`Move ${title} up`}
        icon={ChevronUp}
        disabled={id === ids[0]}
        onPress={() => move(id, -1)}
      />
      <RoundButton
        label={`Move ${title} down`}
        icon={ChevronDown}
        disabled={id === ids.at(-1)}
        onPress={() => move(id, 1)}
      />
    </Row>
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
}

const styles = StyleSheet.create({
  root: { flexGrow: 0 },
  row: { padding: space.xs, borderRadius: radius.md, backgroundColor: colour.card },
  edited: { backgroundColor: colour.accentTint },
  handle: {
    width: size.control,
    height: size.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
