import { useState } from 'react';
import { TextField } from '@/components/Field';
import { BLANK_PROFILE, ProfileFields } from '@/components/ProfileFields';
import { useActions, useFamily } from '@/hooks/useAppStore';
import { useForm } from '@/hooks/useForm';
import type { RouteProps } from '@/navigation/routes';
import { findChild } from '@/rules/family/children';
import type { ChildDraft } from '@/rules/input/inputs';
import { Editor } from '@/screens/parent/components/Editor';
import { CHILD_COLOURS } from '@/types/family';

export function ChildEditor({ navigation, route }: RouteProps<'ChildEditor'>) {
  const [{ childId }] = useState(route.params);
  const { saveChild } = useActions();
  const family = useFamily();
  const [child] = useState(() => findChild(family, childId));

  const unusedColour = CHILD_COLOURS.find((colour) =>
    family.children.every((one) => one.colour !== colour),
  );
  const form = useForm<ChildDraft>(
    child
      ? { name: child.name, colour: child.colour, pin: '', coinsPerDay: String(child.coinsPerDay) }
      : { ...BLANK_PROFILE, colour: unusedColour ?? CHILD_COLOURS[0] },
  );

  // For a new child, whose details are not in the stack yet, this replaces the editor.
  const leave = () => navigation.popTo('ChildDetail', { childId });

  return (
    <Editor
      title={child ? 'Edit profile' : 'Add child'}
      form={form}
      save={(draft) => saveChild(childId, draft)}
      onSaved={leave}
    >
      <ProfileFields form={form} hasPin={child !== undefined} />
      <TextField
        label="Coins per completed day"
        input="number"
        hint="From 0 to 100"
        field={form.field('coinsPerDay')}
      />
    </Editor>
  );
}
