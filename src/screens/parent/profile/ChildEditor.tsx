import { useEffect, useState } from 'react';
import { TextField } from '@/components/Field';
import { BLANK_PROFILE, ProfileFields } from '@/components/ProfileFields';
import { useActions, useFamily } from '@/hooks/useAppStore';
import { useForm } from '@/hooks/useForm';
import type { RouteProps } from '@/navigation/routes';
import type { ChildDraft } from '@/rules/input/inputs';
import { findChild } from '@/rules/family/children';
import { CHILD_COLOURS } from '@/types/family';
import { Editor } from '@/screens/parent/components/Editor';

export function ChildEditor({ navigation, route }: RouteProps<'ChildEditor'>) {
  const [{ childId }] = useState(route.params);
  const { saveChild } = useActions();
  const family = useFamily();
  const [child] = useState(() => findChild(family, childId));
  const [isSaved, setIsSaved] = useState(false);
  const unusedColour = CHILD_COLOURS.find((colour) =>
    family.children.every((one) => one.colour !== colour),
  );
  const form = useForm<ChildDraft>(
    child
      ? { name: child.name, colour: child.colour, pin: '', coinsPerDay: String(child.coinsPerDay) }
      : { ...BLANK_PROFILE, colour: unusedColour ?? CHILD_COLOURS[0] },
  );

  useEffect(() => {
    // For a new child, whose details are not in the stack yet, this replaces the editor.
    if (isSaved) navigation.popTo('ChildDetail', { childId });
  }, [isSaved, navigation, childId]);

  const save = () =>
    form.submit(
      () => saveChild(childId, form.draft),
      () => setIsSaved(true),
    );

  return (
    <Editor
      title={child ? 'Edit profile' : 'Add child'}
      form={form}
      onSave={save}
      isSaved={isSaved}
    >
      <ProfileFields form={form} hasPin={child !== undefined} />
      <TextField
        label="Coins per completed day"
        input="number"
        hint="From 0 to 100"
        {...form.field('coinsPerDay')}
      />
    </Editor>
  );
}
