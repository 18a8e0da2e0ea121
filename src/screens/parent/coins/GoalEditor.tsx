import { useState } from 'react';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { TextField } from '@/components/Field';
import { Trash } from '@/components/icons';
import { coinsText } from '@/components/labels';
import { Txt } from '@/components/Txt';
import { useActions, useChild } from '@/hooks/useAppStore';
import { useForm } from '@/hooks/useForm';
import type { RouteProps } from '@/navigation/routes';
import { MOST_COINS_AT_ONCE, type GoalDraft } from '@/rules/input/inputs';
import { isolate } from '@/rules/input/text';
import { Editor } from '@/screens/parent/components/Editor';
import { IconPicker } from '@/screens/parent/components/IconPicker';

const ICONS = {
  Present: '🎁',
  Toy: '🧸',
  Game: '🎮',
  Book: '📚',
  Bike: '🚲',
  Ball: '⚽',
  Art: '🎨',
  Treat: '🍦',
  Film: '🎬',
  Outing: '🎡',
  Clothes: '👕',
  Money: '💰',
};

export function GoalEditor({ navigation, route }: RouteProps<'GoalEditor'>) {
  const { childId } = route.params;
  const { apply } = useActions();
  const [{ name, goal, coinsPerDay }] = useState(useChild(childId));
  const [isRemoving, setIsRemoving] = useState(false);
  const start = goal
    ? { ...goal, price: String(goal.price) }
    : { title: '', price: '', icon: ICONS.Present };
  const form = useForm<GoalDraft>(start);
  const save = (draft: GoalDraft | null) => apply([childId], { kind: 'setGoal', draft });
  function leave() {
    setIsRemoving(false);
    form.startAgain(start);
    navigation.goBack();
  }
  return (
    <Editor title="Savings goal" form={form} save={save}>
      <TextField label="Title" field={form.field('title')} />
      <TextField
        label="Price in coins"
        input="number"
        hint={`From 1 to ${MOST_COINS_AT_ONCE}. ${isolate(name)} earns ${coinsText(coinsPerDay)} a day.`}
        field={form.field('price')}
      />
      <IconPicker icons={ICONS} field={form.field('icon')} />
      {goal && (
        <Button
          label="Remove goal"
          look="warning"
          icon={Trash}
          onPress={() => setIsRemoving(true)}
        />
      )}
      {isRemoving && (
        <ConfirmDialog
          title="Remove this goal?"
          confirmLabel="Remove"
          look="destructive"
          onConfirm={() => save(null)}
          onDone={leave}
          onClose={() => setIsRemoving(false)}
        >
          <Txt>The coins stay.</Txt>
        </ConfirmDialog>
      )}
    </Editor>
  );
}
