import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { TreePalm } from '@/components/icons';
import { DATE } from '@/components/labels';
import { Tappable } from '@/components/Tappable';
import { Txt } from '@/components/Txt';
import { useToday } from '@/hooks/useAppStore';
import {
  dayOfMonth,
  earlierOf,
  formatDate,
  isWithin,
  laterOf,
  monthOf,
} from '@/rules/calendar/dates';
import { isDayOff, lastPlannableDate } from '@/rules/breaks/daysOff';
import { dateCell, MonthGrid } from '@/screens/parent/components/MonthGrid';
import { colour, radius } from '@/theme/tokens';
import type { Child, DateKey, DateRange } from '@/types/family';

/** One tapped date is a range of one day, and two may come in either order. */
export const rangeOf = ([a, b = a]: DateKey[]): DateRange | null =>
  a && b ? { from: earlierOf(a, b), to: laterOf(a, b) } : null;

interface RangePickerProps {
  /** Whose days off are marked. */
  profiles: Child[];
  /** The dates tapped so far. */
  ends: DateKey[];
  onChange: (ends: DateKey[]) => void;
}

export function RangePicker({ profiles, ends, onChange }: RangePickerProps) {
  const today = useToday();
  const [month, setMonth] = useState(monthOf(today));
  const range = rangeOf(ends);
  const allowed = {
    from: profiles.map(({ addedOn }) => addedOn).reduce(earlierOf, today),
    to: lastPlannableDate(today),
  };

  function renderDate(date: DateKey) {
    const isChosen = range !== null && isWithin(date, range);
    const isAllowed = isWithin(date, allowed);
    const isOff = profiles.some((child) => isDayOff(child, date));
    const color = isChosen ? colour.white : isAllowed ? colour.ink : colour.outline;
    return (
      <Tappable
        role="checkbox"
        aria-label={formatDate(date, DATE.withYear) + (isOff ? ', day off' : '')}
        aria-checked={isChosen}
        disabled={!isAllowed}
        onPress={() => onChange(ends.length === 1 ? [...ends, date] : [date])}
        style={[dateCell, styles.cell, date === today && styles.today, isChosen && styles.chosen]}
      >
        <Txt kind={isAllowed ? 'bold' : 'small'} color={color} maxFontSizeMultiplier={1.5}>
          {dayOfMonth(date)}
        </Txt>
        {isOff && <TreePalm size={16} color={isChosen ? colour.white : colour.accent} />}
      </Tappable>
    );
  }

  return (
    <MonthGrid
      month={month}
      first={monthOf(allowed.from)}
      last={monthOf(allowed.to)}
      onMonth={setMonth}
      renderDate={renderDate}
    />
  );
}

const styles = StyleSheet.create({
  cell: { borderRadius: radius.sm },
  today: { borderWidth: 2, borderColor: colour.accent },
  chosen: { backgroundColor: colour.accent },
});
