import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { FittedName } from '@/components/FittedName';
import { coinsText } from '@/components/labels';
import { Row } from '@/components/Row';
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
  ref: Ref<View>;
}

export function ChildTile({ child, shape, onPress, ref }: ChildTileProps) {
  const streak = useStreak(child);
  const today = useToday();
  const day = dayOf(child, today, today);
  const palette = palettes[child.colour];
  const { isLarge, isSlim } = shape;
  const isWide = shape.isWide || isSlim;
  const padding = isLarge ? space.xl : isSlim ? space.sm : TILE_PADDING;
  const diameter = isSlim
    ? 32
    : Math.max(
        48,
        Math.min(160, shape.width / (isWide && !isLarge ? 6 : 4), shape.height / (isWide ? 2 : 4)),
      );
  const room = shape.width - 2 * padding - (isWide ? diameter + padding : 0);
  const total = { color: palette.onSolid, kind: isLarge ? 'title' : 'largeBold' } as const;
  const totals = [coinsText(child.coinBalance), streakText(streak), flameText(streak)];
  const avatar = <Avatar child={child} diameter={diameter} isOnSolid />;
  const name = (
    <FittedName
      name={child.name}
      room={room}
      largest={isLarge ? 44 : 26}
      color={palette.onSolid}
      centred={!isWide}
    />
  );
  return (
    <Tappable
      ref={ref}
      aria-label={[child.name, ...totals, glanceText(day)].join(', ')}
      onPress={onPress}
      style={[
        styles.tile,
        { backgroundColor: palette.solid, minHeight: shape.height, padding },
        isWide && { flexDirection: 'row', gap: padding },
      ]}
    >
      {!isSlim && avatar}
      <View style={[isWide ? styles.beside : styles.below, { gap: padding / 2 }]}>
        {isSlim ? (
          <Row gap="sm">
            {avatar}
            {name}
          </Row>
        ) : (
          name
        )}
        <TodayGlance day={day} palette={palette} isLarge={isLarge} isSlim={isSlim} />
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
