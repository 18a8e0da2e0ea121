import { StyleSheet, View } from 'react-native';
import { capitalised, DATE, dayText } from '@/components/labels';
import { Txt } from '@/components/Txt';
import { useToday } from '@/hooks/useAppStore';
import { dayOf } from '@/rules/days/day';
import { decisionsFor } from '@/rules/days/dayEvents';
import { DecisionButtons } from '@/screens/parent/days/DecisionButtons';
import type { AskedDecision } from '@/screens/parent/days/DecisionDialog';
import { radius, space, tones } from '@/theme/tokens';
import type { Child, DateKey } from '@/types/family';

interface BrokenRunProps {
  child: Child;
  date: DateKey;
  onAsk: (asked: AskedDecision) => void;
}

/** The recent missed day that ended a run, with its mends. */
export function BrokenRun({ child, date, onAsk }: BrokenRunProps) {
  const today = useToday();
  const when = dayText(date, today, DATE.short);
  return (
    <View style={styles.box}>
      <Txt kind="bold" color={tones.caution.text}>
        {`${capitalised(when)} was missed, which ended a streak.`}
      </Txt>
      <DecisionButtons
        types={decisionsFor(dayOf(child, date, today))}
        subject={`for ${child.name}: ${when}`}
        onPress={(type) => onAsk({ childId: child.id, date, type })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: tones.caution.ground,
  },
});
