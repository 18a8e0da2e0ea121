import { StyleSheet, View } from 'react-native';
import { isFlameLit, type Streak } from '@/rules/streak';
import { counted } from '@/rules/text';
import { colour } from '@/theme/tokens';
import { Flame, Star } from './icons';
import { Row } from './Row';
import { Txt } from './Txt';

export const coinsText = (coins: number): string => counted(coins, 'coin');
export const streakText = (streak: Streak): string => `Streak ${streak.current}`;
export const flameText = (streak: Streak): string =>
  isFlameLit(streak) ? 'Flame lit' : 'Flame not lit';

interface TotalProps {
  color: string;
  kind?: 'title' | 'largeBold' | 'body';
}

export function CoinTotal({ coins, color, kind = 'largeBold' }: TotalProps & { coins: number }) {
  return (
    <Row gap="xs">
      <View style={styles.icon}>
        <View style={styles.coin}>
          <Star size={12} color={colour.deepGold} fill={colour.deepGold} />
        </View>
      </View>
      <Txt kind={kind} color={color}>
        {coinsText(coins)}
      </Txt>
    </Row>
  );
}

/** Lit, the flame is filled and stands on a white disc. Unlit, it is an outline. */
export function StreakTotal({
  streak,
  color,
  kind = 'largeBold',
}: TotalProps & { streak: Streak }) {
  const isLit = isFlameLit(streak);
  return (
    <Row gap="xs">
      <View
        accessible
        role="img"
        aria-label={flameText(streak)}
        style={[styles.icon, isLit && styles.glow]}
      >
        <Flame size={22} color={isLit ? colour.flame : color} fill={isLit ? colour.gold : 'none'} />
      </View>
      <Txt kind={kind} color={color}>
        {streakText(streak)}
      </Txt>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { width: 30, height: 30, alignItems: 'center', justifyContent: 'center' },
  coin: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colour.deepGold,
    borderRadius: 12,
    backgroundColor: colour.gold,
  },
  glow: { borderRadius: 15, backgroundColor: colour.card },
});
