import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Hourglass, Trophy } from '@/components/icons';
import { waitingText } from '@/components/labels';
import { Row } from '@/components/Row';
import { StreakTotal } from '@/components/Totals';
import { Txt } from '@/components/Txt';
import { VerdictMark } from '@/components/VerdictMark';
import { useAfterPaint, useHasPainted } from '@/hooks/useAfterPaint';
import { useStreak, useToday } from '@/hooks/useAppStore';
import { useLayout } from '@/hooks/useLayout';
import { formatDate } from '@/rules/calendar/dates';
import type { Streak } from '@/rules/streak/streak';
import { isDone, recentVerdicts, type JudgedDate, type Verdict } from '@/rules/streak/verdict';
import { palettes, type Palette } from '@/theme/palettes';
import { radius, space } from '@/theme/tokens';
import type { Child } from '@/types/family';

const SPOKEN: Record<Verdict, string> = {
  completed: 'done',
  verified: 'done',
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
  if (today === 'off') return 'Day off. Your streak is safe.';
  if (today !== 'pending') {
    return current > 0 ? 'Rest day. Your streak is safe.' : 'Today is a rest day.';
  }
  if (current > 0) return `Finish today for ${current + 1} days in a row!`;
  return previousEnd ? 'Finish today for a fresh start!' : 'Finish today to start a streak!';
}

function StripDay({
  date,
  verdict,
  isToday,
  color,
}: JudgedDate & { isToday: boolean; color: string }) {
  // The marks keep their room in the first frame, and are drawn just after it.
  const hasPainted = useHasPainted();
  const shown = isDone(verdict) ? 'completed' : verdict;
  const name = formatDate(date, 'EEEE');
  const spoken = `${isToday ? 'Today' : name}: ${SPOKEN[verdict]}`;
  return (
    <View accessible role="img" aria-label={spoken} style={styles.day}>
      <VerdictMark verdict={hasPainted ? shown : 'ahead'} color={color} />
      <Txt
        kind={isToday ? 'largeBold' : 'large'}
        color={color}
        maxFontSizeMultiplier={1.5}
        style={isToday && styles.today}
      >
        {name.charAt(0)}
      </Txt>
    </View>
  );
}

interface PanelProps {
  streak: Streak;
  week: JudgedDate[];
  coinsWaiting: number;
  palette: Palette;
}

function Panel({ streak, week, coinsWaiting, palette }: PanelProps) {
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

// A tick makes all of these anew and changes none of them.
const SteadyPanel = memo(Panel, (a, b) => JSON.stringify(a) === JSON.stringify(b));

export function StreakPanel(props: { child: Child }) {
  // A tick is drawn before the history is walked again.
  const child = useAfterPaint(props.child);
  return (
    <SteadyPanel
      streak={useStreak(child)}
      week={recentVerdicts(child, useToday(), 7)}
      coinsWaiting={child.coinsWaiting}
      palette={palettes[child.colour]}
    />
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
