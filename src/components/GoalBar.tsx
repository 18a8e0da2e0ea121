import { StyleSheet } from 'react-native';
import type { Saving } from '@/rules/coins/goal';
import { colour, space } from '@/theme/tokens';
import { Meter } from './Meter';
import { Fill, Row } from './Row';
import { TaskIcon } from './TaskIcon';
import { Txt } from './Txt';

interface GoalBarProps {
  goal: Saving;
  color: string;
  hasTitle?: boolean;
}

/** A bar that fills towards the goal's picture. It needs no reading. */
export function GoalBar({ goal, color, hasTitle = true }: GoalBarProps) {
  const { toEarn, heldShare, waitingShare } = goal;
  const standing = toEarn > 0 ? `${toEarn} to go` : waitingShare > 0 ? 'Soon!' : 'Enough!';
  const meter = <Meter share={heldShare} faintShare={waitingShare} color={color} />;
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
            meter
          )}
          <Txt kind="largeBold" color={color}>
            {standing}
          </Txt>
        </Row>
        {hasTitle && <Row>{meter}</Row>}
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
