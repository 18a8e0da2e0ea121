import { StyleSheet } from 'react-native';
import { coinsToGo } from '@/rules/coins/goal';
import { colour, space } from '@/theme/tokens';
import type { Goal } from '@/types/family';
import { Meter } from './Meter';
import { Fill, Row } from './Row';
import { TaskIcon } from './TaskIcon';
import { Txt } from './Txt';

interface GoalBarProps {
  goal: Goal;
  coins: number;
  color: string;
  hasTitle?: boolean;
}

/** A bar that fills towards the goal's picture. It needs no reading. */
export function GoalBar({ goal, coins, color, hasTitle = true }: GoalBarProps) {
  const toGo = coinsToGo(goal, coins);
  const standing = toGo === 0 ? 'Enough!' : `${toGo} to go`;
  return (
    <Row
      gap="sm"
      accessible
      role="img"
      aria-label={`Saving for ${goal.title}: ${standing}`}
      style={styles.row}
    >
      <Fill style={styles.words}>
        <Row gap="sm" wraps style={styles.spread}>
          {hasTitle ? (
            <Txt kind="large" color={color}>
              {goal.title}
            </Txt>
          ) : (
            <Meter share={1 - toGo / goal.price} color={color} />
          )}
          <Txt kind="largeBold" color={color}>
            {standing}
          </Txt>
        </Row>
        {hasTitle && (
          <Row>
            <Meter share={1 - toGo / goal.price} color={color} />
          </Row>
        )}
      </Fill>
      <TaskIcon icon={goal.icon} side={hasTitle ? 44 : 32} ground={colour.cautionTint} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch' },
  words: { gap: space.xs / 2 },
  spread: { justifyContent: 'space-between', rowGap: 0 },
});
