import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { GoalBar } from '@/components/GoalBar';
import { Tappable } from '@/components/Tappable';
import { StreakTotal } from '@/components/Totals';
import { CappedText, Txt } from '@/components/Txt';
import { useActions, useChild, useStreak } from '@/hooks/useAppStore';
import { useHasWaited } from '@/hooks/useHasWaited';
import { useLayout } from '@/hooks/useLayout';
import type { RouteProps } from '@/navigation/routes';
import { bringsGoalInReach, savingOf } from '@/rules/coins/goal';
import { awaitsCelebration, dayOf } from '@/rules/days/day';
import { isolate } from '@/rules/input/text';
import { isMilestone, isNewBest, milestoneToCelebrate } from '@/rules/streak/streak';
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
  const goal = savingOf(child);
  const { isShort } = useLayout();
  const canLeave = useHasWaited(IGNORE_TAPS_MS);
  const { solid, onSolid, deep } = palettes[child.colour];
  // As they were on opening, since being celebrated clears both.
  const [{ isForDay, reached }] = useState(() => ({
    isForDay: awaitsCelebration(dayOf(child, date, date)),
    reached: milestoneToCelebrate(child, date),
  }));
  const milestone = isForDay && isMilestone(streak.current) ? streak.current : reached;

  useEffect(() => {
    const timer = setTimeout(navigation.goBack, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [navigation]);

  useEffect(() => {
    void markCelebrated(date);
  }, [markCelebrated, date]);

  return (
    <SafeAreaView style={[styles.stage, { backgroundColor: solid }]}>
      <StatusBar style={onSolid === colour.ink ? 'dark' : 'light'} />
      <CappedText>
        <ScrollView contentContainerStyle={styles.grow}>
          <Tappable
            disabled={!canLeave}
            onPress={navigation.goBack}
            style={[styles.grow, styles.content, isShort && styles.tight]}
          >
            <View style={[styles.greeting, isShort && styles.across]}>
              <Txt kind={isShort ? 'emoji' : 'giantEmoji'} aria-hidden style={styles.picture}>
                {milestone ? '🏆' : '🎉'}
              </Txt>
              <Txt
                kind={isShort ? 'heading' : 'title'}
                color={onSolid}
                centred
              >{`Well done, ${isolate(child.name)}!`}</Txt>
            </View>
            <View style={[styles.card, isShort && styles.tight]}>
              {isForDay && <Reward child={child} date={date} color={deep} />}
              <StreakTotal streak={streak} color={colour.ink} kind="title" />
              {milestone !== null && (
                <Txt
                  kind="heading"
                  color={deep}
                  centred
                >{`${milestone < streak.current ? 'You passed ' : ''}${milestone} days in a row!`}</Txt>
              )}
              {isForDay && isNewBest(child, date) && (
                <Txt kind="heading" color={deep} centred>
                  New best!
                </Txt>
              )}
              {goal && <GoalBar goal={goal} color={deep} hasTitle={!isShort} />}
              {isForDay && goal && bringsGoalInReach(child, date) && (
                <Txt
                  kind="heading"
                  color={deep}
                  centred
                >{`${goal.icon} You have earned enough!`}</Txt>
              )}
            </View>
            <Txt kind="large" color={onSolid} centred>
              Tap to go on
            </Txt>
          </Tappable>
        </ScrollView>
      </CappedText>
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
  greeting: { alignItems: 'center', gap: space.md, maxWidth: '100%' },
  across: { flexDirection: 'row' },
  picture: { flexShrink: 0 },
  tight: { gap: space.xs, padding: space.md },
});
