import { Fill, Row } from '@/components/Row';
import { Txt } from '@/components/Txt';
import { VerdictMark } from '@/components/VerdictMark';
import { isolate } from '@/rules/input/text';
import { Tag } from '@/screens/parent/components/Tag';
import { colour, tones } from '@/theme/tokens';
import { headingOf } from './dayWords';

type DayHeadingProps = ReturnType<typeof headingOf> & { title: string };

/** For the inside of a row: a day's mark, verdict, progress, coins and note. */
export function DayHeading({ title, verdict, effort, tag, summary, note }: DayHeadingProps) {
  return (
    <>
      <VerdictMark verdict={verdict} effort={effort} color={tones[tag.tone].text} />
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
        {note && <Txt kind="small">{`Note: ${isolate(note)}`}</Txt>}
      </Fill>
    </>
  );
}
