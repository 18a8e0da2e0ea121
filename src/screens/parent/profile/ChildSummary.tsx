import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { GoalBar } from '@/components/GoalBar';
import { coinsText, DATE, waitingText } from '@/components/labels';
import { Row } from '@/components/Row';
import { CoinTotal, StreakTotal } from '@/components/Totals';
import { Txt } from '@/components/Txt';
import { useChild, useStreak } from '@/hooks/useAppStore';
import { formatDate } from '@/rules/calendar/dates';
import { savingOf } from '@/rules/coins/goal';
import { palettes } from '@/theme/palettes';
import { space } from '@/theme/tokens';

/** The card in the child's colour: coins, and the streak with its story. */
export function ChildSummary({ childId }: { childId: string }) {
  const child = useChild(childId);
  const streak = useStreak(child);
  const goal = savingOf(child);
  const { began, previousEnd } = streak;
  const { solid, onSolid: color } = palettes[child.colour];
  const lines = [
    began ? `Began on ${formatDate(began, DATE.withYear)}.` : 'No run is going.',
    previousEnd &&
      `The previous run ended on ${formatDate(previousEnd.date, DATE.withYear)}, which was ${previousEnd.verdict}.`,
  ];
  const waiting = child.coinsWaiting > 0 ? `, ${waitingText(child.coinsWaiting)}` : '';
  return (
    <Card style={[styles.card, { backgroundColor: solid }]}>
      <Row wraps style={styles.spread}>
        <CoinTotal coins={child.coinBalance} color={color} />
        <Txt color={color}>{`${coinsText(child.coinsPerDay)} a day${waiting}`}</Txt>
      </Row>
      {goal && <GoalBar goal={goal} color={color} />}
      <Row wraps style={styles.spread}>
        <StreakTotal streak={streak} color={color} />
        <Txt color={color}>{`Best ${streak.best}`}</Txt>
      </Row>
      {lines.map(
        (line) =>
          line && (
            <Txt key={line} kind="small" color={color}>
              {line}
            </Txt>
          ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  spread: { justifyContent: 'space-between', rowGap: 0 },
});
