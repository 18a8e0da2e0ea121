import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { COINS_WAIT } from '@/components/labels';
import { coinsText, StreakTotal } from '@/components/Totals';
import { Txt } from '@/components/Txt';
import { useActions, useFamily, useStreak } from '@/hooks/useAppStore';
import { useHasSettled } from '@/hooks/useHasSettled';
import type { RouteProps } from '@/navigation/routes';
import { coinsOf, currentDay } from '@/rules/days';
import { childOf } from '@/rules/lookup';
import { isMilestone } from '@/rules/streak';
import { palettes } from '@/theme/palettes';
import { colour, radius, raised, space } from '@/theme/tokens';
import { Confetti } from './components/Confetti';

const SHOWN_MS = 4000;
// Longer than an adult's double tap, because a child's is slower.
const IGNORE_TAPS_MS = 800;

export function Celebration({ navigation, route }: RouteProps<'Celebration'>) {
  const { childId, date } = route.params;
  const { markCelebrated } = useActions();
  const family = useFamily();
  const streak = useStreak(childId);
  const hasSettled = useHasSettled({ ms: IGNORE_TAPS_MS });
  const child = childOf(family, childId);
  const day = currentDay(family, childId, date);
  const { solid, onSolid, deep } = palettes[child.theme];
  const hasMilestone = isMilestone(streak.current);

  useEffect(() => {
    void markCelebrated(date);
    const timer = setTimeout(navigation.goBack, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [markCelebrated, date, navigation]);

  return (
    <SafeAreaView style={[styles.stage, { backgroundColor: solid }]}>
      <StatusBar style={onSolid === colour.ink ? 'dark' : 'light'} />
      <ScrollView contentContainerStyle={styles.grow}>
        <Pressable
          role="button"
          disabled={!hasSettled}
          onPress={navigation.goBack}
          style={[styles.grow, styles.content]}
        >
          <Txt kind="giantEmoji" aria-hidden>
            {hasMilestone ? '🏆' : '🎉'}
          </Txt>
          <Txt kind="title" color={onSolid} centred>{`Well done, ${child.name}!`}</Txt>
          <View style={styles.card}>
            <Txt kind="giant" color={deep} centred>{`+${coinsText(day.reward)}`}</Txt>
            {coinsOf(day).waiting > 0 && (
              <Txt kind="large" centred>
                {COINS_WAIT}
              </Txt>
            )}
            <StreakTotal streak={streak} color={colour.ink} kind="title" />
            {hasMilestone && (
              <Txt kind="heading" color={deep} centred>{`${streak.current} days in a row!`}</Txt>
            )}
            {day.newBest && streak.current === streak.best && (
              <Txt kind="heading" color={deep} centred>
                New best!
              </Txt>
            )}
          </View>
          <Txt kind="large" color={onSolid} centred>
            Tap to go on
          </Txt>
        </Pressable>
      </ScrollView>
      <Confetti />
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
    userSelect: 'none',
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
