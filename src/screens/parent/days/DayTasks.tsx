import { Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SLOT_LABELS } from '@/components/labels';
import { Row } from '@/components/Row';
import { TaskIcon } from '@/components/TaskIcon';
import { Txt } from '@/components/Txt';
import { useTimeText } from '@/hooks/useTimeText';
import { colour, space } from '@/theme/tokens';
import type { ListedTask } from '@/types/family';

/** Each task under its time of day, with the time of its tick as the child lived it. */
export const DayTasks = memo(function DayTasks({ tasks }: { tasks: ListedTask[] }) {
  const { timeText } = useTimeText();
  return (
    <View style={styles.list}>
      {tasks.map(({ id, icon, title, slot, tickedAt, utcOffset }, index) => (
        <Fragment key={id}>
          {slot !== tasks[index - 1]?.slot && (
            <Txt kind="small" color={colour.softInk}>
              {SLOT_LABELS[slot]}
            </Txt>
          )}
          <Row gap="sm" accessible>
            <TaskIcon icon={icon} side={26} />
            <Row gap="xs" wraps style={styles.words}>
              <Txt>{title}</Txt>
              <Txt
                kind={tickedAt ? 'bold' : 'small'}
                color={tickedAt ? colour.good : colour.softInk}
              >
                {tickedAt ? timeText(tickedAt, utcOffset) : 'Not ticked'}
              </Txt>
            </Row>
          </Row>
        </Fragment>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  list: { gap: space.xs },
  words: { flex: 1, justifyContent: 'space-between' },
});
