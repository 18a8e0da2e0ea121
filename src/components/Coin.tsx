import { StyleSheet, View } from 'react-native';
import { colour, radius } from '@/theme/tokens';
import { Star } from './icons';

export function Coin({ diameter = 24 }: { diameter?: number }) {
  return (
    <View style={[styles.coin, { width: diameter, height: diameter, borderWidth: diameter / 12 }]}>
      <Star size={diameter / 2} color={colour.deepGold} fill={colour.deepGold} />
    </View>
  );
}

const styles = StyleSheet.create({
  coin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colour.deepGold,
    borderRadius: radius.full,
    backgroundColor: colour.gold,
  },
});
