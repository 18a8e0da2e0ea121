import { memo } from 'react';
import { ChevronRight } from '@/components/icons';
import { DATE } from '@/components/labels';
import { Section } from '@/components/Section';
import { Tappable } from '@/components/Tappable';
import { useFromChild } from '@/hooks/useAppStore';
import { formatDate } from '@/rules/calendar/dates';
import { dayOf } from '@/rules/days/day';
import { recentVerdicts } from '@/rules/streak/verdict';
import { Group, GroupRow } from '@/screens/parent/components/Group';
import { colour } from '@/theme/tokens';
import type { DateKey } from '@/types/family';
import { DayHeading } from './DayHeading';
import { headingOf } from './dayWords';

const DAYS_SHOWN = 14;

interface RecentDaysProps {
  childId: string;
  onOpen: (date: DateKey) => void;
}

export function DayRow({
  childId,
  date,
  title,
  onOpen,
}: RecentDaysProps & { date: DateKey; title: string }) {
  const heading = useFromChild(childId, (child, today) =>
    headingOf(child, dayOf(child, date, today)),
  );
  return (
    <Tappable onPress={() => onOpen(date)}>
      <GroupRow>
        <DayHeading {...heading} title={title} />
        <ChevronRight size={20} color={colour.outline} />
      </GroupRow>
    </Tappable>
  );
}

export const RecentDays = memo(function RecentDays(props: RecentDaysProps) {
  const dates = useFromChild(props.childId, (child, today) =>
    recentVerdicts(child, today, DAYS_SHOWN)
      .flatMap(({ date, verdict }) => (verdict === 'beforeStart' ? [] : date))
      .reverse(),
  );
  return (
    <Section title={`Last ${DAYS_SHOWN} days`}>
      <Group>
        {dates.map((date) => (
          <DayRow key={date} {...props} date={date} title={formatDate(date, DATE.short)} />
        ))}
      </Group>
    </Section>
  );
});
