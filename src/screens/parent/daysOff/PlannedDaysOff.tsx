import { Avatar } from '@/components/Avatar';
import { RoundButton } from '@/components/Button';
import { X } from '@/components/icons';
import { capitalised, DATE, rangeText } from '@/components/labels';
import { Fill } from '@/components/Row';
import { Section } from '@/components/Section';
import { Txt } from '@/components/Txt';
import { useToday } from '@/hooks/useAppStore';
import { plannedDaysOff } from '@/rules/breaks/daysOff';
import { Group, GroupRow } from '@/screens/parent/components/Group';
import { colour } from '@/theme/tokens';
import type { Child } from '@/types/family';
import type { Cancellation } from './CancelDialog';

interface PlannedDaysOffProps {
  profiles: Child[];
  onCancel: (cancellation: Cancellation) => void;
}

export function PlannedDaysOff({ profiles, onCancel }: PlannedDaysOffProps) {
  const today = useToday();
  const planned = profiles
    .flatMap((child) => plannedDaysOff(child, today).map((range) => ({ child, range })))
    .sort((a, b) => Date.parse(a.range.from) - Date.parse(b.range.from));
  return (
    <Section title="Planned">
      {planned.length === 0 && <Txt color={colour.softInk}>No days off are planned.</Txt>}
      <Group>
        {planned.map(({ child, range }) => {
          const dates = capitalised(rangeText(range, today, DATE.short));
          return (
            <GroupRow key={child.id + range.from}>
              <Avatar child={child} diameter={40} />
              <Fill>
                <Txt kind="bold">{child.name}</Txt>
                <Txt kind="small" color={colour.softInk}>
                  {dates}
                </Txt>
              </Fill>
              <RoundButton
                label={`Cancel days off for ${child.name}: ${dates}`}
                icon={X}
                onPress={() => onCancel({ childIds: [child.id], range })}
              />
            </GroupRow>
          );
        })}
      </Group>
    </Section>
  );
}
