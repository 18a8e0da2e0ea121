import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Choice } from '@/components/Choice';
import { TextField } from '@/components/Field';
import { coinsText } from '@/components/labels';
import { Txt } from '@/components/Txt';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore, useFromChild, useFromFamily } from '@/hooks/useAppStore';
import { useDraft, useForm, type Form } from '@/hooks/useForm';
import { usePreview } from '@/hooks/usePreview';
import type { RouteProps } from '@/navigation/routes';
import { suggestedSpending } from '@/rules/coins/adjustments';
import { savingOf } from '@/rules/coins/goal';
import type { Preview } from '@/rules/family/changes';
import { childOf } from '@/rules/family/children';
import type { AdjustmentDraft } from '@/rules/input/inputs';
import { isolate } from '@/rules/input/text';
import { ChildChips } from '@/screens/parent/components/ChildChips';
import { Editor } from '@/screens/parent/components/Editor';
import { Ledger } from './Ledger';
import { UndoAdjustment } from './UndoAdjustment';

type Direction = AdjustmentDraft['direction'];

const DIRECTIONS: { value: Direction; label: string }[] = [
  { value: 'add', label: 'Add' },
  { value: 'deduct', label: 'Deduct' },
  { value: 'spend', label: 'Spend' },
];

function goalText({ before, after }: Preview): string {
  if (!before.goal) return '';
  const left = savingOf(after);
  if (!left) return ', and buys the goal';
  return left.toEarn > 0 ? `, with ${left.toEarn} to go for ${isolate(left.title)}` : '';
}

/** What Save will do, or while there is nothing to save, the way to undo today's. */
function Outlook({ childId, form }: { childId: string; form: Form<AdjustmentDraft> }) {
  // The sum is shown before a reason has been typed.
  const draft = useDraft(form, (typed) => ({ ...typed, reason: typed.reason.trim() || '…' }));
  const [preview] = usePreview([childId], { kind: 'adjustCoins', draft }).previews;
  if (!preview) return draft.amount === '' && <UndoAdjustment childId={childId} isOfToday />;
  const [before, after] = [preview.before.coinBalance, preview.after.coinBalance];
  const sum = `${Math.abs(after - before)}: coins ${before} → ${after}`;
  return <Txt kind="bold" centred>{`Save ${draft.direction}s ${sum}${goalText(preview)}`}</Txt>;
}

function Balance({ childId }: { childId: string }) {
  const text = useFromChild(
    childId,
    ({ name, coinBalance }) => `${isolate(name)} has ${coinsText(coinBalance)}`,
  );
  useAnnouncement(text);
  return (
    <Txt kind="title" aria-live="polite">
      {text}
    </Txt>
  );
}

export function CoinAdjust({ route }: RouteProps<'CoinAdjust'>) {
  const { actions, state } = useAppStore();
  const [childId, setChildId] = useState(route.params.childId);
  const profiles = useFromFamily(({ children }) =>
    children.map(({ id, name, colour }) => ({ id, name, colour })),
  );
  const name = useFromChild(childId, (child) => child.name);
  const form = useForm<AdjustmentDraft>({ direction: 'add', amount: '', reason: '' });

  /** What was filled in for one child or direction goes with it. What the parent typed stays. */
  function turnTo(nextId: string, direction: Direction) {
    const { family } = state.getState();
    const { draft, start } = form.state.getState();
    const filled =
      direction === 'spend' && family
        ? suggestedSpending(childOf(family, nextId), family.children)
        : { direction, amount: '', reason: '' };
    setChildId(nextId);
    form.startAgain(filled);
    for (const field of ['amount', 'reason'] as const) {
      form.edit(draft[field] && draft[field] !== start[field] ? { [field]: draft[field] } : {});
    }
  }

  return (
    <Editor
      title="Adjust coins"
      form={form}
      save={(draft) => actions.apply([childId], { kind: 'adjustCoins', draft })}
      onSaved={({ direction }) => {
        form.startAgain({ direction, amount: '', reason: '' });
        Keyboard.dismiss();
      }}
      outlook={<Outlook childId={childId} form={form} />}
    >
      {profiles.length > 1 && (
        <ChildChips
          picks="one"
          profiles={profiles}
          chosenIds={[childId]}
          onChange={([id = childId]) => turnTo(id, form.state.getState().draft.direction)}
        />
      )}
      <Balance childId={childId} />
      <Choice
        label="Change"
        options={DIRECTIONS}
        field={form.field('direction')}
        onChoose={(direction) => turnTo(childId, direction)}
      />
      <TextField label="Amount" input="number" field={form.field('amount')} />
      <TextField
        label="Reason"
        hint={`${isolate(name)} will read this.`}
        field={form.field('reason')}
      />
      <UndoAdjustment childId={childId} isOfToday={false} />
      <Ledger childId={childId} />
    </Editor>
  );
}
