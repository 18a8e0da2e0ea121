import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { FittedName } from '@/components/FittedName';
import { coinsText } from '@/components/labels';
import { Tappable } from '@/components/Tappable';
import { CoinTotal, flameText, streakText, StreakTotal } from '@/components/Totals';
import { useStreak, useToday } from '@/hooks/useAppStore';
import { dayOf } from '@/rules/days/day';
import { palettes } from '@/theme/palettes';
import { radius, raised, space } from '@/theme/tokens';
import type { Child } from '@/types/family';
import { TILE_PADDING, type TileShape } from './tileLayout';
import { glanceText, TodayGlance } from './TodayGlance';

interface ChildTileProps {
  child: Child;
  shape: TileShape;
  onPress: () => void;
}

export function ChildTile({ child, shape, onPress }: ChildTileProps) {
  const streak = useStreak(child);
  const today = useToday();
  const day = dayOf(child, today, today);
  const palette = palettes[child.colour];
  const { isWide, isLarge } = shape;
  const padding = isLarge ? space.xl : TILE_PADDING;
  const diameter = Math.max(
    48,
    Math.min(160, shape.width / (isWide && !isLarge ? 6 : 4), shape.height / (isWide ? 2 : 4)),
  );
  const room = shape.width - 2 * padding - (isWide ? diameter + padding : 0);
  const total = { color: palette.onSolid, kind: isLarge ? 'title' : 'largeBold' } as const;
  const totals = [coinsText(child.coinBalance), streakText(streak), flameText(streak)];
  return (
    <Tappable
      aria-label={[child.name, ...totals, glanceText(day)].join(', ')}
      onPress={onPress}
      style={[
        styles.tile,
        { backgroundColor: palette.solid, minHeight: shape.height, padding },
        isWide && { flexDirection: 'row', gap: padding },
      ]}
    >
      <Avatar child={child} diameter={diameter} isOnSolid />
      <View style={[isWide ? styles.beside : styles.below, { gap: padding / 2 }]}>
        <FittedName
          name={child.name}
          room={room}
          largest={isLarge ? 44 : 26}
          color={palette.onSolid}
          centred={!isWide}
        />
        <TodayGlance day={day} palette={palette} isLarge={isLarge} />
        <View style={[styles.totals, !isWide && styles.centred]}>
          <CoinTotal coins={child.coinBalance} {...total} />
          <StreakTotal streak={streak} {...total} />
        </View>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...raised,
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.lg,
  },
  beside: { flex: 1 },
  below: { alignSelf: 'stretch' },
  totals: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  // The icons have room of their own, and the narrowest tile needs the width.
  centred: { justifyContent: 'center', marginHorizontal: -space.sm },
});
