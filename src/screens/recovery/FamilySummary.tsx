import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { coinsText } from '@/components/labels';
import { Fill, Row } from '@/components/Row';
import { streakText } from '@/components/Totals';
import { Txt } from '@/components/Txt';
import { streakOf } from '@/rules/streak/streak';
import { colour } from '@/theme/tokens';
import type { Child, DateKey } from '@/types/family';

interface FamilySummaryProps {
  title: string;
  profiles: Child[];
  /** The date on which the streaks are counted. */
  asOf: DateKey;
}

/** Lets a parent recognise a copy of the family before choosing it. */
export function FamilySummary({ title, profiles, asOf }: FamilySummaryProps) {
  return (
    <Card>
      <Txt kind="bold" role="heading">
        {title}
      </Txt>
      {profiles.length === 0 && <Txt color={colour.softInk}>No children</Txt>}
      {profiles.map((child) => (
        <Row key={child.id}>
          <Avatar child={child} diameter={40} />
          <Fill accessible>
            <Txt kind="bold">{child.name}</Txt>
            <Txt kind="small" color={colour.softInk}>
              {`${coinsText(child.coinBalance)}, ${streakText(streakOf(child, asOf))}`}
            </Txt>
          </Fill>
        </Row>
      ))}
    </Card>
  );
}
