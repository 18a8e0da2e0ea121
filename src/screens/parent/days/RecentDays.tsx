import { ChevronRight } from '@/components/icons';
import { DATE } from '@/components/labels';
import { Section } from '@/components/Section';
import { Tappable } from '@/components/Tappable';
import { useToday } from '@/hooks/useAppStore';
import { formatDate } from '@/rules/calendar/dates';
import { dayOf } from '@/rules/days/day';
import { recentVerdicts } from '@/rules/streak/verdict';
import { Group, GroupRow } from '@/screens/parent/components/Group';
import { colour } from '@/theme/tokens';
import type { Child, DateKey } from '@/types/family';
import { DayHeading } from './DayHeading';

const DAYS_SHOWN = 14;

export function RecentDays({ child, onOpen }: { child: Child; onOpen: (date: DateKey) => void }) {
  const today = useToday();
  const days = recentVerdicts(child, today, DAYS_SHOWN)
    .filter(({ verdict }) => verdict !== 'beforeStart')
    .reverse();
  return (
    <Section title={`Last ${DAYS_SHOWN} days`}>
      <Group>
        {days.map(({ date }) => (
          <Tappable key={date} onPress={() => onOpen(date)}>
            <GroupRow>
              <DayHeading
                child={child}
                day={dayOf(child, date, today)}
                title={formatDate(date, DATE.short)}
              />
              <ChevronRight size={20} color={colour.outline} />
            </GroupRow>
          </Tappable>
        ))}
      </Group>
    </Section>
  );
}
