import { Keyboard } from 'react-native';
import { Section } from '../../components/Card';
import { Choice } from '../../components/Chip';
import { TextField } from '../../components/Field';
import { DATE } from '../../components/labels';
import { Fill } from '../../components/Row';
import { coinsText } from '../../components/Totals';
import { Txt } from '../../components/Txt';
import { useActions, useFamily } from '../../hooks/useAppStore';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/routes';
import { formatDate } from '../../rules/dates';
import { historyOf, latestEntries } from '../../rules/history';
import type { AdjustmentDraft } from '../../rules/inputs';
import { childOf } from '../../rules/lookup';
import { colour } from '../../theme/tokens';
import { Editor } from './components/Editor';
import { Group, GroupRow } from './components/Group';

const ENTRIES_SHOWN = 20;

const DIRECTIONS: { value: AdjustmentDraft['direction']; label: string }[] = [
  { value: 'add', label: 'Add' },
  { value: 'deduct', label: 'Deduct' },
];

export function CoinAdjust({ route }: ScreenProps<'CoinAdjust'>) {
  const { childId } = route.params;
  const { adjustCoins } = useActions();
  const family = useFamily();
  const child = childOf(family, childId);
  const entries = latestEntries(historyOf(family, childId), ENTRIES_SHOWN);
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
      <Section title="Latest entries">
        {entries.length === 0 && (
          <Txt color={colour.softInk}>Coins that are earned, added or deducted appear here.</Txt>
        )}
        <Group>
          {entries.map(({ serial, reason, date, amount }) => (
            <GroupRow key={serial}>
              <Fill>
                <Txt>{reason}</Txt>
                <Txt kind="small" color={colour.softInk}>
                  {formatDate(date, DATE.withYear)}
                </Txt>
              </Fill>
              <Txt kind="largeBold" color={amount > 0 ? colour.good : colour.ink}>
                {amount > 0 ? `+${amount}` : String(amount).replace('-', '−')}
              </Txt>
            </GroupRow>
          ))}
        </Group>
      </Section>
    </Editor>
  );
}
