import { useState } from 'react';
import type { Failure } from '@/rules/input/refusal';
import { useActions } from './useAppStore';
import { useSubmit } from './useSubmit';

export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string | undefined;
  /** Set on the first field with a fault. Each new value scrolls that field into view. */
  revealOn?: Failure | undefined;
}

/** Holds what was typed. The rules validate it, and their refusals land beside the fields. */
export function useForm<Draft extends object>(initial: Draft) {
  const { noteTouch } = useActions();
  const [start, setStart] = useState(initial);
  const [draft, setDraft] = useState(initial);
  const [submitted, setSubmitted] = useState(initial);
  const { submit, isBusy, failure, forgetFailure } = useSubmit();
  const [firstFault, secondFault] = Object.keys(failure?.fields ?? {});

  function edit(name: string, value: unknown) {
    // The keyboard's touches never reach the app.
    noteTouch();
    // A lone fault may be mended in another field. Of several, each stays until its own is edited.
    if (!secondFault) forgetFailure();
    setDraft((current) => ({ ...current, [name]: value }));
  }

  function field<Name extends keyof Draft & string>(name: Name): FieldBinding<Draft[Name]> {
    return {
      value: draft[name],
      onChange: (value) => edit(name, value),
      error: draft[name] === submitted[name] ? failure?.fields[name] : undefined,
      revealOn: failure && name === firstFault ? failure : undefined,
    };
  }

  const submitDraft: typeof submit = (action, onDone) => {
    setSubmitted(draft);
    return submit(action, onDone);
  };

  return {
    draft,
    field,
    submit: submitDraft,
    startAgain(next: Draft) {
      setStart(next);
      setDraft(next);
    },
    isBusy,
    isEdited: JSON.stringify(draft) !== JSON.stringify(start),
    /** A failure that belongs to no field, such as a failed save. */
    problem: firstFault ? undefined : failure?.message,
  };
}

export type Form<Draft extends object> = ReturnType<typeof useForm<Draft>>;
