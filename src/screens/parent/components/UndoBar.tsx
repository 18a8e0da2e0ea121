import { Button } from '@/components/Button';
import { Pinned } from '@/components/Pinned';
import { Fill, Row } from '@/components/Row';
import { Txt } from '@/components/Txt';

export function UndoBar({ text, onUndo }: { text: string; onUndo: () => void }) {
  return (
    <Row>
      <Fill>
        <Pinned share={0.2}>
          <Txt>{text}</Txt>
        </Pinned>
      </Fill>
      <Button label="Undo" look="secondary" onPress={onUndo} />
    </Row>
  );
}
