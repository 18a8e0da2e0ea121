import { useState } from 'react';
import type { Failure } from '@/store/state';
import { useSubmit } from './useSubmit';

export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string | undefined;
  /** Set on the first field with a fault. Each new value scrolls that field into view. */
  revealOn?: Failure | undefined;
}

/** Holds what was typed. The store validates it, and its refusals land beside the fields. */
export function useForm<Draft extends object>(initial: Draft) {
  const [start] = useState(initial);
  const [draft, setDraft] = useState(initial);
  const [submitted, setSubmitted] = useState(initial);
  const { submit, isBusy, failure } = useSubmit();
  const [firstFault] = Object.keys(failure?.fields ?? {});

  function field<Name extends keyof Draft & string>(name: Name): FieldBinding<Draft[Name]> {
    return {
      value: draft[name],
      onChange: (value) => setDraft((current) => ({ ...current, [name]: value })),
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
    reset: () => setDraft(start),
    isBusy,
    isEdited: JSON.stringify(draft) !== JSON.stringify(start),
    /** A failure that belongs to no field, such as a failed save. */
    problem: firstFault ? undefined : failure?.message,
  };
}

export type Form<Draft extends object> = ReturnType<typeof useForm<Draft>>;
