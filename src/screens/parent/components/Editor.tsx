import { useNavigation, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ComponentProps } from 'react';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { Txt } from '@/components/Txt';
import { isEdited, useIsBusy, useProblem, type Form } from '@/hooks/useForm';
import type { Outcome } from '@/rules/input/refusal';

/** Asks before what was typed is dropped. */
function LeaveGuard<Draft extends object>({ form }: { form: Form<Draft> }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (!isEdited(form.state.getState())) return;
        event.preventDefault();
        setLeaving(event.data.action);
      }),
    [navigation, form],
  );
  if (!leaving) return null;
  const discard = () => {
    setLeaving(null);
    navigation.dispatch(leaving);
  };
  return (
    <Dialog
      title="Discard your changes?"
      closeLabel="Keep editing"
      onClose={() => setLeaving(null)}
      confirm={{ label: 'Discard', look: 'destructive', onPress: discard }}
    >
      <Txt>They have not been saved.</Txt>
    </Dialog>
  );
}

interface SaveProps<Draft extends object> {
  form: Form<Draft>;
  save: (draft: Draft) => Promise<Outcome>;
  /** In place of going back. */
  onSaved?: (draft: Draft) => void;
  /** What a parent must agree to before saving. */
  question?: { title: string; text: string; confirmLabel: string } | null;
}

function SaveButton<Draft extends object>({ form, save, onSaved, question }: SaveProps<Draft>) {
  const navigation = useNavigation();
  const isBusy = useIsBusy(form);
  const [isAsking, setIsAsking] = useState(false);
  // Midnight can take the question away.
  if (isAsking && !question) setIsAsking(false);
  function submit() {
    setIsAsking(false);
    return form.submit(save, onSaved ?? (() => navigation.goBack()));
  }
  return (
    <>
      <Button
        label="Save"
        disabled={isBusy}
        onPress={question ? () => setIsAsking(true) : submit}
      />
      {isAsking && question && (
        <Dialog
          title={question.title}
          onClose={() => setIsAsking(false)}
          confirm={{ label: question.confirmLabel, onPress: submit }}
        >
          <Txt>{question.text}</Txt>
        </Dialog>
      )}
    </>
  );
}

type EditorProps<Draft extends object> = SaveProps<Draft> &
  Pick<ComponentProps<typeof Screen>, 'children' | 'scrollRef' | 'outlook'> & { title: string };

/** A form screen with Save at its foot. It leaves once that has worked. */
export function Editor<Draft extends object>({
  title,
  outlook,
  scrollRef,
  children,
  ...saving
}: EditorProps<Draft>) {
  const navigation = useNavigation();
  return (
    <Screen
      header={<Header title={title} onBack={navigation.goBack} />}
      outlook={outlook}
      footer={<SaveButton {...saving} />}
      problem={useProblem(saving.form)}
      scrollRef={scrollRef}
    >
      {children}
      <LeaveGuard form={saving.form} />
    </Screen>
  );
}
