import { Fill, Row } from '@/components/Row';
import { Txt } from '@/components/Txt';
import { VerdictMark } from '@/components/VerdictMark';
import type { Day } from '@/rules/days/day';
import { isolate } from '@/rules/input/text';
import { Tag } from '@/screens/parent/components/Tag';
import { colour, tones } from '@/theme/tokens';
import type { Child } from '@/types/family';
import { summaryOf, tagOf } from './dayWords';

interface DayHeadingProps {
  child: Child;
  day: Day;
  title: string;
}

/** For the inside of a row: a day's mark, verdict, progress, coins and note. */
export function DayHeading({ child, day, title }: DayHeadingProps) {
  const tag = tagOf(day);
  const summary = summaryOf(child, day);
  return (
    <>
      <VerdictMark verdict={day.verdict} color={tones[tag.tone].text} />
      <Fill>
        <Row gap="sm" wraps>
          <Txt kind="bold">{title}</Txt>
          <Tag {...tag} />
        </Row>
        {summary && (
          <Txt kind="small" color={colour.softInk}>
            {summary}
          </Txt>
        )}
        {day.record?.note && <Txt kind="small">{`Note: ${isolate(day.record.note)}`}</Txt>}
      </Fill>
    </>
  );
}
