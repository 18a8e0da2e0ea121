import verses from '@assets/verses.json';
import { Card } from '@/components/Card';
import { BookOpen } from '@/components/icons';
import { Row } from '@/components/Row';
import { Txt } from '@/components/Txt';
import { verseFor } from '@/rules/calendar/verse';
import { colour } from '@/theme/tokens';
import type { DateKey } from '@/types/family';

export function VerseCard({ today }: { today: DateKey }) {
  const verse = verseFor(verses, today);
  if (!verse) return null;
  return (
    <Card>
      <Row gap="sm">
        <BookOpen size={22} color={colour.accent} />
        <Txt kind="largeBold" role="heading" color={colour.accent}>
          Verse of the day
        </Txt>
      </Row>
      <Txt kind="large">{verse.text}</Txt>
      <Txt kind="large" color={colour.softInk}>
        {verse.ref}
      </Txt>
    </Card>
  );
}
