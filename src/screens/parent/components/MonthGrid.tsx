import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RoundButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChevronLeft, ChevronRight } from '@/components/icons';
import { DATE } from '@/components/labels';
import { Fill, Row } from '@/components/Row';
import { Txt } from '@/components/Txt';
import { datesIn, formatDate, rangeOfMonth, shiftMonth, weekdayOf } from '@/rules/calendar/dates';
import { colour, size, space } from '@/theme/tokens';
import type { DateKey, MonthKey } from '@/types/family';
import { WEEKDAYS } from './weekdays';

const ROOM_FOR_MARGINS = WEEKDAYS.length * size.control + 2 * (space.lg + space.xs + 1);

interface MonthGridProps {
  month: MonthKey;
  first: MonthKey;
  last: MonthKey;
  onMonth: (month: MonthKey) => void;
  /** Fills a date's cell, which `dateCell` fits. */
  renderDate: (date: DateKey) => ReactNode;
}

/** A month with arrows. Weeks start on Monday. */
export function MonthGrid({ month, first, last, onMonth, renderDate }: MonthGridProps) {
  const { width } = useWindowDimensions();
  const range = rangeOfMonth(month);
  const blanks = WEEKDAYS.findIndex(({ day }) => day === weekdayOf(range.from));
  const places = [...Array<null>(blanks).fill(null), ...datesIn(range)];
  const weeks = Array.from({ length: Math.ceil(places.length / WEEKDAYS.length) }, (_, week) =>
    WEEKDAYS.map((_day, index) => places[week * WEEKDAYS.length + index]),
  );
  return (
    <Card style={[styles.card, width < ROOM_FOR_MARGINS && styles.bleeding]}>
      <Row style={styles.title}>
        <RoundButton
          label="Previous month"
          icon={ChevronLeft}
          guards="nothing"
          disabled={month <= first}
          onPress={() => onMonth(shiftMonth(month, -1))}
        />
        <Fill>
          <Txt kind="largeBold" role="heading" centred>
            {formatDate(month, DATE.month)}
          </Txt>
        </Fill>
        <RoundButton
          label="Next month"
          icon={ChevronRight}
          guards="nothing"
          disabled={month >= last}
          onPress={() => onMonth(shiftMonth(month, 1))}
        />
      </Row>
      <View aria-hidden style={styles.week}>
        {WEEKDAYS.map(({ label }) => (
          <Txt key={label} kind="small" color={colour.softInk} centred style={styles.place}>
            {label.slice(0, 2)}
          </Txt>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((date, column) => (
            <View key={date ?? column} style={styles.place}>
              {date && renderDate(date)}
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingHorizontal: space.xs, paddingVertical: space.md },
  // Seven dates of 44 fit a 320-wide phone only from edge to edge.
  bleeding: { marginHorizontal: -space.lg, borderRadius: 0 },
  title: { paddingHorizontal: space.sm },
  week: { flexDirection: 'row' },
  place: { flex: 1 },
  cell: { minWidth: 0, paddingVertical: space.xs, alignItems: 'center', justifyContent: 'center' },
});

export const dateCell = styles.cell;
