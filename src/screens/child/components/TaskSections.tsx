import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChevronDown } from '@/components/icons';
import { SLOT_LABELS } from '@/components/labels';
import { Row } from '@/components/Row';
import { SLOT_ICONS, SlotOff } from '@/components/SlotBar';
import { Tappable } from '@/components/Tappable';
import { TaskIcon } from '@/components/TaskIcon';
import { Txt } from '@/components/Txt';
import { useLayout } from '@/hooks/useLayout';
import { inSlot, isBetweenRoutines } from '@/rules/days/day';
import { allows } from '@/rules/days/dayEvents';
import type { Palette } from '@/theme/palettes';
import { colour, radius, size, space } from '@/theme/tokens';
import { SLOTS, type Slot } from '@/types/family';
import { rowStyles, TaskRow, type RowLook } from './TaskRow';
import { useFromToday } from './useFromToday';

const SlotHeading = memo(function SlotHeading({ slot, color }: { slot: Slot; color: string }) {
  const Icon = SLOT_ICONS[slot];
  return (
    <Row gap="sm">
      <Icon size={24} color={color} />
      <Txt kind="heading" role="heading">
        {SLOT_LABELS[slot]}
      </Txt>
    </Row>
  );
});

function FoldedMorning({ palette, isLarge, onPress }: RowLook & { onPress: () => void }) {
  return (
    <Tappable
      aria-label="Morning done!"
      aria-expanded={false}
      onPress={onPress}
      style={[rowStyles.row, isLarge && rowStyles.large, { backgroundColor: palette.tint }]}
    >
      <TaskIcon icon="🌞" side={isLarge ? 72 : 52} ground={palette.picture} />
      <Txt kind={isLarge ? 'title' : 'heading'} color={palette.deep} style={rowStyles.title}>
        Morning done!
      </Txt>
      <ChevronDown size={32} color={palette.deep} />
    </Tappable>
  );
}

function HalfOff({ slot, palette }: { slot: Slot; palette: Palette }) {
  return (
    <Row accessible style={[styles.off, { backgroundColor: palette.tint }]}>
      <SlotOff slot={slot} color={palette.deep} iconSize={28} />
    </Row>
  );
}

interface TaskSectionsProps extends Pick<RowLook, 'palette' | 'watch' | 'mayShift' | 'onToggle'> {
  childId: string;
}

export function TaskSections({ childId, ...rest }: TaskSectionsProps) {
  const { width, hasTwoColumns, isTablet } = useLayout();
  const { tasks, halvesOff, ...standing } = useFromToday(childId, (listed, day) => ({
    tasks: listed,
    halvesOff: day.halvesOff,
    isLocked: !allows(day, 'tick'),
    isRejected: day.record?.state === 'rejected',
  }));
  // Decided once, as the list opens, so that rows never move under a finger.
  const [isFolded, setIsFolded] = useState(() => isBetweenRoutines(tasks));
  const column = hasTwoColumns
    ? Math.min(width, size.wideColumn) / 2
    : Math.min(width, size.column);
  const look = { ...rest, ...standing, isLarge: isTablet, width: column - 2 * space.lg };
  return (
    <View style={[styles.sections, hasTwoColumns && styles.columns]}>
      {SLOTS.map((slot) => {
        const rows = inSlot(tasks, slot);
        if (halvesOff.includes(slot)) {
          return (
            <View key={slot} style={hasTwoColumns && styles.column}>
              <HalfOff slot={slot} palette={look.palette} />
            </View>
          );
        }
        if (rows.length === 0 && !hasTwoColumns) return null;
        if (slot === 'morning' && isFolded && !hasTwoColumns) {
          return <FoldedMorning key={slot} {...look} onPress={() => setIsFolded(false)} />;
        }
        return (
          <View key={slot} style={[styles.section, hasTwoColumns && styles.column]}>
            <SlotHeading slot={slot} color={look.palette.deep} />
            {rows.map(({ id, title, icon, tickedAt }) => (
              <TaskRow key={id} {...{ id, title, icon }} isTicked={tickedAt !== null} {...look} />
            ))}
            {rows.length === 0 && (
              <Txt kind="large" color={colour.softInk}>
                No tasks
              </Txt>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: space.lg },
  columns: { flexDirection: 'row', gap: space.xl },
  section: { gap: space.sm },
  column: { flex: 1 },
  off: { padding: space.md, borderRadius: radius.lg },
});
