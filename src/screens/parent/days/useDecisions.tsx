import { useCallback, useState } from 'react';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppState, useAppStore, useToday } from '@/hooks/useAppStore';
import { dayOf } from '@/rules/days/day';
import { allows } from '@/rules/days/dayEvents';
import { findChild } from '@/rules/family/children';
import { UndoBar } from '@/screens/parent/components/UndoBar';
import type { DayRef, Family } from '@/types/family';
import { DecisionDialog, whoseDay, type AskedDecision } from './DecisionDialog';
import { DECISION_WORDS } from './decisionWords';
import { TasksOffDialog } from './TasksOffDialog';

/** The dialogs for a decision about a day, and until anything else changes, a bar that undoes it. */
export function useDecisions() {
  const { state } = useAppStore();
  const today = useToday();
  const [asked, ask] = useState<AskedDecision | null>(null);
  const [tasksOff, setTasksOff] = useState<DayRef | null>(null);
  const [made, setMade] = useState<{ decision: AskedDecision; family: Family | null } | null>(null);
  const remember = useCallback(
    (decision: AskedDecision) => setMade({ decision, family: state.getState().family }),
    [state],
  );
  const last = useAppState(({ family }) => (made?.family === family ? made.decision : null));

  const child = last && made?.family && findChild(made.family, last.childId);
  const undo = last && DECISION_WORDS[last.type].undo;
  const offer =
    child && undo && allows(dayOf(child, last.date, today), undo.type)
      ? { text: `${whoseDay(child, last.date)} was ${undo.done}.`, ...last, ...undo }
      : null;
  useAnnouncement(offer?.text);

  function askTasksOff(childId: string) {
    ask(null);
    setTasksOff({ childId, date: today });
  }

  return {
    ask,
    askTasksOff,
    /** For a decision that was made without the dialog. */
    remember,
    dialog: asked ? (
      <DecisionDialog
        {...asked}
        onClose={() => ask(null)}
        onOnlySome={() => askTasksOff(asked.childId)}
        onDone={() => {
          remember(asked);
          ask(null);
        }}
      />
    ) : (
      tasksOff?.date === today && (
        <TasksOffDialog childId={tasksOff.childId} onClose={() => setTasksOff(null)} />
      )
    ),
    undoBar: offer && <UndoBar text={offer.text} onUndo={() => ask(offer)} />,
  };
}
