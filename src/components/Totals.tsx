import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { isFlameLit, type Streak } from '@/rules/streak/streak';
import { colour } from '@/theme/tokens';
import { Coin } from './Coin';
import { Flame } from './icons';
import { coinsText } from './labels';
import { Row } from './Row';
import { Txt } from './Txt';

export const streakText = (streak: Streak): string => `Streak ${streak.current}`;
export const flameText = (streak: Streak): string =>
  isFlameLit(streak) ? 'Flame lit' : 'Flame not lit';

interface TotalProps {
  color: string;
  kind?: 'title' | 'largeBold' | 'body';
}

export const CoinTotal = memo(function CoinTotal(props: TotalProps & { coins: number }) {
  const { coins, color, kind = 'largeBold' } = props;
  return (
    <Row gap="xs">
      <View style={styles.icon}>
        <Coin />
      </View>
      <Txt kind={kind} color={color}>
        {coinsText(coins)}
      </Txt>
    </Row>
  );
});

/** Lit, the flame is filled and stands on a white disc. Unlit, it is an outline. */
export function StreakTotal(props: TotalProps & { streak: Streak; isBare?: boolean }) {
  const { streak, isBare, color, kind = 'largeBold' } = props;
  const isLit = isFlameLit(streak);
  return (
    <Row gap="xs">
      <View
        accessible
        role="img"
        aria-label={isBare ? 'Streak' : flameText(streak)}
        style={[styles.icon, isLit && styles.glow]}
      >
        <Flame size={22} color={isLit ? colour.flame : color} fill={isLit ? colour.gold : 'none'} />
      </View>
      <Txt kind={kind} color={color}>
        {isBare ? streak.current : streakText(streak)}
      </Txt>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { width: 30, height: 30, alignItems: 'center', justifyContent: 'center' },
  glow: { borderRadius: 15, backgroundColor: colour.card },
});
