import { StyleSheet, View } from 'react-native';
import { MoreCue } from '@/components/MoreCue';
import type { ScrollWatch } from '@/components/scrollWatch';
import { Txt } from '@/components/Txt';
import { isBetweenRoutines, untickedIds } from '@/rules/days/day';
import type { Palette } from '@/theme/palettes';
import { size, space } from '@/theme/tokens';
import { MorningPraise } from './MorningPraise';
import { Progress } from './Progress';
import { useFromToday } from './useFromToday';

interface ChecklistFooterProps {
  childId: string;
  palette: Palette;
  watch: ScrollWatch;
}

export function ChecklistFooter({ childId, palette, watch }: ChecklistFooterProps) {
  const { leftIds, total, isMorningDone, isRejected } = useFromToday(childId, (tasks, day) => ({
    leftIds: untickedIds(tasks),
    total: tasks.length,
    isMorningDone: isBetweenRoutines(tasks),
    isRejected: day.record?.state === 'rejected',
  }));
  if (isRejected) {
    return (
      <Txt kind="largeBold" centred>
        Today was not counted.
      </Txt>
    );
  }
  return (
    <View style={styles.footer}>
      <MorningPraise isDue={isMorningDone} palette={palette} />
      <Progress done={total - leftIds.length} total={total} color={palette.solid} />
      <MoreCue watch={watch} ids={leftIds} />
    </View>
  );
}

const styles = StyleSheet.create({
  // As high with the cue as without it, so that the list keeps its size.
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.control,
    marginVertical: -space.xs,
  },
});
