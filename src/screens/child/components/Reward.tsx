import { StyleSheet } from 'react-native';
import { Coin } from '@/components/Coin';
import { COINS_WAIT, coinsText } from '@/components/labels';
import { Row } from '@/components/Row';
import { Txt } from '@/components/Txt';
import { coinsFromFinishing } from '@/rules/coins/earnings';
import type { Child, DateKey } from '@/types/family';

const MOST_COINS_DRAWN = 10;

interface RewardProps {
  child: Child;
  date: DateKey;
  color: string;
}

export function Reward({ child, date, color }: RewardProps) {
  const { coins, areWaiting } = coinsFromFinishing(child, date);
  if (coins === 0) {
    return (
      <Txt kind="title" color={color} centred>
        You did it all!
      </Txt>
    );
  }
  return (
    <>
      <Row gap="xs" wraps testID="coins" style={styles.coins}>
        {Array.from({ length: Math.min(coins, MOST_COINS_DRAWN) }, (_, index) => (
          <Coin key={index} diameter={42} />
        ))}
      </Row>
      <Txt kind="giant" color={color} centred>{`+${coinsText(coins)}`}</Txt>
      <Txt kind="large" centred>
        {areWaiting ? COINS_WAIT : `You now have ${coinsText(child.coinBalance)}`}
      </Txt>
    </>
  );
}

const styles = StyleSheet.create({
  // Five to a line.
  coins: { justifyContent: 'center', maxWidth: 230 },
});
