import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Trophy } from '@/components/icons';
import { Row } from '@/components/Row';
import { StreakTotal } from '@/components/Totals';
import { Txt } from '@/components/Txt';
import { VerdictMark } from '@/components/VerdictMark';
import { useFamily, useStreak, useToday } from '@/hooks/useAppStore';
import { formatDate } from '@/rules/dates';
import type { Streak } from '@/rules/streak';
import { isDone, recentVerdicts, type JudgedDate, type Verdict } from '@/rules/verdict';
import { space } from '@/theme/tokens';

const SPOKEN: Record<Verdict, string> = {
  completed: 'done',
  verified: 'done',
  rejected: 'not counted',
  missed: 'missed',
  pending: 'to do',
  rest: 'rest day',
  beforeStart: 'before you started',
};

function encouragement({ today, current, previousEnd }: Streak): string {
  if (today === 'rejected') return 'Tomorrow is a fresh start.';
  if (isDone(today)) return 'All done for today!';
  if (today !== 'pending')
    return current > 0 ? 'Rest day. Your streak is safe.' : 'Today is a rest day.';
  const goal = `Finish today to reach ${current + 1}!`;
  return current === 0 && previousEnd ? `A fresh start! ${goal}` : goal;
}

interface StripDayProps extends JudgedDate {
  isToday: boolean;
  color: string;
}

const StripDay = memo(function StripDay({ date, verdict, isToday, color }: StripDayProps) {
  const name = isToday ? 'Today' : formatDate(date, 'EEEE');
  return (
    <View accessible role="img" aria-label={`${name}: ${SPOKEN[verdict]}`} style={styles.day}>
      <VerdictMark verdict={verdict} color={color} />
      <Txt
        kind={isToday ? 'largeBold' : 'large'}
        color={color}
        maxFontSizeMultiplier={1.5}
        style={isToday && styles.today}
      >
        {formatDate(date, 'EEEEE')}
      </Txt>
    </View>
  );
});

interface StreakPanelProps {
  childId: string;
  color: string;
}

export function StreakPanel({ childId, color }: StreakPanelProps) {
  const today = useToday();
  const streak = useStreak(childId);
  const week = recentVerdicts(useFamily(), childId, today, 7);
  return (
    <>
      <Row gap="xs" wraps style={styles.spread}>
        <StreakTotal streak={streak} color={color} />
        <Row gap="xs">
          <Trophy size={20} color={color} />
          <Txt kind="large" color={color}>{`Best ${streak.best}`}</Txt>
        </Row>
      </Row>
      <Row gap="xs" style={styles.spread}>
        {week.map((day) => (
          <StripDay key={day.date} {...day} isToday={day.date === today} color={color} />
        ))}
      </Row>
      <Txt kind="large" color={color}>
        {encouragement(streak)}
      </Txt>
    </>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: space.xs / 2 },
  today: { textDecorationLine: 'underline' },
});
