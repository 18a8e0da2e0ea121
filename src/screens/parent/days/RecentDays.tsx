import { Section } from '@/components/Card';
import { DATE } from '@/components/labels';
import { Fill, Row } from '@/components/Row';
import { coinsText } from '@/components/Totals';
import { Txt } from '@/components/Txt';
import { VerdictMark } from '@/components/VerdictMark';
import { useFamily, useToday } from '@/hooks/useAppStore';
import { formatDate } from '@/rules/dates';
import { coinsOf } from '@/rules/days';
import { findDay } from '@/rules/history';
import { recentVerdicts, type Verdict } from '@/rules/verdict';
import { colour, tones } from '@/theme/tokens';
import type { DayRecord } from '@/types/family';
import { Group, GroupRow } from '@/screens/parent/components/Group';
import { FINISHED_TAGS, Tag, type TagProps } from '@/screens/parent/components/Tag';

const DAYS_SHOWN = 14;

const VERDICTS: Record<Verdict, TagProps> = {
  ...FINISHED_TAGS,
  missed: { label: 'Missed', tone: 'caution' },
  pending: { label: 'Still to do', tone: 'accent' },
  rest: { label: 'Rest day', tone: 'quiet' },
  beforeStart: { label: 'Not added yet', tone: 'quiet' },
};

function detailOf(day: DayRecord | undefined, verdict: Verdict): string | null {
  if (!day) return verdict === 'missed' ? 'Checklist not opened' : null;
  if (day.scheduledTaskIds.length === 0) return null;
  const { earned, waiting } = coinsOf(day);
  const coins = waiting > 0 ? `${coinsText(waiting)} once verified` : coinsText(earned);
  return `${day.ticks.length} of ${day.scheduledTaskIds.length} done · ${coins}`;
}

export function RecentDays({ childId }: { childId: string }) {
  const family = useFamily();
  const days = recentVerdicts(family, childId, useToday(), DAYS_SHOWN).reverse();
  return (
    <Section title={`Last ${DAYS_SHOWN} days`}>
      <Group>
        {days.map(({ date, verdict }) => {
          const day = findDay(family, childId, date);
          const detail = detailOf(day, verdict);
          return (
            <GroupRow key={date}>
              <VerdictMark verdict={verdict} color={tones[VERDICTS[verdict].tone].text} />
              <Fill accessible>
                <Row gap="sm" wraps>
                  <Txt kind="bold">{formatDate(date, DATE.short)}</Txt>
                  <Tag {...VERDICTS[verdict]} />
                </Row>
                {detail && (
                  <Txt kind="small" color={colour.softInk}>
                    {detail}
                  </Txt>
                )}
                {day?.rejectNote && <Txt kind="small">{`Note: ${day.rejectNote}`}</Txt>}
              </Fill>
            </GroupRow>
          );
        })}
      </Group>
    </Section>
  );
}
