import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/Row';
import { TaskIcon } from '@/components/TaskIcon';
import { Txt } from '@/components/Txt';
import { useTimeText } from '@/hooks/useTimeText';
import { colour, space } from '@/theme/tokens';
import type { ListedTask } from '@/types/family';

/** Each task with the time of its tick. */
export const DayTasks = memo(function DayTasks({ tasks }: { tasks: ListedTask[] }) {
  const { timeText } = useTimeText();
  return (
    <View style={styles.list}>
      {tasks.map(({ id, icon, title, tickedAt }) => (
        <Row key={id} gap="sm" accessible>
          <TaskIcon icon={icon} side={26} />
          <Txt style={styles.title}>{title}</Txt>
          <Txt kind={tickedAt ? 'bold' : 'small'} color={tickedAt ? colour.good : colour.softInk}>
            {tickedAt ? timeText(tickedAt) : 'Not ticked'}
          </Txt>
        </Row>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  list: { gap: space.xs },
  title: { flex: 1 },
});
