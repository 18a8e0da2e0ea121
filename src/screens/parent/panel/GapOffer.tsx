import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { capitalised, DATE, rangeText } from '@/components/labels';
import { Txt } from '@/components/Txt';
import { useStreak, useToday } from '@/hooks/useAppStore';
import { gapToMend, streakIfMended } from '@/rules/streak/gap';
import { ChangeDialog } from '@/screens/parent/components/ChangeDialog';
import { DecisionButtons } from '@/screens/parent/days/DecisionButtons';
import type { AskedDecision } from '@/screens/parent/days/DecisionDialog';
import { colour, radius, space, tones } from '@/theme/tokens';
import type { Child } from '@/types/family';

type Mend = 'count' | 'dayOff';

const WORDS = {
  count: {
    title: 'Count these days?',
    confirmLabel: 'Count the days',
    text: 'They count as done, and are paid now.',
  },
  dayOff: {
    title: 'Make these days off?',
    confirmLabel: 'Give the days off',
    text: 'They neither count nor break the streak, and pay nothing.',
  },
};

interface GapOfferProps {
  child: Child;
  onAsk: (asked: AskedDecision) => void;
}

/** The missed days that ended the last run, to be mended all at once. */
export function GapOffer({ child, onAsk }: GapOfferProps) {
  const today = useToday();
  const streak = useStreak(child);
  const [mend, setMend] = useState<Mend | null>(null);
  const dates = gapToMend(child, streak, today);
  const [from, to] = [dates[0], dates.at(-1)];
  if (!from || !to) return null;
  const when = rangeText({ from, to }, today, DATE.short);
  const missed =
    from === to ? `${capitalised(when)} was missed` : `${dates.length} days were missed, ${when}`;
  return (
    <View style={styles.box}>
      <Txt kind="bold">{`${missed}, which ended a streak.`}</Txt>
      <Txt
        kind="small"
        color={colour.softInk}
      >{`Mended, the streak is ${streakIfMended(streak, 0)}, or ${streakIfMended(streak, dates.length)} if counted.`}</Txt>
      <DecisionButtons<Mend>
        types={['count', 'dayOff']}
        subject={`for ${child.name}: ${when}`}
        onPress={(type) =>
          from === to ? onAsk({ childId: child.id, date: from, type }) : setMend(type)
        }
      />
      {mend && (
        <ChangeDialog
          {...WORDS[mend]}
          childIds={[child.id]}
          change={{ kind: 'mendGap', dates, mend }}
          onClose={() => setMend(null)}
        >
          <Txt>{`${missed}. ${WORDS[mend].text}`}</Txt>
        </ChangeDialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: tones.quiet.ground,
  },
});
