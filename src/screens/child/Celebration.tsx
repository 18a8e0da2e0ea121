import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Tappable } from '@/components/Tappable';
import { StreakTotal } from '@/components/Totals';
import { Txt } from '@/components/Txt';
import { useActions, useChild, useStreak } from '@/hooks/useAppStore';
import { useHasPainted } from '@/hooks/useAfterPaint';
import { useHasWaited } from '@/hooks/useHasWaited';
import type { RouteProps } from '@/navigation/routes';
import { isMilestone, isNewBest } from '@/rules/streak/streak';
import { isolate } from '@/rules/input/text';
import { palettes } from '@/theme/palettes';
import { colour, radius, raised, space } from '@/theme/tokens';
import { Confetti } from './components/Confetti';
import { Reward } from './components/Reward';

const SHOWN_MS = 4000;
// A child who is still tapping down the list must not tap the celebration away.
const IGNORE_TAPS_MS = 800;

export function Celebration({ navigation, route }: RouteProps<'Celebration'>) {
  const { childId, date } = route.params;
  const { markCelebrated } = useActions();
  const child = useChild(childId);
  const streak = useStreak(child);
  const canLeave = useHasWaited(IGNORE_TAPS_MS);
  const hasPainted = useHasPainted();
  const { solid, onSolid, deep } = palettes[child.colour];
  const hasMilestone = isMilestone(streak.current);

  useEffect(() => {
    const timer = setTimeout(navigation.goBack, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [navigation]);

  useEffect(() => {
    if (hasPainted) void markCelebrated(date);
  }, [hasPainted, markCelebrated, date]);

  return (
    <SafeAreaView style={[styles.stage, { backgroundColor: solid }]}>
      <StatusBar style={onSolid === colour.ink ? 'dark' : 'light'} />
      <ScrollView contentContainerStyle={styles.grow}>
        <Tappable
          disabled={!canLeave}
          onPress={navigation.goBack}
          style={[styles.grow, styles.content]}
        >
          <Txt kind="giantEmoji" aria-hidden>
            {hasMilestone ? '🏆' : '🎉'}
          </Txt>
          <Txt kind="title" color={onSolid} centred>{`Well done, ${isolate(child.name)}!`}</Txt>
          <View style={styles.card}>
            <Reward child={child} date={date} color={deep} />
            <StreakTotal streak={streak} color={colour.ink} kind="title" />
            {hasMilestone && (
              <Txt kind="heading" color={deep} centred>{`${streak.current} days in a row!`}</Txt>
            )}
            {isNewBest(child, date) && (
              <Txt kind="heading" color={deep} centred>
                New best!
              </Txt>
            )}
          </View>
          <Txt kind="large" color={onSolid} centred>
            Tap to go on
          </Txt>
        </Tappable>
      </ScrollView>
      {hasPainted && <Confetti />}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  grow: { flexGrow: 1 },
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.lg,
  },
  card: {
    ...raised,
    alignItems: 'center',
    gap: space.sm,
    width: '100%',
    maxWidth: 400,
    padding: space.xl,
    borderRadius: radius.lg,
  },
});
