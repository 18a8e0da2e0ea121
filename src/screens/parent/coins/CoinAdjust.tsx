import { Keyboard } from 'react-native';
import { Choice } from '@/components/Choice';
import { TextField } from '@/components/Field';
import { coinsText } from '@/components/labels';
import { Txt } from '@/components/Txt';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useActions, useChild } from '@/hooks/useAppStore';
import { useForm } from '@/hooks/useForm';
import { useHasPainted } from '@/hooks/useAfterPaint';
import { usePreview } from '@/hooks/usePreview';
import type { RouteProps } from '@/navigation/routes';
import type { Preview } from '@/rules/family/changes';
import type { AdjustmentDraft } from '@/rules/input/inputs';
import { isolate } from '@/rules/input/text';
import { Editor } from '@/screens/parent/components/Editor';
import { Ledger } from './Ledger';

const DIRECTIONS: { value: AdjustmentDraft['direction']; label: string }[] = [
  { value: 'add', label: 'Add' },
  { value: 'deduct', label: 'Deduct' },
];

function outlookOf(direction: AdjustmentDraft['direction'], preview: Preview | undefined): string {
  const does = direction === 'add' ? 'Save adds' : 'Save deducts';
  if (!preview) return `${does} coins`;
  const [before, after] = [preview.before.coinBalance, preview.after.coinBalance];
  return `${does} ${Math.abs(after - before)}: coins ${before} → ${after}`;
}

export function CoinAdjust({ route }: RouteProps<'CoinAdjust'>) {
  const { childId } = route.params;
  const { apply } = useActions();
  const child = useChild(childId);
  const hasPainted = useHasPainted();
  const form = useForm<AdjustmentDraft>({ direction: 'add', amount: '', reason: '' });
  const { direction } = form.draft;
  // The sum is shown before a reason has been typed.
  const draft = { ...form.draft, reason: '…' };
  const [preview] = usePreview([childId], { kind: 'adjustCoins', draft });
  const balance = `${isolate(child.name)} has ${coinsText(child.coinBalance)}`;
  useAnnouncement(balance);

  const save = () =>
    form.submit(
      () => apply([childId], { kind: 'adjustCoins', draft: form.draft }),
      () => {
        form.startAgain({ direction, amount: '', reason: '' });
        Keyboard.dismiss();
      },
    );

  return (
    <Editor
      title="Adjust coins"
      form={form}
      onSave={save}
      outlook={
        <Txt kind="bold" centred>
          {outlookOf(direction, preview)}
        </Txt>
      }
    >
      <Txt kind="title" aria-live="polite">
        {balance}
      </Txt>
      <Choice label="Change" options={DIRECTIONS} {...form.field('direction')} />
      <TextField label="Amount" input="number" {...form.field('amount')} />
      <TextField
        label="Reason"
        hint={`${isolate(child.name)} will read this.`}
        {...form.field('reason')}
      />
      {hasPainted && <Ledger history={child.history} />}
    </Editor>
  );
}
