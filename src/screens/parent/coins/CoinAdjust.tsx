import { Keyboard } from 'react-native';
import { Choice } from '@/components/Chip';
import { TextField } from '@/components/Field';
import { coinsText } from '@/components/Totals';
import { Txt } from '@/components/Txt';
import { useActions, useFamily } from '@/hooks/useAppStore';
import { useForm } from '@/hooks/useForm';
import type { RouteProps } from '@/navigation/routes';
import { historyOf } from '@/rules/history';
import type { AdjustmentDraft } from '@/rules/inputs';
import { childOf } from '@/rules/lookup';
import { Editor } from '@/screens/parent/components/Editor';
import { Ledger } from './Ledger';

const DIRECTIONS: { value: AdjustmentDraft['direction']; label: string }[] = [
  { value: 'add', label: 'Add' },
  { value: 'deduct', label: 'Deduct' },
];

export function CoinAdjust({ route }: RouteProps<'CoinAdjust'>) {
  const { childId } = route.params;
  const { adjustCoins } = useActions();
  const family = useFamily();
  const child = childOf(family, childId);
  const form = useForm<AdjustmentDraft>({ direction: 'add', amount: '', reason: '' });

  const save = () =>
    form.submit(
      () => adjustCoins(childId, form.draft),
      () => {
        form.reset();
        Keyboard.dismiss();
      },
    );

  return (
    <Editor title="Adjust coins" form={form} onSave={save}>
      <Txt
        kind="title"
        aria-live="polite"
      >{`${child.name} has ${coinsText(child.coinBalance)}`}</Txt>
      <Choice label="Change" options={DIRECTIONS} {...form.field('direction')} />
      <TextField label="Amount" input="number" {...form.field('amount')} />
      <TextField label="Reason" {...form.field('reason')} />
      <Ledger history={historyOf(family, childId)} />
    </Editor>
  );
}
