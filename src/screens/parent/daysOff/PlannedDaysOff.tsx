import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Button, RoundButton } from '@/components/Button';
import { X } from '@/components/icons';
import { capitalised, DATE, rangeText, titlesText } from '@/components/labels';
import { Fill, Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Txt } from '@/components/Txt';
import { useFamily, useToday } from '@/hooks/useAppStore';
import { partReader } from '@/rules/breaks/cover';
import { afterToday, plannedBreaks, type PlannedBreak } from '@/rules/breaks/planned';
import { dayNumber } from '@/rules/calendar/dates';
import { CardName } from '@/screens/parent/components/CardName';
import { Group, GroupRow } from '@/screens/parent/components/Group';
import { colour, space } from '@/theme/tokens';
import type { Child, DateRange } from '@/types/family';
import { BREAK_WORDS } from './BreakOptions';
import type { Cancellation } from './CancelDialog';

function detailsOf({ shape, range }: PlannedBreak, { tasks }: Child): string {
  const partOn = partReader(shape);
  return [
    shape.taskIds && `Only ${titlesText(tasks.filter(({ id }) => shape.taskIds?.includes(id)))}`,
    partOn(dayNumber(range.from)) === 'evening' && BREAK_WORDS.leavesInEvening,
    partOn(dayNumber(range.to)) === 'morning' && BREAK_WORDS.returnsForEvening,
  ]
    .filter(Boolean)
    .join(' · ');
}

interface PlannedDaysOffProps {
  onCancel: (cancellation: Cancellation) => void;
}

function PlannedRow({
  child,
  planned,
  onCancel,
}: PlannedDaysOffProps & { child: Child; planned: PlannedBreak }) {
  const today = useToday();
  const { shape, range, everyWeeks, running } = planned;
  const next = rangeText(range, today, DATE.short);
  const now = running ? ` Now: ${rangeText(running, today, DATE.short)}.` : '';
  const dates = everyWeeks ? `${BREAK_WORDS[everyWeeks]}.${now} Next: ${next}` : capitalised(next);
  const details = detailsOf(planned, child);
  const cancel = (cancelled: DateRange) => () =>
    onCancel({ childIds: [child.id], range: cancelled, only: shape, firstTurn: running ?? range });
  const button = (label: string, cancelled: DateRange) => (
    <Button
      isCompact
      look="secondary"
      label={label}
      aria-label={`${label} for ${child.name}: ${dates}`}
      onPress={cancel(cancelled)}
    />
  );
  return (
    <>
      <GroupRow>
        <Avatar child={child} diameter={40} />
        <Fill>
          <CardName name={child.name} />
          <Txt kind="small" color={colour.softInk}>
            {dates}
          </Txt>
          {details !== '' && (
            <Txt kind="small" color={colour.softInk}>
              {details}
            </Txt>
          )}
        </Fill>
        {!everyWeeks && (
          <RoundButton
            label={`Cancel days off for ${child.name}: ${dates}`}
            icon={X}
            onPress={cancel(range)}
          />
        )}
      </GroupRow>
      {everyWeeks && (
        <Row gap="sm" wraps style={styles.buttons}>
          {button('Skip the next one', range)}
          {button('Stop', afterToday(today))}
        </Row>
      )}
    </>
  );
}

export const PlannedDaysOff = memo(function PlannedDaysOff({ onCancel }: PlannedDaysOffProps) {
  const today = useToday();
  const rows = useFamily()
    .children.flatMap((child) => plannedBreaks(child, today).map((planned) => ({ child, planned })))
    .sort((a, b) => dayNumber(a.planned.range.from) - dayNumber(b.planned.range.from));
  return (
    <Section title="Planned">
      {rows.length === 0 && <Txt color={colour.softInk}>No days off are planned.</Txt>}
      <Group>
        {rows.map((row, index) => (
          <PlannedRow key={index} {...row} onCancel={onCancel} />
        ))}
      </Group>
    </Section>
  );
});

const styles = StyleSheet.create({
  buttons: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
