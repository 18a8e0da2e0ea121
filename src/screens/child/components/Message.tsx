import { Fill, Row } from '@/components/Row';
import { Txt } from '@/components/Txt';
import { isolate } from '@/rules/input/text';

export interface MessageProps {
  emoji: string;
  text: string;
  detail?: string | undefined;
  note: string | null;
}

/** One thing that a parent did, with the parent's own words. */
export function Message({ emoji, text, detail, note }: MessageProps) {
  return (
    <Row>
      <Txt kind="emoji" aria-hidden style={{ flexShrink: 0 }}>
        {emoji}
      </Txt>
      <Fill accessible>
        <Txt kind="largeBold">{text}</Txt>
        {note && <Txt kind="large">{`Your parent says: ${isolate(note)}`}</Txt>}
        {detail && <Txt kind="large">{detail}</Txt>}
      </Fill>
    </Row>
  );
}
