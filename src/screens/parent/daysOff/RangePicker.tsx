import isEqual from 'fast-deep-equal';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListChecks, Moon, Repeat, Sun, TreePalm } from '@/components/icons';
import { DATE } from '@/components/labels';
import { Row } from '@/components/Row';
import { Tappable } from '@/components/Tappable';
import { MOST_GROWTH, Txt } from '@/components/Txt';
import { useToday } from '@/hooks/useAppStore';
import { lastPlannableDate } from '@/rules/breaks/breaks';
import { coverOn } from '@/rules/breaks/cover';
import {
  datesIn,
  dayOfMonth,
  earlierOf,
  formatDate,
  isWithin,
  laterOf,
  monthOf,
  rangeOfMonth,
} from '@/rules/calendar/dates';
import { dateCell, MonthGrid } from '@/screens/parent/components/MonthGrid';
import { toggled } from '@/screens/parent/components/toggled';
import { colour, radius } from '@/theme/tokens';
import type { Child, DateKey, DateRange } from '@/types/family';

/** One tapped date is a range of one day, and two may come in either order. */
export const rangeOf = ([a, b = a]: DateKey[]): DateRange | null =>
  a && b ? { from: earlierOf(a, b), to: laterOf(a, b) } : null;

/** A second date makes a range, and a third starts anew. A date that is chosen already is cleared. */
export function endsAfterTap(ends: DateKey[], date: DateKey): DateKey[] {
  const range = rangeOf(ends);
  if (ends.includes(date) || ends.length < 2) return toggled(ends, date);
  return range && isWithin(date, range) ? [] : [date];
}

const MARKS = {
  day: { Icon: TreePalm, label: 'day off' },
  morning: { Icon: Sun, label: 'morning off' },
  evening: { Icon: Moon, label: 'evening off' },
  tasks: { Icon: ListChecks, label: 'some tasks off' },
  repeats: { Icon: Repeat, label: 'repeats' },
};
type Mark = (typeof MARKS)[keyof typeof MARKS];

function marksOn(profiles: Child[], date: DateKey): Mark[] {
  const covers = profiles.map((child) => coverOn(child, date));
  return (['day', 'morning', 'evening', 'tasks', 'repeats'] as const)
    .filter((name) =>
      covers.some((cover) => (name === 'tasks' ? cover.taskIds.length > 0 : cover[name])),
    )
    .map((name) => MARKS[name]);
}

interface DateCellProps {
  date: DateKey;
  marks: Mark[];
  isChosen: boolean;
  isAllowed: boolean;
  isToday: boolean;
  onTap: (date: DateKey) => void;
}

const DateCell = memo(function DateCell({
  date,
  marks,
  isChosen,
  isAllowed,
  isToday,
  onTap,
}: DateCellProps) {
  const color = isChosen ? colour.white : isAllowed ? colour.ink : colour.outline;
  return (
    <Tappable
      role="checkbox"
      aria-label={[formatDate(date, DATE.withYear), ...marks.map(({ label }) => label)].join(', ')}
      aria-checked={isChosen}
      disabled={!isAllowed}
      onPress={() => onTap(date)}
      style={[dateCell, styles.cell, isToday && styles.today, isChosen && styles.chosen]}
    >
      <Txt kind={isAllowed ? 'bold' : 'small'} color={color} maxFontSizeMultiplier={MOST_GROWTH}>
        {dayOfMonth(date)}
      </Txt>
      {marks.length > 0 && (
        <View style={styles.marks}>
          {marks.map(({ Icon, label }) => (
            <Icon key={label} size={16} color={isChosen ? colour.white : colour.accent} />
          ))}
        </View>
      )}
    </Tappable>
  );
}, isEqual);

interface RangePickerProps {
  /** Whose days off are marked. */
  profiles: Child[];
  range: DateRange | null;
  onTap: (date: DateKey) => void;
}

export function RangePicker({ profiles, range, onTap }: RangePickerProps) {
  const today = useToday();
  const [month, setMonth] = useState(monthOf(today));
  const allowed = {
    from: profiles.map(({ addedOn }) => addedOn).reduce(earlierOf, today),
    to: lastPlannableDate(today),
  };

  const marks = new Map(
    datesIn(rangeOfMonth(month)).map((date) => [date, marksOn(profiles, date)]),
  );
  const shown = Array.from(new Set(Array.from(marks.values()).flat()));
  const renderDate = (date: DateKey) => (
    <DateCell
      date={date}
      marks={marks.get(date) ?? []}
      isChosen={range !== null && isWithin(date, range)}
      isAllowed={isWithin(date, allowed)}
      isToday={date === today}
      onTap={onTap}
    />
  );

  return (
    <>
      <MonthGrid
        month={month}
        first={monthOf(allowed.from)}
        last={monthOf(allowed.to)}
        onMonth={setMonth}
        renderDate={renderDate}
      />
      {shown.length > 0 && (
        <Row gap="sm" wraps aria-hidden>
          {shown.map(({ Icon, label }) => (
            <Row key={label} gap="xs">
              <Icon size={16} color={colour.accent} />
              <Txt kind="small" color={colour.softInk}>
                {label}
              </Txt>
            </Row>
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  cell: { borderRadius: radius.sm },
  today: { borderWidth: 2, borderColor: colour.accent },
  chosen: { backgroundColor: colour.accent },
});
