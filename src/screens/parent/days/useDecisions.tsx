import { useState } from 'react';
import { Button } from '@/components/Button';
import { Fill, Row } from '@/components/Row';
import { Txt } from '@/components/Txt';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFamily, useToday } from '@/hooks/useAppStore';
import { findChild } from '@/rules/family/children';
import { dayOf } from '@/rules/days/day';
import { allows } from '@/rules/days/dayEvents';
import { DecisionDialog, whoseDay, type AskedDecision } from './DecisionDialog';
import { DECISION_WORDS } from './decisionWords';

/** The dialog for a decision about a day, and afterwards a bar that offers to undo it. */
export function useDecisions() {
  const family = useFamily();
  const today = useToday();
  const [asked, ask] = useState<AskedDecision | null>(null);
  const [last, remember] = useState<AskedDecision | null>(null);

  const child = last && findChild(family, last.childId);
  const undo = last && DECISION_WORDS[last.type].undo;
  const offer =
    child && undo && allows(dayOf(child, last.date, today), undo.type)
      ? { text: `${whoseDay(child, last.date)} was ${undo.done}.`, ...last, type: undo.type }
      : null;
  useAnnouncement(offer?.text);

  return {
    ask,
    /** For a decision that was made without the dialog. */
    remember,
    dialog: asked && (
      <DecisionDialog
        {...asked}
        onClose={() => ask(null)}
        onDone={() => {
          remember(asked);
          ask(null);
        }}
      />
    ),
    undoBar: offer && (
      <Row>
        <Fill>
          <Txt>{offer.text}</Txt>
        </Fill>
        <Button label="Undo" look="secondary" onPress={() => ask(offer)} />
      </Row>
    ),
  };
}
