import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Tappable } from '@/components/Tappable';
import { coinsText, CoinTotal, flameText, streakText, StreakTotal } from '@/components/Totals';
import { Txt } from '@/components/Txt';
import { useStreak } from '@/hooks/useAppStore';
import { palettes } from '@/theme/palettes';
import { radius, raised, space } from '@/theme/tokens';
import type { Child } from '@/types/family';

interface ChildTileProps {
  child: Child;
  onPress: () => void;
}

export function ChildTile({ child, onPress }: ChildTileProps) {
  const streak = useStreak(child.id);
  const { solid, onSolid, badge } = palettes[child.theme];
  const spoken = [child.name, coinsText(child.coinBalance), streakText(streak), flameText(streak)];
  return (
    <Tappable
      aria-label={spoken.join(', ')}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: solid }]}
    >
      <Avatar child={child} diameter={72} onTheme />
      <Txt kind="title" color={onSolid} centred>
        {child.name}
      </Txt>
      <View style={[styles.badge, { backgroundColor: badge }]}>
        <CoinTotal coins={child.coinBalance} color={onSolid} />
        <StreakTotal streak={streak} color={onSolid} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...raised,
    flexGrow: 1,
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    paddingTop: space.lg,
    borderRadius: radius.lg,
  },
  badge: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.lg,
    marginTop: 'auto',
    padding: space.sm,
    borderRadius: radius.md,
  },
});
