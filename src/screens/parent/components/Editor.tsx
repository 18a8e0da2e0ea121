import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { Txt } from '@/components/Txt';

interface EditorProps extends Pick<ComponentProps<typeof Screen>, 'children' | 'scrollRef'> {
  title: string;
  form: { isEdited: boolean; isBusy: boolean; problem: string | undefined };
  onSave: () => void;
  /** What Save will do, shown above it. */
  outlook?: ReactNode;
  /** Lets the screen close without a question, once its work is saved. */
  isSaved?: boolean;
}

/** A form screen with Save at its foot, which asks before it drops what was typed. */
export function Editor(props: EditorProps) {
  const { title, form, onSave, outlook, isSaved, children, scrollRef } = props;
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(form.isEdited && !isSaved, ({ data }) => setLeaving(data.action));
  return (
    <Screen
      header={<Header title={title} onBack={navigation.goBack} />}
      footer={
        <>
          {outlook}
          <Button label="Save" disabled={form.isBusy} onPress={onSave} />
        </>
      }
      problem={form.problem}
      scrollRef={scrollRef}
    >
      {children}
      {leaving && (
        <Dialog
          title="Discard your changes?"
          closeLabel="Keep editing"
          onClose={() => setLeaving(null)}
          confirm={{
            label: 'Discard',
            look: 'destructive',
            onPress: () => {
              setLeaving(null);
              navigation.dispatch(leaving);
            },
          }}
        >
          <Txt>They have not been saved.</Txt>
        </Dialog>
      )}
    </Screen>
  );
}
