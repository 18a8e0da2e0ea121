import { memo } from 'react';
import { Section } from '@/components/Section';
import { DATE } from '@/components/labels';
import { Fill } from '@/components/Row';
import { Txt } from '@/components/Txt';
import { formatDate } from '@/rules/calendar/dates';
import { latestEntries } from '@/rules/days/history';
import { colour } from '@/theme/tokens';
import type { History } from '@/types/family';
import { Group, GroupRow } from '@/screens/parent/components/Group';

const ENTRIES_SHOWN = 20;

export const Ledger = memo(function Ledger({ history }: { history: History }) {
  const entries = latestEntries(history, ENTRIES_SHOWN);
  return (
    <Section title="Latest entries">
      {entries.length === 0 && (
        <Txt color={colour.softInk}>Coins that are earned, added or deducted appear here.</Txt>
      )}
      <Group>
        {entries.map(({ serial, reason, date, amount }) => (
          <GroupRow key={serial}>
            <Fill>
              <Txt>{reason}</Txt>
              <Txt kind="small" color={colour.softInk}>
                {formatDate(date, DATE.withYear)}
              </Txt>
            </Fill>
            <Txt kind="largeBold" color={amount > 0 ? colour.good : colour.ink}>
              {amount > 0 ? `+${amount}` : String(amount).replace('-', '−')}
            </Txt>
          </GroupRow>
        ))}
      </Group>
    </Section>
  );
});
