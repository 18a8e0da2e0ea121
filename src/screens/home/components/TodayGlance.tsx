import { StyleSheet, View } from 'react-native';
import { slotOffText, slotProgressText } from '@/components/labels';
import { Row } from '@/components/Row';
import { SlotBar, SlotOff } from '@/components/SlotBar';
import { Txt } from '@/components/Txt';
import { VerdictMark } from '@/components/VerdictMark';
import { progressBySlot, tasksOf, type Day } from '@/rules/days/day';
import { isDone, type Verdict } from '@/rules/streak/verdict';
import type { Palette } from '@/theme/palettes';
import { radius, space } from '@/theme/tokens';
import { SLOTS } from '@/types/family';

const WORDS: Partial<Record<Verdict, string>> = { off: 'Day off', rejected: 'Not counted' };

/** Morning and evening, each with its progress or, if it is off, with none. */
function halvesOf(day: Day) {
  const started = progressBySlot(tasksOf(day));
  return SLOTS.map((slot) => ({ slot, progress: started.find((one) => one.slot === slot) })).filter(
    ({ slot, progress }) => progress ?? day.halvesOff.includes(slot),
  );
}

export function glanceText(day: Day): string {
  if (day.verdict === 'pending') {
    return halvesOf(day)
      .map(({ slot, progress }) => (progress ? slotProgressText(progress) : slotOffText(slot)))
      .join(', ');
  }
  return isDone(day.verdict) ? 'All done' : (WORDS[day.verdict] ?? 'Rest day');
}

interface TodayGlanceProps {
  day: Day;
  palette: Palette;
  isLarge: boolean;
  isSlim: boolean;
}

/** Today in shapes, for a child who does not read. */
export function TodayGlance({ day, palette, isLarge, isSlim }: TodayGlanceProps) {
  const color = palette.onSolid;
  const iconSize = isLarge ? 36 : 22;
  const minHeight = 2 * iconSize + space.xs + 2 * space.sm;
  return (
    <View
      style={[styles.badge, { backgroundColor: palette.badge, minHeight }, isSlim && styles.slim]}
    >
      {day.verdict === 'pending' ? (
        halvesOf(day).map(({ slot, progress }) => (
          <View key={slot} style={isSlim && styles.half}>
            {progress ? (
              <SlotBar {...progress} color={color} iconSize={iconSize} />
            ) : (
              <SlotOff slot={slot} color={color} iconSize={iconSize} hasWords={false} />
            )}
          </View>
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
  slim: { flexDirection: 'row', alignItems: 'center', minHeight: 32, paddingVertical: 0 },
  half: { flex: 1 },
  centred: { justifyContent: 'center' },
});
