import { StyleSheet, View } from 'react-native';
import { slotProgressText } from '@/components/labels';
import { Row } from '@/components/Row';
import { SlotBar } from '@/components/SlotBar';
import { Txt } from '@/components/Txt';
import { VerdictMark } from '@/components/VerdictMark';
import { progressBySlot, tasksOf, type Day } from '@/rules/days/day';
import { isDone, type Verdict } from '@/rules/streak/verdict';
import type { Palette } from '@/theme/palettes';
import { radius, space } from '@/theme/tokens';

const WORDS: Partial<Record<Verdict, string>> = { off: 'Day off', rejected: 'Not counted' };

export function glanceText(day: Day): string {
  if (day.verdict === 'pending')
    return progressBySlot(tasksOf(day)).map(slotProgressText).join(', ');
  return isDone(day.verdict) ? 'All done' : (WORDS[day.verdict] ?? 'Rest day');
}

interface TodayGlanceProps {
  day: Day;
  palette: Palette;
  isLarge: boolean;
}

/** Today in shapes, for a child who does not read. */
export function TodayGlance({ day, palette, isLarge }: TodayGlanceProps) {
  const color = palette.onSolid;
  const iconSize = isLarge ? 36 : 22;
  const minHeight = 2 * iconSize + space.xs + 2 * space.sm;
  return (
    <View style={[styles.badge, { backgroundColor: palette.badge, minHeight }]}>
      {day.verdict === 'pending' ? (
        progressBySlot(tasksOf(day)).map((progress) => (
          <SlotBar key={progress.slot} {...progress} color={color} iconSize={iconSize} />
        ))
      ) : (
        <Row gap="xs" wraps style={styles.centred}>
          <VerdictMark verdict={isDone(day.verdict) ? 'completed' : day.verdict} color={color} />
          <Txt kind={isLarge ? 'title' : 'largeBold'} color={color} centred>
            {glanceText(day)}
          </Txt>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { justifyContent: 'center', gap: space.xs, padding: space.sm, borderRadius: radius.md },
  centred: { justifyContent: 'center' },
});
