import { memo } from 'react';
import { DATE } from '@/components/labels';
import { Fill } from '@/components/Row';
import { Section } from '@/components/Section';
import { Txt } from '@/components/Txt';
import { useChild } from '@/hooks/useAppStore';
import { formatDate } from '@/rules/calendar/dates';
import { latestEntries } from '@/rules/days/history';
import { Group, GroupRow } from '@/screens/parent/components/Group';
import { colour } from '@/theme/tokens';
import type { CoinEntry } from '@/types/family';

const ENTRIES_SHOWN = 20;

const Entry = memo(function Entry({ reason, date, amount }: CoinEntry) {
  return (
    <GroupRow>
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
  );
});

export function Ledger({ childId }: { childId: string }) {
  const entries = latestEntries(useChild(childId).history, ENTRIES_SHOWN);
  return (
    <Section title="Latest entries">
      {entries.length === 0 && (
        <Txt color={colour.softInk}>Coins that are earned, added or deducted appear here.</Txt>
      )}
      <Group>
        {entries.map((entry) => (
          <Entry key={entry.serial} {...entry} />
        ))}
      </Group>
    </Section>
  );
}
