import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Button, RoundButton } from '@/components/Button';
import { FittedName, SMALLEST_NAME, widestWord } from '@/components/FittedName';
import { GoalBar } from '@/components/GoalBar';
import { LogOut } from '@/components/icons';
import { Row } from '@/components/Row';
import { CoinTotal, StreakTotal } from '@/components/Totals';
import { knownStreak, useActions, useFromChild } from '@/hooks/useAppStore';
import { useLayout } from '@/hooks/useLayout';
import { savingOf } from '@/rules/coins/goal';
import { palettes } from '@/theme/palettes';
import { radius, raised, space } from '@/theme/tokens';

const AVATAR = 48;
const ROOM_FOR_AVATAR = 380;
// Each with its gap.
const EXIT = { worded: 108, round: 56 };
// The screen's margins and the bar's padding.
const TAKEN = 2 * space.lg + 2 * space.md;

/** Stays in view above the list. */
export const ChecklistHeader = memo(function ChecklistHeader({ childId }: { childId: string }) {
  const { signOut } = useActions();
  const { width, fontScale, isTablet, isShort, isLow } = useLayout();
  const { coins, goal, streak, ...profile } = useFromChild(childId, (child, today) => ({
    name: child.name,
    colour: child.colour,
    coins: child.coinBalance,
    goal: savingOf(child),
    streak: knownStreak(child, today),
  }));
  const { solid, onSolid } = palettes[profile.colour];
  const beside = width - TAKEN - AVATAR - space.sm - EXIT.worded;
  const hasAvatar =
    width / fontScale >= ROOM_FOR_AVATAR && beside >= SMALLEST_NAME * widestWord(profile.name);
  const room = hasAvatar ? beside : width - TAKEN - EXIT.round;
  return (
    <View style={[styles.bar, { backgroundColor: solid }]}>
      <Row gap="sm">
        {hasAvatar && <Avatar child={profile} isOnSolid diameter={AVATAR} />}
        <View style={styles.identity}>
          <FittedName
            name={profile.name}
            room={room}
            largest={isLow ? SMALLEST_NAME : isTablet ? 32 : 24}
            color={onSolid}
            role="heading"
          />
          <StreakTotal streak={streak} color={onSolid} isBare />
          <CoinTotal coins={coins} color={onSolid} />
        </View>
        {hasAvatar ? (
          <Button label="Exit" look="plain" icon={LogOut} onPress={signOut} />
        ) : (
          <RoundButton label="Exit" icon={LogOut} onPress={signOut} />
        )}
      </Row>
      {goal && <GoalBar goal={goal} color={onSolid} hasTitle={!isShort} />}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    ...raised,
    gap: space.xs,
    // The list's own padding follows, and five tasks must fit below.
    marginBottom: -space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
  },
  identity: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xs,
  },
});
