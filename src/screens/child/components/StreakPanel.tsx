import { StyleSheet, View } from 'react-native';
import { Hourglass, Trophy } from '@/components/icons';
import { waitingText } from '@/components/labels';
import { Row } from '@/components/Row';
import { StreakTotal } from '@/components/Totals';
import { MOST_GROWTH, Txt } from '@/components/Txt';
import { VerdictMark } from '@/components/VerdictMark';
import { knownStreak, useFromChild } from '@/hooks/useAppStore';
import { useLayout } from '@/hooks/useLayout';
import { formatDate } from '@/rules/calendar/dates';
import { effortOn } from '@/rules/days/effort';
import type { Streak } from '@/rules/streak/streak';
import { isDone, recentVerdicts, type JudgedDate, type Verdict } from '@/rules/streak/verdict';
import type { Palette } from '@/theme/palettes';
import { radius, space } from '@/theme/tokens';

const SPOKEN: Record<Verdict, string> = {
  completed: 'done',
  verified: 'done',
  counted: 'done',
  off: 'day off',
  rejected: 'not counted',
  missed: 'missed',
  pending: 'to do',
  rest: 'rest day',
  beforeStart: 'before you started',
  ahead: 'to come',
};

function encouragement({ today, current, previousEnd }: Streak): string {
  if (today === 'rejected') return 'Tomorrow is a fresh start.';
  if (isDone(today)) return 'All done for today!';
  if (today === 'off') return current > 0 ? 'Day off. Your streak is safe.' : 'Today is a day off.';
  if (today !== 'pending') {
    return current > 0 ? 'Rest day. Your streak is safe.' : 'Today is a rest day.';
  }
  if (current > 0) return `Finish today for ${current + 1} days in a row!`;
  return previousEnd ? 'Finish today for a fresh start!' : 'Finish today to start a streak!';
}

interface StripDayProps extends JudgedDate {
  effort: number;
  isToday: boolean;
  color: string;
}

function StripDay({ date, verdict, effort, isToday, color }: StripDayProps) {
  const shown = isDone(verdict) ? 'completed' : verdict;
  const name = formatDate(date, 'EEEE');
  const spoken = `${isToday ? 'Today' : name}: ${effort > 0 ? 'partly done' : SPOKEN[verdict]}`;
  return (
    <View accessible role="img" aria-label={spoken} style={styles.day}>
      <VerdictMark verdict={shown} effort={effort} color={color} />
      <Txt
        kind={isToday ? 'largeBold' : 'large'}
        color={color}
        maxFontSizeMultiplier={MOST_GROWTH}
        style={isToday && styles.today}
      >
        {name.charAt(0)}
      </Txt>
    </View>
  );
}

export function StreakPanel({ childId, palette }: { childId: string; palette: Palette }) {
  const { streak, week, coinsWaiting } = useFromChild(childId, (child, today) => ({
    streak: knownStreak(child, today),
    week: recentVerdicts(child, today, 7).map((day) => ({ ...day, effort: effortOn(child, day) })),
    coinsWaiting: child.coinsWaiting,
  }));
  const { hasTwoColumns } = useLayout();
  const color = palette.deep;
  return (
    <View style={[styles.panel, { backgroundColor: palette.tint }, hasTwoColumns && styles.across]}>
      <Row wraps style={styles.spread}>
        <StreakTotal streak={streak} color={color} />
        <Row gap="xs">
          <Trophy size={20} color={color} />
          <Txt kind="large" color={color}>{`Best ${streak.best}`}</Txt>
        </Row>
      </Row>
      <Row gap={hasTwoColumns ? 'lg' : 'xs'} style={styles.spread}>
        {week.map((day) => (
          <StripDay key={day.date} {...day} isToday={day === week.at(-1)} color={color} />
        ))}
      </Row>
      <Txt kind="large" color={color}>
        {encouragement(streak)}
      </Txt>
      {coinsWaiting > 0 && (
        <Row gap="xs">
          <Hourglass size={20} color={color} />
          <Txt kind="largeBold" color={color}>{`${waitingText(coinsWaiting)} for a parent`}</Txt>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
  },
  across: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.xl,
  },
  spread: { justifyContent: 'space-between' },
  day: { alignItems: 'center' },
  today: { textDecorationLine: 'underline' },
});
